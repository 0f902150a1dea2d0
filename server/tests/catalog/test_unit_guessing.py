from decimal import Decimal

from plainlab.catalog.analytes import get_analyte
from plainlab.catalog.conversion import is_plausible
from plainlab.catalog.unit_guessing import guess_unit


def guess(text, code, number, seen_units=()):
    return guess_unit([text], get_analyte(code), lambda unit: is_plausible(Decimal(number), unit, code), seen_units)


def test_slash_read_as_a_letter_is_restored():
    assert guess("mgldi", "triglycerides", "150").text == "mg/dL"


def test_unit_in_which_the_number_is_impossible_is_not_guessed():
    assert guess("g/d", "hemoglobin", "140").text == "g/L"


def test_script_follows_the_other_units_of_the_report():
    assert guess("Hr/an", "free_t4", "2.1", seen_units=["ммоль/л"]).text == "нг/дл"


def test_text_equally_near_two_units_is_uncertain():
    assert not guess("?g/mL", "ferritin", "15").is_certain


def test_unrelated_text_gives_no_guess():
    assert guess("Calculated", "glucose", "99") is None
