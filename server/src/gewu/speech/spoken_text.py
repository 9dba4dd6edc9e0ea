"""Rewrites symbols and abbreviations as the words that a reader would say."""

import re
import unicodedata

# Pico spells these letter by letter.
_SPOKEN_ABBREVIATIONS = {
    acronym: acronym.lower()
    for acronym in ("CAD", "LAN", "MAC", "NAT", "PIN", "RAM", "ROM", "SIM", "WAN")
} | {"IEEE": "I triple E", "II": "two", "III": "three"}

_SYMBOL_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        ("[\u0300-\u036f]", ""),
        ("[‘’]", "'"),
        # Pico obeys markup, and all of its markup starts with "<".
        ("<", " less than "),
        (">", " greater than "),
        (r"\+", " plus "),
        ("&", " and "),
        ("(?<=[A-Za-z])#", " sharp "),
        (r"(?<=[A-Za-z])\*", " star "),
        (r"\.{3}", " "),
        # .NET, Node.js
        (r"(?:(?<!\S)|(?<=[a-z]{2}))\.(?=[A-Za-z]{2})", " dot "),
        (r"(?<=dot )NET\b", "net"),
        # A hyphen before a digit may be a minus sign or mark a range.
        (r"(?<=[A-Za-z])-|-(?!\d)", " "),
        # TCP/IP. Pico itself expands a unit such as m/s.
        (r"(?<=[A-Za-z]{2})/(?=[A-Za-z]{2}|\d)|(?<=[A-Z])/(?=[A-Z])", " "),
    )
]
_GREEK_LETTER = re.compile("[Α-ΡΣ-Ωα-ω]")
_DOTTED_INITIALISM = re.compile(r"\b(?:[A-Z]\.){2,}")
_WORD = re.compile("(?<![°A-Za-z])[A-Za-z]{2,}")
# US, pH, IoT, mRNA. Pico handles plurals (CPUs) and longer capitalized words (NASA, OSPF).
_INITIALISM = re.compile(r"[A-Z]{2,3}|[a-z][A-Z]+|[A-Z]+[a-z][A-Z]+|[A-Z]{2,}[a-rt-z]")


def build_spoken_text(text: str) -> str:
    """Return `text` as Pico should read it. The result holds no markup."""
    text = unicodedata.normalize("NFD", text)
    for pattern, replacement in _SYMBOL_RULES:
        text = pattern.sub(replacement, text)
    text = _GREEK_LETTER.sub(lambda match: f" {_get_letter_name(match[0])} ", text)
    text = _DOTTED_INITIALISM.sub(lambda match: _spell_letters(match[0]), text)
    text = _WORD.sub(lambda match: _expand_abbreviation(match[0]), text)
    return " ".join(text.split())


def _get_letter_name(letter: str) -> str:
    return unicodedata.name(letter).split()[-1].lower()


def _expand_abbreviation(word: str) -> str:
    if word in _SPOKEN_ABBREVIATIONS:
        return _SPOKEN_ABBREVIATIONS[word]
    return _spell_letters(word) if _INITIALISM.fullmatch(word) else word


def _spell_letters(initialism: str) -> str:
    return " ".join(initialism.replace(".", "").upper())
