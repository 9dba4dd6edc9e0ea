"""Joins pieces of Chinese and Latin text."""

import re

CHINESE_CHARACTERS = "\u3001-\u9fff\uff00-\uffef"

_UNSPACED_BOUNDARY = re.compile(f"[{CHINESE_CHARACTERS}]{{2}}|[，。、；：！？（）“”—/]")
_PLACEHOLDER = re.compile(r"(…|\{\w+\})")


def join_texts(*texts: str) -> str:
    """Concatenate `texts`, with a space next to Latin text unless punctuation separates it."""
    result = ""
    for text in filter(None, map(str.strip, texts)):
        needs_space = result and not _UNSPACED_BOUNDARY.search(result[-1] + text[0])
        result += f" {text}" if needs_space else text
    return result


def fill_template(template: str, complement: str = "", /, **values: str) -> str:
    """Replace `…` in `template` with `complement`, and each `{name}` with its value."""
    replacements = {f"{{{name}}}": value for name, value in values.items()} | {"…": complement}
    return join_texts(*(replacements.get(part, part) for part in _PLACEHOLDER.split(template)))
