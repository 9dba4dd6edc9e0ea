from pydantic import Field

from gewu.schemas import Schema


class WordBook(Schema):
    id: str
    field_id: str | None
    subject_id: str | None
    title: str = Field(description="`titleZh` or `titleEn`, by the request's language.")
    title_zh: str
    title_en: str
    word_count: int
    dictionary_ids: list[str] = Field(description="The dictionaries that hold the book's entries.")


class WordBookItem(Schema):
    book_id: str
    headword: str
    order: int = Field(description="The item's position in teaching order, from 1.")
    entry_id: str


class WordBookDetail(WordBook):
    items: list[WordBookItem]
