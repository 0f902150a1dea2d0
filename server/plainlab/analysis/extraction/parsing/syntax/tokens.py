"""Splits a cell's text into typed spans. What a span means for the row is decided later, from its position."""

import re
from dataclasses import dataclass
from enum import Enum, auto
from functools import lru_cache

from plainlab.analysis.extraction.parsing.syntax.ages import find_age_spans
from plainlab.analysis.extraction.parsing.syntax.bounds import BOUNDS_PATTERN, LIMIT_WORD, Bounds, build_bounds
from plainlab.analysis.extraction.parsing.syntax.dates import find_dates
from plainlab.analysis.extraction.parsing.syntax.numbers import NUMBER
from plainlab.analysis.extraction.parsing.syntax.text import TEXT_CACHE_SIZE, fold_text, has_digit
from plainlab.analysis.extraction.parsing.vocabulary import build_pattern, find_category, find_terms
from plainlab.catalog.units import parse_unit


class Kind(Enum):
    TEXT = auto()
    NUMBER = auto()
    # "<5", "up to 34"
    LIMIT = auto()
    # "3.5 - 5.1"
    INTERVAL = auto()
    # "negative", "1:64"
    QUALITATIVE = auto()
    UNIT = auto()
    FLAG = auto()
    DATE = auto()
    # Brackets and separators.
    PUNCTUATION = auto()


RANGE_KINDS = (Kind.INTERVAL, Kind.LIMIT)


# Not frozen, for the same reason as Box.
@dataclass(slots=True)
class Span:
    kind: Kind
    start: int
    end: int
    bounds: Bounds | None = None


MAX_UNIT_WORD_COUNT = 7
MIN_AGE_WORD_LENGTH = 3
MIN_SENTENCE_WORD_COUNT = 9
_NUMBER = re.compile(rf"-?{NUMBER}")
_PLAIN_NUMBER = re.compile(r"\d+(?:[.,]\d+)?")
_TITRE = re.compile(r"(?:(?:[<>≤≥]\s?)?1\s?[:/]\s?\d*[02468]|[<>≤≥]\s?1:\d+)(?![\d.,:])(?<!:00)")
_TIME = re.compile(
    r"(?<![\d:.,])(?:(?!1:)\d\d?(?::[0-5]\d){1,2}(?:\s?-\s?\d\d?:[0-5]\d)?"
    r"|\d\d?(?:\s?(?:-|a|to)\s?\d\d?)?\s?(?:[ap]\.?\s?m|uhr)\b"
    rf"|(?:{LIMIT_WORD}\s?)?\d\d?(?:\s?-\s?\d\d?)?\s?{build_pattern('hours')}\.?(?=:))"
)
_FLAG = re.compile(
    r"\[\s?[*!]+\s?\]|\(\s?[-+*!]+\s?\)|[*!↑↓▲▼⬆⬇△▽⇧⇩]+|(?:\++|-{1,3}|#|[<>]{1,2})(?!\s?[\w.=]|\()|\++|(?<=[*!])-(?=\s)"
    r"|(?<=\d)-(?= 10\D)"
)
_JOINED_FLAG = re.compile(r"[HLН](?=[<>]?\d)|^[X✗✘](?= [<>]?\d)")
_PUNCTUATION = re.compile(r"[()\[\]{};:,=]|^-(?= \D)")
_WORD = re.compile(r"(?:/\(|[^\s:;(\[<>≤≥])*[^\s;(\[<>≤≥]?|.")
_WORD_BOUNDARY = re.compile(r"(?<=\S)(?=[\s<>≤≥;]|,\s|(?<=[)\]]):|[*↑↓▲▼]+(?:\s|$)|$)")
# "L/L" and "H2" are no flags, nor is the blood group in "A positive".
_WORD_CONTINUATION = re.compile(r"\d|[-/]\w|(?<=\b[AА])\s?[(+]?[^\W\d]")
_UNIT_CHARACTER = re.compile(r"[^\d\s.,()\[\]]")
_TRAILING_MARK = re.compile(r"\s[(\[.]+$|\s[HLhl]$")
# "Creatinine *109 umol/L" would read as a power of ten.
_NAME_BEFORE_NUMBER = re.compile(r"[^\W\d]{6,} \*\d")
_POWER_START = re.compile(r"10(?:\s?[\^*eе³⁴⁵⁶⁹¹]|\s?(?:[369]|12)/)|1[,.]?000/|1/\D")


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def scan_text(text: str) -> tuple[Span, ...]:
    """Return the spans of `text` from left to right. Adjacent plain words form one TEXT span, up to a colon."""
    if text.count(" ") >= MIN_SENTENCE_WORD_COUNT and ":" not in text and not has_digit(text):
        # Sentences are most of the text of many reports, and hold no result.
        return (Span(Kind.TEXT, 0, len(text)),)
    fixed_spans = _find_fixed_spans(text)
    spans: list[Span] = []
    position = 0
    while position < len(text):
        if text[position].isspace():
            position += 1
            continue
        is_after_text = bool(spans) and spans[-1].kind is Kind.TEXT
        span = fixed_spans.get(position) or _scan_span(text, position, is_after_text)
        position = span.end
        if is_after_text and span.kind is Kind.TEXT and text[spans[-1].end - 1] != ":":
            span = Span(Kind.TEXT, spans.pop().start, span.end)
        spans.append(span)
    return tuple(spans)


