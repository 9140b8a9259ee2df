"""Errors that reach a client, and the handlers that turn them into `ErrorResponse`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from roadcase.enums import RejectionReason
from roadcase.wire import WireModel

RETRY_HEADERS = {"Retry-After": "1"}

logger = logging.getLogger(__name__)


class ErrorResponse(WireModel):
    code: str
    message: str


class ApiError(Exception):
    """Ends a request with `status_code` and an `ErrorResponse`."""

    def __init__(
        self, status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.headers = headers


class OperationRejectedError(Exception):
    """Rolls back one operation of a push. The other operations still apply."""

    def __init__(self, reason: RejectionReason) -> None:
        super().__init__(reason)
        self.reason = reason


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route that can end with `status_codes`."""
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(ApiError(error.status_code, code, error.detail, error.headers))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        message = f"{location}: {first_error['msg']}"
        return build_error_response(ApiError(422, "invalid_request", message))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("Returning 503: %s", getattr(error, "orig", error))
        message = "The database is busy or unreachable. Retry the request."
        return build_error_response(ApiError(503, "database_unavailable", message, RETRY_HEADERS))
