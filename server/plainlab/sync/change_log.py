"""Records which synced records a transaction changed."""

from uuid import UUID

from sqlalchemy import event, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from plainlab.account.locking import get_locked_user_id
from plainlab.profiles.models import Profile
from plainlab.sync.models import SyncChange, SyncedRecord, SyncKey


def track_changes(session: Session) -> None:
    event.listen(session, "after_flush", collect_flushed_changes)


def collect_flushed_changes(session: Session, _flush_context: object) -> None:
    updated_records = [
        record for record in session.dirty if isinstance(record, SyncedRecord) and session.is_modified(record)
    ]
    for record in (*session.new, *updated_records, *session.deleted):
        if isinstance(record, SyncedRecord):
            mark_changed(session, record.get_sync_key())


def mark_changed(session: Session, key: SyncKey) -> None:
    """Log a change that the ORM does not see on the record itself: a bulk statement, or an edit of a child row."""
    session.info.setdefault("changed_keys", set()).add(key)


def write_change_log(session: Session) -> list[UUID]:
    """Give each changed record a new revision. Return the ids of their profiles."""
    session.flush()
    keys: set[SyncKey] = session.info.pop("changed_keys", set())
    if not keys:
        return []
    user_id = get_locked_user_id(session)
    if user_id is None:
        raise RuntimeError("synced records changed without lock_account, so revisions could commit out of order")

    # The transaction may have deleted a profile along with its records.
    existing_profile_ids = set(session.scalars(select(Profile.id).where(Profile.user_id == user_id)))
    rows = [key._asdict() for key in keys if key.profile_id in existing_profile_ids]
    if rows:
        statement = insert(SyncChange)
        upsert = statement.on_conflict_do_update(
            constraint="pk_sync_changes", set_={"revision": statement.excluded.revision}
        )
        session.execute(upsert, rows)
    return list({row["profile_id"] for row in rows})
