from datetime import timedelta

from plainlab.schemas import get_latest_local_date
from tests.support.diary import delete_record, list_records, log_flow, put_record


def get_analysis(account):
    return list_records(account, "cycleSummaries")[0]["analysis"]


def test_logging_a_date_again_replaces_the_day(account):
    put_record(account, "cycle-days/2026-05-03", flow="light", symptoms=["cramps"])
    put_record(account, "cycle-days/2026-05-03", flow="heavy", note="Stayed home")

    [day] = list_records(account, "cycleDays")
    assert (day["id"], day["flow"], day["symptoms"], day["note"]) == ("2026-05-03", "heavy", [], "Stayed home")


def test_logged_period_is_synced_with_its_prediction(account):
    log_flow(account, "2026-05-03")

    assert get_analysis(account)["predictions"][0]["period"]["startDate"] == "2026-05-31"


def test_deleting_the_only_day_removes_the_prediction(account):
    log_flow(account, "2026-05-03")

    delete_record(account, "cycle-days/2026-05-03")

    assert get_analysis(account)["predictions"] == []


def test_repeated_save_syncs_nothing(account):
    log_flow(account, "2026-05-03")
    cursor = account.sync()["cursor"]

    log_flow(account, "2026-05-03")

    assert account.sync(cursor)["cursor"] == cursor


def test_today_in_the_easternmost_time_zone_is_accepted(account):
    assert put_record(account, f"cycle-days/{get_latest_local_date()}", flow="light").status_code == 200


def test_future_date_is_rejected(account):
    tomorrow = get_latest_local_date() + timedelta(days=1)

    assert put_record(account, f"cycle-days/{tomorrow}", flow="light").status_code == 422


def test_male_profile_has_no_cycle_log(account):
    account.profile_id = account.create_profile(sex="male")

    assert put_record(account, "cycle-days/2026-05-03", flow="light").status_code == 422


def test_state_removes_the_prediction(account):
    log_flow(account, "2026-05-03")

    put_record(account, "reproductive-states/a", state="pregnancy", startDate="2026-05-20")

    assert get_analysis(account)["predictions"] == []


def test_deleting_a_state_restores_the_prediction(account):
    log_flow(account, "2026-05-03")
    put_record(account, "reproductive-states/a", state="pregnancy", startDate="2026-05-20")

    delete_record(account, "reproductive-states/a")

    assert get_analysis(account)["predictions"] != []


def test_state_that_ends_before_it_starts_is_rejected(account):
    dates = {"startDate": "2026-05-20", "endDate": "2026-05-19"}

    assert put_record(account, "reproductive-states/a", state="pregnancy", **dates).status_code == 422
