from datetime import date

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from plainlab.analysis.extraction.parsing.syntax.dates import find_dates

dates = st.dates(date(2000, 1, 1), date(2060, 12, 31))
DAY_FIRST_FORMATS = ["%d.%m.%Y", "%d.%m.%y", "%d/%m/%Y", "%d-%m-%y", "%Y-%m-%d", "%d-%b-%y", "%d %B %Y", "%b %d, %Y"]


@pytest.mark.parametrize(
    "text",
    [
        "17 de abril de 2025",
        "17 d'abr. 2025",
        "17 /abr./2025",
        "17. April 2025",
        "«17» апреля 2025 г.",
        "17 квітень 2025",
        "April 17th, 2025",
        "Дата друку:17.04.2025",
    ],
)
def test_date_is_read_in_every_language(text):
    assert [found.resolve(True) for found in find_dates(text)] == [date(2025, 4, 17)]


def test_month_with_one_misread_letter_is_read():
    assert find_dates("21 апоеля 2026")[0].resolve(True) == date(2026, 4, 21)


@pytest.mark.parametrize("text", ["31.02.2024", "3.5 - 5.1", "B03.397.002", "02 Dec, 2X", "4.500.000", "0761 000 52-0"])
def test_text_that_only_resembles_a_date_gives_none(text):
    assert find_dates(text) == []


def test_slashed_date_with_two_possible_months_is_ambiguous():
    assert find_dates("12/7/2025")[0].is_ambiguous


def test_dotted_date_is_always_day_first():
    assert find_dates("03.04.2025")[0].resolve(is_day_first=False) == date(2025, 4, 3)


@seed(3)
@given(dates, st.sampled_from(DAY_FIRST_FORMATS))
def test_formatted_date_round_trips(day, date_format):
    assert [found.resolve(True) for found in find_dates(f"Collected: {day:{date_format}} 08:15")] == [day]


@seed(4)
@given(dates)
def test_month_first_date_round_trips(day):
    assert find_dates(f"{day:%m/%d/%Y}")[0].resolve(is_day_first=False) == day


@seed(5)
@given(st.text("0123456789./- MarDec", max_size=30))
def test_found_dates_never_overlap(text):
    offsets = [offset for found in find_dates(text) for offset in (found.start, found.end)]
    assert offsets == sorted(offsets)
