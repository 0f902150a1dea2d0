"""Rows whose name, unit or value stands on another line."""

import pytest

from tests.support.text_pages import describe_rows, parse_row, parse_text


def read_names(text):
    return [row.printed_name for row in parse_text(text).rows]


def test_name_continues_below_its_value():
    text = """
        Холестерин ліпопротеїдів високої    1.53   ммоль/л   >1.0
        щільності (ЛПВЩ)
        Глюкоза                             5.1    ммоль/л   4.1-5.9
    """
    assert read_names(text) == ["Холестерин ліпопротеїдів високої щільності (ЛПВЩ)", "Глюкоза"]


def test_name_surrounds_a_centred_value():
    assert read_names("Protein C\n½               125    %    70-140\n½Aktivität") == ["Protein C Aktivität"]


def test_name_starts_above_its_value():
    text = "Mean corpuscular hemoglobin\nconcentration      33.1    g/dL    32-36"
    assert parse_row(text).analyte_code == "mchc"


def test_name_stands_below_its_value():
    assert read_names("               3,5    ng/mL    (2,0 - 9,0)\nÁcido fólico") == ["Ácido fólico"]


def test_method_under_a_name_is_not_part_of_it():
    assert read_names("Urea       40    mg/dL    13-43\n(Urease UV)") == ["Urea"]


def test_heading_above_a_name_is_not_part_of_it():
    assert read_names("ELECTROLYTES\nSodium      140    mmol/L    135-145") == ["Sodium"]


@pytest.mark.parametrize("name", ["CA 19-9", "Vitamin B 12", "25 OH Vitamin D", "Absolute CD 4 Helper"])
def test_number_inside_a_name_is_not_the_value(name):
    assert describe_rows(parse_text(f"{name}      31     U/mL     10-37")) == [f"{name} | 31 | U/mL | 10..37"]


def test_generic_row_name_gives_way_to_the_heading():
    text = """
        Пролактин
        Сыворотка крови. Метод: ЭХЛА
        Концентрация     ▲506 мкМЕ/мл     102 - 496
    """
    assert describe_rows(parse_text(text)) == ["Пролактин | 506 | мкМЕ/мл | 102..496"]


def test_card_is_read_without_its_gauge_labels():
    text = """
        Glucose
        Normal range: 65 - 99 mg/dL
                     93
            65              99
    """
    assert describe_rows(parse_text(text)) == ["Glucose | 93 | mg/dL | 65..99"]


def test_unit_continues_on_the_next_line():
    text = "eGFR     88     mL/min/     >60\n                1.73m2"
    assert parse_row(text).unit == "mL/min/1.73m2"


@pytest.mark.parametrize(
    "lines",
    [
        ["Нитриты      не             отрицательно", "             обнаружено"],
        ["             не", "½Нитриты                    отрицательно", "½            обнаружено"],
        ["Антитела     не             отрицательно", "к ВИЧ        обнаружено"],
    ],
)
def test_wrapped_negation_stays_with_its_result(lines):
    assert parse_row("\n".join(["Тест         Результат      Норма", *lines])).text_value == "не обнаружено"
