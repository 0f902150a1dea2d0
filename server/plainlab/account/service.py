from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from plainlab.account.models import User
from plainlab.account.schemas import AccountResponse, AccountUpdate, UserResponse
from plainlab.billing.quota import count_remaining_reports
from plainlab.enums import Language
from plainlab.passkeys.schemas import PasskeyResponse
from plainlab.passkeys.service import list_passkeys
from plainlab.profiles.schemas import ProfileResponse
from plainlab.profiles.service import list_profiles
from plainlab.reports.regeneration import regenerate_profile


def get_or_create_user(session: Session, email: str, language: Language) -> User:
    session.execute(insert(User).values(email=email, language=language).on_conflict_do_nothing())
    return session.scalars(select(User).where(User.email == email)).one()


def describe_account(session: Session, user: User) -> AccountResponse:
    return AccountResponse(
        user=UserResponse.model_validate(user),
        profiles=[ProfileResponse.model_validate(profile) for profile in list_profiles(session, user)],
        passkeys=[PasskeyResponse.model_validate(passkey) for passkey in list_passkeys(session, user)],
        remaining_report_count=count_remaining_reports(user),
    )


def update_account(session: Session, user: User, update: AccountUpdate) -> None:
    user.glucose_unit = update.glucose_unit or user.glucose_unit
    user.weight_unit = update.weight_unit or user.weight_unit
    user.temperature_unit = update.temperature_unit or user.temperature_unit
    if update.language and update.language != user.language:
        change_language(session, user, update.language)


def change_language(session: Session, user: User, language: Language) -> None:
    """Change the interface language, and the explanation language of each profile that followed it."""
    for profile in list_profiles(session, user):
        if profile.language == user.language:
            profile.language = language
            regenerate_profile(session, profile)
    user.language = language
