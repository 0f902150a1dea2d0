"""Splits running text such as "Sodium 140 mmol/L, potassium 4.1 mmol/L" into one line for each result."""

import re
from itertools import pairwise

from plainlab.analysis.extraction.parsing.layout.cells import Cell, build_cell, move_words
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.names import is_known_name
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind, scan_text

MIN_ITEM_COUNT = 2
# Text up to a comma or semicolon that is neither inside brackets nor inside a number.
_ITEM = re.compile(r"(?=\S)(?:\([^()]*\)|\[[^\[\]]*\]|[,;](?!\s|$)|[^,;])+")


def split_enumerations(lines: list[Line]) -> list[Line]:
    item_lines: list[Line] = []
    is_item_open = False
    for line in lines:
        items = _split_items(line, is_item_open)
        if items and is_item_open and not (_is_result(item_lines[-1].text) and _is_result(items[0].text)):
            items[0] = _join_wrapped(item_lines.pop().cells[0], items[0])
        item_lines += [Line(line.page, (item,)) for item in items] or [line]
        is_item_open = bool(items) and not line.text.endswith((",", ";", "."))
    return item_lines


def _split_items(line: Line, is_item_open: bool) -> list[Cell]:
    """Return nothing for a line that is no enumeration. `is_item_open` says that the line above broke off."""
    unit_count = sum(token.kind is Kind.UNIT for token in line.tokens) if len(line.cells) == 1 else 0
    if unit_count < (1 if is_item_open else MIN_ITEM_COUNT):
        return []
    cell = line.cells[0]
    items = [_drop_lead_in(cell.slice(match.start(), match.end())) for match in _ITEM.finditer(cell.text.rstrip("."))]
    is_continuation = is_item_open and bool(items) and not _is_result(items[0].text)
    return items if is_continuation or sum(_is_result(item.text) for item in items) >= MIN_ITEM_COUNT else []


def _join_wrapped(head: Cell, tail: Cell) -> Cell:
    """Move the part without the value beside the other one, so that the value keeps its true position."""
    shift_x, shift_y = head.box.right - tail.box.left, head.box.top - tail.box.top
    if any(span.kind in (Kind.NUMBER, Kind.LIMIT) for span in scan_text(head.text)):
        return build_cell([*move_words(head, 0, 0), *move_words(tail, shift_x, shift_y)])
    return build_cell([*move_words(head, -shift_x, -shift_y), *move_words(tail, 0, 0)])


def _drop_lead_in(item: Cell) -> Cell:
    """Cut "Blood count:" from "Blood count: Hb 13.5 g/dL"."""
    for match in re.finditer(r": ", item.text):
        if _is_result(item.text[match.end() :]):
            return item.slice(match.end(), len(item.text))
    return item


def _is_result(text: str) -> bool:
    spans = scan_text(text)
    return any(
        span.kind in (Kind.NUMBER, Kind.LIMIT) and following.kind is Kind.UNIT and is_known_name(text[: span.start])
        for span, following in pairwise(spans)
    )
