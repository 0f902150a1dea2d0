from concurrent.futures import ThreadPoolExecutor

from dev.fake_analyzer import FakeLabAnalyzer
from tests.support.accounts import TestAccount, run_worker
from tests.support.analyzers import FailingAnalyzer


def test_refused_receipt_leaves_the_account_free(post_receipt, free_account, app_store):
    post_receipt(app_store.sign_receipt(productId="other"))

    assert free_account.get("/me").json()["user"]["entitlement"] == "free"


def test_verifying_a_receipt_again_succeeds(post_receipt, app_store):
    post_receipt(app_store.sign_receipt())

    assert post_receipt(app_store.sign_receipt()) == "lifetime"


def test_purchase_of_another_existing_account_is_refused(post_receipt, other_account, app_store):
    post_receipt(app_store.sign_receipt(), other_account)

    assert post_receipt(app_store.sign_receipt()) == "purchase_in_use"


def test_purchase_can_be_restored_after_its_account_is_deleted(post_receipt, other_account, app_store):
    post_receipt(app_store.sign_receipt(), other_account)

    other_account.delete("/me")

    assert post_receipt(app_store.sign_receipt()) == "lifetime"


def test_simultaneous_claims_of_one_purchase_unlock_one_account(post_receipt, client, play_store):
    accounts = [TestAccount(client, f"user{index}@example.com", is_lifetime=False) for index in range(4)]
    receipt = play_store.sign_receipt()

    with ThreadPoolExecutor(len(accounts)) as executor:
        outcomes = list(executor.map(lambda account: post_receipt(receipt, account), accounts))

    assert sorted(outcomes) == ["lifetime"] + ["purchase_in_use"] * 3


def test_reports_over_the_limit_proceed_after_purchase(post_receipt, free_account, resources, app_store):
    report_ids = [free_account.add_printed_report()["id"] for _ in range(5)]

    post_receipt(app_store.sign_receipt())
    run_worker(resources, FakeLabAnalyzer())

    assert [free_account.get_report(report_id)["status"] for report_id in report_ids] == ["ready"] * 5


def test_unreadable_report_stays_failed_after_purchase(post_receipt, free_account, app_store):
    report = free_account.add_files(analyzer=FailingAnalyzer(ValueError()))

    post_receipt(app_store.sign_receipt())

    assert free_account.get_report(report["id"])["status"] == "failed"
