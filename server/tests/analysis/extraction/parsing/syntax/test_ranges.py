import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from plainlab.analysis.extraction.parsing.syntax.ranges import parse_ranges, split_ranges
from plainlab.enums import CyclePhase, ReproductiveState, Sex

numbers = st.from_regex(r"(0|[1-9][0-9]{0,3})([.,][0-9]{1,2})?", fullmatch=True)


def read_bounds(text):
    return [(labelled.bounds.low, labelled.bounds.high) for labelled in split_ranges(text)]


def read_conditions(*lines):
    return [labelled.condition for labelled in parse_ranges(lines)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("[ 3,9 - 5.2 ]", ("3,9", "5.2")),
        ("de 150.000 a 400.000", ("150.000", "400.000")),
        ("от 3,9 до 6,1", ("3,9", "6,1")),
        ("3.5...5.1", ("3.5", "5.1")),
        ("-2 - +2", ("-2", "+2")),
        ("≥30.0 – 50.0*", ("30.0", "50.0")),
        ("(Inf. 5)", (None, "5")),
        ("bis 7,0", (None, "7,0")),
        ("не выше 22,2", (None, "22,2")),
        ("> OR = 60", ("60", None)),
        ("понад 60", ("60", None)),
        ("240 o más", ("240", None)),
        ("(45 - )", ("45", None)),
    ],
)
def test_range_expression_gives_its_bounds(text, expected):
    assert read_bounds(text) == [expected]


@pytest.mark.parametrize(("text", "expected"), [("<21", True), ("Menor a 21", True), ("≤21", False), ("до 21", False)])
def test_bound_is_strict_only_when_printed_so(text, expected):
    assert split_ranges(text)[0].bounds.is_high_strict is expected


@pytest.mark.parametrize(
    "label", ["2-12 міс.", "6 днів-3 місяці", "Hombres 20 - 49 años", "6 a 10 a.m.", "07:00-10:00"]
)
def test_age_or_time_span_is_not_a_range(label):
    assert read_bounds(f"{label}: 15 - 37") == [("15", "37")]


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("50-59 Jahre", (50, 60)),
        ("12-<19 р.", (12, 19)),
        ("ab 80 Jahre", (80, None)),
        ("> or = 20 Years", (20, None)),
        ("< 49 a", (None, 49)),
        ("Age 31-35", (31, 36)),
        ("Adultos", (18, None)),
        ("Діти >6 міс.", (0.5, 18)),
        ("219 р.", (19, None)),
    ],
)
def test_label_gives_the_ages(label, expected):
    (condition,) = read_conditions(f"{label}: 1.5 - 2.5")
    assert (condition.min_age_years, condition.max_age_years) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Ж 120–140; М 130–160",
        "Mujeres: 12 a 16 - Hombres: 13 a 17",
        "12-16 (F), 13-17 (M)",
        "M: 12-16 / H: 13-17",
        "♀ 12-16 ♂ 13-17",
    ],
)
def test_one_line_gives_a_range_for_each_sex(text):
    assert [condition.sex for condition in read_conditions(text)] == [Sex.FEMALE, Sex.MALE]


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("Follikelphase", CyclePhase.FOLLICULAR),
        ("Mitad de Ciclo", CyclePhase.OVULATORY),
        ("Лютеїнова фаза", CyclePhase.LUTEAL),
    ],
)
def test_label_gives_the_cycle_phase(label, expected):
    assert read_conditions(f"{label} 3.5 - 12.5")[0].cycle_phase is expected


def test_negated_pregnancy_is_no_state():
    states = [condition.reproductive_state for condition in read_conditions("No gestante: <5", "Gestante: >25")]
    assert states == [None, ReproductiveState.PREGNANCY]


@pytest.mark.parametrize(
    "lines",
    [
        ("Casi óptimo 100 - 129", "Óptimo < 100"),
        ("1.15-1,68 ммоль/л - умеренный риск", ">1.68 ммоль/л - риск отсутствует"),
        ("Diabetic: >6.4", "Non-diabetic: <5.7"),
    ],
)
def test_only_the_normal_tier_is_not_abnormal(lines):
    assert [condition.is_abnormal_tier for condition in read_conditions(*lines)] == [True, False]


def test_heading_line_applies_to_the_ranges_under_it():
    conditions = read_conditions("Діти:", "1-7 років: 21 - 42", "Дорослі:", "Жінки: 44 - 80")
    assert [(condition.sex, condition.min_age_years) for condition in conditions] == [(None, 1), (Sex.FEMALE, 18)]


@seed(6)
@given(numbers, numbers, st.sampled_from(["-", " - ", "–", " to ", " a ", " bis "]), st.sampled_from(["{}", "({})"]))
def test_formatted_interval_round_trips(low, high, dash, template):
    assert read_bounds(template.format(f"{low}{dash}{high}")) == [(low, high)]


@seed(7)
@given(numbers, st.sampled_from(["<", "< ", "≤", "<= ", "up to ", "hasta ", "менее "]))
def test_formatted_upper_limit_round_trips(high, prefix):
    assert read_bounds(f"{prefix}{high} mg/dL") == [(None, high)]


@seed(8)
@given(st.text("0123456789.,-<>=:;() aMFдо", max_size=30))
def test_any_text_gives_only_ranges_with_a_bound(text):
    assert all(low or high for low, high in read_bounds(text))
