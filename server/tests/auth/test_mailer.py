import email
import email.policy
import re

import pytest
from aiosmtpd.controller import Controller

from plainlab.auth.mailer import SmtpMailer
from tests.support.ports import find_free_port

EMAIL = "anna@example.com"


class Inbox:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (the name is aiosmtpd's)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return self.reply


@pytest.fixture
def inbox(client, settings, monkeypatch):
    inbox = Inbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=find_free_port(), ready_timeout=30)
    controller.start()
    smtp_settings = {"smtp_host": "127.0.0.1", "smtp_port": controller.port, "smtp_security": "none"}
    monkeypatch.setattr(client.app.state, "mailer", SmtpMailer(settings.model_copy(update=smtp_settings)))
    yield inbox
    controller.stop()


def test_code_sent_by_smtp_signs_in(client, inbox):
    client.post("/auth/code/request", json={"email": EMAIL, "language": "en"})
    code = re.search(r"\d{6}", inbox.messages[0].get_content()).group()

    assert client.post("/auth/code/verify", json={"email": EMAIL, "code": code, "language": "en"}).status_code == 200


def test_message_is_in_the_requested_language(client, inbox):
    client.post("/auth/code/request", json={"email": EMAIL, "language": "uk"})

    assert inbox.messages[0]["Subject"] == "Ваш код для входу в Plainlab"


def test_refused_message_is_reported_as_mail_unavailable(client, inbox):
    inbox.reply = "451 Try again later"

    response = client.post("/auth/code/request", json={"email": EMAIL, "language": "en"})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")
