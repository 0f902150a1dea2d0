"""Builds a PrintedRow from a result and the lines around it."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from decimal import Decimal

from plainlab.analysis.extraction.page import Box, Page
from plainlab.analysis.extraction.parsing.assembly.identity import (
    identify_test,
    prefer_plausible_specimen,
    separate_unit,
)
from plainlab.analysis.extraction.parsing.assembly.ocr_units import restore_unit
from plainlab.analysis.extraction.parsing.assembly.quantities import read_ranges, read_value
from plainlab.analysis.extraction.parsing.assembly.references import Reference, collect_reference
from plainlab.analysis.extraction.parsing.assembly.sections import Section, advance_section
from plainlab.analysis.extraction.parsing.assembly.style import ReportStyle
from plainlab.analysis.extraction.parsing.assembly.wrapping import (
    collect_name_parts,
    complete_text_value,
    find_unit,
    join_name,
    measure_row_pitch,
)
from plainlab.analysis.extraction.parsing.detection.blocks import Block
from plainlab.analysis.extraction.parsing.detection.results import Result
from plainlab.analysis.extraction.parsing.layout.cells import Cell, merge_boxes
from plainlab.analysis.extraction.parsing.syntax.bounds import find_bounds
from plainlab.analysis.extraction.parsing.syntax.lab_flags import read_lab_flag
from plainlab.analysis.extraction.parsing.syntax.text import fold_text, has_digit
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind
from plainlab.analysis.extraction.parsing.vocabulary import find_category, match_whole
from plainlab.analysis.printed import LabFlag, PrintedRange, PrintedRow, SourceRegion
from plainlab.catalog.abbreviations import restore_abbreviations
from plainlab.catalog.unit_guessing import UnitGuess
from plainlab.enums import Specimen

_RANGE_LABEL = re.compile(r"^\D*:")
_DIGIT_LOOKALIKES = str.maketrans("oOоОlIi", "0000111")
_GRADE = re.compile(r"[1-4] ?\+")


@dataclass(frozen=True, slots=True, repr=False)
class ParsedRow:
    """A row with the cells that it was read from, which validation inspects."""

    row: PrintedRow
    result: Result
    name_parts: tuple[Cell, ...]
    reference: Reference
    is_unit_certain: bool

    @property
    def is_ocr(self) -> bool:
        return self.result.line.page.is_ocr


def build_rows(blocks: Sequence[Block], style: ReportStyle) -> list[ParsedRow]:
    rows = []
    section = Section()
    row_pitch = measure_row_pitch(blocks)
    previous_parts: list[Cell] = []
    for index, block in enumerate(blocks):
        neighbours = [other.name_line for other in blocks[max(0, index - 1) : index + 2] if other is not block]
        name_parts = collect_name_parts(block, previous_parts, neighbours, row_pitch)
        section = advance_section(section, block.preceding, previous_parts + name_parts)
        for result_index, result in enumerate(block.results):
            if result_index == 0 and (block.above or block.below):
                result = replace(result, value=complete_text_value(block), unit=find_unit(block))
            reference = collect_reference(block, result_index, name_parts)
            rows.append(_build_row(result, name_parts, reference, section, style))
        if section.specimen and rows[-1].row.specimen is Specimen.BLOOD:
            section = replace(section, specimen=Specimen.BLOOD)
        previous_parts = name_parts
    return rows


def build_region(page: Page, box: Box, value_box: Box | None = None) -> SourceRegion:
    def scale(box: Box) -> Box:
        return Box(box.left / page.width, box.top / page.height, box.right / page.width, box.bottom / page.height)

    return SourceRegion(page.index, scale(box), scale(value_box) if value_box else None)


def _build_row(
    result: Result, name_parts: list[Cell], reference: Reference, section: Section, style: ReportStyle
) -> ParsedRow:
    is_ocr = result.line.page.is_ocr
    text_value = _read_text_value(result, reference)
    unit_text = result.unit.text if result.unit else next((r.unit for r in reference.ranges if r.unit), "")
    name, unit_text = separate_unit(join_name(name_parts), unit_text)
    name = restore_abbreviations(name) if is_ocr else name
    unit = UnitGuess(unit_text, is_certain=True)
    if is_ocr and (unit_text or text_value is None):
        unit = restore_unit(name, unit_text, section.specimen, result, reference, style)
    row = identify_test(name, unit.text, section.specimen, _is_strip_result(result, text_value), is_ocr)
    if text_value is None:
        row = _add_value(row, result, reference, style.decimal_separator)
        # With OCR, an impossible number is more probably misread, and validation must see it.
        row = row if is_ocr else prefer_plausible_specimen(row, reference)
    # A range's unit that OCR read the same way as the row's has the same repair.
    labelled_ranges = [replace(r, unit=row.unit) if r.unit == unit_text != row.unit else r for r in reference.ranges]
    ranges = read_ranges(labelled_ranges, row.value, row.unit, row.analyte_code, style.decimal_separator)
    box = merge_boxes([result.line.box, *(part.box for part in name_parts)])
    row = replace(
        row,
        text_value=text_value,
        ranges=tuple(ranges) or _read_expectation(reference, is_text=text_value is not None),
        ref_text="\n".join(reference.lines) or None,
        lab_flag=read_lab_flag([mark for mark in result.flags if mark not in (text_value or "")], is_ocr),
        panel=section.panel,
        source=build_region(result.line.page, box, result.value.box),
    )
    return ParsedRow(_resolve_leading_minus(row), result, tuple(name_parts), reference, unit.is_certain)


def _read_text_value(result: Result, reference: Reference) -> str | None:
    if result.kind is Kind.LIMIT or _read_misread_digits(result):
        return None
    if result.kind is not Kind.NUMBER:
        return result.value.text
    # "2+" is a grade, unless a numeric range shows that the plus marks a high number.
    grade = _GRADE.fullmatch(result.value.text + "".join(result.flags[:1]))
    is_count = bool(reference.ranges) and result.unit is not None
    return grade.group() if grade and not is_count else None


def _read_misread_digits(result: Result) -> str | None:
    """Return "0" for an "o" and "1" for an "l" that OCR read in the result column."""
    digits = result.value.text.translate(_DIGIT_LOOKALIKES)
    return digits if result.line.page.is_ocr and result.kind is Kind.TEXT and digits.isdecimal() else None


def _is_strip_result(result: Result, text_value: str | None) -> bool:
    """Tell whether the result or its expectation is a word or a grade, as on a urine test strip."""
    is_expected_in_words = any(match_whole("qualitative", part.text) == "result" for part in result.references)
    has_only_words = is_expected_in_words and not any(has_digit(part.text) for part in result.references)
    return has_only_words or (text_value is not None and (result.kind is not Kind.TEXT or result.unit is None))


def _add_value(row: PrintedRow, result: Result, reference: Reference, separator: str) -> PrintedRow:
    text, comparator = _read_misread_digits(result) or fold_text(result.value.text), None
    if result.kind is Kind.LIMIT:
        bounds = find_bounds(result.value.text)[0]
        text, comparator = bounds.low or bounds.high or "", bounds.comparator
    value = read_value(text, reference.ranges, row.unit, row.analyte_code, separator)
    return replace(row, value=value, comparator=comparator)


def _read_expectation(reference: Reference, is_text: bool) -> tuple[PrintedRange, ...]:
    text = " ".join(reference.lines)
    expected_text = _RANGE_LABEL.sub("", text).strip(" ()[]-–—")
    if not expected_text or find_category("range_labels", text) == "pointer":
        return ()
    is_expectation = is_text or expected_text == "0" or find_category("qualitative", text) == "result"
    return (PrintedRange(text=text, expected_text=expected_text),) if is_expectation else ()


def _resolve_leading_minus(row: PrintedRow) -> PrintedRow:
    """A minus before a value that is below a positive range is the lab's flag, not a sign."""
    lows = [printed.low for printed in row.ranges if printed.low is not None]
    if row.value is None or row.value >= 0 or not lows or min(lows) <= Decimal(0):
        return row
    return replace(row, value=-row.value, lab_flag=LabFlag.LOW)
