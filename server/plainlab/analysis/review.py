"""Decides whether a person must check a report before its values count."""

from datetime import date, timedelta

from plainlab.analysis.patient import Patient
from plainlab.analysis.printed import PrintedReport, ReportReviewReason
from plainlab.enums import Sex

PATIENT_MISMATCH_REASONS = (
    ReportReviewReason.IMPOSSIBLE_DATE,
    ReportReviewReason.SEX_MISMATCH,
    ReportReviewReason.BIRTH_DATE_MISMATCH,
)
UNSETTLED_DATE_REASONS = (ReportReviewReason.MISSING_DATE, ReportReviewReason.AMBIGUOUS_DATE)


def list_review_reasons(report: PrintedReport, patient: Patient) -> list[ReportReviewReason]:
    reasons = []
    if any(row.review_reason for row in report.rows):
        reasons.append(ReportReviewReason.UNCERTAIN_VALUES)
    if report.unread_lines:
        reasons.append(ReportReviewReason.UNREAD_LINES)
    if report.lab_date is None:
        reasons.append(ReportReviewReason.MISSING_DATE)
    elif report.date_review_reason:
        reasons.append(report.date_review_reason)
    return reasons + list_patient_mismatches(report.lab_date, report.sex, report.birth_date, patient)


def is_possible_lab_date(lab_date: date, patient: Patient) -> bool:
    """A misread year would make the report the newest of the history, or give an adult an infant's ranges."""
    # The patient's time zone can be a day ahead of the server's.
    return (patient.birth_date or date.min) <= lab_date <= date.today() + timedelta(days=1)


def list_patient_mismatches(
    lab_date: date | None, printed_sex: Sex | None, printed_birth_date: date | None, patient: Patient
) -> list[ReportReviewReason]:
    reasons = []
    if lab_date and not is_possible_lab_date(lab_date, patient):
        reasons.append(ReportReviewReason.IMPOSSIBLE_DATE)
    if printed_sex and patient.sex and printed_sex != patient.sex:
        reasons.append(ReportReviewReason.SEX_MISMATCH)
    if printed_birth_date and patient.birth_date and not is_same_birth_date(printed_birth_date, patient.birth_date):
        reasons.append(ReportReviewReason.BIRTH_DATE_MISMATCH)
    return reasons


def is_same_birth_date(printed_date: date, known_date: date) -> bool:
    """Day and month may be swapped, because a printed date does not always say which is which."""
    return printed_date.year == known_date.year and {printed_date.month, printed_date.day} == {
        known_date.month,
        known_date.day,
    }
