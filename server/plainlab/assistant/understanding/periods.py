"""Finds the date or period that a message refers to."""

import re
from collections.abc import Sequence
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from plainlab.assistant.topic import Period
from plainlab.assistant.understanding.concepts import PhraseMatch, load_concept_index

_YEAR = re.compile(r"(?:19|20)\d\d")
_ISO_DATE = re.compile(r"(?P<year>\d{4})-(?P<month>\d\d?)(?:-(?P<day>\d\d?))?")
_NUMERIC_DATE = re.compile(r"(?:(?P<day>\d\d?)[./-])?(?P<month>\d\d?)[./-](?P<year>20\d\d|(?(day)\d\d|(?!)))")
# With a slash or a two-digit month, so that a result such as 5.4 is not a date.
_DAY_AND_MONTH = re.compile(r"(?P<day>[0-3]?\d)(?:/|\.(?=0[1-9]|1[0-2]))(?P<month>[0-3]?\d)")
_DAY_OF_MONTH = re.compile(r"(\d\d?)(?:st|nd|rd|th|го)?")
# The first month and the length in months. Seasons are those of the northern hemisphere.
_MONTH_SPANS = {f"month_{month}": (month, 1) for month in range(1, 13)} | {
    "spring": (3, 3),
    "summer": (6, 3),
    "autumn": (9, 3),
    "winter": (12, 3),
}
_UNITS = {
    "half_year": relativedelta(months=6),
    "year": relativedelta(years=1),
    "month": relativedelta(months=1),
    "week": relativedelta(weeks=1),
    "day": relativedelta(days=1),
}
MAY = 5
MONTH_COUNT = 12
CENTURY_START = 2000
MAX_UNIT_COUNT = 99
# "A year ago" is that day, give or take this fraction of a year.
AGO_MARGIN_FRACTION = 0.2
ONE_DAY = timedelta(days=1)


def find_date_indexes(words: Sequence[str]) -> set[int]:
    """Return the indexes of the words that name a month, a year or a date."""
    month_indexes = {match.end - 1 for match in _find_month_matches(words) if match.name.startswith("month")}
    patterns = (_YEAR, _ISO_DATE, _NUMERIC_DATE, _DAY_AND_MONTH)
    return month_indexes | {
        index for index, word in enumerate(words) if any(pattern.fullmatch(word) for pattern in patterns)
    }


def find_period(words: Sequence[str], today: date) -> Period | None:
    matches = list(load_concept_index().find_matches(words))
    concepts = {match.name for match in matches}
    periods = _find_numeric_dates(words, today) or _find_named_dates(words, concepts, today)
    if len(periods) > 1:
        return Period(min(period.start for period in periods), max(period.end for period in periods))
    period = periods[0] if periods else _find_relative_period(words, matches, today)
    if period and _has_open_end(words, matches):
        return Period(period.start, today)
    return period


def _has_open_end(words: Sequence[str], matches: Sequence[PhraseMatch]) -> bool:
    """Whether "since" precedes the date. The Slavic word also means "with", so it must stand right before it."""
    time_names = {*_MONTH_SPANS, *_UNITS, "previous"}
    time_indexes = find_date_indexes(words) | {match.start for match in matches if match.name in time_names}
    return any(
        index - match.start in ((1,) if len(words[match.start]) <= 2 else (0, 1, 2, 3))
        for match in matches
        if match.name == "since"
        for index in time_indexes
    )


def _find_numeric_dates(words: Sequence[str], today: date) -> list[Period]:
    periods = []
    for word in words:
        if match := _ISO_DATE.fullmatch(word) or _NUMERIC_DATE.fullmatch(word) or _DAY_AND_MONTH.fullmatch(word):
            month, day = int(match["month"]), int(match["day"] or 0)
            # The day comes first unless that is impossible, as in 03/25/2025.
            if month > MONTH_COUNT and day:
                month, day = day, month
            year = int(match.groupdict().get("year") or _get_latest_year(month, today))
            if period := _build_period(year + CENTURY_START if year < 100 else year, month, day):
                periods.append(period)
    return periods


