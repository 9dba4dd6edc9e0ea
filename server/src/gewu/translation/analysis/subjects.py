"""Detects a text's subject from how the glossaries use its words."""

import re
from collections import Counter, defaultdict
from collections.abc import Callable, Collection, Iterable
from dataclasses import dataclass
from itertools import pairwise
from operator import attrgetter
from typing import NamedTuple

# One word that only one subject uses scores up to 1.
MIN_SUBJECT_SCORE = 0.4
# Everyday words add a little to every subject, so a longer text must score more.
MIN_SCORE_PER_WORD = 0.03
MIN_SHARE_OF_TOP_SCORE = 0.85
MAX_SUBJECT_COUNT = 2
# A word that several subjects of one field share counts for each of them.
FIELD_WEIGHT = 0.4
# Two adjacent words of a headword count as this many uses of one word.
TERM_WEIGHT = 3
# What each word of subject-cues.tsv adds to its subject's score.
CUE_SCORE = 0.4
HINT_FACTOR = 2.0
HINT_BONUS = 0.15
# Keeps a word that the glossaries use once from being decisive.
COUNT_SMOOTHING = 1.5
# A word in more glossary senses than this says nothing about any one of them.
MAX_KEYWORD_USE_COUNT = 30

_WORD = re.compile(r"[a-z][a-z0-9]{2,}")
_INFLECTION = re.compile(r"(?<=...)(?:ing|ed|es|e|(?<!s)s)$")


class Glossary(NamedTuple):
    dictionary_id: str
    subject_id: str
    field_id: str


class GlossaryText(NamedTuple):
    glossary: Glossary
    headword: str
    # The headword with its definition and example.
    text: str


@dataclass(frozen=True)
class Topic:
    """How well a text fits each subject and each dictionary."""

    subject_scores: dict[str, float]
    dictionary_scores: dict[str, float]
    # The subjects whose senses of everyday words apply, best first.
    subject_ids: list[str]
    field_id: str | None
    # The stems of the text's uncommon words.
    keywords: frozenset[str]


class SubjectIndex:
    def __init__(self, texts: Iterable[GlossaryText], cues: Iterable[tuple[str, str]]) -> None:
        """`cues` pairs subject ids with words that reveal them better than the glossaries show."""
        self._cue_stems_by_subject: dict[str, set[str]] = defaultdict(set)
        for subject_id, word in cues:
            self._cue_stems_by_subject[subject_id].update(list_stems(word))
        self._counts_by_stem: dict[str, Counter[Glossary]] = defaultdict(Counter)
        self._field_ids_by_subject: dict[str, str] = {}
        self._counts_by_field: Counter[str] = Counter()
        for glossary, headword, text in texts:
            self._field_ids_by_subject[glossary.subject_id] = glossary.field_id
            self._counts_by_field[glossary.field_id] += 1
            for stem in list_stems(text):
                self._counts_by_stem[stem][glossary] += 1
            for pair in _list_stem_pairs(headword):
                self._counts_by_stem[pair][glossary] += TERM_WEIGHT

    def detect_topic(self, text: str, hinted_field_ids: Collection[str]) -> Topic:
        stems = list_stems(text)
        usages = list(filter(None, map(self._counts_by_stem.get, stems + _list_stem_pairs(text))))
        scores = self._score_subjects(stems, usages, hinted_field_ids)
        min_score = max(
            MIN_SUBJECT_SCORE,
            MIN_SCORE_PER_WORD * len(stems),
            MIN_SHARE_OF_TOP_SCORE * max(scores.values(), default=0),
        )
        best_ids = sorted(scores, key=lambda subject_id: -scores[subject_id])[:MAX_SUBJECT_COUNT]
        subject_ids = [subject_id for subject_id in best_ids if scores[subject_id] >= min_score]
        field_id = self._field_ids_by_subject[subject_ids[0]] if subject_ids else None
        subject_ids = [key for key in subject_ids if self._field_ids_by_subject[key] == field_id]
        dictionary_scores = _sum_squared_shares(usages, attrgetter("dictionary_id"), {})
        return Topic(scores, dictionary_scores, subject_ids, field_id, self._select_keywords(stems))

    def _select_keywords(self, stems: Iterable[str]) -> frozenset[str]:
        return frozenset(
            stem
            for stem in stems
            if self._counts_by_stem.get(stem, Counter()).total() <= MAX_KEYWORD_USE_COUNT
        )

    def _score_subjects(
        self, stems: list[str], usages: list[Counter[Glossary]], hinted_field_ids: Collection[str]
    ) -> dict[str, float]:
        text_count = self._counts_by_field.total() + COUNT_SMOOTHING
        chance_shares = {key: count / text_count for key, count in self._counts_by_field.items()}
        field_scores = _sum_squared_shares(usages, attrgetter("field_id"), chance_shares)
        subject_scores = _sum_squared_shares(usages, attrgetter("subject_id"), {})
        for subject_id, field_id in self._field_ids_by_subject.items():
            score = subject_scores.get(subject_id, 0) + FIELD_WEIGHT * field_scores.get(field_id, 0)
            score += CUE_SCORE * len(self._cue_stems_by_subject[subject_id].intersection(stems))
            is_hinted = field_id in hinted_field_ids
            subject_scores[subject_id] = score * HINT_FACTOR + HINT_BONUS if is_hinted else score
        return subject_scores


def _sum_squared_shares(
    usages: list[Counter[Glossary]],
    get_group_id: Callable[[Glossary], str],
    chance_shares: dict[str, float],
) -> dict[str, float]:
    """Score each group by how far its share of each word's uses exceeds its share by chance."""
    scores: dict[str, float] = defaultdict(float)
    for usage in usages:
        counts: Counter[str] = Counter()
        for glossary, count in usage.items():
            counts[get_group_id(glossary)] += count
        total = usage.total() + COUNT_SMOOTHING
        for group_id, count in counts.items():
            chance_share = chance_shares.get(group_id, 0)
            scores[group_id] += (max(count / total - chance_share, 0) / (1 - chance_share)) ** 2
    return dict(scores)


def list_stems(text: str) -> list[str]:
    return sorted(set(_stem_words(text)))


def _list_stem_pairs(text: str) -> list[str]:
    return sorted({" ".join(pair) for pair in pairwise(_stem_words(text))})


def _stem_words(text: str) -> list[str]:
    return [_INFLECTION.sub("", word) for word in _WORD.findall(text.lower())]
