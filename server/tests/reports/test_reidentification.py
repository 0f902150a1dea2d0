"""Results that an older catalog stored under a derived code."""

from datetime import date, timedelta

import pytest
from sqlalchemy import update

from plainlab.reports.models import Report, ResultValue
from tests.support.accounts import PROFILE
from tests.support.diary import put_record
from tests.support.results import add_results, build_ferritin, build_value, get_first_value

OLD_CODE = "other_0123456789abcdef"
DUE_DATE = (date.today() + timedelta(days=90)).isoformat()


def store_as_outdated(account, report, analyte_code=OLD_CODE):
    """Leave `report` as the migration leaves one whose test an older catalog filed under `analyte_code`."""
    with account.resources.engine.begin() as connection:
        values = update(ResultValue).where(ResultValue.report_id == report["id"])
        connection.execute(values.values(analyte_code=analyte_code, specimen=None))
        reports = update(Report).where(Report.id == report["id"])
        connection.execute(reports.values(catalog_version=0, values_digest=None, input_hash=None))
    return report


def regenerate_profile(account):
    account.put(f"/profiles/{account.profile_id}", json=PROFILE).raise_for_status()


def put_reminder(account, reminder_id, analyte_code):
    put_record(account, f"reminders/{reminder_id}", analyteCode=analyte_code, dueDate=DUE_DATE).raise_for_status()


def list_reminders(account):
    return [(reminder["id"], reminder["analyteCode"]) for reminder in account.sync()["changed"]["reminders"]]


@pytest.fixture
def outdated_report(account):
    return store_as_outdated(account, add_results(account, "2025-06-01", build_ferritin("24")))


def test_new_result_is_compared_with_one_that_the_catalog_did_not_know(account, outdated_report):
    assert add_results(account, "2026-06-01", build_ferritin("11"))["values"][0]["change"]["delta"] == "-13"


def test_unknown_test_gets_the_code_that_is_derived_today(account):
    store_as_outdated(account, add_results(account, "2025-06-01", build_value("Zorbium", "3", "U/L")))
    assert add_results(account, "2026-06-01", build_value("Zorbium", "5", "U/L"))["values"][0]["change"]["delta"] == "2"


def test_extracted_row_is_identified_as_extraction_would(account):
    report = store_as_outdated(account, account.add_pdf([("Glucose", "negative", "", "negative")]))
    regenerate_profile(account)
    assert get_first_value(account, report)["analyteCode"] == "urine_glucose"


def test_test_that_the_user_chose_is_kept(account):
    report = store_as_outdated(account, add_results(account, "2025-06-01", build_ferritin("24")), "folate")
    regenerate_profile(account)
    assert get_first_value(account, report)["analyteCode"] == "folate"


def test_result_that_is_impossible_for_the_analyte_stays_unknown(account):
    report = store_as_outdated(account, add_results(account, "2025-06-01", build_value("Sodium", "1400", "mmol/L")))
    regenerate_profile(account)
    assert get_first_value(account, report)["analyteCode"].startswith("other_")


def test_phone_receives_the_new_code_from_its_old_cursor(account, outdated_report):
    cursor = account.sync()["cursor"]
    regenerate_profile(account)
    [report] = account.sync(cursor)["changed"]["reports"]
    assert report["values"][0]["analyteCode"] == "ferritin"


def test_report_that_moves_to_another_profile_is_identified_there(account, outdated_report):
    moved = account.patch(f"/reports/{outdated_report['id']}", json={"profileId": account.create_profile()}).json()
    assert moved["values"][0]["analyteCode"] == "ferritin"


def test_reminder_follows_its_result(account, outdated_report):
    put_reminder(account, "old", OLD_CODE)
    regenerate_profile(account)
    assert list_reminders(account) == [("old", "ferritin")]


def test_newest_of_two_joined_reminders_stays(account):
    reports = [add_results(account, f"{year}-06-01", build_ferritin("24")) for year in (2024, 2025)]
    store_as_outdated(account, reports[0])
    put_reminder(account, "older", "ferritin")
    put_reminder(account, "newer", OLD_CODE)
    regenerate_profile(account)
    assert list_reminders(account) == [("newer", "ferritin")]


def test_reminder_that_was_set_offline_with_the_former_code_is_saved(account, outdated_report):
    regenerate_profile(account)
    put_reminder(account, "offline", OLD_CODE)
    assert list_reminders(account) == [("offline", "ferritin")]


def test_card_of_an_answer_follows_its_result(account, outdated_report):
    message = {"profileId": account.profile_id, "id": "question", "text": "How is my ferritin?", "timeZone": "UTC"}
    account.post("/assistant", json=message).raise_for_status()
    regenerate_profile(account)
    messages = account.sync()["changed"]["chatMessages"]
    assert [card["analyteCode"] for message in messages for card in message["cards"]] == ["ferritin"]
