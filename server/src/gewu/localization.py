"""The languages of user-facing messages, and the choice between them."""

import re
from dataclasses import dataclass
from typing import Literal

Language = Literal["en", "zh"]

_SUPPORTED_LANGUAGE_RANGE = re.compile(
    r"(?P<language>en|zh)(?:-\w+)*(?:\s*;\s*q=(?P<quality>[01](?:\.\d{0,3})?))?"
)


@dataclass(frozen=True)
class LocalizedText:
    en: str
    zh: str

    def get_text(self, language: Language) -> str:
        return self.zh if language == "zh" else self.en

    def format(self, **parameters: object) -> "LocalizedText":
        return LocalizedText(en=self.en.format(**parameters), zh=self.zh.format(**parameters))


def negotiate_language(accept_language: str) -> Language:
    """Return the supported language that an Accept-Language value prefers, by default English."""
    matches = [
        match
        for language_range in accept_language.lower().split(",")
        if (match := _SUPPORTED_LANGUAGE_RANGE.fullmatch(language_range.strip()))
    ]
    preferred = max(matches, key=lambda match: float(match["quality"] or 1), default=None)
    return "zh" if preferred and preferred["language"] == "zh" else "en"
