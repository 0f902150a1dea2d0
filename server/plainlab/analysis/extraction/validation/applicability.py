"""Finds rows with ranges of which none is for the patient. The one that applies was probably not read."""

from collections.abc import Sequence
from dataclasses import replace

from plainlab.analysis.extraction.validation.content_checks import list_numeric_ranges
from plainlab.analysis.interpretation.context import PatientContext, compute_age_years
from plainlab.analysis.interpretation.ranges import select_range
from plainlab.analysis.patient import Patient
from plainlab.analysis.printed import PrintedRange, PrintedReport, RowReviewReason
from plainlab.enums import Sex

TYPICAL_AGES_YEARS = (1, 10, 16, 25, 35, 45, 55, 65, 75, 85)


def mark_rows_without_applicable_range(report: PrintedReport, patient: Patient) -> PrintedReport:
    """The printed sex and birth date come first. Where neither source has them, a range for any is enough."""
    sex, birth_date = report.sex or patient.sex, report.birth_date or patient.birth_date
    ages_years: Sequence[float] = TYPICAL_AGES_YEARS
    if birth_date and report.lab_date:
        ages_years = [compute_age_years(birth_date, report.lab_date)]
    contexts = [PatientContext(sex=s, age_years=age) for s in ([sex] if sex else Sex) for age in ages_years]
    rows = (
        replace(row, review_reason=row.review_reason or RowReviewReason.UNCERTAIN_RANGE)
        if row.value is not None and _lacks_applicable_range(list_numeric_ranges(row), contexts)
        else row
        for row in report.rows
    )
    return replace(report, rows=tuple(rows))


def _lacks_applicable_range(ranges: list[PrintedRange], contexts: list[PatientContext]) -> bool:
    # The diary supplies the cycle phase and the reproductive state later.
    if not ranges or any(printed.cycle_phase or printed.reproductive_state for printed in ranges):
        return False
    return not any(select_range(ranges, context) for context in contexts)
