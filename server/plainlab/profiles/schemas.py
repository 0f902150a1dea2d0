from datetime import date
from uuid import UUID

from pydantic import Field, field_validator

from plainlab.analysis.interpretation.context import compute_age_years
from plainlab.enums import Language, Sex
from plainlab.schemas import PastDate, RequestSchema, Schema, get_latest_local_date

MAX_AGE_YEARS = 120


class ProfileInput(RequestSchema):
    label: str = Field(min_length=1, max_length=40)
    sex: Sex
    birth_date: PastDate
    language: Language

    @field_validator("birth_date")
    @classmethod
    def validate_age(cls, birth_date: date) -> date:
        if int(compute_age_years(birth_date, get_latest_local_date())) > MAX_AGE_YEARS:
            raise ValueError(f"age must be at most {MAX_AGE_YEARS} years")
        return birth_date


class ProfileResponse(Schema):
    id: UUID
    label: str
    sex: Sex
    birth_date: date
    language: Language
