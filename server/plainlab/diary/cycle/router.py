from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from plainlab.dependencies import DatabaseSession
from plainlab.diary.cycle import service
from plainlab.diary.cycle.schemas import (
    CycleDayInput,
    CycleDayResponse,
    ReproductiveStateInput,
    ReproductiveStateResponse,
)
from plainlab.ownership import OwnedProfile
from plainlab.schemas import ClientId, PastDate

router = APIRouter(prefix="/profiles/{profileId}", tags=["cycle"])

StateId = Annotated[ClientId, Path(alias="stateId")]


@router.put("/cycle-days/{date}")
def save_cycle_day(
    date: PastDate, body: CycleDayInput, session: DatabaseSession, profile: OwnedProfile
) -> CycleDayResponse:
    return CycleDayResponse.model_validate(service.save_day(session, profile, date, body))


@router.delete("/cycle-days/{date}", status_code=HTTPStatus.NO_CONTENT)
def delete_cycle_day(date: PastDate, session: DatabaseSession, profile: OwnedProfile) -> None:
    service.delete_day(session, profile, date)


@router.put("/reproductive-states/{stateId}")
def save_reproductive_state(
    state_id: StateId, body: ReproductiveStateInput, session: DatabaseSession, profile: OwnedProfile
) -> ReproductiveStateResponse:
    return ReproductiveStateResponse.model_validate(service.save_state(session, profile, state_id, body))


@router.delete("/reproductive-states/{stateId}", status_code=HTTPStatus.NO_CONTENT)
def delete_reproductive_state(state_id: StateId, session: DatabaseSession, profile: OwnedProfile) -> None:
    service.delete_state(session, profile, state_id)
