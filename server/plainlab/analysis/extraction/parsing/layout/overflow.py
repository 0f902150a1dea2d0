"""Separates two cells that touch because the text of the first fills its column."""

from plainlab.analysis.extraction.parsing.layout.cells import Cell, build_cell
from plainlab.analysis.extraction.parsing.layout.columns import Columns, Role
from plainlab.analysis.extraction.parsing.layout.lines import Line

MIN_CELL_COUNT = 3
# In points. The cells of a left-aligned column start at exactly the same position.
MAX_EDGE_OFFSET = 0.1


def split_at_column_edges(line: Line, columns: Columns) -> Line:
    if line.page.is_ocr or len(line.cells) < MIN_CELL_COUNT:
        return line
    edges = [column.box.left for column in columns.inferred if column.role in (Role.UNIT, Role.RANGE)]
    cells = tuple(part for cell in line.cells for part in _split_cell(cell, edges, columns))
    return line if len(cells) == len(line.cells) else Line(line.page, cells)


def _split_cell(cell: Cell, edges: list[float], columns: Columns) -> tuple[Cell, ...]:
    for index, word in enumerate(cell.words[1:], start=1):
        is_at_edge = any(abs(word.box.left - edge) <= MAX_EDGE_OFFSET for edge in edges)
        if is_at_edge and columns.get_role(cell.words[0].box) in (Role.FLAG, Role.OTHER):
            return build_cell(cell.words[:index]), build_cell(cell.words[index:])
    return (cell,)
