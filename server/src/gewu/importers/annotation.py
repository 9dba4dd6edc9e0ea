"""Fills in what an open source leaves out: part of speech, English definition, examples."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass

from gewu.catalogue.records import ExampleRecord, SenseRecord
from gewu.importers.definitions import GENERAL_FIELD_ID
from gewu.importers.glosses import TERM_SEPARATOR, remove_notes
from gewu.importers.senses import GLOSSARY_SOURCE_ID, Sense
from gewu.importers.sources.wordnet import Synset, WordNet

# A phrase with one of these is more likely a verb phrase or an idiom than a noun.
_NON_NOMINAL_WORDS = frozenset({
    "a", "about", "against", "an", "as", "at", "away", "be", "by", "down", "for", "from", "in",
    "into", "it", "not", "off", "on", "one's", "oneself", "out", "over", "sb", "sb.", "sth", "sth.",
    "the", "to", "under", "up", "upon", "with", "without",
})  # fmt: skip


@dataclass(frozen=True, slots=True)
class SenseAnnotator:
    wordnet: WordNet
    # By dictionary id.
    field_ids: Mapping[str, str]
    # By field id.
    wordnet_topics: Mapping[str, Collection[str]]
    # By headword.
    general_examples: Mapping[str, Sequence[ExampleRecord]]

    def build_record(self, sense: Sense, all_senses: Sequence[Sense]) -> SenseRecord:
        """Complete `sense`, one of its headword's `all_senses`."""
        gloss = TERM_SEPARATOR.join(sense.terms)
        if sense.source_id == GLOSSARY_SOURCE_ID:
            return SenseRecord(sense.pos, gloss, sense.source_id, sense.definition, sense.examples)
        pos = sense.pos or infer_pos(sense, all_senses, self.wordnet)
        definition = self._find_definition(sense, pos, all_senses)
        examples = self._find_examples(sense)
        return SenseRecord(pos, gloss, sense.credited_source_id, definition, examples)

    def _find_definition(self, sense: Sense, pos: str, all_senses: Sequence[Sense]) -> str | None:
        synsets = self.wordnet.get_synsets(sense.headword)
        if not synsets:
            return None
        field_id = self.field_ids[sense.dictionary_id]
        sense_field_ids = [self.field_ids[other.dictionary_id] for other in all_senses]
        is_alone_in_field = sense_field_ids.count(field_id) == 1
        topics = self.wordnet_topics.get(field_id, ()) if is_alone_in_field else ()
        return select_definition(sense._replace(pos=pos), all_senses, synsets, topics)

    def _find_examples(self, sense: Sense) -> tuple[ExampleRecord, ...]:
        """An everyday sentence illustrates the general sense whose term its translation uses."""
        examples = self.general_examples.get(sense.headword)
        if not examples or self.field_ids[sense.dictionary_id] != GENERAL_FIELD_ID:
            return ()
        return tuple(item for item in examples if any(term in item.zh for term in sense.terms))


def infer_pos(sense: Sense, other_senses: Sequence[Sense], wordnet: WordNet) -> str:
    """Return the part of speech of `sense`, or "" if the evidence is ambiguous."""
    first_term = remove_notes(sense.terms[0])
    if first_term.endswith("的") and not first_term.endswith(("目的", "标的")):
        return "adj."
    if sense.headword.isupper():
        return "abbr."
    if " " in sense.headword:
        return "n." if _is_noun_phrase(sense.headword.split(), wordnet) else "phr."
    candidates = {
        other.pos for other in other_senses if other.pos and sense.terms[0] in other.terms
    } or wordnet.get_parts_of_speech(sense.headword)
    if not candidates:
        return "" if sense.headword.endswith(("ed", "ly", "ize", "ise", "fy", "-")) else "n."
    if len(candidates) == 1:
        return next(iter(candidates))
    # Term lists name things, so a word that can be a noun is taken for one.
    return "n." if "n." in candidates else ""


def select_definition(
    sense: Sense, all_senses: Sequence[Sense], synsets: Sequence[Synset], topics: Collection[str]
) -> str | None:
    """Return the WordNet definition that surely belongs to `sense`, if there is one.

    `all_senses` and `synsets` are those of its headword; `topics` are those of its field.
    """
    candidates = [synset for synset in synsets if synset.pos == sense.pos]
    on_topic = [synset for synset in candidates if synset.topic in topics]
    if len(on_topic) == 1 and len(sense.terms) == 1:
        return on_topic[0].definition
    # WordNet's only meaning may still be the wrong one where the dictionaries disagree.
    is_undisputed = all(
        not set(other.terms).isdisjoint(sense.terms)
        for other in all_senses
        if other.pos == sense.pos
    )
    return candidates[0].definition if len(candidates) == 1 and is_undisputed else None


def _is_noun_phrase(words: Sequence[str], wordnet: WordNet) -> bool:
    if not _NON_NOMINAL_WORDS.isdisjoint(words) or "of" in (words[0], words[-1]):
        return False
    last_word_pos = wordnet.get_parts_of_speech(words[-1])
    ends_in_noun = not last_word_pos or "n." in last_word_pos
    return ends_in_noun and wordnet.get_parts_of_speech(words[0]) != {"v."}
