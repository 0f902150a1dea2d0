"""The assistant's view of one profile's trackers and illnesses, in the user's units."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from statistics import mean

from sqlalchemy import select

from plainlab.analysis.interpretation.formatting import format_number
from plainlab.assistant.records import ProfileRecords
from plainlab.assistant.templates import render_text
from plainlab.assistant.topic import Period
from plainlab.catalog.conversion import convert_value
from plainlab.diary.illness.models import IllnessEntry, IllnessEpisode
from plainlab.diary.trackers.models import TrackerEntry, TrackerKind
from plainlab.diary.units import GlucoseUnit, TemperatureUnit, WeightUnit
from plainlab.enums import Language

POUNDS_PER_KILOGRAM = 2.20462262
MINUTES_PER_HOUR = 60
PRESSURE_UNIT = "mmHg"
SLEEP_UNIT = "min"
WHOLE_NUMBER_UNITS = (PRESSURE_UNIT, GlucoseUnit.MG_PER_DL)
# An entry's local date is less than a day away from its UTC date.
UTC_MARGIN = timedelta(days=1)


@dataclass(frozen=True, slots=True)
class Reading:
    day: date
    # Systolic and diastolic for blood pressure; one number otherwise.
    numbers: tuple[float, ...]


@dataclass(frozen=True, slots=True)
class ReadingSeries:
    kind: TrackerKind
    unit: str
    # Oldest first, and never empty.
    readings: Sequence[Reading]

    def compute_average(self) -> tuple[float, ...]:
        return tuple(map(mean, zip(*(reading.numbers for reading in self.readings), strict=True)))

    def format_numbers(self, numbers: Sequence[float], language: Language) -> str:
        if self.unit == SLEEP_UNIT:
            hours, minutes = divmod(round(numbers[0]), MINUTES_PER_HOUR)
            return render_text("tracker.duration", language, hours=hours, minutes=minutes)
        return self._join_with_unit([self._format_number(number, language) for number in numbers], language)

    def format_span(self, language: Language) -> str:
        """Return the minimum and maximum. Systolic and diastolic pressure each have their own."""
        columns = zip(*(reading.numbers for reading in self.readings), strict=True)
        extremes = [sorted({min(column), max(column)}) for column in columns]
        if self.unit == SLEEP_UNIT:
            return " – ".join(self.format_numbers([minutes], language) for minutes in extremes[0])
        spans = ["–".join(self._format_number(number, language) for number in numbers) for numbers in extremes]
        return self._join_with_unit(spans, language)

    def _format_number(self, number: float, language: Language) -> str:
        decimal_count = 0 if self.unit in WHOLE_NUMBER_UNITS else 1
        return format_number(Decimal(f"{number:.{decimal_count}f}"), language)

    def _join_with_unit(self, texts: Sequence[str], language: Language) -> str:
        return f"{'/'.join(texts)} {render_text(f'tracker.unit.{self.unit}', language)}"


def load_series(records: ProfileRecords, kind: TrackerKind, period: Period) -> ReadingSeries | None:
    start, end = (datetime.combine(day, time(), UTC) for day in (period.start - UTC_MARGIN, period.end + UTC_MARGIN))
    entries = records.session.scalars(
        select(TrackerEntry)
        .where(TrackerEntry.profile_id == records.profile.id, TrackerEntry.kind == kind)
        .where(TrackerEntry.recorded_at.between(start, end + UTC_MARGIN))
        .order_by(TrackerEntry.recorded_at)
    )
    unit = _get_unit(records, kind)
    readings = [Reading(entry.at.date(), _convert_entry(entry, unit)) for entry in entries if entry.at.date() in period]
    return ReadingSeries(kind, unit, readings) if readings else None


def find_last_entry_date(records: ProfileRecords, kind: TrackerKind) -> date | None:
    entry = records.session.scalar(
        select(TrackerEntry)
        .where(TrackerEntry.profile_id == records.profile.id, TrackerEntry.kind == kind)
        .order_by(TrackerEntry.recorded_at.desc())
        .limit(1)
    )
    return entry.at.date() if entry else None


def list_episodes(records: ProfileRecords, period: Period | None = None) -> list[IllnessEpisode]:
    """Return the illnesses that overlap `period`, the newest first."""
    episodes = records.session.scalars(
        select(IllnessEpisode)
        .where(IllnessEpisode.profile_id == records.profile.id)
        .order_by(IllnessEpisode.start_date.desc())
    )
    return [
        episode
        for episode in episodes
        if period is None or (episode.start_date <= period.end and period.start <= (episode.end_date or date.max))
    ]


def list_illness_entries(records: ProfileRecords, episode: IllnessEpisode) -> Sequence[IllnessEntry]:
    return records.session.scalars(
        select(IllnessEntry)
        .where(IllnessEntry.profile_id == records.profile.id, IllnessEntry.episode_id == episode.id)
        .order_by(IllnessEntry.recorded_at)
    ).all()


def format_temperature(records: ProfileRecords, celsius: float) -> str:
    unit = records.user.temperature_unit
    number = celsius * 9 / 5 + 32 if unit is TemperatureUnit.FAHRENHEIT else celsius
    return f"{format_number(Decimal(f'{number:.1f}'), records.language)} {unit}"


def _get_unit(records: ProfileRecords, kind: TrackerKind) -> str:
    return {
        TrackerKind.BP: PRESSURE_UNIT,
        TrackerKind.GLUCOSE: records.user.glucose_unit,
        TrackerKind.WEIGHT: records.user.weight_unit,
        TrackerKind.SLEEP: SLEEP_UNIT,
    }[kind]


def _convert_entry(entry: TrackerEntry, unit: str) -> tuple[float, ...]:
    if entry.unit == unit:
        return (entry.v1,) if entry.v2 is None else (entry.v1, entry.v2)
    if entry.kind is TrackerKind.WEIGHT:
        return (entry.v1 * POUNDS_PER_KILOGRAM if unit == WeightUnit.POUND else entry.v1 / POUNDS_PER_KILOGRAM,)
    glucose = convert_value(Decimal(entry.v1), entry.unit, unit, "glucose")
    if glucose is None:
        raise ValueError(f"cannot convert a tracker entry of kind={entry.kind} from unit={entry.unit} to {unit}")
    return (float(glucose),)
