"""Assembles the HTTP API."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy.orm import sessionmaker

from gewu.api.access_log import redact_query_strings
from gewu.api.error_handling import ErrorResponse, install_error_handling
from gewu.api.rate_limits import RateLimiter
from gewu.api.transactions import TRANSACTION_THREAD_COUNT
from gewu.auth.router import router as auth_router
from gewu.books.router import router as books_router
from gewu.catalogue.router import router as catalogue_router
from gewu.daily.router import router as daily_router
from gewu.database import POOL_SIZE, create_database_engine
from gewu.events.router import router as events_router
from gewu.feedback.router import router as feedback_router
from gewu.health.router import router as health_router
from gewu.inference.client import CeleryInferenceClient
from gewu.packs.router import router as packs_router
from gewu.recognition.router import router as recognition_router
from gewu.settings import Settings
from gewu.speech.router import router as speech_router
from gewu.suggestions.router import router as suggestions_router
from gewu.sync.router import router as sync_router
from gewu.translation.router import router as translation_router

ROUTERS = [
    health_router,
    catalogue_router,
    packs_router,
    books_router,
    daily_router,
    auth_router,
    sync_router,
    events_router,
    feedback_router,
    translation_router,
    suggestions_router,
    recognition_router,
    speech_router,
]

# A route that accepts more sets its own `max_body_size`.
DEFAULT_MAX_BODY_BYTES = 64 * 1024


def create_api() -> FastAPI:
    """Return the routes without settings, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Gewu",
        version=version("gewu"),
        lifespan=_manage_resources,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The server failed; try again."},
        },
    )
    install_error_handling(app)
    for router in ROUTERS:
        app.include_router(router, max_body_size=DEFAULT_MAX_BODY_BYTES)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    """Return the application. `settings` defaults to the environment's."""
    settings = settings or Settings()
    app = create_api()
    app.state.settings = settings
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Range", "Date", "ETag", "Retry-After"],
    )
    redact_query_strings()
    return app


@asynccontextmanager
async def _manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    database_engine = create_database_engine(settings)
    inference_client = CeleryInferenceClient(settings)
    app.state.session_factory = sessionmaker(database_engine)
    app.state.session_semaphore = asyncio.Semaphore(POOL_SIZE - TRANSACTION_THREAD_COUNT)
    app.state.rate_limiter = RateLimiter(settings)
    app.state.inference_client = inference_client
    yield
    await inference_client.aclose()
    database_engine.dispose()
