"""Collects the reference text of a row from its range column and from the remarks around it."""

import math
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from plainlab.analysis.extraction.page import Box
from plainlab.analysis.extraction.parsing.assembly.remarks import find_remarks, is_labelled_reference, is_range_remark
from plainlab.analysis.extraction.parsing.detection.blocks import Block
from plainlab.analysis.extraction.parsing.detection.results import Result
from plainlab.analysis.extraction.parsing.layout.cells import Cell, join_cells, measure_overlap
from plainlab.analysis.extraction.parsing.layout.columns import Columns, Role
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.conditions import parse_condition
from plainlab.analysis.extraction.parsing.syntax.names import is_condition, is_known_name, is_label
from plainlab.analysis.extraction.parsing.syntax.numbers import NUMBER, parse_number
from plainlab.analysis.extraction.parsing.syntax.ranges import LabelledRange, parse_ranges, split_ranges
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind
from plainlab.analysis.extraction.parsing.vocabulary import find_terms, match_whole

MAX_GAUGE_DISTANCE = 2
# In heights of the text.
MAX_CELL_GAP = 2
_DASH = r"[-–—]"
_FRAGMENT = re.compile(rf"{_DASH}?\s?{NUMBER}\s?{_DASH}?")
_TWO_BOUNDS = re.compile(rf"([-+]?{NUMBER}) +(?:{_DASH} )?([-+]?{NUMBER})")
_MISREAD_INTERVAL = re.compile(r"\W*(\d+[.,]\d+|[1-9]\d*)\W+(\d+[.,]\d+|[1-9]\d*)\W*")
_BROKEN_RANGE = re.compile(rf"(?<=\d)( ?{_DASH})\n(?=\d)|(?<=\d)\n(?={_DASH} ?\d)")


@dataclass(frozen=True, slots=True, repr=False)
class Reference:
    # The text of the range column and of the remarks that count, line by line.
    lines: tuple[str, ...]
    ranges: tuple[LabelledRange, ...]
    # The cells that the lines were read from.
    cells: tuple[Cell, ...]
    # True when the range was made of two numbers with no dash between them.
    is_guessed: bool = False


def collect_reference(block: Block, result_index: int, name_parts: Sequence[Cell]) -> Reference:
    """The range column comes first. Remarks count when it has no range, or only ranges for certain patients."""
    result = block.results[result_index]
    cell_lines = [
        *(_find_column_cells(_crop_line(line, block, result_index), result, name_parts) for line in block.above),
        list(result.references),
        *(
            _find_column_cells(_crop_line(line, block, result_index), result, name_parts)
            for line in _list_lines_below(block)
        ),
    ]
    cells = [cell for line_cells in cell_lines for cell in line_cells]
    lines = _write_lines(list(filter(None, cell_lines)), result)
    ranges = parse_ranges(lines)
    has_expectation = result.kind is Kind.QUALITATIVE and any(match_whole("qualitative", line) for line in lines)
    if not has_expectation and all(
        labelled.condition.depends_on_patient or labelled.condition.is_abnormal_tier for labelled in ranges
    ):
        used_words = {id(word) for cell in cells for word in cell.words}
        remarks = [r for r in find_remarks(block, result_index, name_parts) if used_words.isdisjoint(map(id, r.words))]
        remark_ranges = parse_ranges([remark.text for remark in remarks])
        if remark_ranges or any(is_labelled_reference(remark.text) for remark in remarks):
            lines += [remark.text for remark in remarks]
            ranges += [labelled for labelled in remark_ranges if not ranges or labelled.condition.is_recognised]
            cells += remarks
    if not ranges and (match := _match_bare_bounds(block, lines)):
        return Reference((match.group(),), split_ranges(f"{match[1]} - {match[2]}"), tuple(cells), is_guessed=True)
    return Reference(tuple(lines), tuple(ranges), tuple(cells))


def _match_bare_bounds(block: Block, lines: list[str]) -> re.Match[str] | None:
    """Match two numbers between which OCR misread the dash, or which label a drawn gauge under the value."""
    if lines:
        match = _MISREAD_INTERVAL.fullmatch("\n".join(lines)) if block.line.page.is_ocr else None
        return match if match and parse_number(match[1], ".") < parse_number(match[2], ".") else None
    gauges = (line for line in block.below[:MAX_GAUGE_DISTANCE] if len(line.cells) == 2)
    return next(filter(None, (_TWO_BOUNDS.fullmatch(line.text) for line in gauges)), None)


