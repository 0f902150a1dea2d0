"""Field types that the diary's schemas share."""

from datetime import datetime, timedelta
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from plainlab.database import get_current_time
from plainlab.schemas import MIN_DATE, PastDate, RecordSchema, RequestSchema

# A phone's clock may run ahead of the server's.
MAX_CLOCK_SKEW = timedelta(minutes=15)


def validate_past_time(value: datetime) -> datetime:
    if value.date() < MIN_DATE or value > get_current_time() + MAX_CLOCK_SKEW:
        raise ValueError(f"time must be between {MIN_DATE} and now")
    return value


PastTime = Annotated[AwareDatetime, AfterValidator(validate_past_time)]
Note = Annotated[str, Field(max_length=1000)]
Label = Annotated[str, Field(min_length=1, max_length=80)]
# A symptom is either a code that the app translates or the user's own text.
Labels = Annotated[list[Label], Field(max_length=30, default_factory=list)]


class DateRangeInput(RequestSchema):
    start_date: PastDate
    # None while it lasts.
    end_date: PastDate | None = None

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.end_date and self.end_date < self.start_date:
            raise ValueError("endDate must not precede startDate")
        return self


class DiaryRecordResponse(RecordSchema):
    id: str
    profile_id: UUID
