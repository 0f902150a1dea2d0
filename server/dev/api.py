"""The API's development entry point: `uvicorn dev.api:app`."""

from dev.fake_assistant import FakeAssistant
from dev.mailer import ConsoleMailer
from dev.router import router
from dev.settings import DevSettings
from plainlab.app import create_app
from plainlab.assistant.assistant import LocalAssistant
from plainlab.operations.logs import configure_logging

configure_logging()
settings = DevSettings()
assistant = FakeAssistant() if settings.use_fake_assistant else LocalAssistant()
app = create_app(settings, mailer=ConsoleMailer(), assistant=assistant)
app.include_router(router)
