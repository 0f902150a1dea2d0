"""Deletes stored chat messages, and keeps them in step with the results that they cite."""

from collections.abc import Collection, Mapping
from dataclasses import replace
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, true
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


def replace_message_codes(session: Session, profile: Profile, new_codes: Mapping[str, str]) -> None:
    """`new_codes` maps each replaced analyte code to its successor."""
    for message in session.scalars(select(ChatMessage).where(ChatMessage.profile_id == profile.id)):
        message.cards = tuple(
            replace(card, analyte_code=new_codes.get(card.analyte_code, card.analyte_code))
            if card.analyte_code
            else card
            for card in message.cards
        )
        if message.topic:
            codes = tuple(new_codes.get(code, code) for code in message.topic.analyte_codes)
            message.topic = replace(message.topic, analyte_codes=codes)


def _delete_messages(session: Session, profile: Profile, condition: ColumnElement[bool]) -> None:
    statement = delete(ChatMessage).where(ChatMessage.profile_id == profile.id, condition).returning(ChatMessage.id)
    for message_id in session.scalars(statement, execution_options={"synchronize_session": False}):
        mark_changed(session, SyncKey(profile.id, ChatMessage.sync_collection, message_id))
