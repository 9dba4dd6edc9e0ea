"""Aliases that give a route the caller's identity."""

from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from gewu.api.dependencies import DatabaseSession
from gewu.auth.errors import InvalidTokenError
from gewu.auth.settings import AuthSettings
from gewu.auth.tokens import Identity, check_revocation, decode_token


async def get_auth_settings(connection: HTTPConnection) -> AuthSettings:
    settings: AuthSettings = connection.app.state.auth_settings
    return settings


async def get_current_time() -> datetime:
    return datetime.now(UTC)


AppAuthSettings = Annotated[AuthSettings, Depends(get_auth_settings)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
_Bearer = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def _decode_identity(bearer: _Bearer, settings: AppAuthSettings) -> Identity:
    if bearer is None:
        raise InvalidTokenError
    return decode_token(bearer.credentials, settings.auth_secret)


# For a route that calls `check_revocation` in a transaction of its own.
PossiblyRevokedIdentity = Annotated[Identity, Depends(_decode_identity)]


def _require_identity(identity: PossiblyRevokedIdentity, session: DatabaseSession) -> Identity:
    check_revocation(session, identity)
    return identity


def _get_optional_identity(
    bearer: _Bearer, session: DatabaseSession, settings: AppAuthSettings
) -> Identity | None:
    if bearer is None:
        return None
    return _require_identity(decode_token(bearer.credentials, settings.auth_secret), session)


RequiredIdentity = Annotated[Identity, Depends(_require_identity)]
# None without a token. An invalid token is still a 401.
OptionalIdentity = Annotated[Identity | None, Depends(_get_optional_identity)]
