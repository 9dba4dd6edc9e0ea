"""Alembic's entry point. It migrates DATABASE_URL, or the connection that its caller passes."""

import importlib

from alembic import context
from sqlalchemy import Connection

from gewu.database import Base, open_session
from gewu.settings import Settings

MODEL_MODULES = [
    "gewu.auth.models",
    "gewu.books.models",
    "gewu.catalogue.models",
    "gewu.daily.models",
    "gewu.editing.models",
    "gewu.feedback.models",
    "gewu.loading.models",
    "gewu.packs.models",
    "gewu.sync.models",
]


def run_migrations(connection: Connection) -> None:
    for module_name in MODEL_MODULES:
        importlib.import_module(module_name)
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with open_session(Settings()) as session:
        run_migrations(session.connection())
