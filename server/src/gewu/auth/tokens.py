"""Bearer tokens: signed JWTs, each with a row whose deletion revokes it."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from gewu.auth.errors import AccountDeletedError, InvalidTokenError
from gewu.auth.models import AccessToken, DeletedUser

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=180)

_SELECT_TOKEN_ID = select(AccessToken.id).where(AccessToken.id == bindparam("token_id"))


@dataclass(frozen=True)
class Identity:
    user_id: UUID
    token_id: UUID


def issue_token(session: Session, user_id: UUID, secret: SecretStr, now: datetime) -> str:
    session.execute(
        delete(AccessToken).where(AccessToken.user_id == user_id, AccessToken.expires_at < now)
    )
    row = AccessToken(id=uuid4(), user_id=user_id, expires_at=now + TOKEN_LIFETIME)
    session.add(row)
    claims = {"sub": str(user_id), "jti": str(row.id), "exp": row.expires_at}
    return jwt.encode(claims, _load_key(secret), ALGORITHM)


def decode_token(token: str, secret: SecretStr) -> Identity:
    """Raise InvalidTokenError if `token` is forged or expired. It may still be revoked."""
    try:
        claims = jwt.decode(
            token, _load_key(secret), [ALGORITHM], options={"require": ["exp", "jti", "sub"]}
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return Identity(user_id=UUID(claims["sub"]), token_id=UUID(claims["jti"]))


def check_revocation(session: Session, identity: Identity) -> None:
    """Raise InvalidTokenError after sign-out, and AccountDeletedError after account deletion."""
    if session.connection().scalar(_SELECT_TOKEN_ID, {"token_id": identity.token_id}) is None:
        is_deleted = session.get(DeletedUser, identity.user_id) is not None
        raise AccountDeletedError if is_deleted else InvalidTokenError


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)
