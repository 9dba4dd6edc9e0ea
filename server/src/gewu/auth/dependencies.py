"""Aliases that give a route the caller's identity."""

from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from gewu.api.dependencies import DatabaseSession
from gewu.auth.errors import InvalidTokenError
from gewu.auth.settings import AuthSettings
from gewu.auth.tokens import Identity, verify_token


async def get_auth_settings(connection: HTTPConnection) -> AuthSettings:
    settings: AuthSettings = connection.app.state.auth_settings
    return settings


async def get_current_time() -> datetime:
    return datetime.now(UTC)


async def _get_optional_token(
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> str | None:
    return bearer.credentials if bearer else None


async def _require_token(token: Annotated[str | None, Depends(_get_optional_token)]) -> str:
    if token is None:
        raise InvalidTokenError
    return token


AppAuthSettings = Annotated[AuthSettings, Depends(get_auth_settings)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
# For a route that calls `verify_token` in a transaction of its own.
UnverifiedToken = Annotated[str, Depends(_require_token)]


def _require_identity(
    token: UnverifiedToken, session: DatabaseSession, settings: AppAuthSettings
) -> Identity:
    return verify_token(session, token, settings.auth_secret)


def _get_optional_identity(
    token: Annotated[str | None, Depends(_get_optional_token)],
    session: DatabaseSession,
    settings: AppAuthSettings,
) -> Identity | None:
    return None if token is None else verify_token(session, token, settings.auth_secret)


RequiredIdentity = Annotated[Identity, Depends(_require_identity)]
# None without a token. An invalid token is still a 401.
OptionalIdentity = Annotated[Identity | None, Depends(_get_optional_identity)]
