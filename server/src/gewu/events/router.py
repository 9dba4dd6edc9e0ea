import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg
import sqlalchemy.exc
from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from gewu.api.dependencies import SessionFactory
from gewu.api.transactions import run_transaction
from gewu.auth.dependencies import AppAuthSettings
from gewu.auth.errors import InvalidTokenError
from gewu.auth.tokens import check_revocation, decode_token
from gewu.events.hub import EventHub, Subscription
from gewu.events.publisher import NotificationPublisher
from gewu.schemas import Schema

FIRST_MESSAGE_TIMEOUT_SECONDS = 10
INVALID_TOKEN_CLOSE_CODE = 4401
CLOSE_CODES_BY_EVENT = {
    "revoked": INVALID_TOKEN_CLOSE_CODE,
    "unavailable": status.WS_1013_TRY_AGAIN_LATER,
}


class SubscribeMessage(Schema):
    token: str | None


@asynccontextmanager
async def _manage_resources(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_hub = EventHub(app.state.settings)
    app.state.notification_publisher = NotificationPublisher(app.state.session_factory)
    yield
    await app.state.notification_publisher.aclose()
    await app.state.event_hub.aclose()


router = APIRouter(tags=["events"], lifespan=_manage_resources)


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, session_factory: SessionFactory, settings: AppAuthSettings
) -> None:
    """Receive `{token}`, and then send `{type}`: "ready" once, and "sync" or "content".

    The token is in a message because proxies log URLs. With a null token there is no "sync".
    """
    hub: EventHub = websocket.app.state.event_hub
    await websocket.accept()
    try:
        identity = None
        if token := await _receive_token(websocket):
            identity = decode_token(token, settings.auth_secret)
            await run_transaction(session_factory, check_revocation, identity)
        async with hub.subscribe(identity) as subscription, asyncio.TaskGroup() as tasks:
            tasks.create_task(_send_events(websocket, subscription))
            while True:
                await _receive_text(websocket)
    except* WebSocketDisconnect:
        pass
    except* InvalidTokenError:
        await websocket.close(INVALID_TOKEN_CLOSE_CODE)
    except* (TimeoutError, ValidationError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* (psycopg.OperationalError, sqlalchemy.exc.OperationalError):
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _receive_token(websocket: WebSocket) -> str | None:
    async with asyncio.timeout(FIRST_MESSAGE_TIMEOUT_SECONDS):
        return SubscribeMessage.model_validate_json(await _receive_text(websocket)).token


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next message, or "" if it is binary. Raise WebSocketDisconnect at the end."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def _send_events(websocket: WebSocket, subscription: Subscription) -> None:
    await websocket.send_json({"type": "ready"})
    while (event := await subscription.wait_for_event()) not in CLOSE_CODES_BY_EVENT:
        await websocket.send_json({"type": event})
    await websocket.close(CLOSE_CODES_BY_EVENT[event])
