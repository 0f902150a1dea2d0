from typing import Annotated, cast

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from plainlab.account.locking import lock_account
from plainlab.account.models import User
from plainlab.auth.mailer import Mailer
from plainlab.auth.models import AuthSession
from plainlab.auth.sessions import AccountDeletedError, SessionExpiredError, authenticate_token
from plainlab.dependencies import AppResources, DatabaseSession

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def authenticate_request(
    request: Request, credentials: BearerCredentials, session: DatabaseSession, resources: AppResources
) -> tuple[User, AuthSession]:
    """Authenticate the caller and, unless the request only reads, lock the account."""
    if credentials is None:
        raise SessionExpiredError
    user, auth_session = authenticate_token(session, resources.settings, credentials.credentials)
    if request.method != "GET" and lock_account(session, user.id) is None:
        raise AccountDeletedError
    return user, auth_session


Authentication = Annotated[tuple[User, AuthSession], Depends(authenticate_request)]


async def get_current_user(authentication: Authentication) -> User:
    return authentication[0]


async def get_current_auth_session(authentication: Authentication) -> AuthSession:
    return authentication[1]


async def get_mailer(request: Request) -> Mailer:
    return cast(Mailer, request.app.state.mailer)


CurrentUser = Annotated[User, Depends(get_current_user)]
CurrentAuthSession = Annotated[AuthSession, Depends(get_current_auth_session)]
AppMailer = Annotated[Mailer, Depends(get_mailer)]
