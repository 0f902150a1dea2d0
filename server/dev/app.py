from fastapi import FastAPI

from dev.fake_assistant import FakeAssistant
from dev.fake_verifier import FakeReceiptVerifier
from dev.mailer import ConsoleMailer
from dev.settings import DevSettings
from plainlab.app import create_app
from plainlab.assistant.assistant import LocalAssistant


def create_dev_app(settings: DevSettings) -> FastAPI:
    """Build the API with the stand-ins of development, tests and benchmarks."""
    assistant = FakeAssistant() if settings.use_fake_assistant else LocalAssistant()
    return create_app(settings, mailer=ConsoleMailer(), assistant=assistant, receipt_verifier=FakeReceiptVerifier())
