"""Decides whether what was read from a line is a result, or a sentence, form field or guideline that resembles one."""

import re

from plainlab.analysis.extraction.parsing.detection.results import Result
from plainlab.analysis.extraction.parsing.layout.cells import Cell, measure_overlap
from plainlab.analysis.extraction.parsing.layout.columns import Role
from plainlab.analysis.extraction.parsing.syntax.conditions import parse_condition
from plainlab.analysis.extraction.parsing.syntax.names import (
    is_generic_name,
    is_known_name,
    is_label,
    is_qualitative_test,
    is_range_label,
)
from plainlab.analysis.extraction.parsing.syntax.text import count_words
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind, scan_text
from plainlab.analysis.extraction.parsing.vocabulary import find_category
from plainlab.catalog.matching import match_analyte
from plainlab.catalog.units import COUNT_PER_FIELD, parse_unit

MAX_NAME_WORD_COUNT = 14
MAX_TRAILING_WORD_COUNT = 2
MAX_TEXT_VALUE_WORD_COUNT = 6
MAX_REFERENCE_WORD_COUNT = 5
MIN_OCR_NAME_LENGTH = 4
# In heights of the text.
MAX_INDENT = 3
_IDENTIFIER = re.compile(r"\d{8,}|0\d{3,}")


def is_certain(result: Result) -> bool:
    """Tell whether the line is a result on its own evidence, so that columns can be learned from it."""
    if result.kind is not Kind.NUMBER or (result.name and _is_excluded(result)):
        return False
    has_range = _has_range(result)
    if result.name is None:
        return has_range and result.unit is not None and len(result.line.cells) > 1
    if has_range and result.unit is not None:
        return True
    is_named = _is_known(result) or is_generic_name(result.name.text)
    return is_named and (has_range or (result.unit is not None and not _is_ocr_noise(result)))


def is_result(result: Result, is_in_table: bool) -> bool:
    """`result` has a name. `is_in_table` says that it stands right below a header or another result."""
    if _is_excluded(result):
        return False
    if is_certain(result):
        return True
    if _is_ocr_noise(result):
        return False
    is_in_columns = result.is_aligned and result.is_detached and _is_name_aligned(result)
    if result.kind is Kind.TEXT:
        return is_in_table and _is_text_value(result) and _is_text_expected(result, is_in_columns)
    if not (is_in_table or _is_known(result) or _has_known_unit(result)):
        return False
    if result.kind in RANGE_KINDS:
        return _is_bounded_result(result, is_in_columns, is_in_table)
    if is_in_columns:
        return True
    if result.columns.get_inferred_box(Role.RESULT) and not (result.references or result.unit):
        return result.kind is Kind.QUALITATIVE and result.is_detached and _is_known(result)
    if _is_known(result):
        is_whole_line = not result.remainder and len(result.line.cells) == 1
        return result.is_detached or is_in_table or is_whole_line or result.kind is Kind.QUALITATIVE
    has_companion = result.unit is not None or bool(result.references)
    return is_in_table and (has_companion or result.kind is Kind.QUALITATIVE)


def _is_bounded_result(result: Result, is_in_columns: bool, is_in_table: bool) -> bool:
    """A result such as "<0.5" or "2-3" needs more evidence than a number, because ranges look the same."""
    range_count = sum(span.kind in RANGE_KINDS for part in result.references for span in scan_text(part.text))
    if range_count > 1 and not any(count_words(part.text) for part in result.references):
        return False
    is_tier = result.name is not None and parse_condition(result.name.text).is_recognised
    if is_tier and not _is_known(result) and not result.references:
        return False
    unit = parse_unit(result.unit.text) if result.unit else None
    if is_in_columns or (unit and unit.dimension == COUNT_PER_FIELD):
        return True
    if result.columns.has_role(Role.RESULT):
        return _is_known(result) and unit is not None and range_count == 1
    if result.kind is Kind.INTERVAL:
        return _is_known(result) and range_count == 1
    is_on_own_line = result.value.text == result.line.text
    return _is_known(result) + (unit is not None) + (range_count == 1) + (is_in_table or is_on_own_line) >= 2


def _is_excluded(result: Result) -> bool:
    name = result.name.text if result.name else ""
    if _IDENTIFIER.fullmatch(result.value.text) or _is_sentence(result) or _is_end_of_heading(result):
        return True
    is_stray = not (result.is_detached or result.is_aligned or result.references)
    if is_stray and result.columns.has_role(Role.RESULT):
        # Under a table, "Fasting glucose 126 mg/dL" is an item of a list of criteria.
        return True
    if result.name and any(_is_field_label(cell, result.name) for cell in result.line.cells):
        return True
    if _is_known(result):
        return False
    is_complete = result.unit is not None and _has_range(result) and result.is_aligned and result.kind is Kind.NUMBER
    is_other = count_words(name) > MAX_NAME_WORD_COUNT or is_label(name) or is_range_label(name)
    return is_other and not is_generic_name(name) and not is_complete


