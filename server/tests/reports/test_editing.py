from dataclasses import replace
from datetime import date
from decimal import Decimal

import pytest

from dev.fake_analyzer import FIXED_REPORT
from plainlab.analysis.printed import LabFlag, PrintedRange, PrintedRow, RowReviewReason
from plainlab.enums import Sex
from tests.support.accounts import PROFILE
from tests.support.analyzers import UNDATED_REPORT, FailingAnalyzer
from tests.support.results import add_results

POTASSIUM_INPUT = {"name": "Potassium", "value": "4.3", "unit": "mmol/L", "refLow": "3.5", "refHigh": "5.1"}
MISREAD_POTASSIUM = PrintedRow(
    "Potassium",
    "potassium",
    Decimal(43),
    unit="mmol/L",
    ranges=(PrintedRange("3.5-5.1", Decimal("3.5"), Decimal("5.1")),),
    lab_flag=LabFlag.HIGH,
    review_reason=RowReviewReason.DECIMAL_POINT,
)


def build_input(value, /, **changes):
    fields = {key: value[key] for key in ("id", "value", "comparator", "textValue", "unit", "refLow", "refHigh")}
    return fields | {"name": value["printedName"]} | changes


def save_results(account, report, values, lab_date="2026-06-09"):
    return account.put(f"/reports/{report['id']}/results", json={"labDate": lab_date, "values": values})


def test_confirming_with_a_date_makes_the_report_ready(account):
    report = account.add_printed_report(UNDATED_REPORT)

    saved = save_results(account, report, [build_input(value) for value in report["values"]], "2025-03-01").json()

    assert (saved["status"], saved["labDate"], saved["reviewReasons"]) == ("ready", "2025-03-01", [])


def test_corrected_value_is_flagged_again(account):
    report = account.add_printed_report(replace(FIXED_REPORT, rows=(MISREAD_POTASSIUM,)))

    value = save_results(account, report, [build_input(report["values"][0], value="4.3")]).json()["values"][0]

    assert (value["value"], value["flag"], value["reviewReason"]) == ("4.3", "in_range", None)


def test_correction_of_a_ready_report_is_synced(account):
    report = account.add_printed_report()
    cursor = account.sync()["cursor"]

    save_results(account, report, [build_input(value, unit="mEq/L") for value in report["values"][1:]])

    assert [value["unit"] for value in account.sync(cursor)["changed"]["reports"][0]["values"]] == ["mEq/L"]


def test_untouched_row_keeps_all_its_printed_ranges(account):
    ranges = (
        PrintedRange("F 15-150", Decimal(15), Decimal(150), sex=Sex.FEMALE),
        PrintedRange("M 30-400", Decimal(30), Decimal(400), sex=Sex.MALE),
    )
    report = account.add_printed_report(replace(FIXED_REPORT, rows=(replace(FIXED_REPORT.rows[0], ranges=ranges),)))
    save_results(account, report, [build_input(report["values"][0])])

    account.put(f"/profiles/{account.profile_id}", json=PROFILE | {"sex": "male"})

    assert account.get_report(report["id"])["values"][0]["refLow"] == "30"


def test_renamed_row_is_matched_again(account):
    report = account.add_printed_report()

    saved = save_results(account, report, [build_input(report["values"][1], name="Chloride")]).json()

    assert saved["values"][0]["analyteCode"] == "chloride"


def test_results_of_an_unreadable_report_can_be_entered_by_hand(account):
    report = account.add_files(analyzer=FailingAnalyzer(ValueError()))

    saved = save_results(account, report, [POTASSIUM_INPUT]).json()

    assert (saved["status"], saved["errorCode"], saved["values"][0]["flag"]) == ("ready", None, "in_range")


def send_entry(account, entry_id, value="4.1"):
    body = {"profileId": account.profile_id, "labDate": "2026-06-09", "values": [POTASSIUM_INPUT | {"value": value}]}
    return account.post("/reports/manual", json=body | {"entryId": entry_id}).raise_for_status().json()


@pytest.mark.parametrize(("entry_ids", "report_count"), [(("a", "a"), 1), (("a", "b"), 2), ((None, None), 2)])
def test_only_the_same_entry_id_reuses_a_report(account, entry_ids, report_count):
    for entry_id in entry_ids:
        send_entry(account, entry_id)

    assert len(account.sync()["changed"]["reports"]) == report_count


def test_resent_entry_saves_the_edits_made_meanwhile(account):
    send_entry(account, "a", value="4.1")

    assert [value["value"] for value in send_entry(account, "a", value="4.7")["values"]] == ["4.7"]


def test_entry_id_of_another_user_is_a_new_report(account, other_account):
    assert send_entry(account, "a")["id"] != send_entry(other_account, "a")["id"]


def test_report_can_be_entered_without_a_file(account):
    body = {"profileId": account.profile_id, "labDate": "2026-06-09", "values": [POTASSIUM_INPUT]}

    report = account.post("/reports/manual", json=body).json()

    assert (report["status"], report["values"][0]["analyteCode"]) == ("ready", "potassium")


