from collections.abc import Sequence

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from plainlab.account.models import User
from plainlab.profiles.models import Profile
from plainlab.profiles.schemas import ProfileInput
from plainlab.reports.regeneration import regenerate_profile

SELECT_PROFILES = select(Profile).where(Profile.user_id == bindparam("user_id")).order_by(Profile.created_at)


def list_profiles(session: Session, user: User) -> Sequence[Profile]:
    return session.scalars(SELECT_PROFILES, {"user_id": user.id}).all()


def create_profile(session: Session, user: User, profile_input: ProfileInput) -> Profile:
    profile = Profile(user_id=user.id, **dict(profile_input))
    session.add(profile)
    session.flush()
    return profile


def update_profile(session: Session, profile: Profile, profile_input: ProfileInput) -> None:
    profile.label = profile_input.label
    profile.sex = profile_input.sex
    profile.birth_date = profile_input.birth_date
    profile.language = profile_input.language
    regenerate_profile(session, profile)
