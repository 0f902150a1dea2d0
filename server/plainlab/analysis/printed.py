"""What a report prints: the output of extraction and the input of interpretation."""

from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from enum import StrEnum, auto

from plainlab.analysis.extraction.page import Box
from plainlab.enums import Comparator, CyclePhase, Language, ReproductiveState, Sex, Specimen


class LabFlag(StrEnum):
    """The lab's own mark on a row."""

    LOW = auto()
    HIGH = auto()
    ABNORMAL = auto()


class RowReviewReason(StrEnum):
    UNCERTAIN_VALUE = auto()
    DECIMAL_POINT = auto()
    IMPLAUSIBLE_VALUE = auto()
    UNCERTAIN_NAME = auto()
    UNCERTAIN_UNIT = auto()
    UNCERTAIN_RANGE = auto()
    FLAG_MISMATCH = auto()


class ReportReviewReason(StrEnum):
    UNCERTAIN_VALUES = auto()
    UNREAD_LINES = auto()
    MISSING_DATE = auto()
    AMBIGUOUS_DATE = auto()
    IMPOSSIBLE_DATE = auto()
    SEVERAL_DATES = auto()
    SEX_MISMATCH = auto()
    BIRTH_DATE_MISMATCH = auto()


@dataclass(frozen=True, slots=True)
class SourceRegion:
    """Where a row stands on the report. Boxes are fractions of the page's width and height."""

    page_index: int
    box: Box
    value_box: Box | None = None


@dataclass(frozen=True, slots=True)
class PrintedRange:
    """One printed reference range, in the value's unit, with the conditions under which it applies."""

    text: str
    low: Decimal | None = None
    high: Decimal | None = None
    is_low_strict: bool = False
    is_high_strict: bool = False
    # The expected result of a qualitative test, such as "negative".
    expected_text: str | None = None
    sex: Sex | None = None
    # The range applies from min_age_years up to, but excluding, max_age_years.
    min_age_years: float | None = None
    max_age_years: float | None = None
    cycle_phase: CyclePhase | None = None
    reproductive_state: ReproductiveState | None = None
    # True for a tier other than the normal one, such as "Prediabetes 100-125".
    is_abnormal_tier: bool = False
    # A printed condition that a profile cannot answer, such as "on anticoagulants" or "smokers".
    special_condition: str | None = None


@dataclass(frozen=True, slots=True)
class PrintedRow:
    """One result. It has `value` or `text_value`; a Decimal keeps the decimals that the lab printed."""

    printed_name: str
    # A catalog code, or a code derived from printed_name for an analyte outside the catalog.
    analyte_code: str
    value: Decimal | None = None
    comparator: Comparator | None = None
    text_value: str | None = None
    unit: str = ""
    ranges: tuple[PrintedRange, ...] = ()
    ref_text: str | None = None
    lab_flag: LabFlag | None = None
    specimen: Specimen | None = None
    # The printed heading above the row.
    panel: str | None = None
    review_reason: RowReviewReason | None = None
    source: SourceRegion | None = None


@dataclass(frozen=True, slots=True)
class UnreadLine:
    """A line that looks like a result and was not read."""

    text: str
    source: SourceRegion


@dataclass(frozen=True, slots=True)
class PrintedReport:
    rows: tuple[PrintedRow, ...]
    language: Language
    page_count: int
    lab_date: date | None = None
    lab_name: str | None = None
    sex: Sex | None = None
    birth_date: date | None = None
    unread_lines: tuple[UnreadLine, ...] = ()
    # AMBIGUOUS_DATE or SEVERAL_DATES, when lab_date is only a proposal.
    date_review_reason: ReportReviewReason | None = None
    # Page.image of each OCR page, by page index.
    page_images: dict[int, bytes] = field(default_factory=dict)
