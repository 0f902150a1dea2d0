"""Cycles, phases and predictions. Nothing here depends on today's date, so a stored result never goes stale."""

from bisect import bisect_right
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum, auto
from itertools import zip_longest
from statistics import mean, median

from plainlab.diary.cycle.periods import DateRange
from plainlab.enums import CyclePhase

DEFAULT_CYCLE_DAYS = 28
DEFAULT_PERIOD_DAYS = 5
AVERAGED_CYCLE_COUNT = 6
PREDICTED_CYCLE_COUNT = 3
MAX_CYCLE_DAYS = 90
MAX_MEDIAN_RATIO = 1.75
# Offsets from the next period's start.
FERTILE_START_OFFSET = timedelta(days=-16)
FERTILE_END_OFFSET = timedelta(days=-12)
# The part of a logging gap that is follicular whatever the cycle's real length.
GAP_FOLLICULAR_DAYS = 7
ONE_DAY = timedelta(days=1)


class CycleKind(StrEnum):
    COMPLETE = auto()
    CURRENT = auto()
    # So long that a period was probably not logged.
    GAP = auto()
    # Overlaps a reproductive state.
    INTERRUPTED = auto()


@dataclass(frozen=True, slots=True)
class PhaseRange(DateRange):
    phase: CyclePhase


@dataclass(frozen=True, slots=True)
class Cycle:
    kind: CycleKind
    period: DateRange
    # None until the next period is logged.
    length_days: int | None
    fertile_window: DateRange | None
    # A date outside these ranges has no known phase.
    phases: tuple[PhaseRange, ...]


@dataclass(frozen=True, slots=True)
class Prediction:
    period: DateRange
    # The window that precedes this period.
    fertile_window: DateRange


@dataclass(frozen=True, slots=True)
class CycleAnalysis:
    # Oldest first.
    cycles: tuple[Cycle, ...] = ()
    predictions: tuple[Prediction, ...] = ()
    # None without a complete cycle.
    average_cycle_days: int | None = None
    average_period_days: int | None = None


@dataclass(frozen=True, slots=True)
class _LoggedCycle:
    period: DateRange
    length_days: int | None
    # The start of the earliest reproductive state that overlaps the cycle.
    interruption_date: date | None


def analyse_cycles(periods: Sequence[DateRange], state_ranges: Sequence[DateRange] = ()) -> CycleAnalysis:
    """`periods` come from find_periods; `state_ranges` are the spans of the reproductive states."""
    logged_cycles = [_measure_cycle(*pair, state_ranges) for pair in zip_longest(periods, periods[1:])]
    max_length_days = _compute_max_length(logged_cycles)
    kinds = [_classify_cycle(cycle, max_length_days) for cycle in logged_cycles]
    complete_cycles = [cycle for cycle, kind in zip(logged_cycles, kinds, strict=True) if kind is CycleKind.COMPLETE]
    recent_cycles = complete_cycles[-AVERAGED_CYCLE_COUNT:]
    average_cycle_days = _compute_average([cycle.length_days for cycle in recent_cycles if cycle.length_days])
    average_period_days = _compute_average([cycle.period.day_count for cycle in recent_cycles])

    cycle_days = average_cycle_days or DEFAULT_CYCLE_DAYS
    cycles = tuple(_build_cycle(cycle, kind, cycle_days) for cycle, kind in zip(logged_cycles, kinds, strict=True))
    predictions: tuple[Prediction, ...] = ()
    if CycleKind.CURRENT in kinds:
        predictions = _predict_periods(periods[-1].start_date, cycle_days, average_period_days or DEFAULT_PERIOD_DAYS)
    return CycleAnalysis(cycles, predictions, average_cycle_days, average_period_days)


def find_phase(cycles: Sequence[Cycle], day: date) -> CyclePhase:
    started_count = bisect_right(cycles, day, key=lambda cycle: cycle.period.start_date)
    phase_ranges = cycles[started_count - 1].phases if started_count else ()
    return next((candidate.phase for candidate in phase_ranges if candidate.contains_date(day)), CyclePhase.NONE)


