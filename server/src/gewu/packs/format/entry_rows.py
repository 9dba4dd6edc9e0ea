"""Encodes entries as rows of the `entries` table. Nested values are positional JSON arrays."""

import json
from collections.abc import Iterator, Mapping, Sequence

from gewu.catalogue.records import EntryRecord, ExampleRecord, InflectionKind, SenseRecord

_INFLECTION_CODES: dict[InflectionKind, int] = {
    "plural": 0,
    "thirdPerson": 1,
    "past": 2,
    "pastParticiple": 3,
    "presentParticiple": 4,
    "comparative": 5,
    "superlative": 6,
}

encode_json = json.JSONEncoder(ensure_ascii=False, separators=(",", ":")).encode


def build_entry_rows(
    ranked_entries: Sequence[EntryRecord], source_ids: Sequence[str]
) -> Iterator[tuple[object, ...]]:
    """Yield one row for each entry. A source is stored as its index in `source_ids`."""
    source_indexes = {source_id: index for index, source_id in enumerate(source_ids)}
    for rank, entry in enumerate(ranked_entries):
        inflections = [(_INFLECTION_CODES[item.kind], item.form) for item in entry.inflections]
        yield (
            rank,
            entry.headword,
            entry.lemma,
            entry.ipa_uk,
            entry.ipa_us,
            encode_json(inflections) if inflections else None,
            encode_json(entry.exam_tags) if entry.exam_tags else None,
            encode_json([_encode_sense(sense, source_indexes) for sense in entry.senses]),
        )


def _encode_sense(sense: SenseRecord, source_indexes: Mapping[str, int]) -> list[object]:
    examples = [_encode_example(example, source_indexes) for example in sense.examples]
    source_index = _get_source_index(sense.source_id, source_indexes)
    return _trim_nulls([sense.pos, sense.gloss_zh, source_index, sense.gloss_en, examples or None])


def _encode_example(example: ExampleRecord, source_indexes: Mapping[str, int]) -> list[object]:
    source_index = _get_source_index(example.source_id, source_indexes)
    return _trim_nulls([example.en, example.zh, source_index, example.attribution])


def _get_source_index(source_id: str, source_indexes: Mapping[str, int]) -> int:
    if source_id not in source_indexes:
        raise ValueError(f"source_id {source_id!r} is not in metadata.sources")
    return source_indexes[source_id]


def _trim_nulls(values: list[object]) -> list[object]:
    while values[-1] is None:
        values.pop()
    return values
