from typing import TYPE_CHECKING, Any, ClassVar, NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from plainlab.database import Base


class SyncKey(NamedTuple):
    profile_id: UUID
    collection: str
    record_id: str


class SyncedRecord(Base):
    """A record that phones keep a copy of. Each insert, update and delete made through the ORM is logged for sync.

    A subclass adds an `id` column and is registered in sync/collections.py.
    """

    __abstract__ = True

    sync_collection: ClassVar[str]

    if TYPE_CHECKING:
        id: Mapped[Any]
    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))

    def get_sync_key(self) -> SyncKey:
        return SyncKey(self.profile_id, self.sync_collection, str(self.id))


class SyncChange(Base):
    """The latest change to a record. A record that is logged here and missing from its table has been deleted."""

    __tablename__ = "sync_changes"
    __table_args__ = (Index(None, "profile_id", "revision"),)

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True)
    collection: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger, Identity())
