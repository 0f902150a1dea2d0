"""The summary of one report, and the overall summary of a history."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta
from itertools import pairwise

from plainlab.analysis.interpretation.comparisons import DatedRow, Direction
from plainlab.analysis.interpretation.formatting import join_sentences, render_names
from plainlab.analysis.interpretation.meanings import Caveat
from plainlab.analysis.interpretation.values import InterpretedValue, interpret_value, rank_values
from plainlab.catalog.templates import render_template
from plainlab.enums import Flag, Language

# A steady rise or fall is one across this many results.
TREND_RESULT_COUNT = 3
MAX_WATCHED_COUNT = 5
# Counted back from the newest report, not from today, so that a stored summary stays true.
SUMMARY_PERIOD = timedelta(days=730)

_CAVEAT_TOPICS = (Caveat.PREGNANCY, Caveat.NO_PROTECTION, Caveat.PROTECTION)
_REPORT_TOPICS = ("urgent", "low", "high", "discuss", *_CAVEAT_TOPICS, "back_in_range", "near_bound")
_HISTORY_TOPICS = ("urgent", "falling", "rising", "low", "high", "discuss", *_CAVEAT_TOPICS, "back_in_range")


@dataclass(frozen=True, slots=True)
class Summary:
    headline: str
    text: str


@dataclass(frozen=True, slots=True)
class HistorySummary:
    summary: Summary
    watched_codes: list[str]
    # The latest result of each analyte that it covers, the most important first.
    values: list[InterpretedValue]


def summarize_report(values: Sequence[InterpretedValue], language: Language) -> Summary:
    ranked_values = rank_values(values)
    if not ranked_values:
        return Summary("", "")
    return Summary(_write_headline(ranked_values, language), _write_text(ranked_values, _REPORT_TOPICS, {}, language))


def summarize_history(histories: Sequence[Sequence[DatedRow]], language: Language) -> HistorySummary:
    """Summarize the latest result of each analyte. Each history is one analyte's results, oldest first."""
    newest_date = max(history[-1].lab_date for history in histories)
    current_histories = [history for history in histories if newest_date - history[-1].lab_date <= SUMMARY_PERIOD]
    latest_values = []
    trend_topics = {}
    for history in current_histories:
        steps = _interpret_last_steps(history)
        latest_values.append(steps[-1])
        if trend_topic := _get_trend_topic(steps):
            trend_topics[steps[-1].row.analyte_code] = trend_topic
    ranked_values = rank_values(latest_values)
    text = _write_text(ranked_values, _HISTORY_TOPICS, trend_topics, language)
    watched_values = [value for value in ranked_values if value.is_finding or value.position.is_near_bound]
    return HistorySummary(
        Summary(_write_headline(ranked_values, language), text),
        [value.row.analyte_code for value in watched_values[:MAX_WATCHED_COUNT]],
        ranked_values,
    )


def _interpret_last_steps(history: Sequence[DatedRow]) -> list[InterpretedValue]:
    if len(history) == 1:
        return [interpret_value(history[0].row, history[0].context)]
    pairs = pairwise(history[-TREND_RESULT_COUNT:])
    return [interpret_value(current.row, current.context, previous) for previous, current in pairs]


def _get_trend_topic(steps: Sequence[InterpretedValue]) -> str | None:
    changes = [step.change for step in steps if step.change and not step.change.is_phase_different]
    if len(changes) < TREND_RESULT_COUNT - 1 or steps[-1].notice or _has_caveat_topic(steps[-1]):
        return None
    directions = {change.direction for change in changes}
    if directions == {Direction.FELL} and steps[-1].flag is Flag.LOW:
        return "falling"
    if directions == {Direction.ROSE} and steps[-1].flag is Flag.HIGH:
        return "rising"
    return None


def _write_headline(ranked_values: Sequence[InterpretedValue], language: Language) -> str:
    notice = ranked_values[0].notice
    inside_count = sum(value.position.is_inside_range and not value.is_finding for value in ranked_values)
    if notice:
        key = str(notice)
    elif inside_count == len(ranked_values):
        key = "all_in_range"
    elif inside_count > len(ranked_values) / 2:
        key = "most_in_range"
    elif ranked_values[0].is_finding:
        key = "some_outside"
    else:
        key = "unknown" if any(value.flag is Flag.UNKNOWN for value in ranked_values) else "protection"
    return render_template(f"headline.{key}", language)


def _write_text(
    ranked_values: Sequence[InterpretedValue],
    topics: Sequence[str],
    trend_topics: Mapping[str, str],
    language: Language,
) -> str:
    """Write one sentence for each of `topics` that has results. `trend_topics` overrides an analyte's topic."""
    names_by_topic = defaultdict(list)
    for value in ranked_values:
        names_by_topic[trend_topics.get(value.row.analyte_code) or _get_topic(value)].append(value.display_name)
    sentences = [
        render_names(f"summary.{topic}", names, language, test_count=TREND_RESULT_COUNT)
        for topic in topics
        if (names := names_by_topic[topic])
    ]
    if unknown_count := sum(value.flag is Flag.UNKNOWN for value in ranked_values):
        sentences.append(render_template("summary.unknown", language, count=unknown_count))
    return join_sentences(sentences) or render_template("summary.nothing_stands_out", language)


def _has_caveat_topic(value: InterpretedValue) -> bool:
    if value.caveat is Caveat.PREGNANCY:
        return value.flag is Flag.HIGH
    return value.caveat in _CAVEAT_TOPICS


def _get_topic(value: InterpretedValue) -> str:
    if value.notice:
        return "urgent"
    if _has_caveat_topic(value):
        return str(value.caveat)
    if value.is_finding and value.position.is_inside_range:
        return Flag.DISCUSS
    if value.change and value.change.is_back_in_range:
        return "back_in_range"
    return "near_bound" if value.position.is_near_bound else value.flag
