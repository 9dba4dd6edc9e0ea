"""Builds the entries of a headword from its merged senses and the evidence about the word."""

import re
from collections.abc import Iterator, Mapping, Sequence

from gewu.catalogue.records import EntryRecord, InflectionRecord, SenseRecord
from gewu.importers.annotation import SenseAnnotator
from gewu.importers.definitions import GENERAL_FIELD_ID
from gewu.importers.frequency import estimate_frequency
from gewu.importers.inflections import Inflector
from gewu.importers.lexicon import Lexicon
from gewu.importers.misspellings import MisspellingDetector
from gewu.importers.phonetics.headwords import HeadwordTranscriber
from gewu.importers.phonetics.notation import is_print_notation
from gewu.importers.phonetics.words import Pronunciation
from gewu.importers.scientists import SCIENTISTS_DICTIONARY_ID
from gewu.importers.senses import ECDICT_SOURCE_ID, GLOSSARY_SOURCE_ID, Sense
from gewu.importers.sources.ecdict import NO_FACTS, WordFacts
from gewu.importers.spellings import Respeller
from gewu.importers.words import split_words

# The typos of rarer words include well-known abbreviations: ASME for same, LSAT for last.
_MAX_BASIC_WORD_RANK = 75
_DERIVATIVE_ENDING = re.compile(r"(ion|ity|ment|ness|ism|ive|able|al|ic|ly)$")