def _measure_cycle(period: DateRange, next_period: DateRange | None, state_ranges: Sequence[DateRange]) -> _LoggedCycle:
    next_start = next_period.start_date if next_period else date.max
    state_starts = [
        state.start_date
        for state in state_ranges
        if state.start_date < next_start and state.end_date >= period.start_date
    ]
    length_days = (next_start - period.start_date).days if next_period else None
    return _LoggedCycle(period, length_days, min(state_starts, default=None))


def _compute_max_length(cycles: Iterable[_LoggedCycle]) -> float:
    lengths = [cycle.length_days for cycle in cycles if cycle.length_days and not cycle.interruption_date]
    plausible_lengths = [length for length in lengths if length <= MAX_CYCLE_DAYS]
    return min(MAX_CYCLE_DAYS, MAX_MEDIAN_RATIO * median(plausible_lengths or [MAX_CYCLE_DAYS]))


def _classify_cycle(cycle: _LoggedCycle, max_length_days: float) -> CycleKind:
    if cycle.interruption_date:
        return CycleKind.INTERRUPTED
    if cycle.length_days is None:
        return CycleKind.CURRENT
    return CycleKind.GAP if cycle.length_days > max_length_days else CycleKind.COMPLETE


def _compute_average(day_counts: Sequence[int]) -> int | None:
    # Rounds a half up; round() would round it to the even number.
    return int(mean(day_counts) + 0.5) if day_counts else None


def _build_cycle(cycle: _LoggedCycle, kind: CycleKind, expected_length_days: int) -> Cycle:
    period, length_days = cycle.period, cycle.length_days
    if kind is CycleKind.GAP:
        end_date = max(period.end_date, period.start_date + timedelta(days=GAP_FOLLICULAR_DAYS - 1))
        return Cycle(kind, period, length_days, None, (PhaseRange(period.start_date, end_date, CyclePhase.FOLLICULAR),))

    logged_next_start = period.start_date + timedelta(days=length_days) if length_days else date.max
    predicted_next_start = period.start_date + timedelta(days=expected_length_days)
    next_start = logged_next_start if kind is CycleKind.COMPLETE else predicted_next_start
    fertile_window = _get_fertile_window(next_start)
    # The luteal phase includes the predicted day itself, on which the period is not overdue yet.
    phase_ends = {
        CyclePhase.FOLLICULAR: max(period.end_date, fertile_window.start_date - ONE_DAY),
        CyclePhase.OVULATORY: fertile_window.end_date,
        CyclePhase.LUTEAL: next_start,
    }
    last_date = min(logged_next_start, cycle.interruption_date or date.max) - ONE_DAY
    phases = _list_phases(period.start_date, phase_ends, last_date)
    return Cycle(kind, period, length_days, None if kind is CycleKind.INTERRUPTED else fertile_window, phases)


def _list_phases(start_date: date, phase_ends: dict[CyclePhase, date], last_date: date) -> tuple[PhaseRange, ...]:
    phases = []
    for phase, phase_end in phase_ends.items():
        end_date = min(phase_end, last_date)
        if start_date <= end_date:
            phases.append(PhaseRange(start_date, end_date, phase))
            start_date = end_date + ONE_DAY
    return tuple(phases)


def _get_fertile_window(next_start: date) -> DateRange:
    return DateRange(next_start + FERTILE_START_OFFSET, next_start + FERTILE_END_OFFSET)


def _predict_periods(last_start: date, cycle_days: int, period_days: int) -> tuple[Prediction, ...]:
    starts = [last_start + timedelta(days=cycle_days * count) for count in range(1, PREDICTED_CYCLE_COUNT + 1)]
    return tuple(
        Prediction(DateRange(start, start + timedelta(days=period_days - 1)), _get_fertile_window(start))
        for start in starts
    )
