"""Bulk loading, as "Populating a Database" in PostgreSQL's manual advises."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager

from sqlalchemy import exists, select
from sqlalchemy.orm import Session
from sqlalchemy.schema import AddConstraint, DropConstraint

from gewu.database import Base

Row = tuple[object, ...]


def copy_rows(session: Session, table_name: str, column_names: str, rows: Iterable[Row]) -> None:
    cursor = session.connection().connection.cursor()
    with cursor.copy(f"COPY {table_name} ({column_names}) FROM STDIN") as copy:
        for row in rows:
            copy.write_row(row)


@contextmanager
def defer_foreign_keys(session: Session, *models: type[Base]) -> Iterator[None]:
    """Check the foreign keys of empty tables once after the block, instead of row by row.

    If the block raises, the transaction's rollback restores them.
    """
    constraints = [
        constraint
        for model in models
        if not session.scalar(select(exists().select_from(model)))
        for constraint in Base.metadata.tables[model.__tablename__].foreign_key_constraints
    ]
    for constraint in constraints:
        session.execute(DropConstraint(constraint))
    yield
    for constraint in constraints:
        session.execute(AddConstraint(constraint))
