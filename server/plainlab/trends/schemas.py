from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from plainlab.schemas import Schema


class OverallSummaryResponse(Schema):
    id: UUID
    profile_id: UUID
    headline: str
    text: str
    # The analytes whose latest result stands out, the most important first.
    watched_codes: list[str]
    doctor_questions: list[str]
    based_on_report_ids: list[UUID]
    latest_lab_date: date
    updated_at: datetime


class ShareContent(StrEnum):
    SUMMARY = auto()
    QUESTIONS = auto()


class ShareTextResponse(Schema):
    text: str
