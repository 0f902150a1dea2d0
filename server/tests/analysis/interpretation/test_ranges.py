from dataclasses import replace
from datetime import date

import pytest

from plainlab.analysis.interpretation.context import PatientContext, compute_age_years
from plainlab.analysis.interpretation.ranges import select_range
from plainlab.enums import CyclePhase, ReproductiveState, Sex
from tests.analysis.interpretation.rows import GIRL, MAN, WOMAN, build_range

FOR_WOMEN = build_range("12-16", sex=Sex.FEMALE)
FOR_MEN = build_range("13-17", sex=Sex.MALE)
FOR_CHILDREN = build_range("11-14", max_age_years=12)
FOLLICULAR = build_range("2.4-12.6", cycle_phase=CyclePhase.FOLLICULAR)
LUTEAL = build_range("1.0-11.4", cycle_phase=CyclePhase.LUTEAL)
MENOPAUSAL = build_range("7.7-58.5", reproductive_state=ReproductiveState.MENOPAUSE)


@pytest.mark.parametrize(("context", "expected"), [(WOMAN, FOR_WOMEN), (MAN, FOR_MEN), (GIRL, FOR_CHILDREN)])
def test_range_is_selected_by_sex_and_age(context, expected):
    assert select_range([FOR_WOMEN, FOR_MEN, FOR_CHILDREN], context) is expected


def test_no_range_is_selected_for_an_unknown_sex():
    assert select_range([FOR_WOMEN, FOR_MEN], PatientContext()) is None


def test_upper_age_limit_is_exclusive():
    assert select_range([FOR_CHILDREN], replace(GIRL, age_years=12)) is None


def test_normal_tier_is_selected():
    normal = build_range("70-99")
    assert select_range([normal, build_range("100-125", is_abnormal_tier=True)], WOMAN) is normal


def test_range_is_selected_by_cycle_phase():
    assert select_range([FOLLICULAR, LUTEAL], replace(WOMAN, cycle_phase=CyclePhase.LUTEAL)) is LUTEAL


def test_no_phase_range_is_selected_without_cycle_data():
    assert select_range([FOLLICULAR, LUTEAL, MENOPAUSAL], WOMAN) is None


def test_reproductive_state_takes_precedence_over_the_phase():
    context = replace(WOMAN, cycle_phase=CyclePhase.LUTEAL, reproductive_state=ReproductiveState.MENOPAUSE)
    assert select_range([FOLLICULAR, LUTEAL, MENOPAUSAL], context) is MENOPAUSAL


def test_general_range_takes_precedence_over_a_special_case():
    general = build_range("0.8-1.2")
    assert select_range([build_range("2-3", special_condition="on warfarin"), general], MAN) is general


def test_no_range_is_selected_among_unlabelled_ranges_that_differ():
    assert select_range([build_range("1-2"), build_range("3-4")], MAN) is None


@pytest.mark.parametrize(
    ("birth_date", "on_date", "expected"),
    [
        (date(2008, 6, 9), date(2026, 6, 8), 17),
        (date(2008, 6, 9), date(2026, 6, 9), 18),
        (date(2008, 2, 29), date(2026, 2, 28), 17),
        (date(2008, 2, 29), date(2026, 3, 1), 18),
    ],
)
def test_age_changes_on_the_birthday(birth_date, on_date, expected):
    assert int(compute_age_years(birth_date, on_date)) == expected
