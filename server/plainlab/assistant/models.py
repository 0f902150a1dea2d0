from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, PrimaryKeyConstraint, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from plainlab.assistant.answers.answer import Card, Caution
from plainlab.assistant.topic import Topic
from plainlab.database import TypedJson
from plainlab.sync.models import SyncedRecord


class ChatRole(StrEnum):
    USER = auto()
    ASSISTANT = auto()


class ChatMessage(SyncedRecord):
    """A question and its answer are written together, with the same created_at and source_report_ids."""

    __tablename__ = "chat_messages"
    __table_args__ = (PrimaryKeyConstraint("profile_id", "id"), Index(None, "profile_id", "created_at"))
    sync_collection = "chat_messages"

    # The phone generates a question's id. The answer's is derived from it.
    id: Mapped[str]
    role: Mapped[ChatRole]
    text: Mapped[str]
    created_at: Mapped[datetime]
    source_report_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))

    # Set on answers only. Answer describes them.
    highlights: Mapped[tuple[str, ...]] = mapped_column(TypedJson(tuple[str, ...]), default=())
    cards: Mapped[tuple[Card, ...]] = mapped_column(TypedJson(tuple[Card, ...]), default=())
    suggestions: Mapped[tuple[str, ...]] = mapped_column(TypedJson(tuple[str, ...]), default=())
    caution: Mapped[Caution | None]
    doctor_question: Mapped[str | None]
    topic: Mapped[Topic | None] = mapped_column(TypedJson(Topic | None))


class VisitPlan(SyncedRecord):
    """The user's own list of questions. Until there is one, the overall summary's questions stand in for it."""

    __tablename__ = "visit_plans"
    __table_args__ = (UniqueConstraint("profile_id"),)
    sync_collection = "visit_plans"

    # The profile's id.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    questions: Mapped[tuple[str, ...]] = mapped_column(TypedJson(tuple[str, ...]))
