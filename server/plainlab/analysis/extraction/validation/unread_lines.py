"""Finds the lines that look like a result and gave no row."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import zip_longest

from plainlab.analysis.extraction.page import Page
from plainlab.analysis.extraction.parsing.assembly.rows import ParsedRow, build_region
from plainlab.analysis.extraction.parsing.detection.tables import Table
from plainlab.analysis.extraction.parsing.detection.values import is_labelled_value, is_named_value
from plainlab.analysis.extraction.parsing.layout.cells import Cell, measure_pitch
from plainlab.analysis.extraction.parsing.layout.columns import RANGE_ROLES, Columns, Role
from plainlab.analysis.extraction.parsing.layout.lines import Line, Token
from plainlab.analysis.extraction.parsing.layout.transposed import find_value_line
from plainlab.analysis.extraction.parsing.syntax.names import find_analyte_code, is_known_name, is_label, is_range_label
from plainlab.analysis.extraction.parsing.syntax.numbers import is_identifier
from plainlab.analysis.extraction.parsing.syntax.text import LETTER, count_words, has_digit
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind, is_quantity
from plainlab.analysis.extraction.parsing.vocabulary import find_category, find_terms, match_start, match_whole
from plainlab.analysis.printed import UnreadLine

MAX_VALUE_WORD_COUNT = 3
MAX_NAME_WORD_COUNT = 10
MAX_WORDED_CELL_COUNT = 3
NEARBY_LINE_COUNT = 3
# In heights of the text. The axis labels of a chart are further from its title.
MAX_VALUE_PITCH = 3
_ROW_PREFIX = re.compile(r"\d{1,3}[.)]?|\W{1,2}|\w")
_NAME = re.compile(rf"(?![(\[]).*{LETTER}{{2}}")


def find_unread_lines(tables: Sequence[Table], rows: Sequence[ParsedRow]) -> tuple[UnreadLine, ...]:
    read_lines = {parsed.result.line for parsed in rows}
    used_words = {id(w) for parsed in rows for cell in parsed.name_parts + parsed.reference.cells for w in cell.words}
    # Where most names stand above their values, a name on its own is a card whose value was not read.
    has_cards = 2 * sum(parsed.name_parts[0].box.bottom < parsed.result.value.box.top for parsed in rows) > len(rows)
    read_codes = {find_analyte_code(parsed.row.printed_name, parsed.is_ocr) for parsed in rows}
    unused_lines = {
        line for table in tables for line in table.lines if line not in read_lines and not _is_used(line, used_words)
    }
    # Under dated columns that gave no row at all, the header was probably misread.
    if not any(parsed.result.columns.result_date for parsed in rows):
        tables = [replace(table, columns=Columns()) if table.columns.result_date else table for table in tables]
    return tuple(
        UnreadLine(line.text, build_region(line.page, line.box))
        for table in tables
        for line, next_line in zip_longest(table.lines, table.lines[1:])
        if line in unused_lines
        and (
            _looks_like_result(line, table.columns, has_cards)
            or (next_line in unused_lines and _is_name_above_value(line, next_line))
            or (has_cards and (_is_unread_value(line) or _is_unread_title(line, read_codes)))
            or _is_unaccounted_test(line, table, unused_lines, read_codes)
            or find_value_line(table.lines, table.lines.index(line)) is not None
            or (_is_between_rows(line, table, read_lines) and _has_cell_in_result_column(line, table.columns))
        )
    )


def find_illegible_pages(pages: Sequence[Page]) -> tuple[UnreadLine, ...]:
    """One blurred photo among several must reach Review, since its results are missing."""
    return tuple(
        UnreadLine("", build_region(page, page.illegible_boxes[0]))
        for page in pages
        if page.illegible_boxes and not page.words
    )


def _is_used(line: Line, used_words: set[int]) -> bool:
    """A line that gave a row its range can open with a description, but not with another test."""
    used_cells = [cell for cell in line.cells if id(cell.words[0]) in used_words]
    return bool(used_cells) and (
        used_cells[0] is line.cells[0] or not is_known_name(line.cells[0].text, line.page.is_ocr)
    )


def _looks_like_result(line: Line, columns: Columns, has_cards: bool) -> bool:
    is_plain_text = len(line.tokens) == 1 and not line.page.is_ocr
    if is_plain_text or _reports_missing_result(line) or _is_guideline(line):
        return False
    if is_named_value(line) or is_labelled_value(line):
        return True
    if line.tokens[0].kind is Kind.NUMBER and columns.get_role(line.cells[0].box) is Role.RESULT:
        return any(token.kind in RANGE_KINDS and token.start == 0 for token in line.tokens[1:])
    name = _find_name(line)
    return name is not None and _has_result_evidence(line, name, columns, has_cards)


def _has_result_evidence(line: Line, name: Cell, columns: Columns, has_cards: bool) -> bool:
    tokens = [token for token in line.tokens if token.box.left > name.box.right]
    is_known = is_known_name(name.text, line.page.is_ocr)
    kinds = {token.kind for token in tokens}
    if kinds == {Kind.TEXT, Kind.DATE} and any(_is_date_in_range_column(token, columns) for token in tokens):
        # A row of a table of specimens, such as "Blood | Venipuncture | 01/13/2023".
        return False
    if sum(token.kind is Kind.QUALITATIVE and token.is_whole_cell for token in tokens) == 2:
        # A worded result and its expectation.
        return columns.has_role(Role.RANGE) and not columns.has_role(Role.PREVIOUS)
    evidence_count = is_known + (Kind.UNIT in kinds) + (not kinds.isdisjoint(RANGE_KINDS))
    if any(_can_be_value(token, columns) for token in tokens):
        if not is_known and match_start("labels", line.cells[-1].text) == "field":
            # A footer, which ends with "Page 1 of 2".
            return False
        return evidence_count >= 1 if has_digit(line.text) else is_known and len(line.cells) <= MAX_WORDED_CELL_COUNT
    if is_known and any(_is_stray_value(token, columns) for token in tokens):
        return True
    # In a text layer an empty result cell is empty; OCR may have missed what was there.
    is_value_illegible = any(columns.get_role(box) is Role.RESULT for box in line.list_illegible_boxes())
    return line.page.is_ocr and (evidence_count >= 2 or (is_known and (has_cards or is_value_illegible)))


def _is_unaccounted_test(line: Line, table: Table, unused_lines: set[Line], read_codes: set[str | None]) -> bool:
    """Tell whether a known test gave no row although a value that no row took is level with its name."""
    index = table.lines.index(line)
    level_lines = [
        other
        for other in table.lines[max(0, index - 1) : index + 2]
        if other in unused_lines and measure_pitch(other.cells[0].box, line.cells[0].box) < 1
    ]
    has_value = any(
        token.kind in (Kind.NUMBER, Kind.QUALITATIVE) and token.is_whole_cell
        for other in level_lines
        for token in other.tokens
        if table.columns.get_role(token.box) not in (*RANGE_ROLES, Role.OTHER)
        and not table.columns.is_previous(token.box)
    )
    if not has_value or _reports_missing_result(line):
        return False
    name = line.cells[1] if len(line.cells) > 1 and not count_words(line.cells[0].text) else line.cells[0]
    return find_analyte_code(name.text, line.page.is_ocr) not in {None, *read_codes}


def _is_unread_value(line: Line) -> bool:
    """A page number such as "1/1" also scans as a quantity, but has no space."""
    return " " in line.text and is_quantity(line.text)


def _is_unread_title(line: Line, read_codes: set[str | None]) -> bool:
    """A title that is left over shows that its card was not read, or that the cards took each other's titles."""
    is_title = len(line.cells) == 1 and not find_terms("specimens", line.text)
    return is_title and find_analyte_code(line.text, line.page.is_ocr) not in {None, *read_codes}


