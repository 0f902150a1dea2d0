"""The one function that derives flags, explanations and summaries from what is stored."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from plainlab.analysis.interpretation.values import interpret_value
from plainlab.profiles.models import Profile
from plainlab.reports.duplicates import mark_duplicates
from plainlab.reports.models import Report
from plainlab.sync.change_log import mark_changed


def regenerate_profile(session: Session, profile: Profile) -> None:
    """Call this after any change to the profile or to its reports."""
    reports = session.scalars(select(Report).where(Report.profile_id == profile.id)).all()
    mark_duplicates(reports)
    for report in reports:
        context = profile.get_patient().build_context(report.lab_date)
        for value in report.values:
            interpreted = interpret_value(value.get_printed_row(), context)
            value.display_name = interpreted.display_name
            value.explanation = interpreted.explanation
            value.ref_low = interpreted.selected_range.low if interpreted.selected_range else None
            value.ref_high = interpreted.selected_range.high if interpreted.selected_range else None
            value.flag = interpreted.flag
        if any(session.is_modified(value) for value in report.values):
            mark_changed(session, report.get_sync_key())
