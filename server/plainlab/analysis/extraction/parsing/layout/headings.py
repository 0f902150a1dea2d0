"""Reads what the cells of a header say: a column's category, its unit, its patients or its date."""

import re
from dataclasses import dataclass, replace
from datetime import date

from plainlab.analysis.extraction.page import Box
from plainlab.analysis.extraction.parsing.layout.cells import (
    Cell,
    join_cells,
    measure_overlap,
    merge_boxes,
)
from plainlab.analysis.extraction.parsing.layout.lines import Line, Token
from plainlab.analysis.extraction.parsing.syntax.conditions import parse_condition
from plainlab.analysis.extraction.parsing.syntax.dates import find_dates
from plainlab.analysis.extraction.parsing.syntax.names import is_condition
from plainlab.analysis.extraction.parsing.syntax.text import count_words, has_digit
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind
from plainlab.analysis.extraction.parsing.vocabulary import find_terms, match_whole, remove_terms
from plainlab.catalog.units import parse_unit

MAX_HEADING_WORD_COUNT = 7
_HEADING_UNIT = re.compile(r"(?:^|(?<=\w) ?[(\[]|, )([^\s(\[]*[/%][^\s)\]]*)[)\]]?$")
MAIN_CATEGORIES = {"name", "result", "unit", "unit_result", "range", "target", "previous", "normal", "abnormal"}


@dataclass(frozen=True, slots=True)
class Heading:
    category: str
    box: Box
    printed_date: date | None = None
    label: str = ""
    unit: Cell | None = None


def find_headings(cell: Cell) -> list[Heading]:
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
    # "Upper limit" can touch "Result", but is part of the heading in "Reference low".
    bound_categories = ("low", "high") if "result" in categories and terms[-1].category == "result" else ()
    for category in ("previous", "target"):
        if category in categories:
            return [Heading(category, cell.box)]
    if len(categories) == 1 or (
        word_count <= MAX_HEADING_WORD_COUNT and not categories <= {"flag", *MAIN_CATEGORIES, *bound_categories}
    ):
        # "Code Test name" is two headings that touch.
        category = "range" if "range" in categories else "name" if terms[-1].category == "name" else terms[0].category
        return [Heading(category, cell.box)]
    return [Heading(term.category, cell.slice(term.start, term.end).box) for term in terms]


def _names_sex(text: str) -> bool:
    return not has_digit(text) and is_condition(text) and parse_condition(text).sex is not None


def find_dated_headings(line: Line, is_day_first: bool) -> list[Heading]:
    """A date after a label such as "Reported:" is a form field."""
    return [
        Heading("date", _get_date_extent(token), find_dates(token.text)[0].resolve(is_day_first))
        for token in line.tokens
        if token.kind is Kind.DATE and find_dates(token.text) and ":" not in token.cell.text[: token.start]
    ]


def _get_date_extent(token: Token) -> Box:
    """Values align with the whole of "Collected 03/09/2025", unless the cell holds several dates."""
    return token.cell.box if len(find_dates(token.cell.text)) == 1 else token.box


def is_heading_text(text: str) -> bool:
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


def merge_wrapped_headings(headings: list[Heading], line: Line, header: Line) -> list[Heading]:
    """Add the headings of a wrapped header line. "Previous" or "Reference" changes what "value" under it means."""
    additions = []
    for cell in line.cells:
        if phrase := _find_wrapped_phrase(cell, header):
            headings = [*(heading for heading in headings if measure_overlap(heading.box, phrase.box) <= 0), phrase]
        else:
            additions += find_headings(cell)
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
