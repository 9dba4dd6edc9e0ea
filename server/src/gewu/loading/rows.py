"""Converts entry records to table rows."""

import hashlib
import json
from collections.abc import Iterable, Iterator, Sequence

from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from gewu.catalogue.models import StoredInflection
from gewu.catalogue.records import EntryRecord
from gewu.catalogue.search_keys import build_variant_keys
from gewu.loading.bulk import Row, copy_rows
from gewu.text.normalization import build_search_key

CHECKSUM_BYTES = 8

_ENTRY_ADAPTER = TypeAdapter(EntryRecord)
_ENTRY_COLUMNS = (
    "dictionary_id, headword, ipa_uk, ipa_us, frequency, is_suspected_misspelling, lemma, "
    "inflections, aliases, exam_tags, search_key, variant_keys, import_checksum"
)
_SENSE_COLUMNS = "entry_id, position, pos, gloss_zh, gloss_en, source_id"
_EXAMPLE_COLUMNS = "entry_id, sense_position, position, en, zh, source_id, attribution"


def compute_import_checksum(entry: EntryRecord) -> bytes:
    # With the key in it, a change to normalization reloads the entries that it affects.
    content = _ENTRY_ADAPTER.dump_json(entry) + build_search_key(entry.headword).encode()
    return hashlib.blake2b(content, digest_size=CHECKSUM_BYTES).digest()


def copy_entries(session: Session, entries: Sequence[EntryRecord]) -> None:
    # The rows are generated lazily, so that Python and PostgreSQL work at the same time.
    copy_rows(session, "entries", _ENTRY_COLUMNS, map(_build_entry_row, entries))
    copy_rows(session, "senses", _SENSE_COLUMNS, _build_sense_rows(entries))
    copy_rows(session, "examples", _EXAMPLE_COLUMNS, _build_example_rows(entries))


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
        compute_import_checksum(entry),
    )


def _build_sense_rows(entries: Iterable[EntryRecord]) -> Iterator[Row]:
    return (
        (entry.id, position, sense.pos, sense.gloss_zh, sense.gloss_en, sense.source_id)
        for entry in entries
        for position, sense in enumerate(entry.senses, start=1)
    )


def _build_example_rows(entries: Iterable[EntryRecord]) -> Iterator[Row]:
    return (
        (entry.id, sense_position, position, item.en, item.zh, item.source_id, item.attribution)
        for entry in entries
        for sense_position, sense in enumerate(entry.senses, start=1)
        for position, item in enumerate(sense.examples, start=1)
    )
