"""Restores the case of headwords. ECDICT has one row for all casings: gpu, CORE, hertford."""

import re
from collections.abc import Iterable, Sequence

from gewu.importers.sources.ecdict_lines import TranslationLine
from gewu.importers.sources.wordnet import WordNet

_LATIN_WORD = re.compile(r"[a-z]+")
# Without an expansion to check, a longer word is not assumed to consist of initials.
_MAX_UNEXPLAINED_INITIALS = 5


class CaseRestorer:
    def __init__(self, wordnet: WordNet, glossary_headwords: Iterable[str]) -> None:
        self._wordnet = wordnet
        # Sorted in reverse, so that RAM replaces ram.
        self._glossary_spellings = {
            headword.lower(): headword for headword in sorted(glossary_headwords, reverse=True)
        }

    def restore_word(self, word: str, lines: Sequence[TranslationLine]) -> str:
        """Return the spelling for the senses of a row that are not abbreviations."""
        spelling = self._wordnet.spellings_by_lowercase.get(word.lower(), word)
        if spelling == word:
            return word
        has_word_sense = any(line.pos not in ("", "abbr.") for line in lines)
        if word.isupper():
            return spelling if has_word_sense and spelling.islower() else word
        if not word.islower():
            has_more_senses = self._count_senses(spelling) > self._count_senses(word)
            return spelling if has_more_senses else word
        # WordNet has no function words, so its "IT" and "He" say nothing about "it" and "he".
        is_function_word = any(line.pos not in ("", "n.", "adj.", "abbr.") for line in lines)
        return word if is_function_word or self._count_senses(word) else spelling

    def restore_abbreviation(self, word: str, terms: Sequence[str]) -> str:
        """Return GPU for gpu and IoT for iot, but leave a clipped word such as approx."""
        if not word.islower() or " " in word:
            return word
        glossary_spelling = self._glossary_spellings.get(word, word)
        if glossary_spelling != word:
            return glossary_spelling
        expansion = _LATIN_WORD.findall(terms[0].lower())
        if expansion:
            is_initialism = len(expansion) > 1 and len(word) <= 2 * len(expansion)
        else:
            is_initialism = len(word) <= _MAX_UNEXPLAINED_INITIALS
        return word.upper() if is_initialism else word

    def _count_senses(self, spelling: str) -> int:
        return len(self._wordnet.get_synsets(spelling))
