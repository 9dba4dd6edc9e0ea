"""Writes one dictionary as a pre-indexed SQLite file. docs/packs.md describes the format."""

import json
import sqlite3
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from dataclasses import asdict, dataclass
from importlib.resources import files
from itertools import groupby
from pathlib import Path

from pydantic.alias_generators import to_camel

from gewu.catalogue.records import DictionaryRecord, EntryRecord, SourceRecord
from gewu.packs.format import gloss_index, headword_index
from gewu.packs.format.entry_rows import build_entry_rows

PACK_FORMAT_VERSION = 1

Rows = Iterable[tuple[object, ...]]


@dataclass(frozen=True, slots=True)
class PackMetadata:
    dictionary: DictionaryRecord
    content_version: int
    # Every source that a sense or an example of the pack names.
    sources: tuple[SourceRecord, ...]


def write_pack(path: Path, metadata: PackMetadata, entries: Iterable[EntryRecord]) -> None:
    """Write a pack to `path`, replacing any file there.

    Equal arguments give equal bytes, whatever the order of `entries`. Raises ValueError if an
    entry names a source that `metadata.sources` lacks.
    """
    ranked_entries = sorted(entries, key=_build_rank_key)
    with closing(sqlite3.connect(":memory:")) as connection:
        connection.executescript(files("gewu.packs.format").joinpath("schema.sql").read_text())
        with connection:
            for table_name, rows in _build_tables(metadata, ranked_entries):
                _insert_rows(connection, table_name, rows)
        # Insertion leaves index pages partly empty; VACUUM fills them.
        connection.execute("VACUUM")
        path.write_bytes(connection.serialize())


def _build_rank_key(entry: EntryRecord) -> tuple[bool, int, int, str]:
    return entry.is_suspected_misspelling, -entry.frequency, len(entry.headword), entry.headword


def _build_tables(
    metadata: PackMetadata, ranked_entries: Sequence[EntryRecord]
) -> Iterator[tuple[str, Rows]]:
    yield "metadata", [(_encode_metadata(metadata, ranked_entries),)]
    yield "entries", build_entry_rows(ranked_entries, [source.id for source in metadata.sources])

    forms = list(headword_index.list_forms(ranked_entries))
    yield "search_keys", headword_index.build_search_key_rows(forms)
    yield "spelling_blocks", headword_index.build_spelling_block_rows(forms)
    yield "phonetic_keys", headword_index.build_phonetic_key_rows(forms)

    character_rows = gloss_index.build_gloss_character_rows(ranked_entries)
    characters = {row[0] for row in character_rows}
    yield "gloss_characters", character_rows
    yield "traditional_characters", gloss_index.build_traditional_character_rows(characters)


def _insert_rows(connection: sqlite3.Connection, table_name: str, rows: Rows) -> None:
    columns = connection.execute(f"PRAGMA table_info({table_name})").fetchall()
    placeholders = ", ".join("?" for _ in columns)
    connection.executemany(f"INSERT INTO {table_name} VALUES ({placeholders})", rows)


def _encode_metadata(metadata: PackMetadata, ranked_entries: Sequence[EntryRecord]) -> str:
    first_suspected_rank = sum(not entry.is_suspected_misspelling for entry in ranked_entries)
    return json.dumps(
        {
            "formatVersion": PACK_FORMAT_VERSION,
            "contentVersion": metadata.content_version,
            "dictionaryId": metadata.dictionary.id,
            "fieldId": metadata.dictionary.field_id,
            "titleZh": metadata.dictionary.title_zh,
            "titleEn": metadata.dictionary.title_en,
            "sortIndex": metadata.dictionary.sort_index,
            "sources": [
                {to_camel(name): value for name, value in asdict(source).items()}
                for source in metadata.sources
            ],
            "entryCount": len(ranked_entries),
            "firstSuspectedRank": first_suspected_rank,
            "frequencyRuns": _list_frequency_runs(ranked_entries),
        }
    )


def _list_frequency_runs(ranked_entries: Sequence[EntryRecord]) -> list[tuple[int, int]]:
    """Run-length encode the entries' frequencies as (frequency, entry count) pairs."""
    runs = groupby(entry.frequency for entry in ranked_entries)
    return [(frequency, len(list(run))) for frequency, run in runs]
