"""Builds a PrintedRow from a result and the lines around it."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace

from plainlab.analysis.extraction.page import Box, Page
from plainlab.analysis.extraction.parsing.assembly.identity import (
    identify_test,
    prefer_cell_count,
    prefer_plausible_specimen,
    separate_unit,
)
from plainlab.analysis.extraction.parsing.assembly.ocr_units import restore_unit
from plainlab.analysis.extraction.parsing.assembly.printed_values import (
    add_value,
    is_strip_result,
    read_expectation,
    read_text_value,
    resolve_leading_minus,
)
from plainlab.analysis.extraction.parsing.assembly.quantities import read_ranges
from plainlab.analysis.extraction.parsing.assembly.references import Reference, collect_reference
from plainlab.analysis.extraction.parsing.assembly.sections import Section, advance_section
from plainlab.analysis.extraction.parsing.assembly.style import ReportStyle
from plainlab.analysis.extraction.parsing.assembly.wrapping import (
    MAX_TIGHT_PITCH_RATIO,
    collect_name_parts,
    complete_text_value,
    find_unit,
    join_name,
    measure_row_pitch,
)
from plainlab.analysis.extraction.parsing.detection.blocks import Block
from plainlab.analysis.extraction.parsing.detection.results import Result
from plainlab.analysis.extraction.parsing.layout.cells import Cell, measure_pitch, merge_boxes
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.lab_flags import read_lab_flag
from plainlab.analysis.printed import PrintedRow, SourceRegion
from plainlab.catalog.abbreviations import restore_abbreviations
from plainlab.catalog.unit_guessing import UnitGuess
from plainlab.enums import Specimen

NEARBY_LINE_COUNT = 3
# In heights of the text. The crop of a row shows its ranges up to this far from the value.
MAX_SOURCE_PITCH = 8


@dataclass(frozen=True, slots=True, repr=False)
class ParsedRow:
    """A row with the cells that it was read from, which validation inspects."""

    row: PrintedRow
    result: Result
    name_parts: tuple[Cell, ...]
    reference: Reference
    is_unit_certain: bool
    # The first lines under the row, up to the next test.
    lines_below: tuple[Line, ...]

    @property
    def nearby_cells(self) -> tuple[Cell, ...]:
        return (*self.result.remainder, *(cell for line in self.lines_below for cell in line.cells))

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
        is_second_unit = block.results[0].name in previous_parts
        name_parts = (
            previous_parts if is_second_unit else collect_name_parts(block, previous_parts, neighbours, row_pitch)
        )
        block.end_before_next_test(name_parts, MAX_TIGHT_PITCH_RATIO * row_pitch if row_pitch < math.inf else 0)
        section = advance_section(section, block.preceding, previous_parts + name_parts)
        for result_index, result in enumerate(block.results):
            if result_index == 0 and (block.above or block.below):
                result = replace(result, value=complete_text_value(block), unit=find_unit(block))
            reference = collect_reference(block, result_index, name_parts)
            rows.append(_build_row(result, name_parts, reference, section, style, block.below))
        if section.specimen and rows[-1].row.specimen is Specimen.BLOOD:
            section = replace(section, specimen=Specimen.BLOOD)
        previous_parts = name_parts
    return rows


def build_region(page: Page, box: Box, value_box: Box | None = None) -> SourceRegion:
    def scale(box: Box) -> Box:
        # A rejoined line of running text can reach beyond the page.
        left, right = max(0, box.left), min(page.width, box.right)
        return Box(left / page.width, box.top / page.height, right / page.width, box.bottom / page.height)

    return SourceRegion(page.index, scale(box), scale(value_box) if value_box else None)


def _build_row(
    result: Result,
    name_parts: list[Cell],
    reference: Reference,
    section: Section,
    style: ReportStyle,
    below: list[Line],
) -> ParsedRow:
    is_ocr = result.line.page.is_ocr
    text_value = read_text_value(result, reference)
    unit_text = result.unit.text if result.unit else next((r.unit for r in reference.ranges if r.unit), "")
    name, unit_text = separate_unit(join_name(name_parts), unit_text, is_ocr)
    unit = UnitGuess(unit_text, is_certain=True)
    if is_ocr:
        name = restore_abbreviations(name)
        unit = restore_unit(name, unit_text, section.specimen, result, reference, style)
    row = identify_test(name, unit.text, section.specimen, is_strip_result(result, reference, text_value), is_ocr)
    if text_value is None:
        row = add_value(row, result, reference, style.decimal_separator)
        # With OCR, an impossible number is more probably misread, and validation must see it.
        row = row if is_ocr else prefer_plausible_specimen(row, reference)
    # A range's unit that OCR read the same way as the row's has the same repair.
    labelled_ranges = [replace(r, unit=row.unit) if r.unit == unit_text != row.unit else r for r in reference.ranges]
    ranges = read_ranges(labelled_ranges, row.value, row.unit, row.analyte_code, style.decimal_separator)
    range_cells = [cell for cell in reference.cells if measure_pitch(cell.box, result.value.box) <= MAX_SOURCE_PITCH]
    box = merge_boxes([result.line.box, *(cell.box for cell in (*name_parts, *range_cells))])
    row = replace(
        row,
        text_value=text_value,
        ranges=tuple(ranges) or read_expectation(reference, is_text=text_value is not None),
        ref_text="\n".join(reference.lines) or None,
        lab_flag=read_lab_flag([mark for mark in result.flags if mark not in (text_value or "")], is_ocr),
        panel=section.panel,
        source=build_region(result.line.page, box, result.value.box),
    )
    lines_below = tuple(below[:NEARBY_LINE_COUNT])
    row = prefer_cell_count(resolve_leading_minus(row))
    return ParsedRow(row, result, tuple(name_parts), reference, unit.is_certain, lines_below)
