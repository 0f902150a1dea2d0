"""Puts tables or cards that stand side by side into reading order."""

from itertools import pairwise

from plainlab.analysis.extraction.parsing.layout.cells import Cell
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.names import is_known_name
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind
from plainlab.analysis.extraction.parsing.vocabulary import match_whole

MIN_PAIRED_LINE_COUNT = 2
# As a share of the page's width.
MIN_PANE_WIDTH = 0.2
MAX_NAME_WORD_COUNT = 8
_VALUE_KINDS = (Kind.NUMBER, Kind.QUALITATIVE)


def order_panes(lines: list[Line]) -> list[Line]:
    """Return the lines of one page, with each side-by-side region split into its left and then its right pane."""
    second_names = {index: cell for index, line in enumerate(lines) if (cell := _find_second_name(line))}
    if len(second_names) < MIN_PAIRED_LINE_COUNT:
        return lines
    gutter = min(cell.box.left - cell.box.height / 2 for cell in _select_aligned(list(second_names.values())))
    start, end = min(second_names), max(second_names) + 1
    while start > 0 and _is_divided(lines[start - 1], gutter):
        start -= 1
    while end < len(lines) and not _is_crossed(lines[end], gutter):
        end += 1
    left_pane = _crop_lines(lines[start:end], gutter, is_right=False)
    right_pane = _crop_lines(lines[start:end], gutter, is_right=True)
    if not (_has_values(left_pane) and _has_values(right_pane)):
        return lines
    return [*lines[:start], *left_pane, *order_panes(right_pane), *lines[end:]]


def _find_second_name(line: Line) -> Cell | None:
    min_left = line.box.left + MIN_PANE_WIDTH * line.page.width
    candidates = [cell for cell in line.cells if len(cell.words) <= MAX_NAME_WORD_COUNT and cell.text[0].isupper()]
    # Looking a name up in the catalog is the costly step.
    if len(candidates) < 2 or candidates[-1].box.left < min_left:
        return None
    names = [cell for cell in candidates if _is_name(cell)]
    return next((second for first, second in pairwise(names) if second.box.left >= min_left), None)


def _is_name(cell: Cell) -> bool:
    return match_whole("columns", cell.text) == "name" or is_known_name(cell.text)


def _select_aligned(cells: list[Cell]) -> list[Cell]:
    """Keep the cells that stand in the same column as the median one."""
    median = sorted(cells, key=lambda cell: cell.box.left)[len(cells) // 2].box
    return [cell for cell in cells if cell.box.left < median.right and median.left < cell.box.right]


def _is_crossed(line: Line, gutter: float) -> bool:
    return any(cell.box.left < gutter < cell.box.right for cell in line.cells)


def _is_divided(line: Line, gutter: float) -> bool:
    return line.box.left < gutter < line.box.right and not _is_crossed(line, gutter)


def _crop_lines(lines: list[Line], gutter: float, is_right: bool) -> list[Line]:
    cropped = (Line(line.page, tuple(c for c in line.cells if (c.box.left >= gutter) == is_right)) for line in lines)
    return [line for line in cropped if line.cells]


def _has_values(lines: list[Line]) -> bool:
    value_lines = [line for line in lines if any(token.kind in _VALUE_KINDS for token in line.tokens)]
    return len(value_lines) >= MIN_PAIRED_LINE_COUNT
