from http import HTTPStatus

from fastapi import APIRouter

from plainlab.account import deletion, service
from plainlab.account.schemas import AccountResponse, AccountUpdate
from plainlab.auth.dependencies import CurrentUser
from plainlab.dependencies import AppResources, DatabaseSession

router = APIRouter(tags=["account"])


@router.get("/me")
def get_account(session: DatabaseSession, user: CurrentUser) -> AccountResponse:
    return service.describe_account(session, user)


@router.patch("/me")
def update_account(update: AccountUpdate, session: DatabaseSession, user: CurrentUser) -> AccountResponse:
    service.update_account(session, user, update)
    return service.describe_account(session, user)


@router.delete("/me/data")
def delete_all_data(session: DatabaseSession, resources: AppResources, user: CurrentUser) -> AccountResponse:
    """Delete every profile with its records and files, and keep the account."""
    deletion.delete_all_data(session, resources, user)
    return service.describe_account(session, user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_account(session: DatabaseSession, resources: AppResources, user: CurrentUser) -> None:
    deletion.delete_account(session, resources, user)
