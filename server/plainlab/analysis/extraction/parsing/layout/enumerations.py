"""Splits running text such as "Sodium 140 mmol/L, potassium 4.1 mmol/L" into one line for each result."""

import re
from itertools import pairwise

from plainlab.analysis.extraction.parsing.layout.cells import Cell
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.names import is_known_name
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind, scan_text

MIN_ITEM_COUNT = 2
# Text up to a comma or semicolon that is neither inside brackets nor inside a number.
_ITEM = re.compile(r"(?=\S)(?:\([^()]*\)|\[[^\[\]]*\]|[,;](?!\s|$)|[^,;])+")


def split_enumerations(lines: list[Line]) -> list[Line]:
    return [item_line for line in lines for item_line in _split_line(line)]


def _split_line(line: Line) -> list[Line]:
    if len(line.cells) > 1 or sum(token.kind is Kind.UNIT for token in line.tokens) < MIN_ITEM_COUNT:
        return [line]
    cell = line.cells[0]
    items = [_drop_lead_in(cell.slice(match.start(), match.end())) for match in _ITEM.finditer(cell.text.rstrip("."))]
    is_enumeration = sum(_is_result(item.text) for item in items) >= MIN_ITEM_COUNT
    return [Line(line.page, (item,)) for item in items] if is_enumeration else [line]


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
