import datetime
from uuid import UUID

from plainlab.diary.cycle.periods import Flow
from plainlab.diary.cycle.rules import CycleKind
from plainlab.diary.schemas import DateRangeInput, DiaryRecordResponse, Labels, Note
from plainlab.enums import CyclePhase, ReproductiveState
from plainlab.schemas import RequestSchema, Schema


class CycleDayInput(RequestSchema):
    flow: Flow
    symptoms: Labels
    note: Note = ""


class CycleDayResponse(DiaryRecordResponse):
    date: datetime.date
    flow: Flow
    symptoms: list[str]
    note: str


class ReproductiveStateInput(DateRangeInput):
    state: ReproductiveState


class ReproductiveStateResponse(DiaryRecordResponse):
    state: ReproductiveState
    start_date: datetime.date
    end_date: datetime.date | None


class DateRangeResponse(Schema):
    start_date: datetime.date
    end_date: datetime.date


class PhaseRangeResponse(DateRangeResponse):
    phase: CyclePhase


class CycleResponse(Schema):
    kind: CycleKind
    period: DateRangeResponse
    length_days: int | None
    fertile_window: DateRangeResponse | None
    phases: list[PhaseRangeResponse]


class PredictionResponse(Schema):
    period: DateRangeResponse
    fertile_window: DateRangeResponse


class CycleAnalysisResponse(Schema):
    """Date ranges only: the phone looks its own today up in them."""

    cycles: list[CycleResponse]
    predictions: list[PredictionResponse]
    average_cycle_days: int | None
    average_period_days: int | None


class CycleSummaryResponse(Schema):
    id: UUID
    profile_id: UUID
    analysis: CycleAnalysisResponse
