from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from plainlab.reports.upload import MAX_REPORT_BYTES

MAX_JSON_BODY_BYTES = 4 * 1024 * 1024


class BodyLimitMiddleware:
    """A JSON body is read into memory before authentication, so only an upload, which goes to disk, may be large."""

    def __init__(self, app: ASGIApp) -> None:
        self._upload_app = RequestBodyLimitMiddleware(app, MAX_REPORT_BYTES)
        self._json_app = RequestBodyLimitMiddleware(app, MAX_JSON_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        content_type = dict(scope.get("headers", [])).get(b"content-type", b"")
        is_upload = content_type.startswith(b"multipart/form-data") and scope["path"].endswith("/reports")
        await (self._upload_app if is_upload else self._json_app)(scope, receive, send)
