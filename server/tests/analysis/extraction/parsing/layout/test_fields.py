from tests.support.text_pages import describe_rows, parse_text


def test_labelled_fields_form_one_row_per_block():
    text = """
    Test Name:       GLUCOSE
    Result:          131 High
    Units:           mg/dL
    Reference Range: (70-99)

    Test Name:       SODIUM
    Result:          138
    Units:           mmol/L
    Reference Range: (136-145)
    """
    assert describe_rows(parse_text(text)) == ["GLUCOSE | 131 | mg/dL | 70..99", "SODIUM | 138 | mmol/L | 136..145"]


def test_block_without_a_unit_does_not_take_the_next_unit():
    text = """
    Test: INR
    Result: 1.1
    Test: Sodium
    Result: 138
    Units: mmol/L
    """
    assert describe_rows(parse_text(text)) == ["INR | 1.1 |  |", "Sodium | 138 | mmol/L |"]
