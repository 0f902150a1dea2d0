"""The LabAnalyzer interface and its real implementation."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from plainlab.analysis.extraction.decoding.reader import ProgressCallback
from plainlab.analysis.extraction.extractor import extract_report
from plainlab.analysis.extraction.validation.applicability import mark_rows_without_applicable_range
from plainlab.analysis.patient import Patient
from plainlab.analysis.printed import PrintedReport, ReportReviewReason
from plainlab.analysis.review import list_review_reasons
from plainlab.catalog.matching import match_analyte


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
        return Analysis(mark_rows_without_applicable_range(extract_report(files, on_progress), patient), patient)
