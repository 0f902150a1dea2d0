"""Finds reports that repeat stored results, such as a photo of a report that was already added as a PDF."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date

from plainlab.reports.models import Report, ReportStatus


def mark_duplicates(reports: Iterable[Report]) -> None:
    """Point each report at another ready report of the same date that holds all of its results."""
    reports_by_date: dict[date | None, list[Report]] = defaultdict(list)
    for report in reports:
        reports_by_date[report.lab_date].append(report)
    for same_date_reports in reports_by_date.values():
        if len(same_date_reports) > 1:
            _mark_same_date_duplicates(same_date_reports)
        elif same_date_reports[0].duplicate_of_id is not None:
            # The values of a report that is alone on its date may not be loaded.
            same_date_reports[0].duplicate_of_id = None


def _mark_same_date_duplicates(reports: list[Report]) -> None:
    """The original is the ready report with the most results, and of equal ones the first that was added."""
    results = {report: _collect_results(report) for report in reports}
    originals: list[Report] = []
    for report in sorted(
        reports, key=lambda report: (report.status != ReportStatus.READY, -len(results[report]), report.created_at)
    ):
        supersets = (original.id for original in originals if results[report] <= results[original])
        report.duplicate_of_id = next(supersets, None) if results[report] else None
        if report.status == ReportStatus.READY and report.duplicate_of_id is None:
            originals.append(report)


def _collect_results(report: Report) -> set[object]:
    return {(value.analyte_code, value.value, value.comparator, value.text_value) for value in report.values}
