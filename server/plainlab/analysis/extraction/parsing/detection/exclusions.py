"""Recognises what resembles a result: sentences, form fields, titles, lines of a range and OCR noise."""

import re

from plainlab.analysis.extraction.parsing.detection.results import Result
from plainlab.analysis.extraction.parsing.layout.cells import Cell, measure_overlap
from plainlab.analysis.extraction.parsing.layout.columns import Role
from plainlab.analysis.extraction.parsing.syntax.conditions import parse_condition
from plainlab.analysis.extraction.parsing.syntax.dates import find_dates
from plainlab.analysis.extraction.parsing.syntax.names import (
    is_generic_name,
    is_label,
    is_range_label,
)
from plainlab.analysis.extraction.parsing.syntax.numbers import is_identifier
from plainlab.analysis.extraction.parsing.syntax.text import count_words
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind, scan_text
from plainlab.analysis.extraction.parsing.vocabulary import find_terms, match_start, match_whole
from plainlab.catalog.matching import match_analyte

MAX_NAME_WORD_COUNT = 14
MAX_TRAILING_WORD_COUNT = 2
MAX_VALUE_CELL_WORD_COUNT = 6
MAX_REFERENCE_WORD_COUNT = 5
MIN_TABLE_CELL_COUNT = 3
MIN_OCR_NAME_LENGTH = 4
MIN_LOWERCASE_NAME_LENGTH = 7
MIN_LEGIBLE_CONFIDENCE = 85
MIN_WRAPPED_NAME_LENGTH = 12
_PHONE_NUMBER = re.compile(r"\d{3}-\d{2,4}-\d{2,4}")
_CITATION = re.compile(r"\bet al\b|\b(?:19|20)\d\d; ?\d+(?:\(\d+\))?: ?\d")


def is_excluded(result: Result) -> bool:
    """Tell whether the line is something else, however well its cells fit the table."""
    name = result.name.text if result.name else ""
    if is_identifier(result.value.text) or _is_sentence(result) or _is_end_of_heading(result):
        return True
    is_in_name = (
        result.columns.get_role(result.value.box) is Role.NAME and len(result.line.cells) >= MIN_TABLE_CELL_COUNT
    )
    is_stray = not (result.is_detached or result.is_aligned) and (is_in_name or not result.references)
    if is_stray and result.columns.has_role(Role.RESULT):
        # Under a table, "Fasting glucose 126 mg/dL" is an item of a list of criteria.
        return True
    if result.name and any(_is_field_label(cell, result.name) for cell in result.line.cells):
        return True
    if result.kind is Kind.TEXT and any(find_dates(part.text) for part in result.references):
        # A row of a table of specimens has a date in the range column.
        return True
    if _is_threshold(result):
        return True
    if result.has_known_name:
        return False
    if _is_remark(result):
        return True
    if _is_address(result) or _is_panel_status(result) or (not result.unit and _CITATION.search(result.line.text)):
        return True
    is_measured = result.kind is Kind.NUMBER or (result.kind is Kind.LIMIT and result.range_count == 1)
    is_complete = result.unit is not None and result.has_range and result.is_aligned and is_measured
    is_other = count_words(name) > MAX_NAME_WORD_COUNT or is_label(name) or _is_range_line(result, name)
    return is_other and not is_generic_name(name) and not is_complete


def _is_remark(result: Result) -> bool:
    """Tell whether an unknown name is the start of a legend, a footer or a comment under a row."""
    if result.name is None:
        return False
    kinds = {span.kind for span in scan_text(result.name.text)}
    is_legend = bool(result.references) and result.references[0].text.startswith(":")
    is_legend = is_legend or (
        result.line.tokens[0].kind is Kind.LIMIT and result.value.words[0] not in result.line.cells[0].words
    )
    is_legend = is_legend or match_whole("labels", result.name.text) == "legend"
    if find_dates(result.name.text) or is_legend or (":" in result.name.text and not kinds.isdisjoint(RANGE_KINDS)):
        return True
    if result.kind is Kind.QUALITATIVE and not result.is_detached and len(result.line.cells) > 1:
        # "Supports nerves and red cells" describes the test above it.
        return not result.is_aligned
    is_in_table = result.columns.get_inferred_box(Role.RESULT) is not None
    is_one_cell = len(result.line.cells) == 1 and result.name.words[0] is result.line.cells[0].words[0]
    return is_in_table and is_one_cell and not (result.unit and result.has_range and result.is_aligned)


