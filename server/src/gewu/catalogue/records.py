"""Dictionary content as plain values, independent of PostgreSQL and of the pack format."""

from dataclasses import dataclass
from typing import Literal

InflectionKind = Literal[
    "plural",
    "thirdPerson",
    "past",
    "pastParticiple",
    "presentParticiple",
    "comparative",
    "superlative",
]
ExamTag = Literal["cet4", "cet6", "kaoyan", "ielts", "toefl", "gre"]


def build_entry_id(dictionary_id: str, headword: str) -> str:
    """Return the id of an entry. It is stable across imports and pack versions."""
    return f"{dictionary_id}:{headword}"


@dataclass(frozen=True, slots=True)
class FieldRecord:
    id: str
    name_zh: str
    name_en: str
    sort_index: int


@dataclass(frozen=True, slots=True)
class SourceRecord:
    id: str
    title_zh: str
    title_en: str
    licence: str
    attribution: str
    url: str | None
    is_model_written: bool


@dataclass(frozen=True, slots=True)
class DictionaryRecord:
    id: str
    field_id: str
    title_zh: str
    title_en: str
    description_zh: str
    description_en: str
    sort_index: int
    # Groups the dictionaries of one discipline within a field, such as "networks" within "it".
    subject_id: str | None = None


@dataclass(frozen=True, slots=True)
class ExampleRecord:
    en: str
    zh: str
    source_id: str
    # Set where the source's licence requires credit on each sentence.
    attribution: str | None = None


@dataclass(frozen=True, slots=True)
class SenseRecord:
    # An abbreviation such as "n." or "adj."; empty when the source gives none.
    pos: str
    # Terms separated by "；", the standard one first. Notes are in full-width parentheses.
    gloss_zh: str
    source_id: str
    gloss_en: str | None = None
    examples: tuple[ExampleRecord, ...] = ()


@dataclass(frozen=True, slots=True)
class InflectionRecord:
    kind: InflectionKind
    form: str


@dataclass(frozen=True, slots=True)
class EntryRecord:
    dictionary_id: str
    headword: str
    senses: tuple[SenseRecord, ...]
    ipa_uk: str | None = None
    ipa_us: str | None = None
    # Zipf frequency × 10 (0 for an unattested word, about 75 for "the"); equal in all dictionaries.
    frequency: int = 0
    is_suspected_misspelling: bool = False
    # Set when the headword is also an inflected form: "route" for "routing".
    lemma: str | None = None
    inflections: tuple[InflectionRecord, ...] = ()
    # Other strings that find this entry: "Bohr" for "Niels Bohr".
    aliases: tuple[str, ...] = ()
    exam_tags: tuple[ExamTag, ...] = ()

    @property
    def id(self) -> str:
        return build_entry_id(self.dictionary_id, self.headword)
