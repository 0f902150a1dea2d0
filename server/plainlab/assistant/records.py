"""The assistant's only view of lab results: one profile's confirmed reports."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from datetime import date
from functools import cache, cached_property
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from plainlab.account.models import User
from plainlab.analysis.interpretation.comparisons import DatedRow
from plainlab.analysis.interpretation.context import PatientContext
from plainlab.analysis.interpretation.summaries import TREND_RESULT_COUNT, HistorySummary, summarize_history
from plainlab.analysis.interpretation.values import InterpretedValue, interpret_value
from plainlab.analysis.printed import PrintedRow
from plainlab.diary.cycle.history import CycleHistory, load_cycle_history
from plainlab.enums import CyclePhase, Language
from plainlab.profiles.models import Profile
from plainlab.reports.models import PRINTED_ROW_FIELD_NAMES, Report, ReportStatus, ResultValue
from plainlab.trends.scales import compute_row_scale
from plainlab.trends.timeline import IS_IN_HISTORY

# Plain columns, because a trend reads hundreds of results, for which ORM objects are slow.
ROW_COLUMNS = [getattr(ResultValue, name) for name in PRINTED_ROW_FIELD_NAMES if name != "source"]


@dataclass(frozen=True, slots=True)
class Result(DatedRow):
    report_id: UUID
    value_id: UUID

    def interpret(self, previous: DatedRow | None = None) -> InterpretedValue:
        return interpret_value(self.row, self.context, previous)


# One analyte's results, oldest first, one for each date.
type History = Sequence[Result]


@dataclass
class ProfileRecords:
    session: Session
    user: User
    profile: Profile
    # In the user's time zone.
    today: date
    language: Language

    @cached_property
    def cycle_history(self) -> CycleHistory:
        return load_cycle_history(self.session, self.profile)

    @cached_property
    def names_by_code(self) -> dict[str, str]:
        """The display name of every analyte that has a result."""
        statement = self._filter_values(select(ResultValue.analyte_code, func.min(ResultValue.display_name)))
        return dict(self.session.execute(statement.group_by(ResultValue.analyte_code)).all())

    @cached_property
    def recent_histories(self) -> dict[str, History]:
        return self.load_histories(max_length=TREND_RESULT_COUNT)

    @cached_property
    def overall_summary(self) -> HistorySummary | None:
        """The same summary that Home shows, in `language`."""
        histories = [history for _, history in sorted(self.recent_histories.items())]
        return summarize_history(histories, self.language) if histories else None

    def translate(self, language: Language) -> "ProfileRecords":
        if language is self.language:
            return self
        translated = replace(self, language=language)
        # Both hold the same data, so the translation does not query it again.
        translated.cycle_history = self.cycle_history
        translated.recent_histories = {
            code: [replace(result, context=replace(result.context, language=language)) for result in history]
            for code, history in self.recent_histories.items()
        }
        return translated

    def list_lab_dates(self) -> list[date]:
        statement = select(Report.lab_date).where(Report.profile_id == self.profile.id, IS_IN_HISTORY).distinct()
        return sorted(filter(None, self.session.scalars(statement)))

    def has_unconfirmed_report(self) -> bool:
        conditions = (Report.profile_id == self.profile.id, Report.status == ReportStatus.NEEDS_REVIEW)
        return self.session.scalar(select(Report.id).where(*conditions).limit(1)) is not None

    def load_histories(
        self, codes: Collection[str] | None = None, *, max_length: int | None = None, end_date: date = date.max
    ) -> dict[str, History]:
        """Return the last `max_length` results up to `end_date`, of `codes` or else of every analyte."""
        recency = func.dense_rank().over(partition_by=ResultValue.analyte_code, order_by=Report.lab_date.desc())
        candidates = self._filter_values(select(ResultValue.id, recency.label("recency")))
        if codes is not None:
            candidates = candidates.where(ResultValue.analyte_code.in_(codes))
        ranked = candidates.where(Report.lab_date <= end_date).subquery()
        statement = (
            select(ResultValue.id, ResultValue.report_id, Report.lab_date, Report.selected_cycle_phase, *ROW_COLUMNS)
            .join_from(ResultValue, Report)
            .join(ranked, ranked.c.id == ResultValue.id)
            .order_by(Report.lab_date, Report.created_at, ResultValue.position)
        )
        if max_length is not None:
            statement = statement.where(ranked.c.recency <= max_length)

        build_context = cache(self._build_context)
        results: dict[str, dict[date, Result]] = defaultdict(dict)
        for record in self.session.execute(statement):
            row = PrintedRow(**{column.key: getattr(record, column.key) for column in ROW_COLUMNS})
            context = build_context(record.lab_date, record.selected_cycle_phase)
            results[row.analyte_code][record.lab_date] = Result(
                row, record.lab_date, context, record.report_id, record.id
            )
        return {code: list(by_date.values()) for code, by_date in results.items()}

    def _filter_values[*Columns](self, statement: Select[*Columns]) -> Select[*Columns]:
        return statement.join_from(ResultValue, Report).where(
            Report.profile_id == self.profile.id, IS_IN_HISTORY, ResultValue.is_primary
        )

    def _build_context(self, lab_date: date, selected_phase: CyclePhase | None) -> PatientContext:
        context = replace(self.profile.get_patient().build_context(lab_date), language=self.language)
        return self.cycle_history.extend_context(context, lab_date, selected_phase)


def compute_heights(history: History) -> list[tuple[Result, float]]:
    """Put the numeric results that are comparable with the last one on a common scale."""
    last_basis = compute_row_scale(history[-1].row).basis
    return [
        (result, float(result.row.value) * scale.factor + scale.offset)
        for result in history
        if result.row.value is not None and not result.row.comparator
        if (scale := compute_row_scale(result.row)).basis == last_basis
    ]


def interpret_last(history: History) -> InterpretedValue:
    return history[-1].interpret(history[-2] if len(history) > 1 else None)
