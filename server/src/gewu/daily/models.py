import datetime
from typing import Literal

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from gewu.catalogue.models import KeyText, build_entry_foreign_key
from gewu.database import Base
from gewu.editing.constraints import require_text

DailyKind = Literal["word", "translation"]


class DailyItem(Base):
    __tablename__ = "daily_items"
    __table_args__ = (
        CheckConstraint("kind IN ('word', 'translation')", name="kind_is_word_or_translation"),
        CheckConstraint(
            "kind <> 'word' OR "
            "entry_id IS NOT NULL AND num_nonnulls(field_id, source_en, target_zh) = 0",
            name="word_has_only_an_entry",
        ),
        CheckConstraint(
            "kind <> 'translation' OR "
            "entry_id IS NULL AND num_nulls(field_id, source_en, target_zh) = 0",
            name="translation_has_field_and_sentences",
        ),
        *require_text("source_en", "target_zh", "note"),
        Index(None, "source_en", postgresql_using="hash"),
    )

    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    kind: Mapped[DailyKind] = mapped_column(Text, primary_key=True)
    entry_id: Mapped[str | None] = mapped_column(KeyText, build_entry_foreign_key(), index=True)
    field_id: Mapped[str | None] = mapped_column(ForeignKey("fields.id"))
    source_en: Mapped[str | None]
    target_zh: Mapped[str | None]
    note: Mapped[str]
    is_published: Mapped[bool] = mapped_column(server_default="true")


class DailyPoolItem(Base):
    """A candidate for the days that no editor has filled. Each import replaces the pool."""

    __tablename__ = "daily_pool_items"

    kind: Mapped[DailyKind] = mapped_column(Text, primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    entry_id: Mapped[str | None] = mapped_column(KeyText)
    field_id: Mapped[str | None]
    source_en: Mapped[str | None]
    target_zh: Mapped[str | None]
    note: Mapped[str]
