from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from plainlab.diary.cycle.history import list_states
from plainlab.diary.cycle.models import CycleDay, CycleSummary, ReproductiveStateEntry
from plainlab.diary.cycle.periods import Flow, find_periods
from plainlab.diary.cycle.rules import CycleAnalysis, analyse_cycles, find_phase
from plainlab.diary.cycle.schemas import CycleDayInput, ReproductiveStateInput
from plainlab.diary.records import delete_records, upsert_record
from plainlab.enums import Sex
from plainlab.errors import InvalidFieldError
from plainlab.profiles.models import Profile
from plainlab.reports.models import Report
from plainlab.reports.regeneration import regenerate_profile


def save_day(session: Session, profile: Profile, day: date, day_input: CycleDayInput) -> CycleDay:
    _require_female(profile)
    cycle_day = upsert_record(session, CycleDay, profile, day.isoformat(), dict(day_input, date=day))
    _apply_day_edit(session, profile)
    return cycle_day


def delete_day(session: Session, profile: Profile, day: date) -> None:
    delete_records(session, CycleDay, profile, CycleDay.id == day.isoformat())
    _apply_day_edit(session, profile)


def save_state(
    session: Session, profile: Profile, state_id: str, state_input: ReproductiveStateInput
) -> ReproductiveStateEntry:
    _require_female(profile)
    entry = upsert_record(session, ReproductiveStateEntry, profile, state_id, dict(state_input))
    refresh_cycle(session, profile)
    return entry


def delete_state(session: Session, profile: Profile, state_id: str) -> None:
    delete_records(session, ReproductiveStateEntry, profile, ReproductiveStateEntry.id == state_id)
    refresh_cycle(session, profile)


def refresh_cycle(session: Session, profile: Profile) -> None:
    """Rewrite the cycle summary, then the reports whose phase or state it changes."""
    summary = _get_or_create_summary(session, profile)
    summary.analysis = _analyse_log(session, profile)
    regenerate_profile(session, profile)


def _apply_day_edit(session: Session, profile: Profile) -> None:
    """Like refresh_cycle, but skip the regeneration unless a lab date changes phase, which few day edits cause."""
    summary = _get_or_create_summary(session, profile)
    old_cycles = summary.analysis.cycles
    summary.analysis = _analyse_log(session, profile)
    new_cycles = summary.analysis.cycles
    lab_dates = session.scalars(select(Report.lab_date).where(Report.profile_id == profile.id)).all()
    if any(day and find_phase(old_cycles, day) is not find_phase(new_cycles, day) for day in lab_dates):
        regenerate_profile(session, profile)


def _get_or_create_summary(session: Session, profile: Profile) -> CycleSummary:
    summary = session.get(CycleSummary, profile.id)
    if summary is None:
        summary = CycleSummary(id=profile.id, profile_id=profile.id, analysis=CycleAnalysis())
        session.add(summary)
    return summary


def _analyse_log(session: Session, profile: Profile) -> CycleAnalysis:
    flow_days = session.execute(
        select(CycleDay.date, CycleDay.flow).where(CycleDay.profile_id == profile.id, CycleDay.flow != Flow.NONE)
    )
    periods = find_periods({row.date: row.flow for row in flow_days})
    return analyse_cycles(periods, [entry.get_date_range() for entry in list_states(session, profile)])


def _require_female(profile: Profile) -> None:
    if profile.sex is not Sex.FEMALE:
        raise InvalidFieldError("profileId", "a cycle log requires a profile with sex=female")
