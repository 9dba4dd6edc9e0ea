"""Short transactions for `async` routes, which must not hold a connection while they wait."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar, TypeVarTuple

from sqlalchemy.orm import Session, sessionmaker

# Under a backlog, more threads only contend for the GIL. The pool keeps a connection for each.
TRANSACTION_THREAD_COUNT = 5

_executor = ThreadPoolExecutor(TRANSACTION_THREAD_COUNT, thread_name_prefix="transaction")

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

    return await asyncio.get_running_loop().run_in_executor(_executor, run_operation)
