"""Rejoins "<   0.5" and "3.5  -   5.1", which printouts with fixed-width fields spread over several cells."""

import re
from itertools import pairwise

from plainlab.analysis.extraction.parsing.layout.cells import Cell, build_cell
from plainlab.analysis.extraction.parsing.syntax.numbers import NUMBER, parse_number

_MARK = re.compile(r"[(\[]|[(\[]? ?[<>≤≥]=?|[-–].*|.*[-–]")
# What may follow the last number: a closing bracket or a unit, but no further bound.
_TAIL = r"(?: ?[)\]])?(?: [^\d\s-]\S*)?"
_LIMIT = re.compile(rf"[(\[]? ?[<>≤≥]=? {NUMBER}{_TAIL}")
_INTERVAL = re.compile(rf"[(\[]? ?({NUMBER}) ?[-–] ?({NUMBER}){_TAIL}")
_MAX_PART_COUNT = 4


def join_split_expressions(cells: list[Cell], max_gap: float) -> tuple[Cell, ...]:
    if not any(_MARK.fullmatch(cell.text) for cell in cells):
        return tuple(cells)
    joined = []
    while cells:
        counts = range(min(_MAX_PART_COUNT, len(cells)), 1, -1)
        count = next((count for count in counts if _is_expression(cells[:count], cells[count:], max_gap)), 1)
        joined.append(build_cell([word for cell in cells[:count] for word in cell.words]))
        cells = cells[count:]
    return tuple(joined)


def _is_expression(parts: list[Cell], rest: list[Cell], max_gap: float) -> bool:
    """In "42.1 | - | 50 | - | 70" the first dash is the flag of a low value."""
    gaps = [right.box.left - left.box.right for left, right in pairwise(parts)]
    if max(gaps) > max_gap or not parts[-1].text.lstrip("-– ")[:1].isdecimal():
        return False
    if re.match(r"[-–] ?\d", " ".join(cell.text for cell in rest[:2])):
        return False
    text = " ".join(part.text for part in parts)
    if interval := _INTERVAL.fullmatch(text):
        return parse_number(interval[1], ".") < parse_number(interval[2], ".")
    return _LIMIT.fullmatch(text) is not None
