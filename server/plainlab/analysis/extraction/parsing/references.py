"""Collects the reference text of a row from its own line and from the lines around it."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from plainlab.analysis.extraction.parsing.blocks import Block
from plainlab.analysis.extraction.parsing.cells import Cell, join_cells, measure_overlap
from plainlab.analysis.extraction.parsing.columns import Role
from plainlab.analysis.extraction.parsing.conditions import parse_condition
from plainlab.analysis.extraction.parsing.lines import Line
from plainlab.analysis.extraction.parsing.names import find_analyte_code, is_condition, is_label
from plainlab.analysis.extraction.parsing.numbers import NUMBER
from plainlab.analysis.extraction.parsing.ranges import LabelledRange, parse_ranges, split_ranges
from plainlab.analysis.extraction.parsing.results import Result
from plainlab.analysis.extraction.parsing.text import count_words, has_digit
from plainlab.analysis.extraction.parsing.vocabulary import find_terms, match_whole

MAX_UNKNOWN_WORD_COUNT = 4
MAX_SKIPPED_LINE_COUNT = 4
# In heights of the text.
MAX_CELL_GAP = 2
_UPPER_BOUND = re.compile(rf"[-–—]\s?({NUMBER})")
_LOWER_BOUND = re.compile(rf"({NUMBER})\s?[-–—]")
_TWO_BOUNDS = re.compile(rf"[-+]?{NUMBER} (?:[-–—] )?[-+]?{NUMBER}")


@dataclass(frozen=True, slots=True)
class Reference:
    # The text of the range column and of the remarks that count, line by line.
    lines: tuple[str, ...]
    ranges: tuple[LabelledRange, ...]
    # The cells that the ranges were read from.
    cells: tuple[Cell, ...]


def collect_reference(block: Block, result_index: int, name_parts: Sequence[Cell]) -> Reference:
    """The range column comes first. Remarks under the row count when it has no range, or one for certain patients."""
    result = block.results[result_index]
    above = [cell for line in block.above if (cell := _find_column_text(line, result, name_parts))]
    below = [
        cell for line in _limit_to_cell(block.below, result) if (cell := _find_column_text(line, result, name_parts))
    ]
    own = [join_cells(result.references)] if result.references else []
    cells = [*above, *own, *below] if result_index == 0 else own
    lines = [_join_bounds(result) if cell in own else cell.text for cell in cells]
    ranges = parse_ranges(lines)
    if all(labelled.condition.depends_on_patient or labelled.condition.is_abnormal_tier for labelled in ranges):
        remarks = [r for r in _find_remarks(block, result_index, name_parts) if not set(r.words) & _list_words(cells)]
        remark_ranges = parse_ranges([remark.text for remark in remarks])
        if remark_ranges or any(_is_labelled_reference(remark.text) for remark in remarks):
            lines += [remark.text for remark in remarks]
            ranges += [labelled for labelled in remark_ranges if not ranges or labelled.condition.is_recognised]
            cells += remarks
    return Reference(tuple(lines), tuple(ranges), tuple(cells))


def _list_words(cells: list[Cell]) -> set[object]:
    return {word for cell in cells for word in cell.words}


def _join_bounds(result: Result) -> str:
    """Write bounds that stand in columns of their own, or an upper bound after a bare dash, as a usual range."""
    text = join_cells(result.references).text
    roles = [result.columns.get_role(part.box) for part in result.references]
    if match := _UPPER_BOUND.fullmatch(text):
        return f"≤ {match[1]}"
    if (match := _LOWER_BOUND.fullmatch(text)) and not result.line.page.is_ocr:
        return f"≥ {match[1]}"
    if re.fullmatch(NUMBER, text) and roles in ([Role.LOW], [Role.HIGH]):
        return f"{'≥' if roles == [Role.LOW] else '≤'} {text}"
    return (
        " - ".join(part.text for part in result.references) if _TWO_BOUNDS.fullmatch(text) and len(roles) == 2 else text
    )


def _limit_to_cell(lines: list[Line], result: Result) -> Iterator[Line]:
    """Yield lines until a wide vertical gap. After a page break, only lines with a labelled range count."""
    bottom = result.value.box.bottom
    for line in lines:
        if line.page is not result.line.page:
            if _is_range_remark(line.text):
                yield line
        elif line.box.top - bottom <= MAX_CELL_GAP * result.value.box.height:
            bottom = line.box.bottom
            yield line


def _find_column_text(line: Line, result: Result, name_parts: Sequence[Cell]) -> Cell | None:
    """Return the part of `line` that continues the row's range column."""
    cells = [cell for cell in line.cells if cell not in name_parts]
    matches = [cell for cell in cells if _is_in_range_column(cell, result)]
    labels = [c for c in cells if matches and c.box.left < matches[0].box.left and _is_beside_name(c, result)]
    matches = [*(cell for cell in labels if is_condition(cell.text)), *matches]
    if not matches or any(_labels_range(cell, matches[0]) for cell in cells if cell not in matches):
        return None
    # A range cell can have two text columns.
    extra = [c for c in cells if c.box.left > matches[-1].box.right and result.columns.get_role(c.box) is None]
    text = join_cells([*matches, *(cell for cell in extra if split_ranges(cell.text))])
    if split_ranges(text.text):
        return None if is_label(text.text) and not _is_range_remark(text.text) else text
    is_range_text = parse_condition(text.text).is_recognised or find_terms("qualitative", text.text)
    is_fragment = re.fullmatch(rf"[-–\s]*{NUMBER}[-–\s]*", text.text) is not None and bool(result.references)
    return text if (is_range_text and not is_label(text.text)) or is_fragment else None


