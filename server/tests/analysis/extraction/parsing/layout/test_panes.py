from decimal import Decimal

from tests.support.text_pages import describe_rows, parse_text


def list_names(text):
    return [row.printed_name for row in parse_text(text).rows]


def test_numbered_panes_are_read_without_their_numbers():
    text = """
    1 WBC    6.1    10^9/L    4.0-10.0        4 HCT     41.0    %     35-49
    2 RBC    4.48   10^12/L   3.5-5.2         5 MCV     88.0    fL    80-100
    3 HGB    138    g/L       120-160         6 MCH     30.3    pg    27-34
    """
    assert list_names(text) == ["WBC", "RBC", "HGB", "HCT", "MCV", "MCH"]


def test_results_that_count_up_are_no_row_numbers():
    text = """
    Basophils      1    %    0-2
    Eosinophils    2    %    1-6
    Monocytes      3    %    2-10
    """
    assert [row.value for row in parse_text(text).rows] == [1, 2, 3]


def test_full_width_row_below_two_panes_keeps_its_range():
    text = """
    Sodium      140   mmol/L   135-145        Glucose     5.1   mmol/L   3.9-5.6
    Potassium   4.1   mmol/L   3.5-5.1        Urea        4.4   mmol/L   2.5-7.8
    Ferritin                   88   ng/mL                 30-400
    """
    assert describe_rows(parse_text(text))[-1] == "Ferritin | 88 | ng/mL | 30..400"


def test_cards_with_a_status_in_their_title_are_read():
    text = """
    Sodium                                    Potassium Low
    Normal range: 135 - 145 mmol/L            Normal range: 3.5 - 5.2 mmol/L
                138                              3.4

    Glucose High                              Calcium
    Normal range: 70 - 99 mg/dL               Normal range: 8.9 - 10.2 mg/dL
                         107                               9.6
    """
    assert sorted(describe_rows(parse_text(text))) == [
        "Calcium | 9.6 | mg/dL | 8.9..10.2",
        "Glucose | 107 | mg/dL | 70..99",
        "Potassium | 3.4 | mmol/L | 3.5..5.2",
        "Sodium | 138 | mmol/L | 135..145",
    ]


def test_named_values_in_three_columns_are_rows_of_their_own():
    text = """
    Color: Amarillo              Proteínas: Trazas            Leucocitos: 2-4 x campo
    Aspecto: Lig. turbio         Glucosa: Negativo            Cilindros: No se observó
    """
    values = [row.text_value for row in parse_text(text).rows]
    assert values == ["Amarillo", "Lig. turbio", "Trazas", "Negativo", "2-4", "No se observó"]


def test_status_of_a_card_is_not_its_value():
    text = "Folsäure               normal\nDein Wert: 9,4 ng/ml"
    assert describe_rows(parse_text(text)) == ["Folsäure | 9.4 | ng/ml |"]


def test_value_of_a_wrapped_name_in_the_right_pane_stays_there():
    text = """
    Эритроциты   5,09   10*12/л   4,3-5,7       Нитриты          отриц.
                                                Относительная
    ½MCV         88,8   фл        80-99                          1018     1010-1025
    ½                                           плотность
    Тромбоциты   244    10*9/л    150-400       Реакция (pH)     5,5      5,0-7,0
    """
    assert [row.value for row in parse_text(text).rows if row.printed_name == "MCV"] == [Decimal("88.8")]