@pytest.mark.parametrize("changes", [{"value": None}, {"value": "NaN"}, {"refLow": "9"}, {"textValue": "negative"}])
def test_invalid_row_is_refused_and_changes_nothing(account, changes):
    report = account.add_printed_report()

    assert save_results(account, report, [POTASSIUM_INPUT | changes]).status_code == 422
    assert account.get_report(report["id"]) == report


def test_future_date_is_refused(account):
    report = account.add_printed_report()

    assert account.patch(f"/reports/{report['id']}", json={"labDate": "2999-01-01"}).json()["fields"] == ["labDate"]


def test_moving_to_the_right_profile_clears_the_mismatch(account):
    report = account.add_printed_report(replace(FIXED_REPORT, sex=Sex.MALE))

    moved = account.patch(f"/reports/{report['id']}", json={"profileId": account.create_profile(sex="male")}).json()

    assert moved["reviewReasons"] == []


def test_moved_report_is_synced_out_of_one_profile_and_into_the_other(account):
    report = account.add_printed_report()
    cursor = account.sync()["cursor"]
    target_profile_id = account.create_profile(label="Mama")

    account.patch(f"/reports/{report['id']}", json={"profileId": target_profile_id})

    assert account.sync(cursor)["deleted"]["reports"] == [report["id"]]
    assert account.sync(profile_id=target_profile_id)["changed"]["reports"][0]["id"] == report["id"]


def test_catalog_search_suggests_names_in_the_users_language(account):
    suggestions = account.get("/analytes", params={"query": "ферит", "language": "uk"}).json()

    assert (suggestions[0]["code"], suggestions[0]["displayName"]) == ("ferritin", "Феритин")


def test_corrected_decimals_are_stored(account):
    report = account.add_printed_report()

    save_results(account, report, [build_input(report["values"][0], value="11.0")])

    assert account.get_report(report["id"])["values"][0]["value"] == "11.0"


def test_corrected_bound_stays_strict(account):
    misread_range = PrintedRange("<57", high=Decimal(57), is_high_strict=True)
    row = PrintedRow("HbA1c", "hba1c", Decimal("5.7"), unit="%", ranges=(misread_range,))
    report = account.add_printed_report(replace(FIXED_REPORT, rows=(row,)))

    value = save_results(account, report, [build_input(report["values"][0], refHigh="5.7")]).json()["values"][0]

    assert (value["refLabel"], value["flag"]) == ("<5.7", "high")


def test_corrected_unit_keeps_the_analyte_of_a_misread_name(account):
    row = replace(MISREAD_POTASSIUM, printed_name="P0tassiurn", unit="mmoI/I")
    report = account.add_printed_report(replace(FIXED_REPORT, rows=(row,)))

    saved = save_results(account, report, [build_input(report["values"][0], unit="mmol/L")]).json()

    assert saved["values"][0]["analyteCode"] == "potassium"


def test_unit_of_another_quantity_changes_the_analyte(account):
    row = PrintedRow("Lymphocytes", "lymphocytes_percent", Decimal("1.8"), unit="%")
    report = account.add_printed_report(replace(FIXED_REPORT, rows=(row,)))

    saved = save_results(account, report, [build_input(report["values"][0], unit="10^9/L")]).json()

    assert saved["values"][0]["analyteCode"] == "lymphocytes_count"


def test_renamed_manual_row_does_not_keep_the_specimen_of_its_old_name(account):
    report = add_results(account, "2026-06-09", {"name": "Urine glucose", "value": "5", "unit": "mmol/L"})

    saved = save_results(account, report, [build_input(report["values"][0], name="Glucose")]).json()

    assert saved["values"][0]["analyteCode"] == "glucose"


@pytest.mark.parametrize("number", ["0E+999999", "0E-999999", "1." + "0" * 20_000], ids=["large", "small", "zeros"])
def test_number_with_an_extreme_exponent_is_refused(account, number):
    report = account.add_printed_report()

    assert save_results(account, report, [POTASSIUM_INPUT | {"value": number}]).json()["fields"] == ["values.0.value"]


def test_correcting_the_profile_clears_the_mismatch(account):
    report = account.add_printed_report(replace(FIXED_REPORT, sex=Sex.MALE))

    account.put(f"/profiles/{account.profile_id}", json=PROFILE | {"sex": "male"})

    assert account.get_report(report["id"])["reviewReasons"] == []


def test_setting_the_date_clears_the_missing_date(account):
    report = account.add_printed_report(UNDATED_REPORT)

    assert account.patch(f"/reports/{report['id']}", json={"labDate": "2025-03-01"}).json()["reviewReasons"] == []


def test_moving_to_an_older_profile_clears_the_impossible_date(account):
    report = account.add_printed_report(replace(FIXED_REPORT, lab_date=date(1985, 1, 20)))
    parent_id = account.create_profile(birthDate="1960-02-01")

    assert account.patch(f"/reports/{report['id']}", json={"profileId": parent_id}).json()["reviewReasons"] == []
