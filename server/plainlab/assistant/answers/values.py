"""Answers about particular tests."""

from collections.abc import Sequence
from datetime import timedelta

from plainlab.analysis.interpretation.comparisons import Direction
from plainlab.analysis.interpretation.explanations import (
    describe_caveat,
    describe_change,
    describe_cycle,
    describe_meaning,
    describe_result,
)
from plainlab.analysis.interpretation.formatting import format_result, join_sentences
from plainlab.assistant.answers.conversation import list_watched_codes
from plainlab.assistant.answers.subjects import (
    find_nearest_date,
    load_subjects,
    report_missing_subjects,
    report_no_results,
)
from plainlab.assistant.answers.writer import AnswerWriter
from plainlab.assistant.intents import Intent
from plainlab.assistant.records import History, compute_heights, interpret_last
from plainlab.assistant.topic import Period
from plainlab.assistant.understanding.messages import Question
from plainlab.catalog.templates import render_template
from plainlab.catalog.texts import get_analyte_text

# More results than this are listed one a line instead of being described.
MAX_DESCRIBED_COUNT = 2
MAX_EXPLAINED_COUNT = 3
# "Is that bad?" asks for more than the number.
WORRY_CONCEPTS = frozenset({"pronoun", "serious", "abnormal", "in_range", "low", "high"})
# A test shortly before "the past year" is still its natural starting point.
BASELINE_MARGIN = timedelta(days=60)


def answer_latest_value(writer: AnswerWriter, question: Question) -> None:
    histories = _load_asked_histories(writer, question, max_length=2)
    if len(histories) > MAX_DESCRIBED_COUNT:
        list_results(writer, "value.list_latest", histories)
    else:
        is_worried = not question.concepts.isdisjoint(WORRY_CONCEPTS)
        for history in histories:
            meaning = describe_meaning(interpret_last(history).facts) if is_worried else []
            _describe_last_result(writer, "value.latest", history, join_sentences(meaning))
    _suggest_next(writer, histories, Intent.VALUE_TREND, Intent.ANALYTE_MEANING)


def answer_value_on_date(writer: AnswerWriter, question: Question) -> None:
    period = question.topic.period
    if period is None and "earliest" not in question.concepts:
        answer_value_trend(writer, question)
        return
    histories = [_cut_at_period(history, period) for history in _load_asked_histories(writer, question)]
    if len(histories) > MAX_DESCRIBED_COUNT:
        list_results(writer, "value.list_nearest", histories)
    else:
        for history in histories:
            is_inside = period is None or history[-1].lab_date in period
            _describe_last_result(writer, "value.on_date" if is_inside else "value.nearest", history)
    _suggest_next(writer, histories, Intent.VALUE_TREND, Intent.VALUE_LATEST)


def answer_value_trend(writer: AnswerWriter, question: Question) -> None:
    histories, period = _load_asked_histories(writer, question), question.topic.period
    if period and histories and not any(result.lab_date in period for history in histories for result in history):
        writer.add_paragraph(writer.render("trend.none_in_period"))
    for history in histories:
        if len(history) == 1:
            _describe_last_result(writer, "value.latest", history, writer.render("trend.single"))
        else:
            _describe_trend(writer, _select_span(history, period), is_brief=len(histories) > 1)
    _suggest_next(writer, histories, Intent.ANALYTE_MEANING, Intent.RETEST)


def answer_analyte_meaning(writer: AnswerWriter, question: Question) -> None:
    if not question.topic.analyte_codes:
        _ask_which_test(writer, Intent.ANALYTE_MEANING)
        return
    codes = question.topic.analyte_codes[:MAX_EXPLAINED_COUNT]
    histories = writer.records.load_histories(codes, max_length=2)
    for code in codes:
        _explain_analyte(writer, code, question.concepts, histories.get(code), is_brief=len(codes) > 1)
    _suggest_next(writer, list(histories.values()), Intent.VALUE_TREND, Intent.RETEST)


def list_results(writer: AnswerWriter, introduction_key: str, histories: Sequence[History]) -> None:
    """List the last result of each history, then any notice that one of them carries."""
    pairs = [(history, interpret_last(history)) for history in histories]
    writer.add_list(writer.render(introduction_key), [writer.describe_result_line(*pair) for pair in pairs])
    writer.add_paragraph(*(writer.describe_notice(history[-1], value) for history, value in pairs))


def _load_asked_histories(writer: AnswerWriter, question: Question, max_length: int | None = None) -> list[History]:
    if not writer.records.names_by_code:
        report_no_results(writer)
        return []
    if not question.topic.analyte_codes:
        _ask_which_test(writer, Intent.VALUE_TREND if max_length is None else Intent.VALUE_LATEST)
        return []
    report_missing_subjects(writer, question)
    return load_subjects(writer, question, max_length)


