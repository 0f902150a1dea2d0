import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from plainlab.database import TypedJson
from plainlab.diary.cycle.periods import DateRange, Flow
from plainlab.diary.cycle.rules import CycleAnalysis
from plainlab.diary.records import DiaryRecord
from plainlab.enums import ReproductiveState
from plainlab.sync.models import SyncedRecord


class CycleDay(DiaryRecord):
    """Its id is its ISO date, so that two phones that log the same day write the same record."""

    __tablename__ = "cycle_days"
    sync_collection = "cycle_days"

    date: Mapped[datetime.date]
    flow: Mapped[Flow]
    symptoms: Mapped[list[str]] = mapped_column(TypedJson(list[str]))
    note: Mapped[str]


class ReproductiveStateEntry(DiaryRecord):
    __tablename__ = "reproductive_states"
    sync_collection = "reproductive_states"

    state: Mapped[ReproductiveState]
    start_date: Mapped[datetime.date]
    end_date: Mapped[datetime.date | None]

    def get_date_range(self) -> DateRange:
        return DateRange(self.start_date, self.end_date or datetime.date.max)


class CycleSummary(SyncedRecord):
    """Derived from the cycle days and the reproductive states after each edit of either."""

    __tablename__ = "cycle_summaries"
    __table_args__ = (UniqueConstraint("profile_id"),)
    sync_collection = "cycle_summaries"

    # The profile's id.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    analysis: Mapped[CycleAnalysis] = mapped_column(TypedJson(CycleAnalysis))
