from datetime import date

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from gewu.catalogue import schemas as catalogue_schemas
from gewu.catalogue.models import Entry
from gewu.catalogue.service import list_published_entries
from gewu.daily import schemas
from gewu.daily.errors import InvalidDateRangeError
from gewu.daily.models import DailyItem

MAX_RANGE_DAYS = 366


def list_daily_items(session: Session, first_day: date, last_day: date) -> list[schemas.DailyItem]:
    """Return the published items. A word is withdrawn together with its dictionary."""
    if not 0 <= (last_day - first_day).days < MAX_RANGE_DAYS:
        raise InvalidDateRangeError(max_days=MAX_RANGE_DAYS)
    items = session.scalars(
        select(DailyItem)
        .where(DailyItem.is_published, DailyItem.date.between(first_day, last_day))
        .order_by(DailyItem.date, DailyItem.kind != "word")
    ).all()
    entry_ids = [item.entry_id for item in items if item.entry_id]
    entries_by_id: dict[str | None, catalogue_schemas.Entry] = {
        entry.id: entry for entry in list_published_entries(session, Entry.id.in_(entry_ids))
    }
    return [
        _serialize_item(item, entries_by_id.get(item.entry_id))
        for item in items
        if item.kind == "translation" or item.entry_id in entries_by_id
    ]


def is_published_sentence(session: Session, text: str) -> bool:
    """Tell whether `text` is exactly the English sentence of a published daily translation."""
    is_match = exists().where(DailyItem.is_published, DailyItem.source_en == text)
    return bool(session.scalar(select(is_match)))


def _serialize_item(item: DailyItem, entry: catalogue_schemas.Entry | None) -> schemas.DailyItem:
    return schemas.DailyItem(
        date=item.date,
        kind=item.kind,
        field_id=entry.field_id if entry else item.field_id,
        headword=entry.headword if entry else None,
        entry=_summarize_entry(entry) if entry else None,
        source_en=item.source_en,
        target_zh=item.target_zh,
        note=item.note,
    )


def _summarize_entry(entry: catalogue_schemas.Entry) -> schemas.DailyEntry:
    sense = entry.senses[0]
    return schemas.DailyEntry(
        entry_id=entry.id,
        ipa_uk=entry.ipa_uk,
        ipa_us=entry.ipa_us,
        pos=sense.pos,
        gloss_zh=sense.gloss_zh,
        gloss_en=sense.gloss_en,
        is_model_written=sense.is_model_written,
        example=sense.examples[0] if sense.examples else None,
    )
