from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from plainlab.database import Base, get_current_time


class Store(StrEnum):
    APP_STORE = auto()
    PLAY_STORE = auto()


class Purchase(Base):
    """Binds a store's purchase to one account. Deleting the account frees the purchase for another."""

    __tablename__ = "purchases"

    store: Mapped[Store] = mapped_column(primary_key=True)
    # The store's id, which stays the same when the purchase is restored.
    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
