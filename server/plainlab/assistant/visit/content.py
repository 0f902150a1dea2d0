"""What the visit PDF says, as text in the chosen language."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.orm import Session

from plainlab.analysis.interpretation.formatting import (
    format_range,
    format_result,
    format_short_date,
    join_sentences,
)
from plainlab.analysis.interpretation.questions import write_questions
from plainlab.analysis.interpretation.values import InterpretedValue
from plainlab.assistant.answers.diary import describe_episode
from plainlab.assistant.answers.subjects import list_names
from plainlab.assistant.answers.writer import AnswerWriter
from plainlab.assistant.diary_records import ReadingSeries, list_episodes, load_series
from plainlab.assistant.models import VisitPlan
from plainlab.assistant.records import History, ProfileRecords, compute_heights
from plainlab.assistant.topic import Period
from plainlab.catalog.templates import render_template
from plainlab.diary.trackers.models import TrackerKind
from plainlab.enums import CyclePhase, Flag, Language
from plainlab.profiles.models import Profile

MAX_FINDING_COUNT = 12
TREND_LENGTH = 8
EARLIER_RESULT_COUNT = 2
TRACKER_PERIOD_LENGTH = timedelta(days=29)
ILLNESS_PERIOD_LENGTH = timedelta(days=90)
MAX_EPISODE_COUNT = 3


@dataclass(frozen=True, slots=True)
class Finding:
    name: str
    # The date, and the cycle phase where it matters.
    details: str
    result: str
    flag: Flag
    range: str
    earlier_results: list[str]
    # The day number and the height of each comparable result, oldest first.
    trend_points: list[tuple[int, float]]


@dataclass(frozen=True, slots=True)
class VisitContent:
    language: Language
    patient_name: str
    details: str
    questions: Sequence[str]
    notices: list[str]
    findings: list[Finding]
    # What the table does not show: that nothing stands out, further findings, results without a range.
    findings_note: str
    tracker_rows: list[list[str]]
    illnesses: list[str]


def save_visit_plan(session: Session, profile: Profile, questions: Sequence[str]) -> VisitPlan:
    plan = session.get(VisitPlan, profile.id) or VisitPlan(id=profile.id, profile_id=profile.id)
    plan.questions = tuple(dict.fromkeys(questions))
    session.add(plan)
    return plan


def collect_visit_content(profile_records: ProfileRecords, language: Language) -> VisitContent:
    records = profile_records.translate(language)
    writer, profile, today = AnswerWriter(records), records.profile, records.today
    values = records.overall_summary.values if records.overall_summary else []
    findings = [value for value in values if value.is_finding][:MAX_FINDING_COUNT]
    histories = records.load_histories([value.row.analyte_code for value in findings], max_length=TREND_LENGTH)
    pairs = [(histories[value.row.analyte_code], value) for value in findings]
    all_series = [load_series(records, kind, Period(today - TRACKER_PERIOD_LENGTH, today)) for kind in TrackerKind]
    episodes = list_episodes(records, Period(today - ILLNESS_PERIOD_LENGTH, today))[:MAX_EPISODE_COUNT]
    details = [
        writer.render(f"pdf.patient.{profile.sex}", date=profile.birth_date),
        writer.render("pdf.prepared", date=today),
    ]
    return VisitContent(
        language=language,
        patient_name=profile.label,
        details=" · ".join(details),
        questions=_list_questions(profile_records, records),
        notices=[notice for history, value in pairs if (notice := writer.describe_notice(history[-1], value))],
        findings=[_build_finding(history, value, language) for history, value in pairs],
        findings_note=_write_findings_note(writer, values),
        tracker_rows=[_build_tracker_row(writer, series) for series in all_series if series],
        illnesses=[join_sentences(describe_episode(writer, episode)) for episode in episodes],
    )


def _list_questions(profile_records: ProfileRecords, translated_records: ProfileRecords) -> list[str]:
    """A suggested question is translated as long as it is unedited. The user's own words stay as they are."""
    originals, translations = (
        write_questions(records.overall_summary.values, records.language) if records.overall_summary else []
        for records in (profile_records, translated_records)
    )
    plan = profile_records.session.get(VisitPlan, profile_records.profile.id)
    translation_by_original = dict(zip(originals, translations, strict=True))
    return [translation_by_original.get(text, text) for text in (plan.questions if plan else originals)]


def _build_finding(history: History, value: InterpretedValue, language: Language) -> Finding:
    details = [format_short_date(history[-1].lab_date, language)]
    if value.cycle_status not in (None, CyclePhase.NONE):
        details.append(render_template(f"cycle.{value.cycle_status}", language))
    return Finding(
        name=value.display_name,
        details=" · ".join(details),
        result=format_result(value.row, language),
        flag=value.flag,
        range=format_range(value.selected_range, language) if value.selected_range else "–",
        earlier_results=[
            f"{format_result(result.row, language)} · {format_short_date(result.lab_date, language)}"
            for result in reversed(history[-EARLIER_RESULT_COUNT - 1 : -1])
        ],
        trend_points=[(result.lab_date.toordinal(), height) for result, height in compute_heights(history)],
    )


def _write_findings_note(writer: AnswerWriter, values: Sequence[InterpretedValue]) -> str:
    if not values:
        return writer.render("pdf.no_results")
    codes = [value.row.analyte_code for value in values if value.is_finding]
    unknown_count = sum(value.flag is Flag.UNKNOWN and not value.is_finding for value in values)
    remaining_codes = codes[MAX_FINDING_COUNT:]
    return join_sentences(
        [
            None if codes else render_template("summary.nothing_stands_out", writer.language),
            writer.render("findings.more", names=list_names(writer, remaining_codes)) if remaining_codes else None,
            render_template("summary.unknown", writer.language, count=unknown_count) if unknown_count else None,
        ]
    )


def _build_tracker_row(writer: AnswerWriter, series: ReadingSeries) -> list[str]:
    language, readings = writer.language, series.readings
    return [
        writer.render(f"tracker.name.{series.kind}"),
        series.format_numbers(series.compute_average(), language),
        series.format_span(language),
        str(len(readings)),
        " – ".join(dict.fromkeys(format_short_date(reading.day, language) for reading in (readings[0], readings[-1]))),
    ]