def _get_latest_year(month: int, today: date) -> int:
    return today.year if month <= today.month else today.year - 1


def _find_named_dates(words: Sequence[str], concepts: set[str], today: date) -> list[Period]:
    years = {index: int(word) for index, word in enumerate(words) if _YEAR.fullmatch(word)}
    periods = []
    for match in _find_month_matches(words):
        month, month_count = _MONTH_SPANS[match.name]
        default_year = today.year - 1 if {"previous", "year"} <= concepts else _get_latest_year(month, today)
        year = next((year for index, year in years.items() if index >= match.end), default_year)
        day = _find_day_of_month(words, match.end - 1) if month_count == 1 else 0
        if period := _build_period(year, month, day, month_count):
            periods.append(period)
    return periods or [Period(date(year, 1, 1), date(year, 12, 31)) for year in years.values()]


def _find_month_matches(words: Sequence[str]) -> list[PhraseMatch]:
    matches = [match for match in load_concept_index().find_matches(words) if match.name in _MONTH_SPANS]
    # English "may" is a month only after a preposition, which the concept lists, or beside a number.
    matches += [
        PhraseMatch(f"month_{MAY}", index, index + 1)
        for index, word in enumerate(words)
        if word == "may" and any(other[0].isdigit() for other in words[max(0, index - 1) : index + 2])
    ]
    return list({match.end: match for match in matches}.values())


def _find_day_of_month(words: Sequence[str], month_index: int) -> int:
    """Return the day in "12 March", "12 de marzo" or "March 12", or 0 if there is none."""
    has_preposition = month_index > 0 and words[month_index - 1] in ("de", "of")
    for index in (month_index - 1 - has_preposition, month_index + 1):
        if 0 <= index < len(words) and (match := _DAY_OF_MONTH.fullmatch(words[index])):
            return int(match[1])
    return 0


def _build_period(year: int, month: int, day: int, month_count: int = 1) -> Period | None:
    try:
        start = date(year, month, day or 1)
        return Period(start, start if day else start + relativedelta(months=month_count) - ONE_DAY)
    except ValueError:
        return None


def _find_relative_period(words: Sequence[str], matches: Sequence[PhraseMatch], today: date) -> Period | None:
    concepts = {match.name for match in matches}
    unit_match = next((match for name in _UNITS for match in matches if match.name == name), None)
    if unit_match is None:
        day = today - ONE_DAY if "yesterday" in concepts else today
        return Period(day, day) if concepts & {"today", "yesterday"} else None
    unit, count = _UNITS[unit_match.name], _find_count(words, matches, unit_match.start)
    if "ago" in concepts:
        margin = (today - (today - unit)) * AGO_MARGIN_FRACTION
        middle = today - unit * (count or 1)
        return Period(middle - margin, middle + margin)
    if count is None and "current" in concepts:
        return Period(_get_unit_start(unit_match.name, today), today)
    if count is None and "previous" in concepts and "span" not in concepts:
        end = _get_unit_start(unit_match.name, today) - ONE_DAY
        return Period(_get_unit_start(unit_match.name, end), end)
    if count or (concepts & {"span", "previous"} and unit_match.name != "day"):
        return Period(today - unit * (count or 1), today)
    return None


def _find_count(words: Sequence[str], matches: Sequence[PhraseMatch], unit_index: int) -> int | None:
    if unit_index > 0 and words[unit_index - 1].isdecimal():
        return min(int(words[unit_index - 1]), MAX_UNIT_COUNT)
    names = (match.name for match in matches if match.name.startswith("count_") and match.start < unit_index)
    return next((int(name.removeprefix("count_")) for name in names), None)


def _get_unit_start(unit_name: str, day: date) -> date:
    if unit_name == "year":
        return day.replace(month=1, day=1)
    return day - timedelta(days=day.weekday()) if unit_name == "week" else day.replace(day=1)
