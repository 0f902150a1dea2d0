"""Reads what the cycle log says about a date."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from plainlab.analysis.interpretation.context import PatientContext
from plainlab.diary.cycle.models import CycleSummary, ReproductiveStateEntry
from plainlab.diary.cycle.rules import CycleAnalysis, find_phase
from plainlab.enums import CyclePhase, ReproductiveState, Sex
from plainlab.profiles.models import Profile


@dataclass(frozen=True, slots=True)
class CycleHistory:
    analysis: CycleAnalysis
    # The latest start first, since it decides where states overlap.
    states: Sequence[ReproductiveStateEntry]

    def find_state(self, day: date) -> ReproductiveState | None:
        return next((entry.state for entry in self.states if entry.get_date_range().contains_date(day)), None)

    def extend_context(
        self, context: PatientContext, lab_date: date | None, selected_phase: CyclePhase | None
    ) -> PatientContext:
        """Add the state on lab_date; without one, the phase that the user selected, else the logged phase."""
        if context.sex is not Sex.FEMALE or lab_date is None:
            return context
        if state := self.find_state(lab_date):
            return replace(context, reproductive_state=state)
        return replace(context, cycle_phase=selected_phase or find_phase(self.analysis.cycles, lab_date))


def load_cycle_history(session: Session, profile: Profile) -> CycleHistory:
    summary = session.get(CycleSummary, profile.id)
    return CycleHistory(summary.analysis if summary else CycleAnalysis(), list_states(session, profile))


def list_states(session: Session, profile: Profile) -> Sequence[ReproductiveStateEntry]:
    return session.scalars(
        select(ReproductiveStateEntry)
        .where(ReproductiveStateEntry.profile_id == profile.id)
        .order_by(ReproductiveStateEntry.start_date.desc(), ReproductiveStateEntry.id)
    ).all()
