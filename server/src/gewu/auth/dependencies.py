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

_read_bearer_header = HTTPBearer(auto_error=False)


async def get_auth_settings(connection: HTTPConnection) -> AuthSettings:
    settings: AuthSettings = connection.app.state.auth_settings
    return settings


async def get_current_time() -> datetime:
    return datetime.now(UTC)


AppAuthSettings = Annotated[AuthSettings, Depends(get_auth_settings)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]


def _get_optional_identity(
    session: DatabaseSession,
    settings: AppAuthSettings,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(_read_bearer_header)],
) -> Identity | None:
    return verify_token(session, bearer.credentials, settings.auth_secret) if bearer else None


# None without a token. An invalid token is still a 401.
OptionalIdentity = Annotated[Identity | None, Depends(_get_optional_identity)]


async def _require_identity(identity: OptionalIdentity) -> Identity:
    if identity is None:
        raise InvalidTokenError
    return identity


RequiredIdentity = Annotated[Identity, Depends(_require_identity)]
