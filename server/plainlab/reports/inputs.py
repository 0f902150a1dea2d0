"""What the API accepts about a report."""

from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import AfterValidator, ConfigDict, Field, model_validator

from plainlab.analysis.limits import MAX_FILE_BYTES, MAX_PAGE_COUNT
from plainlab.enums import Comparator, CyclePhase
from plainlab.schemas import ClientId, PastDate, RequestSchema

MAX_VALUE_COUNT = 1000
MAX_DIGIT_COUNT = 20


def validate_exponent(number: Decimal) -> Decimal:
    """Pydantic's digit limits ignore trailing zeros, so they accept 0E-999999, which PostgreSQL cannot store."""
    if abs(int(number.as_tuple().exponent)) > MAX_DIGIT_COUNT:
        raise ValueError(f"exponent must be between -{MAX_DIGIT_COUNT} and {MAX_DIGIT_COUNT}")
    return number


PrintedNumber = Annotated[
    Decimal, Field(max_digits=MAX_DIGIT_COUNT, decimal_places=8), AfterValidator(validate_exponent)
]
LabName = Annotated[str, Field(max_length=200)]


class ReportUpload(RequestSchema):
    profile_id: UUID
    # Sending the same upload again returns the report that it created.
    upload_id: ClientId
    # The pages of one report, in order.
    files: list[UploadFile] = Field(
        min_length=1, json_schema_extra={"x-maxFileBytes": MAX_FILE_BYTES, "x-maxPageCount": MAX_PAGE_COUNT}
    )
    # The SHA-256 of each file, in hexadecimal.
    file_hashes: list[str]
    file_name: str | None = Field(default=None, max_length=255)
    # For a retake: the failed or unconfirmed report that this one replaces.
    replaced_report_id: UUID | None = None


class ValueInput(RequestSchema):
    # None adds a row.
    id: UUID | None = None
    name: str = Field(min_length=1, max_length=300)
    # A code picked from the catalog search. None lets the server match the name.
    analyte_code: str | None = None
    value: PrintedNumber | None = None
    comparator: Comparator | None = None
    text_value: str | None = Field(default=None, min_length=1, max_length=2000)
    unit: str = Field(default="", max_length=60)
    ref_low: PrintedNumber | None = None
    ref_high: PrintedNumber | None = None

    @model_validator(mode="after")
    def validate_result(self) -> Self:
        if (self.value is None) == (self.text_value is None):
            raise ValueError("exactly one of value and textValue is required")
        if self.comparator and self.value is None:
            raise ValueError("comparator requires value")
        if self.ref_low is not None and self.ref_high is not None and self.ref_low > self.ref_high:
            raise ValueError("refLow must not exceed refHigh")
        return self


class ResultsInput(RequestSchema):
    lab_date: PastDate
    lab_name: LabName | None = None
    # Every row to keep, in order.
    values: list[ValueInput] = Field(min_length=1, max_length=MAX_VALUE_COUNT)


class ManualReportInput(ResultsInput):
    profile_id: UUID
    # Sending the same id again saves into the report that it created.
    entry_id: ClientId | None = None


class ReportUpdate(RequestSchema):
    lab_date: PastDate | None = None
    # Moves the report to another of the user's profiles.
    profile_id: UUID | None = None
    # An explicit null returns to the phase from the cycle log.
    selected_cycle_phase: CyclePhase | None = None


class PasswordInput(RequestSchema):
    model_config = ConfigDict(str_strip_whitespace=False)

    password: str = Field(min_length=1, max_length=256, repr=False)
