"""Finds the result lines of each table and shares the other lines out among them."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field, replace
from itertools import pairwise, takewhile

from plainlab.analysis.extraction.parsing.detection.evidence import is_result
from plainlab.analysis.extraction.parsing.detection.name_lines import find_name_line
from plainlab.analysis.extraction.parsing.detection.results import Result, read_results
from plainlab.analysis.extraction.parsing.detection.tables import Table
from plainlab.analysis.extraction.parsing.layout.cells import measure_pitch
from plainlab.analysis.extraction.parsing.layout.columns import Columns, Role
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.names import is_generic_name, is_known_name
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind
from plainlab.analysis.extraction.parsing.vocabulary import match_whole
from plainlab.catalog.matching import match_analyte

# A table ends at a vertical gap of this many text heights, or after this many lines without a result.
MAX_ROW_PITCH = 4
MAX_SKIPPED_LINE_COUNT = 3
# In heights of the text, between two lines of one cell.
MAX_WRAP_PITCH = 1.8
# The gap between two rows exceeds the gap between the lines of one row by at least this factor.
MIN_ROW_GAP_RATIO = 1.15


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
        return list(takewhile(lambda line: not _has_value(line, columns), self.following[: self.below_count]))


def _has_value(line: Line, columns: Columns) -> bool:
    numbers = (token for token in line.tokens if token.kind is Kind.NUMBER and token.start == 0)
    return columns.has_role(Role.RANGE) and any(columns.get_role(token.box) is Role.RESULT for token in numbers)


def find_blocks(tables: Sequence[Table]) -> list[Block]:
    blocks: list[Block] = []
    pending: list[Line] = []
    for table in tables:
        is_open = table.has_header
        skipped: list[Line] = []
        for index, line in enumerate(table.lines):
            is_in_table = is_open and _is_adjacent(table.lines[max(0, index - len(skipped) - 1) : index + 1], skipped)
            block = (
                _read_block(table, index, pending, is_in_table)
                or _read_second_unit(line, table, blocks, pending)
                or _read_outside_columns(line, table, pending)
            )
            # A name between two lines of its value is taken by the first of them.
            if block and not (blocks and block.name_line is blocks[-1].name_line):
                blocks.append(block)
                pending, skipped, is_open = block.following, [], True
            else:
                pending.append(line)
                skipped.append(line)
    for block, next_block in pairwise([None, *blocks, None]):
        _share_lines(block, next_block)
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


def _read_block(table: Table, index: int, preceding: list[Line], is_in_table: bool) -> Block | None:
    results = read_results(table.lines[index], table.columns)
    if not results:
        return None
    name_line = table.lines[index]
    if results[0].name is None or is_generic_name(results[0].name.text):
        following = [line for line in table.lines[index + 1 : index + 2] if not read_results(line, table.columns)]
        found = find_name_line(results[0], preceding, following)
        if found:
            name_line = found
            results = [replace(result, name=found.cells[0]) for result in results]
    if _continues_worded_row(results[0], table.lines[max(0, index - 1)], preceding):
        return None
    return Block(results, name_line, preceding) if results[0].name and is_result(results[0], is_in_table) else None


def _continues_worded_row(result: Result, previous_line: Line, preceding: list[Line]) -> bool:
    """Tell whether the line holds the wrapped ends of both the name and the worded result of the row above."""
    if preceding or result.name is None or result.kind not in (Kind.TEXT, Kind.QUALITATIVE):
        return False
    name = result.name.text
    is_name_end = (name.split()[0].islower() or name[0] == "(") and not (result.references or result.unit)
    is_close = measure_pitch(previous_line.cells[0].box, result.name.box) <= MAX_WRAP_PITCH
    return is_name_end and is_close and not previous_line.text[0].islower()


def _read_second_unit(line: Line, table: Table, blocks: list[Block], preceding: list[Line]) -> Block | None:
    """Read a value without a name that repeats the row right above it in another unit."""
    if not blocks or preceding or line.page is not blocks[-1].line.page or not _has_value(line, table.columns):
        return None
    above, results = blocks[-1].results[0], read_results(line, table.columns)
    if len(results) != 1 or results[0].name or not (above.name and above.unit and results[0].unit):
        return None
    if results[0].unit.text == above.unit.text or not match_analyte(above.name.text, results[0].unit.text):
        return None
    return Block([replace(results[0], name=above.name)], line, preceding)


def _read_outside_columns(line: Line, table: Table, preceding: list[Line]) -> Block | None:
    """Read a complete row of a following table that has other columns and no header of its own."""
    if len(line.cells) == 1 or table.columns == Columns() or table.columns.has_role(Role.PREVIOUS):
        return None
    results = read_results(line, Columns()) if is_known_name(line.cells[0].text, line.page.is_ocr) else []
    if not results or not results[0].references or not (results[0].unit or results[0].kind is Kind.QUALITATIVE):
        return None
    return Block(results, line, preceding) if results[0].name and is_result(results[0], is_in_table=False) else None


def _share_lines(block: Block | None, next_block: Block | None) -> None:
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
            return max(widest_index, centred_index) if first_index else widest_index
        if block and first_index == 0:
            # Without padding between rows, a centred value has as many lines below it as above it.
            is_centred = block.name_line is block.line and block.above_count > 0
            return min(block.above_count, len(lines)) if is_centred else len(lines)
        if block and not previous.cells[0].is_bold:
            return len(lines)
    return centred_index


def _count_cell_lines(lines: Iterable[Line], block: Block) -> int:
    """Count the leading `lines` that can be part of the block's cells: beside its name, or half a line away."""
    result = block.results[0]

    def is_cell_line(line: Line) -> bool:
        is_beside_name = result.name is not None and line.cells[-1].box.left > result.name.box.right
        is_half_line = measure_pitch(line.cells[0].box, result.value.box) < 1
        return line.page is result.line.page and (is_beside_name or is_half_line)

    return len(list(takewhile(is_cell_line, lines)))
