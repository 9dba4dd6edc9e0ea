from sqlalchemy.orm import Mapped, mapped_column

from gewu.database import Base


class EditorChange(Base):
    """A row that an editor inserted, updated or deleted, as recorded by a trigger.

    A change to a sense or an example counts for its entry, and one to a book item for its book.
    """

    __tablename__ = "editor_changes"

    table_name: Mapped[str] = mapped_column(primary_key=True)
    row_id: Mapped[str] = mapped_column(primary_key=True)
