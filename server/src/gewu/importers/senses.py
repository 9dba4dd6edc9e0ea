"""Senses on their way from a source to an entry."""

from typing import NamedTuple

from gewu.catalogue.records import ExampleRecord

GLOSSARY_SOURCE_ID = "glossary"
ECDICT_SOURCE_ID = "ecdict"
CEDICT_SOURCE_ID = "cedict"
NAER_SOURCE_ID = "naer"
TATOEBA_SOURCE_ID = "tatoeba"


class LabeledSense(NamedTuple):
    """A sense of an open source, before classification."""

    headword: str
    # The source's own subject label, such as "计" or "math."; empty if it gives none.
    label: str
    pos: str
    terms: tuple[str, ...]
    source_id: str
    # The text is from rules/translations.tsv: it is imported as `source_id`'s but credited as ours.
    is_model_edited: bool = False

    def assign_dictionary(self, dictionary_id: str) -> "Sense":
        return Sense(
            self.headword,
            dictionary_id,
            self.pos,
            self.terms,
            self.source_id,
            is_model_edited=self.is_model_edited,
        )


class Sense(NamedTuple):
    """A sense that is assigned to a dictionary."""

    headword: str
    dictionary_id: str
    pos: str
    terms: tuple[str, ...]
    source_id: str
    definition: str | None = None
    examples: tuple[ExampleRecord, ...] = ()
    is_model_edited: bool = False

    @property
    def credited_source_id(self) -> str:
        return GLOSSARY_SOURCE_ID if self.is_model_edited else self.source_id
