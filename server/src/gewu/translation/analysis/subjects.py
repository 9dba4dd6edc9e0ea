"""Detects a text's subject from how the glossaries use its words."""

import re
from collections import Counter, defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from typing import NamedTuple

# One word that only one subject uses scores up to 1.
MIN_SUBJECT_SCORE = 0.35
# Everyday words add a little to every subject, so a longer text must score more.
MIN_SCORE_PER_WORD = 0.025
MIN_SHARE_OF_TOP_SCORE = 0.6
HINT_FACTOR = 2.0
HINT_BONUS = 0.15
# Keeps a word that the glossaries use once from being decisive.
COUNT_SMOOTHING = 1.5

_WORD = re.compile(r"[a-z][a-z0-9]{2,}")
_INFLECTION = re.compile(r"(?<=...)(?:ing|ed|es|e|(?<!s)s)$")


class Glossary(NamedTuple):
    dictionary_id: str
    subject_id: str
    field_id: str


@dataclass(frozen=True)
class Topic:
    """How well a text fits each subject and each dictionary."""

    subject_scores: dict[str, float]
    dictionary_scores: dict[str, float]
    # The subjects whose senses of everyday words apply, best first.
    subject_ids: list[str]
    field_id: str | None


class SubjectIndex:
    def __init__(self, texts: Iterable[tuple[Glossary, str]]) -> None:
        self._counts_by_stem: dict[str, Counter[Glossary]] = defaultdict(Counter)
        self._field_ids_by_subject: dict[str, str] = {}
        for glossary, text in texts:
            self._field_ids_by_subject[glossary.subject_id] = glossary.field_id
            for stem in _list_stems(text):
                self._counts_by_stem[stem][glossary] += 1

    def detect_topic(self, text: str, hinted_field_ids: Collection[str]) -> Topic:
        stems = _list_stems(text)
        scores, dictionary_scores = self._score_stems(stems)
        for subject_id, field_id in self._field_ids_by_subject.items():
            if field_id in hinted_field_ids:
                scores[subject_id] = scores.get(subject_id, 0) * HINT_FACTOR + HINT_BONUS

        min_score = max(
            MIN_SUBJECT_SCORE,
            MIN_SCORE_PER_WORD * len(stems),
            MIN_SHARE_OF_TOP_SCORE * max(scores.values(), default=0),
        )
        ranked_ids = sorted(scores, key=lambda subject_id: -scores[subject_id])
        subject_ids = [subject_id for subject_id in ranked_ids if scores[subject_id] >= min_score]
        top_field_id = self._field_ids_by_subject[subject_ids[0]] if subject_ids else None
        return Topic(scores, dictionary_scores, subject_ids, top_field_id)

    def _score_stems(self, stems: list[str]) -> tuple[dict[str, float], dict[str, float]]:
        """Sum the squared share that each subject, and each dictionary, has of each stem's uses."""
        subject_scores: dict[str, float] = defaultdict(float)
        dictionary_scores: dict[str, float] = defaultdict(float)
        for counts in filter(None, map(self._counts_by_stem.get, stems)):
            total = counts.total() + COUNT_SMOOTHING
            subject_counts: Counter[str] = Counter()
            for glossary, count in counts.items():
                dictionary_scores[glossary.dictionary_id] += (count / total) ** 2
                subject_counts[glossary.subject_id] += count
            for subject_id, count in subject_counts.items():
                subject_scores[subject_id] += (count / total) ** 2
        return dict(subject_scores), dict(dictionary_scores)


def _list_stems(text: str) -> list[str]:
    return sorted({_INFLECTION.sub("", word) for word in _WORD.findall(text.lower())})
