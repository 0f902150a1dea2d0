from datetime import date

import pytest

from plainlab.assistant.topic import Period
from plainlab.assistant.understanding.periods import find_period
from plainlab.assistant.understanding.words import split_folded_words
from tests.support.assistant import TODAY


@pytest.mark.parametrize(
    ("text", "expected_start", "expected_end"),
    [
        ("in March", "2026-03-01", "2026-03-31"),
        ("in December", "2025-12-01", "2025-12-31"),
        ("in May 2024", "2024-05-01", "2024-05-31"),
        ("el 12 de marzo de 2025", "2025-03-12", "2025-03-12"),
        ("vom 12.03.2025", "2025-03-12", "2025-03-12"),
        ("on 03/25/2025", "2025-03-25", "2025-03-25"),
        ("у 2023 році", "2023-01-01", "2023-12-31"),
        ("в прошлом году", "2025-01-01", "2025-12-31"),
        ("last summer", "2026-06-01", "2026-08-31"),
        ("over the last 6 months", "2026-04-14", "2026-10-14"),
        ("this past year", "2025-10-14", "2026-10-14"),
        ("diese Woche", "2026-10-12", "2026-10-14"),
        ("з січня", "2026-01-01", "2026-10-14"),
        ("from 2022 to 2024", "2022-01-01", "2024-12-31"),
        ("ayer", "2026-10-13", "2026-10-13"),
    ],
)
def test_period_is_found(text, expected_start, expected_end):
    expected = Period(date.fromisoformat(expected_start), date.fromisoformat(expected_end))
    assert find_period(split_folded_words(text), TODAY) == expected


def test_time_ago_is_a_period_around_that_day():
    period = find_period(split_folded_words("vor zwei Jahren"), TODAY)
    assert date(2024, 10, 14) in period
    assert date(2025, 10, 14) not in period


@pytest.mark.parametrize("text", ["may I eat first", "my TSH is 5.4", "on 31.02.2025"])
def test_other_words_and_numbers_are_no_period(text):
    assert find_period(split_folded_words(text), TODAY) is None
