import pytest

from tests.support.text_pages import describe_rows, parse_row, parse_text

SODIUM_LINE = "Sodium 140 mmol/L [135-145]"


@pytest.mark.parametrize("instrument", ["Architect c8000", "Cobas c 501"])
def test_instrument_model_is_no_range(instrument):
    row = parse_row(f"Калий    4,2    ммоль/л    3,5...5,1    {instrument}")
    assert [(str(printed.low), str(printed.high)) for printed in row.ranges] == [("3.5", "5.1")]


def test_unit_after_a_two_character_flag_is_read():
    assert parse_row("Hämoglobin    11.2 !- g/dl    (12.0-16.0)").unit == "g/dl"


@pytest.mark.parametrize(
    "lines",
    [
        "Liver function tests - Normal",
        "Doe J et al. JAMA. 2013;310(19): 2061-2068",
        "HbA1c\n6.5 % and above    Diabetic",
    ],
    ids=["panel_status", "citation", "threshold"],
)
def test_text_in_the_form_of_a_result_gives_no_row(lines):
    assert describe_rows(parse_text(f"{SODIUM_LINE}\n{lines}")) == ["Sodium | 140 | mmol/L | 135..145"]


def test_worded_result_does_not_continue_into_the_next_row():
    report = parse_text("""
        Prueba        Resultado    Unidad    Valores referencia
        Creatinina    96,4         mg/dL     20 - 300
        Nitritos      Negativo
        Sedimento     No procede
    """)
    assert report.rows[1].text_value == "Negativo"
