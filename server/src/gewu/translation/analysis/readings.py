"""Lists every way to read the words and terms of a sentence. The tagger chooses among them."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace
from typing import NamedTuple

from gewu.translation.analysis.compounds import read_affixed_word, read_compound
from gewu.translation.analysis.inflections import read_inflections
from gewu.translation.analysis.priors import add_prior_costs
from gewu.translation.analysis.segmentation import Word
from gewu.translation.analysis.senses import SenseSelector
from gewu.translation.lexicon import Lexicon
from gewu.translation.tokens import NOUN_TAGS, Reading, Tag

MAX_TERM_WORD_COUNT = 6
# For each word after the first, so that the longest term wins unless the grammar forbids it.
TERM_BONUS = 3.0
# A shorter word in capitals is more likely an abbreviation than a heading.
MIN_HEADING_LENGTH = 5

_NUMBER = re.compile(r"[-−+±~≈<>≤≥$€£¥]?\d[\d.,]*(?:[-–/×^][\d.,]+)*(?P<unit>%|°[CF]?)?")
_ORDINARY_WORD = re.compile(r"[A-Z]?[a-zà-ÿ'’.]+(?:[-–‐/][A-Z]?[a-zà-ÿ]+)*|[AI]")
_NAME = re.compile(r"[A-Za-zÀ-ÿ]{3,}|[A-Z][A-Za-z\d]+")
_SHORT_SYMBOL = re.compile(r"[A-Za-z]{1,2}|\w{1,3}/\w{1,3}|min|mol|ppm|ppb|rpm")


class Candidate(NamedTuple):
    """A reading of the words from index `start` up to `end`. A lower `cost` is likelier."""

    start: int
    end: int
    reading: Reading
    cost: float


def iterate_spans(words: Sequence[Word]) -> Iterator[tuple[int, int, str]]:
    """Yield the start, end and spelling of each run of `words` that may be a headword."""
    for start in range(len(words)):
        spelling = ""
        for end, word in enumerate(words[start : start + MAX_TERM_WORD_COUNT], start + 1):
            if word.tag:
                break
            spelling += word.spelling
            yield start, end, spelling
            spelling += " " if word.trailing_space else ""


def list_candidates(words: Sequence[Word], selector: SenseSelector) -> list[Candidate]:
    """Return at least one candidate for each word, and those of the terms that span several."""
    candidates = [
        Candidate(index, index + 1, reading, cost)
        for index in range(len(words))
        for reading, cost in _read_word(words, index, selector).items()
    ]
    is_title = _is_title(words)
    for start, end, spelling in iterate_spans(words):
        if end - start > 1:
            bonus = TERM_BONUS * (end - start - 1)
            is_name = all(word.text.istitle() for word in words[start:end]) and not is_title
            # "Running-in" and "built-in" are written with a hyphen.
            is_phrasal = selector.lexicon.find_reading(words[end - 1].spelling, Tag.PREPOSITION)
            is_noun_phrase = _is_complete_noun_phrase(words, start, end, selector.lexicon)
            candidates += [
                Candidate(start, end, reading, cost - bonus)
                for reading, cost in read_inflections(spelling, selector).items()
                if is_name or _is_curated(reading, selector)
                if not (is_phrasal and reading.tag in (*NOUN_TAGS, Tag.ADJECTIVE))
                if not (is_noun_phrase and reading.tag is Tag.ADJECTIVE and reading.glossary_terms)
            ]
    return candidates


def _is_complete_noun_phrase(words: Sequence[Word], start: int, end: int, lexicon: Lexicon) -> bool:
    """Tell "has high throughput" from "high throughput screening", where it is an adjective."""
    last_spelling = words[end - 1].spelling
    if (
        not lexicon.find_reading(words[start].spelling, Tag.ADJECTIVE)
        or not lexicon.find_reading(last_spelling, Tag.NOUN)
        or lexicon.find_reading(last_spelling, Tag.ADJECTIVE)
    ):
        return False
    if end == len(words) or words[end].tag:
        return True
    return any(lexicon.find_reading(words[end].spelling, tag) for tag in (Tag.AND, Tag.PREPOSITION))


def _is_curated(reading: Reading, selector: SenseSelector) -> bool:
    """Tell a written reading from an imported one, whose phrases are too noisy to be terms."""
    return bool(reading.glossary_terms) or reading.lemma in selector.lexicon.readings_by_lemma


def _read_word(words: Sequence[Word], index: int, selector: SenseSelector) -> dict[Reading, float]:
    word = words[index]
    if word.tag:
        return {Reading(word.tag): 0}
    if number := _NUMBER.fullmatch(word.text):
        return {Reading(Tag.NUMBER, features=frozenset(["quantity"] if number["unit"] else [])): 0}

    costs = {}
    if _is_ordinary_word(words, index, selector):
        costs = read_inflections(word.spelling, selector)
    if not costs:
        return dict.fromkeys(_read_unlisted_word(word.text, selector), 0)
    if not any(_is_curated(reading, selector) for reading in costs):
        costs = dict.fromkeys(read_affixed_word(word.text, selector), 0) or costs
    if len(word.text) == 1 and word.text.isalpha():
        is_variable = index > 0 and word.text == "A"
        return costs | {Reading(Tag.SYMBOL): -TERM_BONUS if is_variable else TERM_BONUS}
    return add_prior_costs(word.spelling, costs)


def _is_ordinary_word(words: Sequence[Word], index: int, selector: SenseSelector) -> bool:
    """Tell a word to translate from an abbreviation, a symbol or a name without an entry."""
    word = words[index]
    is_common = word.spelling in selector.lexicon.readings_by_lemma
    if word.text.isupper() and len(word.text) > 1:
        is_long = len(word.text) >= MIN_HEADING_LENGTH
        if all(other.text == other.text.upper() for other in words):
            return is_common or is_long
        return is_common and is_long
    if not _ORDINARY_WORD.fullmatch(word.text):
        return False
    if word.text.istitle() and _is_unlisted_name(words, index, selector):
        return False
    return is_common or not _SHORT_SYMBOL.fullmatch(word.text)


def _is_unlisted_name(words: Sequence[Word], index: int, selector: SenseSelector) -> bool:
    """Tell "Smith" from a capitalized common word or term, so that it is no blacksmith."""
    word = words[index]
    if [other.text for other in words[index + 1 : index + 3]] == ["et", "al."]:
        return True
    if index == 0 or words[index - 1].tag in (Tag.STOP, Tag.QUOTE) or _is_title(words):
        return False
    return not selector.select_name(word.text) and not any(
        _is_curated(reading, selector) for reading in read_inflections(word.spelling, selector)
    )


def _is_title(words: Sequence[Word]) -> bool:
    return words[-1].tag is not Tag.STOP and not any(
        word.text.islower() and len(word.text) >= MIN_HEADING_LENGTH for word in words
    )


def _read_unlisted_word(text: str, selector: SenseSelector) -> list[Reading]:
    is_symbol = _SHORT_SYMBOL.fullmatch(text) and not _NAME.fullmatch(text) and text[1:].islower()
    if is_symbol or len(text) == 1:
        return [Reading(Tag.SYMBOL)]
    if name := selector.select_name(text) or selector.select_name(text.removesuffix("s")):
        is_term = "-" in text and text.rpartition("-")[2].islower()  # X-ray
        if is_term:
            return [replace(name, tag=Tag.NOUN)]
        # Open sources expand an abbreviation without regard to its subject.
        return [name if name.glossary_terms else replace(name, meaning="")]
    unknown = Reading(Tag.NAME if _NAME.fullmatch(text) else Tag.SYMBOL)
    return read_compound(text, selector) or [unknown]
