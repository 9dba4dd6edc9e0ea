from fastapi import APIRouter

from gewu.api.dependencies import DatabaseSession
from gewu.auth.dependencies import CurrentTime, RequiredIdentity
from gewu.sync import service
from gewu.sync.schemas import SyncRequest, SyncResponse

# Holds a full page of the largest valid record.
MAX_SYNC_BYTES = 6 * 1024 * 1024

router = APIRouter(tags=["sync"])


@router.post("/sync", max_body_size=MAX_SYNC_BYTES)
def sync_records(
    request: SyncRequest, session: DatabaseSession, identity: RequiredIdentity, now: CurrentTime
) -> SyncResponse:
    """Merge the device's changes by `updatedAt`, and return what has changed since `since`."""
    return service.sync_records(session, identity, request, now)
