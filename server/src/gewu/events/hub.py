"""Passes PostgreSQL's notifications to the WebSockets of this process."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Literal
from uuid import UUID

import psycopg

from gewu.auth.tokens import Identity
from gewu.database import CONNECT_TIMEOUT_SECONDS
from gewu.notifications import CONTENT_CHANNEL, USER_CHANNEL, UserNotification
from gewu.settings import Settings

logger = logging.getLogger(__name__)

Event = Literal["sync", "content", "revoked", "unavailable"]


class Subscription:
    """The undelivered events of one WebSocket: at most one of each, however slow the client is."""

    def __init__(self, identity: Identity | None) -> None:
        self.user_id = identity.user_id if identity else None
        self.token_id = identity.token_id if identity else None
        self._events: list[Event] = []
        self._event_count = asyncio.Semaphore(0)

    def add_event(self, event: Event) -> None:
        if event not in self._events:
            self._events.append(event)
            self._event_count.release()

    async def wait_for_event(self) -> Event:
        await self._event_count.acquire()
        return self._events.pop(0)


class EventHub:
    """Holds one LISTEN connection, which a subscriber opens if it is not open.

    When that connection fails, all subscribers get "unavailable", as they may miss events.
    """

    def __init__(self, settings: Settings) -> None:
        self._database_url = str(settings.database_url)
        self._subscriptions_by_user_id: dict[UUID | None, set[Subscription]] = {}
        self._listener: asyncio.Task[None] | None = None
        self._connect_lock = asyncio.Lock()

    @asynccontextmanager
    async def subscribe(self, identity: Identity | None) -> AsyncIterator[Subscription]:
        """Yield a subscription that receives every later notification for `identity`."""
        await self._start_listening()
        subscription = Subscription(identity)
        user_subscriptions = self._subscriptions_by_user_id.setdefault(subscription.user_id, set())
        user_subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            user_subscriptions.remove(subscription)
            if not user_subscriptions:
                del self._subscriptions_by_user_id[subscription.user_id]

    async def aclose(self) -> None:
        if self._listener:
            self._listener.cancel()
            await asyncio.wait([self._listener])

    async def _start_listening(self) -> None:
        async with self._connect_lock:
            if self._listener and not self._listener.done():
                return
            connection = await psycopg.AsyncConnection.connect(
                self._database_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
            )
            await connection.execute(f"LISTEN {CONTENT_CHANNEL}; LISTEN {USER_CHANNEL}")
            self._listener = asyncio.create_task(self._dispatch_notifications(connection))

    async def _dispatch_notifications(self, connection: psycopg.AsyncConnection) -> None:
        try:
            async with connection:
                async for message in connection.notifies():
                    if message.channel == CONTENT_CHANNEL:
                        self._broadcast_event("content")
                    else:
                        self._notify_devices(UserNotification.model_validate_json(message.payload))
        except psycopg.OperationalError as error:
            logger.error("The LISTEN connection failed: %s", error)
        finally:
            self._broadcast_event("unavailable")

    def _broadcast_event(self, event: Event) -> None:
        for subscriptions in self._subscriptions_by_user_id.values():
            for subscription in subscriptions:
                subscription.add_event(event)

    def _notify_devices(self, notification: UserNotification) -> None:
        for subscription in self._subscriptions_by_user_id.get(notification.user_id, ()):
            is_sender = subscription.token_id == notification.token_id
            match notification.kind:
                case "records_changed" if not is_sender:
                    subscription.add_event("sync")
                case "signed_out" if is_sender:
                    subscription.add_event("revoked")
                case "account_deleted":
                    subscription.add_event("revoked")
