from dataclasses import replace

from dev.fake_analyzer import FIXED_REPORT, FakeLabAnalyzer

UNDATED_REPORT = replace(FIXED_REPORT, lab_date=None)


class InterruptedAnalyzer(FakeLabAnalyzer):
    """Calls `interruption` in the middle of each analysis."""

    def __init__(self, interruption):
        super().__init__()
        self._interruption = interruption

    def analyse(self, files, patient, on_progress):
        self._interruption()
        return super().analyse(files, patient, on_progress)


class FailingAnalyzer(FakeLabAnalyzer):
    def __init__(self, error):
        super().__init__()
        self._error = error

    def analyse(self, files, patient, on_progress):
        raise self._error
