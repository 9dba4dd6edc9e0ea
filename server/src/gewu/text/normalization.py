"""Headword normalization. `src/lib/text/normalization.ts` is the app's twin of this module."""

import re
import unicodedata

_COMBINING_MARKS = re.compile("[\u0300-\u036f]")
_STROKED_LETTERS = str.maketrans({"ø": "o", "ł": "l", "đ": "d"})
# What compatibility decomposition leaves unfolded.
_LIGATURES_AND_QUOTES = str.maketrans(
    {"æ": "ae", "œ": "oe", "ß": "ss", "ς": "σ"}
    | dict.fromkeys("‘’‛ʼ′", "'")
    | dict.fromkeys("“”„", '"')
)
# Control characters, spaces, zero-width characters, hyphens and dashes.
_SEPARATORS = re.compile(
    "[\x00-\x20\x7f-\xa0\xad\u1680\u2000-\u2015\u2028\u2029\u2043\u2060\u2212\u2e3a\u2e3b\ufeff-]+"
)


def normalize_headword(headword: str) -> str:
    """Return `headword` lowercased, trimmed and without diacritics."""
    decomposed = unicodedata.normalize("NFD", headword)
    unmarked = _COMBINING_MARKS.sub("", decomposed).lower().translate(_STROKED_LETTERS)
    return unicodedata.normalize("NFC", unmarked).strip()


def build_spelling(text: str) -> str:
    """Return `text` normalized and folded, with one space for each run of spaces and dashes."""
    # Imports and workers call this for every headword, and nearly all of those are ASCII.
    folded = text.lower() if text.isascii() else _fold_unicode(text)
    return _SEPARATORS.sub(" ", folded).strip()


def build_search_key(text: str) -> str:
    """Return the key on which queries match headwords: the spelling of `text` without spaces."""
    return build_spelling(text).replace(" ", "")


def _fold_unicode(text: str) -> str:
    return normalize_headword(unicodedata.normalize("NFKD", text)).translate(_LIGATURES_AND_QUOTES)
