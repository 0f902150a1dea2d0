from datetime import timedelta

import pytest

from plainlab.database import get_current_time
from tests.support.diary import delete_record, list_records, put_record

WEIGHT = {"kind": "weight", "at": "2026-05-04T08:00:00+02:00", "v1": 64.3, "unit": "kg"}


def save_entry(account, **fields):
    return put_record(account, "tracker-entries/a", **WEIGHT | fields)


def test_repeated_save_stores_one_entry(account):
    save_entry(account)
    save_entry(account)

    assert len(list_records(account, "trackerEntries")) == 1


def test_saving_the_same_id_edits_the_entry(account):
    save_entry(account)

    save_entry(account, v1=141, unit="lb")

    assert [(entry["v1"], entry["unit"]) for entry in list_records(account, "trackerEntries")] == [(141, "lb")]


def test_repeated_deletion_succeeds(account):
    save_entry(account)

    assert [delete_record(account, "tracker-entries/a").status_code for _ in range(2)] == [204, 204]
    assert account.sync()["deleted"] == {"trackerEntries": ["a"]}


@pytest.mark.parametrize(
    "at",
    [
        "2026-05-04T23:30:00-08:00",
        "2026-05-04T00:15:00+05:45",
        # The hour that Berlin repeats when daylight saving ends.
        "2025-10-26T02:30:00+02:00",
        "2025-10-26T02:30:00+01:00",
    ],
)
def test_entry_keeps_its_local_time_and_offset(account, at):
    save_entry(account, at=at)

    assert list_records(account, "trackerEntries")[0]["at"] == at


def test_time_without_an_offset_is_rejected(account):
    assert save_entry(account, at="2026-05-04T08:00:00").json()["fields"] == ["at"]


def test_future_time_is_rejected(account):
    assert save_entry(account, at=(get_current_time() + timedelta(hours=1)).isoformat()).json()["fields"] == ["at"]


@pytest.mark.parametrize("fields", [{"unit": "mmHg"}, {"v2": 60}, {"pulse": 60}, {"mealContext": "fasting"}])
def test_field_of_another_kind_is_rejected(account, fields):
    assert save_entry(account, **fields).status_code == 422


def test_same_id_in_two_accounts_is_two_entries(account, other_account):
    save_entry(account)

    save_entry(other_account, v1=90)

    assert list_records(account, "trackerEntries")[0]["v1"] == 64.3


def test_profile_of_another_user_is_not_found(account, other_account):
    other_account.profile_id = account.profile_id

    assert save_entry(other_account).status_code == 404


def test_ticking_a_habit_twice_stores_one_day(account):
    put_record(account, "habits/walk", name="Walk")

    put_record(account, "habits/walk/days/2026-05-04")
    put_record(account, "habits/walk/days/2026-05-04")

    assert [day["id"] for day in list_records(account, "habitDays")] == ["walk_2026-05-04"]


def test_unticking_a_habit_deletes_the_day(account):
    put_record(account, "habits/walk", name="Walk")
    put_record(account, "habits/walk/days/2026-05-04")

    delete_record(account, "habits/walk/days/2026-05-04")

    assert list_records(account, "habitDays") == []


def test_deleting_a_habit_syncs_the_deletion_of_its_days(account):
    put_record(account, "habits/walk", name="Walk")
    put_record(account, "habits/walk/days/2026-05-04")

    delete_record(account, "habits/walk")

    assert account.sync()["deleted"] == {"habits": ["walk"], "habitDays": ["walk_2026-05-04"]}


def test_changing_one_unit_keeps_the_others(account):
    account.patch("/me", json={"weightUnit": "lb"})

    account.patch("/me", json={"temperatureUnit": "°F"})

    user = account.get("/me").json()["user"]
    assert (user["glucoseUnit"], user["weightUnit"], user["temperatureUnit"]) == ("mmol/L", "lb", "°F")
