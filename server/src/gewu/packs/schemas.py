from pydantic import Field

from gewu.catalogue.schemas import Source
from gewu.schemas import Schema


class Dictionary(Schema):
    """A published dictionary and its current pack."""

    id: str
    field_id: str
    subject_id: str | None
    title: str = Field(description="`titleZh` or `titleEn`, by the request's language.")
    title_zh: str
    title_en: str
    description_zh: str
    description_en: str
    sort_index: int
    entry_count: int
    pack_version: int
    pack_size_bytes: int
    checksum: str = Field(description="SHA-256 of the pack in hexadecimal; quoted, its ETag.")
    format_version: int
    sources: list[Source]
