"""The terms of a stored gloss, which semicolons separate and parenthesized notes may qualify."""

import re

SHORT_GLOSS_TERM_COUNT = 4

_NOTE_OR_SPACE = re.compile(r"（[^）]*）|[\s-]")
_SEPARATOR_OUTSIDE_NOTE = re.compile(r"；(?![^（]*）)")


def list_term_keys(gloss_zh: str) -> list[str]:
    """Return the terms of `gloss_zh` in lowercase, without notes, spaces or hyphens."""
    return _NOTE_OR_SPACE.sub("", gloss_zh).lower().split("；")


def shorten_gloss(gloss_zh: str, included_index: int = 0) -> str:
    """Return the first terms of `gloss_zh`, always with the one at `included_index`."""
    terms = _SEPARATOR_OUTSIDE_NOTE.split(gloss_zh)
    leading_count = SHORT_GLOSS_TERM_COUNT - 1
    last_index = max(included_index, leading_count)
    return "；".join(terms[:leading_count] + terms[last_index : last_index + 1])
