"""Renders every failure as an ErrorResponse."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from prelift.core.engine import OUTAGE_ERRORS
from prelift.core.errors import ApiError, ErrorCode, ErrorResponse, InvalidInputError
from prelift.core.log_redaction import describe_exception
from prelift.core.schemas import clean_text

MAX_REPORTED_ISSUES = 20

_CODES_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}

logger = logging.getLogger(__name__)


def _render_error(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, detail=clean_text(error.detail), fields=error.fields)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def _format_field_path(location: tuple[str | int, ...]) -> str:
    """Turn ("body", "texts", "de") into "texts.de". A JSON syntax error has only an offset."""
    path = [part for part in location[1:] if part != "[key]"]
    if not path or isinstance(path[0], int):
        return ""
    return clean_text(".".join(map(str, path)))


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return _render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # An issue's "input" is left out because it can hold a password.
        messages = {
            _format_field_path(issue["loc"]): issue["msg"]
            for issue in error.errors()[:MAX_REPORTED_ISSUES]
        }
        detail = "; ".join(f"{field or 'body'}: {message}" for field, message in messages.items())
        return _render_error(InvalidInputError(detail, [field for field in messages if field]))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = _CODES_BY_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        response = _render_error(ApiError(error.status_code, code, error.detail))
        response.headers.update(error.headers or {})
        return response

    async def handle_outage(_: Request, error: Exception) -> JSONResponse:
        detail = "The database is unavailable"
        logger.warning("%s: %s", detail, describe_exception(error.__cause__ or error))
        return _render_error(ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, detail))

    for error_class in OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_outage)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        # Starlette re-raises the error after this response, so uvicorn logs its traceback.
        return _render_error(ApiError(500, ErrorCode.INTERNAL_ERROR, "Internal server error"))
