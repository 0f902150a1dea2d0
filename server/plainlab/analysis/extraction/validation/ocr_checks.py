"""Checks for the typical errors of OCR. Its confidence is no guard by itself: a lost point is read confidently."""

import re
from collections.abc import Iterable
from decimal import Decimal

from plainlab.analysis.extraction.page import Word
from plainlab.analysis.extraction.parsing.assembly.rows import ParsedRow
from plainlab.analysis.extraction.parsing.detection.results import Result
from plainlab.analysis.extraction.parsing.layout.columns import Role
from plainlab.analysis.extraction.parsing.syntax.numbers import count_decimals
from plainlab.analysis.extraction.parsing.syntax.text import has_digit
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind
from plainlab.analysis.extraction.parsing.vocabulary import match_whole
from plainlab.analysis.extraction.validation.content_checks import (
    has_unread_number,
    lacks_expected_unit,
)
from plainlab.analysis.extraction.validation.mark_checks import is_abnormal, is_far_outside, list_normal_ranges
from plainlab.analysis.printed import PrintedRange, PrintedRow
from plainlab.catalog.analytes import get_analyte
from plainlab.catalog.conversion import is_plausible

# The high bound of few ranges is more than this many times the low one, unless the low one is near zero.
MAX_BOUND_RATIO = 10
# For analytes that labs also print in ‰: no normal range in % ends above this bound, not even a newborn's.
MAX_PERCENT_BOUNDS = {"reticulocytes_percent": 8}
_ARROW_LOOKALIKES = ("1", "4", "7")
# "02" is "0.2" without its point. An hour, as in "07:00" or "07-10 h", and a group of thousands are not.
_ZERO_LED_INTEGER = re.compile(r"(?<![\d.,:])(?<!\d )0\d+(?![\d.,:])(?!.*\b[hч])")


def is_decimal_point_lost(parsed: ParsedRow) -> bool:
    """Tell whether a whole number lies above a range that is printed with decimals, or starts with a zero."""
    row = parsed.row
    if row.value is None or count_decimals(row.value):
        return False
    ranges = list_normal_ranges(row)
    has_decimals = any(count_decimals(bound) for printed in ranges for bound in _list_bounds(printed))
    has_leading_zero = parsed.result.value.text.startswith("0") and row.value > 0
    is_above = bool(ranges) and all(printed.high is not None and row.value > printed.high for printed in ranges)
    return (has_decimals and (is_above or has_leading_zero)) or (has_leading_zero and not ranges)


def is_value_doubtful(parsed: ParsedRow) -> bool:
    row, result = parsed.row, parsed.result
    if result.kind is Kind.TEXT or _is_disputed(result.value.words) or _has_other_digits(result):
        return True
    if row.value is None:
        return result.kind is Kind.QUALITATIVE and match_whole("qualitative", result.value.text) is None
    if not is_abnormal(row):
        return False
    ranges = list_normal_ranges(row)
    # An arrow after an abnormal value can be read as one more digit.
    bound_decimals = max(count_decimals(bound) for printed in ranges for bound in _list_bounds(printed))
    has_extra_digit = count_decimals(row.value) > bound_decimals > 0 and str(row.value).endswith(_ARROW_LOOKALIKES)
    return (is_far_outside(row) and not (row.lab_flag and count_decimals(row.value))) or (
        has_extra_digit and not row.lab_flag
    )


def is_name_doubtful(parsed: ParsedRow) -> bool:
    return get_analyte(parsed.row.analyte_code) is None


def is_unit_doubtful(parsed: ParsedRow) -> bool:
    return not parsed.is_unit_certain if parsed.row.unit else lacks_expected_unit(parsed)


def is_per_mille_misread(parsed: ParsedRow) -> bool:
    """OCR reads "‰" as "%". The range shows the difference; without a range, only the value does."""
    row = parsed.row
    max_bound = MAX_PERCENT_BOUNDS.get(row.analyte_code)
    if max_bound is None or row.unit != "%":
        return False
    numbers = [printed.high for printed in list_normal_ranges(row)] or [row.value]
    return any(number is not None and number > max_bound for number in numbers)


def is_range_doubtful(parsed: ParsedRow) -> bool:
    row, reference = parsed.row, parsed.reference
    if row.value is None:
        return False
    if not row.ranges:
        return parsed.result.columns.has_role(Role.RANGE)
    if _is_disputed(word for cell in reference.cells for word in cell.words if _is_bound_word(word, row)):
        return True
    has_unread_bound = any(has_unread_number(line) for line in reference.lines)
    return has_unread_bound or any(_has_misread_bound(printed, row) for printed in list_normal_ranges(row))


def lacks_range(parsed: ParsedRow) -> bool:
    return parsed.row.value is not None and not parsed.row.ranges


def _has_other_digits(result: Result) -> bool:
    """Tell whether the value was cut from a word whose other digits belong to neither its unit nor its range."""
    parts = [result.value, *result.references, *filter(None, [result.unit, result.name])]
    digit_count = sum(character.isdecimal() for word in result.value.words for character in word.text)
    sharing_parts = [part for part in parts if set(part.words) & set(result.value.words)]
    return digit_count > sum(character.isdecimal() for part in sharing_parts for character in part.text)


def _is_disputed(words: Iterable[Word]) -> bool:
    return any(word.is_disputed for word in words)


def _is_bound_word(word: Word, row: PrintedRow) -> bool:
    is_unit = "/" in word.text and not word.text[0].isdecimal()
    return has_digit(word.text) and not is_unit and any(word.text in r.text for r in list_normal_ranges(row))


def _has_misread_bound(printed: PrintedRange, row: PrintedRow) -> bool:
    if printed.high and not is_plausible(printed.high, row.unit, row.analyte_code):
        return True
    # Labs that pad whole numbers, as in "02-10", print no decimals beside them.
    numbers = [number for number in (row.value, *_list_bounds(printed)) if number is not None]
    if _ZERO_LED_INTEGER.search(printed.text) and any(map(count_decimals, numbers)):
        return True
    if printed.low is None or printed.high is None:
        return False
    has_lost_point = count_decimals(printed.high) == 0 < count_decimals(printed.low)
    return has_lost_point and printed.high > MAX_BOUND_RATIO * printed.low


def _list_bounds(printed: PrintedRange) -> list[Decimal]:
    return [bound for bound in (printed.low, printed.high) if bound is not None]
