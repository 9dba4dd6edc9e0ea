"""Finds the headwords that are probably misspelled, such as "protocal" and "parity errir"."""

import re
from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping
from string import ascii_lowercase

from rapidfuzz.distance import OSA

from gewu.importers.glosses import collect_characters
from gewu.importers.words import add_suffix, list_possible_stems

# Names, abbreviations and short words have too many accidental neighbors.
_CHECKED_WORD = re.compile(r"\b[a-z]{5,}\b(?!'t)")
# In a shorter word, another vowel or a letter less usually makes another word.
_MIN_LONG_WORD_LENGTH = 8
# The typos of a shorter word are usually real abbreviations: OT, BST.
_MIN_TRANSPOSITION_LENGTH = 3
_MIN_OMISSION_LENGTH = 5
_MIN_SHARED_CHARACTERS = 2
_ONSET_LENGTH = 4
_VOWELS = frozenset("aeiouy")
# A spelling is an accepted variant if this many headwords use it, and the other is not far ahead.
_MIN_VARIANT_USAGE_COUNT = 4
_MAX_VARIANT_USAGE_RATIO = 10
_SUFFIXES = ("s", "ed", "ing", "er", "or", "ee", "al", "ic", "ly", "y", "able", "ive", "ism", "ist")
_DOUBLED_LETTER = re.compile(r"(.)\1")
# British spelling doubles an l: metallate.
_DOUBLED_CONSONANT_EXCEPT_L = re.compile(r"([^aeioul])\1")
_INNER_VOWEL = re.compile(r"(?<=.)[aeiouy](?=.)")
# Endings that tell chemical compounds apart: butane, butene; sulfate, sulfite.
_NOMENCLATURE_ENDING = re.compile(r"([aeiyo]ne|[ai]te|ide|[ao]se|yl|ol)$")
# Medical Latin differs from English in the ending alone: acidi, ruptura, papillare.
_LATIN_ENDING = re.compile(r"(ae|is|us|um|ens|a[lr]es?|ones|[aio])$")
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
        self,
        attested_words: Collection[str],
        frequent_glosses: Mapping[str, str],
        usage_counts: Mapping[str, int],
        basic_words: Iterable[str],
        glossary_terms: Iterable[str],
    ) -> None:
        """`frequent_glosses` holds the Chinese terms of each frequent word and its inflections.

        `usage_counts` holds the number of headwords that contain each word. `basic_words` are so
        frequent that a typo of one is likelier than an unattested word with that spelling.
        `glossary_terms` have real neighbors (quinoline, quinolone), so only doubling errors count.
        """
        self._attested_words = attested_words
        self._usage_counts = usage_counts
        self._frequent_glosses = frequent_glosses
        self._basic_typos = {
            typo for word in basic_words for typo in _list_typos(word) if typo not in attested_words
        }
        self._undoubled_terms = set(map(_remove_doubling, glossary_terms))
        # Contractions such as "cntr" have no vowel, and attest no onset.
        self._attested_onsets = {
            word[:_ONSET_LENGTH] for word in attested_words if not _VOWELS.isdisjoint(word)
        }
        self._intended_word_cache: dict[str, set[str]] = {}
        self._words_by_deletion: dict[str, list[str]] = defaultdict(list)
        for word in frequent_glosses:
            for deletion in _list_deletions(word):
                self._words_by_deletion[deletion].append(word)

    def is_suspected(self, headword: str, terms: Iterable[str]) -> bool:
        if headword.lower() in self._basic_typos:
            return True
        for word in _CHECKED_WORD.findall(headword):
            if word in self._attested_words:
                continue
            if self._has_doubling_error(word) or self._has_wrong_initial(word, terms):
                return True
            if word not in self._intended_word_cache:
                self._intended_word_cache[word] = self._find_intended_words(word)
            for neighbor in self._intended_word_cache[word]:
                is_typical = _is_typical_error(word, neighbor, self._frequent_glosses[neighbor])
                if is_typical or self._has_same_meaning(neighbor, terms):
                    return True
        return False

    def is_misspelled_form(self, form: str, lemma: str) -> bool:
        """Return whether a supposed `form` of `lemma` is a misspelling: occured, thier (of thy)."""
        if form in self._attested_words:
            return False
        doubled_form = form.replace(lemma, lemma + lemma[-1], 1)
        # American spelling does not double a final l: modeled.
        lacks_doubling = doubled_form in self._frequent_glosses and not lemma.endswith("l")
        return lacks_doubling or form in self._basic_typos

    def _has_doubling_error(self, word: str) -> bool:
        is_long = len(word) >= _MIN_LONG_WORD_LENGTH
        return is_long and _remove_doubling(word) in self._undoubled_terms

    def _has_wrong_initial(self, word: str, terms: Iterable[str]) -> bool:
        """Detect "cntropy": no attested word starts like it, and it has a term of entropy."""
        if word[:_ONSET_LENGTH] in self._attested_onsets:
            return False
        glosses = (self._frequent_glosses.get(letter + word[1:], "") for letter in ascii_lowercase)
        return any(term in gloss for gloss in glosses for term in terms)

    def _find_intended_words(self, word: str) -> set[str]:
        neighbors = {
            candidate
            for deletion in self._words_by_deletion.keys() & _list_deletions(word)
            for candidate in self._words_by_deletion[deletion]
            if OSA.distance(word, candidate) == 1
        }
        if not neighbors or any(self._is_variant(word, neighbor) for neighbor in neighbors):
            return set()
        if self._is_derivative(word):
            # "begining" only looks like a regular derivative.
            return {neighbor for neighbor in neighbors if _differs_in_doubling(word, neighbor)}
        return neighbors

    def _is_variant(self, word: str, frequent_word: str) -> bool:
        usage_count = self._usage_counts.get(word, 0)
        is_established = (
            usage_count >= _MIN_VARIANT_USAGE_COUNT
            and self._usage_counts.get(frequent_word, 0) <= usage_count * _MAX_VARIANT_USAGE_RATIO
        )
        ending = _LATIN_ENDING.search(word)
        is_latin = ending is not None and frequent_word.startswith(word[: ending.start()])
        is_british = _americanize_spelling(word) == _americanize_spelling(frequent_word)
        return is_established or is_latin or is_british

    def _is_derivative(self, word: str) -> bool:
        return any(
            stem in self._attested_words and add_suffix(stem, suffix) == word
            for suffix in _SUFFIXES
            for stem in list_possible_stems(word, suffix)
        )

    def _has_same_meaning(self, frequent_word: str, terms: Iterable[str]) -> bool:
        frequent_characters = collect_characters([self._frequent_glosses[frequent_word]])
        return len(frequent_characters & collect_characters(terms)) >= _MIN_SHARED_CHARACTERS


