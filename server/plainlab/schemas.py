"""Base classes and field types of the API's schemas."""

from datetime import date, timedelta
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

from plainlab.database import get_current_time

MAX_UTC_OFFSET = timedelta(hours=14)
MIN_DATE = date(1900, 1, 1)


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RecordSchema(Schema):
    """A response that is built from ORM objects in large numbers."""

    # Otherwise each field is first looked up under its camelCase alias, which raises and catches an AttributeError.
    model_config = ConfigDict(validate_by_alias=False)


class RequestSchema(Schema):
    model_config = ConfigDict(str_strip_whitespace=True, allow_inf_nan=False)

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\0" in item for item in items):
            raise ValueError("text must not contain U+0000, which PostgreSQL cannot store")
        return value


def get_latest_local_date() -> date:
    """Return the date in the easternmost time zone: no user's today is later."""
    return (get_current_time() + MAX_UTC_OFFSET).date()


def validate_past_date(value: date) -> date:
    if not MIN_DATE <= value <= get_latest_local_date():
        raise ValueError(f"date must be between {MIN_DATE} and today")
    return value


PastDate = Annotated[date, AfterValidator(validate_past_date)]
# An id that the phone generated, so that a repeated request is recognised.
ClientId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
