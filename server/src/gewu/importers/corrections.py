"""Corrections to ECDICT's translations, read from the content directory."""

import re
from collections.abc import Mapping
from pathlib import Path
from typing import NamedTuple

from gewu.importers.files import read_tsv
from gewu.importers.glosses import simplify_characters


class Wording(NamedTuple):
    replacement: str
    # Limits the correction to headwords that contain this text: 程式 is right in 方程式.
    headword_contains: str = ""


class Corrections:
    def __init__(self, wordings: Mapping[str, Wording], translations: Mapping[str, str]) -> None:
        self._wordings = wordings
        longest_first = sorted(wordings, key=len, reverse=True)
        self._wrong_wording = re.compile("|".join(map(re.escape, longest_first)))
        self._rows = {headword.lower(): (headword, text) for headword, text in translations.items()}

    def replaces_row(self, headword: str) -> bool:
        return headword.lower() in self._rows

    def correct_row(self, headword: str, translation: str) -> tuple[str, str]:
        """Return the corrected headword and translation."""
        lowercase_headword = headword.lower()
        if self.replaces_row(headword):
            return self._rows[lowercase_headword]

        def replace_wording(match: re.Match[str]) -> str:
            replacement, headword_contains = self._wordings[match[0]]
            return replacement if headword_contains in lowercase_headword else match[0]

        return headword, self._wrong_wording.sub(replace_wording, simplify_characters(translation))


def read_corrections(content_directory: Path) -> Corrections:
    wordings = read_tsv(
        content_directory / "rules/wording.tsv",
        ("wrong", "right", "headword_contains"),
        optional={"headword_contains"},
    )
    rows = read_tsv(content_directory / "rules/translations.tsv", ("headword", "translation"))
    return Corrections(
        {row["wrong"]: Wording(row["right"], row["headword_contains"]) for row in wordings},
        {row["headword"]: row["translation"] for row in rows},
    )
