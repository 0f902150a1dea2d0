"""Rejoins names, worded values and units that wrap over several lines."""

import math
import re
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import replace
from itertools import pairwise
from statistics import median

from plainlab.analysis.extraction.parsing.detection.blocks import MAX_WRAP_PITCH, Block
from plainlab.analysis.extraction.parsing.detection.results import Result
from plainlab.analysis.extraction.parsing.layout.cells import Cell, join_cells, measure_overlap, measure_pitch
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.names import find_analyte_code, is_label, is_range_label
from plainlab.analysis.extraction.parsing.syntax.text import count_words, has_digit
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind, scan_text
from plainlab.analysis.extraction.parsing.vocabulary import find_terms, match_whole
from plainlab.catalog.units import parse_unit

# A name's lines are this much closer to each other than to the neighbouring row.
MAX_TIGHT_PITCH_RATIO = 0.85
MIN_HEIGHT_RATIO = 0.9
MAX_PART_WORD_COUNT = 8
_UNIT_START = re.compile(r"\S+/")
_UNIT_BREAK = re.compile(r" ?/ ?")


def measure_row_pitch(blocks: Sequence[Block]) -> float:
    """Return the usual distance between two one-line rows, in heights of the text."""
    pitches = [
        measure_pitch(first.results[0].value.box, second.results[0].value.box)
        for first, second in pairwise(blocks)
        if not second.preceding
    ]
    return median(pitches) if pitches else math.inf


def collect_name_parts(
    block: Block, used_cells: Sequence[Cell], neighbours: Sequence[Line], row_pitch: float
) -> list[Cell]:
    """Return the lines of the block's name. `used_cells` name the previous row; `neighbours` are the rows around."""
    result = block.results[0]
    if result.name is None:
        return []
    lines = [*block.preceding, block.line, *block.following]
    # A title under its value can have become a row of its own.
    index = lines.index(block.name_line if block.name_line in lines else block.line)
    cells = [_find_name_cell(line, result.name, block) for line in lines]
    above = [cell for cell in reversed(cells[:index]) if cell]
    own_count = next((i for i in range(index + 1, len(lines)) if lines[i] in neighbours), len(lines))
    below = [cell for cell in cells[index + 1 : own_count] if cell]
    other_boxes = [line.cells[0].box for line in neighbours if line.page is block.line.page]
    parts = [result.name]

    def is_tight(cell: Cell, part: Cell) -> bool:
        pitch = min([row_pitch, *(measure_pitch(cell.box, box) for box in other_boxes)])
        return measure_pitch(cell.box, part.box) < MAX_TIGHT_PITCH_RATIO * pitch and _has_same_style(cell, part)

    for cell in above:
        if cell in used_cells or not _is_part(cell, parts[0]):
            break
        if not _precedes(cell, parts, block, is_tight(cell, parts[0])):
            break
        parts.insert(0, cell)
    for cell in below:
        if not (_is_part(cell, parts[-1]) and _follows(cell, parts, block, is_tight(cell, parts[-1]))):
            break
        parts.append(cell)
    return parts


def join_name(parts: Sequence[Cell]) -> str:
    text = parts[0].text
    for part in parts[1:]:
        text += part.text if re.search(r"\w-$", text) else f" {part.text}"
    return text


def complete_text_value(block: Block) -> Cell:
    """Return the first result's value with the words that wrap above or below it, as in "not | detected"."""
    result = block.results[0]
    if result.kind not in (Kind.TEXT, Kind.QUALITATIVE) or not result.is_detached or not count_words(result.value.text):
        return result.value
    # A value below its name's line has its first part above that line.
    is_centred = block.name_line in block.preceding[-1:]
    above = list(_take_value_cells(reversed(block.preceding[-2:] if is_centred else []), result))
    return join_cells([*reversed(above), result.value, *_take_value_cells(block.below, result)])


def _take_value_cells(lines: Iterable[Line], result: Result) -> Iterator[Cell]:
    neighbour = result.value
    for line in lines:
        cell = next((cell for cell in line.cells if measure_overlap(cell.box, result.value.box) > 0), None)
        if cell is None:
            continue
        is_beside_name = result.name is not None and cell.box.left > result.name.box.right
        is_close = line.page is result.line.page and measure_pitch(cell.box, neighbour.box) <= MAX_WRAP_PITCH
        is_heading = cell.is_bold != result.value.is_bold or bool(find_terms("specimens", cell.text))
        is_word = cell.text[0].islower() or match_whole("qualitative", cell.text) is not None
        is_open = is_word or (result.kind is Kind.TEXT and not is_heading)
        is_other_row = cell is not line.cells[0] and line.text[0].isupper() and cell.text.capitalize() == cell.text
        if is_other_row and cell.box.top > result.value.box.top:
            return
        if not (is_beside_name and is_close and is_open) or has_digit(cell.text) or is_label(cell.text):
            return
        neighbour = cell
        yield cell


