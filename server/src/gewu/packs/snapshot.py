"""Reads everything that a dictionary's pack is built from."""

import hashlib
from collections import defaultdict
from dataclasses import dataclass

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from gewu.catalogue.models import Dictionary, Entry, Example, Sense, Source
from gewu.catalogue.records import (
    DictionaryRecord,
    EntryRecord,
    ExampleRecord,
    InflectionRecord,
    SenseRecord,
    SourceRecord,
    build_entry_id,
)
from gewu.packs.credits import list_credited_source_ids
from gewu.packs.format.writer import PACK_FORMAT_VERSION


@dataclass(frozen=True)
class DictionarySnapshot:
    dictionary: DictionaryRecord
    sources: tuple[SourceRecord, ...]
    entries: list[EntryRecord]

    def compute_checksum(self) -> str:
        content = TypeAdapter(DictionarySnapshot).dump_json(self, exclude_defaults=True)
        digest = hashlib.sha256(content)
        digest.update(str(PACK_FORMAT_VERSION).encode())
        return digest.hexdigest()


def read_snapshot(session: Session, dictionary_id: str) -> DictionarySnapshot:
    entries = _read_entries(session, dictionary_id)
    dictionary = session.get_one(Dictionary, dictionary_id)
    source_rows = session.execute(
        select(Source.__table__)
        .where(Source.id.in_(list_credited_source_ids(entries)))
        .order_by(Source.id)
    )
    return DictionarySnapshot(
        dictionary=DictionaryRecord(
            id=dictionary.id,
            field_id=dictionary.field_id,
            title_zh=dictionary.title_zh,
            title_en=dictionary.title_en,
            description_zh=dictionary.description_zh,
            description_en=dictionary.description_en,
            sort_index=dictionary.sort_index,
            subject_id=dictionary.subject_id,
        ),
        sources=tuple(SourceRecord(**row._asdict()) for row in source_rows),
        entries=entries,
    )


def _read_entries(session: Session, dictionary_id: str) -> list[EntryRecord]:
    """Return the entries that have a sense. Plain rows load several times faster than models."""
    senses_by_entry = _read_senses(session, dictionary_id)
    rows = session.execute(
        select(Entry.__table__).where(Entry.dictionary_id == dictionary_id).order_by(Entry.id)
    )
    return [
        EntryRecord(
            dictionary_id=dictionary_id,
            headword=row.headword,
            senses=tuple(senses_by_entry[row.id]),
            ipa_uk=row.ipa_uk,
            ipa_us=row.ipa_us,
            frequency=row.frequency,
            is_suspected_misspelling=row.is_suspected_misspelling,
            lemma=row.lemma,
            inflections=tuple(InflectionRecord(**inflection) for inflection in row.inflections),
            aliases=tuple(row.aliases),
            exam_tags=tuple(row.exam_tags),
        )
        for row in rows
        if row.id in senses_by_entry
    ]


def _read_senses(session: Session, dictionary_id: str) -> dict[str, list[SenseRecord]]:
    examples_by_sense = _read_examples(session, dictionary_id)
    rows = session.execute(
        select(Sense.__table__)
        .where(_is_in_dictionary(Sense.entry_id, dictionary_id))
        .order_by(Sense.entry_id, Sense.position)
    )
    senses_by_entry = defaultdict(list)
    for row in rows:
        examples = tuple(examples_by_sense.get((row.entry_id, row.position), ()))
        sense = SenseRecord(row.pos, row.gloss_zh, row.source_id, row.gloss_en, examples)
        senses_by_entry[row.entry_id].append(sense)
    return senses_by_entry


def _read_examples(
    session: Session, dictionary_id: str
) -> dict[tuple[str, int], list[ExampleRecord]]:
    rows = session.execute(
        select(Example.__table__)
        .where(_is_in_dictionary(Example.entry_id, dictionary_id))
        .order_by(Example.position)
    )
    examples_by_sense = defaultdict(list)
    for row in rows:
        example = ExampleRecord(row.en, row.zh, row.source_id, row.attribution)
        examples_by_sense[row.entry_id, row.sense_position].append(example)
    return examples_by_sense


def _is_in_dictionary(
    entry_id: InstrumentedAttribute[str], dictionary_id: str
) -> ColumnElement[bool]:
    # A prefix of the primary key, which is cheaper than a join. A slug holds no LIKE wildcard.
    return entry_id.like(build_entry_id(dictionary_id, "%"))
