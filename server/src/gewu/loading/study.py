"""Loads the word books and the daily pool, both of which refer to entries."""

from collections.abc import Sequence
from dataclasses import asdict

from sqlalchemy import delete, exists, insert, select
from sqlalchemy.orm import Session

from gewu.books.models import WordBook, WordBookItem
from gewu.catalogue.models import Entry
from gewu.daily.models import DailyItem, DailyPoolItem
from gewu.daily.scheduling import build_daily_item_id
from gewu.editing.service import get_edited_ids
from gewu.importers.content import Content, WordBookRecord
from gewu.loading.bulk import copy_rows


def replace_word_books(session: Session, books: Sequence[WordBookRecord]) -> None:
    edited_ids = get_edited_ids(session, WordBook)
    session.execute(delete(WordBook).where(WordBook.id.not_in(edited_ids)))
    for book in books:
        if book.id not in edited_ids:
            _insert_word_book(session, book)


def replace_daily_pool(session: Session, content: Content) -> None:
    session.execute(delete(DailyPoolItem))
    session.add_all(
        DailyPoolItem(kind="word", position=position, entry_id=word.entry.entry_id, note=word.note)
        for position, word in enumerate(content.daily_words)
    )
    session.add_all(
        DailyPoolItem(kind="translation", position=position, **asdict(sentence))
        for position, sentence in enumerate(content.daily_sentences)
    )


def list_entry_ids_used_by_editors(session: Session) -> set[str]:
    """Return the entries that an editor's word books and daily words refer to."""
    is_edited_book = WordBookItem.book_id.in_(get_edited_ids(session, WordBook))
    book_entry_ids = set(session.scalars(select(WordBookItem.entry_id).where(is_edited_book)))
    edited_item_ids = get_edited_ids(session, DailyItem)
    return book_entry_ids | {
        item.entry_id
        for item in session.scalars(select(DailyItem))
        if item.entry_id and build_daily_item_id(item.date, item.kind) in edited_item_ids
    }


def delete_items_without_entries(session: Session) -> None:
    """Delete the book items and daily words whose entries an import or an editor removed."""
    for model in (WordBookItem, DailyItem):
        has_entry = exists().where(Entry.id == model.entry_id)
        session.execute(delete(model).where(model.entry_id.is_not(None), ~has_entry))


def _insert_word_book(session: Session, book: WordBookRecord) -> None:
    session.execute(
        insert(WordBook).values(
            id=book.id,
            field_id=book.field_id,
            subject_id=book.subject_id,
            title_zh=book.title_zh,
            title_en=book.title_en,
            sort_index=book.sort_index,
            is_published=True,
        )
    )
    rows = ((book.id, position, item.entry_id) for position, item in enumerate(book.items, start=1))
    copy_rows(session, "word_book_items", "book_id, position, entry_id", rows)
