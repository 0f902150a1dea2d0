from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from plainlab.diary.cycle.history import list_states
from plainlab.diary.cycle.models import CycleDay, CycleSummary, ReproductiveStateEntry
from plainlab.diary.cycle.periods import Flow, find_periods
from plainlab.diary.cycle.rules import analyse_cycles
from plainlab.diary.cycle.schemas import CycleDayInput, ReproductiveStateInput
from plainlab.diary.records import delete_records, upsert_record
from plainlab.enums import Sex
from plainlab.errors import InvalidFieldError
from plainlab.profiles.models import Profile
from plainlab.reports.regeneration import regenerate_profile


def save_day(session: Session, profile: Profile, day: date, day_input: CycleDayInput) -> CycleDay:
    _require_female(profile)
    cycle_day = upsert_record(session, CycleDay, profile, day.isoformat(), dict(day_input, date=day))
    refresh_cycle(session, profile)
    return cycle_day


def delete_day(session: Session, profile: Profile, day: date) -> None:
    delete_records(session, CycleDay, profile, CycleDay.id == day.isoformat())
    refresh_cycle(session, profile)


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
    flow_days = session.execute(
        select(CycleDay.date, CycleDay.flow).where(CycleDay.profile_id == profile.id, CycleDay.flow != Flow.NONE)
    )
    periods = find_periods({row.date: row.flow for row in flow_days})
    state_ranges = [entry.get_date_range() for entry in list_states(session, profile)]
    summary = session.get(CycleSummary, profile.id) or CycleSummary(id=profile.id, profile_id=profile.id)
    summary.analysis = analyse_cycles(periods, state_ranges)
    session.add(summary)
    regenerate_profile(session, profile)


def _require_female(profile: Profile) -> None:
    if profile.sex is not Sex.FEMALE:
        raise InvalidFieldError("profileId", "a cycle log requires a profile with sex=female")
