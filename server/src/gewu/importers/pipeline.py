"""The whole import: source paths in, content records out."""

import gc
from collections.abc import Iterable, Iterator, Mapping, Sequence
from contextlib import contextmanager

from gewu.catalogue.records import DictionaryRecord, EntryRecord, SourceRecord
from gewu.importers import books, daily, definitions
from gewu.importers.annotation import SenseAnnotator
from gewu.importers.classification import Classifier, read_classification_rules
from gewu.importers.content import Content, EntryReference, SourcePaths, WordBookRecord
from gewu.importers.entries import EntryBuilder
from gewu.importers.glossary import read_glossary
from gewu.importers.lexicon import Lexicon, read_lexicon
from gewu.importers.phonetics.headwords import HeadwordTranscriber
from gewu.importers.phonetics.words import PronunciationRules, WordTranscriber
from gewu.importers.references import locate_sense
from gewu.importers.scientists import read_scientists
from gewu.importers.senses import NAER_SOURCE_ID, TATOEBA_SOURCE_ID, Sense
from gewu.importers.sources.tatoeba import read_tatoeba
from gewu.importers.spellings import Respeller, SpellingRules


@contextmanager
def _pause_cycle_collection() -> Iterator[None]:
    """An import creates millions of acyclic objects; rescanning them takes a fifth of its time."""
    gc.disable()
    try:
        yield
    finally:
        gc.freeze()
        gc.enable()


@_pause_cycle_collection()
def read_content(paths: SourcePaths) -> Content:
    """Read, repair, classify and merge all sources. The same files give the same result.

    Raises ContentError if a file of the content directory is invalid.
    """
    directory = paths.content_directory
    dictionaries = definitions.read_dictionaries(directory)
    field_ids = {dictionary.id: dictionary.field_id for dictionary in dictionaries}
    rules = read_classification_rules(directory, field_ids)
    pronunciation_rules = PronunciationRules.read_file(directory / "rules/pronunciation.toml")
    book_definitions = books.read_book_definitions(directory, dictionaries)
    scientists = read_scientists(directory)
    glossary_senses = [row.sense for row in read_glossary(directory, list(field_ids))]
    glossary_senses += [scientist.sense for scientist in scientists]

    lexicon = read_lexicon(paths, glossary_senses, Classifier(rules), field_ids)
    examples = read_tatoeba(paths.tatoeba_file) if paths.tatoeba_file else {}
    words = WordTranscriber(lexicon.ecdict_phonetics, lexicon.cmudict, pronunciation_rules)
    builder = EntryBuilder(
        lexicon,
        HeadwordTranscriber(words, pronunciation_rules),
        SenseAnnotator(lexicon.wordnet, field_ids, rules.wordnet_topics, examples),
        Respeller(SpellingRules.read_file(directory / "rules/spellings.toml")),
        field_ids,
        surnames={scientist.sense.headword: scientist.surname for scientist in scientists},
    )
    entries = _build_entries(builder, lexicon.senses_by_headword, dictionaries)
    courses = _build_courses(glossary_senses, lexicon, field_ids)
    return Content(
        fields=definitions.read_fields(directory),
        sources=_select_sources(paths),
        dictionaries=dictionaries,
        entries=entries,
        word_books=tuple(_build_books(book_definitions, dictionaries, entries, courses, lexicon)),
        daily_words=tuple(
            daily.build_daily_word(row, courses, field_ids)
            for row in daily.read_word_rows(directory, field_ids)
        ),
        daily_sentences=tuple(
            daily.build_daily_sentence(row, field_ids.values())
            for row in daily.read_sentence_rows(directory)
        ),
    )


def _build_entries(
    builder: EntryBuilder, headwords: Iterable[str], dictionaries: Sequence[DictionaryRecord]
) -> tuple[EntryRecord, ...]:
    groups: dict[str, list[EntryRecord]] = {dictionary.id: [] for dictionary in dictionaries}
    for headword in sorted(headwords):
        for entry in builder.build_entries(headword):
            groups[entry.dictionary_id].append(entry)
    return tuple(entry for group in groups.values() for entry in group)


def _select_sources(paths: SourcePaths) -> tuple[SourceRecord, ...]:
    """Credit an optional source only if it is imported."""
    optional_paths = {NAER_SOURCE_ID: paths.naer_directory, TATOEBA_SOURCE_ID: paths.tatoeba_file}
    unused_ids = {source_id for source_id, path in optional_paths.items() if path is None}
    sources = definitions.read_sources(paths.content_directory)
    return tuple(source for source in sources if source.id not in unused_ids)


def _build_courses(
    glossary_senses: Sequence[Sense], lexicon: Lexicon, field_ids: Mapping[str, str]
) -> dict[str, list[EntryReference]]:
    """Return, by dictionary id, the entries that kept its full rows, in teaching order."""
    courses: dict[str, list[EntryReference]] = {dictionary_id: [] for dictionary_id in field_ids}
    for sense in glossary_senses:
        if sense.examples:
            merged_senses = lexicon.senses_by_headword[sense.headword]
            courses[sense.dictionary_id].append(locate_sense(sense, merged_senses, field_ids))
    return courses


def _build_books(
    book_definitions: Sequence[books.BookDefinition],
    dictionaries: Sequence[DictionaryRecord],
    entries: Sequence[EntryRecord],
    courses: Mapping[str, Sequence[EntryReference]],
    lexicon: Lexicon,
) -> Iterator[WordBookRecord]:
    general_ids = {
        dictionary.id
        for dictionary in dictionaries
        if dictionary.field_id == definitions.GENERAL_FIELD_ID
    }
    exam_entries = [
        entry for entry in entries if entry.exam_tags and entry.dictionary_id in general_ids
    ]
    school_words = {
        word for word, facts in lexicon.facts_by_headword.items() if facts.is_school_word
    }
    transcribed_headwords = {entry.headword for entry in entries if entry.ipa_uk and entry.ipa_us}
    for sort_index, book in enumerate(book_definitions):
        if book.exam_tag:
            items = books.select_exam_items(book.exam_tag, exam_entries, school_words)
        else:
            book_courses = [courses[key] for key in book.list_dictionary_ids(dictionaries)]
            items = books.select_glossary_items(book, book_courses, transcribed_headwords)
        if items:
            yield book.build_record(items, sort_index)
