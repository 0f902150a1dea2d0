from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from plainlab.dependencies import DatabaseSession
from plainlab.ownership import OwnedProfile
from plainlab.reminders import service
from plainlab.reminders.schemas import ReminderInput, ReminderResponse
from plainlab.schemas import ClientId

router = APIRouter(prefix="/profiles/{profileId}/reminders", tags=["reminders"])

ReminderId = Annotated[ClientId, Path(alias="reminderId")]


@router.put("/{reminderId}")
def save_reminder(
    reminder_id: ReminderId, body: ReminderInput, session: DatabaseSession, profile: OwnedProfile
) -> ReminderResponse:
    return ReminderResponse.model_validate(service.save_reminder(session, profile, reminder_id, body))


@router.delete("/{reminderId}", status_code=HTTPStatus.NO_CONTENT)
def delete_reminder(reminder_id: ReminderId, session: DatabaseSession, profile: OwnedProfile) -> None:
    service.delete_reminder(session, profile, reminder_id)
