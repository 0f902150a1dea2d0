from dev.fake_analyzer import FakeLabAnalyzer
from plainlab.reports.processing import process_next_report
from plainlab.reports.scheduling import MAX_ATTEMPT_COUNT, claim_next_report, recover_stalled_reports
from tests.support.accounts import run_worker


def claim_and_die(resources):
    """Claim a report and drop its lock, as a killed worker does."""
    recover_stalled_reports(resources)
    with resources.engine.connect() as lock_connection:
        claim_next_report(resources, lock_connection)


def test_batch_holds_up_another_user_for_one_report_at_most(account, other_account, resources):
    for _ in range(4):
        account.upload()
    report_id = other_account.upload().json()["id"]

    for _ in range(2):
        process_next_report(resources, FakeLabAnalyzer())

    assert other_account.get_report(report_id)["status"] == "ready"


def test_report_of_a_dead_worker_is_analysed_again(account, resources):
    report_id = account.upload().json()["id"]
    claim_and_die(resources)

    run_worker(resources, FakeLabAnalyzer())

    assert account.get_report(report_id)["status"] == "ready"


def test_report_of_a_live_worker_is_left_alone(account, resources):
    report_id = account.upload().json()["id"]

    with resources.engine.connect() as lock_connection:
        claim_next_report(resources, lock_connection)
        run_worker(resources, FakeLabAnalyzer())

    assert account.get_report(report_id)["status"] == "analysing"


def test_report_that_kills_every_worker_fails(account, resources):
    report_id = account.upload().json()["id"]
    for _ in range(MAX_ATTEMPT_COUNT):
        claim_and_die(resources)

    run_worker(resources, FakeLabAnalyzer())

    assert account.get_report(report_id)["errorCode"] == "unreadable"
