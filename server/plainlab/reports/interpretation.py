"""Interprets one stored report and writes the outcome to its columns."""

from dataclasses import replace

from plainlab.analysis.interpretation.formatting import format_range
from plainlab.analysis.interpretation.questions import write_questions
from plainlab.analysis.interpretation.summaries import summarize_report
from plainlab.analysis.interpretation.values import InterpretedValue, interpret_value, rank_values
from plainlab.catalog.analytes import get_analyte, get_panel_name
from plainlab.enums import CyclePhase, Language
from plainlab.reports.models import ReportStatus, ResultValue
from plainlab.trends.scales import compute_row_scale
from plainlab.trends.timeline import TimelineEntry


def interpret_entry(entry: TimelineEntry, language: Language) -> list[InterpretedValue]:
    """Return one InterpretedValue for each of the report's values, in their order."""
    context = replace(entry.context, language=language)
    previous_rows = {code: previous.dated_rows_by_code[code] for code, previous in entry.previous_by_code.items()}
    return [interpret_value(row, context, previous_rows.get(row.analyte_code)) for row in entry.printed_rows]


def store_interpretation(entry: TimelineEntry) -> None:
    report, language = entry.report, entry.context.language
    interpreted_values = interpret_entry(entry, language)
    primary_by_code = {value.row.analyte_code: value for value in rank_values(interpreted_values)}
    for stored, interpreted in zip(report.values, interpreted_values, strict=True):
        _store_value(stored, interpreted, language)
        stored.is_primary = interpreted is primary_by_code[stored.analyte_code]

    confirmed_values = interpreted_values if report.status == ReportStatus.READY else []
    summary = summarize_report(confirmed_values, language)
    report.headline = summary.headline
    report.summary = summary.text
    report.doctor_questions = tuple(write_questions(confirmed_values, language))


def _store_value(stored: ResultValue, interpreted: InterpretedValue, language: Language) -> None:
    selected_range, cycle_status = interpreted.selected_range, interpreted.cycle_status
    analyte = get_analyte(stored.analyte_code)
    stored.display_name = interpreted.display_name
    stored.panel_name = get_panel_name(analyte.panel, language) if analyte else None
    stored.ref_low = selected_range.low if selected_range else None
    stored.ref_high = selected_range.high if selected_range else None
    stored.ref_label = format_range(selected_range, language) if selected_range else None
    stored.flag = interpreted.flag
    stored.rank = interpreted.rank
    stored.explanation = interpreted.explanation
    stored.full_explanation = interpreted.full_explanation
    stored.notice = interpreted.notice
    stored.change = interpreted.change
    stored.chart_scale = None if stored.value is None else compute_row_scale(interpreted.row)
    stored.cycle_phase = cycle_status if isinstance(cycle_status, CyclePhase) else CyclePhase.NONE
    stored.is_cycle_data_missing = cycle_status is CyclePhase.NONE
