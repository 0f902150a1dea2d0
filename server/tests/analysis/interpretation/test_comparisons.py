from dataclasses import replace

import pytest
from hypothesis import given, strategies

from plainlab.analysis.interpretation.comparisons import Direction
from plainlab.analysis.interpretation.values import interpret_value
from plainlab.enums import CyclePhase, Flag
from tests.analysis.interpretation.rows import WOMAN, build_previous, build_row

# The widest numbers that the API accepts, in units 12 orders of magnitude apart.
NUMBERS = strategies.decimals(min_value=-(10**12) + 1, max_value=10**12 - 1, places=8).map(lambda number: f"{number:f}")
UNITS = strategies.sampled_from(["g/dL", "pg/mL", "mmol/L", "pmol/L"])


def get_change(previous_row, row):
    return interpret_value(row, WOMAN, build_previous(previous_row)).change


def test_delta_is_new_minus_old():
    change = get_change(build_row("ferritin", "24", "ng/mL"), build_row("ferritin", "11", "ng/mL"))
    assert (change.direction, change.delta) == (Direction.FELL, -13)


@pytest.mark.parametrize(
    ("code", "previous", "current"),
    [
        ("vitamin_d", ("40", "mcg/L"), ("100", "nmol/L")),
        ("hematocrit", ("43", "%"), ("0.43", "L/L")),
        ("wbc", ("6200", "/uL"), ("6.2", "10^9/L")),
        ("wbc", ("5.1", "/nl"), ("5.1", "10^9/L")),
    ],
)
def test_same_amount_in_an_equivalent_unit_is_unchanged(code, previous, current):
    assert get_change(build_row(code, *previous), build_row(code, *current)).direction is Direction.UNCHANGED


def test_previous_value_and_delta_are_in_the_newer_unit():
    change = get_change(build_row("glucose", "90", "mg/dL"), build_row("glucose", "5.6", "mmol/L"))
    assert (str(change.previous_value), str(change.delta)) == ("5.0", "0.6")


def test_converted_value_keeps_its_significant_digits():
    change = get_change(build_row("glucose", "98", "mg/dL"), build_row("glucose", "5", "mmol/L"))
    assert str(change.previous_value) == "5.4"


@given(previous=NUMBERS, previous_unit=UNITS, current=NUMBERS, current_unit=UNITS)
def test_any_accepted_numbers_have_a_delta(previous, previous_unit, current, current_unit):
    change = get_change(build_row("glucose", previous, previous_unit), build_row("glucose", current, current_unit))
    assert change.delta is not None


def test_units_that_are_not_equivalents_are_not_comparable():
    change = get_change(build_row("lipoprotein_a", "30", "mg/dL"), build_row("lipoprotein_a", "75", "nmol/L"))
    assert (change.direction, change.previous_value, change.delta) == (Direction.NOT_COMPARABLE, None, None)


def test_comparator_has_no_delta():
    change = get_change(build_row("rheumatoid_factor", "12", "IU/mL"), build_row("rheumatoid_factor", "<10", "IU/mL"))
    assert change.delta is None


def test_each_result_is_flagged_against_its_own_range():
    previous = build_previous(build_row("ferritin", "25", "ng/mL", "15-150"))
    value = interpret_value(build_row("ferritin", "25", "ng/mL", "30-400"), WOMAN, previous)
    assert (value.change.previous_flag, value.flag) == (Flag.IN_RANGE, Flag.LOW)


def test_return_into_the_range_is_recognized():
    change = get_change(
        build_row("vitamin_d", "26", "ng/mL", "30-100"), build_row("vitamin_d", "42", "ng/mL", "30-100")
    )
    assert change.is_back_in_range


@pytest.mark.parametrize(("code", "expected"), [("lh", True), ("ferritin", False)])
def test_different_phases_matter_only_for_cycle_hormones(code, expected):
    previous = build_previous(build_row(code, "5"), context=replace(WOMAN, cycle_phase=CyclePhase.FOLLICULAR))
    value = interpret_value(build_row(code, "30"), replace(WOMAN, cycle_phase=CyclePhase.OVULATORY), previous)
    assert value.change.is_phase_different is expected


@pytest.mark.parametrize(
    ("code", "previous", "current"),
    [
        ("urine_specific_gravity", ("1.020", ""), ("1020", "")),
        ("urine_specific_gravity", ("1020", "г/л"), ("1.020", "г/л")),
        ("hematocrit", ("43", ""), ("0.43", "")),
    ],
)
def test_same_amount_in_another_customary_magnitude_is_unchanged(code, previous, current):
    assert get_change(build_row(code, *previous), build_row(code, *current)).direction is Direction.UNCHANGED
