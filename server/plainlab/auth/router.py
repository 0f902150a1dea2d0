from http import HTTPStatus

from fastapi import APIRouter, Depends

from plainlab.auth.codes import send_code
from plainlab.auth.dependencies import AppMailer, CurrentAuthSession, CurrentUser
from plainlab.auth.rate_limits import limit_address, limit_client
from plainlab.auth.schemas import CodeRequest, CodeVerification, SignInResponse
from plainlab.auth.service import sign_in_with_code
from plainlab.auth.sessions import revoke_all_sessions
from plainlab.dependencies import AppResources, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code/request", status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(limit_client)])
def request_code(body: CodeRequest, session: DatabaseSession, resources: AppResources, mailer: AppMailer) -> None:
    limit_address(resources, body.email)
    send_code(session, resources.settings, mailer, body.email, body.language)


@router.post("/code/verify", dependencies=[Depends(limit_client)])
def verify_code(body: CodeVerification, session: DatabaseSession, resources: AppResources) -> SignInResponse:
    return sign_in_with_code(session, resources.settings, body)


@router.delete("/session", status_code=HTTPStatus.NO_CONTENT)
def revoke_session(session: DatabaseSession, auth_session: CurrentAuthSession) -> None:
    session.delete(auth_session)


@router.delete("/sessions", status_code=HTTPStatus.NO_CONTENT)
def revoke_sessions(session: DatabaseSession, user: CurrentUser) -> None:
    """Sign out on every device."""
    revoke_all_sessions(session, user)
