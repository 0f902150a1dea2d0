"""Applies a person's corrections: confirming a review, editing a ready report, entering results by hand."""

from dataclasses import replace

from sqlalchemy.orm import Session

from plainlab.analysis.printed import PrintedRange, PrintedRow
from plainlab.catalog.analytes import get_analyte
from plainlab.catalog.conversion import is_unit_expected
from plainlab.catalog.matching import derive_analyte_code, match_analyte
from plainlab.enums import Specimen
from plainlab.errors import InvalidFieldError
from plainlab.profiles.models import Profile
from plainlab.reports.inputs import ManualReportInput, ResultsInput, ValueInput
from plainlab.reports.models import Report, ReportStatus, ResultValue
from plainlab.reports.regeneration import regenerate_profile
from plainlab.reports.service import require_status
from plainlab.reports.upload import find_resent_report
from plainlab.sync.change_log import mark_changed


def create_manual_report(session: Session, profile: Profile, entry: ManualReportInput) -> Report:
    """A resent entry replaces the results of its report, since the person may have edited them before resending."""
    report = find_resent_report(session, profile.user_id, entry.entry_id, file_hash=None) if entry.entry_id else None
    if report is None:
        report = Report(profile=profile, status=ReportStatus.READY, upload_id=entry.entry_id)
        session.add(report)
        session.flush()
    save_results(session, report, entry)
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


def build_row(value_input: ValueInput, stored: ResultValue | None = None) -> PrintedRow:
    """`stored` is the row that `value_input` corrects."""
    # A report's section states the specimen. For a row entered by hand it only followed from the old name.
    specimen = stored.specimen if stored and stored.source else None
    ranges = build_ranges(value_input, find_selected_range(stored) if stored else None)
    analyte_code = resolve_analyte_code(value_input, specimen, stored)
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
    row = replace(build_row(value_input, stored), panel=stored.panel, source=stored.source)
    is_same_range = (value_input.ref_low, value_input.ref_high) == (stored.ref_low, stored.ref_high)
    is_same_result = (row.value, row.comparator, row.text_value) == (stored.value, stored.comparator, stored.text_value)
    if row.analyte_code == stored.analyte_code:
        row = replace(row, specimen=stored.specimen)
    if is_same_range:
        row = replace(row, ranges=stored.ranges, ref_text=stored.ref_text)
    if is_same_range and is_same_result:
        row = replace(row, lab_flag=stored.lab_flag)
    return row


def find_selected_range(stored: ResultValue) -> PrintedRange | None:
    return next((item for item in stored.ranges if (item.low, item.high) == (stored.ref_low, stored.ref_high)), None)


def build_ranges(value_input: ValueInput, replaced_range: PrintedRange | None) -> tuple[PrintedRange, ...]:
    """The editor has no field for "<" or ">", so a corrected one-sided range stays as strict as `replaced_range`."""
    low, high = value_input.ref_low, value_input.ref_high
    if low is not None and high is not None:
        return (PrintedRange(f"{low:f} – {high:f}", low, high),)
    if low is not None:
        is_strict = replaced_range is not None and replaced_range.is_low_strict
        return (PrintedRange(f"{'>' if is_strict else '≥'} {low:f}", low=low, is_low_strict=is_strict),)
    if high is not None:
        is_strict = replaced_range is not None and replaced_range.is_high_strict
        return (PrintedRange(f"{'<' if is_strict else '≤'} {high:f}", high=high, is_high_strict=is_strict),)
    return ()


def resolve_analyte_code(value_input: ValueInput, specimen: Specimen | None, stored: ResultValue | None) -> str:
    if value_input.analyte_code and get_analyte(value_input.analyte_code):
        return value_input.analyte_code
    if stored and is_same_test(stored, value_input):
        return stored.analyte_code
    match = match_analyte(value_input.name, value_input.unit, specimen)
    return match.analyte.code if match else derive_analyte_code(value_input.name, value_input.unit, specimen)


def is_same_test(stored: ResultValue, value_input: ValueInput) -> bool:
    """Matching the name again would lose a code that OCR correction or the catalog search supplied."""
    analyte = get_analyte(stored.analyte_code)
    is_unit_compatible = analyte is not None and is_unit_expected(value_input.unit, analyte)
    return value_input.name == stored.printed_name and (value_input.unit == stored.unit or is_unit_compatible)
