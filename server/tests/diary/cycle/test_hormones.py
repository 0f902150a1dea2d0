from dataclasses import replace
from datetime import date
from decimal import Decimal

from dev.fake_analyzer import FIXED_REPORT
from plainlab.analysis.printed import PrintedRange, PrintedRow
from plainlab.enums import CyclePhase, ReproductiveState
from tests.support.accounts import PROFILE
from tests.support.diary import delete_record, log_flow, put_record
from tests.support.results import get_first_value

LH_RANGES = (
    PrintedRange("2.4-12.6", Decimal("2.4"), Decimal("12.6"), cycle_phase=CyclePhase.FOLLICULAR),
    PrintedRange("14-96", Decimal(14), Decimal(96), cycle_phase=CyclePhase.OVULATORY),
    PrintedRange("1-11.4", Decimal(1), Decimal("11.4"), cycle_phase=CyclePhase.LUTEAL),
    PrintedRange("7.7-59", Decimal("7.7"), Decimal(59), reproductive_state=ReproductiveState.MENOPAUSE),
)
LH_ROW = PrintedRow(printed_name="LH", analyte_code="lh", value=Decimal(30), unit="IU/L", ranges=LH_RANGES)


def add_lh_report(account, lab_date="2026-05-06"):
    return account.add_printed_report(replace(FIXED_REPORT, lab_date=date.fromisoformat(lab_date), rows=(LH_ROW,)))


def select_phase(account, report, phase):
    account.patch(f"/reports/{report['id']}", json={"selectedCyclePhase": phase}).raise_for_status()


def test_period_three_days_before_the_lab_date_names_the_follicular_phase(account):
    log_flow(account, "2026-05-03")

    [value] = add_lh_report(account)["values"]

    assert value["cyclePhase"] == "follicular"
    assert "follicular phase" in value["explanation"]


def test_same_value_is_flagged_differently_in_two_phases(account):
    log_flow(account, "2026-05-03")

    values = [add_lh_report(account, lab_date)["values"][0] for lab_date in ("2026-05-06", "2026-05-17")]

    assert [(value["cyclePhase"], value["flag"]) for value in values] == [
        ("follicular", "high"),
        ("ovulatory", "in_range"),
    ]


def test_comparison_notes_different_phases(account):
    log_flow(account, "2026-05-03")
    add_lh_report(account, "2026-05-06")

    assert add_lh_report(account, "2026-05-17")["values"][0]["change"]["isPhaseDifferent"]


def test_explanation_says_that_cycle_data_is_missing(account):
    [value] = add_lh_report(account)["values"]

    assert (value["flag"], value["isCycleDataMissing"]) == ("unknown", True)
    assert "no cycle data" in value["explanation"]


def test_logging_the_period_later_updates_the_synced_report(account):
    add_lh_report(account)
    cursor = account.sync()["cursor"]

    log_flow(account, "2026-05-03")

    assert account.sync(cursor)["changed"]["reports"][0]["values"][0]["flag"] == "high"


def test_deleting_the_period_removes_the_phase(account):
    log_flow(account, "2026-05-03")
    report = add_lh_report(account)

    delete_record(account, "cycle-days/2026-05-03")

    assert get_first_value(account, report)["isCycleDataMissing"]


def test_selected_phase_overrides_the_log(account):
    log_flow(account, "2026-05-03")
    report = add_lh_report(account)

    select_phase(account, report, "ovulatory")

    assert get_first_value(account, report)["refLabel"] == "14–96"


def test_clearing_the_selected_phase_returns_to_the_log(account):
    log_flow(account, "2026-05-03")
    report = add_lh_report(account)
    select_phase(account, report, "ovulatory")

    select_phase(account, report, None)

    assert get_first_value(account, report)["cyclePhase"] == "follicular"


def test_state_selects_its_printed_range(account):
    report = add_lh_report(account)

    put_record(account, "reproductive-states/a", state="menopause", startDate="2025-01-01")

    assert get_first_value(account, report)["refLabel"] == "7.7–59"


def test_state_that_ended_before_the_lab_date_does_not_apply(account):
    put_record(account, "reproductive-states/a", state="pregnancy", startDate="2025-01-01", endDate="2025-09-01")
    log_flow(account, "2026-05-03")

    assert add_lh_report(account)["values"][0]["cyclePhase"] == "follicular"


def test_log_is_ignored_after_the_profile_is_corrected_to_male(account):
    log_flow(account, "2026-05-03")
    report = add_lh_report(account)

    account.put(f"/profiles/{account.profile_id}", json=PROFILE | {"sex": "male"})

    assert get_first_value(account, report)["refLabel"] is None
