"""Separates tables or cards that stand side by side."""

from collections.abc import Container
from itertools import pairwise

from plainlab.analysis.extraction.parsing.layout.cells import Cell, measure_overlap
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.layout.transposed import find_value_line
from plainlab.analysis.extraction.parsing.syntax.names import is_known_name, is_label, is_range_label
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind, scan_text
from plainlab.analysis.extraction.parsing.vocabulary import match_whole

MIN_PAIRED_LINE_COUNT = 2
# As a share of the page's width.
MIN_PANE_WIDTH = 0.2
MAX_NAME_WORD_COUNT = 8
MAX_HEADER_LINE_COUNT = 2
GUTTER_LINE_COUNT = 20
# In lines.
MAX_PAIR_DISTANCE = 4
_VALUE_KINDS = (Kind.NUMBER, Kind.QUALITATIVE, Kind.LIMIT, Kind.INTERVAL)


def split_panes(lines: list[Line]) -> list[list[Line]]:
    """Return the regions of one page in reading order. The first is full width and can be empty."""
    second_names = {
        index: cell
        for index, line in enumerate(lines)
        if (cell := _find_second_name(line)) and find_value_line(lines, index) is None
    }
    regions: list[list[Line]] = []
    position = 0
    for index, name in second_names.items():
        aligned = [cell for cell in second_names.values() if measure_overlap(cell.box, name.box) > 0]
        if index < position or len(aligned) < MIN_PAIRED_LINE_COUNT:
            continue
        gutter = _find_gutter(lines[index : index + GUTTER_LINE_COUNT], name, aligned)
        start, end = index, index + 1
        while start > position and _has_divided_line(
            lines[max(position, start - MAX_HEADER_LINE_COUNT) : start], gutter
        ):
            start -= 1
        while end < len(lines) and not _ends_panes(lines, end, gutter, second_names):
            end += 1
        left_pane = _crop_lines(lines[start:end], gutter, is_right=False)
        right_pane = _crop_lines(lines[start:end], gutter, is_right=True)
        if _has_values(left_pane) and _has_values(right_pane):
            regions += [lines[position:start], left_pane, *split_panes(right_pane)]
            position = end
    return [*regions, lines[position:]]


def _find_gutter(lines: list[Line], name: Cell, aligned_names: list[Cell]) -> float:
    """The gutter is just left of the names, or of the wider lines of a card whose text is centred."""
    name_left = min(cell.box.left for cell in aligned_names)
    min_left = max(cell.box.right for cell in lines[0].cells if cell.box.left < name.box.left)
    cells = (cell for line in lines for cell in line.cells)
    lefts = [
        cell.box.left
        for cell in cells
        if min_left < cell.box.left < name_left and abs(cell.box.center_x - name.box.center_x) < name.box.height
    ]
    return min([name_left, *lefts]) - name.box.height / 2


def _find_second_name(line: Line) -> Cell | None:
    min_left = line.box.left + MIN_PANE_WIDTH * line.page.width
    candidates = [
        cell
        for cell in line.cells
        if len(cell.words) <= MAX_NAME_WORD_COUNT and not cell.text[:2].islower() and cell.text[0].isalpha()
    ]
    # Looking a name up in the catalog is the costly step.
    if len(candidates) < 2 or candidates[-1].box.left < min_left:
        return None
    names = [cell for cell in candidates if _is_name(cell)]
    if names and names[0].text.endswith(":"):
        # Beside a known name, a colon marks an unknown one.
        names = [
            cell
            for cell in candidates
            if cell in names or (cell.text.endswith(":") and not is_label(cell.text) and not is_range_label(cell.text))
        ]
    return next((second for first, second in pairwise(names) if second.box.left >= min_left), None)


def _is_name(cell: Cell) -> bool:
    return match_whole("columns", cell.text) == "name" or is_known_name(cell.text.partition(": ")[0])


def _is_crossed(line: Line, gutter: float) -> bool:
    return any(cell.box.left < gutter < cell.box.right for cell in line.cells)


def _ends_panes(lines: list[Line], index: int, gutter: float, paired_indexes: Container[int]) -> bool:
    """Shortly before another pair of names, a value beyond the gutter is the right pane's, beside a wrapped name."""
    is_before_pair = any(index + offset in paired_indexes for offset in range(1, MAX_PAIR_DISTANCE + 1))
    return _is_full_width(lines[index], gutter) and (_is_crossed(lines[index], gutter) or not is_before_pair)


def _is_full_width(line: Line, gutter: float) -> bool:
    """Tell whether `line` is a heading across both panes, or a row whose own cells go on beyond the gutter."""
    if _find_second_name(line):
        return False
    right_cell = next((cell for cell in line.cells if cell.box.left >= gutter), None)
    if _is_crossed(line, gutter) or right_cell is None:
        return _is_crossed(line, gutter)
    has_left_name = line.box.left < gutter and _is_name(line.cells[0])
    kind = scan_text(right_cell.text)[0].kind
    is_column = kind in (Kind.NUMBER, Kind.UNIT, *RANGE_KINDS) or match_whole("columns", right_cell.text) == "range"
    return has_left_name and is_column and not _is_name(right_cell)


def _has_divided_line(lines_above: list[Line], gutter: float) -> bool:
    """The headers of two panes need not be level, so a line of only one pane may lie between lines of both."""
    for line in reversed(lines_above):
        if _is_full_width(line, gutter):
            return False
        if line.box.left < gutter < line.box.right:
            return True
    return False


def _crop_lines(lines: list[Line], gutter: float, is_right: bool) -> list[Line]:
    cropped = (Line(line.page, tuple(c for c in line.cells if (c.box.left >= gutter) == is_right)) for line in lines)
    return [line for line in cropped if line.cells]


def _has_values(lines: list[Line]) -> bool:
    return any(token.kind in _VALUE_KINDS for line in lines for token in line.tokens)
