"""The rows that the ranking rules work on."""

from typing import NamedTuple


class SenseRow(NamedTuple):
    entry_id: str
    dictionary_id: str
    field_id: str
    headword: str
    lemma: str | None
    frequency: int
    pos: str
    gloss_zh: str
    source_id: str
