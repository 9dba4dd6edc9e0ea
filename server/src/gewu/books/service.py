"""Word books. A book offers only the words whose dictionaries are published."""

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from gewu.books import schemas
from gewu.books.errors import BookNotFoundError
from gewu.books.models import WordBook, WordBookItem
from gewu.catalogue.models import Dictionary
from gewu.localization import Language, LocalizedText

_IS_ITEM_PUBLISHED = WordBookItem.dictionary_id.in_(
    select(Dictionary.id).where(Dictionary.is_published)
)
# Counted before the join, so that `array_agg` gets one row for each dictionary, not each word.
_WORD_COUNTS = (
    select(WordBookItem.book_id, WordBookItem.dictionary_id, func.count().label("word_count"))
    .where(_IS_ITEM_PUBLISHED)
    .group_by(WordBookItem.book_id, WordBookItem.dictionary_id)
    .subquery()
)


def list_books(
    session: Session, language: Language, *conditions: ColumnElement[bool]
) -> list[schemas.WordBook]:
    rows = session.execute(
        select(
            WordBook,
            func.sum(_WORD_COUNTS.c.word_count),
            func.array_agg(_WORD_COUNTS.c.dictionary_id),
        )
        .join(_WORD_COUNTS)
        .where(WordBook.is_published, *conditions)
        .group_by(WordBook.id)
        .order_by(WordBook.sort_index, WordBook.id)
    )
    return [
        schemas.WordBook(
            id=book.id,
            field_id=book.field_id,
            subject_id=book.subject_id,
            title=LocalizedText(en=book.title_en, zh=book.title_zh).get_text(language),
            title_zh=book.title_zh,
            title_en=book.title_en,
            word_count=word_count,
            dictionary_ids=sorted(dictionary_ids),
        )
        for book, word_count, dictionary_ids in rows
    ]


def get_book(session: Session, language: Language, book_id: str) -> schemas.WordBookDetail:
    books = list_books(session, language, WordBook.id == book_id)
    if not books:
        raise BookNotFoundError
    rows = session.execute(
        select(WordBookItem.headword, WordBookItem.entry_id)
        .where(WordBookItem.book_id == book_id, _IS_ITEM_PUBLISHED)
        .order_by(WordBookItem.position)
    )
    items = [
        schemas.WordBookItem(book_id=book_id, headword=headword, order=order, entry_id=entry_id)
        for order, (headword, entry_id) in enumerate(rows, start=1)
    ]
    return schemas.WordBookDetail(**dict(books[0]), items=items)