def _list_deletions(word: str) -> list[str]:
    """Two words that are one edit apart have one of these strings in common.

    The first letter is kept, since another one usually makes another word: taileron, aileron.
    """
    return [word, *[word[:index] + word[index + 1 :] for index in range(1, len(word))]]


def _list_typos(word: str) -> list[str]:
    """Return `word` with two adjacent letters transposed (teh) or an inner one omitted (wich)."""
    typos = [
        word[:index] + word[index + 1] + word[index] + word[index + 2 :]
        for index in range(len(word) - 1)
    ]
    if len(word) >= _MIN_OMISSION_LENGTH:
        typos += [word[:index] + word[index + 1 :] for index in range(1, len(word) - 1)]
    return typos if len(word) >= _MIN_TRANSPOSITION_LENGTH else []


def _remove_doubling(word: str) -> str:
    return _DOUBLED_CONSONANT_EXCEPT_L.sub(r"\1", word)


def _differs_in_doubling(word: str, other_word: str) -> bool:
    return _DOUBLED_LETTER.sub(r"\1", word) == _DOUBLED_LETTER.sub(r"\1", other_word)


def _is_typical_error(word: str, intended_word: str, intended_gloss: str) -> bool:
    """Accept a transposition or doubling, and in a long word an omission or a wrong vowel."""
    if sorted(word) == sorted(intended_word) or _differs_in_doubling(word, intended_word):
        return True
    # An adjective, whose gloss has 的, names no compound: "definate" is no salt beside definite.
    may_be_compound = _NOMENCLATURE_ENDING.search(word) and "的" not in intended_gloss
    if len(word) < _MIN_LONG_WORD_LENGTH or may_be_compound:
        return False
    has_wrong_vowel = _INNER_VOWEL.sub("", word) == _INNER_VOWEL.sub("", intended_word)
    return has_wrong_vowel or len(word) < len(intended_word)


def _americanize_spelling(word: str) -> str:
    for british, american in _BRITISH_SPELLINGS:
        word = british.sub(american, word)
    return word
