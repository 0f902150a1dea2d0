"""What the API sends about a report."""

from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import PlainSerializer

from plainlab.analysis.errors import ErrorCode, ErrorDetail
from plainlab.analysis.interpretation.comparisons import Direction
from plainlab.analysis.interpretation.notices import Notice
from plainlab.analysis.printed import ReportReviewReason, RowReviewReason
from plainlab.enums import Comparator, CyclePhase, Flag, Language, Sex
from plainlab.reports.models import ReportStatus
from plainlab.schemas import RecordSchema, Schema

# A string such as "4.0", which keeps the decimals that the lab printed.
DecimalString = Annotated[Decimal, PlainSerializer(lambda value: f"{value:f}", return_type=str)]


class SourceResponse(RecordSchema):
    page_index: int


class ChangeResponse(RecordSchema):
    direction: Direction
    previous_date: date
    # Both are in the newer result's unit, and None when the results are not comparable.
    previous_value: DecimalString | None
    delta: DecimalString | None
    is_back_in_range: bool
    is_phase_different: bool


class ChartScaleResponse(RecordSchema):
    """Results of one analyte with the same `basis` are comparable as `value * factor + offset`."""

    basis: str
    factor: float
    offset: float


class ResultValueResponse(RecordSchema):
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
    # The range that applies, worded for display: "15–150", "<21" or "negative".
    ref_label: str | None
    # The printed heading, and the catalog's panel in the profile's language.
    panel: str | None
    panel_name: str | None
    flag: Flag
    explanation: str
    # Paragraphs separated by a blank line.
    full_explanation: str
    # The order of importance; 0 is the most important.
    rank: int
    notice: Notice | None
    # True for one value per analyte and report, which represents it in trends and comparisons.
    is_primary: bool
    change: ChangeResponse | None
    chart_scale: ChartScaleResponse | None
    cycle_phase: CyclePhase
    is_cycle_data_missing: bool
    review_reason: RowReviewReason | None
    # None for a value entered by hand, which has no crop.
    source: SourceResponse | None


class UnreadLineResponse(RecordSchema):
    text: str


class FileResponse(RecordSchema):
    media_type: str


class ReportResponse(RecordSchema):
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
    # Another report with the same date that already holds all of these results.
    duplicate_of_id: UUID | None
    selected_cycle_phase: CyclePhase | None
    # The illness episode that contains the lab date.
    illness_episode_id: str | None
    # Empty until the report is confirmed.
    headline: str
    summary: str
    doctor_questions: list[str]
    values: list[ResultValueResponse]


class AnalyteSuggestion(Schema):
    code: str
    display_name: str
    unit: str
