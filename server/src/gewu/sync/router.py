from fastapi import APIRouter
from sqlalchemy.orm import Session

from gewu.api.dependencies import SessionFactory
from gewu.auth.dependencies import AppAuthSettings, CurrentTime, UnverifiedToken
from gewu.auth.tokens import verify_token
from gewu.auth.transactions import run_transaction
from gewu.sync import service
from gewu.sync.schemas import SyncRequest, SyncResponse

# Holds a full page of the largest valid record.
MAX_SYNC_BYTES = 6 * 1024 * 1024

router = APIRouter(tags=["sync"])


@router.post("/sync", max_body_size=MAX_SYNC_BYTES)
async def sync_records(
    request: SyncRequest,
    token: UnverifiedToken,
    session_factory: SessionFactory,
    settings: AppAuthSettings,
    now: CurrentTime,
) -> SyncResponse:
    """Merge the device's changes by `updatedAt`, and return what has changed since `since`."""

    def authenticate_and_sync(session: Session) -> SyncResponse:
        identity = verify_token(session, token, settings.auth_secret)
        return service.sync_records(session, identity, request, now)

    # This is the busiest route. As a `def` with dependencies it would switch threads five times.
    return await run_transaction(session_factory, authenticate_and_sync)
