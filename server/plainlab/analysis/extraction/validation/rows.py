"""Gives each doubtful row the reason why a person should check it."""

from collections.abc import Callable, Sequence
from dataclasses import replace

from plainlab.analysis.extraction.parsing.assembly.rows import ParsedRow
from plainlab.analysis.extraction.validation import content_checks, ocr_checks
from plainlab.analysis.printed import PrintedRow, RowReviewReason

type Check = tuple[Callable[[ParsedRow], bool], RowReviewReason]

# The first failed check gives the reason, so the more specific ones come first.
_OCR_CHECKS: tuple[Check, ...] = (
    (ocr_checks.is_decimal_point_lost, RowReviewReason.DECIMAL_POINT),
    (ocr_checks.is_value_doubtful, RowReviewReason.UNCERTAIN_VALUE),
    (ocr_checks.is_name_doubtful, RowReviewReason.UNCERTAIN_NAME),
    (ocr_checks.is_unit_doubtful, RowReviewReason.UNCERTAIN_UNIT),
    (ocr_checks.is_range_doubtful, RowReviewReason.UNCERTAIN_RANGE),
)
_CONTENT_CHECKS: tuple[Check, ...] = (
    (content_checks.is_value_ambiguous, RowReviewReason.UNCERTAIN_VALUE),
    (content_checks.is_unsupported, RowReviewReason.UNCERTAIN_NAME),
    (content_checks.is_count_or_percentage, RowReviewReason.UNCERTAIN_UNIT),
    (content_checks.is_unit_malformed, RowReviewReason.UNCERTAIN_UNIT),
    (content_checks.is_value_implausible, RowReviewReason.IMPLAUSIBLE_VALUE),
    (content_checks.is_range_malformed, RowReviewReason.UNCERTAIN_RANGE),
    (content_checks.is_range_overlooked, RowReviewReason.UNCERTAIN_RANGE),
    (content_checks.is_lab_flag_contradicted, RowReviewReason.FLAG_MISMATCH),
)


def validate_rows(rows: Sequence[ParsedRow]) -> tuple[PrintedRow, ...]:
    checks = _CONTENT_CHECKS
    if 2 * sum(bool(parsed.row.unit and parsed.row.ranges) for parsed in rows) > len(rows):
        checks += ((content_checks.lacks_unit_and_range, RowReviewReason.UNCERTAIN_UNIT),)
    ocr_row_checks = _OCR_CHECKS + checks
    if ocr_checks.are_abnormal_values_marked(rows):
        ocr_row_checks += ((ocr_checks.is_unmarked_and_abnormal, RowReviewReason.FLAG_MISMATCH),)
    return tuple(_validate_row(parsed, ocr_row_checks if parsed.is_ocr else checks) for parsed in rows)


def _validate_row(parsed: ParsedRow, checks: Sequence[Check]) -> PrintedRow:
    reason = next((reason for has_failed, reason in checks if has_failed(parsed)), None)
    return replace(parsed.row, review_reason=reason) if reason else parsed.row
