from http import HTTPStatus

from fastapi import APIRouter

from plainlab.auth.dependencies import CurrentUser
from plainlab.dependencies import DatabaseSession
from plainlab.ownership import OwnedProfile
from plainlab.profiles import service
from plainlab.profiles.schemas import ProfileInput, ProfileResponse

router = APIRouter(prefix="/profiles", tags=["profiles"])


@router.post("", status_code=HTTPStatus.CREATED)
def create_profile(body: ProfileInput, session: DatabaseSession, user: CurrentUser) -> ProfileResponse:
    return ProfileResponse.model_validate(service.create_profile(session, user, body))


@router.put("/{profileId}")
def update_profile(body: ProfileInput, session: DatabaseSession, profile: OwnedProfile) -> ProfileResponse:
    service.update_profile(session, profile, body)
    return ProfileResponse.model_validate(profile)
