"""The kinds of record that a user's devices exchange."""

import datetime
from abc import abstractmethod
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, PlainSerializer, WithJsonSchema

from gewu.catalogue.models import MAX_HEADWORD_LENGTH
from gewu.daily.models import DailyKind
from gewu.editing.constraints import MAX_SLUG_LENGTH
from gewu.schemas import Schema, TrimmedText

MIN_NEW_PER_DAY = 5
MAX_NEW_PER_DAY = 200
MASTERED_STAGE = 7
MAX_COUNT = 1_000_000
MAX_SENTENCE_LENGTH = 500
MAX_FIELD_COUNT = 100
# Far enough from the limits of `datetime` for a conversion to any time zone.
MIN_TIMESTAMP = datetime.datetime(1900, 1, 1, tzinfo=datetime.UTC)
MAX_TIMESTAMP = datetime.datetime(9999, 1, 1, tzinfo=datetime.UTC)


def _format_timestamp(timestamp: datetime.datetime) -> str:
    """Match JavaScript's toISOString, so that a record returns to the app unchanged."""
    text = timestamp.astimezone(datetime.UTC).isoformat(timespec="milliseconds")
    return text.replace("+00:00", "Z")


BoundedDatetime = Annotated[AwareDatetime, Field(ge=MIN_TIMESTAMP, le=MAX_TIMESTAMP)]
Timestamp = Annotated[
    BoundedDatetime,
    PlainSerializer(_format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Count = Annotated[int, Field(ge=0, le=MAX_COUNT)]
Slug = Annotated[str, TrimmedText(max_length=MAX_SLUG_LENGTH)]
Headword = Annotated[str, TrimmedText(max_length=MAX_HEADWORD_LENGTH)]
EntryId = Annotated[str, TrimmedText(max_length=MAX_SLUG_LENGTH + len(":") + MAX_HEADWORD_LENGTH)]


class Record(Schema):
    updated_at: Timestamp

    @property
    @abstractmethod
    def key(self) -> str:
        """Identifies the record within its user's collection."""


class Plan(Record):
    id: UUID
    book_id: Slug
    new_per_day: Annotated[int, Field(ge=MIN_NEW_PER_DAY, le=MAX_NEW_PER_DAY)]
    reminder_time: Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
    start_date: datetime.date
    status: Literal["active", "paused", "done"]
    deleted: bool

    @property
    def key(self) -> str:
        return str(self.id)


class CardState(Record):
    plan_id: UUID
    headword: Headword
    entry_id: EntryId
    stage: Annotated[int, Field(ge=0, le=MASTERED_STAGE)]
    next_due: datetime.date
    lapses: Count
    last_grade: Literal["know", "vague", "forgot"] | None
    added_at: Timestamp | None

    @property
    def key(self) -> str:
        return f"{self.plan_id}/{self.headword}"


class StudyDay(Record):
    plan_id: UUID
    date: datetime.date
    device_id: UUID
    new_count: Count
    review_count: Count

    @property
    def key(self) -> str:
        return f"{self.plan_id}/{self.date}/{self.device_id}"


class Favourite(Record):
    id: UUID
    entry_id: EntryId
    headword: Headword
    sentence: Annotated[str, TrimmedText(min_length=0, max_length=MAX_SENTENCE_LENGTH)] | None
    created_at: Timestamp
    deleted: bool

    @property
    def key(self) -> str:
        return str(self.id)


class DailyDone(Record):
    """It has no tombstone, so devices merge to the union of their records."""

    date: datetime.date
    kind: DailyKind
    done_at: Timestamp

    @property
    def key(self) -> str:
        return f"{self.date}/{self.kind}"


class Preference(Record):
    name: str

    @property
    def key(self) -> str:
        return self.name


class AccentPreference(Preference):
    name: Literal["defaultAccent"]
    value: Literal["uk", "us"]


class FieldOrderPreference(Preference):
    name: Literal["fieldOrder"]
    value: Annotated[list[Slug], Field(max_length=MAX_FIELD_COUNT)]
