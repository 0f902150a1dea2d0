"""Rewrites a result printed as "Test name: …", "Result: …" and "Units: …" lines into a title and a value line."""

from plainlab.analysis.extraction.parsing.layout.cells import Cell, build_cell, move_words
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.vocabulary import match_whole

# The maximum offset from the name field to the result field, and from the result field to the unit field.
MAX_FIELD_OFFSET = 3


def merge_field_blocks(lines: list[Line]) -> list[Line]:
    categories = [_get_label_category(line) for line in lines]
    lines_by_index = dict(enumerate(lines))
    for index, category in enumerate(categories):
        if category != "result":
            continue
        name_index = _find_field(categories, "name", range(index - 1, max(-1, index - 1 - MAX_FIELD_OFFSET), -1))
        if name_index is not None:
            lines_by_index[name_index] = Line(lines[index].page, _strip_label(lines[name_index]))
        unit_index = _find_field(categories, "unit", range(index + 1, min(len(lines), index + 1 + MAX_FIELD_OFFSET)))
        if unit_index is not None:
            lines_by_index[index] = _append_cell(lines[index], _strip_label(lines_by_index.pop(unit_index))[0])
    return list(lines_by_index.values())


def _get_label_category(line: Line) -> str | None:
    """Return the column category of the label that opens `line`, or None if the field has no content."""
    label, colon, content = line.cells[0].text.partition(":")
    return match_whole("columns", label) if colon and (content or len(line.cells) > 1) else None


def _find_field(categories: list[str | None], category: str, indexes: range) -> int | None:
    """Return the first of `indexes` that has `category`, unless another result field comes before it."""
    index = next((index for index in indexes if categories[index] in (category, "result")), None)
    return index if index is not None and categories[index] == category else None


def _strip_label(line: Line) -> tuple[Cell, ...]:
    first = line.cells[0]
    content = first.text.partition(":")[2].lstrip()
    if not content:
        return line.cells[1:]
    return (first.slice(len(first.text) - len(content), len(first.text)), *line.cells[1:])


def _append_cell(line: Line, cell: Cell) -> Line:
    last_box = line.cells[-1].box
    words = move_words(cell, last_box.right + last_box.height - cell.box.left, last_box.top - cell.box.top)
    return Line(line.page, (*line.cells, build_cell(words)))
