"""Builds the rows of the tables that find an entry by an English query."""

from collections.abc import Iterator, Sequence
from enum import IntEnum
from string import ascii_lowercase
from typing import NamedTuple

from gewu.catalogue.records import EntryRecord
from gewu.text.normalization import build_spelling
from gewu.text.phonetic_key import build_phonetic_key

# Longer spellings share this length, which bounds the index seeks of a wildcard query.
MAX_INDEXED_LENGTH = 32

_LETTER_BITS = {letter: 1 << index for index, letter in enumerate(ascii_lowercase)}


class FormKind(IntEnum):
    HEADWORD = 0
    INFLECTION = 1
    ALIAS = 2


class Form(NamedTuple):
    """One string that finds the entry at `rank`."""

    search_key: str
    rank: int
    kind: int
    spelling: str


def list_forms(ranked_entries: Sequence[EntryRecord]) -> Iterator[Form]:
    """Yield each entry's headword, aliases and inflections, one form for each search key."""
    for rank, entry in enumerate(ranked_entries):
        texts = [
            (entry.headword, FormKind.HEADWORD),
            *((alias, FormKind.ALIAS) for alias in entry.aliases),
            *((inflection.form, FormKind.INFLECTION) for inflection in entry.inflections),
        ]
        seen_keys = set()
        for text, kind in texts:
            spelling = build_spelling(text)
            search_key = spelling.replace(" ", "")
            if search_key not in seen_keys:
                seen_keys.add(search_key)
                yield Form(search_key, rank, kind.value, spelling)


def build_search_key_rows(forms: Sequence[Form]) -> list[tuple[str, int, int]]:
    return sorted((form.search_key, form.rank, form.kind) for form in forms)


def build_spelling_rows(forms: Sequence[Form]) -> list[tuple[int, int, str, int, int, int]]:
    return sorted(
        (
            _count_non_letters(form.spelling),
            min(len(form.spelling), MAX_INDEXED_LENGTH),
            form.spelling,
            form.rank,
            _build_letter_mask(form.spelling),
            form.kind,
        )
        for form in forms
    )


def build_phonetic_key_rows(forms: Sequence[Form]) -> list[tuple[str, int]]:
    """Return a row for each single-word headword."""
    return sorted(
        (phonetic_key, form.rank)
        for form in forms
        if form.kind == FormKind.HEADWORD
        and form.spelling.isalpha()
        and (phonetic_key := build_phonetic_key(form.search_key))
    )


def _count_non_letters(spelling: str) -> int:
    return len(spelling) - sum(map(str.isalpha, spelling))


def _build_letter_mask(spelling: str) -> int:
    return sum(_LETTER_BITS.get(character, 0) for character in set(spelling))
