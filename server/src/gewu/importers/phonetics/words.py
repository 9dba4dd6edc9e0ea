"""Transcribes single words: from the sources, or else from their stems and affixes."""

import re
from collections.abc import Mapping
from typing import NamedTuple

from gewu.importers.files import TomlModel
from gewu.importers.phonetics.accents import derive_uk_ipa, derive_us_ipa
from gewu.importers.phonetics.notation import (
    PRIMARY_STRESS,
    VOWELS,
    convert_arpabet,
    convert_ecdict_phonetic,
    mark_stress,
    normalize_stress,
    remove_stress,
)
from gewu.importers.words import list_possible_stems

_MIN_PART_LENGTH = 3
_MAX_AFFIX_COUNT = 3
# The sounds of -s and -ed depend on the last sound of the stem.
_ASSIMILATED_SUFFIXES = {
    "s": [(re.compile("[szʃʒ]$"), "ɪz"), (re.compile("[ptkfθ]$"), "s")],
    "ed": [(re.compile("[td]$"), "ɪd"), (re.compile("[pkfθsʃ]$"), "t")],
}


class Pronunciation(NamedTuple):
    uk: str
    us: str


class PronunciationRules(TomlModel):
    """rules/pronunciation.toml. Its tables are keyed by spelling, and British by default."""

    acronyms: frozenset[str]
    letters: dict[str, str]
    prefixes: dict[str, str]
    suffixes: dict[str, str]
    words: dict[str, str]
    words_by_accent: dict[str, Pronunciation]


def build_from_uk_ipa(uk_ipa: str, spelling: str) -> Pronunciation:
    return Pronunciation(uk_ipa, derive_us_ipa(uk_ipa, spelling))


class WordTranscriber:
    def __init__(
        self,
        ecdict_phonetics: Mapping[str, str],
        cmudict: Mapping[str, str],
        rules: PronunciationRules,
    ) -> None:
        self._ecdict_phonetics = ecdict_phonetics
        self._cmudict = cmudict
        self._rules = rules

    def look_up_word(self, word: str) -> Pronunciation | None:
        """Return what the sources give for the lowercase `word`, with a missing accent derived."""
        if word in self._rules.words_by_accent:
            return self._rules.words_by_accent[word]
        if word in self._rules.words:
            return build_from_uk_ipa(self._rules.words[word], word)
        phonetic = self._ecdict_phonetics.get(word)
        uk_ipa = convert_ecdict_phonetic(phonetic) if phonetic else None
        if word in self._cmudict:
            us_ipa = convert_arpabet(self._cmudict[word])
            return Pronunciation(uk_ipa or derive_uk_ipa(us_ipa, word), us_ipa)
        return build_from_uk_ipa(uk_ipa, word) if uk_ipa else None

    def compose_word(self, word: str) -> Pronunciation | None:
        """Look `word` up, or build it from as few parts as possible."""
        for depth in range(_MAX_AFFIX_COUNT + 1):
            if pronunciation := self._compose_parts(word, depth):
                return pronunciation
        return None

    def _compose_parts(self, word: str, depth: int) -> Pronunciation | None:
        if depth == 0:
            return self.look_up_word(word)
        return (
            self._compose_with_prefix(word, depth - 1)
            or self._compose_with_suffix(word, depth - 1)
            or self._compose_compound(word, depth - 1)
        )

    def _compose_with_prefix(self, word: str, depth: int) -> Pronunciation | None:
        for index in range(len(word) - _MIN_PART_LENGTH, 0, -1):
            prefix_ipa = self._rules.prefixes.get(word[:index])
            if prefix_ipa and (stem := self._compose_parts(word[index:], depth)):
                prefix = build_from_uk_ipa(prefix_ipa, word[:index])
                return Pronunciation(
                    _link_r(prefix.uk, word[:index], mark_stress(stem.uk)),
                    prefix.us + mark_stress(stem.us),
                )
        return None

    def _compose_with_suffix(self, word: str, depth: int) -> Pronunciation | None:
        for suffix, suffix_ipa in self._rules.suffixes.items():
            for spelling in list_possible_stems(word, suffix):
                if stem := self._compose_parts(spelling, depth):
                    ending = build_from_uk_ipa(_assimilate(suffix, suffix_ipa, stem.uk), suffix)
                    return Pronunciation(
                        normalize_stress(_link_r(mark_stress(stem.uk), spelling, ending.uk)),
                        normalize_stress(mark_stress(stem.us) + ending.us),
                    )
        return None

    def _compose_compound(self, word: str, depth: int) -> Pronunciation | None:
        indexes = range(_MIN_PART_LENGTH, len(word) - _MIN_PART_LENGTH + 1)
        # An even split is the likeliest to give two real words.
        for index in sorted(indexes, key=lambda index: abs(2 * index - len(word))):
            # CMUdict alone is no evidence of a word: it lists surnames of every shape.
            if not all(part in self._ecdict_phonetics for part in (word[:index], word[index:])):
                continue
            first = self.look_up_word(word[:index])
            second = self._compose_parts(word[index:], depth)
            if first and second:
                return Pronunciation(
                    _link_r(mark_stress(first.uk), word[:index], remove_stress(second.uk)),
                    mark_stress(first.us) + remove_stress(second.us),
                )
        return None


def _assimilate(suffix: str, default_ipa: str, stem_ipa: str) -> str:
    variants = _ASSIMILATED_SUFFIXES.get(suffix.removeprefix("'"), [])
    return next((ipa for ending, ipa in variants if ending.search(stem_ipa)), default_ipa)


def _link_r(first_ipa: str, first_spelling: str, second_ipa: str) -> str:
    """Join two British parts. A silent final r is sounded before a vowel, as in "filtering"."""
    has_silent_r = first_spelling.endswith(("r", "re")) and first_ipa.endswith(
        ("ə", "ɑː", "ɔː", "ɜː")
    )
    is_linked = has_silent_r and second_ipa.removeprefix(PRIMARY_STRESS)[0] in VOWELS
    return first_ipa + ("r" if is_linked else "") + second_ipa
