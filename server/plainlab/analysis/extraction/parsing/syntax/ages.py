"""Age spans in range labels: "18-60 years", "6 днів-3 місяці", "ab 80 Jahre"."""

import re
from dataclasses import dataclass

from plainlab.analysis.extraction.parsing.syntax.bounds import GREATER_SIGN, LESS_SIGN, LIMIT_WORD, find_bounds
from plainlab.analysis.extraction.parsing.syntax.text import WORD_END, WORD_START, fold_text, has_digit
from plainlab.analysis.extraction.parsing.vocabulary import build_pattern, find_terms

_YEARS_PER_UNIT = {"year": 1.0, "month": 1 / 12, "week": 7 / 365.25, "day": 1 / 365.25}
# OCR has no "≥" and reads "≥19 years" as "219 years".
_MISREAD_MINIMUM = re.compile(r"2\d\d")
_COUNT = r"\d{1,3}(?:[.,]5)?"
# "a" before a number is the Spanish "to", and "г" before a slash is a gram.
_UNIT = rf"(?!a\s*\d|a\.?\s?m\b){build_pattern('age_units')}{WORD_END}(?!\s?/)\.?"
_PREFIX = rf"{LESS_SIGN}|{GREATER_SIGN}|{WORD_START}(?:{LIMIT_WORD}|{build_pattern('connectors', 'from')})"
_DASH = rf"(?:-|{build_pattern('connectors', 'to')})"
_AGE = re.compile(
    rf"(?P<prefix>(?:{_PREFIX})\s*)?(?<![\d.,])"
    rf"(?:(?P<first>{_COUNT})\s*(?P<first_unit>{_UNIT})?\s*{_DASH}\s*(?P<strict><)?\s*)?"
    rf"(?P<last>{_COUNT})\s*(?P<plus>\+)?\s*(?P<unit>{_UNIT})"
    rf"(?P<suffix>\s*{build_pattern('limits', 'or_more')}{WORD_END})?"
)
# "Age 31-35: 115-307" leaves out the unit.
_BARE_YEARS = re.compile(r"(?<![\d.,:])(\d\d?) ?- ?(\d\d?)(?= ?:(?: [<>\d]|$))")


@dataclass(frozen=True, slots=True)
class AgeSpan:
    """From min_years up to, but excluding, max_years. `start` and `end` are offsets in the searched text."""

    start: int
    end: int
    min_years: float | None
    max_years: float | None


def find_age_spans(text: str) -> list[AgeSpan]:
    if not has_digit(text):
        return []
    folded = fold_text(text)
    matches = _AGE.finditer(folded) if find_terms("age_units", text) else ()
    spans = [AgeSpan(*match.span(), *_compute_limits(match)) for match in matches]
    bare_matches = _BARE_YEARS.finditer(folded) if not spans and ":" in text else ()
    return spans or [AgeSpan(*match.span(), float(match[1]), float(match[2]) + 1) for match in bare_matches]


def _compute_limits(match: re.Match[str]) -> tuple[float | None, float | None]:
    unit_years = _get_unit_years(match["unit"])
    last_years = _parse_count(match["last"]) * unit_years
    if match["first"]:
        first_years = _parse_count(match["first"]) * _get_unit_years(match["first_unit"] or match["unit"])
        return first_years, last_years if match["strict"] else last_years + unit_years
    if match["plus"] or match["suffix"]:
        return last_years, None
    if _MISREAD_MINIMUM.fullmatch(match["last"]) and unit_years == 1:
        return float(match["last"][1:]), None
    limits = find_bounds(f"{match['prefix'] or ''} {match['last']}")
    if not limits:
        return last_years, last_years + unit_years
    if limits[0].low:
        return last_years, None
    return None, last_years if limits[0].is_high_strict else last_years + unit_years


def _get_unit_years(unit: str) -> float:
    return _YEARS_PER_UNIT[find_terms("age_units", unit)[0].category]


def _parse_count(text: str) -> float:
    return float(text.replace(",", "."))
