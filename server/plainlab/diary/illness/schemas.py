from datetime import date, datetime

from pydantic import Field

from plainlab.diary.schemas import DateRangeInput, DiaryRecordResponse, Label, Labels, Note, PastTime
from plainlab.schemas import ClientId, RequestSchema


class IllnessEpisodeInput(DateRangeInput):
    title: Label


class IllnessEpisodeResponse(DiaryRecordResponse):
    title: str
    start_date: date
    end_date: date | None


class IllnessEntryInput(RequestSchema):
    episode_id: ClientId
    at: PastTime
    temperature_c: float | None = Field(default=None, ge=34, le=43)
    medications: Labels
    symptoms: Labels
    wellbeing: int = Field(ge=1, le=5)
    note: Note = ""


class IllnessEntryResponse(DiaryRecordResponse):
    episode_id: str
    at: datetime
    temperature_c: float | None
    medications: list[str]
    symptoms: list[str]
    wellbeing: int
    note: str
