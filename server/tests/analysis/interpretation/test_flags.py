import pytest

from plainlab.analysis.interpretation.flags import Position, compute_flag, compute_position
from plainlab.analysis.printed import LabFlag
from plainlab.enums import Flag
from tests.analysis.interpretation.rows import build_range, build_row, build_text_row


def get_flag(row):
    return compute_flag(row, row.ranges[0] if row.ranges else None)


@pytest.mark.parametrize(
    ("result", "expected"),
    [
        ("8.0", Flag.LOW),
        ("9.99", Flag.LOW),
        ("10", Flag.DISCUSS),
        ("10.5", Flag.DISCUSS),
        ("15", Flag.IN_RANGE),
        ("19.5", Flag.DISCUSS),
        ("20.01", Flag.HIGH),
    ],
)
def test_flag_follows_the_printed_range(result, expected):
    assert get_flag(build_row("other_test", result, range_text="10-20")) is expected


@pytest.mark.parametrize(
    ("result", "expected"),
    [
        ("4", Position.FAR_BELOW),
        ("8", Position.BELOW),
        ("9", Position.SLIGHTLY_BELOW),
        ("22", Position.SLIGHTLY_ABOVE),
        ("23", Position.ABOVE),
        ("40", Position.FAR_ABOVE),
    ],
)
def test_position_grades_the_distance_from_the_bound(result, expected):
    assert compute_position(build_row("other_test", result), build_range("10-20")) is expected


def test_value_equal_to_a_strict_bound_is_outside():
    assert get_flag(build_row("other_test", "21", range_text="<21")) is Flag.HIGH


def test_margin_of_a_narrow_range_comes_from_its_width():
    assert get_flag(build_row("sodium", "138", "mmol/L", "135-145")) is Flag.IN_RANGE


def test_bound_of_zero_has_no_margin():
    assert get_flag(build_row("other_test", "0", range_text="0-5")) is Flag.IN_RANGE


def test_catalog_turns_the_margin_off():
    assert get_flag(build_row("mcv", "80.5", "fL", "80-100")) is Flag.IN_RANGE


def test_one_sided_range_is_applied():
    assert get_flag(build_row("egfr", "92", "mL/min", ">59")) is Flag.IN_RANGE


@pytest.mark.parametrize(
    ("result", "range_text", "expected"),
    [
        ("<10", "<14", Flag.IN_RANGE),
        ("<14", "<14", Flag.IN_RANGE),
        ("<5", "0-5", Flag.IN_RANGE),
        (">60", ">60", Flag.IN_RANGE),
        (">=60", ">60", Flag.UNKNOWN),
        ("<0.5", "0.4-4.0", Flag.UNKNOWN),
        ("<0.4", "0.4-4.0", Flag.LOW),
        ("<=0.4", "0.4-4.0", Flag.UNKNOWN),
        (">2000", "200-900", Flag.HIGH),
    ],
)
def test_comparator_gets_the_flag_that_every_possible_value_shares(result, range_text, expected):
    assert get_flag(build_row("other_test", result, range_text=range_text)) is expected


@pytest.mark.parametrize(
    "text",
    ["Negative", "neg.", "not detected", "no se observan", "nicht nachweisbar", "не виявлено", "отриц.", "0", "-"],
)
def test_synonym_of_negative_matches_a_negative_expectation(text):
    assert get_flag(build_text_row("urine_nitrite", text, "negative")) is Flag.IN_RANGE


@pytest.mark.parametrize("text", ["positive", "++", "trace", "обнаружено"])
def test_text_that_differs_from_the_expectation_is_discuss(text):
    assert get_flag(build_text_row("urine_nitrite", text, "negative")) is Flag.DISCUSS


def test_text_matches_one_of_the_printed_alternatives():
    assert get_flag(build_text_row("urine_color", "Straw", "yellow, straw")) is Flag.IN_RANGE


def test_text_without_an_expectation_is_unknown():
    assert get_flag(build_text_row("urine_color", "yellow")) is Flag.UNKNOWN


def test_negative_text_is_inside_a_range_that_starts_at_zero():
    assert get_flag(build_text_row("urine_protein", "negative", "0-0.14")) is Flag.IN_RANGE


def test_zero_matches_a_negative_expectation():
    assert get_flag(build_row("urine_glucose", "0", "mg/dL", "negative")) is Flag.IN_RANGE


def test_amount_in_urine_differs_from_a_negative_expectation():
    assert get_flag(build_row("urine_glucose", "50", "mg/dL", "negative")) is Flag.DISCUSS


def test_assay_index_cannot_be_checked_against_a_word():
    assert get_flag(build_row("hbsag", "0.21", "S/CO", "non-reactive")) is Flag.UNKNOWN


@pytest.mark.parametrize(("text", "expected"), [("2-3", Flag.IN_RANGE), ("4-6", Flag.HIGH), ("1-2-8", Flag.HIGH)])
def test_interval_is_compared_by_its_upper_end(text, expected):
    assert get_flag(build_text_row("urine_wbc", text, "0-5")) is expected


@pytest.mark.parametrize(
    ("text", "expected"), [("1:40", Flag.IN_RANGE), ("<1:80", Flag.IN_RANGE), ("1:320", Flag.HIGH)]
)
def test_titre_is_compared_by_its_dilution(text, expected):
    assert get_flag(build_text_row("ana", text, "<1:80")) is expected


def test_value_without_a_printed_range_is_unknown():
    assert get_flag(build_row("glucose", "300", "mg/dL")) is Flag.UNKNOWN


@pytest.mark.parametrize("range_text", ["10-20", None])
def test_lab_mark_makes_an_unremarkable_row_discuss(range_text):
    assert get_flag(build_row("other_test", "15", range_text=range_text, lab_flag=LabFlag.HIGH)) is Flag.DISCUSS


def test_positive_result_of_a_normally_negative_test_is_discuss():
    assert get_flag(build_text_row("hbsag", "reactive")) is Flag.DISCUSS
