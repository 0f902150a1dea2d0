from contextlib import ExitStack

from plainlab.reports.scheduling import claim_next_report
from tests.support.analyzers import UNDATED_REPORT, FailingAnalyzer


def get_remaining_count(account):
    return account.get("/me").json()["remainingReportCount"]


def test_fourth_report_of_a_free_user_fails_with_quota(free_account):
    reports = [free_account.add_printed_report() for _ in range(4)]

    assert [report["errorCode"] for report in reports] == [None, None, None, "quota"]


def test_failed_analysis_is_not_counted(free_account):
    free_account.add_files(analyzer=FailingAnalyzer(ValueError()))

    assert get_remaining_count(free_account) == 3


def test_deleting_a_report_refunds_nothing(free_account):
    report = free_account.add_printed_report()

    free_account.delete(f"/reports/{report['id']}")

    assert get_remaining_count(free_account) == 2


def test_report_stays_queued_while_running_analyses_reserve_the_limit(free_account, resources):
    report_ids = [free_account.upload().json()["id"] for _ in range(4)]

    with ExitStack() as stack:
        for _ in report_ids:
            claim_next_report(resources, stack.enter_context(resources.engine.connect()))

    assert free_account.get_report(report_ids[-1])["status"] == "queued"


def test_only_the_first_retake_of_a_report_is_free(free_account):
    report = free_account.add_printed_report(UNDATED_REPORT)
    remaining_counts = []

    for _ in range(2):
        report = free_account.add_printed_report(UNDATED_REPORT, replacedReportId=report["id"])
        remaining_counts.append(get_remaining_count(free_account))

    assert remaining_counts == [2, 1]
