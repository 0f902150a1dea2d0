from dataclasses import replace

import pytest

from plainlab.analysis.interpretation.values import interpret_value
from plainlab.catalog.texts import get_analyte_text
from plainlab.enums import CyclePhase, Flag, Language, ReproductiveState
from tests.analysis.interpretation.rows import GIRL, MAN, WOMAN, build_previous, build_range, build_row

FERRITIN_TEXT = get_analyte_text("ferritin", Language.EN)
LOW_FERRITIN = build_row("ferritin", "11", "ng/mL", "15-150")
LH = build_row(
    "lh",
    "30",
    "IU/L",
    ranges=(
        build_range("2.4-12.6", cycle_phase=CyclePhase.FOLLICULAR),
        build_range("14.0-95.6", cycle_phase=CyclePhase.OVULATORY),
    ),
)


def get_remark(audience):
    return next(remark.text for remark in FERRITIN_TEXT.remarks if remark.audience == audience)


def test_one_line_says_what_the_test_is_and_where_the_result_lies():
    value = interpret_value(build_row("ferritin", "14", "ng/mL", "15-150"), WOMAN)
    assert value.explanation == f"{FERRITIN_TEXT.brief} A little below the lab’s range."


def test_full_explanation_names_the_result_and_the_printed_range():
    assert "11 ng/mL, is below the lab’s range (15–150)" in interpret_value(LOW_FERRITIN, WOMAN).full_explanation


def test_low_result_gets_only_the_text_for_low():
    explanation = interpret_value(LOW_FERRITIN, WOMAN).full_explanation
    assert FERRITIN_TEXT.low in explanation
    assert FERRITIN_TEXT.high not in explanation


@pytest.mark.parametrize(
    ("context", "expected"),
    [
        (WOMAN, True),
        (MAN, False),
        (GIRL, False),
        (replace(WOMAN, age_years=70), False),
        (replace(WOMAN, reproductive_state=ReproductiveState.MENOPAUSE), False),
    ],
)
def test_remark_on_periods_reaches_only_its_audience(context, expected):
    assert (get_remark("menstruating_age") in interpret_value(LOW_FERRITIN, context).full_explanation) is expected


def test_child_gets_no_adult_remark():
    value = interpret_value(build_row("ferritin", "400", "ng/mL", "15-150"), GIRL)
    assert get_remark("adult") not in value.full_explanation


def test_full_explanation_names_the_previous_result():
    value = interpret_value(LOW_FERRITIN, WOMAN, build_previous(build_row("ferritin", "24", "ng/mL")))
    assert "That is down from 24 ng/mL on 9 June 2026." in value.full_explanation


def test_numbers_keep_their_decimals_and_follow_the_language():
    value = interpret_value(build_row("tsh", "2.10", "mIU/L", "0.4-4.0"), replace(WOMAN, language=Language.DE))
    assert "2,10 mIU/L im Referenzbereich des Labors (0,4–4,0)" in value.full_explanation


def test_date_abbreviation_does_not_double_the_full_stop():
    value = interpret_value(LOW_FERRITIN, replace(WOMAN, language=Language.RU), build_previous(LOW_FERRITIN))
    assert "г.\n" in value.full_explanation


def test_analyte_outside_the_catalog_keeps_its_printed_name():
    value = interpret_value(replace(build_row("other_1", "8", range_text="10-20"), printed_name="Zeta"), WOMAN)
    assert (value.display_name, value.explanation) == ("Zeta", "Below the lab’s range.")


def test_special_case_range_is_named():
    row = build_row("inr", "2.5", ranges=(build_range("2-3", special_condition="on anticoagulants"),))
    assert "special case: on anticoagulants" in interpret_value(row, MAN).explanation


@pytest.mark.parametrize(
    ("phase", "expected"), [(CyclePhase.FOLLICULAR, Flag.HIGH), (CyclePhase.OVULATORY, Flag.IN_RANGE)]
)
def test_same_hormone_value_is_flagged_by_phase(phase, expected):
    assert interpret_value(LH, replace(WOMAN, cycle_phase=phase)).flag is expected


def test_hormone_explanation_names_the_phase():
    assert "follicular phase" in interpret_value(LH, replace(WOMAN, cycle_phase=CyclePhase.FOLLICULAR)).explanation


def test_hormone_without_cycle_data_says_so_and_shows_every_range():
    explanation = interpret_value(LH, WOMAN).full_explanation
    assert "no cycle data" in explanation
    assert "2.4-12.6; 14.0-95.6" in explanation


def test_hormone_of_a_man_has_no_cycle_remark():
    assert "cycle data" not in interpret_value(build_row("lh", "5", "IU/L", "1.7-8.6"), MAN).full_explanation


def test_pregnant_woman_gets_the_remark_about_pregnancy():
    row = build_row("bile_acids", "25", "µmol/L", "<10")
    value = interpret_value(row, replace(WOMAN, reproductive_state=ReproductiveState.PREGNANCY))
    assert get_analyte_text("bile_acids", Language.EN).remarks[0].text in value.full_explanation


def test_pregnancy_qualifies_any_result_outside_a_general_range():
    value = interpret_value(LOW_FERRITIN, replace(WOMAN, reproductive_state=ReproductiveState.PREGNANCY))
    assert "Taken during pregnancy. The lab printed no separate range" in value.full_explanation
