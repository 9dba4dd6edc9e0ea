"""The input and the output of an import."""

from dataclasses import dataclass
from pathlib import Path

from gewu.catalogue.records import (
    DictionaryRecord,
    EntryRecord,
    FieldRecord,
    SourceRecord,
    build_entry_id,
)

# The source of the rows that an editor writes in the database console.
EDITOR_SOURCE_ID = "editor"


class ContentError(ValueError):
    """A content file is invalid. The message starts with its path and, if known, the line."""


@dataclass(frozen=True, slots=True)
class SourcePaths:
    # ECDICT's ecdict.csv.
    ecdict_file: Path
    # CC-CEDICT as a JavaScript module, all.js.
    cedict_file: Path
    # The directory that holds WordNet's data.noun and index.noun.
    wordnet_directory: Path
    # CMUdict as a JavaScript module, index.js.
    cmudict_file: Path
    # The directory of the glossary, the definitions and the rules: server/content.
    content_directory: Path
    naer_directory: Path | None = None
    tatoeba_file: Path | None = None


@dataclass(frozen=True, slots=True)
class EntryReference:
    dictionary_id: str
    headword: str

    @property
    def entry_id(self) -> str:
        return build_entry_id(self.dictionary_id, self.headword)


@dataclass(frozen=True, slots=True)
class WordBookRecord:
    id: str
    title_zh: str
    title_en: str
    field_id: str | None
    subject_id: str | None
    sort_index: int
    # In teaching order. Headwords are distinct.
    items: tuple[EntryReference, ...]


@dataclass(frozen=True, slots=True)
class DailyWordRecord:
    field_id: str
    entry: EntryReference
    note: str


@dataclass(frozen=True, slots=True)
class DailySentenceRecord:
    field_id: str
    source_en: str
    target_zh: str
    note: str


@dataclass(frozen=True, slots=True)
class Content:
    fields: tuple[FieldRecord, ...]
    sources: tuple[SourceRecord, ...]
    dictionaries: tuple[DictionaryRecord, ...]
    # Grouped in the order of `dictionaries`, then sorted by headword. Ids are distinct.
    entries: tuple[EntryRecord, ...]
    word_books: tuple[WordBookRecord, ...]
    # Both pools are in rotation order: the fields alternate, and each subject recurs evenly.
    daily_words: tuple[DailyWordRecord, ...]
    daily_sentences: tuple[DailySentenceRecord, ...]
