"""Runs the parsing stages in order."""

from collections.abc import Sequence

from plainlab.analysis.extraction.page import Page
from plainlab.analysis.extraction.parsing.assembly.row_set import (
    drop_false_marks,
    drop_repeated_rows,
    resolve_comparator_flags,
)
from plainlab.analysis.extraction.parsing.assembly.rows import build_rows
from plainlab.analysis.extraction.parsing.assembly.style import detect_style
from plainlab.analysis.extraction.parsing.detection.search import find_blocks
from plainlab.analysis.extraction.parsing.detection.tables import split_tables
from plainlab.analysis.extraction.parsing.layout.enumerations import split_enumerations
from plainlab.analysis.extraction.parsing.layout.fields import merge_field_blocks
from plainlab.analysis.extraction.parsing.layout.lines import Line, build_lines
from plainlab.analysis.extraction.parsing.layout.name_affixes import detach_statuses, drop_row_numbers
from plainlab.analysis.extraction.parsing.layout.panes import split_panes
from plainlab.analysis.extraction.parsing.layout.stray_marks import drop_stray_marks
from plainlab.analysis.extraction.parsing.layout.transposed import transpose_tables
from plainlab.analysis.extraction.parsing.metadata.date_order import detect_date_order
from plainlab.analysis.extraction.parsing.metadata.letterhead import detect_language, find_lab_name, find_sex
from plainlab.analysis.extraction.parsing.metadata.report_dates import (
    find_labelled_dates,
    has_unread_collection_date,
    select_birth_date,
    select_lab_date,
)
from plainlab.analysis.extraction.validation.clusters import mark_doubtful_pages
from plainlab.analysis.extraction.validation.conflicts import mark_conflicting_rows
from plainlab.analysis.extraction.validation.rows import validate_rows
from plainlab.analysis.extraction.validation.unread_lines import find_illegible_pages, find_unread_lines
from plainlab.analysis.printed import PrintedReport, ReportReviewReason


def parse_pages(pages: Sequence[Page]) -> PrintedReport:
    """Return what `pages` print. The report has no rows if they hold no results."""
    lines_by_page = [build_lines(page) for page in pages]
    lines = [line for page_lines in lines_by_page for line in page_lines]
    texts = [line.text for line in lines]
    language = detect_language(texts)
    dates = find_labelled_dates(lines)
    date_order = detect_date_order(dates, language, texts)

    regions = [region for page_lines in lines_by_page for region in _split_regions(page_lines)]
    tables = split_tables(regions, date_order.is_day_first)
    blocks = find_blocks(tables)
    rows = drop_false_marks(resolve_comparator_flags(build_rows(blocks, detect_style(blocks, language))))

    column_date = max(filter(None, (block.results[0].columns.result_date for block in blocks)), default=None)
    lab_date, date_review_reason = select_lab_date(dates, date_order, column_date)
    if lab_date and has_unread_collection_date(lines, dates):
        date_review_reason = ReportReviewReason.AMBIGUOUS_DATE
    letterhead = [line for line in lines if not blocks or _is_above(line, blocks[0].line)]
    unread_lines = find_unread_lines(tables, rows)
    checked_rows = mark_doubtful_pages(validate_rows(rows), unread_lines, {page.index for page in pages if page.is_ocr})
    return PrintedReport(
        rows=mark_conflicting_rows(drop_repeated_rows(checked_rows)),
        language=language,
        page_count=len(pages),
        lab_date=lab_date,
        lab_name=find_lab_name(letterhead),
        sex=find_sex(letterhead),
        birth_date=select_birth_date(dates, date_order),
        unread_lines=unread_lines + find_illegible_pages(pages),
        date_review_reason=date_review_reason,
        page_images={page.index: page.image for page in pages if page.image},
    )


def _split_regions(page_lines: list[Line]) -> list[list[Line]]:
    """Rearrange a page so that each region is one column of lines, with at most one test on a line."""
    panes = split_panes(detach_statuses(drop_row_numbers(transpose_tables(drop_stray_marks(page_lines)))))
    return [merge_field_blocks(split_enumerations(lines)) for lines in panes]


def _is_above(line: Line, other: Line) -> bool:
    return (line.page.index, line.box.center_y) < (other.page.index, other.box.top)
