"""A saved visit plan holds copies of suggested questions, which quote results."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import select
from sqlalchemy.orm import Session

from plainlab.assistant.models import VisitPlan
from plainlab.profiles.models import Profile
from plainlab.reports.models import Report
from plainlab.trends.models import OverallSummary


@contextmanager
def remove_obsolete_questions(session: Session, profile: Profile) -> Iterator[None]:
    """Remove from the plan each question that is suggested before the block and no longer after it."""
    old_suggestions = _load_suggestions(session, profile)
    yield
    if plan := session.get(VisitPlan, profile.id):
        obsolete_questions = old_suggestions - _load_suggestions(session, profile)
        plan.questions = tuple(question for question in plan.questions if question not in obsolete_questions)


def _load_suggestions(session: Session, profile: Profile) -> set[str]:
    question_lists = [
        *session.scalars(select(Report.doctor_questions).where(Report.profile_id == profile.id)),
        *session.scalars(select(OverallSummary.doctor_questions).where(OverallSummary.profile_id == profile.id)),
    ]
    return {question for questions in question_lists for question in questions}