def _is_threshold(result: Result) -> bool:
    """Tell whether the number is a bound of a guideline, as in "6.5 % and above"."""
    if result.references or not result.remainder:
        return False
    return match_start("limits", result.remainder[0].text) in ("or_less", "or_more")


def _is_panel_status(result: Result) -> bool:
    """Tell whether the line is a section heading with a status, as in "Liver function tests - Normal"."""
    if result.name is None or result.is_detached or result.references:
        return False
    return bool(match_whole("tiers", result.value.text) and find_terms("specimens", result.name.text))


def _is_address(result: Result) -> bool:
    """Tell whether the number has a field such as "Page 1 of 2" for its unit, or no unit and a phone number."""
    if result.unit:
        return not result.has_known_unit and is_label(result.unit.text)
    texts = (part.text for part in result.references if not parse_condition(part.text).is_recognised)
    return any(_PHONE_NUMBER.search(text) or is_label(text) for text in texts)


def _is_range_line(result: Result, name: str) -> bool:
    """The name "High density" also has a tier's word, but a plain number and a unit follow it."""
    is_quantity = result.kind is Kind.NUMBER and result.has_known_unit
    return is_range_label(name) and not (is_quantity and parse_condition(name).unknown_word_count)


def is_ocr_noise(result: Result) -> bool:
    """Logos, stamps and stains are read as short words and digits, with no range and outside the columns."""
    if not result.line.page.is_ocr or result.name is None or result.has_range or result.is_aligned:
        return False
    words = result.name.words + result.value.words
    if min(word.confidence for word in words) >= MIN_LEGIBLE_CONFIDENCE and len(result.line.cells) > 1:
        is_test_name = result.has_known_name and not result.name.text.islower()
        is_worded = result.kind is Kind.QUALITATIVE and len(result.name.text) >= MIN_OCR_NAME_LENGTH
        return not (is_worded or result.has_known_unit or (is_test_name and result.kind is Kind.NUMBER))
    name = result.name.text
    min_length = 0 if name.isupper() else MIN_LOWERCASE_NAME_LENGTH if name.islower() else MIN_OCR_NAME_LENGTH
    is_legible = result.has_known_name and len(name) >= min_length
    has_legible_value = result.kind is not Kind.FLAG and not any(word.is_disputed for word in result.value.words)
    is_long_name = len(name) >= MIN_WRAPPED_NAME_LENGTH and result.is_detached
    has_unit = result.unit is not None and ("/" in result.unit.text or is_long_name) and result.has_known_unit
    return not (has_unit or (is_legible and (has_legible_value or result.unit is not None)))


def _is_end_of_heading(result: Result) -> bool:
    """Tell whether the number and unit finish a title, as in "Creatinine clearance in urine of 24 hours"."""
    if result.is_detached or result.references or result.name is None or result.unit is None:
        return False
    is_measurement = re.search(r"[/%]", result.unit.text) or match_analyte(result.name.text, result.unit.text)
    return not is_measurement and not (result.line.page.is_ocr and result.has_known_name and not result.has_known_unit)


def _is_field_label(cell: Cell, name: Cell) -> bool:
    """Tell whether `name` is the content of a form field, as in "Specimen: | Whole blood"."""
    return cell.box.right < name.box.left and cell.text.endswith(":") and is_label(cell.text)


def _is_sentence(result: Result) -> bool:
    """Tell whether words go on after a value that runs on from its name."""
    cell = next(cell for cell in result.line.cells if cell.box.left <= result.value.box.center_x <= cell.box.right)
    if result.name is None or measure_overlap(cell.box, result.name.box) <= 0:
        return not result.is_detached and count_words(cell.text) > MAX_VALUE_CELL_WORD_COUNT
    trailing = [part for part in result.remainder if measure_overlap(part.box, cell.box) > 0]
    is_text_after = sum(count_words(part.text) for part in trailing) > MAX_TRAILING_WORD_COUNT
    is_prose_range = any(
        parse_condition(p.text).unknown_word_count > MAX_REFERENCE_WORD_COUNT for p in result.references
    )
    is_long_text = result.kind is Kind.QUALITATIVE and count_words(result.value.text) > MAX_TRAILING_WORD_COUNT + 1
    return is_text_after or is_prose_range or is_long_text or (cell.text.endswith(".") and not result.has_known_name)
