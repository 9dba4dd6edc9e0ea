"""Last-writer-wins merging, and paging by the order in which records were stored."""

from collections.abc import Collection
from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic import JsonValue
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy.orm import Session

from gewu.auth.errors import AccountDeletedError
from gewu.auth.tokens import Identity, check_revocation
from gewu.sync import queries
from gewu.sync.records import MIN_TIMESTAMP, Record
from gewu.sync.schemas import PAGE_SIZE, RecordSet, SerializedRecordSet, SyncRequest, SyncResult

# The resolution of a PostgreSQL timestamp.
SYNCED_AT_STEP = timedelta(microseconds=1)
ALIASES_BY_COLLECTION = {name: to_camel(name) for name in RecordSet.model_fields}


def sync_records(
    session: Session, identity: Identity, request: SyncRequest, now: datetime
) -> SyncResult[SerializedRecordSet]:
    check_revocation(session, identity)
    user_id = identity.user_id
    pushed_records = _index_records(request.changes)
    if pushed_records:
        _store_records(session, user_id, pushed_records, now)

    parameters = {"user_id": user_id, "since": request.since or MIN_TIMESTAMP}
    rows = session.connection().execute(queries.SELECT_PAGE, parameters).all()
    page = rows[:PAGE_SIZE]
    changes = {key: content for key, content, _ in page if key not in pushed_records}
    winners = {key: content for key, content, _ in page if key in pushed_records}
    winners |= _read_contents(session, user_id, pushed_records.keys() - winners.keys())
    return SyncResult[SerializedRecordSet](
        winners=_build_record_set(winners),
        changes=_build_record_set(changes),
        next_since=page[-1].synced_at if page else request.since,
        has_more=len(rows) > PAGE_SIZE,
        # Read last, so that it is not earlier than any `updatedAt` in the response.
        server_time=datetime.now(UTC),
    )


def _index_records(record_set: RecordSet) -> dict[str, Record]:
    """Return the records by `SyncRecord.key`. Of two with one key, the later edit is kept."""
    return {
        f"{collection_name}/{record.key}": record
        for collection_name, records in record_set
        for record in sorted(records, key=lambda record: record.updated_at)
    }


def _build_record_set(contents_by_key: dict[str, JsonValue]) -> SerializedRecordSet:
    record_set: SerializedRecordSet = {alias: [] for alias in ALIASES_BY_COLLECTION.values()}
    for key, content in contents_by_key.items():
        record_set[ALIASES_BY_COLLECTION[key.partition("/")[0]]].append(content)
    return record_set


def _store_records(
    session: Session, user_id: UUID, records: dict[str, Record], now: datetime
) -> None:
    timestamps = _allocate_timestamps(session, user_id, len(records))
    rows = []
    for (key, record), synced_at in zip(records.items(), timestamps, strict=True):
        # An edit dated in the future would outrank every edit made until then.
        record.updated_at = min(record.updated_at, now)
        content = record.model_dump(mode="json", by_alias=True)
        updated_at = content["updatedAt"]
        rows.append(
            {"key": key, "content": content, "updated_at": updated_at, "synced_at": synced_at}
        )
    session.connection().execute(
        queries.UPSERT_NEWER_RECORDS, {"user_id": user_id, "rows": to_json(rows).decode()}
    )


def _allocate_timestamps(session: Session, user_id: UUID, count: int) -> list[datetime]:
    """Return `count` values for `synced_at`, each later than all that the user has had.

    The update locks the user's row until the commit. So pushes commit in the order of their
    timestamps, and no record can appear behind a cursor that a reader already holds.
    """
    parameters = {"user_id": user_id, "duration": count * SYNCED_AT_STEP}
    last = session.connection().scalar(queries.ADVANCE_LAST_SYNCED_AT, parameters)
    if last is None:  # The account was deleted after the token had been checked.
        raise AccountDeletedError
    return [last - offset * SYNCED_AT_STEP for offset in reversed(range(count))]


def _read_contents(session: Session, user_id: UUID, keys: Collection[str]) -> dict[str, JsonValue]:
    if not keys:
        return {}
    rows = session.execute(queries.SELECT_RECORDS_BY_KEY, {"user_id": user_id, "keys": list(keys)})
    return {row.key: row.content for row in rows}
