from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from plainlab.analysis.patient import Patient
from plainlab.database import Base, get_current_time
from plainlab.enums import Language, Sex


class Profile(Base):
    __tablename__ = "profiles"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    label: Mapped[str]
    sex: Mapped[Sex]
    birth_date: Mapped[date]
    # The language of explanations.
    language: Mapped[Language]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    def get_patient(self) -> Patient:
        return Patient(self.language, self.sex, self.birth_date)
