"""Aliases that inject the application's shared resources into a route."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session, sessionmaker

from gewu.inference.client import InferenceClient
from gewu.localization import Language, negotiate_language
from gewu.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_inference_client(connection: HTTPConnection) -> InferenceClient:
    inference_client: InferenceClient = connection.app.state.inference_client
    return inference_client


async def get_session_factory(connection: HTTPConnection) -> sessionmaker[Session]:
    session_factory: sessionmaker[Session] = connection.app.state.session_factory
    return session_factory


async def get_request_language(connection: HTTPConnection) -> Language:
    return negotiate_language(connection.headers.get("accept-language", ""))


RequestLanguage = Annotated[Language, Depends(get_request_language)]
AppSettings = Annotated[Settings, Depends(get_settings)]
Inference = Annotated[InferenceClient, Depends(get_inference_client)]
# For `run_transaction`, in a route that must not hold a connection while it waits.
SessionFactory = Annotated[sessionmaker[Session], Depends(get_session_factory)]


async def _limit_open_sessions(connection: HTTPConnection) -> AsyncIterator[None]:
    # Excess requests wait here, on the event loop. Waiting in the connection pool, they would
    # occupy every thread and deadlock with the requests that hold a connection and need a thread.
    async with connection.app.state.session_semaphore:
        yield


def _get_session(
    session_factory: SessionFactory,
    _: Annotated[None, Depends(_limit_open_sessions, scope="function")],
) -> Iterator[Session]:
    with session_factory() as session:
        yield session
        session.commit()


# The "function" scope commits before the response starts, so a failed commit is reported.
DatabaseSession = Annotated[Session, Depends(_get_session, scope="function")]
