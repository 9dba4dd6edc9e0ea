"""Sends frequent notifications in batches, apart from the writes that they announce.

A transaction with NOTIFY holds a cluster-wide lock while it commits. If it has also written rows,
that includes an fsync, which would limit all API processes together to one push for each fsync.
"""

import asyncio
import logging

from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session, sessionmaker

from gewu.api.transactions import run_transaction
from gewu.notifications import UserNotification, notify_users

logger = logging.getLogger(__name__)

BATCH_DELAY_SECONDS = 0.1


class NotificationPublisher:
    def __init__(self, session_factory: sessionmaker[Session]) -> None:
        self._session_factory = session_factory
        self._queue: asyncio.Queue[UserNotification] = asyncio.Queue()
        self._sender = asyncio.create_task(self._send_batches())

    def enqueue_notification(self, notification: UserNotification) -> None:
        self._queue.put_nowait(notification)

    async def aclose(self) -> None:
        self._sender.cancel()
        await asyncio.wait([self._sender])

    async def _send_batches(self) -> None:
        while True:
            batch = [await self._queue.get()]
            await asyncio.sleep(BATCH_DELAY_SECONDS)
            while not self._queue.empty():
                batch.append(self._queue.get_nowait())
            try:
                await run_transaction(self._session_factory, notify_users, batch)
            except SQLAlchemyError as error:
                # The records are stored, so the other devices get them at their next sync.
                logger.error("Sending %d notifications failed: %s", len(batch), error)
