from datetime import datetime

from sqlalchemy import Text, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from gewu.database import Base


class ContentImport(Base):
    """The last import. The table has at most one row."""

    __tablename__ = "content_imports"

    # Identifies the input files and the code that read them.
    fingerprint: Mapped[str] = mapped_column(primary_key=True)
    optional_source_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    imported_at: Mapped[datetime] = mapped_column(server_default=func.now())
