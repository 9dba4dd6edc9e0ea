"""Fills the calendar of daily items from the pool."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import get_args

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gewu.catalogue.models import Dictionary, Entry, Field
from gewu.daily.models import DailyItem, DailyKind, DailyPoolItem
from gewu.editing.service import get_edited_ids, suspend_edit_tracking

# 30 days, and one more because a device's date can differ from the server's.
MAX_DAY_OFFSET = 31


def build_daily_item_id(day: date, kind: DailyKind) -> str:
    """Return the id under which `editor_changes` records a daily item."""
    return f"{day}:{kind}"


def fill_daily_items(session: Session, today: date) -> None:
    """Give each day around `today` the items that it lacks, unless an editor deleted them."""
    offsets = range(-MAX_DAY_OFFSET, MAX_DAY_OFFSET + 1)
    days = [today + timedelta(days=offset) for offset in offsets]
    edited_ids = get_edited_ids(session, DailyItem)
    with suspend_edit_tracking(session):
        for kind in get_args(DailyKind):
            pool = _list_usable_pool_items(session, kind)
            unedited_days = [
                day for day in days if build_daily_item_id(day, kind) not in edited_ids
            ]
            if pool and unedited_days:
                rows = [_build_row(day, pool[day.toordinal() % len(pool)]) for day in unedited_days]
                session.execute(insert(DailyItem).values(rows).on_conflict_do_nothing())


def _list_usable_pool_items(session: Session, kind: DailyKind) -> Sequence[DailyPoolItem]:
    has_published_entry = exists().where(
        Entry.id == DailyPoolItem.entry_id,
        Entry.dictionary_id == Dictionary.id,
        Dictionary.is_published,
    )
    has_field = exists().where(Field.id == DailyPoolItem.field_id)
    return session.scalars(
        select(DailyPoolItem)
        .where(DailyPoolItem.kind == kind, has_published_entry if kind == "word" else has_field)
        .order_by(DailyPoolItem.position)
    ).all()


def _build_row(day: date, pool_item: DailyPoolItem) -> dict[str, object]:
    return {
        "date": day,
        "kind": pool_item.kind,
        "entry_id": pool_item.entry_id,
        "field_id": pool_item.field_id,
        "source_en": pool_item.source_en,
        "target_zh": pool_item.target_zh,
        "note": pool_item.note,
    }
