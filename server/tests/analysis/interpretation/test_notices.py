from dataclasses import replace
from datetime import date

import pytest

from plainlab.analysis.interpretation.notices import Notice, describe_notice
from plainlab.analysis.interpretation.values import interpret_value
from plainlab.enums import Language, Specimen
from tests.analysis.interpretation.rows import GIRL, MAN, build_row


@pytest.mark.parametrize(
    ("code", "result", "unit"),
    [
        ("potassium", "6.5", "mmol/L"),
        ("glucose", "40", "mg/dL"),
        ("glucose", "<2.0", "mmol/L"),
        ("hemoglobin", "6.1", "g/dL"),
        ("platelets", "20000", "/uL"),
    ],
)
def test_result_beyond_a_critical_limit_gets_a_notice_in_any_unit(code, result, unit):
    assert interpret_value(build_row(code, result, unit), MAN).notice is Notice.CRITICAL


def test_comparator_that_may_be_within_the_limit_gets_no_notice():
    assert interpret_value(build_row("glucose", "<5", "mmol/L"), MAN).notice is None


@pytest.mark.parametrize(("result", "expected"), [("15.1", None), ("12.0", None), ("5.0", Notice.CRITICAL)])
def test_misprinted_unit_raises_a_notice_only_far_outside_the_range(result, expected):
    assert interpret_value(build_row("hemoglobin", result, "g/L", "13.0-17.0"), MAN).notice is expected


def test_adult_limits_do_not_apply_to_a_child():
    assert interpret_value(build_row("potassium", "6.5", "mmol/L"), GIRL).notice is None


@pytest.mark.parametrize(("result", "expected"), [("6.0", None), ("28", Notice.SOON)])
def test_child_gets_the_soon_notice_outside_both_the_printed_range_and_the_threshold(result, expected):
    assert interpret_value(build_row("glucose", result, "mmol/L", "3.3-5.6"), GIRL).notice is expected


def test_egfr_printed_without_body_surface_area_gets_the_soon_notice():
    assert interpret_value(build_row("egfr", "25", "ml/min", ">59"), MAN).notice is Notice.SOON


def test_any_share_of_blasts_gets_the_soon_notice():
    assert interpret_value(build_row("blasts_percent", "1", "%"), MAN).notice is Notice.SOON


def test_urine_result_gets_no_blood_notice():
    assert interpret_value(build_row("urine_wbc", "1", "/hpf"), MAN).notice is None


def test_creatinine_clearance_stored_as_blood_keeps_its_notice():
    row = replace(build_row("creatinine_clearance", "25", "mL/min", ">80"), specimen=Specimen.BLOOD)
    assert interpret_value(row, MAN).notice is Notice.SOON


def test_result_past_a_threshold_gets_the_soon_notice():
    assert interpret_value(build_row("egfr", "25", "mL/min/1.73m2", ">59"), MAN).notice is Notice.SOON


@pytest.mark.parametrize(("result", "expected"), [("60", None), ("400", Notice.SOON)])
def test_soon_threshold_can_be_a_multiple_of_the_printed_limit(result, expected):
    assert interpret_value(build_row("alt", result, "U/L", "<41"), MAN).notice is expected


@pytest.mark.parametrize(("today", "expected"), [(date(2026, 6, 15), "today"), (date(2026, 6, 16), "has seen")])
def test_critical_wording_changes_after_14_days(today, expected):
    assert expected in describe_notice(Notice.CRITICAL, "Potassium", date(2026, 6, 1), today, Language.EN)
