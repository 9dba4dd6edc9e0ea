"""Builds the entries of a headword from its merged senses and the evidence about the word."""

from collections import Counter, defaultdict
from collections.abc import Collection, Iterator, Mapping, Sequence

from gewu.catalogue.records import EntryRecord, ExampleRecord, SenseRecord
from gewu.importers.annotation import find_definition, infer_pos
from gewu.importers.definitions import GENERAL_FIELD_ID
from gewu.importers.frequency import estimate_frequency
from gewu.importers.glosses import TERM_SEPARATOR
from gewu.importers.inflections import Inflector
from gewu.importers.lexicon import Lexicon
from gewu.importers.misspellings import MisspellingDetector
from gewu.importers.phonetics.headwords import HeadwordTranscriber
from gewu.importers.scientists import SCIENTISTS_DICTIONARY_ID
from gewu.importers.senses import ECDICT_SOURCE_ID, GLOSSARY_SOURCE_ID, Sense
from gewu.importers.sources.ecdict import NO_FACTS
from gewu.importers.words import split_words

# A spelling that this many headwords use is no slip of the keyboard.
_MIN_ATTESTING_USAGE_COUNT = 5


class EntryBuilder:
    def __init__(
        self,
        lexicon: Lexicon,
        transcriber: HeadwordTranscriber,
        *,
        field_ids: Mapping[str, str],
        wordnet_topics: Mapping[str, Collection[str]],
        surnames: Mapping[str, str],
        general_examples: Mapping[str, tuple[ExampleRecord, ...]],
    ) -> None:
        self._lexicon = lexicon
        self._transcriber = transcriber
        self._field_ids = field_ids
        self._wordnet_topics = wordnet_topics
        self._surnames = surnames
        self._general_examples = general_examples
        self._inflector = Inflector(lexicon.facts_by_headword)
        self._usage_counts = Counter(split_words(" ".join(lexicon.senses_by_headword)))
        self._detector = self._build_detector()

    def build_entries(self, headword: str) -> Iterator[EntryRecord]:
        """Yield one entry for each dictionary that has a sense of `headword`."""
        senses = self._lexicon.senses_by_headword[headword]
        facts = self._lexicon.facts_by_headword.get(headword, NO_FACTS)
        is_glossary_term = senses[0].source_id == GLOSSARY_SOURCE_ID
        # Composed phonetics and forms for every open-source phrase would outgrow the packs.
        if is_glossary_term or facts.is_common:
            pronunciation = self._transcriber.compose_headword(headword)
        else:
            pronunciation = self._transcriber.look_up_headword(headword)
        find_forms = (
            self._inflector.compose_forms if is_glossary_term else self._inflector.look_up_forms
        )
        is_suspected = self._detector.is_suspected(headword, senses[0].terms)
        frequency = estimate_frequency(
            senses,
            rank=facts.rank,
            is_in_wordnet=bool(self._lexicon.wordnet.get_synsets(headword)),
            is_in_cmudict=headword in self._lexicon.cmudict,
            usage_count=self._usage_counts.get(headword, 0),
        )

        records_by_dictionary = defaultdict(list)
        for sense in senses:
            records_by_dictionary[sense.dictionary_id].append(self._build_sense(sense, senses))
        for dictionary_id, records in records_by_dictionary.items():
            is_person = dictionary_id == SCIENTISTS_DICTIONARY_ID
            has_surname = is_person and self._surnames[headword] != headword
            yield EntryRecord(
                dictionary_id=dictionary_id,
                headword=headword,
                senses=tuple(records),
                ipa_uk=pronunciation.uk if pronunciation else None,
                ipa_us=pronunciation.us if pronunciation else None,
                frequency=0 if is_suspected else frequency,
                is_suspected_misspelling=is_suspected,
                lemma=self._find_lemma(headword, dictionary_id),
                inflections=()
                if is_person
                else find_forms(headword, {record.pos for record in records}),
                aliases=(self._surnames[headword],) if has_surname else (),
                exam_tags=facts.exam_tags,
            )

    def _build_sense(self, sense: Sense, all_senses: Sequence[Sense]) -> SenseRecord:
        gloss = TERM_SEPARATOR.join(sense.terms)
        if sense.source_id == GLOSSARY_SOURCE_ID:
            return SenseRecord(sense.pos, gloss, sense.source_id, sense.definition, sense.examples)

        field_id = self._field_ids[sense.dictionary_id]
        pos = sense.pos or infer_pos(sense, all_senses, self._lexicon.wordnet)
        definition = None
        if synsets := self._lexicon.wordnet.get_synsets(sense.headword):
            topics = self._wordnet_topics.get(field_id, ())
            definition = find_definition(sense._replace(pos=pos), all_senses, synsets, topics)
        examples = self._find_examples(sense) if field_id == GENERAL_FIELD_ID else ()
        return SenseRecord(pos, gloss, sense.source_id, definition, examples)

    def _find_examples(self, sense: Sense) -> tuple[ExampleRecord, ...]:
        """An example illustrates the sense whose term its translation uses."""
        examples = self._general_examples.get(sense.headword, ())
        return tuple(
            example for example in examples if any(term in example.zh for term in sense.terms)
        )

    def _find_lemma(self, headword: str, dictionary_id: str) -> str | None:
        lemma = self._inflector.find_lemma(headword)
        if lemma is None or self._field_ids[dictionary_id] == GENERAL_FIELD_ID:
            return lemma
        # A technical term only looks like an irregular form: a bit is not the past of bite.
        return lemma if len(headword) > len(lemma) else None

    def _build_detector(self) -> MisspellingDetector:
        attested_words = set(split_words(" ".join(self._lexicon.wordnet.spellings_by_lowercase)))
        attested_words.update(
            word
            for word, count in self._usage_counts.items()
            if count >= _MIN_ATTESTING_USAGE_COUNT
        )
        frequent_glosses = {}
        for headword, senses in self._lexicon.senses_by_headword.items():
            facts = self._lexicon.facts_by_headword.get(headword, NO_FACTS)
            if facts.rank or facts.tags or senses[0].source_id != ECDICT_SOURCE_ID:
                attested_words.update(split_words(headword))
            if facts.rank and headword.isalpha() and headword.islower():
                inflections = self._inflector.look_up_forms(headword, {"n.", "v."})
                forms = [headword, *(inflection.form for inflection in inflections)]
                gloss = "".join(term for sense in senses for term in sense.terms)
                for form in forms:
                    frequent_glosses[form] = frequent_glosses.get(form, "") + gloss
        return MisspellingDetector(attested_words | frequent_glosses.keys(), frequent_glosses)
