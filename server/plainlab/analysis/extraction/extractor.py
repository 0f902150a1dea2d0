"""Files to a PrintedReport: decoding, parsing and validation."""

from collections.abc import Sequence

from plainlab.analysis.errors import AnalysisError, ErrorCode, ErrorDetail
from plainlab.analysis.extraction.decoding.reader import ProgressCallback, read_pages
from plainlab.analysis.extraction.page import Page
from plainlab.analysis.extraction.parsing.report import parse_pages
from plainlab.analysis.extraction.parsing.vocabulary import match_whole
from plainlab.analysis.printed import PrintedReport, PrintedRow, RowReviewReason
from plainlab.catalog.analytes import get_analyte
from plainlab.catalog.conversion import is_unit_expected

MIN_RANGED_ROW_COUNT = 3
MIN_WORD_COUNT = 5
MIN_LEGIBLE_CONFIDENCE = 70
MIN_LEGIBLE_SHARE = 0.6


def extract_report(files: Sequence[bytes], on_progress: ProgressCallback = lambda *_: None) -> PrintedReport:
    """Read the files of one report. Raises AnalysisError."""
    pages = list(read_pages(files, on_progress))
    report = parse_pages(pages)
    if not _has_lab_results(report):
        raise _explain_failure(pages, report)
    return report


def _has_lab_results(report: PrintedReport) -> bool:
    """An invoice or a prescription also names tests beside numbers, but without their units and ranges."""
    ranged_rows = [row for row in report.rows if row.ranges and row.value is not None]
    return len(ranged_rows) >= MIN_RANGED_ROW_COUNT or any(map(_is_complete, report.rows))


def _is_complete(row: PrintedRow) -> bool:
    analyte = get_analyte(row.analyte_code)
    if analyte is None:
        return bool(row.ranges and (match_whole("qualitative", row.text_value) if row.text_value else row.unit))
    is_measured = is_unit_expected(row.unit, analyte) and row.review_reason is not RowReviewReason.IMPLAUSIBLE_VALUE
    return bool(row.ranges or row.text_value) or is_measured


def _explain_failure(pages: Sequence[Page], report: PrintedReport) -> AnalysisError:
    words = [word for page in pages for word in page.words]
    defect = next((page.likely_defect for page in pages if page.likely_defect), ErrorDetail.NO_TEXT)
    if len(words) < MIN_WORD_COUNT:
        return AnalysisError(ErrorCode.UNREADABLE, defect)
    if sum(word.confidence >= MIN_LEGIBLE_CONFIDENCE for word in words) < MIN_LEGIBLE_SHARE * len(words):
        return AnalysisError(ErrorCode.UNREADABLE, defect)
    return AnalysisError(ErrorCode.UNREADABLE if report.unread_lines else ErrorCode.NOT_A_LAB_REPORT)
