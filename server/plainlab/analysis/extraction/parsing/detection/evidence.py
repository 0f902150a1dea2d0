"""Decides whether what was read from a line has enough evidence to be a result."""

import re

from plainlab.analysis.extraction.parsing.detection.exclusions import is_excluded, is_ocr_noise
from plainlab.analysis.extraction.parsing.detection.results import Result
from plainlab.analysis.extraction.parsing.layout.cells import measure_overlap
from plainlab.analysis.extraction.parsing.layout.columns import Role
from plainlab.analysis.extraction.parsing.syntax.conditions import parse_condition
from plainlab.analysis.extraction.parsing.syntax.names import (
    is_generic_name,
    is_label,
    is_qualitative_test,
)
from plainlab.analysis.extraction.parsing.syntax.text import count_words
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind
from plainlab.analysis.extraction.parsing.vocabulary import find_category, match_whole
from plainlab.catalog.units import COUNT_PER_FIELD, parse_unit

MAX_TEXT_VALUE_WORD_COUNT = 6
# In heights of the text.
MAX_INDENT = 3


def is_certain(result: Result) -> bool:
    """Tell whether the line is a result on its own evidence, so that columns can be learned from it."""
    if result.kind is not Kind.NUMBER or (result.name and is_excluded(result)):
        return False
    if result.name is None:
        return result.has_range and result.unit is not None and len(result.line.cells) > 1 and not result.has_rival
    if result.has_range and result.unit is not None:
        return True
    is_named = result.has_known_name or is_generic_name(result.name.text)
    return is_named and (result.has_range or (result.unit is not None and not is_ocr_noise(result)))


def is_result(result: Result, is_in_table: bool) -> bool:
    """`result` has a name. `is_in_table` says that it stands right below a header or another result."""
    if is_certain(result):
        return True
    if is_excluded(result) or is_ocr_noise(result):
        return False
    is_in_columns = result.is_aligned and result.is_detached and _is_name_aligned(result)
    if result.kind is Kind.TEXT:
        return is_in_table and _is_text_value(result) and _is_text_expected(result, is_in_columns)
    has_expectation = result.kind is Kind.QUALITATIVE and any(
        match_whole("qualitative", part.text) for part in result.references
    )
    if not (is_in_table or result.has_known_name or result.has_known_unit or (is_in_columns and has_expectation)):
        return False
    if result.kind in RANGE_KINDS:
        return _is_bounded_result(result, is_in_columns, is_in_table)
    return is_in_columns or _is_unaligned_result(result, is_in_table)


def _is_unaligned_result(result: Result, is_in_table: bool) -> bool:
    """Judge a number or a word that stands outside the result column, or in a report without columns."""
    if result.columns.get_inferred_box(Role.RESULT) and not (result.references or result.unit):
        # A ratio such as INR has no unit, like a worded test.
        is_unitless = result.name is not None and is_qualitative_test(result.name.text) and result.is_detached
        is_worded = result.kind is Kind.QUALITATIVE and (result.is_detached or result.is_aligned)
        return result.has_known_name and (is_worded or is_unitless)
    if result.has_known_name:
        is_whole_line = not result.remainder and len(result.line.cells) == 1
        return result.is_detached or is_in_table or is_whole_line or result.kind is Kind.QUALITATIVE
    has_companion = result.unit is not None or bool(result.references)
    return is_in_table and (has_companion or result.kind is Kind.QUALITATIVE)


def _is_bounded_result(result: Result, is_in_columns: bool, is_in_table: bool) -> bool:
    """A result such as "<0.5" or "2-3" needs more evidence than a number, because ranges look the same."""
    range_count = result.range_count
    if range_count > 1 and not any(count_words(part.text) for part in result.references):
        return False
    is_tier = result.name is not None and parse_condition(result.name.text).is_recognised
    if is_tier and not result.has_known_name and not result.references:
        return False
    unit = parse_unit(result.unit.text) if result.unit else None
    if is_in_columns or (unit and unit.dimension == COUNT_PER_FIELD):
        return True
    if result.columns.has_role(Role.RESULT):
        return result.has_known_name and unit is not None and range_count == 1
    if result.kind is Kind.INTERVAL:
        return result.has_known_name and range_count == 1
    is_on_own_line = result.value.text == result.line.text
    return result.has_known_name + (unit is not None) + (range_count == 1) + (is_in_table or is_on_own_line) >= 2


def _is_name_aligned(result: Result) -> bool:
    column = result.columns.get_inferred_box(Role.NAME)
    if column is None or result.name is None:
        return True
    return measure_overlap(column, result.name.box) > -MAX_INDENT * result.name.box.height


def _is_text_value(result: Result) -> bool:
    text = result.value.text
    if find_category("qualitative", text) == "missing" or is_label(text) or not count_words(text):
        return False
    is_heading = find_category("columns", text) not in (None, "low", "high", "normal", "abnormal", "other")
    if (
        text.endswith(":")
        or (is_heading and not result.has_known_name)
        or match_whole("columns", text)
        or find_category("range_labels", text) == "pointer"
    ):
        return False
    is_description = result.name is not None and is_qualitative_test(result.name.text)
    return (is_description or count_words(text) <= MAX_TEXT_VALUE_WORD_COUNT) and not re.search(r"\d:\d\d", text)


def _is_text_expected(result: Result, is_in_columns: bool) -> bool:
    """Free text is a result of a test that has worded results, or where it stands exactly like the table's values."""
    if result.name is None or is_qualitative_test(result.name.text):
        return result.name is not None
    if result.has_known_name and not (result.unit or result.references):
        # A test that has a unit, with only words beside it, heads a table of interpretations.
        return False
    if any(count_words(cell.text) and cell.box.right < result.name.box.left for cell in result.line.cells):
        return False
    column, box = result.columns.get_inferred_box(Role.RESULT), result.value.box
    if column is None:
        return is_in_columns and bool(result.references)
    offsets = (box.left - column.left, box.center_x - column.center_x, box.right - column.right)
    return is_in_columns and min(map(abs, offsets)) <= box.height
