from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from gewu.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # No record of this user has a later `synced_at`.
    last_synced_at: Mapped[datetime] = mapped_column(server_default=func.now())


class DeletedUser(Base):
    """The random id of a deleted account, whose devices must erase their copies of its data.

    A missing `User` row does not prove a deletion: a restored backup lacks newer accounts too.
    """

    __tablename__ = "deleted_users"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class AccessToken(Base):
    """One signed-in device. A bearer token is valid only while its row exists."""

    __tablename__ = "access_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """The latest code of an address, and the counters that limit guessing."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    # NULL before the first code has been sent, and after a code has been used.
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    resend_allowed_at: Mapped[datetime]
    # Counts wrong guesses across codes.
    failure_count: Mapped[int] = mapped_column(default=0)
    failure_window_ends_at: Mapped[datetime]
