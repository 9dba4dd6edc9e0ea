import datetime

from gewu.catalogue.schemas import Example
from gewu.daily.models import DailyKind
from gewu.schemas import Schema


class DailyEntry(Schema):
    """Enough of an entry to show the daily word with no pack installed."""

    entry_id: str
    ipa_uk: str | None
    ipa_us: str | None
    pos: str
    gloss_zh: str
    gloss_en: str | None
    is_model_written: bool
    example: Example | None


class DailyItem(Schema):
    """A word has `headword` and `entry`; a translation has `sourceEn` and `targetZh`."""

    date: datetime.date
    kind: DailyKind
    field_id: str
    headword: str | None
    entry: DailyEntry | None
    source_en: str | None
    target_zh: str | None
    note: str
