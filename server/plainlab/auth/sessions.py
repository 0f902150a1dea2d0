"""Session tokens: a signed JWT that names an AuthSession row."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from plainlab.account.models import User
from plainlab.auth.models import AuthSession, SignInCode
from plainlab.database import get_current_time
from plainlab.errors import ApiError, ApiErrorCode
from plainlab.settings import Settings

SESSION_LIFETIME = timedelta(days=180)
JWT_ALGORITHM = "HS256"

SELECT_USER_AND_SESSION = (
    select(User, AuthSession)
    .outerjoin(AuthSession, (AuthSession.id == bindparam("session_id")) & (AuthSession.expires_at > bindparam("now")))
    .where(User.id == bindparam("user_id"))
)


class SessionExpiredError(ApiError):
    def __init__(self) -> None:
        message = "bearer token is missing, invalid, expired or revoked"
        super().__init__(HTTPStatus.UNAUTHORIZED, ApiErrorCode.SESSION_EXPIRED, message)


class AccountDeletedError(ApiError):
    """Unlike an expired session, this makes the phone erase what it stores for the account."""

    def __init__(self) -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, ApiErrorCode.ACCOUNT_DELETED, "the token's account no longer exists")


def create_session_token(session: Session, settings: Settings, user: User) -> str:
    auth_session = AuthSession(user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(auth_session)
    session.flush()
    claims = {"sub": str(user.id), "sid": str(auth_session.id)}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def authenticate_token(session: Session, settings: Settings, token: str) -> tuple[User, AuthSession]:
    try:
        claims = jwt.decode(token, settings.secret_key.get_secret_value(), [JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise SessionExpiredError from error

    parameters = {"user_id": UUID(claims["sub"]), "session_id": UUID(claims["sid"]), "now": get_current_time()}
    row = session.execute(SELECT_USER_AND_SESSION, parameters).one_or_none()
    if row is None:
        raise AccountDeletedError
    user, auth_session = row
    if auth_session is None:
        raise SessionExpiredError
    return user, auth_session


def revoke_all_sessions(session: Session, user: User) -> None:
    session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))


def delete_expired_credentials(session: Session) -> None:
    session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_current_time()))
    session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))
