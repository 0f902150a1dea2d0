from tests.support.text_pages import describe_rows, parse_text


def test_value_in_a_second_unit_beside_the_method_belongs_to_the_test_above():
    text = """
    Glucosa         97      mg/dL     74-106
    Hexoquinasa     5,38    mmol/L    4,11-5,88
    """
    assert [row.analyte_code for row in parse_text(text).rows] == ["glucose", "glucose"]


def test_unknown_test_whose_value_is_no_conversion_keeps_its_name():
    text = """
    Glucosa         97      mg/dL     74-106
    Xilosa libre    2,10    mmol/L    1,30-3,90
    """
    assert parse_text(text).rows[1].printed_name == "Xilosa libre"


def test_name_between_its_values_in_two_units_names_both():
    text = """
    Test            Result         Reference
                    7.4 mmol/L     3.9-6.1 mmol/L
    ½Glucose
    ½               133 mg/dL      70-110 mg/dL
    """
    assert describe_rows(parse_text(text)) == ["Glucose | 7.4 | mmol/L | 3.9..6.1", "Glucose | 133 | mg/dL | 70..110"]


def test_worded_result_and_expectation_that_both_wrap_are_one_row():
    text = """
    Тест                              Результат      Норма
    Антитела к Treponema pallidum,    Не             Не
    суммарные                         обнаружено     обнаружено
    """
    assert [row.text_value for row in parse_text(text).rows] == ["Не обнаружено"]