def _ask_which_test(writer: AnswerWriter, intent: Intent) -> None:
    writer.add_paragraph(writer.render("value.which_test"), writer.render("urgent_hint"))
    for code in list_watched_codes(writer.records):
        writer.suggest(intent, code)


def _describe_last_result(writer: AnswerWriter, key: str, history: History, closing: str | None = None) -> None:
    result, value = history[-1], interpret_last(history)
    writer.cite_result(history)
    writer.add_paragraph(
        writer.render_with_name(key, result.row.analyte_code, date=result.lab_date),
        describe_result(value.facts),
        describe_caveat(value.facts),
        *describe_cycle(value.facts)[:1],
        *describe_change(value.facts),
        closing,
    )
    writer.add_paragraph(writer.describe_notice(result, value))


def _describe_trend(writer: AnswerWriter, span: History, *, is_brief: bool) -> None:
    first, last = span[0], span[-1]
    value = last.interpret(first)
    change = value.change
    writer.add_sources(span)
    writer.add_paragraph(
        writer.render_with_name(
            f"trend.{change.direction if change else Direction.NOT_COMPARABLE}",
            last.row.analyte_code,
            previous=writer.highlight(writer.format_earlier_result(first, last, change)),
            previous_date=first.lab_date,
            value=writer.cite_result(span),
            date=last.lab_date,
        ),
        render_template(f"position.{value.position}", writer.language),
        render_template("cycle.different_phases", writer.language) if change and change.is_phase_different else None,
    )
    if len(span) > 2:
        # The first and the last result alone can hide a recent turn.
        previous = span[-2]
        previous_text = writer.format_earlier_result(previous, last, interpret_last(span).change)
        writer.add_paragraph(
            writer.render("trend.previous", value=previous_text, date=previous.lab_date),
            None if is_brief else _describe_extremes(writer, span),
        )
    writer.add_paragraph(writer.describe_notice(last, value))


def _describe_extremes(writer: AnswerWriter, span: History) -> str | None:
    """Only when the path was not straight, since the first and last results otherwise say it all."""
    ordered_results = [result for result, _ in sorted(compute_heights(span), key=lambda pair: pair[1])]
    # A result such as "<5" has no height, and may be the lowest or the highest.
    if len(ordered_results) < len(span):
        return None
    low, high = ordered_results[0], ordered_results[-1]
    if {low.lab_date, high.lab_date} <= {span[0].lab_date, span[-1].lab_date}:
        return None
    return writer.render(
        "trend.extremes",
        low=format_result(low.row, writer.language),
        low_date=low.lab_date,
        high=format_result(high.row, writer.language),
        high_date=high.lab_date,
    )


def _explain_analyte(
    writer: AnswerWriter, code: str, concepts: frozenset[str], history: History | None, *, is_brief: bool
) -> None:
    text = get_analyte_text(code, writer.language)
    sides = []
    if text is None:
        writer.add_paragraph(render_template("explanation.outside_catalog", writer.language))
    else:
        sides = [side for concept, side in (("low", text.low), ("high", text.high)) if concept in concepts]
        includes_factors = not is_brief or not concepts.isdisjoint({"effect", "lifestyle"})
        writer.add_paragraph(text.about, *sides, text.factors if includes_factors else None)
    if history:
        result, value = history[-1], interpret_last(history)
        meaning = [] if sides or is_brief else describe_meaning(value.facts)
        writer.cite_result(history)
        writer.add_paragraph(
            writer.render_with_name("value.latest", code, date=result.lab_date),
            describe_result(value.facts),
            *meaning,
            writer.describe_notice(result, value),
        )


def _cut_at_period(history: History, period: Period | None) -> History:
    """Return `history` up to the result nearest to `period`, or up to its first result without one."""
    dates = [result.lab_date for result in history]
    return history[: dates.index(find_nearest_date(dates, period)) + 1] if period else history[:1]


def _select_span(history: History, period: Period | None) -> History:
    """Return the results of `period`. If it holds fewer than two, start from the last one before it."""
    if period is None:
        return history
    inside = [result for result in history if period.start - BASELINE_MARGIN <= result.lab_date <= period.end]
    if len(inside) > 1:
        return inside
    start_index = max((index for index, result in enumerate(history) if result.lab_date < period.start), default=0)
    return history[min(start_index, len(history) - 2) :]


def _suggest_next(writer: AnswerWriter, histories: Sequence[History], *intents: Intent) -> None:
    if histories:
        for intent in intents:
            writer.suggest(intent, histories[0][-1].row.analyte_code)
        writer.suggest(Intent.APPOINTMENT_QUESTIONS)
