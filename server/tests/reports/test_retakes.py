from tests.support.analyzers import UNDATED_REPORT, FailingAnalyzer


def list_report_ids(account):
    return {report["id"] for report in account.sync()["changed"]["reports"]}


def test_retake_replaces_the_report_that_needed_review(account):
    first = account.add_printed_report(UNDATED_REPORT)

    retake = account.add_printed_report(replacedReportId=first["id"])

    assert list_report_ids(account) == {retake["id"]}


def test_failed_retake_keeps_the_report_that_needed_review(account):
    first = account.add_printed_report(UNDATED_REPORT)

    account.add_files(analyzer=FailingAnalyzer(ValueError()), replacedReportId=first["id"])

    assert first["id"] in list_report_ids(account)


def test_retake_replaces_a_failed_report(account):
    first = account.add_files(analyzer=FailingAnalyzer(ValueError()))

    retake = account.upload(replacedReportId=first["id"]).json()

    assert list_report_ids(account) == {retake["id"]}


def test_retake_cannot_replace_another_users_report(account, other_account):
    first = account.add_printed_report(UNDATED_REPORT)

    other_account.add_printed_report(replacedReportId=first["id"])

    assert list_report_ids(account) == {first["id"]}
