"""Proposes the lemmas of a word form. The dictionaries decide which of them exist."""

import re
from typing import NamedTuple

from gewu.translation.lexicon import Lexicon
from gewu.translation.tokens import VERB_TAGS, Tag

COMPARATIVE_PREFIX = "更"
SUPERLATIVE_PREFIX = "最"

_MIN_STEM_LENGTH = 2
_SUFFIXES = (
    ("s", (Tag.PLURAL, Tag.VERB_S), ""),
    ("ed", (Tag.PAST, Tag.PARTICIPLE), ""),
    ("ing", (Tag.GERUND,), ""),
    ("er", (Tag.ADJECTIVE,), COMPARATIVE_PREFIX),
    ("est", (Tag.ADJECTIVE,), SUPERLATIVE_PREFIX),
)
_ADVERB_SUFFIXES = (("ly", ""), ("ally", ""), ("ily", "y"), ("bly", "ble"))
_AMERICAN_ENDINGS = (
    (re.compile(r"(?<=\w{3}[iy])s(e|er|ation)$"), r"z\1"),
    (re.compile(r"(?<=\w{3})our$"), "or"),
    (re.compile(r"(?<=\w{2}[tb])re$"), "er"),
    (re.compile(r"(?<=[cf])ence$"), "ense"),
)


class Analysis(NamedTuple):
    lemma: str
    tag: Tag
    meaning_prefix: str = ""


def list_analyses(spelling: str, lexicon: Lexicon) -> list[Analysis]:
    """Analyze a word or a term, likeliest lemma first.

    A term inflects on its last word, and a phrasal verb or "degree of freedom" on its first.
    """
    analyses = [Analysis(spelling, tag) for tag in (Tag.NOUN, Tag.VERB, Tag.ADJECTIVE, Tag.ADVERB)]
    start, space, last_word = spelling.rpartition(" ")
    for analysis in _remove_inflection(last_word, lexicon):
        analyses.append(analysis._replace(lemma=start + space + analysis.lemma))
    first_word, _, end = spelling.partition(" ")
    for analysis in _remove_inflection(first_word, lexicon) if end else []:
        if analysis.tag in VERB_TAGS or end.startswith(("of ", "per ")):
            analyses.append(analysis._replace(lemma=f"{analysis.lemma} {end}"))
    return analyses + [
        analysis._replace(lemma=ending.sub(replacement, analysis.lemma))
        for analysis in analyses
        for ending, replacement in _AMERICAN_ENDINGS
        if ending.search(analysis.lemma)
    ]


def list_adjectives_of_adverb(word: str) -> list[str]:
    return [
        word.removesuffix(suffix) + replacement
        for suffix, replacement in _ADVERB_SUFFIXES
        if word.endswith(suffix)
    ]


def _remove_inflection(word: str, lexicon: Lexicon) -> list[Analysis]:
    analyses = [Analysis(lemma, tag) for lemma, tag in lexicon.irregular_forms.get(word, [])]
    for suffix, tags, meaning_prefix in _SUFFIXES:
        stem = word.removesuffix(suffix)
        if stem != word and len(stem) >= _MIN_STEM_LENGTH:
            lemmas = _restore_before_s(stem) if suffix == "s" else _restore_before_vowel(stem)
            analyses += [Analysis(lemma, tag, meaning_prefix) for lemma in lemmas for tag in tags]
    return analyses


def _restore_before_s(stem: str) -> list[str]:
    if stem.endswith("s"):
        return []  # "loss" is no plural.
    if stem.endswith("ie"):
        return [stem[:-2] + "y", stem]
    if stem.endswith(("se", "xe", "ze", "che", "she", "oe")):
        return [stem, stem[:-1], stem[:-1] + "is"]
    return [stem]


def _restore_before_vowel(stem: str) -> list[str]:
    if stem.endswith("i"):
        return [stem[:-1] + "y", stem + "e"]
    if stem.endswith("y"):
        return [stem, stem[:-1] + "ie"]
    if stem[-1] == stem[-2]:
        return [stem, stem[:-1]]
    return [stem + "e", stem]
