"""Finds where the rows under a header give way to a section with other columns and no header of its own."""

from collections.abc import Sequence
from itertools import groupby

from plainlab.analysis.extraction.parsing.detection.values import is_named_value
from plainlab.analysis.extraction.parsing.layout.columns import RANGE_ROLES, Columns, Role
from plainlab.analysis.extraction.parsing.layout.lines import Line, Token
from plainlab.analysis.extraction.parsing.syntax.names import is_known_name
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind

MIN_MISFIT_COUNT = 2
MIN_MISREAD_COUNT = 3


def find_foreign_sections(lines: Sequence[Line], columns: Columns) -> list[range]:
    """Return the indexes of each run of lines whose values stand outside the result column."""
    if not columns.has_role(Role.RESULT):
        # Measured tests under a header without a result column show that the header was misread.
        is_misread = bool(columns.printed) and sum(map(_is_measured_test, lines)) >= MIN_MISREAD_COUNT
        return [range(len(lines))] if is_misread else []
    verdicts = [(index, fits) for index, line in enumerate(lines) if (fits := _fits_columns(line, columns)) is not None]
    runs = [(fits, [index for index, _ in run]) for fits, run in groupby(verdicts, key=lambda verdict: verdict[1])]
    sections = []
    for run_index, (fits, indexes) in enumerate(runs):
        if fits or len(indexes) < MIN_MISFIT_COUNT:
            continue
        is_first, is_last = run_index == 0, run_index == len(runs) - 1
        start = 0 if is_first else _find_widest_gap(lines, runs[run_index - 1][1][-1], indexes[0])
        end = len(lines) if is_last else _find_widest_gap(lines, indexes[-1], runs[run_index + 1][1][0])
        sections.append(range(start, end))
    return sections


def _is_measured_test(line: Line) -> bool:
    has_number = any(token.kind is Kind.NUMBER and token.is_whole_cell for token in line.tokens)
    has_unit = has_number and any(token.kind is Kind.UNIT for token in line.tokens)
    return has_unit and any(is_known_name(cell.text, line.page.is_ocr) for cell in line.cells[:2])


def _fits_columns(line: Line, columns: Columns) -> bool | None:
    """Return None for a line that says nothing about the layout."""
    if len(line.cells) == 1:
        return False if is_named_value(line) and not columns.has_role(Role.PREVIOUS) else None
    tokens = [token for token in line.tokens if token.cell is not line.cells[0] and token.kind is not Kind.FLAG]
    values = [token for token in tokens if _can_be_value(token, tokens)]
    if not values:
        return None
    if any(columns.get_value_role(token.box) is Role.RESULT or columns.is_previous(token.box) for token in values):
        return True
    has_count = any(token.kind is Kind.INTERVAL and columns.get_role(token.box) is Role.RESULT for token in tokens)
    if has_count and values[0].kind is not Kind.NUMBER:
        # A sediment count such as "6-8".
        return True
    # A row with an empty result cell still has its bounds, or "negative", in the range column.
    is_in_range_column = bool(columns.printed) and columns.get_role(values[0].box) in RANGE_ROLES
    is_expectation = is_in_range_column and not _has_later_range(values[0], tokens)
    is_value = values[0].kind not in RANGE_KINDS and not is_expectation
    return False if is_value and is_known_name(line.cells[0].text, line.page.is_ocr) else None


def _can_be_value(token: Token, tokens: list[Token]) -> bool:
    opens_cell = token is next(other for other in tokens if other.cell is token.cell)
    return opens_cell and token.kind in (Kind.NUMBER, Kind.QUALITATIVE, Kind.LIMIT)


def _has_later_range(token: Token, tokens: list[Token]) -> bool:
    return any(other.kind in RANGE_KINDS for other in tokens[tokens.index(token) + 1 :])


def _find_widest_gap(lines: Sequence[Line], first_index: int, last_index: int) -> int:
    """Return the index of the line below the widest gap between two lines."""
    return max(range(first_index + 1, last_index + 1), key=lambda i: lines[i].box.top - lines[i - 1].box.bottom)
