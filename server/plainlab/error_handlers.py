"""Turns every exception into an ErrorResponse."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from plainlab.errors import ApiError, ApiErrorCode, ErrorResponse
from plainlab.file_store import MissingFileError

logger = logging.getLogger(__name__)

CODES_BY_HTTP_STATUS: dict[int, ApiErrorCode] = {
    HTTPStatus.NOT_FOUND: ApiErrorCode.NOT_FOUND,
    HTTPStatus.CONTENT_TOO_LARGE: ApiErrorCode.REPORT_TOO_LARGE,
}


def render_error(status: int, error: ErrorResponse) -> JSONResponse:
    return JSONResponse(error.model_dump(mode="json", exclude_none=True), status)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return render_error(error.status, error.response)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        messages = {".".join(map(str, item["loc"][1:])): item["msg"] for item in error.errors()}
        message = "; ".join(f"{field or 'body'}: {text}" for field, text in messages.items())
        response = ErrorResponse(code=ApiErrorCode.INVALID_REQUEST, message=message, fields=list(messages))
        return render_error(HTTPStatus.UNPROCESSABLE_ENTITY, response)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_HTTP_STATUS.get(error.status_code, ApiErrorCode.INVALID_REQUEST)
        return render_error(error.status_code, ErrorResponse(code=code, message=error.detail))

    @app.exception_handler(MissingFileError)
    async def handle_missing_file(request: Request, error: MissingFileError) -> JSONResponse:
        logger.error("stored file is missing", exc_info=error)
        response = ErrorResponse(code=ApiErrorCode.FILE_UNREADABLE, message="the stored file is missing")
        return render_error(HTTPStatus.UNPROCESSABLE_ENTITY, response)

    @app.exception_handler(OperationalError)
    @app.exception_handler(RedisError)
    async def handle_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("PostgreSQL or Redis is unavailable", exc_info=error)
        response = ErrorResponse(code=ApiErrorCode.SERVICE_UNAVAILABLE, message="a backing service is unavailable")
        return render_error(HTTPStatus.SERVICE_UNAVAILABLE, response)
