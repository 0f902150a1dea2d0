"""Calendar dates in numeric and spelled-out forms."""

import re
from dataclasses import dataclass
from datetime import date

from plainlab.analysis.extraction.parsing.syntax.text import LETTER, WORD_START, fold_text
from plainlab.analysis.extraction.parsing.vocabulary import find_similar_category, match_whole

_YEAR = r"(?:19|20)\d\d"
_MONTH_NAME = rf"{LETTER}{{2,10}}"
_DAY_SUFFIX = r"(?:st|nd|rd|th| ?[»\"”º°])?"

NUMERIC_DATE = (
    rf"(?<![\d.,/])(?:(?P<iso_year>{_YEAR})[-./](?P<iso_month>\d\d?)[-./](?P<iso_day>\d\d?)"
    rf"|(?P<first>\d\d?)(?P<separator>[-./])(?P<second>\d\d?)(?P=separator)(?P<year>{_YEAR}|\d\d))(?![.,]?\d)"
)
# OCR reads a comma for a point and inserts spaces; a four-digit year still makes the date recognisable.
_LOOSE_DATE = rf"(?<![\d.,/])(?P<first>\d\d?) ?(?P<separator>[-.,/]) ?(?P<second>\d\d?) ?[-.,/] ?(?P<year>{_YEAR})"
_DAY_MONTH = (
    rf"(?<![\w:])(?P<day>\d\d?){_DAY_SUFFIX}[\s./-]*(?:de |d'|of )?(?P<month>{_MONTH_NAME})[\s.,/-]*(?:del? )?"
    rf"(?P<year>{_YEAR}|\d\d(?![:\w]))"
)
_MONTH_DAY = rf"{WORD_START}(?P<month>{_MONTH_NAME})[\s./-]*(?P<day>\d\d?){_DAY_SUFFIX}[\s,/-]+(?P<year>{_YEAR})"
_PATTERNS = [re.compile(pattern) for pattern in (NUMERIC_DATE, _LOOSE_DATE, _MONTH_DAY, _DAY_MONTH)]
# Every date has a four-digit year, three numbers in a row or a word between two numbers.
_DATE_HINT = re.compile(rf"\d ?([-./]) ?\d\d? ?\1 ?\d\d|{_YEAR}|\d\W{{0,2}}{LETTER}{{3,10}}\W+\d\d")


@dataclass(frozen=True, slots=True)
class PrintedDate:
    """A date with its offsets. `day_first` and `month_first` are its readings; at least one exists."""

    start: int
    end: int
    day_first: date | None
    month_first: date | None
    has_short_year: bool

    @property
    def is_ambiguous(self) -> bool:
        return None not in (self.day_first, self.month_first) and self.day_first != self.month_first

    def resolve(self, is_day_first: bool) -> date:
        readings = (self.day_first, self.month_first) if is_day_first else (self.month_first, self.day_first)
        return next(reading for reading in readings if reading)


def find_dates(text: str) -> list[PrintedDate]:
    """Return the dates in `text` from left to right. A two-digit year is read as 20YY."""
    if not _DATE_HINT.search(text):
        return []
    dates: list[PrintedDate] = []
    for pattern in _PATTERNS:
        for match in pattern.finditer(fold_text(text)):
            printed_date = _build_date(match)
            if printed_date and all(match.end() <= other.start or other.end <= match.start() for other in dates):
                dates.append(printed_date)
    return sorted(dates, key=lambda printed_date: printed_date.start)


def _build_date(match: re.Match[str]) -> PrintedDate | None:
    groups = match.groupdict()
    year_text = groups.get("iso_year") or groups["year"]
    year = int(year_text) if len(year_text) > 2 else 2000 + int(year_text)
    if groups.get("iso_year"):
        day_first = month_first = _create_date(year, int(groups["iso_month"]), int(groups["iso_day"]))
    elif groups.get("month"):
        month = _parse_month(groups["month"], is_fuzzy=len(year_text) > 2)
        day_first = month_first = _create_date(year, month, int(groups["day"]))
    else:
        first, second = int(groups["first"]), int(groups["second"])
        day_first = _create_date(year, second, first)
        # No country that separates with points puts the month first.
        month_first = day_first if groups["separator"] in ".," else _create_date(year, first, second)
    if not (day_first or month_first):
        return None
    return PrintedDate(*match.span(), day_first, month_first, has_short_year=len(year_text) == 2)


def _parse_month(name: str, is_fuzzy: bool) -> int:
    """Return 0 for a word that is no month."""
    return int(match_whole("months", name) or (is_fuzzy and find_similar_category("months", name)) or 0)


def _create_date(year: int, month: int, day: int) -> date | None:
    try:
        return date(year, month, day)
    except ValueError:
        return None
