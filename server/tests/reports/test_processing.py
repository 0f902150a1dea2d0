import time
from dataclasses import replace
from datetime import date

import pytest

from dev.fake_analyzer import FIXED_REPORT, FakeLabAnalyzer
from dev.sample_reports import SampleReport, render_pdf
from plainlab.enums import Sex
from plainlab.reports import processing
from tests.support.accounts import run_worker
from tests.support.analyzers import UNDATED_REPORT, FailingAnalyzer, InterruptedAnalyzer
from tests.support.files import list_stored_files


def get_outcome(report):
    return report["status"], report["errorCode"], report["errorDetail"]


def test_pdf_becomes_a_ready_report_with_flagged_values(account):
    report = account.add_pdf([("Ferritin", "8.0", "ng/mL", "10 - 20"), ("Sodium", "140", "mmol/L", "135 - 145")])

    assert (report["status"], report["labDate"]) == ("ready", "2026-06-09")
    assert [(value["value"], value["flag"]) for value in report["values"]] == [("8.0", "low"), ("140", "in_range")]


def test_report_without_a_date_needs_review(account):
    report = account.add_printed_report(UNDATED_REPORT)

    assert (report["status"], report["reviewReasons"]) == ("needs_review", ["missing_date"])


def test_report_that_prints_another_sex_needs_review(account):
    assert account.add_printed_report(replace(FIXED_REPORT, sex=Sex.MALE))["reviewReasons"] == ["sex_mismatch"]


@pytest.mark.parametrize(
    ("content", "expected_detail"),
    [(b"", "empty_file"), (b"%PDF-1.4 truncated", "corrupt_file"), (b"plain text", "unsupported_format")],
)
def test_bad_file_fails_with_its_cause(account, content, expected_detail):
    assert get_outcome(account.add_files(content)) == ("failed", "unreadable", expected_detail)


def test_letter_fails_as_not_a_lab_report(account):
    lines = ["Dear neighbour, the stairs will be painted next week.", "Please keep the doors closed until they dry."]

    report = account.add_files(render_pdf(SampleReport(rows=[], lab_name="House notice", header_lines=lines)))

    assert report["errorCode"] == "not_a_lab_report"


def test_crash_of_the_analyzer_fails_the_report(account):
    report = account.add_files(analyzer=FailingAnalyzer(ValueError()))

    assert get_outcome(report) == ("failed", "unreadable", "internal_error")


def test_slow_analysis_fails_with_timeout(account, monkeypatch):
    monkeypatch.setattr(processing, "compute_timeout_seconds", lambda page_count: 0.05)

    report = account.add_files(analyzer=InterruptedAnalyzer(lambda: time.sleep(5)))

    assert get_outcome(report) == ("failed", "timeout", None)


def test_failed_report_can_be_retried(account, resources):
    report = account.add_files(analyzer=FailingAnalyzer(ValueError()))

    account.post(f"/reports/{report['id']}/retry")
    run_worker(resources, FakeLabAnalyzer())

    assert get_outcome(account.get_report(report["id"])) == ("ready", None, None)


def test_ready_report_cannot_be_retried(account):
    report = account.add_printed_report()

    assert account.post(f"/reports/{report['id']}/retry").json()["code"] == "invalid_report_status"


def test_report_deleted_during_analysis_leaves_nothing(account, resources):
    report_id = account.upload().json()["id"]

    run_worker(resources, InterruptedAnalyzer(lambda: account.delete(f"/reports/{report_id}")))

    assert (account.sync()["changed"]["reports"], list_stored_files(resources)) == ([], [])


@pytest.mark.parametrize("lab_date", [date(2099, 1, 20), date(1985, 1, 20)], ids=["future", "before birth"])
def test_report_with_an_impossible_date_needs_review(account, lab_date):
    report = account.add_printed_report(replace(FIXED_REPORT, lab_date=lab_date))

    assert (report["status"], report["reviewReasons"]) == ("needs_review", ["impossible_date"])
