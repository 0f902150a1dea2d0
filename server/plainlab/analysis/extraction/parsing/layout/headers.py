"""Recognises a table's header and gives each heading a role."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from plainlab.analysis.extraction.parsing.layout.cells import (
    measure_overlap,
    measure_pitch,
)
from plainlab.analysis.extraction.parsing.layout.columns import Column, Columns, Role
from plainlab.analysis.extraction.parsing.layout.headings import (
    MAIN_CATEGORIES,
    Heading,
    find_dated_headings,
    find_headings,
    is_heading_text,
    merge_wrapped_headings,
)
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.dates import find_dates
from plainlab.analysis.extraction.parsing.syntax.names import is_known_name
from plainlab.analysis.extraction.parsing.syntax.text import has_digit
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind
from plainlab.analysis.extraction.parsing.vocabulary import find_category, match_whole

MAX_CELLS_PER_HEADING = 3
MIN_CELLS_PER_UNKNOWN_WORD = 2
MIN_RUN_IN_HEADING_COUNT = 3
MAX_RUN_IN_HEADER_WORD_COUNT = 12
MAX_WRAP_PITCH = 1.6
MIN_DATED_COLUMN_COUNT = 2
DATED_ROW_SEARCH_COUNT = 12
_ROLES_BESIDE_RESULT = {"normal": Role.RANGE, "abnormal": Role.FLAG}
_SPLIT_RESULT_CATEGORIES = ("low", "high", "normal", "abnormal")


def read_header(lines: Sequence[Line], index: int, is_day_first: bool) -> Columns | None:
    """Return the columns if `lines[index]` is a table's header, or a line of dates over result columns."""
    line = lines[index]
    is_sentence = len(line.cells[0].words) > MAX_RUN_IN_HEADER_WORD_COUNT
    if len(line.cells) == 1 and (is_sentence or match_whole("columns", line.text) is None):
        return None
    if _has_results(line) and not _has_titled_headings(line):
        return None
    dated_headings = _find_column_dates(lines, index, is_day_first)
    headings_by_cell = [find_headings(cell) for cell in line.cells]
    headings = [heading for cell_headings in headings_by_cell for heading in cell_headings]
    categories = {heading.category for heading in headings}
    if not dated_headings and _resembles_row(line, headings_by_cell):
        return None
    heading_cell_count = sum(map(bool, headings_by_cell)) + len(dated_headings)
    # One cell such as "Test results" is a title.
    is_title = heading_cell_count == 1 and len(categories) < MIN_RUN_IN_HEADING_COUNT
    is_mostly_headings = MAX_CELLS_PER_HEADING * heading_cell_count >= len(line.cells) and not is_title
    # A sub-table may name its first columns freely, but its header still ends the columns above it.
    is_sub_header = "range" in categories and heading_cell_count >= 2 and len(line.cells) > heading_cell_count
    if (len(categories & MAIN_CATEGORIES) >= 2 or (is_sub_header and not has_digit(line.text))) and is_mostly_headings:
        first_index = max(0, index - 1)
        for neighbour_index, neighbour in enumerate(lines[first_index : index + 2], start=first_index):
            if neighbour is not line and is_header_wrap(neighbour, line):
                headings = merge_wrapped_headings(headings, neighbour, line)
                dated_headings += _find_column_dates(lines, neighbour_index, is_day_first)
        return _assign_roles(headings, dated_headings)
    if _has_dated_rows(dated_headings, lines[index + 1 : index + DATED_ROW_SEARCH_COUNT]):
        return _assign_roles([heading for heading in headings if heading.category != "other"], dated_headings)
    return None


def _find_column_dates(lines: Sequence[Line], index: int, is_day_first: bool) -> list[Heading]:
    """A line with a date under "Date of birth" belongs to the letterhead."""
    headings = find_dated_headings(lines[index], is_day_first)
    captions = lines[index - 1].cells if headings and index else ()
    birth_boxes = [cell.box for cell in captions if match_whole("dates", cell.text) == "birth"]
    is_letterhead = any(measure_overlap(box, heading.box) > 0 for box in birth_boxes for heading in headings)
    return [] if is_letterhead else headings


def _resembles_row(line: Line, headings_by_cell: list[list[Heading]]) -> bool:
    """Recognise a worded row, "Glucose | Normal | mg/dL", and a row's wrapped ends, "CKD-EPI | min/1.73m2 | value"."""
    cells = [cell for cell, headings in zip(line.cells, headings_by_cell, strict=True) if headings]
    if not cells:
        return False
    if line.text[0].isupper() and all(cell.text[0].islower() for cell in cells):
        return True
    has_heading_word = any(find_category("columns", cell.text) in ("name", "result", "unit", "range") for cell in cells)
    has_sexes = sum(bool(heading.label) and heading.category == "range" for h in headings_by_cell for heading in h) > 1
    return not (has_heading_word or has_sexes) and any(is_known_name(cell.text) for cell in line.cells[:2])


