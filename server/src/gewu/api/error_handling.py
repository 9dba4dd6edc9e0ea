"""Gives every error response the body `{code, message}` in the request's language."""

import logging
from collections.abc import Mapping

import sqlalchemy.exc
from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from fastapi.responses import JSONResponse
from pydantic import ByteSize
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from gewu import errors
from gewu.api.validation_errors import convert_validation_error
from gewu.localization import negotiate_language
from gewu.schemas import Schema

logger = logging.getLogger(__name__)

_DATABASE_EXCEPTIONS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError)
_BODY_HEADERS = ("content-type", "content-length")
_ERRORS_BY_STATUS_CODE: dict[int, type[errors.ApiError]] = {
    401: errors.UnauthorizedError,
    404: errors.NotFoundError,
    405: errors.MethodNotAllowedError,
    416: errors.RangeNotSatisfiableError,
}


class ErrorResponse(Schema):
    code: str
    message: str


def install_error_handling(app: FastAPI) -> None:
    app.add_middleware(_ErrorBodyMiddleware)
    handled_types = (errors.ApiError, RequestValidationError, HTTPException, *_DATABASE_EXCEPTIONS)
    for exception_type in handled_types:
        app.add_exception_handler(exception_type, _handle_exception)


async def _handle_exception(connection: HTTPConnection, exception: Exception) -> JSONResponse:
    return _build_response(connection, _convert_exception(connection.scope, exception))


def _convert_exception(scope: Scope, exception: Exception) -> errors.ApiError:
    if isinstance(exception, errors.ApiError):
        return exception
    if isinstance(exception, RequestValidationError):
        return convert_validation_error(exception)
    if isinstance(exception, HTTPException):
        return _convert_status_code(scope, exception.status_code, exception.headers or {})
    logger.error("PostgreSQL is unavailable: %s", exception)
    return errors.DatabaseUnavailableError()


def _convert_status_code(
    scope: Scope, status_code: int, headers: Mapping[str, str]
) -> errors.ApiError:
    if status_code == errors.ContentTooLargeError.status_code:
        max_size = ByteSize(scope[MAX_BODY_SIZE_SCOPE_KEY]).human_readable(separator=" ")
        return errors.ContentTooLargeError(max_size=max_size)
    error = _ERRORS_BY_STATUS_CODE.get(status_code, errors.BadRequestError)()
    error.status_code = status_code
    error.headers |= {name: value for name, value in headers.items() if name not in _BODY_HEADERS}
    return error


def _build_response(connection: HTTPConnection, error: errors.ApiError) -> JSONResponse:
    language = negotiate_language(connection.headers.get("accept-language", ""))
    body = ErrorResponse(code=error.code, message=error.message.get_text(language))
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


class _ErrorBodyMiddleware:
    """Covers the errors that exception handlers cannot.

    Starlette's body limit and FileResponse send plain text without raising, and its handler
    for unexpected exceptions runs outside the CORS middleware.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        has_started = False
        is_replaced = False

        async def send_error(error: errors.ApiError) -> None:
            await _build_response(HTTPConnection(scope), error)(scope, receive, send)

        async def send_message(message: Message) -> None:
            nonlocal has_started, is_replaced
            if message["type"] == "http.response.start":
                has_started = True
                headers = Headers(raw=message["headers"])
                if message["status"] >= 400 and headers.get("content-type") != "application/json":
                    is_replaced = True
                    await send_error(_convert_status_code(scope, message["status"], headers))
            if not is_replaced:
                await send(message)

        try:
            await self.app(scope, receive, send_message)
        except Exception:
            if not has_started:
                await send_error(errors.ApiError())
            raise
