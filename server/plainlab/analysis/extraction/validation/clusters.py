"""Extends doubt to a whole page whose layout was probably misunderstood."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import replace

from plainlab.analysis.printed import PrintedRow, RowReviewReason, UnreadLine

MIN_DOUBTFUL_COUNT = 4
MIN_DOUBTFUL_SHARE = 0.4


def mark_doubtful_pages(
    rows: Sequence[PrintedRow], unread_lines: Sequence[UnreadLine], ocr_page_indexes: set[int]
) -> tuple[PrintedRow, ...]:
    """In a text layer, errors come from the layout and so in clusters. OCR errs row by row."""
    unread_counts = Counter[int | None](line.source.page_index for line in unread_lines)
    row_counts = unread_counts + Counter(map(_get_page_index, rows))
    # An unmarked value says nothing about the layout.
    doubtful_counts = unread_counts + Counter(
        _get_page_index(row) for row in rows if row.review_reason not in (None, RowReviewReason.FLAG_MISMATCH)
    )
    page_indexes = {
        index
        for index, count in doubtful_counts.items()
        if count >= max(MIN_DOUBTFUL_COUNT, MIN_DOUBTFUL_SHARE * row_counts[index]) and index not in ocr_page_indexes
    }
    return tuple(
        replace(row, review_reason=row.review_reason or RowReviewReason.UNCERTAIN_VALUE)
        if _get_page_index(row) in page_indexes
        else row
        for row in rows
    )


def _get_page_index(row: PrintedRow) -> int | None:
    return row.source.page_index if row.source else None
