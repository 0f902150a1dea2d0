from datetime import datetime, timedelta
from http import HTTPStatus
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from plainlab.account.models import User
from plainlab.assistant.answers.answer import Caution
from plainlab.assistant.answers.conversation import list_opening_prompts
from plainlab.assistant.assistant import Assistant, Reply
from plainlab.assistant.models import ChatMessage, ChatRole
from plainlab.assistant.records import ProfileRecords
from plainlab.assistant.schemas import AssistantStatusResponse, ChatMessageResponse, ExchangeResponse, MessageInput
from plainlab.assistant.topic import Topic
from plainlab.billing.message_quota import FREE_DAILY_MESSAGE_LIMIT, count_remaining_messages, record_message
from plainlab.database import get_current_time
from plainlab.errors import ApiError, ApiErrorCode
from plainlab.profiles.models import Profile

# A ClientId has no colon, so no question can take an answer's id.
ANSWER_ID_PREFIX = "answer:"
# After this long, "it" no longer refers to the previous message.
TOPIC_LIFETIME = timedelta(hours=1)


def open_records(session: Session, user: User, profile: Profile, time_zone: str) -> ProfileRecords:
    return ProfileRecords(session, user, profile, _get_local_time(time_zone).date(), profile.language)


def describe_status(records: ProfileRecords) -> AssistantStatusResponse:
    return AssistantStatusResponse(
        prompts=list_opening_prompts(records),
        remaining_message_count=count_remaining_messages(records.user, get_current_time()),
    )


def send_message(assistant: Assistant, records: ProfileRecords, message: MessageInput) -> ExchangeResponse:
    session, profile_id = records.session, records.profile.id
    now = _get_local_time(message.time_zone)
    question = session.get(ChatMessage, (profile_id, message.id))
    if question:
        answer = session.get_one(ChatMessage, (profile_id, ANSWER_ID_PREFIX + message.id))
    else:
        reply = assistant.reply(message.text, records, _find_previous_topic(records, now))
        if reply.answer.caution is not Caution.EMERGENCY:
            _charge_message(records.user, now)
        question, answer = _store_exchange(records, message, reply)
    return ExchangeResponse(
        question=ChatMessageResponse.model_validate(question),
        answer=ChatMessageResponse.model_validate(answer),
        remaining_message_count=count_remaining_messages(records.user, now),
    )


def _get_local_time(time_zone: str) -> datetime:
    return get_current_time().astimezone(ZoneInfo(time_zone))


def _find_previous_topic(records: ProfileRecords, now: datetime) -> Topic | None:
    return records.session.scalar(
        select(ChatMessage.topic)
        .where(ChatMessage.profile_id == records.profile.id, ChatMessage.role == ChatRole.ASSISTANT)
        .where(ChatMessage.created_at > now - TOPIC_LIFETIME)
        .order_by(ChatMessage.created_at.desc())
        .limit(1)
    )


def _charge_message(user: User, now: datetime) -> None:
    if count_remaining_messages(user, now) == 0:
        raise ApiError(
            HTTPStatus.PAYMENT_REQUIRED,
            ApiErrorCode.MESSAGE_LIMIT_REACHED,
            f"a free account can send {FREE_DAILY_MESSAGE_LIMIT} messages a day",
        )
    record_message(user, now)


def _store_exchange(records: ProfileRecords, message: MessageInput, reply: Reply) -> tuple[ChatMessage, ChatMessage]:
    shared_fields = {
        "profile_id": records.profile.id,
        "created_at": get_current_time(),
        "source_report_ids": sorted(reply.answer.source_report_ids),
    }
    question = ChatMessage(id=message.id, role=ChatRole.USER, text=message.text, **shared_fields)
    answer = ChatMessage(
        id=ANSWER_ID_PREFIX + message.id,
        role=ChatRole.ASSISTANT,
        text=reply.answer.text,
        highlights=reply.answer.highlights,
        cards=reply.answer.cards,
        suggestions=reply.answer.suggestions,
        caution=reply.answer.caution,
        doctor_question=reply.answer.doctor_question,
        topic=reply.topic,
        **shared_fields,
    )
    records.session.add_all([question, answer])
    records.session.flush()
    return question, answer
