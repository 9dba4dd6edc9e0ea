"""Converts stored entries to their API schemas."""

from collections.abc import Container
from typing import Literal
from urllib.parse import quote

from gewu.catalogue import schemas
from gewu.catalogue.models import Entry, Example, Sense
from gewu.text.normalization import normalize_headword


def serialize_entry(
    entry: Entry, field_id: str, model_written_source_ids: Container[str]
) -> schemas.Entry:
    return schemas.Entry(
        id=entry.id,
        dictionary_id=entry.dictionary_id,
        field_id=field_id,
        headword=entry.headword,
        headword_norm=normalize_headword(entry.headword),
        ipa_uk=entry.ipa_uk,
        ipa_us=entry.ipa_us,
        audio_uk_url=_build_audio_url("uk", entry.headword),
        audio_us_url=_build_audio_url("us", entry.headword),
        senses=[_serialize_sense(sense, model_written_source_ids) for sense in entry.senses],
        lemma=entry.lemma,
        inflections=[schemas.Inflection(**inflection) for inflection in entry.inflections],
        exam_tags=entry.exam_tags,
        frequency=entry.frequency,
        is_suspected_misspelling=entry.is_suspected_misspelling,
    )


def _serialize_sense(sense: Sense, model_written_source_ids: Container[str]) -> schemas.Sense:
    return schemas.Sense(
        pos=sense.pos,
        gloss_zh=sense.gloss_zh,
        gloss_en=sense.gloss_en,
        examples=[
            _serialize_example(example, model_written_source_ids) for example in sense.examples
        ],
        source_id=sense.source_id,
        is_model_written=sense.source_id in model_written_source_ids,
    )


def _serialize_example(
    example: Example, model_written_source_ids: Container[str]
) -> schemas.Example:
    return schemas.Example(
        en=example.en,
        zh=example.zh,
        audio_uk_url=_build_audio_url("uk", example.en),
        audio_us_url=_build_audio_url("us", example.en),
        source_id=example.source_id,
        is_model_written=example.source_id in model_written_source_ids,
        attribution=example.attribution,
    )


def _build_audio_url(accent: Literal["uk", "us"], text: str) -> str:
    return f"/audio/{accent}?text={quote(text, safe='')}"
