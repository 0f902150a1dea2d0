"""Splits running text such as "Sodium 140 mmol/L, potassium 4.1 mmol/L" into one line for each result."""

import re
from collections.abc import Iterator
from dataclasses import replace
from itertools import pairwise, zip_longest

from plainlab.analysis.extraction.page import Word
from plainlab.analysis.extraction.parsing.layout.cells import Cell, build_cell, measure_pitch, put_on_one_line
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.names import is_known_name
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind, scan_text

MIN_ITEM_COUNT = 2
# In heights of the text.
MAX_PARAGRAPH_PITCH = 2
# A line that is narrower than this share of the first one ends its paragraph.
MIN_WRAPPED_WIDTH_RATIO = 0.7
_NUMBER_KINDS = (Kind.NUMBER, Kind.LIMIT)
_VALUE_KINDS = (Kind.NUMBER, Kind.QUALITATIVE, *RANGE_KINDS)
_NUMBER_START = re.compile(r"[<>]?\d")
_BROKEN_WORD = re.compile(r"(?:/|[^\W\d]-)$")
_SEPARATOR = re.compile(r"[,;] ")


def split_enumerations(lines: list[Line]) -> list[Line]:
    return [line for paragraph in _group_paragraphs(lines) for line in _split_paragraph(paragraph)]


def _group_paragraphs(lines: list[Line]) -> Iterator[list[Line]]:
    start = 0
    for index, (line, next_line) in enumerate(pairwise(lines), start=1):
        is_short = line.box.width < MIN_WRAPPED_WIDTH_RATIO * lines[start].box.width
        if is_short or not _is_continued(line, next_line):
            yield lines[start:index]
            start = index
    yield lines[start:]


def _may_list_results(line: Line) -> bool:
    if len(line.cells) > 1:
        return False
    return bool(_SEPARATOR.search(line.text)) or sum(token.kind is Kind.UNIT for token in line.tokens) >= MIN_ITEM_COUNT


def _is_continued(line: Line, next_line: Line) -> bool:
    if len(next_line.cells) > 1 or not _may_list_results(line):
        return False
    is_list = line.text.startswith("- ") and next_line.text.startswith("- ")
    if is_list or line.text.endswith(".") or measure_pitch(line.box, next_line.box) > MAX_PARAGRAPH_PITCH:
        return False
    tail, head = _SEPARATOR.split(f"{line.text} ")[-1], _SEPARATOR.split(next_line.text)[0]
    # A result that opens a line is complete, unless the line above ends with the start of its name.
    return not (tail and _is_result(head)) or (not _is_result(tail) and _is_result(tail + head))


def _split_paragraph(lines: list[Line]) -> list[Line]:
    """Return `lines` unchanged unless they list several results."""
    if not lines or not _may_list_results(lines[0]):
        return [part for line in lines for part in _split_named_values(line)]
    if sum(token.kind in _VALUE_KINDS for line in lines for token in line.tokens) < MIN_ITEM_COUNT:
        return lines
    items = [
        part for item in _split_items(lines) for piece in _split_unseparated(item) for part in _split_lead_in(piece)
    ]
    if sum(_is_result(item.text) for item in items) < MIN_ITEM_COUNT:
        return lines
    return [Line(lines[0].page, (item,)) for item in items]


def _split_named_values(line: Line) -> list[Line]:
    """Give each cell of "Density: 1022. | pH: 5.5." a line."""
    if len(line.cells) < MIN_ITEM_COUNT or not all(
        ": " in cell.text and _is_result(cell.text) for cell in line.cells[:MIN_ITEM_COUNT]
    ):
        return [line]
    return [Line(line.page, (cell.slice(0, len(cell.text.rstrip(".,;"))),)) for cell in line.cells]


def _join_lines(lines: list[Line]) -> list[Word]:
    """Return the words of a paragraph, with a word that breaks after a slash or a hyphen rejoined."""
    words: list[Word] = []
    for line in lines:
        first, *others = line.cells[0].words
        if words and _BROKEN_WORD.search(words[-1].text):
            first = replace(first, text=words.pop().text + first.text)
        words += [first, *others]
    return words


def _split_items(lines: list[Line]) -> Iterator[Cell]:
    """Cut at each comma or semicolon that ends a word outside brackets."""
    words = _join_lines(lines)
    item_words: list[Word] = []
    bracket_depth = 0
    for word in words:
        bracket_depth += sum(map(word.text.count, "([")) - sum(map(word.text.count, ")]"))
        is_end = word is words[-1] or (bracket_depth <= 0 and word.text.endswith((",", ";")))
        item_words.append(replace(word, text=word.text.rstrip(",;.") or word.text) if is_end else word)
        if is_end:
            number_index = next((i for i, w in enumerate(item_words) if i and _NUMBER_START.match(w.text)), 0)
            yield build_cell(put_on_one_line(item_words, number_index))
            item_words, bracket_depth = [], 0


def _split_unseparated(item: Cell) -> Iterator[Cell]:
    """Cut after a unit that another result follows, since OCR loses commas."""
    start = 0
    for number, unit in pairwise(scan_text(item.text)):
        rest = item.text[unit.end :].lstrip()
        if (number.kind, unit.kind) == (Kind.NUMBER, Kind.UNIT) and rest[:1].isalpha() and _is_result(rest):
            yield item.slice(start, unit.end)
            start = len(item.text) - len(rest)
    yield item.slice(start, len(item.text))


def _split_lead_in(item: Cell) -> tuple[Cell, ...]:
    """In "Blood count: Hb 13.5 g/dL" the lead-in is the heading of the results."""
    for match in re.finditer(r": ", item.text):
        if _is_result(item.text[match.end() :]):
            return item.slice(0, match.start()), item.slice(match.end(), len(item.text))
    return (item,)


def _is_result(text: str) -> bool:
    """Tell whether `text` is a known name and a number with its unit or range, or a name, a dash and any value."""
    spans = [span for span in scan_text(text) if span.kind not in (Kind.FLAG, Kind.PUNCTUATION)]
    for span, following in zip_longest(spans, spans[1:]):
        is_measured = (
            span.kind in _NUMBER_KINDS and following is not None and following.kind in (Kind.UNIT, *RANGE_KINDS)
        )
        is_announced = span.kind in _VALUE_KINDS and text[: span.start].endswith((" - ", " – ", " — ", ": "))
        if (is_measured or is_announced) and is_known_name(text[: span.start].partition(" [")[0]):
            return True
    return False
