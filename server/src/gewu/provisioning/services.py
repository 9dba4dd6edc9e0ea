"""Checks that PostgreSQL and Redis accept connections, and explains a refusal."""

import psycopg
import redis

from gewu.broker import REDIS_TIMEOUT_SECONDS
from gewu.provisioning.database import create_database_if_missing
from gewu.provisioning.errors import ProvisioningError
from gewu.settings import Settings

_DATABASE_URL_HINT = "DATABASE_URL=postgresql://USER:PASSWORD@localhost:5432/gewu"
_REDIS_URL_HINT = "REDIS_URL=redis://:PASSWORD@localhost:6379/0"

# libpq reports the cause of a failed connection only as text.
_POSTGRESQL_PROBLEMS = {
    "password": "PostgreSQL refused the password, or needs one.",
    'role "': "PostgreSQL has no such role. Create it with `createuser --createdb ROLE`.",
    "permission denied": "The PostgreSQL role may not create or open the database.",
}
_POSTGRESQL_UNREACHABLE = "PostgreSQL is not reachable. Start it."


def prepare_postgresql(settings: Settings) -> None:
    """Connect to the database, creating it if it is missing."""
    try:
        create_database_if_missing(settings)
    except psycopg.Error as error:
        problem = describe_postgresql_problem(str(error))
        raise _build_error(problem, error, _DATABASE_URL_HINT) from error


def describe_postgresql_problem(error_message: str) -> str:
    problems = (text for marker, text in _POSTGRESQL_PROBLEMS.items() if marker in error_message)
    return next(problems, _POSTGRESQL_UNREACHABLE)


def check_redis(settings: Settings) -> None:
    try:
        with redis.Redis.from_url(
            str(settings.redis_url), socket_timeout=REDIS_TIMEOUT_SECONDS
        ) as client:
            client.ping()
    except redis.AuthenticationError as error:
        problem = "Redis refused the password, or needs one."
        raise _build_error(problem, error, _REDIS_URL_HINT) from error
    except redis.RedisError as error:
        raise _build_error("Redis is not reachable. Start it.", error, _REDIS_URL_HINT) from error


def _build_error(problem: str, cause: Exception, setting_hint: str) -> ProvisioningError:
    detail = str(cause).partition("\n")[0]
    return ProvisioningError(
        f"{problem}\n  {detail}\n"
        f"To use another address, user or password, add this line to .env:\n  {setting_hint}"
    )
