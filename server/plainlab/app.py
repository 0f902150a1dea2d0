"""The API. Production runs `uvicorn --factory plainlab.app:create_production_app`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from plainlab.account.router import router as account_router
from plainlab.assistant.assistant import Assistant, LocalAssistant
from plainlab.assistant.router import router as assistant_router
from plainlab.auth.mailer import Mailer, SmtpMailer
from plainlab.auth.router import router as auth_router
from plainlab.billing.receipts import ReceiptVerifier
from plainlab.billing.router import router as billing_router
from plainlab.billing.verifier import StoreReceiptVerifier, StoreSettings
from plainlab.body_limit import BodyLimitMiddleware
from plainlab.database import POOL_SIZE
from plainlab.diary.cycle.router import router as cycle_router
from plainlab.diary.illness.router import router as illness_router
from plainlab.diary.trackers.router import router as trackers_router
from plainlab.error_handlers import add_error_handlers
from plainlab.errors import ErrorResponse
from plainlab.export.router import router as export_router
from plainlab.operations.logs import configure_logging
from plainlab.operations.middleware import RequestLogMiddleware
from plainlab.operations.router import router as operations_router
from plainlab.passkeys.association_router import router as association_router
from plainlab.passkeys.router import router as passkeys_router
from plainlab.profiles.router import router as profiles_router
from plainlab.reminders.router import router as reminders_router
from plainlab.reports.file_router import router as report_files_router
from plainlab.reports.router import router as reports_router
from plainlab.resources import Resources
from plainlab.settings import Settings
from plainlab.sync.router import router as sync_router
from plainlab.trends.router import router as trends_router

ROUTERS: list[APIRouter] = [
    operations_router,
    auth_router,
    passkeys_router,
    association_router,
    account_router,
    export_router,
    billing_router,
    profiles_router,
    sync_router,
    reports_router,
    report_files_router,
    trends_router,
    reminders_router,
    cycle_router,
    illness_router,
    trackers_router,
    assistant_router,
]

# The fastest level already shrinks a sync page several times over.
GZIP_LEVEL = 1
COMPRESSED_MEDIA_TYPES = (*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf", "image/heic")


def create_api() -> FastAPI:
    """Build the routes, error handlers and middleware. This needs no settings, so the OpenAPI export uses it too."""
    app = FastAPI(
        title="Plainlab",
        version="1.0.0",
        openapi_url=None,
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL, exclude_content_types=COMPRESSED_MEDIA_TYPES)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    app.state.connection_semaphore = asyncio.Semaphore(POOL_SIZE)
    # Otherwise each full garbage collection traverses every imported module and stalls a request.
    gc.freeze()
    yield
    app.state.resources.close()


def create_app(
    settings: Settings, *, mailer: Mailer, assistant: Assistant, receipt_verifier: ReceiptVerifier
) -> FastAPI:
    app = create_api()
    app.state.resources = Resources(settings)
    app.state.mailer = mailer
    app.state.assistant = assistant
    app.state.receipt_verifier = receipt_verifier
    return app


def create_production_app() -> FastAPI:
    configure_logging()
    settings = Settings()
    receipt_verifier = StoreReceiptVerifier(settings.app_id, StoreSettings())
    assistant = LocalAssistant()
    assistant.preload()
    return create_app(settings, mailer=SmtpMailer(settings), assistant=assistant, receipt_verifier=receipt_verifier)
