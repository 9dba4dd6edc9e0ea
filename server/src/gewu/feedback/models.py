from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from gewu.auth.models import User
from gewu.database import Base

FeedbackCategory = Literal["bug", "content", "idea"]


class Feedback(Base):
    __tablename__ = "feedback"
    __table_args__ = (
        CheckConstraint("category IN ('bug', 'content', 'idea')", name="category_is_known"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    category: Mapped[FeedbackCategory] = mapped_column(Text)
    text: Mapped[str]
    # The entry that a content report concerns.
    headword: Mapped[str | None]
    # Relative to DATA_DIRECTORY. No route serves the file.
    screenshot_path: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
