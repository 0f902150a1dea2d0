"""Finds the lines that look like a result and gave no row."""

import re
from collections.abc import Sequence

from plainlab.analysis.extraction.page import Page
from plainlab.analysis.extraction.parsing.assembly.rows import ParsedRow, build_region
from plainlab.analysis.extraction.parsing.detection.tables import Table
from plainlab.analysis.extraction.parsing.layout.columns import Columns, Role
from plainlab.analysis.extraction.parsing.layout.lines import Line, Token
from plainlab.analysis.extraction.parsing.syntax.names import is_known_name, is_label, is_range_label
from plainlab.analysis.extraction.parsing.syntax.text import LETTER, has_digit
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind
from plainlab.analysis.extraction.parsing.vocabulary import find_category
from plainlab.analysis.printed import UnreadLine

MAX_VALUE_WORD_COUNT = 3


def find_unread_lines(tables: Sequence[Table], rows: Sequence[ParsedRow]) -> tuple[UnreadLine, ...]:
    read_lines = {parsed.result.line for parsed in rows}
    used_words = {id(w) for parsed in rows for cell in parsed.name_parts + parsed.reference.cells for w in cell.words}
    # Where most names stand above their values, a name on its own is a card whose value was not read.
    has_cards = 2 * sum(parsed.name_parts[0].box.bottom < parsed.result.value.box.top for parsed in rows) > len(rows)
    return tuple(
        UnreadLine(line.text, build_region(line.page, line.box))
        for table in tables
        for line in table.lines
        if line not in read_lines
        and id(line.cells[0].words[0]) not in used_words
        and (_looks_like_result(line, table.columns) or _has_lost_value(line, table.columns, has_cards))
    )


def find_illegible_pages(pages: Sequence[Page]) -> tuple[UnreadLine, ...]:
    """One blurred photo among several must reach Review, since its results are missing."""
    return tuple(
        UnreadLine("", build_region(page, page.illegible_boxes[0]))
        for page in pages
        if page.illegible_boxes and not page.words
    )


def _looks_like_result(line: Line, columns: Columns) -> bool:
    name = line.cells[0].text
    if columns.get_role(line.cells[0].box) is Role.RESULT and line.tokens[0].kind is Kind.NUMBER:
        return any(
            token.kind in RANGE_KINDS and token.cell is not line.cells[0] and token.start == 0 for token in line.tokens
        )
    if (
        len(line.cells) == 1
        or not re.search(rf"{LETTER}{{2}}", name)
        or name[0] in "(["
        or is_label(name)
        or is_range_label(name)
    ):
        return False
    if line.tokens[0].kind in RANGE_KINDS or _is_guideline(line):
        return False
    tokens = [token for token in line.tokens if token.cell is not line.cells[0]]
    if find_category("qualitative", line.text) == "missing":
        return False
    kinds = {token.kind for token in tokens}
    has_value = any(_can_be_value(token, columns) for token in tokens) and (line.page.is_ocr or has_digit(line.text))
    has_range = not kinds.isdisjoint(RANGE_KINDS)
    evidence_count = is_known_name(name, line.page.is_ocr) + has_range + (Kind.UNIT in kinds)
    # In a text layer an empty result cell is empty; OCR may have missed what was there.
    has_value = has_value and (evidence_count > 1 or has_digit(line.text) or is_known_name(name, line.page.is_ocr))
    return (has_value and evidence_count >= 1) or (line.page.is_ocr and evidence_count >= 2)


def _has_lost_value(line: Line, columns: Columns, has_cards: bool) -> bool:
    if not line.page.is_ocr or not is_known_name(line.cells[0].text, is_ocr=True):
        return False
    return has_cards or any(columns.get_role(box) is Role.RESULT for box in line.list_illegible_boxes())


def _is_guideline(line: Line) -> bool:
    """Tell whether the line is a row of a table of thresholds, such as "LDL | <100 | 100-129 | 130-159"."""
    return sum(token.kind in RANGE_KINDS and token.text == token.cell.text for token in line.tokens) > 1


def _can_be_value(token: Token, columns: Columns) -> bool:
    if token.kind in RANGE_KINDS or len(token.cell.words) > MAX_VALUE_WORD_COUNT:
        return False
    return columns.get_role(token.box) is Role.RESULT and not is_known_name(token.cell.text)
