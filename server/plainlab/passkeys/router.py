from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from plainlab.account.schemas import AccountResponse
from plainlab.account.service import describe_account
from plainlab.auth.dependencies import CurrentUser
from plainlab.auth.rate_limits import limit_client
from plainlab.auth.schemas import SignInResponse
from plainlab.auth.service import sign_in_user
from plainlab.dependencies import AppResources, DatabaseSession
from plainlab.passkeys import ceremonies, service
from plainlab.passkeys.schemas import PasskeyAssertion, PasskeyOptions, PasskeyRegistration

router = APIRouter(prefix="/auth/passkey", tags=["passkeys"])


@router.post("/register/options", dependencies=[Depends(limit_client)])
def create_registration_options(session: DatabaseSession, resources: AppResources, user: CurrentUser) -> PasskeyOptions:
    return ceremonies.begin_registration(session, resources, user)


@router.post("/register", status_code=HTTPStatus.CREATED)
def register_passkey(
    body: PasskeyRegistration, session: DatabaseSession, resources: AppResources, user: CurrentUser
) -> AccountResponse:
    ceremonies.complete_registration(session, resources, user, body)
    return describe_account(session, user)


@router.post("/assert/options", dependencies=[Depends(limit_client)])
def create_assertion_options(resources: AppResources) -> PasskeyOptions:
    return ceremonies.begin_authentication(resources)


@router.post("/assert", dependencies=[Depends(limit_client)])
def assert_passkey(body: PasskeyAssertion, session: DatabaseSession, resources: AppResources) -> SignInResponse:
    return sign_in_user(session, resources.settings, ceremonies.complete_authentication(session, resources, body))


@router.delete("/{passkeyId}")
def delete_passkey(
    passkey_id: Annotated[UUID, Path(alias="passkeyId")], session: DatabaseSession, user: CurrentUser
) -> AccountResponse:
    service.delete_passkey(session, user, passkey_id)
    return describe_account(session, user)
