from datetime import date

from sqlalchemy import ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from plainlab.database import TypedJson
from plainlab.diary.records import DiaryRecord, TimedRecord


class IllnessEpisode(DiaryRecord):
    __tablename__ = "illness_episodes"
    sync_collection = "illness_episodes"

    title: Mapped[str]
    start_date: Mapped[date]
    # None while the illness lasts.
    end_date: Mapped[date | None]

    def contains_date(self, day: date) -> bool:
        return self.start_date <= day <= (self.end_date or date.max)


class IllnessEntry(TimedRecord):
    """A day can have several, since a fever is measured more than once."""

    __tablename__ = "illness_entries"
    __table_args__ = (
        ForeignKeyConstraint(
            ["episode_id", "profile_id"], ["illness_episodes.id", "illness_episodes.profile_id"], ondelete="CASCADE"
        ),
        Index(None, "profile_id", "episode_id"),
    )
    sync_collection = "illness_entries"

    episode_id: Mapped[str]
    temperature_c: Mapped[float | None]
    medications: Mapped[list[str]] = mapped_column(TypedJson(list[str]))
    symptoms: Mapped[list[str]] = mapped_column(TypedJson(list[str]))
    # From 1, very bad, to 5, well.
    wellbeing: Mapped[int]
    note: Mapped[str]
