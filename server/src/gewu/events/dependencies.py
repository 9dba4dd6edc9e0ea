from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from gewu.events.publisher import NotificationPublisher


async def _get_publisher(connection: HTTPConnection) -> NotificationPublisher:
    publisher: NotificationPublisher = connection.app.state.notification_publisher
    return publisher


Publisher = Annotated[NotificationPublisher, Depends(_get_publisher)]
