from datetime import date, datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from plainlab.database import TypedJson, get_current_time
from plainlab.sync.models import SyncedRecord


class OverallSummary(SyncedRecord):
    """Written by regenerate_profile alone. A profile has one as long as it has a confirmed report."""

    __tablename__ = "overall_summaries"
    __table_args__ = (UniqueConstraint("profile_id"),)
    sync_collection = "summaries"

    # The profile's id.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    headline: Mapped[str]
    text: Mapped[str]
    watched_codes: Mapped[tuple[str, ...]] = mapped_column(TypedJson(tuple[str, ...]))
    doctor_questions: Mapped[tuple[str, ...]] = mapped_column(TypedJson(tuple[str, ...]), server_default="[]")
    based_on_report_ids: Mapped[tuple[UUID, ...]] = mapped_column(TypedJson(tuple[UUID, ...]))
    # The phone words the age of the data from it, since stored wording would go stale.
    latest_lab_date: Mapped[date]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time, onupdate=get_current_time)
