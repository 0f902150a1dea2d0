"""A report as plain text, to send to a relative or a doctor."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from plainlab.analysis.interpretation.formatting import (
    format_date,
    format_number,
    format_range,
    format_result,
    join_sentences,
)
from plainlab.analysis.interpretation.notices import describe_notice
from plainlab.analysis.interpretation.questions import write_questions
from plainlab.analysis.interpretation.summaries import summarize_report
from plainlab.analysis.interpretation.values import InterpretedValue, rank_values
from plainlab.catalog.templates import render_template
from plainlab.enums import Language


@dataclass(frozen=True, slots=True)
class SharedReport:
    """`values` are interpreted in `language`."""

    profile_label: str
    lab_date: date | None
    lab_name: str | None
    is_confirmed: bool
    values: Sequence[InterpretedValue]
    language: Language


def write_summary_text(report: SharedReport, today: date) -> str:
    summary = summarize_report(report.values, report.language)
    ranked_values = rank_values(report.values)
    return _join_sections(
        report,
        _write_notices(report, ranked_values, today),
        f"{summary.headline}\n{summary.text}",
        _write_list("results", [_describe_value(value, report.language) for value in ranked_values], report.language),
        _write_list("changes", _describe_changes(ranked_values, report.language), report.language),
        _write_list("questions", write_questions(report.values, report.language), report.language),
    )


def write_questions_text(report: SharedReport) -> str:
    questions = write_questions(report.values, report.language)
    return _join_sections(report, _write_list("questions", questions, report.language))


def write_value_text(report: SharedReport, value: InterpretedValue, today: date) -> str:
    return _join_sections(report, _write_notices(report, [value], today), value.display_name, value.full_explanation)


def _join_sections(report: SharedReport, *sections: str) -> str:
    language = report.language
    lab_date = format_date(report.lab_date, language) if report.lab_date else None
    details = [report.profile_label, lab_date, report.lab_name]
    title = render_template("share.title", language, details=", ".join(filter(None, details)))
    caveat = "" if report.is_confirmed else render_template("share.unconfirmed", language)
    return "\n\n".join(filter(None, [title, caveat, *sections, render_template("share.disclaimer", language)]))


def _write_notices(report: SharedReport, values: Sequence[InterpretedValue], today: date) -> str:
    return "\n".join(
        describe_notice(value.notice, value.display_name, report.lab_date, today, report.language)
        for value in values
        if value.notice
    )


def _write_list(title_key: str, lines: Sequence[str], language: Language) -> str:
    if not lines:
        return ""
    return "\n".join([render_template(f"share.{title_key}", language), *(f"• {line}" for line in lines)])


def _describe_value(value: InterpretedValue, language: Language) -> str:
    result = format_result(value.row, language)
    if value.selected_range:
        result += f" ({render_template('share.range', language, range=format_range(value.selected_range, language))})"
    line = f"{value.display_name}: {result}, {render_template(f'flag.{value.flag}', language)}."
    return join_sentences([line, value.explanation if value.is_finding else None])


def _describe_changes(values: Sequence[InterpretedValue], language: Language) -> list[str]:
    """Only for results that stand out or came back into range, to keep the message short."""
    return [
        f"{value.display_name}: {format_number(change.previous_value, language)} → {format_result(value.row, language)}"
        for value in values
        if (change := value.change)
        and change.previous_value is not None
        and change.delta
        and (value.is_finding or change.is_back_in_range)
    ]
