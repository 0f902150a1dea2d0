import datetime
from typing import Any, Self

from pydantic import Field, model_validator

from plainlab.diary.schemas import DiaryRecordResponse, Label, Note, PastTime
from plainlab.diary.trackers.models import MealContext, TrackerKind
from plainlab.diary.units import GlucoseUnit, WeightUnit
from plainlab.schemas import RequestSchema

# The limits of v1 by kind and unit. They reach the app's forms through the OpenAPI file.
V1_LIMITS: dict[str, Any] = {
    TrackerKind.BP: {"mmHg": {"minimum": 60, "maximum": 260}},
    TrackerKind.GLUCOSE: {
        GlucoseUnit.MMOL_PER_L: {"minimum": 1, "maximum": 40},
        GlucoseUnit.MG_PER_DL: {"minimum": 18, "maximum": 720},
    },
    TrackerKind.WEIGHT: {
        WeightUnit.KILOGRAM: {"minimum": 1, "maximum": 400},
        WeightUnit.POUND: {"minimum": 2, "maximum": 880},
    },
    TrackerKind.SLEEP: {"min": {"minimum": 1, "maximum": 24 * 60}},
}


class TrackerEntryInput(RequestSchema):
    kind: TrackerKind
    at: PastTime
    v1: float = Field(json_schema_extra={"x-byKind": V1_LIMITS})
    v2: float | None = Field(default=None, ge=30, le=160)
    unit: str
    pulse: int | None = Field(default=None, ge=25, le=250)
    meal_context: MealContext | None = None
    note: Note = ""

    @model_validator(mode="after")
    def validate_v1(self) -> Self:
        limits = V1_LIMITS[self.kind].get(self.unit)
        if limits is None:
            raise ValueError(f"unit must be one of {', '.join(V1_LIMITS[self.kind])} for kind={self.kind}")
        if not limits["minimum"] <= self.v1 <= limits["maximum"]:
            raise ValueError(f"v1 must be between {limits['minimum']} and {limits['maximum']} {self.unit}")
        return self

    @model_validator(mode="after")
    def validate_kind_fields(self) -> Self:
        if self.kind is TrackerKind.BP and (self.v2 is None or self.v2 >= self.v1):
            raise ValueError("kind=bp requires v2 (diastolic) below v1 (systolic)")
        if self.kind is not TrackerKind.BP and (self.v2 or self.pulse):
            raise ValueError("v2 and pulse require kind=bp")
        if self.kind is not TrackerKind.GLUCOSE and self.meal_context:
            raise ValueError("mealContext requires kind=glucose")
        return self


class TrackerEntryResponse(DiaryRecordResponse):
    kind: TrackerKind
    at: datetime.datetime
    v1: float
    v2: float | None
    unit: str
    pulse: int | None
    meal_context: MealContext | None
    note: str


class HabitInput(RequestSchema):
    name: Label


class HabitResponse(DiaryRecordResponse):
    name: str


class HabitDayResponse(DiaryRecordResponse):
    habit_id: str
    date: datetime.date
