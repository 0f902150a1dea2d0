"""Commands on a stored report."""

from datetime import date
from http import HTTPStatus

from sqlalchemy.orm import Session

from plainlab.analysis.review import UNSETTLED_DATE_REASONS
from plainlab.assistant.visit.suggestions import remove_obsolete_questions
from plainlab.enums import CyclePhase
from plainlab.errors import ApiError, ApiErrorCode
from plainlab.profiles.models import Profile
from plainlab.reports.deletion import remove_report
from plainlab.reports.files import unlock_pdf_files
from plainlab.reports.models import Report, ReportStatus
from plainlab.reports.regeneration import regenerate_profile
from plainlab.reports.scheduling import queue_report
from plainlab.reports.upload import DuplicateReportError, find_report_by_hash
from plainlab.resources import Resources
from plainlab.sync.change_log import mark_changed


def require_status(report: Report, *allowed_statuses: ReportStatus) -> None:
    if report.status not in allowed_statuses:
        message = f"status={report.status} is not one of {', '.join(allowed_statuses)}"
        raise ApiError(HTTPStatus.CONFLICT, ApiErrorCode.INVALID_REPORT_STATUS, message)


def retry_report(session: Session, resources: Resources, report: Report) -> None:
    require_status(report, ReportStatus.FAILED)
    queue_report(session, resources, report)


def unlock_report(session: Session, resources: Resources, report: Report, password: str) -> None:
    require_status(report, ReportStatus.FAILED)
    unlock_pdf_files(resources.file_store, report, password)
    queue_report(session, resources, report)


def change_lab_date(session: Session, report: Report, lab_date: date) -> None:
    require_status(report, ReportStatus.NEEDS_REVIEW, ReportStatus.READY)
    report.lab_date = lab_date
    report.review_reasons = tuple(reason for reason in report.review_reasons if reason not in UNSETTLED_DATE_REASONS)
    regenerate_profile(session, report.profile)


def select_cycle_phase(session: Session, report: Report, phase: CyclePhase | None) -> None:
    require_status(report, ReportStatus.NEEDS_REVIEW, ReportStatus.READY)
    report.selected_cycle_phase = phase
    regenerate_profile(session, report.profile)


def move_report(session: Session, report: Report, target_profile: Profile) -> None:
    require_status(report, ReportStatus.NEEDS_REVIEW, ReportStatus.READY)
    source_profile = report.profile
    if target_profile is source_profile:
        return
    if report.file_hash and (existing_report := find_report_by_hash(session, target_profile, report.file_hash)):
        raise DuplicateReportError(existing_report.id)

    mark_changed(session, report.get_sync_key())
    with remove_obsolete_questions(session, source_profile):
        report.profile = target_profile
        regenerate_profile(session, source_profile)
    regenerate_profile(session, target_profile)


def delete_report(session: Session, resources: Resources, report: Report) -> None:
    profile = report.profile
    with remove_obsolete_questions(session, profile):
        remove_report(session, resources, report)
        regenerate_profile(session, profile)
