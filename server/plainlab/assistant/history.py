"""Deletion of stored chat messages."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, delete, true
from sqlalchemy.orm import Session

from plainlab.assistant.models import ChatMessage
from plainlab.profiles.models import Profile
from plainlab.sync.change_log import mark_changed
from plainlab.sync.models import SyncKey


def clear_conversation(session: Session, profile: Profile) -> None:
    _delete_messages(session, profile, true())


def delete_orphaned_messages(session: Session, profile: Profile, report_ids: Collection[UUID]) -> None:
    """Delete each exchange that quotes a report outside `report_ids`, so that a deleted value is gone everywhere."""
    _delete_messages(session, profile, ~ChatMessage.source_report_ids.contained_by(list(report_ids)))


def _delete_messages(session: Session, profile: Profile, condition: ColumnElement[bool]) -> None:
    statement = delete(ChatMessage).where(ChatMessage.profile_id == profile.id, condition).returning(ChatMessage.id)
    for message_id in session.scalars(statement, execution_options={"synchronize_session": False}):
        mark_changed(session, SyncKey(profile.id, ChatMessage.sync_collection, message_id))
