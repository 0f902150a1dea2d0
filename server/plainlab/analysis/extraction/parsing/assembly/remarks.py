"""Finds ranges that are printed as remarks: beside a row, under it, or between a card's title and its value."""

from collections.abc import Iterator, Sequence

from plainlab.analysis.extraction.parsing.detection.blocks import Block
from plainlab.analysis.extraction.parsing.detection.results import Result
from plainlab.analysis.extraction.parsing.layout.cells import Cell, join_cells
from plainlab.analysis.extraction.parsing.layout.columns import Role
from plainlab.analysis.extraction.parsing.syntax.names import find_analyte_code, is_condition, is_label
from plainlab.analysis.extraction.parsing.syntax.ranges import split_ranges
from plainlab.analysis.extraction.parsing.syntax.text import count_words, has_digit
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind, scan_text
from plainlab.analysis.extraction.parsing.vocabulary import find_category, find_terms, match_start, match_whole

MAX_UNKNOWN_WORD_COUNT = 4
MAX_SKIPPED_LINE_COUNT = 5


def find_remarks(block: Block, result_index: int, name_parts: Sequence[Cell]) -> Iterator[Cell]:
    """Yield the remarks up to the name of another test, or up to a longer stretch of other text."""
    result = block.results[result_index]
    # After "see comment", the comment's ranges need no label.
    is_announced = any(find_category("range_labels", part.text) == "pointer" for part in result.references)
    yield from (part for part in result.remainder if is_announced or is_range_remark(part.text))
    own_code = find_analyte_code(result.name.text) if result.name else None
    above = block.above[block.above.index(block.name_line) :] if block.name_line in block.above else []
    skipped_count = 0
    lines = [line for line in (*above, *block.below) if line.cells[0] not in name_parts or len(line.cells) > 1]
    for line in lines:
        cells = [cell for cell in line.cells if cell not in name_parts and not _is_earlier_result(cell, result)]
        if not cells:
            continue
        is_other_test = find_analyte_code(cells[0].text) not in (None, own_code)
        if is_other_test and not split_ranges(cells[0].text) and match_start("labels", cells[0].text) != "note":
            return
        remark = join_cells(_select_own_cells(cells, result_index, len(block.results)))
        is_bare_range = (
            line is lines[0] and len(cells) == 1 and _is_bare_range(remark.text, is_above_value=line in above)
        )
        is_comment = is_announced and remark.box.left > result.value.box.right and bool(split_ranges(remark.text))
        if (
            is_comment
            or is_bare_range
            or is_range_remark(remark.text)
            or is_condition(remark.text)
            or is_labelled_reference(remark.text)
        ):
            skipped_count = 0
            yield remark
        elif line.page is result.line.page:
            # The next page's letterhead does not count.
            skipped_count += 1
        if skipped_count > MAX_SKIPPED_LINE_COUNT:
            return


def is_range_remark(text: str) -> bool:
    """Tell whether `text` is ranges with short, known labels, and not a sentence or a form field with numbers."""
    ranges = split_ranges(text)
    if len(ranges) == 1 and not ranges[0].label:
        # "Between 70 and 100" needs no label.
        return text[0] in "([" or text[0].isalpha()
    conditions = [labelled.condition for labelled in ranges]
    if not any(condition.is_recognised for condition in conditions):
        return False
    if any(condition.unknown_word_count > MAX_UNKNOWN_WORD_COUNT for condition in conditions):
        return False
    has_range_label = ":" in text and any(term.category == "label" for term in find_terms("range_labels", text))
    opens_with_age = conditions[0].has_age and not conditions[0].unknown_word_count
    return has_range_label or opens_with_age or not is_label(text)


def is_labelled_reference(text: str) -> bool:
    """Tell whether `text` is "Reference range: negative", or the same with a range that could not be parsed."""
    label, _, content = text.rpartition(":")
    has_content = has_digit(content) or bool(find_terms("qualitative", content))
    is_short = count_words(content) <= MAX_UNKNOWN_WORD_COUNT
    return has_content and is_short and match_whole("range_labels", label.rpartition(". ")[2]) == "label"


def _is_bare_range(text: str, is_above_value: bool) -> bool:
    """Right under a name, "70 - 100" needs no label. A limit under the value could be another value."""
    first, *others = (span.kind for span in scan_text(text))
    return others in ([], [Kind.UNIT]) and (first is Kind.INTERVAL or (first is Kind.LIMIT and is_above_value))


def _is_earlier_result(cell: Cell, result: Result) -> bool:
    return result.columns.get_role(cell.box) is Role.PREVIOUS and not split_ranges(cell.text)


def _select_own_cells(cells: list[Cell], result_index: int, result_count: int) -> list[Cell]:
    """Drop a badge or a description beside "Range: 15-150", and a tier table's columns in another unit."""
    range_cells = [cell for cell in cells if split_ranges(cell.text)]
    labelled_cells = [cell for cell in range_cells if is_labelled_reference(cell.text)]
    if len(labelled_cells) == 1 and (len(range_cells) == 1 or labelled_cells[0] is cells[-1]):
        return [cell for cell in cells if cell is labelled_cells[0] or is_condition(cell.text)]
    if result_count == 1 or len(range_cells) != result_count:
        return cells
    return [cell for cell in cells if cell not in range_cells or cell is range_cells[result_index]]