def _is_end_of_heading(result: Result) -> bool:
    """Tell whether the number and unit finish a title, as in "Creatinine clearance in urine of 24 hours"."""
    if result.is_detached or result.references or result.name is None or result.unit is None:
        return False
    is_measurement = re.search(r"[/%]", result.unit.text) or match_analyte(result.name.text, result.unit.text)
    return not is_measurement and not (result.line.page.is_ocr and _is_known(result) and not _has_known_unit(result))


def _is_ocr_noise(result: Result) -> bool:
    """Logos, stamps and stains are read as short words and digits, with no range and outside the columns."""
    if not result.line.page.is_ocr or result.name is None or _has_range(result) or result.is_aligned:
        return False
    name = result.name.text
    is_legible = _is_known(result) and (len(name) >= MIN_OCR_NAME_LENGTH or name.isupper()) and not name.islower()
    has_legible_value = result.kind is not Kind.FLAG and not any(word.is_disputed for word in result.value.words)
    has_unit = result.unit is not None and "/" in result.unit.text and _has_known_unit(result)
    return not (has_unit or (is_legible and (has_legible_value or result.unit is not None)))


def _is_field_label(cell: Cell, name: Cell) -> bool:
    """Tell whether `name` is the content of a form field, as in "Specimen: | Whole blood"."""
    return cell.box.right < name.box.left and cell.text.endswith(":") and is_label(cell.text)


def _is_sentence(result: Result) -> bool:
    """Tell whether words go on after a value that runs on from its name."""
    cell = next(cell for cell in result.line.cells if cell.box.left <= result.value.box.center_x <= cell.box.right)
    if result.name is None or measure_overlap(cell.box, result.name.box) <= 0:
        return not result.is_detached and count_words(cell.text) > MAX_TEXT_VALUE_WORD_COUNT
    trailing = [part for part in result.remainder if measure_overlap(part.box, cell.box) > 0]
    is_text_after = sum(count_words(part.text) for part in trailing) > MAX_TRAILING_WORD_COUNT
    is_prose_range = any(
        parse_condition(p.text).unknown_word_count > MAX_REFERENCE_WORD_COUNT for p in result.references
    )
    is_long_text = result.kind is Kind.QUALITATIVE and count_words(result.value.text) > MAX_TRAILING_WORD_COUNT + 1
    return is_text_after or is_prose_range or is_long_text or (cell.text.endswith(".") and not _is_known(result))


def _is_known(result: Result) -> bool:
    return result.name is not None and is_known_name(result.name.text, result.line.page.is_ocr)


def _has_known_unit(result: Result) -> bool:
    return result.unit is not None and parse_unit(result.unit.text) is not None


def _has_range(result: Result) -> bool:
    has_bound_columns = result.columns.has_role(Role.LOW) and bool(result.references)
    return has_bound_columns or any(s.kind in RANGE_KINDS for part in result.references for s in scan_text(part.text))


def _is_name_aligned(result: Result) -> bool:
    column = result.columns.get_inferred_box(Role.NAME)
    if column is None or result.name is None:
        return True
    return measure_overlap(column, result.name.box) > -MAX_INDENT * result.name.box.height


def _is_text_value(result: Result) -> bool:
    text = result.value.text
    if find_category("qualitative", text) == "missing" or is_label(text) or not count_words(text):
        return False
    if text.endswith(":") or find_category("range_labels", text) == "pointer":
        return False
    is_description = result.name is not None and is_qualitative_test(result.name.text)
    return (is_description or count_words(text) <= MAX_TEXT_VALUE_WORD_COUNT) and not re.search(r"\d:\d\d", text)


def _is_text_expected(result: Result, is_in_columns: bool) -> bool:
    """Free text is a result of a test that has worded results, or where it stands exactly like the table's values."""
    if result.name is None or is_qualitative_test(result.name.text):
        return result.name is not None
    if any(count_words(cell.text) and cell.box.right < result.name.box.left for cell in result.line.cells):
        return False
    column, box = result.columns.get_inferred_box(Role.RESULT), result.value.box
    if column is None:
        return is_in_columns and (_is_known(result) or bool(result.references))
    offsets = (box.left - column.left, box.center_x - column.center_x, box.right - column.right)
    return is_in_columns and min(map(abs, offsets)) <= box.height
