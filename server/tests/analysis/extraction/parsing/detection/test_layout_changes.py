from tests.support.text_pages import describe_rows, parse_text

TABLE = """
Test                  Result         Units          Range
Sodium                140            mmol/L         135-145
Chloride              101            mmol/L         95-110
Urea                  4.4            mmol/L         2.5-7.8

"""


def test_section_with_other_columns_and_no_header_is_read():
    section = "Colour                               Yellow\nNitrite                              Negative"
    assert [row.text_value for row in parse_text(TABLE + section).rows[3:]] == ["Yellow", "Negative"]


def test_list_of_named_values_below_a_table_is_read():
    report = parse_text(TABLE + "HBsAg: negative\nAnti-HCV: negative")
    assert [row.printed_name for row in report.rows[3:]] == ["HBsAg", "Anti-HCV"]


def test_expectations_of_empty_rows_are_no_section():
    rows = "HBsAg                                               negative\nAnti-HCV" + " " * 44 + "negative"
    assert len(parse_text(TABLE + rows).rows) == 3


def test_right_aligned_limit_is_a_value_although_it_reaches_the_units():
    text = """
    Creatinine           67 µmol/L
    Magnesium          0.83 mmol/L
    CRP                  <1.0 mg/L
    """
    assert describe_rows(parse_text(text))[-1] == "CRP | <1.0 | mg/L |"


def test_sediment_counts_after_their_expectations_stay_in_the_table():
    text = """
    Показник            Норма          Результат
    Білок               до 0,033       0,099
    Еритроцити          відсутні       10-15
    Епітелій плоский    поодинокий     1-2
    """
    assert [row.text_value for row in parse_text(text).rows[1:]] == ["10-15", "1-2"]