def is_quantity(text: str) -> bool:
    """Tell whether `text` is only a value and its unit, such as "2.6 mIU/L" or "<9 kIU/L"."""
    return [span.kind for span in scan_text(text)] in ([Kind.NUMBER, Kind.UNIT], [Kind.LIMIT, Kind.UNIT])


def _find_fixed_spans(text: str) -> dict[int, Span]:
    """Find dates, times and ages first, because they resemble numbers and ranges."""
    if not has_digit(text) or _PLAIN_NUMBER.fullmatch(text):
        return {}
    spans = [Span(Kind.TEXT, *match.span()) for match in _TIME.finditer(fold_text(text))]
    spans += [Span(Kind.TEXT, age.start, age.end) for age in find_age_spans(text) if _is_age(text[age.start : age.end])]
    spans += [Span(Kind.DATE, date.start, date.end) for date in find_dates(text)]
    return {span.start: span for span in spans}


def _is_age(text: str) -> bool:
    """Reject "105 A" and "12 d", which are a result with a flag or a unit, and the Spanish "entre 70 y"."""
    return not re.fullmatch(rf"[\d.,]+\s?\D{{1,{MIN_AGE_WORD_LENGTH - 1}}}|.*[\d+] A|[Ee]ntre [\d.,]+ y", text)


def _scan_span(text: str, position: int, is_after_text: bool) -> Span:
    numeric_span = _scan_numeric(text, position) if has_digit(text) else None
    span = numeric_span or _scan_term("qualitative", Kind.QUALITATIVE, text, position)
    if span is None:
        span = _scan_final_flag(text, position) if is_after_text else _scan_flag_or_unit(text, position)
    return span or _scan_mark(text, position) or _scan_word(text, position)


def _scan_mark(text: str, position: int) -> Span | None:
    folded = fold_text(text)
    if match := _JOINED_FLAG.match(text, position) or _FLAG.match(folded, position):
        return Span(Kind.FLAG, *match.span())
    match = _PUNCTUATION.match(folded, position)
    return Span(Kind.PUNCTUATION, *match.span()) if match else None


def _scan_numeric(text: str, position: int) -> Span | None:
    folded = fold_text(text)
    if _POWER_START.match(folded, position) and (unit := _scan_unit(text, position)):
        return unit
    if match := _TITRE.match(folded, position):
        return Span(Kind.QUALITATIVE, *match.span())
    match = BOUNDS_PATTERN.match(folded, position)
    # In "3.72- 10^9/L" the dash is a flag.
    is_before_power = match and match["high"] == "10" and _POWER_START.match(folded, match.start("high"))
    if match and _is_number_end(text, match.end()) and not (is_before_power and text[match.end()] not in " *"):
        bounds = build_bounds(match)
        return Span(Kind.LIMIT if bounds.comparator else Kind.INTERVAL, *match.span(), bounds)
    if (match := _NUMBER.match(folded, position)) and _is_number_end(text, match.end()):
        return Span(Kind.NUMBER, *match.span())
    return None


def _is_number_end(text: str, position: int) -> bool:
    """Tell a number from the start of a word such as "25-OH", "3rd" or "130/80"."""
    if re.match(r"[-/:]\w", text[position : position + 2]):
        return text[position] == "/" and _scan_unit(text, position) is not None
    return not text[position : position + 1].isalpha() or _scan_flag_or_unit(text, position) is not None


def _scan_flag_or_unit(text: str, position: int) -> Span | None:
    flag = _scan_term("flags", Kind.FLAG, text, position)
    unit = None if text[position].isdecimal() else _scan_unit(text, position)
    # "L" is a flag and "L/L" a unit.
    return flag if flag and (unit is None or not re.search(r"\w", text[flag.end : unit.end])) else unit


def _scan_final_flag(text: str, position: int) -> Span | None:
    """Among plain words, "H" or "Low" is a flag only at the end or before a number."""
    flag = _scan_term("flags", Kind.FLAG, text, position)
    is_directional = flag is not None and find_category("flags", text[flag.start : flag.end]) in ("high", "low")
    return flag if flag and is_directional and re.match(r"$| [<>]?\d", text[flag.end :]) else None


def _scan_term(topic: str, kind: Kind, text: str, position: int) -> Span | None:
    for term in find_terms(topic, text):
        if term.start == position and term.category != "missing":
            if kind is Kind.FLAG and _WORD_CONTINUATION.match(text, term.end):
                return None
            return Span(kind, term.start, term.end)
    return None


def _scan_unit(text: str, position: int) -> Span | None:
    if text[position] in ".,:;)]" or _NAME_BEFORE_NUMBER.match(text, position):
        return None
    ends = [match.start() for match in _WORD_BOUNDARY.finditer(text, position + 1)][:MAX_UNIT_WORD_COUNT]
    for end in reversed(ends):
        candidate = text[position:end]
        if not _UNIT_CHARACTER.search(candidate) or _TRAILING_MARK.search(candidate):
            continue
        # A lone "M" after a range is a sex far more often than a million.
        if parse_unit(candidate) and candidate.strip("()") not in ("M", "М", "m", "м"):
            return Span(Kind.UNIT, position, end)
    return None


def _scan_word(text: str, position: int) -> Span:
    match = _WORD.match(text, position)
    return Span(Kind.TEXT, position, max(position + 1, match.end() if match else 0))
