"""Recognises a table's header and gives each heading a role."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date
from itertools import pairwise

from plainlab.analysis.extraction.page import Box
from plainlab.analysis.extraction.parsing.layout.cells import (
    Cell,
    join_cells,
    measure_overlap,
    measure_pitch,
    merge_boxes,
)
from plainlab.analysis.extraction.parsing.layout.columns import Column, Columns, Role
from plainlab.analysis.extraction.parsing.layout.lines import Line, Token
from plainlab.analysis.extraction.parsing.syntax.conditions import parse_condition
from plainlab.analysis.extraction.parsing.syntax.dates import find_dates
from plainlab.analysis.extraction.parsing.syntax.names import is_condition, is_known_name
from plainlab.analysis.extraction.parsing.syntax.text import count_words, has_digit
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind
from plainlab.analysis.extraction.parsing.vocabulary import find_terms, match_whole, remove_terms
from plainlab.catalog.units import parse_unit

MAX_HEADING_WORD_COUNT = 7
MAX_CELLS_PER_HEADING = 3
MIN_CELLS_PER_UNKNOWN_WORD = 2
MIN_RUN_IN_HEADING_COUNT = 3
MAX_WRAP_PITCH = 1.6
MIN_DATED_COLUMN_COUNT = 2
DATED_ROW_SEARCH_COUNT = 12
_HEADING_UNIT = re.compile(r"(?:^|(?<=\w) ?[(\[]|, )([^\s(\[]*[/%][^\s)\]]*)[)\]]?$")
_MAIN_CATEGORIES = {"name", "result", "unit", "unit_result", "range", "target", "previous", "normal", "abnormal"}
_RESULT_LIKE_CATEGORIES = {"unit_result", "tier", "normal", "abnormal", "low", "high"}
_ROLES_BESIDE_RESULT = {"normal": Role.RANGE, "abnormal": Role.FLAG}
_SPLIT_RESULT_CATEGORIES = ("low", "high", "normal", "abnormal")


@dataclass(frozen=True, slots=True)
class Heading:
    category: str
    box: Box
    printed_date: date | None = None
    label: str = ""
    unit: Cell | None = None


def read_header(lines: Sequence[Line], index: int, is_day_first: bool) -> Columns | None:
    """Return the columns if `lines[index]` is a table's header, or a line of dates over result columns."""
    line = lines[index]
    if len(line.cells) == 1 and match_whole("columns", line.text) is None:
        return None
    if _has_results(line) and not _has_titled_headings(line):
        return None
    dated_headings = _find_dated_headings(line, is_day_first)
    headings_by_cell = [_find_headings(cell) for cell in line.cells]
    headings = [heading for cell_headings in headings_by_cell for heading in cell_headings]
    categories = {heading.category for heading in headings}
    if categories <= _RESULT_LIKE_CATEGORIES and not dated_headings and is_known_name(line.cells[0].text):
        # "Glucose | Normal | mg/dL" is a row.
        return None
    worded_cells = [cell for cell, found in zip(line.cells, headings_by_cell, strict=True) if found]
    if line.text[0].isupper() and worded_cells and all(cell.text[0].islower() for cell in worded_cells):
        # The wrapped ends of a row's cells, such as "CKD-EPI | min/1.73m2 | value".
        return None
    heading_cell_count = sum(map(bool, headings_by_cell)) + len(dated_headings)
    # One cell such as "Test results" is a title.
    is_title = heading_cell_count == 1 and len(categories) < MIN_RUN_IN_HEADING_COUNT
    is_mostly_headings = MAX_CELLS_PER_HEADING * heading_cell_count >= len(line.cells) and not is_title
    # A sub-table may name its first columns freely, but its header still ends the columns above it.
    is_sub_header = "range" in categories and heading_cell_count >= 2 and len(line.cells) > heading_cell_count
    if (len(categories & _MAIN_CATEGORIES) >= 2 or (is_sub_header and not has_digit(line.text))) and is_mostly_headings:
        for neighbour in lines[max(0, index - 1) : index + 2]:
            if neighbour is not line and is_header_wrap(neighbour, line):
                headings = _merge_wrapped(headings, neighbour, line)
                dated_headings += _find_dated_headings(neighbour, is_day_first)
        return _assign_roles(headings, dated_headings)
    if _has_dated_rows(dated_headings, lines[index + 1 : index + DATED_ROW_SEARCH_COUNT]):
        return _assign_roles([heading for heading in headings if heading.category != "other"], dated_headings)
    return None


