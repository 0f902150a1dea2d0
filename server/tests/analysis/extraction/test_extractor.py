from datetime import date

import pytest

from dev.sample_reports import SampleReport, SampleRow, render_pdf, render_photos
from plainlab.analysis.errors import AnalysisError, ErrorCode
from plainlab.analysis.extraction.extractor import extract_report
from plainlab.enums import Language
from tests.support.text_pages import describe_rows

ROWS = [SampleRow("Hemoglobin", "13.4", "g/dL", "12.0 - 15.6"), SampleRow("Ferritin", "<5", "ng/mL", "15 - 150")]
EXPECTED_ROWS = ["Hemoglobin | 13.4 | g/dL | 12.0..15.6", "Ferritin | <5 | ng/mL | 15..150"]


def get_error_code(report):
    with pytest.raises(AnalysisError) as raised:
        extract_report([render_pdf(report)])
    return raised.value.code


@pytest.mark.parametrize("language", Language)
def test_text_pdf_gives_its_rows_date_and_language(language):
    report = extract_report([render_pdf(SampleReport(rows=ROWS, lab_date=date(2025, 3, 1), language=language))])
    assert (describe_rows(report), report.lab_date, report.language) == (EXPECTED_ROWS, date(2025, 3, 1), language)


def test_photo_gives_the_same_rows_as_the_pdf():
    assert describe_rows(extract_report(render_photos(SampleReport(rows=ROWS)))) == EXPECTED_ROWS


def test_progress_counts_the_pages():
    progress = []
    extract_report([render_pdf(SampleReport(rows=ROWS, rows_per_page=1))], lambda *counts: progress.append(counts))
    assert progress == [(0, 2), (1, 2), (2, 2)]


@pytest.mark.parametrize(
    "lines",
    [
        ("MRI of the cervical spine", "Mild bulging of the C3-4 disc, 3 mm."),
        ("Prescription", "Vitamin D 1000 IU once daily", "Iron 65 mg"),
        ("Prescription", "Testosterone      250 mg/mL      every 3 weeks"),
        ("Rechnung", "Ferritin      14,57", "TSH      14,57", "Glukose      2,33", "Kreatinin      2,33"),
        ("Tests requested", "Glucose", "Ferritin", "Full blood count"),
    ],
)
def test_other_document_is_not_a_lab_report(lines):
    assert get_error_code(SampleReport(rows=[], header_lines=lines)) is ErrorCode.NOT_A_LAB_REPORT


def test_blank_page_is_unreadable():
    assert get_error_code(SampleReport(rows=[], lab_name="")) is ErrorCode.UNREADABLE
