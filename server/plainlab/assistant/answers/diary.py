"""Answers from the cycle log, the trackers and the illness diary."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import func, select

from plainlab.analysis.interpretation.formatting import format_date
from plainlab.assistant.answers.answer import Card, CardKind
from plainlab.assistant.answers.subjects import MAX_SUBJECT_COUNT
from plainlab.assistant.answers.values import answer_latest_value
from plainlab.assistant.answers.writer import AnswerWriter
from plainlab.assistant.diary_records import (
    ReadingSeries,
    find_last_entry_date,
    format_temperature,
    list_episodes,
    list_illness_entries,
    load_series,
)
from plainlab.assistant.templates import load_texts
from plainlab.assistant.topic import Period
from plainlab.assistant.understanding.messages import Question
from plainlab.assistant.understanding.words import split_folded_words
from plainlab.diary.cycle.rules import CycleAnalysis, find_phase
from plainlab.diary.illness.models import IllnessEntry, IllnessEpisode
from plainlab.diary.trackers.models import Habit, HabitDay, TrackerKind
from plainlab.enums import CyclePhase, Sex

DEFAULT_PERIOD_LENGTH = timedelta(days=29)
MAX_EARLIER_EPISODE_COUNT = 4
# Enough of a word to recognise an episode's title through inflection.
TITLE_STEM_LENGTH = 5
TRACKER_KINDS_BY_CONCEPT = {
    "blood_pressure": TrackerKind.BP,
    "glucose": TrackerKind.GLUCOSE,
    "weight": TrackerKind.WEIGHT,
    "sleep": TrackerKind.SLEEP,
}


def answer_cycle(writer: AnswerWriter, question: Question) -> None:
    records = writer.records
    if question.topic.analyte_codes:
        # A hormone's result names the phase that it was taken in.
        answer_latest_value(writer, question)
        return
    if records.profile.sex is not Sex.FEMALE:
        writer.add_paragraph(writer.render("cycle.unavailable"))
        return
    writer.add_card(Card(CardKind.CYCLE))
    analysis = records.cycle_history.analysis
    if not analysis.cycles:
        writer.add_paragraph(writer.render("cycle.none"))
        return
    last_period = writer.render("cycle.last", date=analysis.cycles[-1].period.start_date)
    average = analysis.average_cycle_days and writer.render("cycle.average", count=analysis.average_cycle_days)
    if records.cycle_history.find_state(records.today) or not analysis.predictions:
        writer.add_paragraph(last_period, writer.render("cycle.paused"))
        return
    writer.add_paragraph(last_period, _describe_next_period(writer, analysis), average or None)
    writer.add_paragraph(_describe_cycle_day(writer, analysis))
    if "fertility" in question.concepts:
        writer.add_paragraph(_describe_fertile_window(writer, analysis))


def answer_tracker(writer: AnswerWriter, question: Question) -> None:
    concepts, period = question.topic.tracker_concepts, question.topic.period
    kinds = [kind for concept, kind in TRACKER_KINDS_BY_CONCEPT.items() if concept in concepts or not concepts]
    last_dates = {kind: day for kind in kinds if (day := find_last_entry_date(writer.records, kind))}
    for kind, last_date in last_dates.items():
        _describe_tracker(writer, kind, last_date, period, is_brief=len(last_dates) > 1)
    habit_lines = _describe_habits(writer, period) if "habit" in concepts or not concepts else []
    writer.add_paragraph(*habit_lines)
    if not last_dates:
        writer.add_paragraph(None if habit_lines else writer.render("tracker.none"))
        writer.add_card(Card(CardKind.DIARY))


def answer_illness(writer: AnswerWriter, question: Question) -> None:
    episodes = list_episodes(writer.records, question.topic.period)
    if not episodes and question.topic.period and (episodes := list_episodes(writer.records)[:1]):
        writer.add_paragraph(writer.render("illness.none_in_period"))
    if not episodes:
        writer.add_paragraph(writer.render("illness.none"))
        writer.add_card(Card(CardKind.DIARY))
        return
    episode, *earlier_episodes = _select_named_episodes(episodes, question.words) or episodes
    writer.add_paragraph(*describe_episode(writer, episode))
    writer.add_card(Card(CardKind.ILLNESS, episode_id=episode.id))
    if earlier_episodes:
        lines = [f"• {_describe_dates(writer, earlier)}" for earlier in earlier_episodes[:MAX_EARLIER_EPISODE_COUNT]]
        writer.add_list(writer.render("illness.earlier"), lines)


def describe_episode(writer: AnswerWriter, episode: IllnessEpisode) -> list[str]:
    entries = list_illness_entries(writer.records, episode)
    symptom_names = load_texts(writer.language)["symptom"]
    names_by_key = {
        "illness.symptoms": [symptom_names.get(symptom, symptom) for entry in entries for symptom in entry.symptoms],
        "illness.medications": [medication for entry in entries for medication in entry.medications],
    }
    return [
        _describe_dates(writer, episode),
        *_describe_temperatures(writer, entries),
        *(
            writer.render(key, names=", ".join(list(dict.fromkeys(names))[:MAX_SUBJECT_COUNT]))
            for key, names in names_by_key.items()
            if names
        ),
    ]


def _describe_next_period(writer: AnswerWriter, analysis: CycleAnalysis) -> str:
    start_date = analysis.predictions[0].period.start_date
    key = "cycle.overdue" if start_date < writer.records.today else "cycle.next"
    return writer.render(key, date=writer.highlight(format_date(start_date, writer.language)))


def _describe_cycle_day(writer: AnswerWriter, analysis: CycleAnalysis) -> str | None:
    today, start_date = writer.records.today, analysis.cycles[-1].period.start_date
    phase = find_phase(analysis.cycles[-1:], today)
    return (
        None if phase is CyclePhase.NONE else writer.render(f"cycle.today.{phase}", day=(today - start_date).days + 1)
    )


def _describe_fertile_window(writer: AnswerWriter, analysis: CycleAnalysis) -> str:
    today = writer.records.today
    current, following = (prediction.fertile_window for prediction in analysis.predictions[:2])
    # Once a period is overdue, the windows that were counted from it mean nothing.
    window = following if current.end_date < today <= analysis.predictions[0].period.start_date else current
    return writer.render("cycle.fertile", start=window.start_date, end=window.end_date)


def _describe_tracker(
    writer: AnswerWriter, kind: TrackerKind, last_date: date, period: Period | None, *, is_brief: bool
) -> None:
    asked_series = load_series(writer.records, kind, period) if period else None
    series = asked_series or load_series(writer.records, kind, Period(last_date - DEFAULT_PERIOD_LENGTH, last_date))
    if series is None:
        return
    last = series.readings[-1]
    writer.add_card(Card(CardKind.TRACKER, tracker_kind=kind))
    writer.add_paragraph(
        writer.render("tracker.none_in_period") if period and not asked_series else None,
        writer.render(
            "tracker.latest" if last.day == last_date else "tracker.in_period",
            name=writer.render(f"tracker.name.{kind}"),
            value=writer.highlight(series.format_numbers(last.numbers, writer.language)),
            date=last.day,
        ),
        *([] if is_brief or len(series.readings) == 1 else _describe_series(writer, series)),
    )


def _describe_series(writer: AnswerWriter, series: ReadingSeries) -> list[str]:
    first = series.readings[0]
    first_text = series.format_numbers(first.numbers, writer.language)
    average = series.format_numbers(series.compute_average(), writer.language)
    return [
        writer.render("tracker.average", date=first.day, first=first_text, average=writer.highlight(average)),
        writer.render("tracker.extremes", span=series.format_span(writer.language)),
    ]


def _describe_habits(writer: AnswerWriter, period: Period | None) -> list[str]:
    records = writer.records
    period = period or Period(records.today - DEFAULT_PERIOD_LENGTH, records.today)
    rows = records.session.execute(
        select(Habit.name, func.count(), func.min(HabitDay.date), func.max(HabitDay.date))
        .join_from(Habit, HabitDay, (HabitDay.habit_id == Habit.id) & (HabitDay.profile_id == Habit.profile_id))
        .where(Habit.profile_id == records.profile.id, HabitDay.date.between(period.start, period.end))
        .group_by(Habit.id, Habit.name)
        .order_by(Habit.name)
    )
    return [
        writer.render("tracker.habit", name=name, count=count, start=start, end=end) for name, count, start, end in rows
    ]


def _select_named_episodes(episodes: Sequence[IllnessEpisode], words: Sequence[str]) -> list[IllnessEpisode]:
    stems = {word[:TITLE_STEM_LENGTH] for word in words}
    return [
        episode
        for episode in episodes
        if all(word[:TITLE_STEM_LENGTH] in stems for word in split_folded_words(episode.title)[:1])
    ]


def _describe_dates(writer: AnswerWriter, episode: IllnessEpisode) -> str:
    if episode.end_date is None:
        return writer.render("illness.ongoing", title=episode.title, start=episode.start_date)
    return writer.render("illness.ended", title=episode.title, start=episode.start_date, end=episode.end_date)


def _describe_temperatures(writer: AnswerWriter, entries: Sequence[IllnessEntry]) -> list[str]:
    readings = [(entry.temperature_c, entry.at.date()) for entry in entries if entry.temperature_c is not None]
    if not readings:
        return []
    readings_by_key = {"illness.peak": max(readings)}
    if readings[-1] != max(readings):
        readings_by_key["illness.last_temperature"] = readings[-1]
    return [
        writer.render(key, value=writer.highlight(format_temperature(writer.records, celsius)), date=day)
        for key, (celsius, day) in readings_by_key.items()
    ]
