"""Finds the further values of a line that gives one test in several units."""

from plainlab.analysis.extraction.parsing.detection.values import (
    find_following_unit,
    is_candidate,
    is_detached,
)
from plainlab.analysis.extraction.parsing.layout.columns import RANGE_ROLES, Columns, Role
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind


def find_value_indexes(line: Line, value_index: int, columns: Columns) -> list[int]:
    """Return `value_index` with the indexes of other numbers that each carry a different unit."""
    indexes_by_unit: dict[str, int] = {}
    for index, token in enumerate(line.tokens):
        unit = find_following_unit(line, index) if token.kind is Kind.NUMBER or index == value_index else None
        if unit and (index == value_index or _is_further_value(line, index, value_index, columns)):
            indexes_by_unit.setdefault(unit.text, index)
    if len(indexes_by_unit) > 1 and value_index in indexes_by_unit.values():
        return sorted(indexes_by_unit.values())
    second_index = _find_second_pair(line, value_index, columns)
    return [value_index] if second_index is None else [value_index, second_index]


def _find_second_pair(line: Line, value_index: int, columns: Columns) -> int | None:
    """Return the index of the second number in "60 | 40-70 | 4.2 | 2.0-7.0", which has a range of its own."""
    if (index := _find_second_result_column(line, value_index, columns)) is not None:
        return index
    tokens = [token for token in line.tokens[value_index + 1 :] if token.kind not in (Kind.FLAG, Kind.UNIT)]
    for before, token, after in zip(tokens, tokens[1:], tokens[2:], strict=False):
        is_between_ranges = before.kind in RANGE_KINDS and after.kind in RANGE_KINDS
        if is_between_ranges and token.kind is Kind.NUMBER and token.cell not in (before.cell, after.cell):
            return None if columns.has_role(Role.PREVIOUS) else line.tokens.index(token)
    return None


def _find_second_result_column(line: Line, value_index: int, columns: Columns) -> int | None:
    """Return the index of the number under a second result heading, if a range heading stands between the two."""
    header, value_box = Columns(columns.printed), line.tokens[value_index].box
    range_lefts = [column.box.left for column in columns.printed if column.role is Role.RANGE]
    for index, token in enumerate(line.tokens[value_index + 1 :], start=value_index + 1):
        is_result = token.kind is Kind.NUMBER and token.start == 0 and header.get_role(token.box) is Role.RESULT
        if is_result and any(value_box.left < left < token.box.left for left in range_lefts):
            return index
    return None


def _is_further_value(line: Line, index: int, value_index: int, columns: Columns) -> bool:
    token = line.tokens[index]
    if columns.get_role(token.box) in (Role.OTHER, Role.NAME, *RANGE_ROLES):
        return False
    # The last number along the axis of a chart beside the table also has a unit.
    if index - 1 != value_index and line.tokens[index - 1].kind is Kind.NUMBER and index > value_index:
        return False
    if token.cell is line.cells[0]:
        return index > value_index and is_candidate(line, index, columns)
    is_in_comment = line.tokens[index - 1].kind is Kind.TEXT and not is_detached(line, index)
    return not is_in_comment and is_candidate(line, index, columns)
