"""Reads a result as a number with its comparator, or as text with its expectation."""

import re
from dataclasses import replace
from decimal import Decimal

from plainlab.analysis.extraction.parsing.assembly.quantities import read_value
from plainlab.analysis.extraction.parsing.assembly.references import Reference
from plainlab.analysis.extraction.parsing.detection.results import Result
from plainlab.analysis.extraction.parsing.syntax.bounds import find_bounds
from plainlab.analysis.extraction.parsing.syntax.text import fold_text
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind
from plainlab.analysis.extraction.parsing.vocabulary import find_category, match_whole
from plainlab.analysis.printed import LabFlag, PrintedRange, PrintedRow

_RANGE_LABEL = re.compile(r"^\D*:")
_DIGIT_LOOKALIKES = str.maketrans("oOоОlIi", "0000111")
_GRADE = re.compile(r"[1-4] ?\+")


def read_text_value(result: Result, reference: Reference) -> str | None:
    """Return None for a result that is a number."""
    if result.kind is Kind.LIMIT or _read_misread_digits(result):
        return None
    if result.kind is not Kind.NUMBER:
        return result.value.text
    # "2+" is a grade, unless a numeric range shows that the plus marks a high number.
    grade = _GRADE.fullmatch(result.value.text + "".join(result.flags[:1]))
    is_count = bool(reference.ranges) and result.unit is not None
    return grade.group() if grade and not is_count else None


def is_strip_result(result: Result, reference: Reference, text_value: str | None) -> bool:
    """Tell whether the result or its expectation is a word or a grade, as on a urine test strip."""
    has_only_words = not reference.ranges and any(
        match_whole("qualitative", line) == "result" for line in reference.lines
    )
    return has_only_words or (
        text_value is not None and (result.kind not in (Kind.TEXT, Kind.INTERVAL) or result.unit is None)
    )


def add_value(row: PrintedRow, result: Result, reference: Reference, separator: str) -> PrintedRow:
    text, comparator = _read_misread_digits(result) or fold_text(result.value.text), None
    if result.kind is Kind.LIMIT:
        bounds = find_bounds(result.value.text)[0]
        text, comparator = bounds.low or bounds.high or "", bounds.comparator
    value = read_value(text, reference.ranges, row.unit, row.analyte_code, separator)
    return replace(row, value=value, comparator=comparator)


def read_expectation(reference: Reference, is_text: bool) -> tuple[PrintedRange, ...]:
    """Return the range of a row whose reference is a word, such as "negative", or a bare zero."""
    text = " ".join(reference.lines)
    expected_text = _RANGE_LABEL.sub("", text).strip(" ()[]-–—")
    if not expected_text or reference.ranges or find_category("range_labels", text) == "pointer":
        return ()
    is_expectation = is_text or expected_text == "0" or find_category("qualitative", text) == "result"
    return (PrintedRange(text=text, expected_text=expected_text),) if is_expectation else ()


def resolve_leading_minus(row: PrintedRow) -> PrintedRow:
    """A minus before a value that is below a positive range is the lab's flag, not a sign."""
    lows = [printed.low for printed in row.ranges if printed.low is not None]
    if row.value is None or row.value >= 0 or not lows or min(lows) <= Decimal(0):
        return row
    return replace(row, value=-row.value, lab_flag=LabFlag.LOW)


def _read_misread_digits(result: Result) -> str | None:
    """Return "0" for an "o" and "1" for an "l" that OCR read in the result column."""
    digits = result.value.text.translate(_DIGIT_LOOKALIKES)
    return digits if result.line.page.is_ocr and result.kind is Kind.TEXT and digits.isdecimal() else None
