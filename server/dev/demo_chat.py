"""A short conversation for the demo account, answered by the real assistant."""

from uuid import uuid4

from sqlalchemy.orm import Session

from plainlab.account.models import User
from plainlab.assistant.assistant import LocalAssistant
from plainlab.assistant.schemas import MessageInput
from plainlab.assistant.service import open_records, send_message
from plainlab.profiles.models import Profile

DEMO_MESSAGES = ("How has my iron changed over the past year?", "Should I take iron tablets?")


def seed_demo_chat(session: Session, user: User, profile: Profile) -> None:
    for text in DEMO_MESSAGES:
        message = MessageInput(profile_id=profile.id, id=uuid4().hex, text=text, time_zone="UTC")
        send_message(LocalAssistant(), open_records(session, user, profile, message.time_zone), message)
