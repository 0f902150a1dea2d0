import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped

from plainlab.diary.records import DiaryRecord, TimedRecord


class TrackerKind(StrEnum):
    BP = auto()
    GLUCOSE = auto()
    WEIGHT = auto()
    SLEEP = auto()


class MealContext(StrEnum):
    FASTING = auto()
    BEFORE_MEAL = auto()
    AFTER_MEAL = auto()
    BEDTIME = auto()


class TrackerEntry(TimedRecord):
    """A measurement in the unit that it was entered in, so that changing the preferred unit rounds nothing."""

    __tablename__ = "tracker_entries"
    __table_args__ = (Index(None, "profile_id", "kind", "recorded_at"),)
    sync_collection = "tracker_entries"

    kind: Mapped[TrackerKind]
    # For blood pressure, v1 is systolic and v2 diastolic. The other kinds have no v2.
    v1: Mapped[float]
    v2: Mapped[float | None]
    unit: Mapped[str]
    pulse: Mapped[int | None]
    meal_context: Mapped[MealContext | None]
    note: Mapped[str]


class Habit(DiaryRecord):
    __tablename__ = "habits"
    sync_collection = "habits"

    name: Mapped[str]


class HabitDay(DiaryRecord):
    """A day on which a habit was kept."""

    __tablename__ = "habit_days"
    __table_args__ = (
        ForeignKeyConstraint(["habit_id", "profile_id"], ["habits.id", "habits.profile_id"], ondelete="CASCADE"),
        Index(None, "profile_id", "habit_id"),
    )
    sync_collection = "habit_days"

    habit_id: Mapped[str]
    date: Mapped[datetime.date]

    @staticmethod
    def build_id(habit_id: str, day: datetime.date) -> str:
        """The phone derives the same id, so that two phones that tick the same day write the same record."""
        return f"{habit_id}_{day.isoformat()}"
