from datetime import date, timedelta
from itertools import accumulate

import pytest

from plainlab.diary.cycle.periods import DateRange
from plainlab.diary.cycle.rules import analyse_cycles, find_phase

FIRST_START = date(2026, 3, 10)


def get_date(day_number):
    """Day 1 is the start of the first period."""
    return FIRST_START + timedelta(days=day_number - 1)


def build_range(first_day, last_day):
    return DateRange(get_date(first_day), get_date(last_day) if last_day else date.max)


def analyse_lengths(*lengths, period_days=4, states=()):
    periods = [build_range(start, start + period_days - 1) for start in accumulate(lengths, initial=1)]
    return analyse_cycles(periods, states)


def get_phase(analysis, day_number):
    return find_phase(analysis.cycles, get_date(day_number))


def test_empty_log_predicts_nothing():
    assert analyse_cycles([]).predictions == ()


def test_first_period_predicts_a_cycle_of_28_days():
    assert analyse_lengths().predictions[0].period == build_range(29, 33)


def test_prediction_averages_the_last_six_cycles():
    assert analyse_lengths(40, 30, 30, 30, 32, 32, 32).average_cycle_days == 31


def test_predicted_period_lasts_as_long_as_the_logged_ones():
    assert analyse_lengths(30, period_days=3).predictions[0].period == build_range(61, 63)


def test_fertile_window_is_16_to_12_days_before_the_predicted_start():
    assert analyse_lengths().predictions[0].fertile_window == build_range(13, 17)


def test_gap_does_not_count_as_a_cycle():
    assert analyse_lengths(28, 28, 28, 28, 28, 117).average_cycle_days == 28


@pytest.mark.parametrize(("length", "expected_kind"), [(49, "complete"), (50, "gap")])
def test_cycle_over_1_75_times_the_median_is_a_gap(length, expected_kind):
    assert analyse_lengths(28, 28, length).cycles[2].kind == expected_kind


@pytest.mark.parametrize(("length", "expected_kind"), [(90, "complete"), (91, "gap")])
def test_only_cycle_is_a_gap_over_90_days(length, expected_kind):
    assert analyse_lengths(length).cycles[0].kind == expected_kind


@pytest.mark.parametrize(
    ("day_number", "expected_phase"),
    [(0, "none"), (1, "follicular"), (12, "follicular"), (13, "ovulatory"), (17, "ovulatory"), (18, "luteal")],
)
def test_phase_follows_the_predicted_start(day_number, expected_phase):
    assert get_phase(analyse_lengths(), day_number) == expected_phase


@pytest.mark.parametrize(
    ("day_number", "expected_phase"), [(19, "follicular"), (20, "ovulatory"), (35, "luteal"), (36, "follicular")]
)
def test_phase_follows_the_logged_next_start(day_number, expected_phase):
    assert get_phase(analyse_lengths(35), day_number) == expected_phase


@pytest.mark.parametrize(("day_number", "expected_phase"), [(29, "luteal"), (30, "none")])
def test_phase_is_unknown_once_the_period_is_overdue(day_number, expected_phase):
    assert get_phase(analyse_lengths(), day_number) == expected_phase


@pytest.mark.parametrize(("day_number", "expected_phase"), [(7, "follicular"), (8, "none")])
def test_phase_is_unknown_after_day_seven_of_a_gap(day_number, expected_phase):
    assert get_phase(analyse_lengths(117), day_number) == expected_phase


def test_period_day_inside_the_fertile_window_is_follicular():
    assert get_phase(analyse_lengths(20, period_days=7), 7) == "follicular"


def test_ongoing_state_stops_predictions():
    assert analyse_lengths(28, states=[build_range(40, None)]).predictions == ()


def test_predictions_resume_with_the_first_period_after_a_state():
    assert analyse_lengths(300, states=[build_range(20, 280)]).predictions[0].period.start_date == get_date(329)


def test_pregnancy_is_not_reported_as_a_gap():
    assert analyse_lengths(300, states=[build_range(20, 280)]).cycles[0].kind == "interrupted"


def test_cycle_within_a_state_is_left_out_of_the_average():
    assert analyse_lengths(21, 30, states=[build_range(1, 21)]).average_cycle_days == 30


def test_phase_is_known_until_a_state_starts():
    assert get_phase(analyse_lengths(300, states=[build_range(20, 280)]), 19) == "luteal"


def test_phase_is_unknown_between_a_state_and_the_next_period():
    assert get_phase(analyse_lengths(28, states=[build_range(5, 10)]), 20) == "none"