def _is_beside_name(cell: Cell, result: Result) -> bool:
    return result.name is not None and cell.box.left > result.name.box.right


def _labels_range(cell: Cell, range_cell: Cell) -> bool:
    """Tell whether `cell`, outside the range column, says what the range beside it is for."""
    if cell.box.left > range_cell.box.left or is_label(cell.text):
        return False
    return parse_condition(cell.text).is_recognised or find_analyte_code(cell.text) is not None


def _is_in_range_column(cell: Cell, result: Result) -> bool:
    if not result.is_detached or measure_overlap(cell.box, result.value.box) > 0:
        return False
    if result.name and measure_overlap(cell.box, result.name.box) > 0:
        return False
    is_stacked = any(measure_overlap(cell.box, part.box) > 0 for part in result.references)
    return is_stacked or result.columns.get_role(cell.box) is Role.RANGE


def _find_remarks(block: Block, result_index: int, name_parts: Sequence[Cell]) -> Iterator[Cell]:
    result = block.results[result_index]
    yield from (part for part in result.remainder if _is_range_remark(part.text))
    own_code = find_analyte_code(result.name.text) if result.name else None
    above = block.above[block.above.index(block.name_line) :] if block.name_line in block.above else []
    skipped_count = 0
    for line in [*above, *block.below]:
        cells = [cell for cell in line.cells if cell not in name_parts and not _is_earlier_result(cell, result)]
        if not cells:
            continue
        if find_analyte_code(cells[0].text) not in (None, own_code) and not split_ranges(cells[0].text):
            return
        remark = join_cells(_select_own_cells(cells, result_index, len(block.results)))
        if _is_range_remark(remark.text) or is_condition(remark.text) or _is_labelled_reference(remark.text):
            skipped_count = 0
            yield remark
        elif skipped_count <= MAX_SKIPPED_LINE_COUNT and line.page is result.line.page:
            skipped_count += 1
        elif line.page is result.line.page:
            return


def _is_earlier_result(cell: Cell, result: Result) -> bool:
    return result.columns.get_role(cell.box) is Role.PREVIOUS and not split_ranges(cell.text)


def _select_own_cells(cells: list[Cell], result_index: int, result_count: int) -> list[Cell]:
    """Of a tier table with one column for each unit of the row, keep this result's column."""
    range_cells = [cell for cell in cells if split_ranges(cell.text)]
    if result_count == 1 or len(range_cells) != result_count:
        return cells
    return [cell for cell in cells if cell not in range_cells or cell is range_cells[result_index]]


def _is_range_remark(text: str) -> bool:
    ranges = split_ranges(text)
    has_label = any(term.category == "label" for term in find_terms("range_labels", text)) and ":" in text
    is_brief = all(labelled.condition.unknown_word_count <= MAX_UNKNOWN_WORD_COUNT for labelled in ranges)
    is_recognised = any(labelled.condition.is_recognised for labelled in ranges)
    is_bracketed = len(ranges) == 1 and not ranges[0].label and text[0] in "(["
    return is_bracketed or (is_brief and is_recognised and (has_label or not is_label(text) or _opens_with_age(text)))


def _is_labelled_reference(text: str) -> bool:
    """Tell whether `text` is "Reference range: negative", or the same with a range that could not be parsed."""
    label, _, content = text.rpartition(":")
    has_content = has_digit(content) or bool(find_terms("qualitative", content))
    is_short = count_words(content) <= MAX_UNKNOWN_WORD_COUNT
    return has_content and is_short and match_whole("range_labels", label.rpartition(". ")[2]) == "label"


def _opens_with_age(text: str) -> bool:
    return split_ranges(text)[0].condition.has_age and not split_ranges(text)[0].condition.unknown_word_count
