from uuid import UUID

from plainlab.account.models import Entitlement
from plainlab.enums import Language
from plainlab.profiles.schemas import ProfileResponse
from plainlab.schemas import RequestSchema, Schema


class UserResponse(Schema):
    id: UUID
    email: str
    language: Language
    entitlement: Entitlement


class AccountResponse(Schema):
    user: UserResponse
    profiles: list[ProfileResponse]
    # None for a lifetime user.
    remaining_report_count: int | None


class AccountUpdate(RequestSchema):
    language: Language | None = None
