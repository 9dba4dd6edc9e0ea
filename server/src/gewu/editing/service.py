from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from gewu.database import Base
from gewu.editing.models import EditorChange


@contextmanager
def suspend_edit_tracking(session: Session) -> Iterator[None]:
    """Keep the triggers from recording the block's writes, in one transaction, as an editor's."""
    session.execute(text("SET LOCAL gewu.edit_tracking = off"))
    yield
    session.flush()
    session.execute(text("SET LOCAL gewu.edit_tracking = on"))


def get_edited_ids(session: Session, model: type[Base]) -> set[str]:
    """Return the ids of the rows of `model` that no automated write may change or recreate."""
    query = select(EditorChange.row_id).where(EditorChange.table_name == model.__tablename__)
    return set(session.scalars(query))
