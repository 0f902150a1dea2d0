import pytest

from plainlab.analysis.extraction.parsing.syntax.tokens import scan_text


def scan(text):
    return [f"{span.kind.name}:{text[span.start : span.end]}" for span in scan_text(text)]


@pytest.mark.parametrize(
    "unit", ["x10E3/uL", "lakhs/cumm", "/nl", "Г/л", "109/л", "10^9 клітин/л", "X 10³ / µL", "mL/min/1.73 mt²", "L/L"]
)
def test_unit_after_a_number_is_one_span(unit):
    assert scan(f"5.1 {unit}") == ["NUMBER:5.1", f"UNIT:{unit}"]


def test_number_that_looks_like_a_power_of_ten_stays_a_number():
    assert scan("106 /uL") == ["NUMBER:106", "UNIT:/uL"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("8.1H", ["NUMBER:8.1", "FLAG:H"]),
        ("L45.1", ["FLAG:L", "NUMBER:45.1"]),
        ("▲506", ["FLAG:▲", "NUMBER:506"]),
        ("4.89++", ["NUMBER:4.89", "FLAG:++"]),
        ("1.37-", ["NUMBER:1.37", "FLAG:-"]),
    ],
)
def test_flag_is_split_from_its_value(text, expected):
    assert scan(text) == expected


@pytest.mark.parametrize("text", ["25-OH Vitamin", "HbA1c", "17-beta-Östradiol", "08:30"])
def test_digits_inside_a_word_are_text(text):
    assert scan(text) == [f"TEXT:{text}"]


@pytest.mark.parametrize("text", ["1:64", "<1:80", "не обнаружено"])
def test_titre_or_phrase_is_qualitative(text):
    assert scan(text) == [f"QUALITATIVE:{text}"]
