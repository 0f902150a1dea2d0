from tests.support.text_pages import describe_rows, parse_text


def test_title_under_its_value_is_not_given_to_the_next_card():
    text = """
    5,7 Tsd/µl
    Leukozyten
    Normalbereich 4,0 – 10,4

    274 Tsd/µl
    Thrombozyten
    Normalbereich 176 – 391
    """
    assert describe_rows(parse_text(text)) == [
        "Leukozyten | 5.7 | Tsd/µl | 4.0..10.4",
        "Thrombozyten | 274 | Tsd/µl | 176..391",
    ]


def test_value_can_stand_left_of_the_title():
    text = """
    1,29         Холестерин ЛПВП
    ммоль/л      Референсные значения: > 1,03
    """
    assert describe_rows(parse_text(text)) == ["Холестерин ЛПВП | 1.29 | ммоль/л | 1.03.."]


def test_cross_before_an_abnormal_value_is_a_flag_and_no_name():
    text = """
    Bilirubin
    ½                     X 24 umol/L (Range: < 22)
    """
    assert describe_rows(parse_text(text)) == ["Bilirubin | 24 | umol/L | ..22"]


def test_badge_beside_the_number_is_not_the_value_and_a_worded_range_needs_no_label():
    text = """
    Glucosa
    87 mg/dL             Normal
    Entre 70 y 100
    """
    assert describe_rows(parse_text(text)) == ["Glucosa | 87 | mg/dL | 70..100"]


def test_limit_between_the_title_and_a_labelled_value_is_the_range():
    assert describe_rows(parse_text("RDW\n<16.4 %\nValue 14.1")) == ["RDW | 14.1 | % | ..16.4"]


def test_bare_interval_under_the_name_is_the_range():
    text = "Glucosa                      91 mg/dl\n  70 - 100"
    assert describe_rows(parse_text(text)) == ["Glucosa | 91 | mg/dl | 70..100"]


def test_range_that_is_level_with_the_value_is_not_its_name():
    text = "Протромбиновое время\nнорма 9,4 - 12,5 сек                 12,0 сек"
    assert describe_rows(parse_text(text)) == ["Протромбиновое время | 12.0 | сек | 9.4..12.5"]
