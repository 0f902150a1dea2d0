from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from plainlab.assistant.answers.answer import CardKind, Caution
from plainlab.assistant.models import ChatRole
from plainlab.diary.trackers.models import TrackerKind
from plainlab.schemas import ClientId, RecordSchema, RequestSchema, Schema

MAX_MESSAGE_LENGTH = 2000
# Both keep the visit PDF within two pages.
MAX_VISIT_QUESTION_COUNT = 12
MAX_VISIT_QUESTION_LENGTH = 400

list_time_zone_names = cache(available_timezones)


def replace_unknown_time_zone(name: str) -> str:
    """A phone may know a zone that this server does not yet. That must not block an emergency reply."""
    return name if name in list_time_zone_names() else "UTC"


TimeZoneName = Annotated[str, Field(max_length=100), AfterValidator(replace_unknown_time_zone)]


class MessageInput(RequestSchema):
    profile_id: UUID
    # Sending the same id again returns the stored answer and costs no message.
    id: ClientId
    text: str = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)
    # An IANA name, such as Europe/Kyiv.
    time_zone: TimeZoneName


class CardResponse(RecordSchema):
    kind: CardKind
    analyte_code: str | None
    report_id: UUID | None
    value_id: UUID | None
    tracker_kind: TrackerKind | None
    episode_id: str | None


class ChatMessageResponse(RecordSchema):
    id: str
    profile_id: UUID
    role: ChatRole
    text: str
    created_at: datetime
    highlights: list[str]
    cards: list[CardResponse]
    suggestions: list[str]
    caution: Caution | None
    doctor_question: str | None


class ExchangeResponse(Schema):
    question: ChatMessageResponse
    answer: ChatMessageResponse
    # None for a lifetime user.
    remaining_message_count: int | None


class AssistantStatusResponse(Schema):
    prompts: list[str]
    # None for a lifetime user.
    remaining_message_count: int | None


class VisitPlanInput(RequestSchema):
    questions: list[Annotated[str, Field(min_length=1, max_length=MAX_VISIT_QUESTION_LENGTH)]] = Field(
        max_length=MAX_VISIT_QUESTION_COUNT
    )


class VisitPlanResponse(Schema):
    id: UUID
    profile_id: UUID
    questions: list[str]
