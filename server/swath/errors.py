"""The one error type of the API, and the handlers that give every failure the same JSON shape."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException

from swath.database import DatabaseConnectionError, is_transient_database_error
from swath.schemas import Schema

MAX_REPORTED_FIELD_COUNT = 20
HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "request_too_large"}

logger = logging.getLogger(__name__)


class ErrorResponse(Schema):
    code: str
    message: str
    # Maps the dotted camelCase path of each invalid field to the reason.
    fields: dict[str, str] | None = None


class ApiError(Exception):
    """A refusal. `code` is stable and selects the app's text; `message` is for developers."""

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = ErrorResponse(code=code, message=message, fields=fields)
        self.headers = headers

    def build_response(self) -> JSONResponse:
        return JSONResponse(self.body.model_dump(exclude_none=True), self.status_code, self.headers)


def build_not_found_error(resource_name: str) -> ApiError:
    """Return the error for a row that is absent or outside the caller's scope."""
    return ApiError(404, "not_found", f"{resource_name} not found.")


def build_validation_error(fields: dict[str, str]) -> ApiError:
    return ApiError(422, "validation_failed", "The request has invalid fields.", fields=fields)


def get_field_path(location: tuple[int | str, ...]) -> str:
    """Join a Pydantic error location without its leading `body`, `query` or `path`."""
    return ".".join(str(part) for part in location[1:] or location)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        details = error.errors()[:MAX_REPORTED_FIELD_COUNT]
        fields = {get_field_path(detail["loc"]): detail["msg"] for detail in details}
        return build_validation_error(fields).build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, "bad_request")
        message = HTTPStatus(error.status_code).phrase
        return ApiError(error.status_code, code, message, headers=error.headers).build_response()

    @app.exception_handler(ConnectionError)
    @app.exception_handler(DatabaseConnectionError)
    @app.exception_handler(SQLAlchemyError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        if not is_transient_database_error(error):
            raise error
        logger.warning("Database unavailable: %s", type(error).__name__)
        return ApiError(503, "service_unavailable", "The database is unavailable.").build_response()
