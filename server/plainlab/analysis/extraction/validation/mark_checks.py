"""Checks of abnormal values against the lab's habit of marking them."""

from collections.abc import Sequence
from decimal import Decimal

from plainlab.analysis.extraction.parsing.assembly.rows import ParsedRow
from plainlab.analysis.extraction.validation.content_checks import list_numeric_ranges
from plainlab.analysis.printed import PrintedRange, PrintedRow

# A lost point or an extra digit moves a value by a factor of 10, which puts most values this far outside the range.
FAR_OUTSIDE_FACTOR = 3


def measure_marked_share(rows: Sequence[ParsedRow]) -> float:
    """Return the share of the abnormal values that carry the lab's mark, or 0 if there are none."""
    marks = [parsed.row.lab_flag is not None for parsed in rows if is_abnormal(parsed.row)]
    return sum(marks) / len(marks) if marks else 0


def is_unmarked_and_abnormal(parsed: ParsedRow) -> bool:
    """Where the lab marks abnormal values, one without a mark is misread, or has another value's range."""
    row = parsed.row
    # A lab that prints tiers lets them speak, and marks nothing.
    is_in_tier = any(printed.is_abnormal_tier and _contains(printed, row.value or Decimal(0)) for printed in row.ranges)
    return row.lab_flag is None and is_abnormal(row) and (parsed.is_ocr or not is_in_tier)


def is_abnormal(row: PrintedRow) -> bool:
    ranges = list_normal_ranges(row)
    if row.value is None or row.comparator or not ranges:
        return False
    return not any(_contains(printed, row.value) for printed in ranges)


def list_normal_ranges(row: PrintedRow) -> list[PrintedRange]:
    return [printed for printed in list_numeric_ranges(row) if not printed.is_abnormal_tier]


def is_far_outside(row: PrintedRow) -> bool:
    value = row.value
    return value is not None and is_abnormal(row) and all(_is_far_from(r, value) for r in list_normal_ranges(row))


def _is_far_from(printed: PrintedRange, value: Decimal) -> bool:
    is_far_above = printed.high is not None and value > FAR_OUTSIDE_FACTOR * printed.high
    return is_far_above or (printed.low is not None and value < printed.low / FAR_OUTSIDE_FACTOR)


def _contains(printed: PrintedRange, value: Decimal) -> bool:
    return (printed.low is None or value >= printed.low) and (printed.high is None or value <= printed.high)
