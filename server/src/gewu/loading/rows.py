"""Converts entry records to table rows and writes them with COPY."""

import hashlib
import json
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from sqlalchemy.orm import Session

from gewu.catalogue.models import StoredInflection
from gewu.catalogue.records import EntryRecord
from gewu.catalogue.search_keys import build_variant_keys
from gewu.text.normalization import build_search_key

Row = tuple[object, ...]

CHECKSUM_BYTES = 8

_COPY_ENTRIES = """
COPY entries (
    dictionary_id, headword, ipa_uk, ipa_us, frequency, is_suspected_misspelling, lemma,
    inflections, aliases, exam_tags, search_key, variant_keys, import_checksum
) FROM STDIN"""
_COPY_SENSES = "COPY senses (entry_id, position, pos, gloss_zh, gloss_en, source_id) FROM STDIN"
_COPY_EXAMPLES = (
    "COPY examples (entry_id, sense_position, position, en, zh, source_id, attribution) FROM STDIN"
)


@dataclass(frozen=True, slots=True)
class EntryRows:
    entry_id: str
    entry: Row
    senses: list[Row]
    examples: list[Row]
    checksum: bytes


def build_entry_rows(entry: EntryRecord) -> EntryRows:
    entry_id = entry.id
    entry_row = _build_entry_row(entry)
    senses: list[Row] = []
    examples: list[Row] = []
    for position, sense in enumerate(entry.senses, start=1):
        sense_key = (entry_id, position)
        senses.append((*sense_key, sense.pos, sense.gloss_zh, sense.gloss_en, sense.source_id))
        examples += [
            (*sense_key, index, example.en, example.zh, example.source_id, example.attribution)
            for index, example in enumerate(sense.examples, start=1)
        ]
    content = repr((entry_row, senses, examples)).encode()
    checksum = hashlib.blake2b(content, digest_size=CHECKSUM_BYTES).digest()
    return EntryRows(entry_id, entry_row, senses, examples, checksum)


def copy_entry_rows(session: Session, batch: Sequence[EntryRows]) -> None:
    _copy_rows(session, _COPY_ENTRIES, ((*rows.entry, rows.checksum) for rows in batch))
    _copy_rows(session, _COPY_SENSES, (row for rows in batch for row in rows.senses))
    _copy_rows(session, _COPY_EXAMPLES, (row for rows in batch for row in rows.examples))


def _build_entry_row(entry: EntryRecord) -> Row:
    inflections = [StoredInflection(kind=item.kind, form=item.form) for item in entry.inflections]
    return (
        entry.dictionary_id,
        entry.headword,
        entry.ipa_uk,
        entry.ipa_us,
        entry.frequency,
        entry.is_suspected_misspelling,
        entry.lemma,
        json.dumps(inflections),
        list(entry.aliases),
        list(entry.exam_tags),
        build_search_key(entry.headword),
        build_variant_keys(entry.aliases, inflections),
    )


def _copy_rows(session: Session, statement: str, rows: Iterable[Row]) -> None:
    cursor = session.connection().connection.cursor()
    with cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
