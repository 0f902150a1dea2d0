from enum import StrEnum, auto


class ErrorCode(StrEnum):
    NOT_A_LAB_REPORT = auto()
    UNREADABLE = auto()
    TIMEOUT = auto()
    QUOTA = auto()


class ErrorDetail(StrEnum):
    """The cause behind an ErrorCode. The app translates it into what to do next."""

    EMPTY_FILE = auto()
    CORRUPT_FILE = auto()
    UNSUPPORTED_FORMAT = auto()
    PASSWORD_REQUIRED = auto()
    FILE_TOO_LARGE = auto()
    TOO_MANY_PAGES = auto()
    TOO_MANY_PIXELS = auto()
    LOW_SHARPNESS = auto()
    LOW_RESOLUTION = auto()
    NO_TEXT = auto()
    INTERNAL_ERROR = auto()


class AnalysisError(Exception):
    """The files cannot be analysed. The message holds codes only, so it is safe to log."""

    def __init__(self, code: ErrorCode, detail: ErrorDetail | None = None) -> None:
        super().__init__(code, detail)
        self.code = code
        self.detail = detail
