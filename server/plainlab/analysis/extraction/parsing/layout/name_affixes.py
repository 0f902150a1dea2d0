"""Separates a name from the row number before it and from a status after it, so that the catalog can match it."""

import re
from itertools import pairwise, zip_longest

from plainlab.analysis.extraction.parsing.layout.cells import Cell, measure_overlap, merge_overlapping
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.names import is_known_name
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind, scan_text
from plainlab.analysis.extraction.parsing.vocabulary import match_whole

MIN_NUMBERED_ROW_COUNT = 3
_ROW_NUMBER = re.compile(r"[0-9]{1,3}[.)]?")


def drop_row_numbers(lines: list[Line]) -> list[Line]:
    """Remove a column of numbers that count up and mostly stand before known names."""
    names_by_cell = {
        cell: name
        for line in lines
        for cell, next_cell in zip_longest(line.cells, line.cells[1:])
        if (name := _find_numbered_name(cell, next_cell))
    }
    numbered_cells: set[Cell] = set()
    for extent in merge_overlapping(cell.words[0].box for cell in names_by_cell):
        counting = _select_counting([cell for cell in names_by_cell if measure_overlap(cell.words[0].box, extent) > 0])
        known_count = sum(is_known_name(names_by_cell[cell].text) for cell in counting)
        if len(counting) >= MIN_NUMBERED_ROW_COUNT and 2 * known_count > len(counting):
            numbered_cells |= counting
    if not numbered_cells:
        return lines
    return [
        Line(line.page, tuple(filter(None, (_strip_number(c) if c in numbered_cells else c for c in line.cells))))
        for line in lines
    ]


def detach_statuses(lines: list[Line]) -> list[Line]:
    """Give the badge in a card's title, such as "Potassium Low", a cell of its own."""
    detached_lines = []
    for line in lines:
        cells = tuple(part for cell in line.cells for part in _split_status(cell))
        detached_lines.append(line if len(cells) == len(line.cells) else Line(line.page, cells))
    return detached_lines


def _find_numbered_name(cell: Cell, next_cell: Cell | None) -> Cell | None:
    """Return the text that follows the whole number with which `cell` opens."""
    if not _ROW_NUMBER.fullmatch(cell.words[0].text):
        return None
    name = _strip_number(cell) or next_cell
    return name if name and name.text[0].isalpha() else None


def _strip_number(cell: Cell) -> Cell | None:
    return cell.slice(len(cell.words[0].text) + 1, len(cell.text)) if len(cell.words) > 1 else None


def _select_counting(cells: list[Cell]) -> set[Cell]:
    """Return the cells whose number is one more than that of the cell above, or one less than that below."""
    numbers = {cell: int(cell.words[0].text.rstrip(".)")) for cell in cells}
    return {cell for pair in pairwise(cells) if numbers[pair[1]] == numbers[pair[0]] + 1 for cell in pair}


def _split_status(cell: Cell) -> tuple[Cell, ...]:
    spans = scan_text(cell.text)
    last = spans[-1]
    is_worded_flag = last.kind is Kind.FLAG and cell.text[last.start :].isalpha() and last.end - last.start > 2
    if len(spans) == 1 or not is_worded_flag:
        return (cell,)
    name = cell.slice(0, len(cell.text[: last.start].rstrip()))
    # "Colesterol de alta" wraps before "densidad".
    is_unfinished = match_whole("connectors", name.words[-1].text) == "from"
    is_title = not is_unfinished and is_known_name(name.text) and not is_known_name(cell.text)
    return (name, cell.slice(last.start, last.end)) if is_title else (cell,)