class EntryBuilder:
    def __init__(
        self,
        lexicon: Lexicon,
        transcriber: HeadwordTranscriber,
        annotator: SenseAnnotator,
        respeller: Respeller,
        field_ids: Mapping[str, str],
        surnames: Mapping[str, str],
    ) -> None:
        self._lexicon = lexicon
        self._transcriber = transcriber
        self._annotator = annotator
        self._respeller = respeller
        self._field_ids = field_ids
        self._surnames = surnames
        self._inflector = Inflector(lexicon.facts_by_headword, lexicon.forms_by_lemma)
        self._detector = self._build_detector()

    def build_entries(self, headword: str) -> Iterator[EntryRecord]:
        """Yield one entry for each dictionary that has a sense of `headword`."""
        senses = self._lexicon.senses_by_headword[headword]
        facts = self._lexicon.facts_by_headword.get(headword, NO_FACTS)
        is_glossary_term = self._is_glossary_term(headword)
        pronunciation = self._transcribe_headword(senses[0], facts)
        find_forms = (
            self._inflector.compose_forms if is_glossary_term else self._inflector.look_up_forms
        )
        has_suspected_word = self._detector.is_suspected(headword, senses[0].terms)
        is_suspected = has_suspected_word or self._has_misplaced_apostrophe(headword)
        frequency = estimate_frequency(
            senses,
            rank=facts.rank,
            is_in_wordnet=bool(self._lexicon.wordnet.get_synsets(headword)),
            is_in_cmudict=headword in self._lexicon.cmudict,
            usage_count=self._lexicon.usage_counts.get(headword, 0),
        )
        aliases = self._list_aliases(senses[0])

        records_by_dictionary: dict[str, list[SenseRecord]] = {}
        for sense in senses:
            record = self._annotator.build_record(sense, senses)
            records_by_dictionary.setdefault(sense.dictionary_id, []).append(record)
        for dictionary_id, records in records_by_dictionary.items():
            inflections = find_forms(headword, {record.pos for record in records})
            yield EntryRecord(
                dictionary_id=dictionary_id,
                headword=headword,
                senses=tuple(records),
                ipa_uk=pronunciation.uk if pronunciation else None,
                ipa_us=pronunciation.us if pronunciation else None,
                frequency=0 if is_suspected else frequency,
                is_suspected_misspelling=is_suspected,
                lemma=self._find_lemma(headword, dictionary_id),
                inflections=inflections,
                aliases=_remove_inflections(aliases, inflections) if aliases else (),
                exam_tags=facts.exam_tags,
            )

    def _transcribe_headword(self, best_sense: Sense, facts: WordFacts) -> Pronunciation | None:
        # English rules would mispronounce most of these names.
        if best_sense.dictionary_id == SCIENTISTS_DICTIONARY_ID:
            return None
        if best_sense.source_id == GLOSSARY_SOURCE_ID or facts.is_common:
            return self._transcriber.compose_headword(best_sense.headword)
        # Composed phonetics for every open-source phrase would outgrow the packs.
        return self._transcriber.look_up_headword(best_sense.headword)

    def _list_aliases(self, best_sense: Sense) -> list[str]:
        """Return a person's surname, other spellings, and forms such as modeled and denser."""
        headword = best_sense.headword
        aliases = [
            form
            for form in self._lexicon.forms_by_lemma.get(headword, ())
            if not self._inflector.is_form_of_frequent_word(form, headword)
            and not self._detector.is_misspelled_form(form, headword)
            and not self._is_defined_derivative(form)
        ]
        if headword in self._surnames:
            aliases.append(self._surnames[headword])
        elif best_sense.source_id == GLOSSARY_SOURCE_ID:
            aliases += self._respeller.list_variants(headword)
        return [alias for alias in aliases if alias != headword]

    def _is_defined_derivative(self, form: str) -> bool:
        """ECDICT lists "normalisation" as a form of normalise, but normalization has an entry."""
        spellings = (form, form.replace("isation", "ization"))
        has_entry = any(spelling in self._lexicon.senses_by_headword for spelling in spellings)
        return has_entry and _DERIVATIVE_ENDING.search(form) is not None

    def _is_glossary_term(self, headword: str) -> bool:
        senses = self._lexicon.senses_by_headword.get(headword)
        return senses is not None and senses[0].source_id == GLOSSARY_SOURCE_ID

    def _has_misplaced_apostrophe(self, headword: str) -> bool:
        """Detect "Reynold's number" and "Stoke's law" by the glossary's spelling of the name."""
        if "'s " not in headword or self._is_glossary_term(headword):
            return False
        spellings = (headword.replace("'s ", ending) for ending in ("s ", "s' "))
        return headword[0].isupper() and any(map(self._is_glossary_term, spellings))

    def _find_lemma(self, headword: str, dictionary_id: str) -> str | None:
        lemma = self._inflector.find_lemma(headword)
        if lemma is None or self._field_ids[dictionary_id] == GENERAL_FIELD_ID:
            return lemma
        # A technical term only looks like an irregular form: a bit is not the past of bite.
        return lemma if len(headword) > len(lemma) else None

    def _build_detector(self) -> MisspellingDetector:
        attested_words = set(split_words(" ".join(self._lexicon.wordnet.spellings_by_lowercase)))
        phonetics = self._lexicon.ecdict_phonetics
        attested_words.update(word for word in phonetics if is_print_notation(phonetics[word]))
        frequent_glosses: dict[str, str] = {}
        basic_words: list[str] = []
        for headword, senses in self._lexicon.senses_by_headword.items():
            facts = self._lexicon.facts_by_headword.get(headword, NO_FACTS)
            is_person = headword in self._surnames
            if facts.is_attested or not (is_person or senses[0].source_id == ECDICT_SOURCE_ID):
                attested_words.update(split_words(headword))
            if facts.rank and headword.isalpha() and headword.islower():
                inflections = self._inflector.look_up_forms(headword, {"n.", "v.", "adj."})
                forms = [headword, *(inflection.form for inflection in inflections)]
                gloss = "".join(term for sense in senses for term in sense.terms)
                for form in forms:
                    frequent_glosses[form] = frequent_glosses.get(form, "") + gloss
                if facts.rank <= _MAX_BASIC_WORD_RANK:
                    basic_words.append(headword)
        attested_words.update(frequent_glosses)
        return MisspellingDetector(
            attested_words,
            frequent_glosses,
            self._lexicon.usage_counts,
            basic_words,
            glossary_terms=filter(self._is_glossary_term, self._lexicon.senses_by_headword),
        )


def _remove_inflections(
    aliases: Sequence[str], inflections: Sequence[InflectionRecord]
) -> tuple[str, ...]:
    forms = {inflection.form for inflection in inflections}
    return tuple(alias for alias in aliases if alias not in forms)
