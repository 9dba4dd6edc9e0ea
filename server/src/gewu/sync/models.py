from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gewu.auth.models import User
from gewu.catalogue.models import KeyText
from gewu.database import Base


class SyncRecord(Base):
    """The winning version of one record. All collections share the table, and so one cursor."""

    __tablename__ = "sync_records"
    __table_args__ = (Index(None, "user_id", "synced_at", unique=True),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    # "<field of schemas.RecordSet>/<Record.key>", such as "preferences/fieldOrder".
    key: Mapped[str] = mapped_column(KeyText, primary_key=True)
    # The record as the API returns it.
    content: Mapped[JsonValue] = mapped_column(JSONB, nullable=False)
    # When the user made the edit. It decides conflicts.
    updated_at: Mapped[datetime]
    # When the server stored the edit. It increases strictly, in commit order, for each user.
    synced_at: Mapped[datetime]
