"""Answers about a whole report, or about everything that stands out."""

from dataclasses import dataclass
from datetime import date

from plainlab.analysis.interpretation.comparisons import Direction
from plainlab.analysis.interpretation.formatting import format_short_date
from plainlab.analysis.interpretation.summaries import summarize_report
from plainlab.analysis.interpretation.values import InterpretedValue, rank_values
from plainlab.assistant.answers.answer import Card, CardKind
from plainlab.assistant.answers.subjects import (
    MAX_SUBJECT_COUNT,
    describe_unconfirmed,
    find_nearest_date,
    list_names,
    report_no_results,
)
from plainlab.assistant.answers.values import answer_latest_value, answer_value_trend, list_results
from plainlab.assistant.answers.writer import AnswerWriter
from plainlab.assistant.intents import Intent
from plainlab.assistant.records import History, interpret_last
from plainlab.assistant.understanding.messages import Question
from plainlab.catalog.templates import render_template
from plainlab.enums import Flag

MAX_CHANGE_COUNT = 4

_TOWARD_RANGE = {(Flag.LOW, Direction.ROSE), (Flag.HIGH, Direction.FELL)}
_AWAY_FROM_RANGE = {(Flag.LOW, Direction.FELL), (Flag.HIGH, Direction.ROSE)}


@dataclass(frozen=True, slots=True)
class LabDay:
    """The results of one date, which may come from several reports."""

    lab_date: date
    # Each ends with that date's result, after the previous one if there is any.
    histories: dict[str, History]
    # The most important first.
    values: list[InterpretedValue]


def answer_report_summary(writer: AnswerWriter, question: Question) -> None:
    if question.topic.analyte_codes:
        answer_latest_value(writer, question)
        return
    if (day := _load_lab_day(writer, question)) is None:
        return
    summary = summarize_report(day.values, writer.language)
    writer.add_paragraph(writer.render("reports.summary", date=day.lab_date, headline=summary.headline))
    writer.add_paragraph(summary.text)
    writer.add_paragraph(*(writer.describe_notice(day.histories[v.row.analyte_code][-1], v) for v in day.values))
    writer.add_paragraph(describe_unconfirmed(writer))
    for history in day.histories.values():
        writer.add_card(Card(CardKind.REPORT, report_id=history[-1].report_id))
        writer.add_sources(history)
    for intent in (Intent.OUT_OF_RANGE, Intent.CHANGES, Intent.APPOINTMENT_QUESTIONS):
        writer.suggest(intent)


def answer_out_of_range(writer: AnswerWriter, question: Question) -> None:
    if question.topic.analyte_codes:
        answer_latest_value(writer, question)
        return
    summary = writer.records.overall_summary
    if summary is None:
        report_no_results(writer)
        return
    day = _load_lab_day(writer, question) if question.topic.period else None
    histories, values = (day.histories, day.values) if day else (writer.records.recent_histories, summary.values)
    codes = [value.row.analyte_code for value in values if value.is_finding]
    if codes:
        list_results(writer, "findings.intro", [histories[code] for code in codes[:MAX_SUBJECT_COUNT]])
        _name_remaining(writer, codes[MAX_SUBJECT_COUNT:])
        writer.suggest(Intent.ANALYTE_MEANING, codes[0])
    else:
        writer.add_paragraph(render_template("summary.nothing_stands_out", writer.language))
    unknown_count = sum(value.flag is Flag.UNKNOWN and not value.is_finding for value in values)
    writer.add_paragraph(
        render_template("summary.unknown", writer.language, count=unknown_count) if unknown_count else None,
        writer.render("findings.reassurance") if codes and not values[0].notice else None,
        describe_unconfirmed(writer),
    )
    writer.suggest(Intent.CHANGES)
    writer.suggest(Intent.APPOINTMENT_QUESTIONS)


