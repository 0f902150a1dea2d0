from http import HTTPStatus

from sqlalchemy.orm import Session

from plainlab.account.models import User
from plainlab.account.service import describe_account, get_or_create_user
from plainlab.auth.codes import redeem_code
from plainlab.auth.schemas import CodeVerification, SignInResponse
from plainlab.auth.sessions import create_session_token
from plainlab.errors import ApiError, ApiErrorCode
from plainlab.settings import Settings


def sign_in_user(session: Session, settings: Settings, user: User) -> SignInResponse:
    return SignInResponse(token=create_session_token(session, settings, user), account=describe_account(session, user))


def sign_in_with_code(session: Session, settings: Settings, verification: CodeVerification) -> SignInResponse:
    if not redeem_code(session, settings, verification.email, verification.code):
        raise ApiError(HTTPStatus.UNAUTHORIZED, ApiErrorCode.INVALID_CODE, "code is wrong, expired or out of attempts")
    return sign_in_user(session, settings, get_or_create_user(session, verification.email, verification.language))
