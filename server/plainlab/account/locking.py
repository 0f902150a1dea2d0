"""Writes to one account are serialized: each writing transaction first locks the user's row.

This one lock makes quota checks atomic, keeps sync revisions in commit order, and stops a worker from storing
results into an account that is being deleted.
"""

from uuid import UUID

from sqlalchemy.orm import Session

from plainlab.account.models import User


def lock_account(session: Session, user_id: UUID) -> User | None:
    """Lock the account until the transaction ends. Return None if it no longer exists."""
    user = session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    session.info["locked_user_id"] = user_id
    return user


def get_locked_user_id(session: Session) -> UUID | None:
    return session.info.get("locked_user_id")
