from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass

from sqlalchemy.orm import Session

from gewu.packs.refreshing_index import RefreshingIndex
from gewu.settings import Settings
from gewu.text.repair import join_lines, join_split_words, list_split_words
from gewu.translation.analysis.compounds import remove_prefix
from gewu.translation.analysis.context import refine_meanings
from gewu.translation.analysis.morphology import list_adjectives_of_adverb, list_analyses
from gewu.translation.analysis.priors import load_tagger
from gewu.translation.analysis.queries import find_senses, iterate_glossary_texts
from gewu.translation.analysis.readings import iterate_spans, list_candidates
from gewu.translation.analysis.segmentation import (
    Word,
    ends_paragraph,
    split_sentences,
    split_words,
)
from gewu.translation.analysis.senses import SenseSelector
from gewu.translation.analysis.subjects import SubjectIndex
from gewu.translation.analysis.tagging import tag_words
from gewu.translation.lexicon import Lexicon
from gewu.translation.tokens import Sentence


@dataclass(frozen=True)
class AnalyzedText:
    repaired_text: str
    sentences: list[Sentence]
    field_id: str | None


class Analyzer:
    def __init__(self, session: Session, settings: Settings, lexicon: Lexicon) -> None:
        self._lexicon = lexicon
        self._subject_index = RefreshingIndex(session, settings, self._load_subject_index)
        load_tagger()

    def analyze_text(
        self, session: Session, text: str, hinted_field_ids: Collection[str]
    ) -> AnalyzedText:
        repaired_text = self._repair_text(session, text)
        topic = self._subject_index.get_index(session).detect_topic(repaired_text, hinted_field_ids)
        words = split_words(repaired_text)
        senses = find_senses(session, self._collect_lemmas(_collect_spellings(words)))
        sentences = analyze_words(words, SenseSelector(self._lexicon, senses, topic))
        return AnalyzedText(repaired_text, sentences, topic.field_id)

    def _load_subject_index(self, session: Session) -> SubjectIndex:
        return SubjectIndex(iterate_glossary_texts(session), self._lexicon.subject_cues)

    def _repair_text(self, session: Session, text: str) -> str:
        joined_text = join_lines(text)
        candidates = list_split_words(joined_text)
        if not candidates:
            return joined_text
        senses = find_senses(session, self._collect_lemmas(candidates))
        lemmas = {sense.headword.lower() for sense in senses}.union(self._lexicon.readings_by_lemma)
        known_words = {word for word in candidates if self._collect_lemmas([word]) & lemmas}
        return join_split_words(joined_text, known_words)

    def _collect_lemmas(self, spellings: Iterable[str]) -> set[str]:
        return {
            analysis.lemma
            for spelling in spellings
            for analysis in list_analyses(spelling, self._lexicon)
        }


def analyze_words(words: Sequence[Word], selector: SenseSelector) -> list[Sentence]:
    lexicon = selector.lexicon
    sentences = []
    paragraph_index = 0
    for sentence_words in split_sentences(words):
        candidates = list_candidates(sentence_words, selector)
        tokens = tag_words(sentence_words, candidates, lexicon.transition_costs)
        sentences.append(Sentence(refine_meanings(tokens, lexicon), paragraph_index))
        if ends_paragraph(sentence_words[-1]):
            paragraph_index += 1
    return sentences


def _collect_spellings(words: Sequence[Word]) -> set[str]:
    """Return the spellings of the possible terms, and of what the words are derived from."""
    spellings = {spelling for _, _, spelling in iterate_spans(words)}
    for word in words:
        parts = word.spelling.split()
        spellings.update(
            parts,
            list_adjectives_of_adverb(word.spelling),
            [" ".join(parts[1:]), " ".join(parts[:-1]), remove_prefix(word.spelling)],
        )
    return spellings
