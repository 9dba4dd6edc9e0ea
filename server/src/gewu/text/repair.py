"""Undoes the line layout of text copied from a PDF or recognized in a photo."""

import re
from collections.abc import Container

# NFKC would expand ligatures too, but it also turns 10⁶ into 106.
_TYPOGRAPHY = str.maketrans(
    {"ﬀ": "ff", "ﬁ": "fi", "ﬂ": "fl", "ﬃ": "ffi", "ﬄ": "ffl", "\u200b": "", "\ufeff": ""}
)
_SOFT_HYPHEN = re.compile("\xad ?")
_PARAGRAPH_BREAK = re.compile(r"\n\s*\n")
# The lookahead spares a suspended hyphen, as in "short- and long-term".
_SPLIT_WORD = re.compile(r"\b([A-Za-z]+)[-‐] (?!(?:and|or|to) \w+-)([A-Za-z]+)")


def join_lines(text: str) -> str:
    """Return `text` with each paragraph on one line, and a blank line between paragraphs."""
    lines = text.translate(_TYPOGRAPHY).splitlines()
    paragraphs = (
        _SOFT_HYPHEN.sub("", " ".join(paragraph.split())).strip()
        for paragraph in _PARAGRAPH_BREAK.split("\n".join(lines))
    )
    return "\n\n".join(filter(None, paragraphs))


def list_split_words(text: str) -> list[str]:
    """Return the joined, lowercase form of each word that a line-end hyphen may have split."""
    return [(start + end).lower() for start, end in _SPLIT_WORD.findall(text)]


def join_split_words(text: str, known_words: Container[str]) -> str:
    """Remove a line-end hyphen if the joined form is in `known_words`, else only the space."""

    def join_parts(match: re.Match[str]) -> str:
        start, end = match.groups()
        return start + end if (start + end).lower() in known_words else f"{start}-{end}"

    return _SPLIT_WORD.sub(join_parts, text)
