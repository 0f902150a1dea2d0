"""Chooses the results that an answer is about, and says so when there are none."""

from collections.abc import Sequence
from datetime import date
from functools import cache
from typing import Any

from plainlab.analysis.interpretation.formatting import format_names, lower_name
from plainlab.assistant.answers.answer import Card, CardKind
from plainlab.assistant.answers.writer import AnswerWriter
from plainlab.assistant.data_files import read_data_file
from plainlab.assistant.records import History
from plainlab.assistant.topic import Period
from plainlab.assistant.understanding.messages import Question

MAX_SUBJECT_COUNT = 6


@cache
def load_analyte_hints() -> dict[str, Any]:
    return read_data_file("analyte_hints.yaml")


def select_codes(writer: AnswerWriter, question: Question) -> list[str]:
    """Return the asked analytes that have results, each missing one replaced by related ones that do."""
    available = writer.records.names_by_code
    related = load_analyte_hints()["related"]
    codes = [
        candidate
        for code in question.topic.analyte_codes
        for candidate in ([code] if code in available else related.get(code, []))
        if candidate in available
    ]
    return list(dict.fromkeys(codes))[:MAX_SUBJECT_COUNT]


def load_subjects(writer: AnswerWriter, question: Question, max_length: int | None = None) -> list[History]:
    codes = select_codes(writer, question)
    histories = writer.records.load_histories(codes, max_length=max_length) if codes else {}
    return [histories[code] for code in codes]


def report_missing_subjects(writer: AnswerWriter, question: Question) -> None:
    """Name the asked tests without a result. Of a panel, the missing ones matter only if all are missing."""
    asked_codes, found_codes = question.topic.analyte_codes, select_codes(writer, question)
    missing_codes = [
        code
        for code in asked_codes
        if code not in writer.records.names_by_code and not (found_codes and code in question.panel_codes)
    ]
    if not missing_codes:
        return
    writer.add_paragraph(
        writer.render("value.missing", names=list_names(writer, missing_codes)),
        writer.render("value.related") if set(found_codes) - set(asked_codes) else None,
        describe_unconfirmed(writer),
    )
    if not found_codes:
        writer.add_card(Card(CardKind.ADD_REPORT))


def report_no_results(writer: AnswerWriter) -> None:
    writer.add_paragraph(writer.render("reports.none"), describe_unconfirmed(writer))
    writer.add_card(Card(CardKind.ADD_REPORT))


def describe_unconfirmed(writer: AnswerWriter) -> str | None:
    return writer.render("reports.unconfirmed") if writer.records.has_unconfirmed_report() else None


def list_names(writer: AnswerWriter, codes: Sequence[str]) -> str:
    return format_names([lower_name(writer.get_name(code), writer.language) for code in codes], writer.language)


def render_with_names(writer: AnswerWriter, key: str, codes: Sequence[str]) -> str:
    """Fill a template whose {names} is capitalised only where it opens the sentence."""
    names = list_names(writer, codes)
    text = writer.render(key, names=names)
    return writer.get_name(codes[0])[0] + text[1:] if text.startswith(names) else text


def find_nearest_date(dates: Sequence[date], period: Period) -> date:
    """Return the last date inside `period`, or else the one closest to it. `dates` are in ascending order."""
    inside_dates = [day for day in dates if day in period]
    if inside_dates:
        return inside_dates[-1]
    return min(dates, key=lambda day: min(abs(day - period.start), abs(day - period.end)))
