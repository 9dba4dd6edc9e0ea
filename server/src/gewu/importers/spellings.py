"""Other spellings under which a glossary headword is found, by rules/spellings.toml."""

import re

from gewu.importers.files import TomlModel

_WORD_BOUNDARY = re.compile(r"\b")


class SpellingRules(TomlModel):
    british: dict[re.Pattern[str], str]
    greek_letters: dict[str, str]


class Respeller:
    def __init__(self, rules: SpellingRules) -> None:
        self._rules = rules
        self._british_cache: dict[str, str] = {}

    def list_variants(self, headword: str) -> list[str]:
        """Return "fibre channel" for "fiber channel", and "α helix" for "alpha helix"."""
        parts = _WORD_BOUNDARY.split(headword)
        variants = [
            "".join(map(self._spell_british, parts)),
            "".join(self._rules.greek_letters.get(part, part) for part in parts),
        ]
        return [variant for variant in variants if variant != headword]

    def _spell_british(self, word: str) -> str:
        if word not in self._british_cache:
            spelling = word
            for pattern, replacement in self._rules.british.items():
                spelling = pattern.sub(replacement, spelling)
            self._british_cache[word] = spelling
        return self._british_cache[word]
