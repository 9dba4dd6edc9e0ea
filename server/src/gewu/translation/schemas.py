from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from gewu.schemas import Schema, TrimmedText

MAX_TEXT_LENGTH = 2000
MAX_FIELD_COUNT = 32
MAX_FIELD_ID_LENGTH = 64

EngineName = Literal["neural", "dictionary"]


class PartOfSpeech(StrEnum):
    NOUN = "noun"
    VERB = "verb"
    ADJECTIVE = "adjective"
    ADVERB = "adverb"
    PRONOUN = "pronoun"
    ARTICLE = "article"
    DETERMINER = "determiner"
    PREPOSITION = "preposition"
    CONJUNCTION = "conjunction"
    AUXILIARY = "auxiliary"
    NUMERAL = "numeral"
    SYMBOL = "symbol"
    PUNCTUATION = "punctuation"


class TranslationRequest(Schema):
    text: Annotated[str, TrimmedText(max_length=MAX_TEXT_LENGTH)]
    field_ids: list[Annotated[str, TrimmedText(max_length=MAX_FIELD_ID_LENGTH)]] = Field(
        default_factory=list,
        max_length=MAX_FIELD_COUNT,
        description="Fields to prefer where the text does not reveal its own.",
    )


class TranslationToken(Schema):
    """A word, a multi-word term, a symbol or a punctuation mark."""

    text: str
    trailing_space: str = Field(
        description="The whitespace after `text`. All tokens' `text` and this make `sourceEn`."
    )
    sentence_index: int
    pos: PartOfSpeech
    meaning_zh: str = Field(description="Empty for punctuation, symbols and unknown names.")
    entry_id: str | None


class TranslationSentence(Schema):
    source_en: str
    target_zh: str
    paragraph_index: int


class Translation(Schema):
    source_en: str = Field(description="The text after line breaks and hyphens were repaired.")
    target_zh: str
    sentences: list[TranslationSentence]
    tokens: list[TranslationToken]
    field_id: str | None = Field(description="The field that the text belongs to, if any.")
    engine: EngineName = Field(description="`dictionary` gives a rough translation.")
    is_partial: bool = Field(
        description="The deadline passed: the last sentences have tokens but an empty `targetZh`."
    )
