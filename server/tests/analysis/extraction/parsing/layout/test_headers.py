from tests.support.text_pages import describe_rows, parse_text


def test_row_with_a_worded_result_and_a_unit_is_no_header():
    text = """
    Examen        Resultado    Unidades    Referencia
    Densidad      1.020                    1.005-1.030
    Glucosa       Normal       mg/dl
    Nitritos      Positivo
    """
    assert [row.text_value for row in parse_text(text).rows] == [None, "Normal", "Positivo"]


def test_heading_that_wraps_is_read_as_one_phrase():
    text = """
    Prueba        Dentro de    Fuera de    Intervalo de
                  rango        rango       referencia
    Glucosa       88                       70-100
    VDRL                       Reactivo    No reactivo
    """
    assert describe_rows(parse_text(text)) == ["Glucosa | 88 |  | 70..100", "VDRL | Reactivo |  | No reactivo"]


def test_header_can_open_with_a_title():
    text = """
    PROFILE: WELLNESS 55    RESULT        UNIT    REF. RANGE
    BLOOD GROUP             O POSITIVE
    """
    assert describe_rows(parse_text(text)) == ["BLOOD GROUP | O POSITIVE |  |"]


def test_comment_that_touches_the_unit_column_is_cut_at_its_edge():
    text = """
    Test        Result    Range      Flag          Units
    Sodium      140       135-145                  mmol/L
    Chloride    101       95-110                   mmol/L
    Urea        8.9       2.8-7.2    Needs a check mmol/L
    """
    assert parse_text(text).rows[-1].unit == "mmol/L"


def test_table_rule_that_ocr_read_as_a_bracket_is_dropped():
    text = """
    Test        Range       Result
    Sodium      [135-145    [140     /
    """
    assert describe_rows(parse_text(text, is_ocr=True)) == ["Sodium | 140 |  | 135..145"]


def test_heading_of_the_upper_bound_can_touch_that_of_the_result():
    text = """
    Показатель    Ед. изм.    Норма от    Норма до Результат
    Альбумин      г/л         35,00       52,00    43,10
    """
    assert describe_rows(parse_text(text)) == ["Альбумин | 43.10 | г/л | 35.00..52.00"]


def test_dates_of_the_letterhead_are_no_columns_of_the_table_below():
    text = """
    Name         Geburtsdatum                   Probenentnahme    Befund
    S. Rehfeld   11.06.1976                     24.02.2026        03.03.2026
    Test                      Ergebnis  Einheit
    Kupfer                    0,96      mg/l
    """
    assert describe_rows(parse_text(text)) == ["Kupfer | 0.96 | mg/l |"]


def test_each_result_column_with_a_range_column_gives_a_row():
    text = """
    Test    Result    Normal values        Result    Normal values
    FBS     6.44      3.89-5.83 mmol/L     116.0     70-105 mg/dL
    """
    assert describe_rows(parse_text(text)) == ["FBS | 6.44 | mmol/L | 3.89..5.83", "FBS | 116.0 | mg/dL | 70..105"]
