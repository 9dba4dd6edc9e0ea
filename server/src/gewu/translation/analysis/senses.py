"""Chooses the meaning of a lemma in a text, given its tag and the text's topic."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from functools import cached_property

from gewu.text.normalization import build_spelling
from gewu.translation.analysis.subjects import Topic, list_stems
from gewu.translation.lexicon import Lexicon
from gewu.translation.tokens import Reading, Tag

GENERAL_FIELD_ID = "general"

_TAGS_BY_POS = {"v.": Tag.VERB, "adj.": Tag.ADJECTIVE, "adv.": Tag.ADVERB}
_NOTE = re.compile(r"（[^）]*）|^[a-z]+\. ")
_GAP = re.compile(r"\.{3}|…")


@dataclass(frozen=True)
class CatalogueSense:
    entry_id: str
    headword: str
    dictionary_id: str
    subject_id: str
    field_id: str
    pos: str
    gloss_zh: str
    is_curated: bool
    # The English definition and the first example.
    usage: str

    @property
    def tag(self) -> Tag:
        return _TAGS_BY_POS.get(self.pos, Tag.NOUN)

    @property
    def is_abbreviation(self) -> bool:
        return self.pos == "abbr." or self.headword.isupper()

    @cached_property
    def terms(self) -> tuple[str, ...]:
        """The gloss's terms without notes. Those with a gap, such as 给…涂漆, come last."""
        patterns = sorted(
            _NOTE.sub("", self.gloss_zh).split("；"), key=lambda term: bool(_GAP.search(term))
        )
        terms = (_GAP.sub("", pattern).strip() for pattern in patterns)
        return tuple(filter(None, terms)) or (self.gloss_zh,)

    @cached_property
    def context_stems(self) -> frozenset[str]:
        return frozenset(list_stems(self.usage)).difference(list_stems(self.headword))


class SenseSelector:
    def __init__(self, lexicon: Lexicon, senses: Iterable[CatalogueSense], topic: Topic) -> None:
        self.lexicon = lexicon
        self._topic = topic
        self._senses_by_lemma: dict[str, list[CatalogueSense]] = defaultdict(list)
        for sense in senses:
            self._senses_by_lemma[build_spelling(sense.headword)].append(sense)

    def select_curated_reading(self, lemma: str, tag: Tag) -> Reading | None:
        """Select from the detected subjects' glossaries, then from the lexicon."""
        senses = self._list_word_senses(lemma)
        common = self.lexicon.find_reading(lemma, tag)
        reading = common or Reading(tag, lemma)
        subject_meanings = self.lexicon.subject_meanings.get((lemma, tag), {})
        for subject_id in self._topic.subject_ids:
            if subject_id in subject_meanings:
                return self._link_entry(replace(reading, meaning=subject_meanings[subject_id]))
            candidates = [
                sense
                for sense in senses
                if sense.is_curated and sense.subject_id == subject_id and sense.tag is tag
            ]
            if (subject_id, lemma) in self.lexicon.narrow_senses:
                candidates = list(filter(self._count_shared_keywords, candidates))
            if candidates and "plain" not in reading.features:
                return self._apply_best_sense(reading, candidates)
        return common and self._link_entry(common)

    def select_fallback(self, lemma: str, tag: Tag) -> Reading | None:
        """Select from every dictionary."""
        candidates = [sense for sense in self._list_word_senses(lemma) if sense.tag is tag]
        return self._apply_best_sense(Reading(tag, lemma), candidates) if candidates else None

    def select_name(self, text: str) -> Reading | None:
        """Select among the headwords that are `text` exactly, including its case."""
        lemma = build_spelling(text)
        candidates = [s for s in self._senses_by_lemma.get(lemma, []) if s.headword == text]
        return self._apply_best_sense(Reading(Tag.NAME, lemma), candidates) if candidates else None

    def _link_entry(self, reading: Reading) -> Reading:
        """Give a reading from the lexicon the entry that explains it best."""

        def rank_entry(sense: CatalogueSense) -> tuple[bool, ...]:
            has_meaning = reading.meaning in sense.terms
            is_detected = sense.subject_id in self._topic.subject_ids
            return has_meaning and is_detected, sense.field_id == GENERAL_FIELD_ID, has_meaning

        best = max(self._list_word_senses(reading.lemma), key=rank_entry, default=None)
        return replace(reading, entry_id=best.entry_id) if best else reading

    def _list_word_senses(self, lemma: str) -> list[CatalogueSense]:
        """Leave out abbreviations ("led" is not LED), and names that are also common words."""
        senses = [s for s in self._senses_by_lemma.get(lemma, []) if not s.is_abbreviation]
        return [sense for sense in senses if sense.headword.islower()] or senses

    def _apply_best_sense(self, reading: Reading, senses: Sequence[CatalogueSense]) -> Reading:
        best = max(senses, key=lambda sense: self._rank_sense(sense, senses))
        glossary_terms = best.terms if best.is_curated else ()
        return replace(
            reading, meaning=best.terms[0], entry_id=best.entry_id, glossary_terms=glossary_terms
        )

    def _count_shared_keywords(self, sense: CatalogueSense) -> int:
        """Count the text's keywords in a glossary sense's usage (the Lesk algorithm)."""
        return len(sense.context_stems & self._topic.keywords) if sense.is_curated else 0

    def _rank_sense(
        self, sense: CatalogueSense, candidates: Sequence[CatalogueSense]
    ) -> tuple[float, ...]:
        topic = self._topic
        agreement_count = sum(sense.terms[0] in other.terms for other in candidates)
        return (
            sense.is_curated and sense.field_id == topic.field_id,
            sense.is_curated,
            topic.subject_scores.get(sense.subject_id, 0) * agreement_count * sense.is_curated,
            self._count_shared_keywords(sense),
            topic.dictionary_scores.get(sense.dictionary_id, 0),
            sense.field_id == topic.field_id,
            agreement_count,
            sense.field_id == GENERAL_FIELD_ID,
            sense.headword.islower(),
        )
