from io import StringIO

import alembic.command
from sqlalchemy import func, inspect, select

from gewu.database import build_database_url, open_session
from gewu.provisioning.database import (
    build_alembic_config,
    connect_to_database,
    create_database_if_missing,
)


def test_the_migrations_match_the_models(session):
    config = build_alembic_config(session)
    config.stdout = StringIO()

    alembic.command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


def test_a_full_downgrade_drops_every_table(session):
    alembic.command.downgrade(build_alembic_config(session), "base")

    assert inspect(session.connection()).get_table_names() == ["alembic_version"]


def test_a_missing_database_is_created(committing_settings):
    name = build_database_url(committing_settings).database
    with connect_to_database(committing_settings, "postgres") as connection:
        connection.execute(f"DROP DATABASE {name}")

    create_database_if_missing(committing_settings)

    with open_session(committing_settings) as session:
        assert session.scalar(select(func.current_database())) == name
