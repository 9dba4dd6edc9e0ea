"""Encodes entries as rows of the `entries` table."""

import re
from collections.abc import Iterator, Mapping, Sequence

from gewu.catalogue.records import EntryRecord, InflectionKind, SenseRecord

# ASCII's separators take a quarter of the bytes of JSON's punctuation.
_GROUP_SEPARATOR = "\x1d"
_RECORD_SEPARATOR = "\x1e"
_UNIT_SEPARATOR = "\x1f"
_ANY_SEPARATOR = re.compile(f"[{_GROUP_SEPARATOR}{_RECORD_SEPARATOR}{_UNIT_SEPARATOR}]")

_INFLECTION_CODES: dict[InflectionKind, str] = {
    "plural": "0",
    "thirdPerson": "1",
    "past": "2",
    "pastParticiple": "3",
    "presentParticiple": "4",
    "comparative": "5",
    "superlative": "6",
}


def build_entry_rows(
    ranked_entries: Sequence[EntryRecord], source_ids: Sequence[str]
) -> Iterator[tuple[object, ...]]:
    """Yield one row for each entry. A source is stored as its index in `source_ids`."""
    source_codes = {source_id: str(index) for index, source_id in enumerate(source_ids)}
    for rank, entry in enumerate(ranked_entries):
        yield (
            rank,
            entry.headword,
            entry.lemma,
            entry.ipa_uk,
            entry.ipa_us,
            _encode_record(
                *(_INFLECTION_CODES[item.kind] + item.form for item in entry.inflections)
            ),
            _encode_record(*entry.exam_tags),
            _GROUP_SEPARATOR.join(_encode_sense(sense, source_codes) for sense in entry.senses),
        )


def _encode_sense(sense: SenseRecord, source_codes: Mapping[str, str]) -> str:
    """Encode `sense` as one record, followed by a record for each of its examples."""
    source_code = _get_source_code(sense.source_id, source_codes)
    records = [_encode_record(sense.pos, sense.gloss_zh, source_code, sense.gloss_en)]
    for example in sense.examples:
        source_code = _get_source_code(example.source_id, source_codes)
        records.append(_encode_record(example.en, example.zh, source_code, example.attribution))
    return _RECORD_SEPARATOR.join(records)


def _encode_record(*units: str | None) -> str:
    """Join `units`, of which only the last may be None. A separator in a unit becomes a space."""
    return _UNIT_SEPARATOR.join(
        [_ANY_SEPARATOR.sub(" ", unit) for unit in units if unit is not None]
    )


def _get_source_code(source_id: str, source_codes: Mapping[str, str]) -> str:
    if source_id not in source_codes:
        raise ValueError(f"source_id {source_id!r} is not in metadata.sources")
    return source_codes[source_id]
