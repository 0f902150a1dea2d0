"""Writes a report as text in any language, which the stored explanations cannot supply."""

from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from plainlab.analysis.interpretation import sharing
from plainlab.database import get_current_time
from plainlab.enums import Language
from plainlab.errors import NotFoundError
from plainlab.reports.interpretation import interpret_entry
from plainlab.reports.models import Report, ReportStatus
from plainlab.reports.regeneration import load_reports, load_timeline, load_values
from plainlab.reports.service import require_status
from plainlab.trends.schemas import ShareContent


def write_report_text(session: Session, report: Report, content: ShareContent, language: Language) -> str:
    shared_report = _build_shared_report(session, report, language)
    if content is ShareContent.QUESTIONS:
        return sharing.write_questions_text(shared_report)
    return sharing.write_summary_text(shared_report, _get_today())


def write_value_text(session: Session, report: Report, value_id: UUID, language: Language) -> str:
    shared_report = _build_shared_report(session, report, language)
    for stored, interpreted in zip(report.values, shared_report.values, strict=True):
        if stored.id == value_id:
            return sharing.write_value_text(shared_report, interpreted, _get_today())
    raise NotFoundError("value", value_id)


def _build_shared_report(session: Session, report: Report, language: Language) -> sharing.SharedReport:
    require_status(report, ReportStatus.NEEDS_REVIEW, ReportStatus.READY)
    timeline = load_timeline(session, report.profile, load_reports(session, report.profile))
    entry = next((entry for entry in timeline.entries if entry.report is report), None)
    if entry:
        load_values(session, [previous.report for previous in entry.previous_by_code.values()])
    return sharing.SharedReport(
        profile_label=report.profile.label,
        lab_date=report.lab_date,
        lab_name=report.lab_name,
        is_confirmed=report.status == ReportStatus.READY,
        values=interpret_entry(entry, language) if entry else [],
        language=language,
    )


def _get_today() -> date:
    return get_current_time().date()
