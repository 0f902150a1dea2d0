"""Finds the periods in a flow log."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto

MAX_FLOW_GAP_DAYS = 3
MIN_CYCLE_DAYS = 15


class Flow(StrEnum):
    NONE = auto()
    LIGHT = auto()
    MEDIUM = auto()
    HEAVY = auto()


@dataclass(frozen=True, slots=True)
class DateRange:
    """Both dates are inclusive."""

    start_date: date
    end_date: date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    def contains_date(self, day: date) -> bool:
        return self.start_date <= day <= self.end_date


def find_periods(flow_by_date: Mapping[date, Flow]) -> list[DateRange]:
    """Return the periods, oldest first. Spotting and bleeding too soon after a period start no cycle."""
    runs = _group_runs(day for day, flow in flow_by_date.items() if flow is not Flow.NONE)
    periods: list[DateRange] = []
    for run in runs:
        is_spotting = run.day_count == 1 and flow_by_date[run.start_date] is Flow.LIGHT and len(runs) > 1
        is_too_soon = bool(periods) and (run.start_date - periods[-1].start_date).days < MIN_CYCLE_DAYS
        if not is_spotting and not is_too_soon:
            periods.append(run)
    return periods


def _group_runs(flow_dates: Iterable[date]) -> list[DateRange]:
    runs: list[DateRange] = []
    for day in sorted(flow_dates):
        if runs and (day - runs[-1].end_date).days <= MAX_FLOW_GAP_DAYS:
            runs[-1] = DateRange(runs[-1].start_date, day)
        else:
            runs.append(DateRange(day, day))
    return runs
