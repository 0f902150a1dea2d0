"""Records which synced records a transaction changed."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import event, select, text
from sqlalchemy.orm import Session, sessionmaker

from plainlab.account.locking import get_locked_user_id
from plainlab.profiles.models import Profile
from plainlab.sync.models import SyncedRecord, SyncKey

# One statement for any number of keys: deleting a habit changes a record for each day on which it was kept.
# MERGE is faster than ON CONFLICT, and the account lock rules out a concurrent insert.
UPSERT_CHANGES = text("""
    MERGE INTO sync_changes AS change
    USING unnest(CAST(:record_ids AS text[])) AS changed (record_id)
    ON (change.profile_id, change.collection, change.record_id) = (:profile_id, :collection, changed.record_id)
    WHEN MATCHED THEN UPDATE SET revision = DEFAULT
    WHEN NOT MATCHED THEN
        INSERT (profile_id, collection, record_id) VALUES (:profile_id, :collection, changed.record_id)
""")


def track_changes(session_factory: sessionmaker[Session]) -> None:
    event.listen(session_factory, "after_flush", collect_flushed_changes)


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
    record_ids_by_group = defaultdict(list)
    for profile_id, collection, record_id in keys:
        record_ids_by_group[profile_id, collection].append(record_id)
    changed_profile_ids = set()
    for (profile_id, collection), record_ids in record_ids_by_group.items():
        if profile_id in existing_profile_ids:
            parameters = {"profile_id": profile_id, "collection": collection, "record_ids": record_ids}
            session.execute(UPSERT_CHANGES, parameters)
            changed_profile_ids.add(profile_id)
    return list(changed_profile_ids)
