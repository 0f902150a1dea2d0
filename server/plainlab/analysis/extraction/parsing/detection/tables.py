"""Splits the lines into tables and reads each table twice: to learn its columns, then to read its rows."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field, replace
from itertools import islice, pairwise

from plainlab.analysis.extraction.parsing.detection.evidence import is_certain
from plainlab.analysis.extraction.parsing.detection.layout_changes import find_foreign_sections
from plainlab.analysis.extraction.parsing.detection.results import Result, read_results
from plainlab.analysis.extraction.parsing.layout.cells import join_cells, merge_overlapping
from plainlab.analysis.extraction.parsing.layout.columns import RANGE_ROLES, Columns, Role, infer_column
from plainlab.analysis.extraction.parsing.layout.headers import is_header_wrap, read_header
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.layout.overflow import split_at_column_edges
from plainlab.analysis.extraction.parsing.syntax.names import is_known_name
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind

# A header follows its line of dates within this many lines.
MAX_HEADER_LINE_COUNT = 4
MIN_UNIT_SHARE = 0.4
MAX_SAMPLE_COUNT = 10
SAMPLE_STRIDE = 3


@dataclass(slots=True)
class Table:
    """The lines of one page under one header. A page's first table has the previous page's header, or none."""

    columns: Columns
    has_header: bool
    lines: list[Line] = field(default_factory=list)


def split_tables(regions: Sequence[Sequence[Line]], is_day_first: bool) -> list[Table]:
    """`regions` are the pages and panes in reading order. An empty one separates a pane from the page before it."""
    tables = [Table(Columns(), has_header=False)]
    for previous_lines, lines in pairwise([(), *regions]):
        # Two photos of one report do not share their coordinates.
        is_next_page = bool(previous_lines and lines) and lines[0].page is not previous_lines[0].page
        is_continued = is_next_page and not lines[0].page.is_ocr
        tables.append(Table(tables[-1].columns if is_continued else Columns(), has_header=False))
        for index, line in enumerate(lines):
            table = tables[-1]
            # The header above has already taken in its second line.
            is_second_line = table.has_header and not table.lines and is_header_wrap(line, lines[index - 1])
            if is_second_line and table.columns.has_role(Role.NAME):
                continue
            if columns := read_header(lines, index, is_day_first):
                tables.append(Table(_keep_dated_columns(table, columns), has_header=True))
            else:
                table.lines.append(line)
    return [part for table in tables for part in _split_at_layout_changes(table)]


def _split_at_layout_changes(table: Table) -> list[Table]:
    """Return the table with its columns learned, in several parts if some of its rows have other columns."""
    learned = _learn_columns(table)
    sections = find_foreign_sections(table.lines, learned.columns)
    if not sections:
        return [learned]
    edges = sorted({0, len(table.lines), *(edge for section in sections for edge in (section.start, section.stop))})
    parts = []
    for start, stop in pairwise(edges):
        has_header = table.has_header and start == 0
        is_foreign = range(start, stop) in sections and not (has_header and learned.columns.has_role(Role.RESULT))
        parts.append(Table(Columns() if is_foreign else table.columns, has_header, table.lines[start:stop]))
    return [_learn_columns(part) for part in parts]


def _learn_columns(table: Table) -> Table:
    columns = _infer_columns(replace(table, columns=_align_result_columns(table)))
    return Table(columns, table.has_header, [split_at_column_edges(line, columns) for line in table.lines])


def _keep_dated_columns(previous: Table, columns: Columns) -> Columns:
    """Combine a line of dates with the header printed a few lines below it."""
    is_adjacent = previous.has_header and len(previous.lines) < MAX_HEADER_LINE_COUNT
    if not (is_adjacent and previous.columns.result_date and columns.result_date is None):
        return columns
    result_boxes = [column.box for column in columns.printed if column.role is Role.RESULT]
    if result_boxes and all(previous.columns.get_role(box) not in (Role.RESULT, Role.PREVIOUS) for box in result_boxes):
        # The dates are fields of the letterhead.
        return columns
    headings = [column for column in columns.printed if column.role not in (Role.RESULT, Role.PREVIOUS)]
    return replace(previous.columns, printed=(*previous.columns.printed, *headings))


def _align_result_columns(table: Table) -> Columns:
    """Pair the current and previous results' headings with the columns of numbers by order, not by nearness.

    A value at the far end of a wide column can be nearer to the next heading than to its own.
    """
    columns = table.columns
    headings = sorted((c for c in columns.printed if c.role in (Role.RESULT, Role.PREVIOUS)), key=lambda c: c.box.left)
    if not columns.has_role(Role.PREVIOUS):
        return columns
    boxes = [
        token.box
        for line in table.lines
        for token in line.tokens
        if token.kind is Kind.NUMBER and token.start == 0 and token.cell is not line.cells[0]
        if columns.get_role(token.box) in (None, Role.RESULT, Role.PREVIOUS) and is_known_name(line.cells[0].text)
    ]
    extents = merge_overlapping(boxes)
    if len(extents) != len(headings):
        return columns
    aligned = [replace(heading, box=extent) for heading, extent in zip(headings, extents, strict=True)]
    return replace(columns, printed=(*aligned, *(column for column in columns.printed if column not in headings)))


def _infer_columns(table: Table) -> Columns:
    results = list(islice(_read_certain_results(table), MAX_SAMPLE_COUNT))
    # Single-cell lines such as "Iron: 7 umol/L (10 - 30)" align only by coincidence.
    detached = [result for result in results if result.is_detached and len(result.line.cells) > 1]
    boxes_by_role = {
        Role.NAME: [result.name.box for result in detached if result.name],
        Role.RESULT: [result.value.box for result in detached],
        Role.UNIT: [result.unit.box for result in detached if result.unit and _has_unit_cell(result)],
        Role.RANGE: [join_cells(result.references).box for result in detached if result.references],
    }
    if sum(column.role in RANGE_ROLES for column in table.columns.printed) > 1:
        del boxes_by_role[Role.RANGE]
    # A few units that stand alone in the range column do not make a unit column.
    if MIN_UNIT_SHARE * len(boxes_by_role.get(Role.RANGE, ())) > len(boxes_by_role[Role.UNIT]):
        del boxes_by_role[Role.UNIT]
    if 2 * len(detached) <= len(results):
        return replace(table.columns, inferred=(), has_inline_units=False)
    return replace(
        table.columns,
        inferred=tuple(filter(None, (infer_column(role, boxes) for role, boxes in boxes_by_role.items()))),
        has_inline_units=2 * sum(map(_has_inline_unit, detached)) > len(detached),
    )


def _read_certain_results(table: Table) -> Iterator[Result]:
    """Read every third line first, so that a limited sample covers the whole table."""
    for offset in range(SAMPLE_STRIDE):
        for line in table.lines[offset::SAMPLE_STRIDE]:
            has_number = any(token.kind is Kind.NUMBER for token in line.tokens)
            results = read_results(line, table.columns) if has_number else []
            if results and is_certain(results[0]):
                yield results[0]


def _has_inline_unit(result: Result) -> bool:
    unit_words = result.unit.words if result.unit else ()
    return any(
        result.value.words[0] in cell.words and word in cell.words
        for cell in result.line.cells
        for word in unit_words[:1]
    )


def _has_unit_cell(result: Result) -> bool:
    """Tell whether the unit is neither part of the range nor taken from the header."""
    unit = result.unit
    if unit is None or unit is result.columns.get_unit(result.value.box):
        return False
    return not any(part.box.left <= unit.box.center_x <= part.box.right for part in result.references)
