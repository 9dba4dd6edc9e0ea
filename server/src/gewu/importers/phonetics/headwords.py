"""Transcribes headwords: a phrase from its words, an abbreviation from its letters."""

import re
from collections.abc import Sequence

from gewu.importers.phonetics.notation import demote_stress, mark_stress, remove_stress
from gewu.importers.phonetics.words import (
    Pronunciation,
    PronunciationRules,
    WordTranscriber,
    build_from_uk_ipa,
)
from gewu.text.normalization import normalize_headword

_TOKEN = re.compile(r"[^\W\d_]+(?:'[^\W\d_]+)?|\d+|[+&#*]|(?<=\d)\.(?=\d)")
_LEADING_DOT = re.compile(r"^\.")
# "WebSocket" and "OpenGL" are read part by part; "IoT" and "mRNA" letter by letter.
_CAMEL_CASE_WORD = re.compile(r"([A-Z]?[a-z]{3,}|(?:Net|Web)(?![a-z]))")
# The element symbols of a formula are read letter by letter: Fe2O3, Na+.
_ELEMENT_SYMBOL = re.compile(r"(?<![A-Za-z])[A-Z][a-z](?=[\d+])")
_SYMBOL_NAMES = {"+": "plus", "&": "and", "#": "sharp", "*": "star", ".": "point"}
_NUMBER_NAMES = [
    "zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten", "eleven",
    "twelve", "thirteen", "fourteen", "fifteen", "sixteen", "seventeen", "eighteen", "nineteen",
]  # fmt: skip
_TENS_NAMES = ["twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety"]
_US_LETTER_NAMES = {"r": "ɑːr", "z": "ziː"}


class HeadwordTranscriber:
    def __init__(self, words: WordTranscriber, rules: PronunciationRules) -> None:
        self._words = words
        self._rules = rules
        self._us_letter_names = {
            letter: build_from_uk_ipa(name, letter).us for letter, name in rules.letters.items()
        } | _US_LETTER_NAMES
        self._token_cache: dict[str, Pronunciation | None] = {}

    def look_up_headword(self, headword: str) -> Pronunciation | None:
        """Transcribe a word whose hyphenated parts the sources list, or an abbreviation."""
        if " " in headword:
            return None
        if headword.isupper():
            return self.compose_headword(headword)
        return _join_words([self._words.look_up_word(word) for word in headword.lower().split("-")])

    def compose_headword(self, headword: str) -> Pronunciation | None:
        """Transcribe any headword, or return None if one of its words cannot be transcribed."""
        text = _ELEMENT_SYMBOL.sub(lambda symbol: symbol[0].upper(), headword)
        tokens = _TOKEN.findall(_LEADING_DOT.sub("dot ", text))
        for token in tokens:
            if token not in self._token_cache:
                self._token_cache[token] = self._transcribe_token(token)
        return _join_words([self._token_cache[token] for token in tokens])

    def _transcribe_token(self, token: str) -> Pronunciation | None:
        if token.isdecimal():
            return self.compose_headword(_spell_number(token))
        word = normalize_headword(_SYMBOL_NAMES.get(token, token))
        if token in self._rules.acronyms:
            return self._words.compose_word(word)
        if len(word) == 1 and token != "a":
            return self._spell_letters(word)
        if token[1:] == token[1:].lower():
            has_vowel = any(letter in "aeiouy" for letter in word)
            return self._words.compose_word(word) if has_vowel else self._spell_letters(word)
        parts = [part for part in _CAMEL_CASE_WORD.split(token) if part]
        return self.compose_headword(" ".join(parts)) if parts[1:] else self._spell_letters(word)

    def _spell_letters(self, letters: str) -> Pronunciation | None:
        if not set(letters) <= self._rules.letters.keys():
            return None
        uk_names = [self._rules.letters[letter] for letter in letters]
        us_names = [self._us_letter_names[letter] for letter in letters]
        return Pronunciation(_stress_letters(uk_names), _stress_letters(us_names))


def _stress_letters(names: Sequence[str]) -> str:
    """Stress the last letter most and the first one less: ˌtiː siː ˈpiː."""
    if len(names) == 1:
        return names[0]
    first, *middle, last = names
    return " ".join(
        [demote_stress(mark_stress(first)), *map(remove_stress, middle), mark_stress(last)]
    )


def _spell_number(digits: str) -> str:
    """Numbers of three or more digits are designations (H.264), read digit by digit."""
    if len(digits) > 2 or digits.startswith("0"):
        return " ".join(_NUMBER_NAMES[int(digit)] for digit in digits)
    if int(digits) < len(_NUMBER_NAMES):
        return _NUMBER_NAMES[int(digits)]
    tens, units = divmod(int(digits), 10)
    return _TENS_NAMES[tens - 2] + (f" {_NUMBER_NAMES[units]}" if units else "")


def _join_words(words: Sequence[Pronunciation | None]) -> Pronunciation | None:
    if len(words) == 1:
        return words[0]
    known_words = [word for word in words if word is not None]
    if not words or len(known_words) < len(words):
        return None
    return Pronunciation(
        " ".join(word.uk for word in known_words), " ".join(word.us for word in known_words)
    )
