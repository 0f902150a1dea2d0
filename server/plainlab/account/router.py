from fastapi import APIRouter

from plainlab.account import service
from plainlab.account.schemas import AccountResponse, AccountUpdate
from plainlab.auth.dependencies import CurrentUser
from plainlab.dependencies import DatabaseSession

router = APIRouter(tags=["account"])


@router.get("/me")
def get_account(session: DatabaseSession, user: CurrentUser) -> AccountResponse:
    return service.describe_account(session, user)


@router.patch("/me")
def update_account(update: AccountUpdate, session: DatabaseSession, user: CurrentUser) -> AccountResponse:
    service.update_account(session, user, update)
    return service.describe_account(session, user)
