"""What a user is likely to write: dictionary terms and common Chinese characters."""

import re
from bisect import bisect_left
from collections.abc import Iterable

from gewu.recognition.vocabulary import Term
from gewu.text.normalization import build_search_key

# Scores are added to the natural logarithm of the model's probability.
TERM_SCORE = 4
SCORE_PER_FREQUENCY_POINT = 0.12
# Offsets the model's tendency to skip letters in joined writing.
SCORE_PER_SYMBOL = 1
CHINESE_SCORE = 7
RARE_CHARACTER_SCORE = -4
MIXED_SCRIPT_SCORE = -2

_SYMBOL = re.compile("[a-z0-9\u4e00-\u9fff]?")


def convert_to_symbol(character: str) -> str | None:
    """Return the search key of `character`, which is empty for a space. None excludes it."""
    key = build_search_key(character)
    return key if _SYMBOL.fullmatch(key) else None


class Lexicon:
    def __init__(self, terms: Iterable[Term]) -> None:
        self._frequencies: dict[str, int] = {}
        self._spellings: dict[str, str] = {}
        for term in terms:
            key = build_search_key(term.text)
            if key not in self._frequencies or term.frequency > self._frequencies[key]:
                self._frequencies[key] = term.frequency
                self._spellings[key] = term.text
        self._sorted_keys = sorted(self._frequencies)

    def has_prefix(self, prefix: str) -> bool:
        index = bisect_left(self._sorted_keys, prefix)
        return index < len(self._sorted_keys) and self._sorted_keys[index].startswith(prefix)

    def get_spelling(self, key: str) -> str:
        return self._spellings.get(key, key)

    def score_key(self, key: str) -> float:
        score = SCORE_PER_SYMBOL * len(key)
        if key in self._frequencies:
            return score + TERM_SCORE + SCORE_PER_FREQUENCY_POINT * self._frequencies[key]
        if key.isascii():
            return score
        script_score = MIXED_SCRIPT_SCORE if any(map(str.isascii, key)) else CHINESE_SCORE
        return score + script_score + RARE_CHARACTER_SCORE * sum(map(_is_rare_character, key))


def _is_rare_character(character: str) -> bool:
    """GB 2312 holds the 6,763 simplified characters in general use."""
    return not character.encode("gb2312", errors="ignore")
