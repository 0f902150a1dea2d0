"""Decides which report a worker analyses next.

The queue is the set of `queued` rows in PostgreSQL. A Celery message only wakes a worker, so a lost or repeated
message neither loses nor doubles a report.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Connection, func, select
from sqlalchemy.orm import Session, contains_eager, lazyload

from plainlab.account.locking import lock_account
from plainlab.account.models import User
from plainlab.analysis.errors import ErrorCode, ErrorDetail
from plainlab.analysis.limits import MAX_PAGE_COUNT, compute_timeout_seconds
from plainlab.billing.quota import count_remaining_reports
from plainlab.database import get_current_time, run_after_commit
from plainlab.profiles.models import Profile
from plainlab.reports.models import Report, ReportStatus
from plainlab.resources import Resources
from plainlab.task_queue import ANALYSE_NEXT_REPORT_TASK

MAX_ATTEMPT_COUNT = 3
# PostgreSQL can take hours to notice that a worker's machine has vanished and to release its lock.
MAX_ANALYSIS_DURATION = timedelta(seconds=compute_timeout_seconds(MAX_PAGE_COUNT), minutes=1)


def wake_worker(resources: Resources) -> None:
    resources.celery.send_task(ANALYSE_NEXT_REPORT_TASK)


def queue_report(session: Session, resources: Resources, report: Report) -> None:
    report.status = ReportStatus.QUEUED
    report.error_code = report.error_detail = None
    report.attempt_count = report.read_page_count = 0
    run_after_commit(session, lambda: wake_worker(resources))


def fail_report(report: Report, code: ErrorCode, detail: ErrorDetail | None = None) -> None:
    report.status = ReportStatus.FAILED
    report.error_code = code
    report.error_detail = detail


def get_worker_lock_key(report_id: UUID) -> ColumnElement[int]:
    """The key of the advisory lock that a worker holds while it analyses the report. It ends with the worker."""
    return func.hashtextextended(str(report_id), 0)


def claim_next_report(resources: Resources, lock_connection: Connection) -> Report | None:
    """Mark a report as `analysing`, taking users in turn so that one user's batch does not hold up the others."""
    with resources.open_session() as session:
        user_ids = session.scalars(
            select(User.id)
            .where(User.id.in_(select(Profile.user_id).join(Report).where(Report.status == ReportStatus.QUEUED)))
            .order_by(User.last_analysis_started_at.asc().nulls_first())
        ).all()

    for user_id in user_ids:
        with resources.open_session() as session:
            user = lock_account(session, user_id)
            if user and (report := select_report_within_quota(session, user)):
                lock_connection.execute(select(func.pg_advisory_xact_lock_shared(get_worker_lock_key(report.id))))
                report.status = ReportStatus.ANALYSING
                report.attempt_count += 1
                report.analysis_started_at = user.last_analysis_started_at = get_current_time()
                return report
    return None


def select_report_within_quota(session: Session, user: User) -> Report | None:
    """Return the user's oldest queued report that may start now, and fail those that are over the free limit."""
    pending_reports = session.scalars(
        select(Report)
        .join(Profile)
        .options(contains_eager(Report.profile), lazyload(Report.values))
        .where(Profile.user_id == user.id, Report.status.in_([ReportStatus.QUEUED, ReportStatus.ANALYSING]))
        .order_by(Report.created_at)
    ).all()
    remaining_count = count_remaining_reports(user)
    # A running analysis reserves one report of the limit until it succeeds or fails.
    reserved_count = sum(
        report.status == ReportStatus.ANALYSING and not report.is_counted for report in pending_reports
    )
    for report in pending_reports:
        if report.status != ReportStatus.QUEUED:
            continue
        if remaining_count is None or report.is_counted or reserved_count < remaining_count:
            return report
        if remaining_count == 0:
            fail_report(report, ErrorCode.QUOTA)
    return None


def recover_stalled_reports(resources: Resources) -> None:
    """Queue again each report whose worker has died, and fail it after MAX_ATTEMPT_COUNT attempts."""
    with resources.open_session() as session:
        running_reports = session.execute(
            select(Report.id, Report.attempt_count, Report.analysis_started_at, Profile.user_id)
            .join(Profile)
            .where(Report.status == ReportStatus.ANALYSING)
        ).all()
        stalled_reports = [
            (user_id, report_id, attempt_count)
            for report_id, attempt_count, started_at, user_id in running_reports
            if session.scalar(select(func.pg_try_advisory_xact_lock(get_worker_lock_key(report_id))))
            or (started_at and get_current_time() - started_at > MAX_ANALYSIS_DURATION)
        ]

    for user_id, report_id, attempt_count in stalled_reports:
        with resources.open_session() as session:
            if report := lock_running_report(session, user_id, report_id, attempt_count):
                abandon_attempt(report)


def lock_running_report(session: Session, user_id: UUID, report_id: UUID, attempt_count: int) -> Report | None:
    """Lock the account and return the report, unless it has been deleted or that attempt is over."""
    lock_account(session, user_id)
    report = session.get(Report, report_id)
    if report and report.status == ReportStatus.ANALYSING and report.attempt_count == attempt_count:
        return report
    return None


def abandon_attempt(report: Report) -> None:
    timeout = timedelta(seconds=compute_timeout_seconds(report.page_count))
    if report.attempt_count < MAX_ATTEMPT_COUNT:
        report.status = ReportStatus.QUEUED
    elif report.analysis_started_at and get_current_time() - report.analysis_started_at > timeout:
        fail_report(report, ErrorCode.TIMEOUT)
    else:
        fail_report(report, ErrorCode.UNREADABLE, ErrorDetail.INTERNAL_ERROR)
