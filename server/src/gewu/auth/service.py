"""Sign-in, sign-out and account deletion."""

from datetime import datetime
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gewu.auth import schemas
from gewu.auth.models import AccessToken, DeletedUser, SignInCode, User
from gewu.auth.tokens import Identity, issue_token
from gewu.notifications import UserNotification, notify_users


def sign_in(
    session: Session, email: str, secret: SecretStr, now: datetime
) -> schemas.VerifyResponse:
    """Issue a token for the account of the verified `email`, which is created if it is new."""
    session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    user = session.scalars(select(User).where(User.email == email)).one()
    token = issue_token(session, user.id, secret, now)
    return schemas.VerifyResponse(token=token, user=schemas.User.model_validate(user))


def sign_out(session: Session, identity: Identity) -> None:
    session.execute(delete(AccessToken).where(AccessToken.id == identity.token_id))
    notification = UserNotification(
        kind="signed_out", user_id=identity.user_id, token_id=identity.token_id
    )
    notify_users(session, [notification])


def delete_account(session: Session, user_id: UUID) -> None:
    """Delete the user. Foreign keys delete their tokens and records, and unlink their feedback."""
    email = select(User.email).where(User.id == user_id).scalar_subquery()
    session.execute(delete(SignInCode).where(SignInCode.email == email))
    session.execute(delete(User).where(User.id == user_id))
    session.execute(insert(DeletedUser).values(id=user_id).on_conflict_do_nothing())
    notify_users(session, [UserNotification(kind="account_deleted", user_id=user_id)])