def _is_between_rows(line: Line, table: Table, read_lines: set[Line]) -> bool:
    index = table.lines.index(line)
    above, below = table.lines[max(0, index - NEARBY_LINE_COUNT) : index], table.lines[index:][: NEARBY_LINE_COUNT + 1]
    return not read_lines.isdisjoint(above) and not read_lines.isdisjoint(below)


def _has_cell_in_result_column(line: Line, columns: Columns) -> bool:
    """Tell whether a number, or a word such as "negative" beside a name, stands where the table has its results."""
    kinds = (Kind.NUMBER, Kind.QUALITATIVE) if _find_name(line) and len(line.cells) > 1 else (Kind.NUMBER,)
    tokens = [token for token in line.tokens if token.kind in kinds and token.is_whole_cell]
    return len(tokens) == 1 and columns.get_value_role(tokens[0].box) is Role.RESULT


def _is_name_above_value(line: Line, next_line: Line) -> bool:
    """Tell whether `line` ends with a known name and `next_line` has a cell that is a number with its unit."""
    name = line.cells[-1]
    cells = (cell for cell in next_line.cells if measure_pitch(cell.box, name.box) <= MAX_VALUE_PITCH)
    has_value = any(is_quantity(cell.text) and cell.text[0].isdecimal() for cell in cells)
    return has_value and is_known_name(name.text, line.page.is_ocr)


def _find_name(line: Line) -> Cell | None:
    """Return the first cell besides a row number or a mark, unless it opens a note, a form field or a range."""
    has_prefix = len(line.cells) > 1 and _ROW_PREFIX.fullmatch(line.cells[0].text)
    cell = line.cells[1 if has_prefix else 0]
    is_name = (
        _NAME.match(cell.text) and len(cell.words) <= MAX_NAME_WORD_COUNT and line.tokens[0].kind not in RANGE_KINDS
    )
    is_other = is_label(cell.text) or is_range_label(cell.text) or match_whole("labels", cell.text) == "legend"
    return cell if is_name and not is_other else None


def _reports_missing_result(line: Line) -> bool:
    return find_category("qualitative", line.text) == "missing"


def _is_guideline(line: Line) -> bool:
    """Tell whether the line is a row of a table of thresholds, such as "LDL | <100 | 100-129 | 130-159"."""
    return sum(token.kind in RANGE_KINDS and token.is_whole_cell for token in line.tokens) > 1


def _is_date_in_range_column(token: Token, columns: Columns) -> bool:
    return token.kind is Kind.DATE and columns.get_role(token.box) is Role.RANGE


def _is_stray_value(token: Token, columns: Columns) -> bool:
    """Tell whether a value opens a cell where the table has neither earlier results nor bounds nor codes."""
    is_value = token.kind in (Kind.NUMBER, Kind.QUALITATIVE) or is_quantity(token.cell.text)
    is_short = token.start == 0 and len(token.cell.words) <= MAX_VALUE_WORD_COUNT
    return (
        is_value
        and is_short
        and not columns.has_role(Role.PREVIOUS)
        and columns.get_role(token.box) in (None, Role.UNIT, Role.FLAG)
    )


def _can_be_value(token: Token, columns: Columns) -> bool:
    if token.kind in RANGE_KINDS or len(token.cell.words) > MAX_VALUE_WORD_COUNT or is_identifier(token.text):
        return False
    return columns.get_role(token.box) is Role.RESULT and not is_known_name(token.cell.text)
