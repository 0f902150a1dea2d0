"""Applies a person's corrections: confirming a review, editing a ready report, entering results by hand."""

from dataclasses import replace

from sqlalchemy.orm import Session

from plainlab.analysis.printed import PrintedRange, PrintedRow
from plainlab.catalog.analytes import get_analyte
from plainlab.catalog.matching import derive_analyte_code, match_analyte
from plainlab.enums import Specimen
from plainlab.errors import InvalidFieldError
from plainlab.profiles.models import Profile
from plainlab.reports.inputs import ResultsInput, ValueInput
from plainlab.reports.models import Report, ReportStatus, ResultValue
from plainlab.reports.regeneration import regenerate_profile
from plainlab.reports.service import require_status
from plainlab.sync.change_log import mark_changed


def create_manual_report(session: Session, profile: Profile, results: ResultsInput) -> Report:
    report = Report(profile=profile, status=ReportStatus.READY)
    session.add(report)
    session.flush()
    save_results(session, report, results)
    return report


def save_results(session: Session, report: Report, results: ResultsInput) -> None:
    """Replace the report's results with what the person checked, which makes it ready."""
    require_status(report, ReportStatus.NEEDS_REVIEW, ReportStatus.READY, ReportStatus.FAILED)
    stored_values = {value.id: value for value in report.values}
    values = []
    for position, value_input in enumerate(results.values):
        if value_input.id is None:
            value = ResultValue.from_printed_row(build_row(value_input), position)
        elif value_input.id in stored_values:
            value = stored_values.pop(value_input.id)
            value.set_printed_row(correct_row(value, value_input))
            value.position = position
        else:
            raise InvalidFieldError(f"values.{position}.id", f"report has no value with id={value_input.id}")
        values.append(value)

    report.values = values
    report.lab_date = results.lab_date
    if "lab_name" in results.model_fields_set:
        report.lab_name = results.lab_name or None
    report.status = ReportStatus.READY
    report.error_code = report.error_detail = None
    report.review_reasons = report.unread_lines = ()
    mark_changed(session, report.get_sync_key())
    regenerate_profile(session, report.profile)


def build_row(value_input: ValueInput, specimen: Specimen | None = None) -> PrintedRow:
    ranges = build_ranges(value_input)
    analyte_code = resolve_analyte_code(value_input, specimen)
    analyte = get_analyte(analyte_code)
    return PrintedRow(
        printed_name=value_input.name,
        analyte_code=analyte_code,
        value=value_input.value,
        comparator=value_input.comparator,
        text_value=value_input.text_value,
        unit=value_input.unit,
        ranges=ranges,
        ref_text=ranges[0].text if ranges else None,
        specimen=analyte.specimen if analyte else specimen,
    )


def correct_row(stored: ResultValue, value_input: ValueInput) -> PrintedRow:
    """Keep what the editor does not show, as long as the fields that it depends on are unchanged."""
    row = replace(build_row(value_input, stored.specimen), panel=stored.panel, source=stored.source)
    is_same_name = (row.printed_name, row.unit) == (stored.printed_name, stored.unit)
    is_same_range = (value_input.ref_low, value_input.ref_high) == (stored.ref_low, stored.ref_high)
    is_same_result = (row.value, row.comparator, row.text_value) == (stored.value, stored.comparator, stored.text_value)
    if is_same_name and value_input.analyte_code is None:
        row = replace(row, analyte_code=stored.analyte_code, specimen=stored.specimen)
    if is_same_range:
        row = replace(row, ranges=stored.ranges, ref_text=stored.ref_text)
    if is_same_range and is_same_result:
        row = replace(row, lab_flag=stored.lab_flag)
    return row


def build_ranges(value_input: ValueInput) -> tuple[PrintedRange, ...]:
    low, high = value_input.ref_low, value_input.ref_high
    if low is None and high is None:
        return ()
    if high is None:
        text = f"≥ {low:f}"
    elif low is None:
        text = f"≤ {high:f}"
    else:
        text = f"{low:f} – {high:f}"
    return (PrintedRange(text, low, high),)


def resolve_analyte_code(value_input: ValueInput, specimen: Specimen | None) -> str:
    if value_input.analyte_code and get_analyte(value_input.analyte_code):
        return value_input.analyte_code
    match = match_analyte(value_input.name, value_input.unit, specimen)
    return match.analyte.code if match else derive_analyte_code(value_input.name, value_input.unit, specimen)
