from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from plainlab.dependencies import DatabaseSession
from plainlab.diary.trackers import service
from plainlab.diary.trackers.schemas import (
    HabitDayResponse,
    HabitInput,
    HabitResponse,
    TrackerEntryInput,
    TrackerEntryResponse,
)
from plainlab.ownership import OwnedProfile
from plainlab.schemas import ClientId, PastDate

router = APIRouter(prefix="/profiles/{profileId}", tags=["trackers"])

EntryId = Annotated[ClientId, Path(alias="entryId")]
HabitId = Annotated[ClientId, Path(alias="habitId")]


@router.put("/tracker-entries/{entryId}")
def save_tracker_entry(
    entry_id: EntryId, body: TrackerEntryInput, session: DatabaseSession, profile: OwnedProfile
) -> TrackerEntryResponse:
    return TrackerEntryResponse.model_validate(service.save_entry(session, profile, entry_id, body))


@router.delete("/tracker-entries/{entryId}", status_code=HTTPStatus.NO_CONTENT)
def delete_tracker_entry(entry_id: EntryId, session: DatabaseSession, profile: OwnedProfile) -> None:
    service.delete_entry(session, profile, entry_id)


@router.put("/habits/{habitId}")
def save_habit(habit_id: HabitId, body: HabitInput, session: DatabaseSession, profile: OwnedProfile) -> HabitResponse:
    return HabitResponse.model_validate(service.save_habit(session, profile, habit_id, body))


@router.delete("/habits/{habitId}", status_code=HTTPStatus.NO_CONTENT)
def delete_habit(habit_id: HabitId, session: DatabaseSession, profile: OwnedProfile) -> None:
    service.delete_habit(session, profile, habit_id)


@router.put("/habits/{habitId}/days/{date}")
def save_habit_day(
    habit_id: HabitId, date: PastDate, session: DatabaseSession, profile: OwnedProfile
) -> HabitDayResponse:
    return HabitDayResponse.model_validate(service.save_habit_day(session, profile, habit_id, date))


@router.delete("/habits/{habitId}/days/{date}", status_code=HTTPStatus.NO_CONTENT)
def delete_habit_day(habit_id: HabitId, date: PastDate, session: DatabaseSession, profile: OwnedProfile) -> None:
    service.delete_habit_day(session, profile, habit_id, date)
