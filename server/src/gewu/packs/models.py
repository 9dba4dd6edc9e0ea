from datetime import datetime

from sqlalchemy import BigInteger, Text, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from gewu.catalogue.models import KeyText
from gewu.database import Base

# These tables have no foreign key to `dictionaries`. So an editor's open transaction never blocks
# a build, and a dictionary that is deleted and added again never reuses a version.


class Pack(Base):
    """One immutable build of a dictionary. The highest version is the current one."""

    __tablename__ = "packs"

    dictionary_id: Mapped[str] = mapped_column(KeyText, primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    format_version: Mapped[int]
    entry_count: Mapped[int]
    size_bytes: Mapped[int]
    # SHA-256 of the file.
    checksum: Mapped[str]
    # SHA-256 of everything that the file is built from, except the version.
    content_checksum: Mapped[str]
    source_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    built_at: Mapped[datetime] = mapped_column(server_default=func.now())


class PackBuildRequest(Base):
    """Marks a dictionary as changed by one transaction.

    A build deletes only the requests in its snapshot, so a change made meanwhile is not lost.
    """

    __tablename__ = "pack_build_requests"

    dictionary_id: Mapped[str] = mapped_column(KeyText, primary_key=True)
    transaction_id: Mapped[int] = mapped_column(
        BigInteger, primary_key=True, server_default=func.txid_current()
    )


class PackBuildFailure(Base):
    """Why the last build of a dictionary failed. A successful build deletes the row."""

    __tablename__ = "pack_build_failures"

    dictionary_id: Mapped[str] = mapped_column(KeyText, primary_key=True)
    message: Mapped[str]
    failed_at: Mapped[datetime] = mapped_column(server_default=func.now())
