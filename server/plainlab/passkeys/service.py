from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from plainlab.account.models import User
from plainlab.errors import NotFoundError
from plainlab.passkeys.models import Passkey

SELECT_PASSKEYS = select(Passkey).where(Passkey.user_id == bindparam("user_id")).order_by(Passkey.created_at)


def list_passkeys(session: Session, user: User) -> Sequence[Passkey]:
    return session.scalars(SELECT_PASSKEYS, {"user_id": user.id}).all()


def delete_passkey(session: Session, user: User, passkey_id: UUID) -> None:
    passkey = session.scalar(select(Passkey).where(Passkey.id == passkey_id, Passkey.user_id == user.id))
    if passkey is None:
        raise NotFoundError("passkey", passkey_id)
    session.delete(passkey)
