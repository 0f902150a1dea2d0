"""The API's development entry point: `uvicorn dev.api:app`."""

from dev.mailer import ConsoleMailer
from dev.router import router
from dev.settings import DevSettings
from plainlab.app import create_app
from plainlab.operations.logs import configure_logging

configure_logging()
app = create_app(DevSettings(), mailer=ConsoleMailer())
app.include_router(router)
