from datetime import datetime
from typing import Annotated, Generic, TypeVar

from pydantic import BeforeValidator, Field, OnErrorOmit

from gewu.schemas import Schema
from gewu.sync import records

PAGE_SIZE = 1000


def _check_page_size(items: object) -> object:
    # `max_length` does not count the items that OnErrorOmit drops, so it would validate them all.
    if isinstance(items, list) and len(items) > PAGE_SIZE:
        raise ValueError(f"The list has {len(items)} items, over PAGE_SIZE={PAGE_SIZE}")
    return items


RecordType = TypeVar("RecordType")
# An invalid record is dropped, so that it cannot block the others.
RecordList = Annotated[
    list[OnErrorOmit[RecordType]], Field(max_length=PAGE_SIZE), BeforeValidator(_check_page_size)
]


class RecordSet(Schema):
    """Records by collection. They are stored in this order, so a plan precedes its cards."""

    plans: RecordList[records.Plan] = Field(default=[])
    cards: RecordList[records.CardState] = Field(default=[])
    study_days: RecordList[records.StudyDay] = Field(default=[])
    favourites: RecordList[records.Favourite] = Field(default=[])
    daily_done: RecordList[records.DailyDone] = Field(default=[])
    preferences: RecordList[records.AccentPreference | records.FieldOrderPreference] = Field(
        default=[]
    )


class SyncRequest(Schema):
    since: records.BoundedDatetime | None = Field(
        description="The `nextSince` of the previous response, unchanged. Null at first."
    )
    changes: RecordSet


Records = TypeVar("Records")


class SyncResult(Schema, Generic[Records]):
    winners: Records = Field(
        description="The stored version of each pushed record. One that is absent was invalid."
    )
    changes: Records = Field(description="A page of the other records stored after `since`.")
    next_since: datetime | None
    has_more: bool
    server_time: records.Timestamp


class SyncResponse(SyncResult[RecordSet]):
    pass


# A RecordSet as JSON. Stored records were validated when pushed, and are returned as they are.
SerializedRecordSet = dict[str, list[object]]
