from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from plainlab.database import Base, get_current_time


class Passkey(Base):
    __tablename__ = "passkeys"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    # WebAuthn's attested credential data, which holds the public key.
    credential_data: Mapped[bytes]
    signature_count: Mapped[int] = mapped_column(BigInteger)
    # The password manager that holds the passkey, if it is a known one.
    provider_name: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_used_at: Mapped[datetime | None]
