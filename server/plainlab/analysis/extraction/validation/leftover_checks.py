"""Checks for what the parser left unexplained on a row. They catch layouts that it misunderstood."""

from plainlab.analysis.extraction.parsing.assembly.rows import ParsedRow
from plainlab.analysis.extraction.parsing.layout.cells import Cell, measure_overlap, measure_pitch
from plainlab.analysis.extraction.parsing.layout.columns import Role
from plainlab.analysis.extraction.parsing.syntax.names import is_known_name
from plainlab.analysis.extraction.parsing.syntax.ranges import split_ranges
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind, scan_text
from plainlab.analysis.extraction.parsing.vocabulary import find_terms
from plainlab.analysis.extraction.validation.content_checks import (
    has_unread_number,
    lacks_expected_unit,
    list_numeric_ranges,
)
from plainlab.catalog.analytes import get_analyte
from plainlab.catalog.conversion import is_unit_expected
from plainlab.catalog.matching import match_analyte
from plainlab.enums import Specimen

# In heights of the text.
MAX_STACKED_PITCH = 3
_RESULT_PATTERNS = (
    [Kind.NUMBER, Kind.UNIT],
    [Kind.NUMBER, Kind.FLAG],
    [Kind.FLAG, Kind.NUMBER],
    [Kind.NUMBER, Kind.FLAG, Kind.UNIT],
)


def has_unexplained_result(parsed: ParsedRow) -> bool:
    """Tell whether another cell of the line looks like a result and is not under a heading for earlier ones."""
    result = parsed.result
    cells = (
        cell
        for cell in result.remainder + _list_unwrapped_references(parsed)
        if not result.columns.is_previous(cell.box)
    )
    return parsed.row.value is not None and any(
        [span.kind for span in scan_text(cell.text)] in _RESULT_PATTERNS for cell in cells
    )


def has_unexplained_unit(parsed: ParsedRow) -> bool:
    """Tell whether a row without a unit has one beside or under it."""
    if parsed.result.kind in (Kind.TEXT, Kind.QUALITATIVE, Kind.FLAG) or parsed.row.unit:
        return False
    cells = parsed.result.remainder + parsed.result.references
    needs_unit = lacks_expected_unit(parsed) or parsed.result.kind is Kind.INTERVAL
    if needs_unit and any("/" in cell.text or "%" in cell.text for cell in cells):
        return True
    return any("/" in cell.text and scan_text(cell.text)[0].kind is Kind.UNIT for cell in parsed.nearby_cells)


def has_unexplained_bound(parsed: ParsedRow) -> bool:
    """Tell whether the row's own range cell has a number that is part of no range."""
    own_texts = (cell.text for cell in _list_unwrapped_references(parsed) if len(cell.words) > 1)
    return bool(list_numeric_ranges(parsed.row)) and any(has_unread_number(text) for text in own_texts)


def has_unexplained_limit(parsed: ParsedRow) -> bool:
    """Tell whether a line has an interval and a one-sided range that neither a condition nor a unit distinguishes."""
    for line in parsed.reference.lines:
        ranges = [labelled for labelled in split_ranges(line) if not labelled.condition.is_recognised]
        has_both_kinds = {labelled.bounds.comparator is None for labelled in ranges} == {True, False}
        if has_both_kinds and len({labelled.unit for labelled in ranges} - {""}) <= 1:
            return True
    return False


def has_merged_text_value(parsed: ParsedRow) -> bool:
    """Tell whether a worded result also holds a phrase such as "not done", which belongs to another row."""
    categories = {term.category for term in find_terms("qualitative", parsed.row.text_value or "")}
    return "missing" in categories and len(categories) > 1


def is_annotated_outside_columns(parsed: ParsedRow) -> bool:
    """Tell whether a number outside the result column has text but no range on its line, as in a legend."""
    result = parsed.result
    is_outside = result.columns.get_role(result.value.box) is Role.NAME and result.columns.has_role(Role.RESULT)
    return is_outside and parsed.row.value is not None and bool(result.remainder) and not result.references


def is_unknown_with_inline_status(parsed: ParsedRow) -> bool:
    """An unknown name that a word such as "Normal" follows with no gap, colon or range may be a heading."""
    result, row = parsed.result, parsed.row
    is_inline = result.kind is Kind.QUALITATIVE and not result.is_detached
    return is_inline and not row.ref_text and get_analyte(row.analyte_code) is None


def has_unsuitable_unit(parsed: ParsedRow) -> bool:
    """Tell whether the name is that of a blood test which is never measured in the row's unit."""
    row = parsed.row
    if row.value is None or not row.unit or row.specimen not in (None, Specimen.BLOOD):
        return False
    if analyte := get_analyte(row.analyte_code):
        # "Vitamin D3 2000 IU" is a dose.
        return bool(analyte.unit) and not row.ranges and not is_unit_expected(row.unit, analyte)
    return match_analyte(row.printed_name, "", row.specimen) is not None


def is_unknown_outside_columns(parsed: ParsedRow) -> bool:
    """Tell whether an unknown name lacks a range and does not stand where the table's results do."""
    result = parsed.result
    is_outside = result.columns.has_role(Role.RESULT) and not result.is_aligned
    return is_outside and not parsed.row.ranges and get_analyte(parsed.row.analyte_code) is None


def has_other_test(parsed: ParsedRow) -> bool:
    """Tell whether the row took "known name: value", which is a row of its own, for its name or its range."""
    cells = (*parsed.name_parts, *parsed.result.references)
    labels = (cell.text.partition(": ")[0] for cell in cells if ": " in cell.text)
    return get_analyte(parsed.row.analyte_code) is None and any(map(is_known_name, labels))


def has_unexplained_range(parsed: ParsedRow) -> bool:
    """Tell whether a range stands right under the row's own and was not read with it."""
    used_words = {id(word) for cell in parsed.reference.cells for word in cell.words}
    return any(
        split_ranges(cell.text) and id(cell.words[-1]) not in used_words
        for cell in parsed.nearby_cells
        if measure_overlap(cell.box, parsed.name_parts[0].box) < 0
        and measure_overlap(cell.box, parsed.result.value.box) < 0
        if any(_is_stacked(cell, own) for own in parsed.result.references)
    )


def _is_stacked(cell: Cell, other: Cell) -> bool:
    return measure_overlap(cell.box, other.box) > 0 and measure_pitch(cell.box, other.box) <= MAX_STACKED_PITCH


def _list_unwrapped_references(parsed: ParsedRow) -> tuple[Cell, ...]:
    """A range that wraps after its dash looks like a number with a flag."""
    is_wrapped = len(parsed.reference.cells) > len(parsed.result.references)
    return tuple(cell for cell in parsed.result.references if not (is_wrapped and cell.text.endswith(("-", "–"))))
