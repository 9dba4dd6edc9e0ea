"""Other spellings under which a glossary headword is found, by rules/spellings.toml."""

import re

from gewu.importers.files import TomlModel

_WORD = re.compile("[A-Za-z]+")


class SpellingRules(TomlModel):
    british: dict[re.Pattern[str], str]
    greek_letters: dict[str, str]


class Respeller:
    def __init__(self, rules: SpellingRules) -> None:
        self._rules = rules
        self._british_cache: dict[str, str] = {}

    def list_variants(self, headword: str) -> list[str]:
        """Return "fibre channel" for "fiber channel", and "α helix" for "alpha helix"."""
        variants = [
            _WORD.sub(lambda word: self._spell_british(word[0]), headword),
            _WORD.sub(lambda word: self._rules.greek_letters.get(word[0], word[0]), headword),
        ]
        return [variant for variant in variants if variant != headword]

    def _spell_british(self, word: str) -> str:
        if word not in self._british_cache:
            spelling = word
            for pattern, replacement in self._rules.british.items():
                spelling = pattern.sub(replacement, spelling)
            self._british_cache[word] = spelling
        return self._british_cache[word]
