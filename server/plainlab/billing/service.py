from http import HTTPStatus

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from plainlab.account.models import Entitlement, User
from plainlab.analysis.errors import ErrorCode
from plainlab.billing.models import Purchase, Store
from plainlab.errors import ApiError, ApiErrorCode
from plainlab.profiles.models import Profile
from plainlab.reports.models import Report
from plainlab.reports.scheduling import queue_report
from plainlab.resources import Resources


def grant_lifetime_access(
    session: Session, resources: Resources, user: User, store: Store, transaction_id: str
) -> None:
    bind_purchase(session, user, store, transaction_id)
    user.entitlement = Entitlement.LIFETIME
    queue_reports_over_quota(session, resources, user)


def bind_purchase(session: Session, user: User, store: Store, transaction_id: str) -> None:
    """Bind the purchase to `user`. Of two accounts that claim it at once, the primary key admits one."""
    statement = insert(Purchase).values(store=store, transaction_id=transaction_id, user_id=user.id)
    session.execute(statement.on_conflict_do_nothing())
    purchase = session.get(Purchase, (store, transaction_id))
    if purchase is None or purchase.user_id != user.id:
        raise ApiError(HTTPStatus.CONFLICT, ApiErrorCode.PURCHASE_IN_USE, "purchase is bound to another account")


def queue_reports_over_quota(session: Session, resources: Resources, user: User) -> None:
    statement = select(Report).join(Profile).where(Profile.user_id == user.id, Report.error_code == ErrorCode.QUOTA)
    for report in session.scalars(statement).all():
        queue_report(session, resources, report)
