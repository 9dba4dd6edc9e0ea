"""Composes the meaning of a hyphenated or prefixed word that no dictionary lists."""

import re
from dataclasses import replace

from gewu.text.normalization import build_spelling
from gewu.translation.analysis.inflections import read_inflections
from gewu.translation.analysis.senses import SenseSelector
from gewu.translation.chinese import fill_template, join_texts
from gewu.translation.tokens import Reading, Tag

_HYPHEN = re.compile("[-–‐]")
_PREFIXED_WORD = re.compile("(mis|multi|non|over|pre|re|semi|sub|un)([a-z]{4,})")
_TRANSLATABLE_PART = re.compile("[A-Za-z][a-z]{2,}( [a-z]+)*|to")
_PREFERRED_TAGS = (Tag.NUMBER, Tag.ADJECTIVE, Tag.NOUN, Tag.PLURAL, Tag.PREPOSITION)


def read_compound(text: str, selector: SenseSelector) -> list[Reading]:
    """Return no reading unless `text` has parts, and one of them can be translated."""
    parts = _split_compound(text)
    if not parts:
        return _read_prefixed_word(text, selector)
    if text[1:].islower() and (closed := read_inflections("".join(parts).lower(), selector)):
        return list(closed)  # pre-trained
    if affixed := read_affixed_word(text, selector):
        return affixed
    meaning = _translate_parts(parts, selector)
    return [] if meaning.isascii() else _read_as_modifier_or_noun(meaning)


def read_affixed_word(text: str, selector: SenseSelector) -> list[Reading]:
    """Read "graph-based" or "non-convex" from the lexicon's template for the affix."""
    parts = _split_compound(text)
    if parts and (suffix := selector.lexicon.find_reading(parts[-1].lower(), Tag.SUFFIX)):
        meaning = fill_template(suffix.meaning, _translate_parts(parts[:-1], selector))
        return [Reading(Tag.ADJECTIVE, meaning=meaning)]
    if parts and (prefix := selector.lexicon.find_reading(parts[0].lower(), Tag.PREFIX)):
        meaning = fill_template(prefix.meaning, _translate_parts(parts[1:], selector))
        return _read_as_modifier_or_noun(meaning)
    return []


def remove_prefix(spelling: str) -> str:
    match = _PREFIXED_WORD.fullmatch(spelling)
    return match[2] if match else spelling


def _read_prefixed_word(text: str, selector: SenseSelector) -> list[Reading]:
    match = _PREFIXED_WORD.fullmatch(text.lower())
    prefix = match and selector.lexicon.find_reading(match[1], Tag.PREFIX)
    if not match or not prefix:
        return []
    return [
        replace(reading, lemma=text, meaning=fill_template(prefix.meaning, reading.meaning))
        for reading in read_inflections(match[2], selector)
    ]


def _split_compound(text: str) -> list[str]:
    parts = _HYPHEN.split(text)
    return parts if len(parts) > 1 and all(part.isalnum() for part in parts) else []


def _read_as_modifier_or_noun(meaning: str) -> list[Reading]:
    return [Reading(tag, meaning=meaning) for tag in (Tag.ADJECTIVE, Tag.NOUN)]


def _translate_parts(parts: list[str], selector: SenseSelector) -> str:
    if meaning := _find_meaning(" ".join(parts), selector):
        return meaning
    return join_texts(*(_find_meaning(part, selector) or part for part in parts))


def _find_meaning(text: str, selector: SenseSelector) -> str:
    if not _TRANSLATABLE_PART.fullmatch(text):
        return ""
    costs = read_inflections(build_spelling(text), selector)

    def rank_reading(reading: Reading) -> tuple[float, list[bool]]:
        return costs[reading], [reading.tag is not tag for tag in _PREFERRED_TAGS]

    best = min(costs, key=rank_reading, default=None)
    return fill_template(best.meaning, "").removesuffix("的") if best else ""
