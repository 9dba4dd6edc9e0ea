"""Short transactions for `async` routes, which must not hold a connection while they wait."""

from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session, sessionmaker

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


async def run_transaction(
    session_factory: sessionmaker[Session],
    operation: Callable[[Session, *Arguments], Result],
    *arguments: *Arguments,
) -> Result:
    """Call `operation(session, *arguments)` in a thread, and commit unless it raises."""

    def run_operation() -> Result:
        with session_factory.begin() as session:
            return operation(session, *arguments)

    return await run_in_threadpool(run_operation)
