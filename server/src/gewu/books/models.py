from sqlalchemy import CheckConstraint, Computed, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from gewu.catalogue.models import DEFAULT_SORT_INDEX, KeyText, build_entry_foreign_key
from gewu.database import Base
from gewu.editing.constraints import require_slug, require_text

# The app's id for the book of a user's own words.
RESERVED_BOOK_ID = "my-words"


class WordBook(Base):
    __tablename__ = "word_books"
    __table_args__ = (
        require_slug("id"),
        CheckConstraint(f"id <> '{RESERVED_BOOK_ID}'", name="id_is_not_reserved"),
        *require_text("title_zh", "title_en"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    field_id: Mapped[str | None] = mapped_column(ForeignKey("fields.id"))
    subject_id: Mapped[str | None]
    title_zh: Mapped[str]
    title_en: Mapped[str]
    sort_index: Mapped[int] = mapped_column(server_default=DEFAULT_SORT_INDEX)
    is_published: Mapped[bool] = mapped_column(server_default="false")


class WordBookItem(Base):
    __tablename__ = "word_book_items"
    # A plan keys its cards by headword.
    __table_args__ = (UniqueConstraint("book_id", "headword"),)

    book_id: Mapped[str] = mapped_column(
        ForeignKey("word_books.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    entry_id: Mapped[str] = mapped_column(KeyText, build_entry_foreign_key(), index=True)
    # The two parts of `entry_id`, stored so that listing books needs no join with `entries`.
    dictionary_id: Mapped[str] = mapped_column(
        KeyText, Computed("split_part(entry_id, ':', 1)", persisted=True)
    )
    headword: Mapped[str] = mapped_column(
        Computed("substr(entry_id, strpos(entry_id, ':') + 1)", persisted=True)
    )
