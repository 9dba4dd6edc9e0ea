"""The PostgreSQL notifications that carry changes to every API process."""

from typing import Literal
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from gewu.schemas import Schema

# Triggers on the published tables notify this channel.
CONTENT_CHANNEL = "content_changes"
USER_CHANNEL = "user_changes"

_NOTIFY_USER_CHANNEL = select(func.pg_notify(USER_CHANNEL, bindparam("payload")))


class UserNotification(Schema):
    kind: Literal["records_changed", "signed_out", "account_deleted"]
    user_id: UUID
    # The device that changed the records or signed out.
    token_id: UUID | None = None


def notify_user(session: Session, notification: UserNotification) -> None:
    """Send `notification` when the transaction of `session` commits."""
    session.connection().execute(_NOTIFY_USER_CHANNEL, {"payload": notification.model_dump_json()})
