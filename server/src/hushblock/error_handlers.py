"""Converts every failure to an `ErrorResponse`."""

import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from hushblock.errors import ApiError, BodyTooLargeError, InvalidFieldsError
from hushblock.validation_messages import format_validation_message

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELDS = 50
DATABASE_ERRORS = (DBAPIError, PoolTimeoutError, OSError)
UNAVAILABLE_SQLSTATE_CLASSES = (
    "08",  # Connection exception
    "28",  # Invalid authorization
    "3D",  # Missing database
    "40",  # Deadlock or serialization failure
    "53",  # Insufficient resources
    "57",  # Shutdown or cancellation
)

# With "model" instead of a reference, FastAPI would give errors the media type of a CSV or
# event-stream route.
ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}}
ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"description": "The request was refused.", "content": ERROR_CONTENT},
    "5XX": {"description": "The server failed. Retry later.", "content": ERROR_CONTENT},
}


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    for error_type in DATABASE_ERRORS:
        app.exception_handler(error_type)(handle_database_error)
    app.exception_handler(Exception)(handle_unexpected_error)


async def handle_api_error(_request: Request, error: ApiError) -> Response:
    return error.to_response()


async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    fields = {}
    for details in error.errors()[:MAX_REPORTED_FIELDS]:
        source, *path = details["loc"]
        is_field_error = path and details["type"] != "json_invalid"
        field_path = ".".join(map(str, path)) if is_field_error else source
        fields[field_path] = format_validation_message(details)
    return InvalidFieldsError(fields).to_response()


async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
    if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return BodyTooLargeError().to_response()
    code = HTTPStatus(error.status_code).name.lower()
    return ApiError(error.status_code, code, error.detail, headers=error.headers).to_response()


async def handle_database_error(_request: Request, error: Exception) -> Response:
    if not is_database_unavailable(error):
        raise error
    logger.error("The database is unavailable", exc_info=error)
    return ApiError(
        HTTPStatus.SERVICE_UNAVAILABLE,
        "service_unavailable",
        "Hushblock is unavailable right now. Try again in a moment.",
    ).to_response()


async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
    return ApiError(
        HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "Something went wrong. Try again."
    ).to_response()


def is_database_unavailable(error: Exception) -> bool:
    # The other types come from the pool or from the socket.
    if not isinstance(error, DBAPIError) or error.connection_invalidated:
        return True
    sqlstate = getattr(error.orig, "sqlstate", None) or ""
    return sqlstate.startswith(UNAVAILABLE_SQLSTATE_CLASSES)
