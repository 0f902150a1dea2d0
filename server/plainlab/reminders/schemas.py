from datetime import date, timedelta
from uuid import UUID

from pydantic import Field, field_validator

from plainlab.schemas import MIN_DATE, RequestSchema, Schema, get_latest_local_date

# 24 months at their longest. There is no lower limit, since a phone may send a reminder long after it was set.
MAX_INTERVAL = timedelta(days=731)


class ReminderInput(RequestSchema):
    analyte_code: str = Field(min_length=1, max_length=100)
    due_date: date
    done: bool = False

    @field_validator("due_date")
    @classmethod
    def validate_due_date(cls, due_date: date) -> date:
        if not MIN_DATE <= due_date <= get_latest_local_date() + MAX_INTERVAL:
            raise ValueError("dueDate must be at most 24 months from today")
        return due_date


class ReminderResponse(Schema):
    id: str
    profile_id: UUID
    analyte_code: str
    display_name: str
    due_date: date
    done: bool
