"""Finds the headwords that are probably misspelled, such as "protocal" and "parity errir"."""

import re
from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping

from rapidfuzz.distance import OSA

from gewu.importers.glosses import collect_characters
from gewu.importers.words import add_suffix, list_possible_stems, split_words

_MIN_WORD_LENGTH = 5
# In a shorter word, another vowel usually makes another word.
_MIN_VOWEL_ERROR_LENGTH = 8
_MIN_SHARED_CHARACTERS = 2
_PREFIXES = ("a", "bi", "co", "de", "di", "re", "un")
_SUFFIXES = ("s", "ed", "ing", "er", "or", "ee", "al", "ic", "ly", "y", "able", "ive", "ism", "ist")
_DOUBLED_LETTER = re.compile(r"(.)\1")
_INNER_VOWEL = re.compile(r"(?<=.)[aeiouy](?=.)")
# Endings that tell chemical compounds and Latin forms apart: butane, butene; sulfate, sulfite.
_NOMENCLATURE_ENDING = re.compile(r"([aeiyo]ne|[ai]te|ide|[ao]se|yl|ol|um|us|ae|[aio])$")
_BRITISH_SPELLINGS = [
    (re.compile(british), american)
    for british, american in [
        ("(?<=[iy])s(?=[eai])", "z"),
        ("our", "or"),
        ("[ao]e", "e"),
        ("(?<=[tb])re$", "er"),
        ("ll(?=ed|ing|er)", "l"),
        ("ine$", "in"),
    ]
]


class MisspellingDetector:
    """A word is suspected if nothing attests it and it is one edit away from a frequent word.

    That alone would also catch mutex (mute) and qubit (quit). So the edit must be a typical
    spelling error, or the gloss must show that the frequent word is meant.
    """

    def __init__(
        self, attested_words: Collection[str], frequent_glosses: Mapping[str, str]
    ) -> None:
        """`frequent_glosses` holds the Chinese terms of each frequent word and its inflections."""
        self._attested_words = attested_words
        self._frequent_glosses = frequent_glosses
        self._words_by_deletion: dict[str, list[str]] = defaultdict(list)
        for word in frequent_glosses:
            for deletion in _list_deletions(word):
                self._words_by_deletion[deletion].append(word)

    def is_suspected(self, headword: str, terms: Iterable[str]) -> bool:
        if headword.isupper():
            return False
        return any(
            _is_typical_error(word, neighbor) or self._has_same_meaning(neighbor, terms)
            for word in split_words(headword)
            if word not in self._attested_words and len(word) >= _MIN_WORD_LENGTH
            for neighbor in self._find_intended_words(word)
        )

    def _find_intended_words(self, word: str) -> set[str]:
        neighbors = {
            candidate
            for deletion in _list_deletions(word)
            for candidate in self._words_by_deletion.get(deletion, ())
            if OSA.distance(word, candidate) == 1
        }
        if not neighbors or self._is_derivative(word):
            return set()
        is_variant = _americanize_spelling(word) in map(_americanize_spelling, neighbors)
        return set() if is_variant else neighbors

    def _is_derivative(self, word: str) -> bool:
        stems = [word.removeprefix(prefix) for prefix in _PREFIXES] + [
            stem
            for suffix in _SUFFIXES
            for stem in list_possible_stems(word, suffix)
            if add_suffix(stem, suffix) == word
        ]
        return any(stem in self._frequent_glosses for stem in stems)

    def _has_same_meaning(self, frequent_word: str, terms: Iterable[str]) -> bool:
        frequent_characters = collect_characters([self._frequent_glosses[frequent_word]])
        return len(frequent_characters & collect_characters(terms)) >= _MIN_SHARED_CHARACTERS


def _list_deletions(word: str) -> list[str]:
    """Two words that are one edit apart have one of these strings in common."""
    return [word, *[word[:index] + word[index + 1 :] for index in range(len(word))]]


def _is_typical_error(word: str, intended_word: str) -> bool:
    """Tell whether the one edit transposes letters, changes a doubling or confuses a vowel."""
    if sorted(word) == sorted(intended_word):
        return True
    if _DOUBLED_LETTER.sub(r"\1", word) == _DOUBLED_LETTER.sub(r"\1", intended_word):
        return True
    return (
        len(word) >= _MIN_VOWEL_ERROR_LENGTH
        and not _NOMENCLATURE_ENDING.search(word)
        and _INNER_VOWEL.sub("", word) == _INNER_VOWEL.sub("", intended_word)
    )


def _americanize_spelling(word: str) -> str:
    for british, american in _BRITISH_SPELLINGS:
        word = british.sub(american, word)
    return word
