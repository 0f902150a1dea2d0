from http import HTTPStatus

from fastapi import APIRouter

from plainlab.account import deletion
from plainlab.account.schemas import AccountResponse
from plainlab.account.service import describe_account
from plainlab.auth.dependencies import CurrentUser
from plainlab.dependencies import AppResources, DatabaseSession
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


@router.delete("/{profileId}")
def delete_profile(
    session: DatabaseSession, resources: AppResources, user: CurrentUser, profile: OwnedProfile
) -> AccountResponse:
    deletion.delete_profile(session, resources, profile)
    return describe_account(session, user)
