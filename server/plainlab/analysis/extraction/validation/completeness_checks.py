"""Checks of rows that lack a known name, a unit or a range. The gap is trusted only where the page explains it."""

import re

from plainlab.analysis.extraction.parsing.assembly.rows import ParsedRow
from plainlab.analysis.extraction.parsing.layout.columns import Role
from plainlab.analysis.extraction.parsing.syntax.names import is_label
from plainlab.analysis.extraction.parsing.syntax.ranges import split_ranges
from plainlab.analysis.extraction.parsing.syntax.text import count_words
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind
from plainlab.analysis.extraction.parsing.vocabulary import find_terms
from plainlab.analysis.extraction.validation.content_checks import lacks_expected_unit, list_numeric_ranges
from plainlab.catalog.analytes import get_analyte

MAX_RANGE_WORD_COUNT = 10
MIN_NAME_LENGTH = 3
MAX_RUN_IN_NAME_WORD_COUNT = 4
# A stage such as "G1", or a genotype such as "AS".
_RESULT_CODE = re.compile(r"[A-Z][A-Z\d][ab]?")
_TWO_NUMBERS = re.compile(r"\D{0,20}\d[\d.,]* \D{1,6} \d[\d.,]*(?: \S*[/%]\S*)?")


def is_unsupported(parsed: ParsedRow) -> bool:
    """Tell whether an unknown name may be a signature, a form field, a drug or the start of a sentence."""
    row, result = parsed.row, parsed.result
    if get_analyte(row.analyte_code):
        return False
    is_sentence = count_words(row.printed_name) > MAX_RUN_IN_NAME_WORD_COUNT and (
        row.printed_name.endswith(".") or not (result.is_detached or result.is_aligned)
    )
    if is_sentence or len(row.printed_name) < MIN_NAME_LENGTH:
        return True
    if result.kind is Kind.TEXT:
        has_own_expectation = bool(find_terms("qualitative", row.ref_text or "")) or row.ref_text == row.text_value
        return not (has_own_expectation or _RESULT_CODE.fullmatch(result.value.text))
    if row.value is None:
        # Words against a numeric range are a legend, unless the range's labels are those words.
        return bool(list_numeric_ranges(row)) and result.kind is Kind.QUALITATIVE and not result.is_aligned
    return not (row.ranges or (result.has_known_unit and _is_in_table(parsed)))


def is_unit_missing(parsed: ParsedRow) -> bool:
    """In a table's unit column, an empty cell is the lab's choice. Elsewhere the unit was probably not found."""
    has_empty_cell = _is_in_table(parsed) and parsed.result.columns.has_role(Role.UNIT)
    # A haematocrit or a saturation is also printed as a fraction.
    is_fraction = bool(parsed.row.ranges) and all(
        printed.high is None or printed.high <= 1 for printed in parsed.row.ranges
    )
    return lacks_expected_unit(parsed) and not is_fraction and ("/" in parsed.row.printed_name or not has_empty_cell)


def is_range_overlooked(parsed: ParsedRow) -> bool:
    """Tell whether a row without a range has one in its name or around it, or the numbers of a gauge under it."""
    if parsed.row.value is None or list_numeric_ranges(parsed.row):
        return False
    bracketed_cells = [cell for cell in parsed.name_parts if cell.text.rstrip(": ").endswith("]")]
    cells = (cell for cell in (*parsed.nearby_cells, *bracketed_cells) if len(cell.words) <= MAX_RANGE_WORD_COUNT)
    if any(_may_be_range(cell.text) for cell in cells if not parsed.result.columns.is_previous(cell.box)):
        return True
    return any(all(token.kind is Kind.NUMBER for token in line.tokens) for line in parsed.lines_below[:1])


def _may_be_range(text: str) -> bool:
    """Two numbers with one word between them are a range whose wording is not in the vocabulary."""
    return bool(split_ranges(text)) or (_TWO_NUMBERS.fullmatch(text) is not None and not is_label(text))


def _is_in_table(parsed: ParsedRow) -> bool:
    return parsed.result.is_aligned and len(parsed.result.line.cells) > 1
