"""Creates and migrates the database that DATABASE_URL names."""

from pathlib import Path

import alembic.command
import psycopg
from alembic.config import Config
from psycopg import sql
from sqlalchemy.orm import Session

from gewu.database import CONNECT_TIMEOUT_SECONDS, build_database_url, open_session
from gewu.settings import Settings

ALEMBIC_CONFIG_PATH = Path(__file__).parents[3] / "alembic.ini"


def connect_to_database(settings: Settings, database_name: str | None) -> psycopg.Connection:
    """Connect in autocommit mode to `database_name` on the server of DATABASE_URL."""
    url = build_database_url(settings).set(drivername="postgresql", database=database_name)
    return psycopg.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def create_database_if_missing(settings: Settings) -> None:
    name = build_database_url(settings).database
    try:
        connect_to_database(settings, name).close()
    except psycopg.OperationalError:
        # libpq gives no SQLSTATE for a failed connection, so the catalog tells the cause.
        with connect_to_database(settings, "postgres") as connection:
            existing = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
            if not name or existing.fetchone():
                raise
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def migrate_database(settings: Settings) -> None:
    with open_session(settings) as session:
        alembic.command.upgrade(build_alembic_config(session), "head")


def build_alembic_config(session: Session) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"connection": session.connection()})
