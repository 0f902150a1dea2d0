from dataclasses import replace

import pytest

from plainlab.analysis.interpretation.notices import Notice
from plainlab.analysis.interpretation.questions import write_questions
from plainlab.analysis.interpretation.summaries import summarize_report
from plainlab.analysis.interpretation.values import interpret_value
from plainlab.catalog.texts import get_analyte_text
from plainlab.enums import Flag, Language, ReproductiveState
from tests.analysis.interpretation.rows import MAN, WOMAN, build_previous, build_range, build_row, build_text_row

PREGNANT_WOMAN = replace(WOMAN, reproductive_state=ReproductiveState.PREGNANCY)
HIGH_ANTI_HBS = build_row("anti_hbs", "250", "mIU/mL", "<10")
HIGH_HCG = build_row("hcg", "48000", "mIU/mL", "<5")


def get_text(code):
    return get_analyte_text(code, Language.EN)


@pytest.mark.parametrize(
    "row",
    [HIGH_ANTI_HBS, build_text_row("rubella_igg", "Positive", "Negative"), build_text_row("measles_igg", "Immune")],
)
def test_protective_antibodies_raise_no_question_of_their_own(row):
    assert write_questions([interpret_value(row, WOMAN)], Language.EN) == ["When should I have my next routine tests?"]


def test_protective_antibodies_keep_the_flag_of_the_printed_range():
    assert interpret_value(HIGH_ANTI_HBS, WOMAN).flag is Flag.HIGH


def test_summary_calls_protective_antibodies_protection():
    summary = summarize_report([interpret_value(HIGH_ANTI_HBS, WOMAN)], Language.EN)
    assert summary.headline == "Some results suggest protection"
    assert summary.text == f"{get_text('anti_hbs').name} showed likely protection."


@pytest.mark.parametrize(
    "row", [build_row("anti_hbs", "3", "mIU/mL", "<10"), build_text_row("rubella_igg", "Non-immune", "Immune")]
)
def test_missing_protection_is_said_in_one_line(row):
    assert interpret_value(row, WOMAN).explanation.endswith("The test did not show protection.")


def test_faded_protection_is_not_called_back_in_range():
    value = interpret_value(build_row("anti_hbs", "3", "mIU/mL", "<10"), WOMAN, build_previous(HIGH_ANTI_HBS))
    assert "Back in range" not in value.explanation


@pytest.mark.parametrize(
    "row", [build_row("rubella_igg", "7", "IU/mL", "<5"), build_text_row("rubella_igg", "Equivocal", "Immune")]
)
def test_equivocal_antibody_result_is_a_finding_and_not_protection(row):
    value = interpret_value(row, WOMAN)
    assert (value.is_finding, value.caveat) == (True, None)


@pytest.mark.parametrize(
    "row",
    [
        build_text_row("hiv_screen", "Reactive", "Non-reactive"),
        build_text_row("hiv_screen", "слабоположительный"),
        build_row("anti_hcv", "12.4", "", "<1.0"),
        build_text_row("stool_occult_blood", "positivo", "negativo"),
    ],
)
def test_positive_screening_test_gets_a_notice_and_is_called_no_diagnosis(row):
    value = interpret_value(row, MAN)
    assert value.notice is Notice.SOON
    assert "not a diagnosis" in value.explanation


@pytest.mark.parametrize("text", ["Not reactive", "Non reactive", "нереактивный", "nicht reaktiv"])
def test_negative_screening_test_is_in_range(text):
    assert interpret_value(build_text_row("hiv_screen", text, "Negative"), MAN).flag is Flag.IN_RANGE


@pytest.mark.parametrize(
    "row",
    [
        build_text_row("hiv_screen", "Non-reactive", "Non-reactive"),
        build_row("troponin_t", "6", "ng/L", "<14"),
        build_row("psa", "1.1", "ng/mL", "0-4"),
    ],
)
def test_result_under_a_cutoff_says_what_the_test_can_miss(row):
    assert get_text(row.analyte_code).low in interpret_value(row, MAN).full_explanation


def test_other_result_under_an_upper_limit_is_not_explained_as_low():
    value = interpret_value(build_row("homocysteine", "9", "µmol/L", "<15"), MAN)
    assert get_text("homocysteine").low not in value.full_explanation


def test_word_without_a_range_is_explained_by_its_polarity():
    assert get_text("rh_factor").low in interpret_value(build_text_row("rh_factor", "Negative"), WOMAN).full_explanation


def test_high_hcg_in_pregnancy_is_summarized_as_common():
    summary = summarize_report([interpret_value(HIGH_HCG, PREGNANT_WOMAN)], Language.EN)
    assert summary.text == "hCG came back high, which is common in pregnancy."


@pytest.mark.parametrize("row", [build_row("hcg", "2", "IU/L", "<5"), build_row("rubella_igg", "2", "IU/mL", "<10")])
def test_negative_hcg_or_rubella_igg_in_pregnancy_is_not_summarized_as_fine(row):
    summary = summarize_report([interpret_value(row, PREGNANT_WOMAN)], Language.EN)
    assert summary.headline == "Some results are worth a look"


def test_hcg_in_pregnancy_raises_a_question_about_the_stage():
    questions = write_questions([interpret_value(HIGH_HCG, PREGNANT_WOMAN)], Language.EN)
    assert questions[0].endswith("Is that expected at this stage of pregnancy?")


@pytest.mark.parametrize(("context", "expected"), [(WOMAN, Notice.SOON), (PREGNANT_WOMAN, None)])
def test_high_prolactin_gets_a_notice_only_outside_pregnancy(context, expected):
    assert interpret_value(build_row("prolactin", "180", "ng/mL", "4.8-23.3"), context).notice is expected


@pytest.mark.parametrize(("result", "expected"), [("2.5", True), ("1.6", False)])
def test_special_case_range_is_named_when_it_contains_the_result(result, expected):
    ranges = (build_range("0.8-1.2"), build_range("2.0-3.0", special_condition="on anticoagulants"))
    value = interpret_value(build_row("inr", result, ranges=ranges), MAN)
    assert ("on anticoagulants" in value.full_explanation) is expected


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        (build_row("troponin_t", "20", "ng/L", "<14"), Notice.SOON),
        (build_text_row("troponin_i", "Positive"), Notice.SOON),
        (build_row("troponin_i", "2.4", "ng/mL", "<0.04"), Notice.CRITICAL),
        (build_row("inr", "7.8", "", "0.8-1.2"), Notice.CRITICAL),
    ],
)
def test_raised_troponin_or_inr_gets_a_notice_by_its_level(row, expected):
    assert interpret_value(row, MAN).notice is expected


@pytest.mark.parametrize(
    ("text", "expected_text", "expected"),
    [
        ("Straw", "Yellow", Flag.IN_RANGE),
        ("світло-жовтий", "солом’яно-жовтий", Flag.IN_RANGE),
        ("Red", "Yellow", Flag.DISCUSS),
        ("темно-желтый", "соломенно-желтый", Flag.DISCUSS),
    ],
)
def test_only_usual_shades_of_urine_match_each_other(text, expected_text, expected):
    assert interpret_value(build_text_row("urine_color", text, expected_text), MAN).flag is expected


def test_titre_below_a_dilution_does_not_differ_from_negative():
    assert interpret_value(build_text_row("ana", "<1:80", "Negative"), WOMAN).flag is Flag.UNKNOWN
