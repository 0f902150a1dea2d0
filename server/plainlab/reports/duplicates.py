"""Finds reports that repeat stored results, such as a photo of a report that was already added as a PDF."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date

from plainlab.reports.models import Report, ReportStatus


def mark_duplicates(reports: Iterable[Report]) -> None:
    """Point each report at an earlier ready report of the same date that holds all of its results."""
    originals_by_date: dict[date | None, list[Report]] = defaultdict(list)
    for report in sorted(reports, key=lambda report: report.created_at):
        originals = originals_by_date[report.lab_date]
        report.duplicate_of_id = next((original.id for original in originals if holds_results(original, report)), None)
        if report.status == ReportStatus.READY and report.duplicate_of_id is None:
            originals.append(report)


def holds_results(original: Report, report: Report) -> bool:
    return bool(report.values) and collect_results(report) <= collect_results(original)


def collect_results(report: Report) -> set[object]:
    return {(value.analyte_code, value.value, value.comparator, value.text_value) for value in report.values}