def _write_lines(cell_lines: list[list[Cell]], result: Result) -> list[str]:
    """Return the text of the range column, with each range that columns or line breaks split written as usual."""
    text = "\n".join(_write_line(cells, result) for cells in cell_lines)
    lines = _BROKEN_RANGE.sub(r"\1 ", text).splitlines()
    if len(lines) == 1 and (match := re.fullmatch(rf"{_DASH}\s?({NUMBER})", text)):
        return [f"≤ {match[1]}"]
    # OCR more probably lost an upper bound than the lab left it out.
    if len(lines) == 1 and not result.line.page.is_ocr and (match := re.fullmatch(rf"({NUMBER})\s?{_DASH}", text)):
        return [f"≥ {match[1]}"]
    return lines


def _write_line(cells: list[Cell], result: Result) -> str:
    text = join_cells(cells).text
    if len(cells) > 1 and (match := _TWO_BOUNDS.fullmatch(text)):
        return f"{match[1]} - {match[2]}"
    role = result.columns.get_role(cells[0].box)
    if role in (Role.LOW, Role.HIGH) and re.fullmatch(NUMBER, text):
        return f"{'≥' if role is Role.LOW else '≤'} {text}"
    labels = [result.columns.get_label(cell.box) for cell in cells]
    # A range that is centred between the columns of both sexes is for both.
    is_shared = len(cells) == 1 and Columns(result.columns.printed).get_role(_get_centre(cells[0].box)) is None
    if any(labels) and not is_shared and (len(cells) > 1 or not parse_condition(labels[0]).is_normal_tier):
        return "; ".join(
            f"{label}: {cell.text}" if label else cell.text for label, cell in zip(labels, cells, strict=True)
        )
    return text


def _get_centre(box: Box) -> Box:
    return Box(box.center_x - box.height / 2, box.top, box.center_x + box.height / 2, box.bottom)


def _list_lines_below(block: Block) -> Iterator[Line]:
    """Yield lines until a wide vertical gap. After a page break, only lines with a labelled range count."""
    value_box = block.results[0].value.box
    bottom = value_box.bottom
    for line in block.below:
        if line.page is not block.line.page:
            if is_range_remark(line.text):
                yield line
        elif line.box.top - bottom <= MAX_CELL_GAP * value_box.height:
            bottom = line.box.bottom
            yield line


def _crop_line(line: Line, block: Block, result_index: int) -> list[Cell]:
    """Return the cells of `line` between one of the block's values and the next."""
    edges = [-math.inf, *(result.value.box.left for result in block.results[1:]), math.inf]
    return [cell for cell in line.cells if edges[result_index] <= cell.box.left < edges[result_index + 1]]


def _find_column_cells(line_cells: Sequence[Cell], result: Result, name_parts: Sequence[Cell]) -> list[Cell]:
    """Return those of `line_cells` that continue the row's range column."""
    cells = [cell for cell in line_cells if cell not in name_parts]
    matches = [cell for cell in cells if _is_in_range_column(cell, result)]
    if not matches:
        return []
    left_cells = cells[: cells.index(matches[0])]
    conditions = [cell for cell in left_cells if _is_beside_name(cell, result) and is_condition(cell.text)]
    if any(_labels_range(cell) for cell in left_cells if cell not in conditions):
        return []
    # A range cell can have two text columns.
    right_cells = cells[cells.index(matches[-1]) + 1 :]
    extra = [cell for cell in right_cells if result.columns.get_role(cell.box) is None and split_ranges(cell.text)]
    column_cells = [*conditions, *matches, *extra]
    return column_cells if _is_range_text(join_cells(column_cells).text, result) else []


def _is_range_text(text: str, result: Result) -> bool:
    if split_ranges(text):
        return not is_label(text) or is_range_remark(text)
    if _FRAGMENT.fullmatch(text):
        return bool(result.references)
    return (parse_condition(text).is_recognised or bool(find_terms("qualitative", text))) and not is_label(text)


def _is_beside_name(cell: Cell, result: Result) -> bool:
    return result.name is not None and cell.box.left > result.name.box.right


def _labels_range(cell: Cell) -> bool:
    """Tell whether `cell`, left of the range column, makes its line a remark or another test's row."""
    if is_label(cell.text) or match_whole("specimens", cell.text):
        return False
    return parse_condition(cell.text).is_recognised or is_known_name(cell.text)


def _is_in_range_column(cell: Cell, result: Result) -> bool:
    own_cells = filter(None, (result.name, result.value))
    if not result.is_detached or any(measure_overlap(cell.box, own.box) > 0 for own in own_cells):
        return False
    is_stacked = any(measure_overlap(cell.box, part.box) > 0 for part in result.references)
    return is_stacked or result.columns.get_role(cell.box) is Role.RANGE
