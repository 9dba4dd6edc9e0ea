from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, Depends, FastAPI, status

from gewu.api.dependencies import DatabaseSession, SessionFactory
from gewu.api.rate_limits import RateLimit
from gewu.api.transactions import run_transaction
from gewu.auth import codes, mail, service
from gewu.auth.dependencies import AppAuthSettings, CurrentTime, RequiredIdentity
from gewu.auth.errors import InvalidCodeError
from gewu.auth.schemas import CodeRequest, VerifyRequest, VerifyResponse
from gewu.auth.settings import AuthSettings
from gewu.errors import ApiError


@asynccontextmanager
async def _load_settings(app: FastAPI) -> AsyncIterator[None]:
    # Read at startup, so that the server does not start without AUTH_SECRET.
    app.state.auth_settings = AuthSettings()
    yield


router = APIRouter(tags=["auth"], lifespan=_load_settings)


@router.post(
    "/auth/code",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[Depends(RateLimit("auth-code", "60/minute"))],
)
async def send_sign_in_code(
    request: CodeRequest,
    session_factory: SessionFactory,
    settings: AppAuthSettings,
    now: CurrentTime,
) -> None:
    """E-mail a six-digit code. The response is the same whether or not the account exists."""
    email, code = request.email, codes.generate_code()
    await run_transaction(session_factory, codes.delete_stale_codes, now)
    await run_transaction(session_factory, codes.start_resend_interval, email, now)
    try:
        await mail.send_code(settings, email, code)
    except ApiError:
        await run_transaction(session_factory, codes.cancel_resend_interval, email, now)
        raise
    await run_transaction(session_factory, codes.store_code, email, code, settings.auth_secret, now)


@router.post("/auth/verify", dependencies=[Depends(RateLimit("auth-verify", "120/minute"))])
def verify_sign_in_code(
    request: VerifyRequest, session: DatabaseSession, settings: AppAuthSettings, now: CurrentTime
) -> VerifyResponse:
    """Exchange a code for a bearer token. The first sign-in creates the account."""
    if not codes.consume_code(session, request.email, request.code, settings.auth_secret, now):
        session.commit()
        raise InvalidCodeError
    return service.sign_in(session, request.email, settings.auth_secret, now)


@router.post("/auth/sign-out", status_code=status.HTTP_204_NO_CONTENT)
def sign_out(session: DatabaseSession, identity: RequiredIdentity) -> None:
    """Revoke the request's token."""
    service.sign_out(session, identity)


@router.delete("/account", status_code=status.HTTP_204_NO_CONTENT)
def delete_account(session: DatabaseSession, identity: RequiredIdentity) -> None:
    """Erase the account and its records, and revoke all of its tokens."""
    service.delete_account(session, identity.user_id)
