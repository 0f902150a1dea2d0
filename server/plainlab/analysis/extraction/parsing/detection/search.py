"""Walks down each table and finds the lines that are results."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from plainlab.analysis.extraction.parsing.detection.blocks import Block, share_lines
from plainlab.analysis.extraction.parsing.detection.continuations import continues_worded_row, read_second_unit
from plainlab.analysis.extraction.parsing.detection.evidence import is_certain, is_result
from plainlab.analysis.extraction.parsing.detection.name_lines import (
    MAX_CENTRED_PITCH,
    find_name_line,
    is_caption,
    is_large,
)
from plainlab.analysis.extraction.parsing.detection.results import Result, read_results
from plainlab.analysis.extraction.parsing.detection.tables import Table
from plainlab.analysis.extraction.parsing.detection.values import is_labelled_value
from plainlab.analysis.extraction.parsing.layout.cells import Cell, measure_pitch
from plainlab.analysis.extraction.parsing.layout.columns import Columns, Role
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.names import is_generic_name, is_qualitative_test
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind, is_quantity, scan_text
from plainlab.analysis.extraction.parsing.vocabulary import match_whole

# A table ends at a vertical gap of this many text heights, or after this many lines without a result.
MAX_ROW_PITCH = 4
MAX_SKIPPED_LINE_COUNT = 3
MIN_COMPLETE_CELL_COUNT = 3


def find_blocks(tables: Sequence[Table]) -> list[Block]:
    blocks: list[Block] = []
    pending: list[Line] = []
    for table in tables:
        is_open = table.has_header
        skipped: list[Line] = []
        for index, line in enumerate(table.lines):
            is_in_table = is_open and _is_adjacent(table.lines[max(0, index - len(skipped) - 1) : index + 1], skipped)
            block = _read_block(table, index, blocks[-1] if blocks else None, pending, is_in_table)
            if block := block or _read_outside_columns(line, table, pending):
                blocks.append(block)
                pending, skipped, is_open = block.following, [], True
            else:
                pending.append(line)
                skipped.append(line)
    share_lines(blocks)
    return blocks


def _is_adjacent(lines: list[Line], skipped: list[Line]) -> bool:
    # The lines of a tall range cell do not end the table.
    left_lines = [line for line in skipped if line.box.left < lines[-1].cells[0].box.right]
    pitches = (measure_pitch(first.cells[0].box, second.cells[0].box) for first, second in pairwise(lines))
    if len(left_lines) > MAX_SKIPPED_LINE_COUNT or any(_is_note_heading(line) for line in left_lines):
        return False
    return all(pitch <= MAX_ROW_PITCH for pitch in pitches)


def _is_note_heading(line: Line) -> bool:
    return match_whole("labels", line.text) == "note" and line.text.endswith(":")


def _read_block(
    table: Table, index: int, above: Block | None, preceding: list[Line], is_in_table: bool
) -> Block | None:
    results = _read_line(table.lines[index], table.columns)
    if not results or _is_status_line(table, index):
        return None
    if above and (second_unit := read_second_unit(results, above, preceding)):
        return second_unit
    if above and continues_worded_row(results[0], above, preceding):
        return None
    if (
        results[0].name is None
        and results[0].kind is Kind.LIMIT
        and any(map(is_labelled_value, table.lines[index + 1 : index + 2]))
    ):
        # The range of a card, above "Value 14.1".
        return None
    name_line = table.lines[index]
    # "Your value: 4.7 %" is a result, whatever the title above it is.
    is_labelled_result = results[0].name is not None and is_certain(results[0])
    if results[0].name is None or is_generic_name(results[0].name.text) or is_caption(results[0], preceding):
        following = [
            line
            for line in table.lines[index + 1 : index + 2]
            if not read_results(line, table.columns) or _is_status_line(table, index + 1)
        ]
        found = find_name_line(results[0], preceding, following)
        # A name between two lines of its value is taken by the first of them.
        if above and found is above.name_line:
            return None
        if found:
            name_line = found
            results = [replace(result, name=found.cells[0]) for result in results]
    is_accepted = is_labelled_result or (results[0].name is not None and is_result(results[0], is_in_table))
    return Block(results, name_line, preceding) if is_accepted else None


def _is_status_line(table: Table, index: int) -> bool:
    """Tell whether the line ends with a badge such as "Normal", with the value on an adjacent line."""
    line = table.lines[index]
    if len(line.cells) > 2 or not match_whole("tiers", line.cells[-1].text) or is_qualitative_test(line.cells[0].text):
        return False
    for offset, max_pitch in (
        (-1, MAX_CENTRED_PITCH),
        (1, MAX_ROW_PITCH if len(line.cells) > 1 else MAX_CENTRED_PITCH),
    ):
        for other in table.lines[max(0, index + offset) : index + offset + 1]:
            cell = other.cells[0]
            is_close = measure_pitch(cell.box, line.cells[0].box) <= max_pitch
            if is_close and _is_value_cell(cell, line) and table.columns.get_role(cell.box) is not Role.RANGE:
                return True
    return False


def _is_value_cell(cell: Cell, title: Line) -> bool:
    """OCR often misreads the small unit beside a card's large number."""
    label, _, content = cell.text.rpartition(": ")
    is_labelled = not label or is_generic_name(label)
    return (is_labelled and is_quantity(content)) or (
        is_large(cell, title) and scan_text(cell.text)[0].kind in (Kind.NUMBER, Kind.LIMIT)
    )


def _read_line(line: Line, columns: Columns) -> list[Result]:
    """Set the columns aside for a complete row that does not fit them, as in a sub-table with a layout of its own."""
    results = read_results(line, columns)
    if not results or columns == Columns() or columns.has_role(Role.PREVIOUS):
        return results
    if results[0].is_aligned and results[0].kind not in (Kind.INTERVAL, Kind.TEXT):
        return results
    free_results = read_results(line, Columns())
    if any(columns.get_role(result.value.box) is Role.OTHER for result in free_results):
        return results
    is_complete = all(result.has_known_unit and result.has_range and not result.has_rival for result in free_results)
    return free_results if free_results and is_complete and is_certain(free_results[0]) else results


def _read_outside_columns(line: Line, table: Table, preceding: list[Line]) -> Block | None:
    """Read a complete row of a following table that has other columns and no header of its own."""
    if len(line.cells) < MIN_COMPLETE_CELL_COUNT or table.columns == Columns() or table.columns.has_role(Role.PREVIOUS):
        return None
    results = read_results(line, Columns())
    if not results or not results[0].references:
        return None
    if not (results[0].unit or results[0].kind in (Kind.QUALITATIVE, Kind.NUMBER)):
        return None
    is_supported = results[0].has_known_name or (
        results[0].kind is Kind.NUMBER and results[0].has_range and not preceding
    )
    is_accepted = is_supported and results[0].name is not None and is_result(results[0], is_in_table=not preceding)
    return Block(results, line, preceding) if is_accepted else None
