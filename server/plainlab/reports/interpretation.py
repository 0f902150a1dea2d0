"""Interprets one stored report and writes the outcome to its columns."""

from dataclasses import replace

from plainlab.analysis.interpretation.formatting import format_range
from plainlab.analysis.interpretation.questions import write_questions
from plainlab.analysis.interpretation.summaries import summarize_report
from plainlab.analysis.interpretation.values import InterpretedValue, interpret_value, rank_values
from plainlab.bulk_update import BulkUpdate
from plainlab.catalog.analytes import get_analyte, get_panel_name
from plainlab.enums import CyclePhase, Language
from plainlab.reports.models import Report, ReportStatus, ResultValue
from plainlab.trends.scales import compute_row_scale
from plainlab.trends.timeline import TimelineEntry


def interpret_entry(entry: TimelineEntry, language: Language) -> list[InterpretedValue]:
    """Return one InterpretedValue for each of the report's values, in their order."""
    context = replace(entry.context, language=language)
    previous_rows = {code: previous.dated_rows_by_code[code] for code, previous in entry.previous_by_code.items()}
    return [interpret_value(row, context, previous_rows.get(row.analyte_code)) for row in entry.printed_rows]


def store_interpretation(
    entry: TimelineEntry, report_update: BulkUpdate[Report], value_update: BulkUpdate[ResultValue]
) -> None:
    report, language = entry.report, entry.context.language
    interpreted_values = interpret_entry(entry, language)
    primary_by_code = {value.row.analyte_code: value for value in rank_values(interpreted_values)}
    for stored, interpreted in zip(report.values, interpreted_values, strict=True):
        is_primary = interpreted is primary_by_code[stored.analyte_code]
        value_update.assign_values(stored, _build_value_columns(interpreted, language) | {"is_primary": is_primary})

    confirmed_values = interpreted_values if report.status == ReportStatus.READY else []
    summary = summarize_report(confirmed_values, language)
    questions = tuple(write_questions(confirmed_values, language))
    report_update.assign_values(
        report, {"headline": summary.headline, "summary": summary.text, "doctor_questions": questions}
    )


def _build_value_columns(interpreted: InterpretedValue, language: Language) -> dict[str, object]:
    row, selected_range, cycle_status = interpreted.row, interpreted.selected_range, interpreted.cycle_status
    analyte = get_analyte(row.analyte_code)
    return {
        "display_name": interpreted.display_name,
        "panel_name": get_panel_name(analyte.panel, language) if analyte else None,
        "ref_low": selected_range.low if selected_range else None,
        "ref_high": selected_range.high if selected_range else None,
        "ref_label": format_range(selected_range, language) if selected_range else None,
        "flag": interpreted.flag,
        "rank": interpreted.rank,
        "explanation": interpreted.explanation,
        "full_explanation": interpreted.full_explanation,
        "notice": interpreted.notice,
        "change": interpreted.change,
        "chart_scale": None if row.value is None else compute_row_scale(row),
        "cycle_phase": cycle_status if isinstance(cycle_status, CyclePhase) else CyclePhase.NONE,
        "is_cycle_data_missing": cycle_status is CyclePhase.NONE,
    }
