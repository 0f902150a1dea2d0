import re
from decimal import Decimal

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from plainlab.analysis.extraction.parsing.syntax.numbers import (
    NUMBER,
    detect_decimal_separator,
    is_ambiguous,
    parse_number,
)

numbers = st.builds(lambda digits, places: Decimal(digits).scaleb(-places), st.integers(0, 10**9), st.integers(0, 4))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("4,2", "4.2"),
        ("0,550", "0.550"),
        ("1,72,000", "172000"),
        ("4.500.000", "4500000"),
        ("1 750", "1750"),
        ("5'600", "5600"),
        ("1.234,5", "1234.5"),
        ("1,234.5", "1234.5"),
        ("06", "6"),
        (".5", "0.5"),
    ],
)
@pytest.mark.parametrize("separator", [".", ","])
def test_unambiguous_number_ignores_the_report_separator(text, expected, separator):
    assert parse_number(text, separator) == Decimal(expected)


@pytest.mark.parametrize(("separator", "expected"), [(",", "2.150"), (".", "2150")])
def test_three_digits_after_a_separator_follow_the_report_separator(separator, expected):
    assert str(parse_number("2,150", separator)) == expected


def test_number_that_starts_with_zero_is_not_ambiguous():
    assert not is_ambiguous("0.340")


def test_two_three_digit_numbers_are_not_one_number():
    assert re.findall(NUMBER, "141 143") == ["141", "143"]


def test_separator_is_that_of_most_decimals():
    assert detect_decimal_separator(["4,2", "13,5", "< 6.4", "250.000"], default=".") == ","


def test_dates_do_not_count_as_decimals():
    assert detect_decimal_separator(["14.02.2024"], default=",") == ","


@seed(1)
@given(numbers, st.sampled_from([(".", ""), (".", ","), (",", ""), (",", "."), (".", "'")]))
def test_formatted_number_round_trips_with_its_decimals(number, separators):
    decimal_separator, group_separator = separators
    text = f"{number:,f}".translate({ord(","): group_separator, ord("."): decimal_separator})
    assert re.fullmatch(NUMBER, text)
    assert str(parse_number(text, decimal_separator)) == str(number)


@seed(2)
@given(st.text("0123456789.,' ", max_size=14), st.sampled_from(".,"))
def test_every_match_of_the_pattern_can_be_parsed(text, separator):
    assert all(parse_number(match, separator) >= 0 for match in re.findall(NUMBER, text))
