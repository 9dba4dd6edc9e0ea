"""Builds the rows of the tables that find an entry by a Chinese query."""

import re
from collections import defaultdict
from collections.abc import Collection, Sequence
from functools import cache

from opencc import OpenCC

from gewu.catalogue.records import EntryRecord
from gewu.packs.format.rank_encoding import encode_ranks

_HAN_RANGES = ((0x3400, 0x4DBF), (0x4E00, 0x9FFF), (0x20000, 0x323AF))
_HAN_CHARACTER = re.compile(
    "[" + "".join(f"{chr(first)}-{chr(last)}" for first, last in _HAN_RANGES) + "]"
)
_NOTE = re.compile(r"（[^）]*）")
_TERM_SEPARATOR = "；"

# Longer terms share this length, which keeps the table small.
_MAX_TERM_LENGTH = 5


def build_gloss_character_rows(
    ranked_entries: Sequence[EntryRecord],
) -> list[tuple[str, int, bytes]]:
    """Return the encoded ranks of the entries under each (character, term length) pair."""
    ranks_by_key: defaultdict[tuple[str, int], list[int]] = defaultdict(list)
    for rank, entry in enumerate(ranked_entries):
        if not entry.is_suspected_misspelling:
            for key in _list_index_keys(entry):
                ranks_by_key[key].append(rank)
    return [(*key, encode_ranks(ranks)) for key, ranks in sorted(ranks_by_key.items())]


def build_traditional_character_rows(gloss_characters: Collection[str]) -> list[tuple[str, str]]:
    """Return the (Traditional, Simplified) pairs that lead to one of `gloss_characters`."""
    return [pair for pair in _list_simplifications() if pair[1] in gloss_characters]


def _list_index_keys(entry: EntryRecord) -> set[tuple[str, int]]:
    """Pair each term's first Han character with its Han length, and every other one with 0."""
    glosses = _TERM_SEPARATOR.join(sense.gloss_zh for sense in entry.senses)
    terms = map(_HAN_CHARACTER.findall, _NOTE.sub("", glosses).split(_TERM_SEPARATOR))
    initial_keys = {(term[0], min(len(term), _MAX_TERM_LENGTH)) for term in terms if term}
    other_characters = set(_HAN_CHARACTER.findall(glosses)) - {key[0] for key in initial_keys}
    return initial_keys | {(character, 0) for character in other_characters}


@cache
def _list_simplifications() -> list[tuple[str, str]]:
    characters = [chr(code) for first, last in _HAN_RANGES for code in range(first, last + 1)]
    # One character a line, so that OpenCC's phrase rules do not apply.
    converted = OpenCC("t2s").convert("\n".join(characters)).split("\n")
    return [pair for pair in zip(characters, converted, strict=True) if pair[0] != pair[1]]
