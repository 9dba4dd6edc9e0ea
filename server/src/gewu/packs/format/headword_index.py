"""Builds the rows of the tables that find an entry by an English query."""

import struct
from collections import defaultdict
from collections.abc import Iterator, Sequence
from enum import IntEnum
from typing import NamedTuple

from gewu.catalogue.records import EntryRecord
from gewu.packs.format.rank_encoding import encode_ranks
from gewu.text.normalization import build_spelling
from gewu.text.phonetic_key import build_phonetic_key

_SIGNATURE_BITS = 32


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


def build_spelling_block_rows(forms: Sequence[Form]) -> Iterator[tuple[object, ...]]:
    """Yield a row for each group of equally long spellings, concatenated in rank order."""
    blocks: defaultdict[tuple[int, int, int], list[Form]] = defaultdict(list)
    for form in forms:
        non_letter_count = len(form.spelling) - sum(map(str.isalpha, form.spelling))
        blocks[non_letter_count, len(_list_code_units(form.spelling)), form.kind].append(form)
    for key, block in sorted(blocks.items()):
        yield (
            *key,
            "".join(form.spelling for form in block),
            encode_ranks(form.rank for form in block),
            b"".join(_build_signature(form.spelling) for form in block),
        )


def build_phonetic_key_rows(forms: Sequence[Form]) -> list[tuple[str, bytes]]:
    """Return the encoded ranks of the single-word headwords with each phonetic key."""
    ranks_by_key: defaultdict[str, list[int]] = defaultdict(list)
    for form in forms:
        if form.kind == FormKind.HEADWORD and form.spelling.isalpha():
            ranks_by_key[build_phonetic_key(form.search_key)].append(form.rank)
    return [(key, encode_ranks(ranks)) for key, ranks in sorted(ranks_by_key.items()) if key]


def _build_signature(spelling: str) -> bytes:
    """Flip one bit for each character, so that an edit changes at most two bits."""
    signature = 0
    for code_unit in _list_code_units(spelling):
        signature ^= 1 << code_unit % _SIGNATURE_BITS
    return signature.to_bytes(_SIGNATURE_BITS // 8, "little")


def _list_code_units(text: str) -> Sequence[int]:
    """Return the UTF-16 code units of `text`, by which JavaScript indexes a string."""
    encoded = text.encode("utf-16-le")
    return struct.unpack(f"<{len(encoded) // 2}H", encoded)
