"""Keeps a profile's overall summary in step with its history."""

from collections.abc import Mapping, Sequence

from sqlalchemy.orm import Session

from plainlab.analysis.interpretation.questions import write_questions
from plainlab.analysis.interpretation.summaries import TREND_RESULT_COUNT, summarize_history
from plainlab.profiles.models import Profile
from plainlab.trends.models import OverallSummary
from plainlab.trends.timeline import Timeline, TimelineEntry, is_in_history


def list_recent_entries(timeline: Timeline) -> dict[str, list[TimelineEntry]]:
    """Return, for each analyte, the entries that the overall summary reads, oldest first."""
    recent_by_code = {}
    for code, history in timeline.history_by_code.items():
        entries = [history[-1]]
        while len(entries) < TREND_RESULT_COUNT and code in entries[0].previous_by_code:
            entries.insert(0, entries[0].previous_by_code[code])
        recent_by_code[code] = entries
    return recent_by_code


def update_overall_summary(
    session: Session, profile: Profile, timeline: Timeline, recent_by_code: Mapping[str, Sequence[TimelineEntry]]
) -> None:
    stored = session.get(OverallSummary, profile.id)
    if not recent_by_code:
        if stored:
            session.delete(stored)
        return

    histories = [
        [entry.dated_rows_by_code[code] for entry in entries] for code, entries in sorted(recent_by_code.items())
    ]
    overall = summarize_history(histories, profile.language)
    history_entries = [entry for entry in timeline.entries if is_in_history(entry.report)]
    stored = stored or OverallSummary(id=profile.id, profile_id=profile.id)
    stored.headline = overall.summary.headline
    stored.text = overall.summary.text
    stored.watched_codes = tuple(overall.watched_codes)
    stored.doctor_questions = tuple(write_questions(overall.values, profile.language))
    stored.based_on_report_ids = tuple(entry.report.id for entry in history_entries)
    stored.latest_lab_date = history_entries[-1].lab_date
    session.add(stored)
