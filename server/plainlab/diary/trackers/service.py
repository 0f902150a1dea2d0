from datetime import date

from sqlalchemy.orm import Session

from plainlab.diary.records import delete_records, get_record, upsert_record
from plainlab.diary.trackers.models import Habit, HabitDay, TrackerEntry
from plainlab.diary.trackers.schemas import HabitInput, TrackerEntryInput
from plainlab.profiles.models import Profile


def save_entry(session: Session, profile: Profile, entry_id: str, entry_input: TrackerEntryInput) -> TrackerEntry:
    return upsert_record(session, TrackerEntry, profile, entry_id, dict(entry_input))


def delete_entry(session: Session, profile: Profile, entry_id: str) -> None:
    delete_records(session, TrackerEntry, profile, TrackerEntry.id == entry_id)


def save_habit(session: Session, profile: Profile, habit_id: str, habit_input: HabitInput) -> Habit:
    return upsert_record(session, Habit, profile, habit_id, dict(habit_input))


def delete_habit(session: Session, profile: Profile, habit_id: str) -> None:
    delete_records(session, HabitDay, profile, HabitDay.habit_id == habit_id)
    delete_records(session, Habit, profile, Habit.id == habit_id)


def save_habit_day(session: Session, profile: Profile, habit_id: str, day: date) -> HabitDay:
    habit = get_record(session, Habit, profile, habit_id)
    fields = {"habit_id": habit.id, "date": day}
    return upsert_record(session, HabitDay, profile, HabitDay.build_id(habit_id, day), fields)


def delete_habit_day(session: Session, profile: Profile, habit_id: str, day: date) -> None:
    delete_records(session, HabitDay, profile, HabitDay.id == HabitDay.build_id(habit_id, day))
