"""ECDICT's CSV file: senses, and facts about words."""

import csv
import re
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass, field
from pathlib import Path
from typing import NamedTuple

from gewu.catalogue.records import ExamTag
from gewu.importers.corrections import Corrections
from gewu.importers.glosses import parse_raw_gloss, remove_notes
from gewu.importers.senses import ECDICT_SOURCE_ID, LabeledSense
from gewu.importers.sources.ecdict_case import CaseRestorer
from gewu.importers.sources.ecdict_lines import TranslationLine, find_noted_lemma, parse_translation

_WEB_PREFIX = "[网络]"
_COMPUTING_LABEL = "计"
_SCHOOL_TAGS = frozenset({"zk", "gk"})
_EXAM_TAGS: dict[str, ExamTag] = {
    "cet4": "cet4",
    "cet6": "cet6",
    "ky": "kaoyan",
    "ielts": "ielts",
    "toefl": "toefl",
    "gre": "gre",
}
_MISSING_RANKS = frozenset({"", "0"})
_EXCHANGE_LEMMA = re.compile(r"\b0:([^/]+)")
_MAX_COMMON_RANK = 20_000
_MAX_ACRONYM_LENGTH = 6
_MIN_EXPANSION_LENGTH = 5
_FUNCTION_POS = frozenset({"art.", "aux.", "conj.", "prep.", "pron."})
# Hyphenated initials are invalid, because "U-S" and "A-T" would be found as "us" and "at".
_VALID_HEADWORD = re.compile(
    r"(?![A-Za-z](-[A-Za-z])+$)[-.']?[A-Za-z0-9][A-Za-z0-9À-ž .,'&/+#-]{0,69}"
)
# "cohesive energy density (CED)" and "cold work(ing)" are looked up without the parentheses.
# "at(unit price)" is not the word "at", so its parentheses stay and make it invalid.
_OPTIONAL_PART = re.compile(r"(?:(?<![a-z])\([^()]*\)|\([^() ]*\))(?= |$)")


class WordFacts(NamedTuple):
    # The better of the word's ranks in the two corpora; 0 if it has neither.
    rank: int = 0
    # Space-separated syllabus tags, such as "gk cet4".
    tags: str = ""
    # Inflected forms, such as "s:routes/i:routing", and the lemma, such as "0:route".
    exchange: str = ""

    @property
    def is_attested(self) -> bool:
        return bool(self.rank or self.tags)

    @property
    def is_common(self) -> bool:
        return bool(self.tags) or 0 < self.rank <= _MAX_COMMON_RANK

    @property
    def is_school_word(self) -> bool:
        return not _SCHOOL_TAGS.isdisjoint(self.tags.split())

    @property
    def lemma(self) -> str | None:
        match = _EXCHANGE_LEMMA.search(self.exchange)
        return match[1] if match else None

    @property
    def exam_tags(self) -> tuple[ExamTag, ...]:
        return tuple(filter(None, map(_EXAM_TAGS.get, self.tags.split()))) if self.tags else ()


NO_FACTS = WordFacts()


@dataclass(frozen=True, slots=True)
class Ecdict:
    senses: list[LabeledSense] = field(default_factory=list)
    facts_by_headword: dict[str, WordFacts] = field(default_factory=dict)
    # The headwords of the rows that were left out as mere forms of another word.
    forms_by_lemma: dict[str, list[str]] = field(default_factory=dict)
    # British transcriptions as ECDICT writes them, by lowercase word.
    phonetics: dict[str, str] = field(default_factory=dict)


def read_ecdict(
    path: Path,
    subject_labels: Collection[str],
    corrections: Corrections,
    case_restorer: CaseRestorer,
) -> Ecdict:
    ecdict = Ecdict()
    for word, phonetic, translation, facts in _read_rows(path):
        if phonetic:
            ecdict.phonetics[word.lower()] = phonetic
        if translation.startswith(_WEB_PREFIX) and not facts.tags:
            continue
        word, translation = corrections.correct_row(word, translation)
        lines = parse_translation(translation, subject_labels, is_common_word=facts.is_common)
        if facts.tags and not lines:
            # A syllabus is imported whole, even a word whose gloss is only an inflection note.
            terms = parse_raw_gloss(translation.split("\\n")[0])
            lines = [TranslationLine("", "", terms)] if terms else []
        if lines:
            is_replaced = corrections.replaces_row(word)
            _add_row(ecdict, word, lines, facts, case_restorer, is_model_edited=is_replaced)
        elif lemma := find_noted_lemma(translation):
            ecdict.forms_by_lemma.setdefault(lemma, []).append(word.lower())
    return ecdict


def _add_row(
    ecdict: Ecdict,
    word: str,
    lines: list[TranslationLine],
    facts: WordFacts,
    case_restorer: CaseRestorer,
    *,
    is_model_edited: bool,
) -> None:
    headword = case_restorer.restore_word(word, lines)
    if facts != NO_FACTS:
        ecdict.facts_by_headword[headword] = facts
    if facts.is_attested:
        lines = _add_general_line(_remove_acronym_senses(headword, lines))
    for label, pos, terms in lines:
        is_abbreviation = pos == "abbr." and not (facts.tags and len(lines) == 1)
        spelling = case_restorer.restore_abbreviation(word, terms) if is_abbreviation else headword
        ecdict.senses.append(
            LabeledSense(spelling, label, pos, terms, ECDICT_SOURCE_ID, is_model_edited)
        )


def _read_rows(path: Path) -> Iterator[tuple[str, str, str, WordFacts]]:
    with path.open(encoding="utf-8", newline="") as file:
        rows = csv.reader(file)
        next(rows)
        for word, phonetic, _, translation, _, _, _, tags, bnc, coca, exchange, *_ in rows:
            headword = " ".join((_OPTIONAL_PART.sub("", word) if "(" in word else word).split())
            if _VALID_HEADWORD.fullmatch(headword):
                yield headword, phonetic, translation, _parse_facts(bnc, coca, tags, exchange)


def _parse_facts(bnc_rank: str, coca_rank: str, tags: str, exchange: str) -> WordFacts:
    if bnc_rank in _MISSING_RANKS and coca_rank in _MISSING_RANKS:
        return WordFacts(0, tags, exchange) if tags or exchange else NO_FACTS
    return WordFacts(min(map(int, {bnc_rank, coca_rank} - _MISSING_RANKS)), tags, exchange)


def _remove_acronym_senses(headword: str, lines: list[TranslationLine]) -> list[TranslationLine]:
    """Drop the senses that belong to an acronym which is spelled like the word: IT, ACID."""
    if len(headword) > _MAX_ACRONYM_LENGTH or not headword.islower():
        return lines
    if len(headword) <= 2 or any(line.pos in _FUNCTION_POS for line in lines):
        return [line for line in lines if not line.label]
    lines = [_remove_expansions(line) if line.label == _COMPUTING_LABEL else line for line in lines]
    return [line for line in lines if line.terms]


def _remove_expansions(line: TranslationLine) -> TranslationLine:
    terms = (term for term in line.terms if len(remove_notes(term)) < _MIN_EXPANSION_LENGTH)
    return line._replace(terms=tuple(terms))


def _add_general_line(lines: Sequence[TranslationLine]) -> list[TranslationLine]:
    """Give a word of general use, such as router, a general sense if all its lines are labeled."""
    if lines and all(line.label for line in lines):
        return [lines[0]._replace(label=""), *lines]
    return list(lines)
