"""The statements of a sync. They are built once: building one costs as much as running it."""

from sqlalchemy import Interval, bindparam, func, select, text, update

from gewu.auth.models import User
from gewu.sync.models import SyncRecord
from gewu.sync.schemas import PAGE_SIZE

ADVANCE_LAST_SYNCED_AT = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(
        last_synced_at=func.greatest(User.last_synced_at, func.clock_timestamp())
        + bindparam("duration", type_=Interval)
    )
    .returning(User.last_synced_at)
)

# The rows are one JSON parameter, so the statement is the same for any number of them.
UPSERT_NEWER_RECORDS = text("""
    INSERT INTO sync_records (user_id, key, content, updated_at, synced_at)
    SELECT :user_id, key, content, updated_at, synced_at
    FROM jsonb_populate_recordset(NULL::sync_records, CAST(:rows AS jsonb))
    ON CONFLICT (user_id, key) DO UPDATE
    SET content = excluded.content, updated_at = excluded.updated_at, synced_at = excluded.synced_at
    WHERE excluded.updated_at > sync_records.updated_at
""")

_SELECT_RECORDS = select(SyncRecord.key, SyncRecord.content, SyncRecord.synced_at).where(
    SyncRecord.user_id == bindparam("user_id")
)

SELECT_RECORDS_BY_KEY = _SELECT_RECORDS.where(SyncRecord.key.in_(bindparam("keys", expanding=True)))

# The extra row tells whether another page follows.
SELECT_PAGE = (
    _SELECT_RECORDS.where(SyncRecord.synced_at > bindparam("since"))
    .order_by(SyncRecord.synced_at)
    .limit(PAGE_SIZE + 1)
)
