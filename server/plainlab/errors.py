"""The API's one error schema. The app translates `code`; `message` is for developers."""

from enum import StrEnum, auto
from http import HTTPStatus
from uuid import UUID

from plainlab.schemas import Schema


class ApiErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    INVALID_CODE = auto()
    MAIL_UNAVAILABLE = auto()
    SESSION_EXPIRED = auto()
    ACCOUNT_DELETED = auto()
    INVALID_PASSKEY = auto()

    INVALID_RECEIPT = auto()
    PURCHASE_IN_USE = auto()

    DUPLICATE_REPORT = auto()
    FILE_TOO_LARGE = auto()
    REPORT_TOO_LARGE = auto()
    TOO_MANY_PAGES = auto()
    HASH_MISMATCH = auto()
    STORAGE_UNAVAILABLE = auto()
    INVALID_REPORT_STATUS = auto()
    WRONG_PASSWORD = auto()
    FILE_UNREADABLE = auto()

    MESSAGE_LIMIT_REACHED = auto()


class ErrorResponse(Schema):
    code: ApiErrorCode
    message: str
    # With invalid_request: the dotted paths of the rejected fields.
    fields: list[str] | None = None
    # With duplicate_report: the report that already holds the file.
    report_id: UUID | None = None


class ApiError(Exception):
    def __init__(
        self,
        status: HTTPStatus,
        code: ApiErrorCode,
        message: str,
        *,
        fields: list[str] | None = None,
        report_id: UUID | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.response = ErrorResponse(code=code, message=message, fields=fields, report_id=report_id)


class NotFoundError(ApiError):
    """Also raised for another user's record, so that its existence stays unknown."""

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, ApiErrorCode.NOT_FOUND, f"{resource_name} id={resource_id} not found")


class InvalidFieldError(ApiError):
    def __init__(self, field: str, message: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, ApiErrorCode.INVALID_REQUEST, message, fields=[field])