def _find_headings(cell: Cell) -> list[Heading]:
    """A heading can be or end in a unit, as in "Result (mg/dL)", and can name a tier, as in "Borderline"."""
    unit = _find_heading_unit(cell)
    if unit and unit.text == cell.text:
        return [Heading("unit_result", cell.box, unit=unit)]
    headings = _find_worded_headings(cell.slice(0, cell.text.rindex(unit.text)) if unit else cell)
    is_tier = match_whole("tiers", cell.text) is not None
    if is_tier and not headings:
        return [Heading("tier", cell.box, label=cell.text)]
    if len(headings) == 1 and (unit or is_tier):
        return [replace(headings[0], box=cell.box, unit=unit, label=cell.text if is_tier else headings[0].label)]
    return headings


def _find_heading_unit(cell: Cell) -> Cell | None:
    match = _HEADING_UNIT.search(cell.text)
    return cell.slice(*match.span(1)) if match and parse_unit(match[1]) else None


def _find_worded_headings(cell: Cell) -> list[Heading]:
    terms = find_terms("columns", cell.text)
    word_count = count_words(cell.text)
    if word_count <= MAX_HEADING_WORD_COUNT and _names_sex(remove_terms("columns", cell.text)):
        return [Heading("range", cell.box, label=cell.text)]
    if not terms or count_words(remove_terms("columns", cell.text)) > min(2 * len(terms), MAX_HEADING_WORD_COUNT // 2):
        return []
    categories = {term.category for term in terms}
    for category in ("previous", "target"):
        if category in categories:
            return [Heading(category, cell.box)]
    if len(categories) == 1 or (word_count <= MAX_HEADING_WORD_COUNT and not categories <= {"flag", *_MAIN_CATEGORIES}):
        return [Heading("range" if "range" in categories else terms[0].category, cell.box)]
    return [Heading(term.category, cell.slice(term.start, term.end).box) for term in terms]


def _names_sex(text: str) -> bool:
    return not has_digit(text) and is_condition(text) and parse_condition(text).sex is not None


def _find_dated_headings(line: Line, is_day_first: bool) -> list[Heading]:
    """A date after a label such as "Reported:" is a form field."""
    return [
        Heading("date", _get_date_extent(token), find_dates(token.text)[0].resolve(is_day_first))
        for token in line.tokens
        if token.kind is Kind.DATE and find_dates(token.text) and ":" not in token.cell.text[: token.start]
    ]


def _get_date_extent(token: Token) -> Box:
    """Values align with the whole of "Collected 03/09/2025", unless the cell holds several dates."""
    return token.cell.box if len(find_dates(token.cell.text)) == 1 else token.box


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
    unknown_count = sum(not _is_heading_text(cell.text) for cell in line.cells)
    return is_close and MIN_CELLS_PER_UNKNOWN_WORD * unknown_count < len(line.cells)


def _is_heading_text(text: str) -> bool:
    is_unit = "/" in text and parse_unit(text) is not None
    return is_unit or not count_words(text) or match_whole("columns", text) is not None or _names_sex(text)


def _find_wrapped_phrase(cell: Cell, header: Line) -> Heading | None:
    """Return the heading that `cell` forms with the header's cell above or below it, such as "Out of | range"."""
    for other in header.cells:
        text = join_cells(sorted((cell, other), key=lambda part: part.box.top)).text
        terms = find_terms("columns", text) if measure_overlap(cell.box, other.box) > 0 else ()
        if len(terms) == 1 and match_whole("columns", text):
            return Heading(terms[0].category, merge_boxes([cell.box, other.box]))
    return None


def _merge_wrapped(headings: list[Heading], line: Line, header: Line) -> list[Heading]:
    """Add the headings of a wrapped header line. "Previous" or "Reference" changes what "value" under it means."""
    additions = []
    for cell in line.cells:
        if phrase := _find_wrapped_phrase(cell, header):
            headings = [*(heading for heading in headings if measure_overlap(heading.box, phrase.box) <= 0), phrase]
        else:
            additions += _find_headings(cell)
    for addition in additions:
        stacked = [heading for heading in headings if measure_overlap(heading.box, addition.box) > 0]
        if addition.category in ("previous", "low", "high") or (addition.category == "range" and len(stacked) == 1):
            headings = [heading for heading in headings if heading not in stacked or heading.category == "previous"]
            stacked = []
        if addition.category == "unit_result":
            headings = [replace(h, unit=addition.unit) if h in stacked else h for h in headings]
        elif not stacked:
            headings = [*headings, addition]
    return headings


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
