"""Finds the name of a value that has none on its own line."""

import math
from collections.abc import Sequence

from plainlab.analysis.extraction.parsing.detection.results import Result
from plainlab.analysis.extraction.parsing.layout.cells import Cell, measure_overlap, measure_pitch
from plainlab.analysis.extraction.parsing.layout.columns import Role
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.names import is_generic_name, is_known_name, is_label, is_range_label
from plainlab.analysis.extraction.parsing.syntax.text import count_words
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind
from plainlab.analysis.extraction.parsing.vocabulary import find_terms

MAX_SEARCHED_LINE_COUNT = 5
MAX_NAME_WORD_COUNT = 12
MIN_AXIS_NUMBER_COUNT = 3
MAX_NEAREST_RATIO = 0.7
MIN_LARGE_VALUE_RATIO = 1.3
MAX_CAPTION_HEIGHT_RATIO = 0.85
# In heights of the text.
MAX_CENTRED_PITCH = 1
MAX_WRAPPED_PITCH = 2
MAX_HEADING_PITCH = 9


def find_name_line(result: Result, preceding: Sequence[Line], following: Sequence[Line]) -> Line | None:
    """Return the line whose first cell names `result`: a wrapped name's first line, a heading or a card's title."""
    if result.name is None and not _stands_alone(result, preceding):
        return None
    # The lines of the pane to the left precede the result too, but can lie lower on the page.
    higher = [line for line in preceding[-MAX_SEARCHED_LINE_COUNT:] if line.box.top < result.value.box.bottom]
    above = [line for line in reversed(higher) if _can_name(line, result)]
    below = [line for line in following if _can_name(line, result)]
    if below and result.name is None and _is_caption_below(below[0], above, result):
        return below[0]
    has_companion = result.unit is not None or bool(result.references) or result.name is not None
    rules = [
        (above, MAX_CENTRED_PITCH, False),
        (below, MAX_CENTRED_PITCH, False),
        (above, MAX_HEADING_PITCH if result.name or not result.references else MAX_WRAPPED_PITCH, True),
        (below if result.references and not result.name else [], MAX_WRAPPED_PITCH, True),
        (above if has_companion else [], MAX_HEADING_PITCH, False),
    ]
    for lines, max_pitch, must_be_known in rules:
        for line in lines:
            is_close = measure_pitch(line.cells[0].box, result.value.box) <= max_pitch
            if is_close and (not must_be_known or is_known_name(line.cells[0].text, line.page.is_ocr)):
                return line
    return None


def is_caption(result: Result, preceding: Sequence[Line]) -> bool:
    """Tell whether the name beside the value is the method or the specimen, in a column of its own or in small type."""
    if result.name is None or not preceding:
        return False
    above, name_box = preceding[-1].cells[0], result.name.box
    column = result.columns.get_inferred_box(Role.NAME)
    if column and name_box.right < column.left and measure_pitch(above.box, name_box) <= MAX_CENTRED_PITCH:
        return True
    is_smaller = name_box.height <= MAX_CAPTION_HEIGHT_RATIO * min(above.box.height, result.value.box.height)
    is_close = measure_pitch(above.box, name_box) <= MAX_WRAPPED_PITCH
    return is_smaller and is_close and not result.has_known_name and is_known_name(above.text, result.line.page.is_ocr)


def is_large(cell: Cell, title: Line) -> bool:
    """Tell whether `cell` is in the large type of a card's value."""
    return cell.box.height >= MIN_LARGE_VALUE_RATIO * title.cells[0].box.height


def _is_caption_below(line: Line, lines_above: Sequence[Line], result: Result) -> bool:
    """Tell whether a card has its title right under its value, clearly nearer than any title above."""
    title, value_box = line.cells[0], result.value.box
    distances = [value_box.center_y - other.cells[0].box.center_y for other in lines_above]
    is_nearest = title.box.center_y - value_box.center_y < MAX_NEAREST_RATIO * min(distances, default=math.inf)
    is_under = measure_overlap(title.box, value_box) > 0 and measure_pitch(title.box, value_box) <= MAX_WRAPPED_PITCH
    return is_nearest and is_under


def _stands_alone(result: Result, preceding: Sequence[Line]) -> bool:
    """Reject a range's line, the end labels of a gauge and the numbers along a chart's axis."""
    is_after_range = any(part.box.right < result.value.box.left for part in result.references + result.remainder)
    if is_after_range and result.kind is not Kind.NUMBER and not (result.is_aligned and result.references):
        return False
    if result.kind in RANGE_KINDS:
        labels = (part for part in result.remainder + result.references if not find_terms("range_labels", part.text))
        is_tier = any(count_words(part.text) for part in labels) and not result.is_aligned
        is_announced = bool(preceding) and (
            is_generic_name(preceding[-1].text) or is_large(result.value, preceding[-1])
        )
        return not is_tier and (result.is_aligned or is_announced or (result.kind is Kind.LIMIT and bool(result.unit)))
    number_count = sum(token.kind is Kind.NUMBER for token in result.line.tokens)
    is_scale = number_count >= MIN_AXIS_NUMBER_COUNT and not result.references
    return result.kind is not Kind.TEXT and not result.has_rival and not is_scale and result.is_detached


def _can_name(line: Line, result: Result) -> bool:
    cell = line.cells[0]
    # A card can have its value at the left, and its title over the range.
    is_over_range = any(abs(cell.box.left - part.box.left) < 1 for part in result.references) and is_known_name(
        cell.text
    )
    if line.page is not result.line.page or (cell.box.left > result.value.box.right and not is_over_range):
        return False
    # A line with a number of its own is a row that was not read.
    if any(token.kind is Kind.NUMBER and token.is_whole_cell for token in line.tokens[1:]):
        return False
    if is_known_name(cell.text, line.page.is_ocr):
        return True
    kinds = {token.kind for token in line.tokens if token.cell is cell}
    is_text = Kind.TEXT in kinds and kinds.isdisjoint(RANGE_KINDS)
    is_other = is_label(cell.text) or is_range_label(cell.text) or is_generic_name(cell.text) or ": " in cell.text
    return 0 < count_words(cell.text) <= MAX_NAME_WORD_COUNT and is_text and not is_other
