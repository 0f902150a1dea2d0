"""Rewrites a table with one test in each column, as discharge letters print it, into one line for each test."""

from itertools import islice

from plainlab.analysis.extraction.parsing.layout.cells import Cell, build_cell, measure_overlap, put_on_one_line
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.names import is_known_name
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind, scan_text

MIN_COLUMN_COUNT = 3
MAX_HEADER_LINE_COUNT = 4
MAX_VALUE_HEIGHT_RATIO = 1.3


def transpose_tables(lines: list[Line]) -> list[Line]:
    """A table with several lines of values stays as it is, because each line has its own date."""
    result_lines: list[Line] = []
    index = 0
    while index < len(lines):
        value_index = find_value_line(lines, index)
        if value_index is None or any(map(_is_value_line, lines[value_index + 1 : value_index + 2])):
            result_lines.append(lines[index])
            index += 1
            continue
        range_lines = [line for line in lines[value_index + 1 : value_index + 2] if _is_range_line(line)]
        result_lines += _build_lines(lines[index:value_index], lines[value_index], range_lines)
        index = value_index + 1 + len(range_lines)
    return result_lines


def find_value_line(lines: list[Line], index: int) -> int | None:
    """Return the index of the first line of values, if `lines[index]` names a test in most of its cells."""
    cells = lines[index].cells
    if len(cells) < MIN_COLUMN_COUNT or any(token.kind in (Kind.NUMBER, *RANGE_KINDS) for token in lines[index].tokens):
        return None
    candidates = range(index + 1, min(len(lines), index + 1 + MAX_HEADER_LINE_COUNT))
    value_index = next((candidate for candidate in candidates if _is_value_line(lines[candidate])), None)
    # Cards in a row also have their titles above their values, but in large type and with more lines below.
    if value_index is None or lines[value_index].cells[-1].box.height > MAX_VALUE_HEIGHT_RATIO * cells[-1].box.height:
        return None
    known_count = sum(is_known_name(cell.text, lines[index].page.is_ocr) for cell in cells)
    return value_index if known_count >= MIN_COLUMN_COUNT and 2 * known_count > len(cells) else None


def _is_value(cell: Cell) -> bool:
    return [span.kind for span in scan_text(cell.text) if span.kind is not Kind.FLAG] == [Kind.NUMBER]


def _is_value_line(line: Line) -> bool:
    value_count = sum(map(_is_value, line.cells))
    return value_count >= MIN_COLUMN_COUNT and not is_known_name(line.cells[0].text, line.page.is_ocr)


def _is_range_line(line: Line) -> bool:
    return sum(token.kind in RANGE_KINDS for token in line.tokens) >= MIN_COLUMN_COUNT


def _build_lines(header_lines: list[Line], value_line: Line, range_lines: list[Line]) -> list[Line]:
    lines = []
    for value in filter(_is_value, value_line.cells):
        stacked = [
            cell
            for line in header_lines + range_lines
            for cell in line.cells
            if measure_overlap(cell.box, value.box) > 0
        ]
        names, others = stacked[:1], stacked[1:]
        while others and scan_text(others[0].text)[0].kind is Kind.TEXT:
            names.append(others.pop(0))
        if names:
            cells = [*names, value, *others]
            name_length = sum(len(cell.words) for cell in names)
            words = iter(put_on_one_line([word for cell in cells for word in cell.words], anchor_index=name_length))
            lengths = [name_length, *(len(cell.words) for cell in (value, *others))]
            lines.append(Line(value_line.page, tuple(build_cell(list(islice(words, length))) for length in lengths)))
    return lines
