"""A result line with the lines around it that belong to the same row."""

import math
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from itertools import pairwise, takewhile

from plainlab.analysis.extraction.parsing.detection.results import Result
from plainlab.analysis.extraction.parsing.layout.cells import Cell, measure_pitch
from plainlab.analysis.extraction.parsing.layout.columns import Columns, Role
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.conditions import parse_condition
from plainlab.analysis.extraction.parsing.syntax.names import is_label, is_range_label
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind

# In heights of the text, between two lines of one cell.
MAX_WRAP_PITCH = 1.8
# The gap between two rows exceeds the gap between the lines of one row by at least this factor.
MIN_ROW_GAP_RATIO = 1.15
MIN_CLEAR_GAP_RATIO = 1.4
# A method or a comment under a name is in smaller type.
MIN_NAME_HEIGHT_RATIO = 0.95


@dataclass(slots=True)
class Block:
    """The results of one line, with the lines without a result around it."""

    results: list[Result]
    # The line that holds the name; for a wrapped name or a card, not the value's line.
    name_line: Line
    # All lines since the previous block and up to the next one.
    preceding: list[Line]
    following: list[Line] = field(default_factory=list)
    # How many of the last lines of `preceding`, and of the first lines of `following`, belong to this block.
    above_count: int = 0
    below_count: int = 0

    @property
    def line(self) -> Line:
        return self.results[0].line

    @property
    def above(self) -> list[Line]:
        return self.preceding[len(self.preceding) - self.above_count :]

    @property
    def below(self) -> list[Line]:
        """The lines up to the first one with a value of its own, which is a row that was not read."""
        columns = self.results[0].columns
        return list(takewhile(lambda line: not has_value(line, columns), self.following[: self.below_count]))

    def end_before_next_test(self, name_parts: Sequence[Cell], min_row_pitch: float) -> None:
        """Give up the lines from the first one that is another test's row with an empty result cell."""
        for index, (previous, line) in enumerate(pairwise([self.line, *self.following[: self.below_count]])):
            is_apart = measure_pitch(previous.cells[0].box, line.cells[0].box) >= min_row_pitch
            if is_apart and _is_empty_row(line, self.results[0], name_parts):
                self.below_count = index
                return


def _is_empty_row(line: Line, result: Result, name_parts: Sequence[Cell]) -> bool:
    """Tell whether the line has a name of its own under the result's, and then a range without a label."""
    own_box = result.name.box if result.name else result.line.cells[0].box
    name = next((cell for cell in line.cells if abs(cell.box.left - own_box.left) <= own_box.height), None)
    if name is None or name in name_parts:
        return False
    has_range = any(token.kind in RANGE_KINDS and token.start == 0 for token in line.tokens[1:])
    is_new_row = name.text[0].isupper() and name.box.height >= MIN_NAME_HEIGHT_RATIO * own_box.height
    return has_range and is_new_row and not is_label(name.text) and not parse_condition(name.text).is_recognised


def has_value(line: Line, columns: Columns) -> bool:
    numbers = (token for token in line.tokens if token.kind is Kind.NUMBER and token.start == 0)
    return columns.has_role(Role.RANGE) and any(columns.get_role(token.box) is Role.RESULT for token in numbers)


def share_lines(blocks: Sequence[Block]) -> None:
    """Set each block's `above_count` and `below_count`."""
    for block, next_block in pairwise([None, *blocks, None]):
        _share_gap(block, next_block)


def _share_gap(block: Block | None, next_block: Block | None) -> None:
    """Divide the lines between two blocks at the widest vertical gap."""
    lines = next_block.preceding if next_block else block.following if block else []
    split_index = len(lines)
    if next_block:
        split_index = _find_split_index(block, next_block)
        if next_block.name_line in lines:
            split_index = min(split_index, lines.index(next_block.name_line))
        next_block.above_count = len(lines) - split_index
    if block:
        block.below_count = split_index


def _find_split_index(block: Block | None, next_block: Block) -> int:
    """Return the index of the first line of a tall cell that starts above the next block's value, if there is one."""
    lines = next_block.preceding
    first_index = len(lines) - _count_cell_lines(reversed(lines), next_block)
    previous = lines[first_index - 1] if first_index else block.line if block else None
    centred_index = max(first_index, len(lines) - _count_cell_lines(next_block.following, next_block))
    if previous and previous.page is next_block.line.page:
        levels = [line.box.center_y for line in (previous, *lines[first_index:], next_block.line)]
        gaps = [below - above for above, below in pairwise(levels)]
        if max(gaps) > MIN_ROW_GAP_RATIO * gaps[-1]:
            widest_index = first_index + gaps.index(max(gaps))
            # A cell with no line below its value, as in a bottom-aligned table, needs a clearer gap.
            is_clear = first_index == 0 and max(gaps) > MIN_CLEAR_GAP_RATIO * gaps[-1]
            return widest_index if is_clear else max(widest_index, centred_index)
        if block and first_index == 0 and gaps[-1] <= MIN_ROW_GAP_RATIO * max(gaps[:-1], default=math.inf):
            # Without padding between rows, a centred value has as many lines below it as above it.
            is_centred = block.name_line is block.line and block.above_count > 0
            return min(block.above_count, len(lines)) if is_centred else len(lines)
        if block and (first_index == 0 or not previous.cells[0].is_bold):
            return len(lines)
    return centred_index


def _count_cell_lines(lines: Iterable[Line], block: Block) -> int:
    """Count the leading `lines` that can be part of the block's cells: beside its name, or half a line away."""
    result = block.results[0]

    def is_cell_line(line: Line) -> bool:
        is_beside_name = result.name is not None and line.cells[-1].box.left > result.name.box.right
        is_half_line = measure_pitch(line.cells[0].box, result.value.box) < 1
        is_remark = (
            result.name is not None and line.box.left < result.name.box.right and is_range_label(line.cells[0].text)
        )
        return line.page is result.line.page and (is_beside_name or is_half_line) and not is_remark

    return len(list(takewhile(is_cell_line, lines)))
