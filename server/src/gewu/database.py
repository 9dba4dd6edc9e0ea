"""The SQLAlchemy engine, sessions and declarative base."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from itertools import chain
from typing import TypeVarTuple

from sqlalchemy import URL, DateTime, Engine, MetaData, Row, Select, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, Session, registry

from gewu.settings import Settings

POOL_SIZE = 15
CONNECT_TIMEOUT_SECONDS = 3
STREAM_BATCH_SIZE = 5000

ColumnTs = TypeVarTuple("ColumnTs")

NAMING_CONVENTION = {
    "pk": "%(table_name)s_pkey",
    "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
    "uq": "%(table_name)s_%(column_0_N_name)s_key",
    "ix": "%(table_name)s_%(column_0_N_name)s_idx",
    "ck": "%(table_name)s_%(constraint_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={str: Text, datetime: DateTime(timezone=True)},
    )


def build_database_url(settings: Settings) -> URL:
    return make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> Engine:
    return create_engine(
        build_database_url(settings),
        pool_size=POOL_SIZE,
        # An overflow connection is closed after use, so a backlog would reconnect continually.
        max_overflow=0,
        pool_pre_ping=True,
        # Parameters hold users' text, which must stay out of logged exceptions.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


@contextmanager
def open_session(settings: Settings) -> Iterator[Session]:
    """Yield a session for one command or maintenance task, and commit it on success."""
    engine = create_database_engine(settings)
    try:
        with Session(engine) as session:
            yield session
            session.commit()
    finally:
        engine.dispose()


def stream_rows(session: Session, statement: Select[*ColumnTs]) -> Iterator[Row[*ColumnTs]]:
    """Read a large result in batches, without the ORM's cost for each row."""
    result = session.connection().execute(statement.execution_options(yield_per=STREAM_BATCH_SIZE))
    return chain.from_iterable(result.partitions())
