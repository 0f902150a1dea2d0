"""What the API sends about a report."""

from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import PlainSerializer

from plainlab.analysis.errors import ErrorCode, ErrorDetail
from plainlab.analysis.printed import ReportReviewReason, RowReviewReason
from plainlab.enums import Comparator, CyclePhase, Flag, Language, Sex
from plainlab.reports.models import ReportStatus
from plainlab.schemas import Schema

# A string such as "4.0", which keeps the decimals that the lab printed.
DecimalString = Annotated[Decimal, PlainSerializer(lambda value: f"{value:f}", return_type=str)]


class SourceResponse(Schema):
    page_index: int


class ResultValueResponse(Schema):
    id: UUID
    analyte_code: str
    printed_name: str
    display_name: str
    value: DecimalString | None
    comparator: Comparator | None
    text_value: str | None
    unit: str
    # The bounds of the printed range that applies to the profile. ref_text holds every printed range.
    ref_low: DecimalString | None
    ref_high: DecimalString | None
    ref_text: str | None
    panel: str | None
    flag: Flag
    explanation: str
    cycle_phase: CyclePhase
    review_reason: RowReviewReason | None
    # None for a value entered by hand, which has no crop.
    source: SourceResponse | None


class UnreadLineResponse(Schema):
    text: str


class FileResponse(Schema):
    media_type: str


class ReportResponse(Schema):
    id: UUID
    profile_id: UUID
    status: ReportStatus
    error_code: ErrorCode | None
    error_detail: ErrorDetail | None
    created_at: datetime
    upload_id: str | None
    file_name: str | None
    files: list[FileResponse]
    page_count: int
    read_page_count: int
    lab_date: date | None
    lab_name: str | None
    source_language: Language | None
    printed_sex: Sex | None
    printed_birth_date: date | None
    review_reasons: list[ReportReviewReason]
    unread_lines: list[UnreadLineResponse]
    # An earlier report with the same date that already holds all of these results.
    duplicate_of_id: UUID | None
    values: list[ResultValueResponse]


class AnalyteSuggestion(Schema):
    code: str
    display_name: str
    unit: str
