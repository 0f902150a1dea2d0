from collections.abc import Mapping, Sequence
from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from plainlab.catalog.texts import get_analyte_text
from plainlab.database import get_current_time
from plainlab.errors import InvalidFieldError
from plainlab.profiles.models import Profile
from plainlab.reminders.models import Reminder
from plainlab.reminders.schemas import ReminderInput
from plainlab.reports.models import Report, ReportStatus, ResultValue
from plainlab.trends.timeline import Timeline


def save_reminder(session: Session, profile: Profile, reminder_id: str, reminder_input: ReminderInput) -> Reminder:
    """Create or update the reminder, replacing any other for the same analyte. Repeating the call changes nothing."""
    analyte_code = _resolve_analyte_code(session, profile, reminder_input.analyte_code)
    reminder = Reminder(profile_id=profile.id, id=reminder_id)
    for stored in _list_reminders(session, profile):
        if stored.id == reminder_id:
            reminder = stored
        elif stored.analyte_code == analyte_code:
            session.delete(stored)

    if (reminder.analyte_code, reminder.due_date) != (analyte_code, reminder_input.due_date):
        reminder.display_name, reminder.baseline_date = _get_latest_result(session, profile, analyte_code)
        reminder.analyte_code = analyte_code
        reminder.due_date = reminder_input.due_date
        reminder.scheduled_at = get_current_time()
        reminder.is_retested = False
    reminder.is_marked_done = reminder_input.done
    session.add(reminder)
    return reminder


def delete_reminder(session: Session, profile: Profile, reminder_id: str) -> None:
    if reminder := session.get(Reminder, (profile.id, reminder_id)):
        session.delete(reminder)


def update_reminders(session: Session, profile: Profile, timeline: Timeline) -> None:
    """Complete each reminder whose analyte has a newer result, and name it in the profile's language."""
    for reminder in _list_reminders(session, profile):
        reminder.is_retested = any(
            entry.lab_date > reminder.baseline_date and entry.report.created_at > reminder.scheduled_at
            for entry in timeline.history_by_code.get(reminder.analyte_code, ())
        )
        if text := get_analyte_text(reminder.analyte_code, profile.language):
            reminder.display_name = text.name


def replace_reminder_codes(session: Session, profile: Profile, new_codes: Mapping[str, str]) -> None:
    """`new_codes` maps each replaced code to its successor. Of reminders that then share a code, the newest stays."""
    kept_codes = set()
    for reminder in sorted(_list_reminders(session, profile), key=lambda stored: stored.scheduled_at, reverse=True):
        code = new_codes.get(reminder.analyte_code, reminder.analyte_code)
        if code in kept_codes:
            session.delete(reminder)
        else:
            reminder.analyte_code = code
            kept_codes.add(code)


def _resolve_analyte_code(session: Session, profile: Profile, analyte_code: str) -> str:
    """Return the current code of the latest result that has or had `analyte_code`."""
    has_code = (ResultValue.analyte_code == analyte_code) | (ResultValue.former_analyte_code == analyte_code)
    statement = select(ResultValue.analyte_code).join(Report).where(Report.profile_id == profile.id, has_code)
    return session.scalar(statement.order_by(Report.lab_date.desc().nulls_last()).limit(1)) or analyte_code


def _list_reminders(session: Session, profile: Profile) -> Sequence[Reminder]:
    return session.scalars(select(Reminder).where(Reminder.profile_id == profile.id)).all()


def _get_latest_result(session: Session, profile: Profile, analyte_code: str) -> tuple[str, date]:
    latest_result = session.execute(
        select(ResultValue.display_name, Report.lab_date)
        .join(Report)
        .where(
            Report.profile_id == profile.id,
            Report.status == ReportStatus.READY,
            ResultValue.analyte_code == analyte_code,
        )
        .order_by(Report.lab_date.desc())
        .limit(1)
    ).first()
    if latest_result is None:
        raise InvalidFieldError("analyteCode", "profile has no confirmed result with this analyteCode")
    return latest_result.display_name, latest_result.lab_date