def answer_changes(writer: AnswerWriter, question: Question) -> None:
    if question.topic.analyte_codes:
        answer_value_trend(writer, question)
        return
    if (day := _load_compared_day(writer, question)) is None:
        return
    if not any(value.change for value in day.values):
        writer.add_paragraph(writer.render("changes.first", date=day.lab_date))
        writer.add_card(Card(CardKind.ADD_REPORT))
        return
    key, values = _select_changes(day.values, question.concepts)
    if values:
        lines = [_describe_change(writer, day, value) for value in values[:MAX_CHANGE_COUNT]]
        writer.add_list(writer.render(f"changes.{key}", date=day.lab_date), lines)
        _name_remaining(writer, [value.row.analyte_code for value in values[MAX_CHANGE_COUNT:]])
        writer.suggest(Intent.VALUE_TREND, values[0].row.analyte_code)
    else:
        writer.add_paragraph(writer.render(f"changes.no_{key}", date=day.lab_date))
    writer.add_paragraph(*(writer.describe_notice(day.histories[v.row.analyte_code][-1], v) for v in day.values))
    writer.suggest(Intent.OUT_OF_RANGE)
    writer.suggest(Intent.APPOINTMENT_QUESTIONS)


def _load_lab_day(writer: AnswerWriter, question: Question) -> LabDay | None:
    """Load the latest date's results, or those nearest to the asked period. Without any, say so."""
    dates, period = writer.records.list_lab_dates(), question.topic.period
    if not dates:
        report_no_results(writer)
        return None
    lab_date = find_nearest_date(dates, period) if period else dates[-1]
    if period and lab_date not in period and writer.records.today not in period:
        writer.add_paragraph(writer.render("reports.nearest", date=lab_date))
    return _build_lab_day(lab_date, writer.records.load_histories(max_length=2, end_date=lab_date))


def _load_compared_day(writer: AnswerWriter, question: Question) -> LabDay | None:
    """With a period, compare its first report with its last, or with the latest if it holds only one."""
    dates, period = writer.records.list_lab_dates(), question.topic.period
    if not dates or period is None:
        return _load_lab_day(writer, question)
    inside_dates = [day for day in dates if day in period] or [find_nearest_date(dates, period)]
    end_date = inside_dates[-1] if len(inside_dates) > 1 else dates[-1]
    histories = writer.records.load_histories(max_length=2, end_date=end_date)
    if inside_dates[0] < end_date:
        baselines = writer.records.load_histories(max_length=1, end_date=inside_dates[0])
        histories = {code: [*baselines.get(code, ()), history[-1]] for code, history in histories.items()}
    return _build_lab_day(end_date, histories)


def _build_lab_day(lab_date: date, histories: dict[str, History]) -> LabDay:
    tested = {code: history for code, history in histories.items() if history[-1].lab_date == lab_date}
    return LabDay(lab_date, tested, rank_values(map(interpret_last, tested.values())))


def _select_changes(values: list[InterpretedValue], concepts: frozenset[str]) -> tuple[str, list[InterpretedValue]]:
    """Return the template's key and the changed results. "Better" and "worse" only ever mean the lab's range."""
    moved = [(value, change) for value in values if (change := value.change) and change.delta]
    comparable = [(value, change) for value, change in moved if not change.is_phase_different]
    improved = [
        value
        for value, change in comparable
        if (change.previous_flag, change.direction) in _TOWARD_RANGE
        and (value.flag, change.direction) not in _AWAY_FROM_RANGE
    ]
    worsened = [value for value, change in comparable if (value.flag, change.direction) in _AWAY_FROM_RANGE]
    asked_directions = concepts & {"improvement", "worsening"}
    if len(asked_directions) == 1:
        return ("improved", improved) if "improvement" in concepts else ("worsened", worsened)
    notable = [*worsened, *improved]
    return "intro", notable + [value for value, _ in moved if value not in notable]


def _describe_change(writer: AnswerWriter, day: LabDay, value: InterpretedValue) -> str:
    history = day.histories[value.row.analyte_code]
    return writer.render(
        "changes.line",
        name=value.display_name,
        previous=writer.format_earlier_result(history[-2], history[-1], value.change),
        previous_date=format_short_date(history[-2].lab_date, writer.language),
        value=writer.cite_result(history),
        flag=render_template(f"flag.{value.flag}", writer.language),
    )


def _name_remaining(writer: AnswerWriter, codes: list[str]) -> None:
    if codes:
        writer.add_paragraph(writer.render("findings.more", names=list_names(writer, codes)))
