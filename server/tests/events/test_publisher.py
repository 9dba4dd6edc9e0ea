import asyncio
from queue import Queue
from uuid import uuid4

import pytest
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import sessionmaker

from gewu.events.publisher import NotificationPublisher
from gewu.notifications import UserNotification

TIMEOUT_SECONDS = 10
FIRST = UserNotification(kind="records_changed", user_id=uuid4())
SECOND = UserNotification(kind="records_changed", user_id=uuid4())


@pytest.fixture
def publish_groups(monkeypatch):
    """Enqueue each group after the previous one was sent, and return the batches that were sent."""

    async def publish_groups(*groups, error=None):
        sent_batches = Queue()

        def notify_users(session, batch):
            sent_batches.put(batch)
            if error:
                raise error

        monkeypatch.setattr("gewu.events.publisher.notify_users", notify_users)
        publisher = NotificationPublisher(sessionmaker())
        batches = []
        for group in groups:
            for notification in group:
                publisher.enqueue_notification(notification)
            batches.append(await asyncio.to_thread(sent_batches.get, timeout=TIMEOUT_SECONDS))
        await publisher.aclose()
        return batches

    return publish_groups


def test_simultaneous_notifications_share_a_transaction(publish_groups):
    assert asyncio.run(publish_groups([FIRST, SECOND])) == [[FIRST, SECOND]]


def test_sending_continues_after_a_database_error(publish_groups):
    batches = asyncio.run(publish_groups([FIRST], [SECOND], error=SQLAlchemyError()))

    assert batches == [[FIRST], [SECOND]]
