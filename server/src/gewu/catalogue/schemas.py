from typing import Annotated

import pydantic

from gewu.catalogue.records import ExamTag, InflectionKind
from gewu.editing.constraints import MAX_SLUG_LENGTH
from gewu.schemas import Schema, TrimmedText

# The id of a field, dictionary or book in a request.
Slug = Annotated[str, TrimmedText(max_length=MAX_SLUG_LENGTH)]


class Field(Schema):
    id: str
    name_zh: str
    name_en: str
    sort_index: int


class Source(Schema):
    id: str
    title_zh: str
    title_en: str
    licence: str
    attribution: str
    url: str | None
    is_model_written: bool


class Example(Schema):
    en: str
    zh: str
    audio_uk_url: str
    audio_us_url: str
    source_id: str
    is_model_written: bool
    attribution: str | None


class Sense(Schema):
    pos: str
    gloss_zh: str
    gloss_en: str | None
    examples: list[Example]
    source_id: str
    is_model_written: bool


class Inflection(Schema):
    kind: InflectionKind
    form: str


class Entry(Schema):
    id: str
    dictionary_id: str
    field_id: str
    headword: str
    headword_norm: str
    ipa_uk: str | None
    ipa_us: str | None
    audio_uk_url: str
    audio_us_url: str
    senses: list[Sense]
    lemma: str | None = pydantic.Field(description="Set if the headword is an inflected form.")
    inflections: list[Inflection]
    exam_tags: list[ExamTag]
    frequency: int = pydantic.Field(description="Zipf frequency × 10; 0 for an unattested word.")
    is_suspected_misspelling: bool