def find_unit(block: Block) -> Cell | None:
    """Return the first result's unit, completed from the line above or below it."""
    unit = block.results[0].unit
    for line in [*block.above[-1:], *block.below[:2]]:
        for cell in line.cells:
            if measure_pitch(cell.box, block.results[0].value.box) > MAX_WRAP_PITCH or cell.box.right < _get_left(
                block
            ):
                continue
            is_unit = [span.kind for span in scan_text(cell.text)] == [Kind.UNIT] or _UNIT_START.fullmatch(cell.text)
            if unit is None and cell is not block.results[0].name and is_unit:
                unit = cell
            elif unit and measure_overlap(cell.box, unit.box) > 0 and _continues_unit(unit, cell):
                unit = replace(join_cells([unit, cell]), text=_UNIT_BREAK.sub("/", f"{unit.text} {cell.text}"))
    return unit


def _get_left(block: Block) -> float:
    return block.results[0].value.box.left


def _continues_unit(unit: Cell, cell: Cell) -> bool:
    if cell.box.top < unit.box.top or not count_words(cell.text) or len(cell.words) > 2:
        return False
    is_unit_only = not any(span.kind in RANGE_KINDS for span in scan_text(cell.text))
    is_broken = unit.text.endswith("/") or cell.text.startswith("/")
    return is_unit_only and (is_broken or parse_unit(f"{unit.text} {cell.text}") is not None)


def _find_name_cell(line: Line, name: Cell, block: Block) -> Cell | None:
    if line is block.line or line.page is not block.name_line.page:
        return None
    return next((cell for cell in line.cells if measure_overlap(cell.box, name.box) > -name.box.height), None)


def _is_part(cell: Cell, neighbour: Cell) -> bool:
    is_range = any(span.kind in RANGE_KINDS for span in scan_text(cell.text)) and not find_analyte_code(cell.text)
    is_text = 0 < count_words(cell.text) <= MAX_PART_WORD_COUNT and ":" not in cell.text and not is_range
    is_description = cell.text.endswith(".") and len(cell.words) > 2 and not _has_same_style(cell, neighbour)
    return (
        is_text
        and not is_description
        and measure_pitch(cell.box, neighbour.box) <= MAX_WRAP_PITCH
        and not is_label(cell.text)
        and not is_range_label(cell.text)
    )


def _has_same_style(cell: Cell, other: Cell) -> bool:
    heights = sorted((cell.box.height, other.box.height))
    return cell.is_bold == other.is_bold and heights[0] >= MIN_HEIGHT_RATIO * heights[1]


def _precedes(cell: Cell, parts: list[Cell], block: Block, is_tight: bool) -> bool:
    name, joined = join_name(parts), join_name([cell, *parts])
    if _count_open_brackets(name) < 0 <= _count_open_brackets(joined):
        return True
    is_ocr = block.line.page.is_ocr
    code, joined_code = find_analyte_code(name, is_ocr), find_analyte_code(joined, is_ocr)
    is_continuation = name[0].islower() or name[0] == "(" or cell.text.endswith(("-", ",", "/"))
    if code:
        is_heading = find_analyte_code(cell.text, is_ocr) == code
        return (
            joined_code is not None
            and not is_heading
            and (is_tight or is_continuation)
            and _has_same_style(cell, parts[0])
        )
    return is_tight or is_continuation or (joined_code is not None and _has_same_style(cell, parts[0]))


def _follows(cell: Cell, parts: list[Cell], block: Block, is_tight: bool) -> bool:
    name, joined = join_name(parts), join_name([*parts, cell])
    value_box = block.results[0].value.box
    is_centred = parts[-1].box.center_y < value_box.top + value_box.height / 4 < cell.box.center_y
    if _count_open_brackets(name) > 0 or name.endswith(("-", ",", "/")) or (is_centred and len(block.line.cells) > 1):
        return True
    is_ocr = block.line.page.is_ocr
    code, joined_code = find_analyte_code(name, is_ocr), find_analyte_code(joined, is_ocr)
    if code and not joined_code:
        return False
    if cell.text[0] == "(":
        # A bracket under a name is its abbreviation or its method.
        return joined_code != code or find_analyte_code(cell.text.strip("()"), is_ocr) is not None
    is_same_style = _has_same_style(cell, parts[-1])
    return is_tight or (cell.text[0].islower() and (is_same_style or is_ocr)) or (joined_code != code and is_same_style)


def _count_open_brackets(text: str) -> int:
    return text.count("(") - text.count(")")
