"""Which number of a line is the result."""

from datetime import date

import pytest

from tests.support.text_pages import describe_rows, parse_text

SODIUM = "Sodium | 140 | mmol/L | 135..145"


@pytest.mark.parametrize(
    "text",
    [
        "Sodium      140      mmol/L     135 - 145",
        "Sodium      135 - 145      mmol/L     140",
        "Sodium      140      135 - 145 mmol/L",
        "Sodium      140 (mmol/L)      (135-145)",
        "Sodium 140 mmol/L [135 - 145]",
        "Sodium (mmol/L)     140     135-145",
        "12   Sodium     ISE     140     mmol/L    135-145",
    ],
)
def test_any_column_order_is_read_without_a_header(text):
    assert describe_rows(parse_text(text)) == [SODIUM]


def test_previous_result_column_is_ignored():
    report = parse_text("""
        Test       Previous    Result    Units     Range
        Sodium     131         140       mmol/L    135-145
        Potassium  4.1                   mmol/L    3.5-5.1
    """)
    assert describe_rows(report) == [SODIUM]


def test_header_holds_on_the_next_page():
    header = "Test       Previous    Result    Units     Range"
    assert describe_rows(parse_text(header, "Sodium     131         140       mmol/L    135-145")) == [SODIUM]


@pytest.mark.parametrize(
    ("dates", "values"), [("12.01.23   02.02.24", "131        140"), ("02.02.24   12.01.23", "140        131")]
)
def test_cumulative_table_gives_its_newest_column(dates, values):
    report = parse_text(f"""
        Test       Units     Range      {dates}
        Sodium     mmol/L    135-145    {values}
    """)
    assert (describe_rows(report), report.lab_date) == ([SODIUM], date(2024, 2, 2))


def test_value_is_read_from_any_of_the_low_normal_and_high_columns():
    report = parse_text("""
        Prueba     Bajo    Dentro    Sobre    Límites de referencia
        Sodio      131                        135 - 145 meq/L
        Glucosa                      105      70 - 99 mg/dL
    """)
    assert describe_rows(report) == ["Sodio | 131 | meq/L | 135..145", "Glucosa | 105 | mg/dL | 70..99"]


def test_bounds_are_read_from_columns_of_their_own():
    report = parse_text("""
        Parameter    Ergebnis   Einheit   Min     Max
        Natrium      141        mmol/l    135     145
        CRP          1,2        mg/l              5
    """)
    assert describe_rows(report) == ["Natrium | 141 | mmol/l | 135..145", "CRP | 1.2 | mg/l | ..5"]


def test_percentage_and_count_on_one_line_are_two_rows():
    report = parse_text("Neutrophils    60 %    40 - 70    4.2 10^3/uL    2.0 - 7.0")
    assert describe_rows(report) == ["Neutrophils | 60 | % | 40..70", "Neutrophils | 4.2 | 10^3/uL | 2.0..7.0"]


def test_tables_side_by_side_are_read_one_after_the_other():
    report = parse_text("""
        Sodium      140   mmol/L   135-145        Glucose     5.1   mmol/L   3.9-5.6
        Potassium   4.1   mmol/L   3.5-5.1        Urea        4.4   mmol/L   2.5-7.8
    """)
    assert [row.printed_name for row in report.rows] == ["Sodium", "Potassium", "Glucose", "Urea"]


def test_results_listed_in_a_sentence_are_rows():
    report = parse_text("Labor: Leukozyten 6,2 /nl (4-10), Hb 13,5 g/dl, CRP <5 mg/l.")
    assert describe_rows(report) == ["Leukozyten | 6.2 | /nl | 4..10", "Hb | 13.5 | g/dl |", "CRP | <5 | mg/l |"]


@pytest.mark.parametrize(
    "line",
    [
        "Age:         54 years",
        "Phone        5550100417",
        "Method: ECLIA 503",
        "With triglycerides above 400 mg/dL the test should be repeated after fasting.",
        "Cholesterol  <200     200-239    >240",
        "Ferritin              ng/mL      30-400",
        "Ferritin     pending",
        "Fasting blood glucose 126 mg/dL",
        "Previous     131      mmol/L",
    ],
)
def test_line_that_only_resembles_a_result_gives_no_row(line):
    report = parse_text(f"""
        Test         Result   Units      Range
        Sodium       140      mmol/L     135-145
        {line}
    """)
    assert describe_rows(report) == [SODIUM]


def test_result_printed_twice_is_one_row():
    assert describe_rows(parse_text("Sodium    140    mmol/L", "Sodium    140    mmol/L    135-145")) == [SODIUM]


def test_right_aligned_value_belongs_to_the_heading_before_it():
    report = parse_text("""
        Test       Result            Previous          Units     Range
        Sodium                  140               138  mmol/L    135-145
    """)
    assert describe_rows(report) == [SODIUM]


def test_optimal_column_gives_way_to_the_reference_range():
    report = parse_text("""
        Test       Result    Units     Optimal    Reference
        Sodium     140       mmol/L    138-142    135-145
    """)
    assert describe_rows(report) == [SODIUM]


