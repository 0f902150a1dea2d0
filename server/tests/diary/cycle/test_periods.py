from datetime import date

from plainlab.diary.cycle.periods import DateRange, Flow, find_periods


def find_may_periods(flow_by_day):
    return find_periods({date(2026, 5, day): Flow(flow) for day, flow in flow_by_day.items()})


def build_may_range(first_day, last_day):
    return DateRange(date(2026, 5, first_day), date(2026, 5, last_day))


def test_unlogged_days_do_not_split_a_period():
    assert find_may_periods({3: "medium", 4: "medium", 7: "medium"}) == [build_may_range(3, 7)]


def test_flow_four_days_later_does_not_extend_the_period():
    assert find_may_periods({3: "medium", 4: "medium", 8: "medium"}) == [build_may_range(3, 4)]


def test_flow_fourteen_days_after_a_start_begins_no_period():
    assert find_may_periods({1: "medium", 15: "heavy"}) == [build_may_range(1, 1)]


def test_flow_fifteen_days_after_a_start_begins_a_period():
    assert find_may_periods({1: "medium", 16: "heavy"}) == [build_may_range(1, 1), build_may_range(16, 16)]


def test_isolated_light_day_is_spotting():
    assert find_may_periods({1: "medium", 20: "light"}) == [build_may_range(1, 1)]


def test_isolated_light_day_is_a_period_when_it_is_the_only_log():
    assert find_may_periods({20: "light"}) == [build_may_range(20, 20)]


def test_two_light_days_are_a_period():
    assert find_may_periods({1: "medium", 20: "light", 21: "light"})[-1] == build_may_range(20, 21)


def test_day_without_flow_is_no_period():
    assert find_may_periods({3: "none"}) == []