def _has_results(line: Line) -> bool:
    """Tell a header from a line such as "Result: 5.4 | Reference range: 3-7"."""
    has_field = any(": " in cell.text and not find_dates(cell.text) for cell in line.cells)
    kinds = [token.kind for token in line.tokens if token.kind is not Kind.FLAG]
    has_labelled_number = kinds[1:2] == [Kind.NUMBER] and line.tokens[0].text.endswith(":")
    has_quantity = has_labelled_number or (Kind.NUMBER, Kind.UNIT) in pairwise(kinds)
    return has_field or has_quantity or any(kind in RANGE_KINDS for kind in kinds)


def _has_titled_headings(line: Line) -> bool:
    """Tell whether a title such as "Profile: Wellness 55" stands before the headings of a result and a range."""
    categories = {match_whole("columns", cell.text) for cell in line.cells[1:]}
    return categories >= {"result", "range"} and not any(has_digit(cell.text) for cell in line.cells[1:])


def is_header_wrap(line: Line, header: Line) -> bool:
    has_numbers = any(token.kind in (Kind.NUMBER, *RANGE_KINDS) for token in line.tokens)
    is_close = not has_numbers and measure_pitch(line.cells[0].box, header.cells[0].box) <= MAX_WRAP_PITCH
    unknown_count = sum(not is_heading_text(cell.text) for cell in line.cells)
    return is_close and MIN_CELLS_PER_UNKNOWN_WORD * unknown_count < len(line.cells)


def _has_dated_rows(dated_headings: list[Heading], lines: Sequence[Line]) -> bool:
    if len({heading.printed_date for heading in dated_headings}) < MIN_DATED_COLUMN_COUNT:
        return False
    for line in lines:
        numbers = [token.box for token in line.tokens if token.kind is Kind.NUMBER and token.start == 0]
        filled = [h for h in dated_headings if any(measure_overlap(h.box, number) > 0 for number in numbers)]
        if len(filled) >= MIN_DATED_COLUMN_COUNT:
            return True
    return False


def _assign_roles(headings: list[Heading], dated_headings: list[Heading]) -> Columns:
    # An "optimal" column is the range only where the lab prints no other.
    target_category = "other" if any(heading.category == "range" for heading in headings) else "range"
    categories_by_alias = {"target": target_category, "tier": "range", "unit_result": "result"}
    headings = [replace(h, category=categories_by_alias.get(h.category, h.category)) for h in headings]
    categories = {heading.category for heading in headings}
    # A date under a heading of its own, as in "Previous 03.12.25", belongs to that heading.
    is_cumulative = len(dated_headings) >= MIN_DATED_COLUMN_COUNT and "previous" not in categories
    if is_cumulative or (dated_headings and not categories & {"result", *_SPLIT_RESULT_CATEGORIES}):
        newest = max(dated_headings, key=lambda heading: (heading.printed_date, heading.box.left))
        columns = [Column(Role.RESULT if h is newest else Role.PREVIOUS, h.box) for h in dated_headings]
        others = [h for h in headings if h.category != "result" and not _labels_date(h, dated_headings)]
        columns += [Column(_get_role(heading.category, True), heading.box, heading.label) for heading in others]
        return Columns(tuple(columns), result_date=newest.printed_date)
    has_result = "result" in categories or not categories & {"normal", "abnormal"}
    columns = [
        Column(_get_role(heading.category, has_result), heading.box, heading.label, heading.unit)
        for heading in headings
    ]
    free_dates = [d for d in dated_headings if all(measure_overlap(d.box, h.box) < -d.box.height for h in headings)]
    return Columns((*columns, *(Column(Role.PREVIOUS, heading.box) for heading in free_dates)))


def _labels_date(heading: Heading, dated_headings: list[Heading]) -> bool:
    return heading.category == "other" and any(measure_overlap(heading.box, dated.box) > 0 for dated in dated_headings)


def _get_role(category: str, has_result: bool) -> Role:
    """Without a result heading, "Low | Normal | High" or "In range | Out of range" are result columns."""
    if category in _SPLIT_RESULT_CATEGORIES and not has_result:
        return Role.RESULT
    return _ROLES_BESIDE_RESULT.get(category) or Role(category)
