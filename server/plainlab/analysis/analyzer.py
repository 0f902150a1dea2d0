"""The LabAnalyzer interface and its real implementation."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Protocol

from plainlab.analysis.extraction.decoding.inspection import check_page_count, inspect_file
from plainlab.analysis.extraction.extractor import extract_report
from plainlab.analysis.patient import Patient
from plainlab.analysis.printed import PrintedReport, ReportReviewReason
from plainlab.analysis.review import list_review_reasons
from plainlab.catalog.matching import match_analyte

# Called with (read_page_count, page_count): first with 0 pages read, then after each page.
ProgressCallback = Callable[[int, int], None]


@dataclass(frozen=True, slots=True)
class Analysis:
    printed_report: PrintedReport
    patient: Patient

    @property
    def review_reasons(self) -> tuple[ReportReviewReason, ...]:
        return tuple(list_review_reasons(self.printed_report, self.patient))


class LabAnalyzer(Protocol):
    def preload(self) -> None:
        """Load whatever the first analysis would otherwise wait for."""

    def analyse(self, files: Sequence[bytes], patient: Patient, on_progress: ProgressCallback) -> Analysis:
        """Read the files of one report. Raise AnalysisError if they cannot be read."""


class LocalLabAnalyzer:
    """Reads the PDF text layer or runs OCR, in this process."""

    def preload(self) -> None:
        # Imported here, since the API and the command line must start without OpenCV and Tesseract.
        from plainlab.analysis.extraction.ocr.pipeline import preload_models

        preload_models()
        match_analyte("glucose")

    def analyse(self, files: Sequence[bytes], patient: Patient, on_progress: ProgressCallback) -> Analysis:
        page_count = sum(inspect_file(data).page_count for data in files)
        check_page_count(page_count)
        on_progress(0, page_count)
        printed_report = extract_report(files, lambda read_page_count: on_progress(read_page_count, page_count))
        return Analysis(printed_report, patient)
