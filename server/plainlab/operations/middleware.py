import logging
import time
from http import HTTPStatus
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from plainlab.error_handlers import render_error
from plainlab.errors import ApiErrorCode, ErrorResponse
from plainlab.operations.logs import request_id

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Gives each request an id and one log entry, and answers an unhandled exception with an ErrorResponse."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        current_request_id = uuid4().hex
        request_id.set(current_request_id)
        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                # no-store keeps health data out of proxies and out of the phone's HTTP cache.
                headers = {"X-Request-Id": current_request_id, "Cache-Control": "no-store"}
                MutableHeaders(scope=message).update(headers)
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception:
            logger.exception("unhandled exception")
            if status is not None:
                raise
            error = ErrorResponse(code=ApiErrorCode.INTERNAL_ERROR, message=f"request_id={current_request_id} failed")
            await render_error(HTTPStatus.INTERNAL_SERVER_ERROR, error)(scope, receive, send_with_headers)

        fields = {
            "method": scope["method"],
            "route": scope["route"].path if "route" in scope else None,
            "status": status,
            "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
        }
        logger.info("request", extra={"fields": fields})
