from datetime import date, timedelta

import pytest

from tests.support.accounts import PROFILE
from tests.support.results import add_results, build_ferritin

DUE_DATE = (date.today() + timedelta(days=90)).isoformat()


@pytest.fixture(autouse=True)
def baseline_report(account):
    return add_results(account, "2025-06-01", build_ferritin("11"))


def put_reminder(account, reminder_id="first", profile_id=None, **fields):
    body = {"analyteCode": "ferritin", "dueDate": DUE_DATE} | fields
    return account.put(f"/profiles/{profile_id or account.profile_id}/reminders/{reminder_id}", json=body)


def list_reminders(account, field):
    return [reminder[field] for reminder in account.sync()["changed"]["reminders"]]


def test_saved_reminder_is_synced(account):
    put_reminder(account)
    assert list_reminders(account, "dueDate") == [DUE_DATE]


def test_repeated_request_changes_nothing(account):
    put_reminder(account)
    cursor = account.sync()["cursor"]
    put_reminder(account).raise_for_status()
    assert account.sync(cursor)["cursor"] == cursor


def test_new_reminder_replaces_the_analytes_previous_one(account):
    put_reminder(account, "first")
    put_reminder(account, "second")
    assert list_reminders(account, "id") == ["second"]


def test_reminder_can_be_marked_done(account):
    put_reminder(account)
    assert put_reminder(account, done=True).json()["done"]


def test_newer_result_completes_the_reminder(account):
    put_reminder(account)
    add_results(account, "2026-06-01", build_ferritin("40"))
    assert list_reminders(account, "done") == [True]


def test_older_result_leaves_the_reminder_open(account):
    put_reminder(account)
    add_results(account, "2024-06-01", build_ferritin("40"))
    assert list_reminders(account, "done") == [False]


def test_corrected_date_of_the_same_result_leaves_the_reminder_open(account, baseline_report):
    put_reminder(account)
    account.patch(f"/reports/{baseline_report['id']}", json={"labDate": "2025-07-01"}).raise_for_status()
    assert list_reminders(account, "done") == [False]


def test_deleting_the_newer_result_reopens_the_reminder(account):
    put_reminder(account)
    newer = add_results(account, "2026-06-01", build_ferritin("40"))
    account.delete(f"/reports/{newer['id']}")
    assert list_reminders(account, "done") == [False]


def test_name_follows_the_profile_language(account):
    put_reminder(account)
    account.put(f"/profiles/{account.profile_id}", json=PROFILE | {"language": "es"})
    assert list_reminders(account, "displayName") == ["Ferritina"]


def test_deletion_is_idempotent(account):
    put_reminder(account)
    url = f"/profiles/{account.profile_id}/reminders/first"
    assert [account.delete(url).status_code, account.delete(url).status_code] == [204, 204]
    assert list_reminders(account, "id") == []


@pytest.mark.parametrize("fields", [{"analyteCode": "tsh"}, {"dueDate": "2999-01-01"}])
def test_invalid_reminder_is_refused(account, fields):
    assert put_reminder(account, **fields).status_code == 422


def test_profile_of_another_account_is_not_found(account, other_account):
    assert put_reminder(other_account, profile_id=account.profile_id).status_code == 404
