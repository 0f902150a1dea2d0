from uuid import UUID

from pydantic import Field

from plainlab.account.models import Entitlement
from plainlab.billing.quota import FREE_REPORT_LIMIT
from plainlab.diary.units import GlucoseUnit, TemperatureUnit, WeightUnit
from plainlab.enums import Language
from plainlab.passkeys.schemas import PasskeyResponse
from plainlab.profiles.schemas import ProfileResponse
from plainlab.schemas import RequestSchema, Schema


class UserResponse(Schema):
    id: UUID
    email: str
    language: Language
    glucose_unit: GlucoseUnit
    weight_unit: WeightUnit
    temperature_unit: TemperatureUnit
    entitlement: Entitlement


class AccountResponse(Schema):
    user: UserResponse
    profiles: list[ProfileResponse]
    passkeys: list[PasskeyResponse]
    # None for a lifetime user.
    remaining_report_count: int | None = Field(le=FREE_REPORT_LIMIT)


class AccountUpdate(RequestSchema):
    language: Language | None = None
    glucose_unit: GlucoseUnit | None = None
    weight_unit: WeightUnit | None = None
    temperature_unit: TemperatureUnit | None = None
