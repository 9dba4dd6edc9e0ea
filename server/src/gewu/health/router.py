import asyncio

from fastapi import APIRouter, Depends
from sqlalchemy import select
from sqlalchemy.orm import Session

from gewu.api.dependencies import Inference, SessionFactory
from gewu.api.transactions import run_transaction
from gewu.errors import DatabaseUnavailableError
from gewu.health.schemas import Health
from gewu.inference.errors import InferenceUnavailableError
from gewu.queues import INFERENCE_QUEUES

DATABASE_TIMEOUT_SECONDS = 3

router = APIRouter(tags=["health"])


def _ping_database(session: Session) -> None:
    session.execute(select(1))


async def _check_database(session_factory: SessionFactory) -> None:
    # psycopg has no read timeout, so a query to an unresponsive server would wait indefinitely.
    try:
        async with asyncio.timeout(DATABASE_TIMEOUT_SECONDS):
            await run_transaction(session_factory, _ping_database)
    except TimeoutError as error:
        raise DatabaseUnavailableError from error


@router.get("/health", dependencies=[Depends(_check_database)])
async def get_health(inference: Inference) -> Health:
    """Report the state of the database, the broker and the inference engines."""
    try:
        names_by_queue = await inference.get_engine_names()
    except InferenceUnavailableError:
        return Health(status="degraded", database="ok", broker="unavailable", engines={})
    has_all_workers = all(queue in names_by_queue for queue in INFERENCE_QUEUES)
    return Health(
        status="ok" if has_all_workers else "degraded",
        database="ok",
        broker="ok",
        engines={job: name for names in names_by_queue.values() for job, name in names.items()},
    )
