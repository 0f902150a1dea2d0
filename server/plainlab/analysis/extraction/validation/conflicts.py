"""Finds tests that have different results on different pages, as in a file of merged reports."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace

from plainlab.analysis.printed import PrintedRow, RowReviewReason
from plainlab.catalog.analytes import get_analyte


def mark_conflicting_rows(rows: Sequence[PrintedRow]) -> tuple[PrintedRow, ...]:
    """Only one result of a test joins the history, so a person must say which."""
    rows_by_code: dict[str, list[PrintedRow]] = defaultdict(list)
    for row in rows:
        rows_by_code[row.analyte_code].append(row)
    return tuple(
        replace(row, review_reason=row.review_reason or RowReviewReason.UNCERTAIN_VALUE)
        if any(_is_conflict(row, other) for other in rows_by_code[row.analyte_code])
        else row
        for row in rows
    )


def _is_conflict(row: PrintedRow, other: PrintedRow) -> bool:
    """Several results of a known test on one page are a series. An unknown name that repeats may be a method."""
    if row.value is None or other.value is None or row.source is None or other.source is None:
        return False
    is_comparable = row.unit == other.unit or not (row.unit and other.unit)
    is_series = row.source.page_index == other.source.page_index and get_analyte(row.analyte_code) is not None
    return is_comparable and row.value != other.value and not is_series
