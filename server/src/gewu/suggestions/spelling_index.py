"""Finds and ranks the search keys that are spelt or pronounced like a query."""

import heapq
import zlib
from array import array
from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple

import numpy as np
from rapidfuzz import process
from rapidfuzz.distance import OSA, Indel

from gewu.suggestions.typo_cost import compute_typo_cost
from gewu.text.phonetic_key import build_phonetic_key

MAX_EDIT_COUNT = 2
# A query of this length may have one more error.
LONG_QUERY_LENGTH = 8
MAX_LENGTH_DIFFERENCE = 3
SHORTLIST_SIZE = 30
LETTER_MASK_BITS = 32

# In the units of compute_typo_cost.
TYPICAL_EDIT_COST = 2.0
UNSHARED_LETTER_COST = 0.2
HOMOPHONE_DISCOUNT = 0.8
FREQUENCY_DISCOUNT = 0.055
UNATTESTED_COST = 0.3


class Spelling(NamedTuple):
    search_key: str
    frequency: int


class SpellingIndex:
    def __init__(self, spellings: Iterable[Spelling]) -> None:
        """The search keys of `spellings` must be distinct."""
        self._buckets: defaultdict[int, _LengthBucket] = defaultdict(_LengthBucket)
        for spelling in spellings:
            self._buckets[len(spelling.search_key)].add_spelling(spelling)

    def rank_corrections(self, typed: str) -> list[str]:
        """Return the search keys that the search key `typed` may stand for, likeliest first."""
        max_edit_count = MAX_EDIT_COUNT + (len(typed) >= LONG_QUERY_LENGTH)
        phonetic_hash = _hash_pronunciation(typed)
        candidates: set[Spelling] = set()
        homophones: set[Spelling] = set()
        for length, bucket in self._buckets.items():
            if abs(length - len(typed)) <= max_edit_count:
                candidates.update(bucket.find_similar(typed, max_edit_count))
            if abs(length - len(typed)) <= MAX_LENGTH_DIFFERENCE and phonetic_hash:
                homophones.update(bucket.find_homophones(phonetic_hash))

        def estimate_cost(spelling: Spelling) -> float:
            edit_cost = TYPICAL_EDIT_COST * OSA.distance(typed, spelling.search_key)
            return edit_cost + _compute_prior_cost(spelling, spelling in homophones)

        def compute_cost(spelling: Spelling) -> float:
            error_cost = _compute_error_cost(typed, spelling.search_key)
            return error_cost + _compute_prior_cost(spelling, spelling in homophones)

        shortlist = heapq.nsmallest(SHORTLIST_SIZE, sorted(candidates | homophones), estimate_cost)
        return [key for key, _ in sorted(shortlist, key=compute_cost) if key != typed]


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
        self._phonetic_hashes.append(_hash_pronunciation(search_key) if frequency else 0)

    def find_similar(self, typed: str, max_edit_count: int) -> list[Spelling]:
        # One edit adds at most one letter and removes at most one, which rules out most keys.
        masks, typed_mask = np.asarray(self._letter_masks), np.uint32(_build_letter_mask(typed))
        min_edit_counts = np.maximum(
            np.bitwise_count(masks & ~typed_mask), np.bitwise_count(typed_mask & ~masks)
        )
        indexes = np.flatnonzero(min_edit_counts <= max_edit_count).tolist()
        keys = [self._search_keys[index] for index in indexes]
        matches = process.extract(
            typed, keys, scorer=OSA.distance, score_cutoff=max_edit_count, limit=None
        )
        return [self._get_spelling(indexes[key_index]) for _, _, key_index in matches]

    def find_homophones(self, phonetic_hash: int) -> list[Spelling]:
        indexes = np.flatnonzero(np.asarray(self._phonetic_hashes) == phonetic_hash)
        return [self._get_spelling(index) for index in indexes.tolist()]

    def _get_spelling(self, index: int) -> Spelling:
        return Spelling(self._search_keys[index], self._frequencies[index])


def _build_letter_mask(search_key: str) -> int:
    return sum({1 << (ord(character) % LETTER_MASK_BITS) for character in search_key})


def _hash_pronunciation(search_key: str) -> int:
    """Return 0 for a key without a Latin letter."""
    return zlib.crc32(build_phonetic_key(search_key).encode())


def _compute_error_cost(typed: str, intended: str) -> float:
    # A misplaced letter is likelier than one omitted letter plus another that is extra.
    unshared_letter_count = Indel.distance(sorted(typed), sorted(intended))
    return compute_typo_cost(typed, intended) + UNSHARED_LETTER_COST * unshared_letter_count


def _compute_prior_cost(spelling: Spelling, is_homophone: bool) -> float:
    cost = -FREQUENCY_DISCOUNT * spelling.frequency if spelling.frequency else UNATTESTED_COST
    return cost - HOMOPHONE_DISCOUNT if is_homophone else cost
