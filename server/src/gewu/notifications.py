"""The PostgreSQL notifications that carry changes to every API process."""

from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.orm import Session

from gewu.schemas import Schema

# Triggers on the published tables notify this channel.
CONTENT_CHANNEL = "content_changes"
USER_CHANNEL = "user_changes"

_NOTIFY_USER_CHANNEL = select(
    func.pg_notify(USER_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


class UserNotification(Schema):
    kind: Literal["records_changed", "signed_out", "account_deleted"]
    user_id: UUID
    # The device that changed the records or signed out.
    token_id: UUID | None = None


def notify_users(session: Session, notifications: list[UserNotification]) -> None:
    """Send `notifications` when the transaction of `session` commits."""
    payloads = [notification.model_dump_json() for notification in notifications]
    session.execute(_NOTIFY_USER_CHANNEL, {"payloads": payloads})
