"""The one place where ids from a request become records, always scoped to the signed-in user.

Routers take OwnedProfile or OwnedReport and reach every other record through them.
"""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from plainlab.account.models import User
from plainlab.auth.dependencies import CurrentUser
from plainlab.dependencies import DatabaseSession
from plainlab.errors import NotFoundError
from plainlab.profiles.models import Profile
from plainlab.reports.models import Report

# Nearly every request runs one of these, and building a statement takes about as long as executing it.
IS_OWNED = Profile.user_id == bindparam("user_id")
SELECT_PROFILE = select(Profile).where(Profile.id == bindparam("id"), IS_OWNED)
SELECT_REPORT = select(Report).join(Profile).where(Report.id == bindparam("id"), IS_OWNED)


def get_owned_profile(session: Session, user: User, profile_id: UUID) -> Profile:
    profile = session.scalar(SELECT_PROFILE, {"id": profile_id, "user_id": user.id})
    if profile is None:
        raise NotFoundError("profile", profile_id)
    return profile


def find_owned_report(session: Session, user: User, report_id: UUID) -> Report | None:
    return session.scalar(SELECT_REPORT, {"id": report_id, "user_id": user.id})


def resolve_profile(
    session: DatabaseSession, user: CurrentUser, profile_id: Annotated[UUID, Path(alias="profileId")]
) -> Profile:
    return get_owned_profile(session, user, profile_id)


def resolve_report(
    session: DatabaseSession, user: CurrentUser, report_id: Annotated[UUID, Path(alias="reportId")]
) -> Report:
    report = find_owned_report(session, user, report_id)
    if report is None:
        raise NotFoundError("report", report_id)
    return report


OwnedProfile = Annotated[Profile, Depends(resolve_profile)]
OwnedReport = Annotated[Report, Depends(resolve_report)]
