from fastapi import APIRouter, Response

from gewu.api.dependencies import SessionFactory
from gewu.api.transactions import run_transaction
from gewu.auth.dependencies import CurrentTime, PossiblyRevokedIdentity
from gewu.events.dependencies import Publisher
from gewu.notifications import UserNotification
from gewu.sync import service
from gewu.sync.schemas import SyncRequest, SyncResponse

# Holds a full page of the largest valid record.
MAX_SYNC_BYTES = 6 * 1024 * 1024

router = APIRouter(tags=["sync"])


@router.post("/sync", response_model=SyncResponse, max_body_size=MAX_SYNC_BYTES)
async def sync_records(
    request: SyncRequest,
    identity: PossiblyRevokedIdentity,
    session_factory: SessionFactory,
    publisher: Publisher,
    now: CurrentTime,
) -> Response:
    """Merge the device's changes by `updatedAt`, and return what has changed since `since`."""
    # This is the busiest route. As a `def` with dependencies it would switch threads five times.
    result = await run_transaction(session_factory, service.sync_records, identity, request, now)
    if any(result.winners.values()):
        publisher.enqueue_notification(
            UserNotification(
                kind="records_changed", user_id=identity.user_id, token_id=identity.token_id
            )
        )
    return Response(result.model_dump_json(by_alias=True), media_type="application/json")
