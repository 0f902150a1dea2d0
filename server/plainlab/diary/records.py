"""What the diary's tables share: an id from the phone, and writes that can be repeated."""

from collections.abc import Mapping
from datetime import datetime, timedelta, timezone
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, delete
from sqlalchemy.orm import Mapped, Session, mapped_column

from plainlab.errors import NotFoundError
from plainlab.profiles.models import Profile
from plainlab.sync.change_log import mark_changed
from plainlab.sync.models import SyncedRecord, SyncKey


class DiaryRecord(SyncedRecord):
    __abstract__ = True

    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)


class TimedRecord(DiaryRecord):
    """Keeps the phone's UTC offset, so that travel and daylight saving never move an entry to another day."""

    __abstract__ = True

    recorded_at: Mapped[datetime]
    utc_offset_minutes: Mapped[int]

    @property
    def at(self) -> datetime:
        return self.recorded_at.astimezone(timezone(timedelta(minutes=self.utc_offset_minutes)))

    @at.setter
    def at(self, value: datetime) -> None:
        self.recorded_at = value
        self.utc_offset_minutes = (value.utcoffset() or timedelta()) // timedelta(minutes=1)


def get_record[R: DiaryRecord](session: Session, model: type[R], profile: Profile, record_id: str) -> R:
    record = session.get(model, (profile.id, record_id))
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def upsert_record[R: DiaryRecord](
    session: Session, model: type[R], profile: Profile, record_id: str, fields: Mapping[str, object]
) -> R:
    record = session.get(model, (profile.id, record_id)) or model(profile_id=profile.id, id=record_id)
    for name, value in fields.items():
        setattr(record, name, value)
    session.add(record)
    return record


def delete_records(session: Session, model: type[DiaryRecord], profile: Profile, where: ColumnElement[bool]) -> None:
    statement = delete(model).where(model.profile_id == profile.id, where).returning(model.id)
    for record_id in session.scalars(statement):
        mark_changed(session, SyncKey(profile.id, model.sync_collection, record_id))
