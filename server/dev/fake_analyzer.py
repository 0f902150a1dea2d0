from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from plainlab.analysis.analyzer import Analysis
from plainlab.analysis.extraction.decoding.reader import ProgressCallback
from plainlab.analysis.patient import Patient
from plainlab.analysis.printed import PrintedRange, PrintedReport, PrintedRow
from plainlab.enums import Language

FIXED_REPORT = PrintedReport(
    rows=(
        PrintedRow(
            "Ferritin",
            "ferritin",
            Decimal(11),
            unit="ng/mL",
            ranges=(PrintedRange("15-150", Decimal(15), Decimal(150)),),
        ),
        PrintedRow(
            "Sodium",
            "sodium",
            Decimal(140),
            unit="mmol/L",
            ranges=(PrintedRange("135-145", Decimal(135), Decimal(145)),),
        ),
    ),
    language=Language.EN,
    page_count=1,
    lab_date=date(2026, 6, 9),
    lab_name="Sample Laboratory",
)


class FakeLabAnalyzer:
    """Returns one fixed report for any file. The dev worker uses it when USE_FAKE_ANALYZER=true."""

    def __init__(self, printed_report: PrintedReport = FIXED_REPORT) -> None:
        self._printed_report = printed_report

    def preload(self) -> None:
        """There is nothing to load."""

    def analyse(self, files: Sequence[bytes], patient: Patient, on_progress: ProgressCallback) -> Analysis:
        return Analysis(self._printed_report, patient)
