import pytest

from plainlab.catalog.analytes import get_analyte
from plainlab.catalog.data_files import read_data_file
from plainlab.catalog.unit_repair import repair_unit
from plainlab.catalog.units import parse_unit


@pytest.mark.parametrize(
    ("ocr_text", "code", "expected"),
    [
        ("pmol/L", "creatinine", "µmol/L"),
        ("pg/dL", "iron", "µg/dL"),
        ("plU/mL", "tsh", "µIU/mL"),
        ("/pL", "wbc", "/µL"),
    ],
)
def test_micro_read_as_p_is_restored(ocr_text, code, expected):
    assert repair_unit(ocr_text, get_analyte(code)) == expected


@pytest.mark.parametrize(
    ("unit", "code"), [("pmol/L", "free_t4"), ("pg/mL", "vitamin_b12"), ("pg", "mch"), ("/pl", "rbc")]
)
def test_printed_pico_is_kept(unit, code):
    assert repair_unit(unit, get_analyte(code)) == unit


@pytest.mark.parametrize(
    ("ocr_text", "code", "expected"),
    [("10°/L", "wbc", "10^9/L"), ("10*/л", "rbc", "10^12/л"), ("x10?/pL", "platelets", "x10^3/µL")],
)
def test_lost_exponent_is_taken_from_the_analyte(ocr_text, code, expected):
    assert repair_unit(ocr_text, get_analyte(code)) == expected


def test_lost_exponent_is_not_guessed_without_an_analyte():
    assert repair_unit("10°/L") is None


@pytest.mark.parametrize(
    ("ocr_text", "expected"), [("r/n", "г/л"), ("MKMOЛb/Л", "мкмоль/л"), ("mg/dI", "mg/dl"), ("rnmol/L", "mmol/L")]
)
def test_look_alike_letters_are_replaced_in_the_printed_script(ocr_text, expected):
    assert repair_unit(ocr_text) == expected


def test_text_equally_near_several_units_is_not_repaired():
    assert repair_unit("zmol/L") is None


def test_word_is_not_repaired_into_a_unit():
    assert repair_unit("Normal", get_analyte("glucose")) is None


def test_every_known_spelling_is_a_unit_and_stays_unchanged():
    spellings = read_data_file("unit_repair.yaml")["spellings"]
    assert [text for text in spellings if parse_unit(text) is None or repair_unit(text) != text] == []
