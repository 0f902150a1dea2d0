"""Deletes a profile, all data or the account. Foreign keys cascade to every dependent row.

The caller holds the account's lock, so a running analysis finds its report gone and stores nothing.
"""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, lazyload

from plainlab.account.models import User
from plainlab.auth.models import SignInCode
from plainlab.profiles.models import Profile
from plainlab.reports.deletion import schedule_directory_deletion
from plainlab.reports.models import Report
from plainlab.resources import Resources


def delete_profile(session: Session, resources: Resources, profile: Profile) -> None:
    reports = session.scalars(select(Report).options(lazyload(Report.values)).where(Report.profile_id == profile.id))
    schedule_directory_deletion(session, resources, [report.get_directory_key() for report in reports.all()])
    session.delete(profile)


def delete_all_data(session: Session, resources: Resources, user: User) -> None:
    """Delete every profile. Sessions, passkeys, the purchase and the counters of the free limits stay."""
    # Not the user's whole directory: a deletion that is repeated after a crash would take later uploads with it.
    schedule_directory_deletion(session, resources, resources.file_store.list_directories(str(user.id)))
    session.execute(delete(Profile).where(Profile.user_id == user.id))


def delete_account(session: Session, resources: Resources, user: User) -> None:
    schedule_directory_deletion(session, resources, [str(user.id)])
    session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    session.delete(user)
