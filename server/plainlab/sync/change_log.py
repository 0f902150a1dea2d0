"""Records which synced records a transaction changed."""

from uuid import UUID

from sqlalchemy import event, select, text
from sqlalchemy.orm import Session

from plainlab.account.locking import get_locked_user_id
from plainlab.profiles.models import Profile
from plainlab.sync.models import SyncedRecord, SyncKey

# One statement for any number of keys: deleting a habit changes a record for each day on which it was kept.
UPSERT_CHANGES = text("""
    INSERT INTO sync_changes (profile_id, collection, record_id)
    SELECT * FROM unnest(CAST(:profile_ids AS uuid[]), CAST(:collections AS text[]), CAST(:record_ids AS text[]))
    ON CONFLICT ON CONSTRAINT pk_sync_changes DO UPDATE SET revision = excluded.revision
""")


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
    live_keys = [key for key in keys if key.profile_id in existing_profile_ids]
    if live_keys:
        profile_ids, collections, record_ids = (list(column) for column in zip(*live_keys, strict=True))
        session.execute(
            UPSERT_CHANGES, {"profile_ids": profile_ids, "collections": collections, "record_ids": record_ids}
        )
    return list({key.profile_id for key in live_keys})