def test_value_in_a_second_unit_under_a_row_takes_its_name():
    report = parse_text("""
        Glucosa     95      mg/dL     70 - 100
                    5,3     mmol/L    3,9 - 5,6
    """)
    assert describe_rows(report) == ["Glucosa | 95 | mg/dL | 70..100", "Glucosa | 5.3 | mmol/L | 3.9..5.6"]


def test_following_table_with_other_columns_is_read():
    report = parse_text("""
        Test       Result    Range       Units
        Sodium     140       135-145     mmol/L
        CRP                  <0.6 mg/L            (normal: up to 5)
    """)
    assert describe_rows(report) == [SODIUM, "CRP | <0.6 | mg/L | ..5"]


def test_speck_that_ocr_read_as_a_short_name_gives_no_row():
    assert describe_rows(parse_text("ne   12\n\nSodium   140   mmol/L   135-145", is_ocr=True)) == [SODIUM]


def test_header_of_two_lines_keeps_previous_and_current_apart():
    report = parse_text("""
        Test       Previous    Today's    Units      Reference
                   result      result     (SI)       range
        Sodium     131         140        mmol/L     135-145
    """)
    assert describe_rows(report) == [SODIUM]


def test_axis_of_a_histogram_gives_no_row():
    assert describe_rows(parse_text("Sodium    140    mmol/L    135-145\nWBC\n0    100    200    300   fL")) == [SODIUM]


def test_duration_at_the_end_of_a_heading_gives_no_row():
    assert describe_rows(parse_text("Sodium 140 mmol/L [135-145]\nCreatinine clearance of 24 hrs")) == [SODIUM]


def test_flag_before_the_unit_does_not_hide_a_second_result():
    report = parse_text("LDL    2.91 H   mmol/L   < 2.59    112   mg/dL   < 100")
    assert describe_rows(report) == ["LDL | 2.91 | mmol/L | ..2.59", "LDL | 112 | mg/dL | ..100"]


def test_free_text_after_a_colon_is_the_result_of_a_worded_test():
    report = parse_text("Sodium    140    mmol/L    135-145\nBlood group    : AB")
    assert describe_rows(report) == [SODIUM, "Blood group | AB |  |"]


def test_title_is_not_a_header():
    report = parse_text("Northside      Test results\nClient         Anna Example\n\nSodium   140   mmol/L   135-145")
    assert describe_rows(report) == [SODIUM]


@pytest.mark.parametrize("text", ["Натрий 141\nммоль/л (135-145);", "Натрий\n141 ммоль/л (135-145)."])
def test_listed_result_continues_on_the_next_line(text):
    report = parse_text(f"АЛТ 28 Ед/л (0-41); АСТ 25 Ед/л (0-40); {text}")
    assert describe_rows(report)[-1] == "Натрий | 141 | ммоль/л | 135..145"


def test_sub_table_with_a_layout_of_its_own_is_read():
    report = parse_text("""
        Test                     Result     Range      Units
        Sodium                   140        135-145    mmol/L
        Neutrophils    54 %      40 - 75    3.9 G/l    2.0 - 7.5
    """)
    assert describe_rows(report)[1:] == ["Neutrophils | 54 | % | 40..75", "Neutrophils | 3.9 | G/l | 2.0..7.5"]


def test_heading_gives_its_unit_to_the_results():
    report = parse_text("""
        Test       Result (mmol/L)     Range
        Sodium     140                 135-145
    """)
    assert describe_rows(report) == [SODIUM]


def test_units_as_headings_tell_percentage_from_count():
    report = parse_text("""
                        %      Referencia    10^3/µL    Referencia
        Linfocitos      30     20-40         2.1        1.0-3.0
    """)
    assert describe_rows(report) == ["Linfocitos | 30 | % | 20..40", "Linfocitos | 2.1 | 10^3/µL | 1.0..3.0"]


def test_axis_beside_a_row_gives_no_second_result():
    assert describe_rows(parse_text("Sodium    140    mmol/L    135-145      0    100    200   fL")) == [SODIUM]


def test_name_with_the_word_of_a_tier_is_a_row():
    report = parse_text("Sodium         140    mmol/L    135-145\nHigh zorvane   1.1    mmol/L")
    assert describe_rows(report) == [SODIUM, "High zorvane | 1.1 | mmol/L |"]


def test_values_align_with_the_label_before_a_column_date():
    report = parse_text("""
        Test       Collected Date 2025-03-09     Collected Date 2025-03-01     Units     Range
        Sodium     140                           131                           mmol/L    135-145
        Potassium  5.9 H                                                       mmol/L    3.5-5.1
    """)
    assert describe_rows(report) == [SODIUM, "Potassium | 5.9 | mmol/L | 3.5..5.1"]


def test_header_of_a_sub_table_ends_the_columns_above_it():
    report = parse_text("""
        Test            Units          Result     Range
        Sodium          mmol/L         140        135-145
        Specific IgE    Level          Reference  Comment
        Birch           0.52 kU/L      < 0.35     Class 1
    """)
    assert describe_rows(report) == [SODIUM, "Birch | 0.52 | kU/L | ..0.35"]


def test_unit_with_brackets_stays_whole():
    assert parse_text("АлАТ    1,24    0,1-0,68 ммоль/(год·л)").rows[0].unit == "ммоль/(год·л)"
