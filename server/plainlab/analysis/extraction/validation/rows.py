"""Gives each doubtful row the reason why a person should check it."""

from collections.abc import Sequence
from dataclasses import replace

from plainlab.analysis.extraction.parsing.rows import ParsedRow
from plainlab.analysis.printed import PrintedRow, RowReviewReason
from plainlab.catalog.conversion import is_plausible


def validate_rows(rows: Sequence[ParsedRow]) -> tuple[PrintedRow, ...]:
    return tuple(replace(parsed.row, review_reason=find_review_reason(parsed)) for parsed in rows)


def find_review_reason(parsed: ParsedRow) -> RowReviewReason | None:
    row = parsed.row
    if parsed.result.has_rival or any(word.is_disputed for word in parsed.result.value.words):
        return RowReviewReason.UNCERTAIN_VALUE
    if row.value is not None and not is_plausible(row.value, row.unit, row.analyte_code):
        return RowReviewReason.IMPLAUSIBLE_VALUE
    if any(r.low is not None and r.high is not None and r.low > r.high for r in row.ranges):
        return RowReviewReason.UNCERTAIN_RANGE
    return None
