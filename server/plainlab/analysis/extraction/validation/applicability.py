"""Finds rows with ranges of which none is for the printed patient. The one that applies was probably not read."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date

from plainlab.analysis.extraction.validation.content_checks import list_numeric_ranges
from plainlab.analysis.interpretation.context import PatientContext
from plainlab.analysis.interpretation.ranges import select_range
from plainlab.analysis.printed import PrintedRange, PrintedRow, RowReviewReason
from plainlab.enums import Sex

DAYS_PER_YEAR = 365.25
TYPICAL_AGES_YEARS = (1, 10, 16, 25, 35, 45, 55, 65, 75, 85)


def mark_rows_without_applicable_range(
    rows: Sequence[PrintedRow], sex: Sex | None, birth_date: date | None, lab_date: date | None
) -> tuple[PrintedRow, ...]:
    """Where the report does not give the sex or the birth date, a range for any sex or age is enough."""
    ages_years = [(lab_date - birth_date).days / DAYS_PER_YEAR] if birth_date and lab_date else TYPICAL_AGES_YEARS
    contexts = [PatientContext(sex=s, age_years=age) for s in ([sex] if sex else Sex) for age in ages_years]
    return tuple(
        replace(row, review_reason=row.review_reason or RowReviewReason.UNCERTAIN_RANGE)
        if row.value is not None and _lacks_applicable_range(list_numeric_ranges(row), contexts)
        else row
        for row in rows
    )


def _lacks_applicable_range(ranges: list[PrintedRange], contexts: list[PatientContext]) -> bool:
    # The diary supplies the cycle phase and the reproductive state later.
    if not ranges or any(printed.cycle_phase or printed.reproductive_state for printed in ranges):
        return False
    return not any(select_range(ranges, context) for context in contexts)
