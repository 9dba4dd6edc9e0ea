"""Finds and ranks the search keys that are spelt or pronounced like a query."""

import heapq
import zlib
from array import array
from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import NamedTuple

import numpy as np
from rapidfuzz import process
from rapidfuzz.distance import OSA, Indel

from gewu.suggestions.typo_cost import compute_typo_cost
from gewu.text.phonetic_key import build_phonetic_key

MAX_EDIT_COUNT = 2
# A query of this length may have one more error.
LONG_QUERY_LENGTH = 8
MAX_HOMOPHONE_LENGTH_DIFFERENCE = 3
MAX_CANDIDATES_PER_METHOD = 15
LETTER_MASK_BITS = 32

# In the units of compute_typo_cost.
TYPICAL_EDIT_COST = 6.0
UNSHARED_LETTER_COST = 1.6
SOUND_EDIT_COST = 1.3
HOMOPHONE_DISCOUNT = 0.6
FREQUENCY_DISCOUNT = 0.21
# Beside a close spelling, one that is this much costlier is almost never the intended word.
MAX_COST_ABOVE_BEST = 8.0
MAX_CLOSE_SPELLING_COST = 8.0


class Spelling(NamedTuple):
    search_key: str
    frequency: int


class Correction(NamedTuple):
    cost: float
    search_key: str


class SpellingIndex:
    def __init__(self, spellings: Iterable[Spelling]) -> None:
        """The search keys of `spellings` must be distinct."""
        self._buckets: defaultdict[int, _LengthBucket] = defaultdict(_LengthBucket)
        for spelling in spellings:
            self._buckets[len(spelling.search_key)].add_spelling(spelling)

    def rank_corrections(self, typed: str) -> list[Correction]:
        """Return the search keys that the search key `typed` may stand for, likeliest first."""
        phonetic_key = build_phonetic_key(typed)
        max_edit_count = MAX_EDIT_COUNT + (len(typed) >= LONG_QUERY_LENGTH)
        similar_spellings: list[Spelling] = []
        homophones: list[Spelling] = []
        for length, bucket in self._buckets.items():
            if abs(length - len(typed)) <= max_edit_count:
                similar_spellings += bucket.find_similar_spellings(typed, max_edit_count)
            if abs(length - len(typed)) <= MAX_HOMOPHONE_LENGTH_DIFFERENCE and phonetic_key:
                homophones += bucket.find_homophones(phonetic_key)

        candidates = _select_candidates(typed, similar_spellings) | _select_candidates(
            typed, homophones
        )
        return sorted(
            Correction(_compute_cost(typed, phonetic_key, spelling), spelling.search_key)
            for spelling in candidates
            if spelling.search_key != typed
        )


def remove_improbable_corrections(corrections: Sequence[Correction]) -> Sequence[Correction]:
    """Apply the cost cutoff to `corrections`, which must be sorted by cost."""
    # Without a close spelling, the intended word may be a homophone, whose cost is high.
    if not corrections or corrections[0].cost > MAX_CLOSE_SPELLING_COST:
        return corrections
    max_cost = corrections[0].cost + MAX_COST_ABOVE_BEST
    return [correction for correction in corrections if correction.cost <= max_cost]


class _LengthBucket:
    """The spellings of one length, in parallel columns, which take far less memory than rows."""

    def __init__(self) -> None:
        self._search_keys: list[str] = []
        self._frequencies = array("B")
        self._letter_masks = array("I")
        self._phonetic_hashes = array("I")

    def add_spelling(self, spelling: Spelling) -> None:
        search_key, frequency = spelling
        self._search_keys.append(search_key)
        self._frequencies.append(frequency)
        self._letter_masks.append(_build_letter_mask(search_key))
        # Sound alone is too weak a reason to suggest an unattested word.
        phonetic_key = build_phonetic_key(search_key) if frequency else ""
        self._phonetic_hashes.append(zlib.crc32(phonetic_key.encode()))

    def find_similar_spellings(self, typed: str, max_edit_count: int) -> list[Spelling]:
        # One edit adds at most one letter and removes at most one, and an edit that changes the
        # length does only one of these. That rules out most keys.
        length_difference = len(self._search_keys[0]) - len(typed)
        masks, typed_mask = np.asarray(self._letter_masks), np.uint32(_build_letter_mask(typed))
        min_edit_counts = np.maximum(
            np.bitwise_count(masks & ~typed_mask) + max(-length_difference, 0),
            np.bitwise_count(typed_mask & ~masks) + max(length_difference, 0),
        )
        # Scanning the many unattested keys for a third error is not worth its time.
        edit_limits = np.where(np.asarray(self._frequencies) > 0, max_edit_count, MAX_EDIT_COUNT)
        indexes = np.flatnonzero(min_edit_counts <= edit_limits).tolist()
        keys = [self._search_keys[index] for index in indexes]
        matches = process.extract(
            typed, keys, scorer=OSA.distance, score_cutoff=max_edit_count, limit=None
        )
        return [self._get_spelling(indexes[key_index]) for _, _, key_index in matches]

    def find_homophones(self, phonetic_key: str) -> list[Spelling]:
        indexes = np.flatnonzero(
            np.asarray(self._phonetic_hashes) == zlib.crc32(phonetic_key.encode())
        )
        return [self._get_spelling(index) for index in indexes.tolist()]

    def _get_spelling(self, index: int) -> Spelling:
        return Spelling(self._search_keys[index], self._frequencies[index])


def _build_letter_mask(search_key: str) -> int:
    return sum({1 << (ord(character) % LETTER_MASK_BITS) for character in search_key})


def _select_candidates(typed: str, spellings: Iterable[Spelling]) -> set[Spelling]:
    """Select by an estimated cost, since the full one is too slow for thousands of spellings."""

    def estimate_cost(spelling: Spelling) -> float:
        edit_cost = TYPICAL_EDIT_COST * OSA.distance(typed, spelling.search_key)
        return edit_cost - FREQUENCY_DISCOUNT * spelling.frequency

    return set(heapq.nsmallest(MAX_CANDIDATES_PER_METHOD, spellings, key=estimate_cost))


def _compute_cost(typed: str, typed_phonetic_key: str, spelling: Spelling) -> float:
    intended, frequency = spelling
    sound_edit_count = OSA.distance(typed_phonetic_key, build_phonetic_key(intended))
    # A misplaced letter is likelier than one omitted letter plus another that is extra.
    unshared_letter_count = Indel.distance(sorted(typed), sorted(intended))
    return (
        compute_typo_cost(typed, intended)
        + UNSHARED_LETTER_COST * unshared_letter_count
        + (SOUND_EDIT_COST * sound_edit_count if sound_edit_count else -HOMOPHONE_DISCOUNT)
        - FREQUENCY_DISCOUNT * frequency
    )
