"""Gives each doubtful row the reason why a person should check it."""

from collections.abc import Callable, Sequence
from dataclasses import replace

from plainlab.analysis.extraction.parsing.assembly.rows import ParsedRow
from plainlab.analysis.extraction.validation import (
    completeness_checks,
    content_checks,
    leftover_checks,
    mark_checks,
    ocr_checks,
)
from plainlab.analysis.printed import PrintedRow, RowReviewReason

type Check = tuple[Callable[[ParsedRow], bool], RowReviewReason]

# The first failed check gives the reason, so the more specific ones come first.
_OCR_CHECKS: tuple[Check, ...] = (
    (ocr_checks.is_decimal_point_lost, RowReviewReason.DECIMAL_POINT),
    (ocr_checks.is_value_doubtful, RowReviewReason.UNCERTAIN_VALUE),
    (ocr_checks.is_name_doubtful, RowReviewReason.UNCERTAIN_NAME),
    (ocr_checks.is_unit_doubtful, RowReviewReason.UNCERTAIN_UNIT),
    (ocr_checks.is_per_mille_misread, RowReviewReason.UNCERTAIN_UNIT),
    (ocr_checks.is_range_doubtful, RowReviewReason.UNCERTAIN_RANGE),
)
_CONTENT_CHECKS: tuple[Check, ...] = (
    (content_checks.is_value_ambiguous, RowReviewReason.UNCERTAIN_VALUE),
    (content_checks.is_number_overlooked, RowReviewReason.UNCERTAIN_VALUE),
    (content_checks.is_name_a_heading, RowReviewReason.UNCERTAIN_NAME),
    (completeness_checks.is_unsupported, RowReviewReason.UNCERTAIN_NAME),
    (content_checks.is_count_or_percentage, RowReviewReason.UNCERTAIN_UNIT),
    (completeness_checks.is_unit_missing, RowReviewReason.UNCERTAIN_UNIT),
    (content_checks.is_unit_malformed, RowReviewReason.UNCERTAIN_UNIT),
    (content_checks.is_value_implausible, RowReviewReason.IMPLAUSIBLE_VALUE),
    (content_checks.is_range_malformed, RowReviewReason.UNCERTAIN_RANGE),
    (completeness_checks.is_range_overlooked, RowReviewReason.UNCERTAIN_RANGE),
    (content_checks.has_only_conditional_remark, RowReviewReason.UNCERTAIN_RANGE),
    (content_checks.is_lab_flag_contradicted, RowReviewReason.FLAG_MISMATCH),
    (leftover_checks.has_unexplained_result, RowReviewReason.UNCERTAIN_VALUE),
    (leftover_checks.has_unexplained_unit, RowReviewReason.UNCERTAIN_UNIT),
    (leftover_checks.has_unsuitable_unit, RowReviewReason.UNCERTAIN_UNIT),
    (leftover_checks.has_unexplained_bound, RowReviewReason.UNCERTAIN_RANGE),
    (leftover_checks.has_unexplained_range, RowReviewReason.UNCERTAIN_RANGE),
    (leftover_checks.has_unexplained_limit, RowReviewReason.UNCERTAIN_RANGE),
    (leftover_checks.has_merged_text_value, RowReviewReason.UNCERTAIN_VALUE),
    (leftover_checks.is_annotated_outside_columns, RowReviewReason.UNCERTAIN_VALUE),
    (leftover_checks.has_other_test, RowReviewReason.UNCERTAIN_NAME),
    (leftover_checks.is_unknown_with_inline_status, RowReviewReason.UNCERTAIN_NAME),
    (leftover_checks.is_unknown_outside_columns, RowReviewReason.UNCERTAIN_NAME),
)
_MISSING_RANGE_CHECK: Check = (ocr_checks.lacks_range, RowReviewReason.UNCERTAIN_RANGE)
# Where more rows than this have a range, OCR has probably missed that of another.
MIN_RANGED_SHARE = 0.6
_MARK_CHECK: Check = (mark_checks.is_unmarked_and_abnormal, RowReviewReason.FLAG_MISMATCH)
# OCR misses some marks, so for its rows a single mark in the report is enough.
MIN_MARKED_SHARE = 0.6


def validate_rows(rows: Sequence[ParsedRow]) -> tuple[PrintedRow, ...]:
    has_mostly_ranges = sum(bool(parsed.row.ranges) for parsed in rows) > MIN_RANGED_SHARE * len(rows)
    marked_share = mark_checks.measure_marked_share(rows)
    text_row_checks = [*_CONTENT_CHECKS]
    ocr_row_checks = [*_OCR_CHECKS]
    if has_mostly_ranges:
        ocr_row_checks.append(_MISSING_RANGE_CHECK)
    ocr_row_checks += _CONTENT_CHECKS
    if marked_share > 0:
        ocr_row_checks.append(_MARK_CHECK)
    if marked_share >= MIN_MARKED_SHARE:
        text_row_checks.append(_MARK_CHECK)
    return tuple(_validate_row(parsed, ocr_row_checks if parsed.is_ocr else text_row_checks) for parsed in rows)


def _validate_row(parsed: ParsedRow, checks: Sequence[Check]) -> PrintedRow:
    reason = next((reason for has_failed, reason in checks if has_failed(parsed)), None)
    return replace(parsed.row, review_reason=reason) if reason else parsed.row
