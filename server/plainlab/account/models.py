from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from plainlab.database import Base, get_current_time
from plainlab.diary.units import GlucoseUnit, TemperatureUnit, WeightUnit
from plainlab.enums import Language


class Entitlement(StrEnum):
    FREE = auto()
    LIFETIME = auto()


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    # The interface language.
    language: Mapped[Language]
    glucose_unit: Mapped[GlucoseUnit] = mapped_column(server_default=GlucoseUnit.MMOL_PER_L)
    weight_unit: Mapped[WeightUnit] = mapped_column(server_default=WeightUnit.KILOGRAM)
    temperature_unit: Mapped[TemperatureUnit] = mapped_column(server_default=TemperatureUnit.CELSIUS)
    entitlement: Mapped[Entitlement] = mapped_column(default=Entitlement.FREE)
    # Never decreases: deleting a report refunds nothing.
    analysed_report_count: Mapped[int] = mapped_column(default=0)
    # The assistant's daily limit; see billing/message_quota.py.
    message_count: Mapped[int] = mapped_column(server_default="0")
    message_date: Mapped[date | None]
    message_day_ends_at: Mapped[datetime | None]
    # Workers serve the user who has waited longest since this time.
    last_analysis_started_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
