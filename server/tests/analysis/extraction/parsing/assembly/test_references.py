"""Which ranges belong to a row."""

from decimal import Decimal

from plainlab.enums import CyclePhase, Sex
from tests.support.text_pages import describe_rows, parse_row, parse_text


def list_bounds(row):
    return [(str(printed.low), str(printed.high)) for printed in row.ranges]


def test_range_cell_continues_on_the_following_lines():
    row = parse_row("""
        Креатинін    114    мкмоль/л    Жінки: 44 - 80
                                        Чоловіки: 62 - 106
                                        Метод: кінетичний, модуль 503
    """)
    assert [printed.sex for printed in row.ranges] == [Sex.FEMALE, Sex.MALE]


def test_range_cell_surrounds_a_centred_value():
    report = parse_text("""
        Показник     Результат    Одиниці     Референтні значення
                                              Діти: 7 - 140
        Феритин      45           нг/мл       Чоловіки: 30 - 400
                                              Жінки: 13 - 150
        Залізо       15           мкмоль/л    5,8 - 34,5
    """)
    assert [len(row.ranges) for row in report.rows] == [3, 1]


def test_sex_in_a_column_of_its_own_labels_the_range():
    row = parse_row("""
        Гемоглобин    135    М   130-160    г/л
                             Ж   120-140
    """)
    assert [printed.sex for printed in row.ranges] == [Sex.MALE, Sex.FEMALE]


def test_remarks_under_a_row_give_its_ranges():
    row = parse_row("""
        FSH                    6.6     IU/l
          Follikelphase 3.5 - 12.5 IU/l
          Lutealphase 1.7 - 7.7 IU/l
    """)
    assert [printed.cycle_phase for printed in row.ranges] == [CyclePhase.FOLLICULAR, CyclePhase.LUTEAL]


def test_remarks_continue_on_the_next_page():
    (row,) = parse_text("PSA     2,46    ng/ml    < 2,0 (< 49 a)", "Labor Nord\n     50-59 Jahre < 3,5 ng/ml").rows
    assert list_bounds(row) == [("None", "2.0"), ("None", "3.5")]


def test_guideline_under_a_row_does_not_replace_its_own_range():
    row = parse_row("LDL cholesterol     131    mg/dL    <130\n  Optimal: <100")
    assert list_bounds(row) == [("None", "130")]


def test_tier_table_gives_each_unit_its_own_column():
    report = parse_text("""
        HbA1c        5.2 %      33 mmol/mol
        < 5.7        < 39           Normal
        5.7 - 6.2    39 - 44        Prediabetes
    """)
    assert describe_rows(report) == ["HbA1c | 5.2 | % | ..5.7", "HbA1c | 33 | mmol/mol | ..39"]


def test_range_in_thousands_is_converted_to_the_unit_of_the_value():
    assert list_bounds(parse_row("WBC    6200 /uL    4.0 - 10.5 x10^3/uL")) == [("4000", "10500")]


def test_range_in_lakhs_is_converted_to_the_unit_of_the_value():
    assert list_bounds(parse_row("Platelets    2,50,000 /cumm    1.5 - 4.5 lakhs")) == [("150000", "450000")]


def test_three_decimals_are_kept_where_the_other_bound_shows_the_separator():
    row = parse_row("TSH     2,150    µUI/mL    0,550 - 4,780")
    assert (row.value, row.ranges[0].high) == (Decimal("2.150"), Decimal("4.780"))


def test_age_bands_that_share_a_year_do_not_overlap():
    row = parse_row("""
        Сечовина    8.1    ммоль/л    18-60 років: 2.1 - 7.1
                                      60-90 років: 2.9 - 8.2
    """)
    assert row.ranges[0].max_age_years == 60


def test_range_for_a_special_case_keeps_its_label():
    row = parse_row("CEA    2.1    ng/mL    Non-smokers: <3.8; Smokers: <5.5")
    assert [printed.special_condition for printed in row.ranges] == [None, "Smokers"]


def test_heading_gives_each_range_column_its_sex():
    row = parse_row("""
        Test           Result    Unit      Male       Female
        Hemoglobin     13.1      g/dL      13-17      12-15
    """)
    assert [printed.sex for printed in row.ranges] == [Sex.MALE, Sex.FEMALE]


def test_range_broken_after_its_dash_is_rejoined():
    row = parse_row("""
        Prueba    Resultado    Unidades    Referencia
        Urea      30           mg/dl       15,0 -
                                           45,0
    """)
    assert list_bounds(row) == [("15.0", "45.0")]


def test_verdict_and_description_are_not_the_range():
    row = parse_row("""
        HbA1c                                     5,0 % normal
        Mittelwert von 8 bis 12 Wochen.      Referenzbereich: unter 5,7 %
    """)
    assert list_bounds(row) == [("None", "5.7")]


def test_heading_gives_each_range_column_its_tier():
    row = parse_row("""
        Test           Result    Unit     Desirable    Borderline    High
        Cholesterol    190       mg/dL    <200         200-239       >240
    """)
    assert [(printed.high, printed.is_abnormal_tier) for printed in row.ranges] == [
        (200, False),
        (239, True),
        (None, True),
    ]


def test_each_unit_of_a_row_takes_the_ranges_of_its_own_column():
    text = """
    Test         Result   Unit      Range          Result   Unit     Range
                                    M: 202-416                       M: 3.4-7.0
    ½Uric acid   458      umol/L                   7.7      mg/dL
    ½                               F: 142-339                       F: 2.4-5.7
    """
    assert [[str(printed.high) for printed in row.ranges] for row in parse_text(text).rows] == [
        ["416", "339"],
        ["7.0", "5.7"],
    ]


def test_range_of_an_empty_row_is_not_given_to_the_row_above():
    text = """
    Test        Result    Range
    Sodium      140       135-145
    Gamma band            9.6-17.5
    """
    assert parse_row(text).ref_text == "135-145"


def test_range_of_a_ratio_can_be_written_against_one():
    assert describe_rows(parse_text("BUN/Creatinine ratio    12.7    9:1-23:1")) == [
        "BUN/Creatinine ratio | 12.7 |  | 9..23"
    ]


def test_two_bare_numbers_under_one_heading_are_the_bounds():
    text = """
    Тест       Результат         Норма        Ед. изм.
    Глюкоза    5,2            3,9    6,1      ммоль/л
    """
    assert describe_rows(parse_text(text)) == ["Глюкоза | 5.2 | ммоль/л | 3.9..6.1"]


def test_range_in_the_comment_that_the_range_cell_points_to_is_read():
    text = """
    Исследование   Результат   Единицы    Норма        Комментарий
    Холестерин     4.63        ммоль/л    см. комм.    Рекомендации общества кардиологов
                                                       <5.0 ммоль/л
    """
    assert describe_rows(parse_text(text)) == ["Холестерин | 4.63 | ммоль/л | ..5.0"]


def test_hour_of_sampling_is_a_label_and_no_limit():
    row = parse_row("Кортизол    412    нмоль/л    до 10 часов: 101.2 - 535.7")
    assert [str(printed.high) for printed in row.ranges] == ["535.7"]


def test_unit_can_stand_between_a_limit_and_its_word():
    text = "Reticulocytes    1.2\nNormal range: 2.5 % or below"
    assert describe_rows(parse_text(text)) == ["Reticulocytes | 1.2 | % | ..2.5"]


def test_ranges_after_both_values_follow_the_order_of_the_values():
    report = parse_text("Segmentados    57 %    4218 /mm3    45 - 70 %    1800 - 7000 /mm3")
    assert describe_rows(report) == ["Segmentados | 57 | % | 45..70", "Segmentados | 4218 | /mm3 | 1800..7000"]


def test_flag_that_touches_the_range_label_is_no_tier():
    assert describe_rows(parse_text("MCV: 79.4 fL      Low Normal: 83 - 101")) == ["MCV | 79.4 | fL | 83..101"]


def test_source_of_a_row_covers_all_lines_of_its_range():
    first_line = "Progesterone    9.1    ng/mL    Follicular: 0.1-0.9"
    short_row, tall_row = parse_row(first_line), parse_row(first_line + "\n" + " " * 32 + "Luteal: 1.8-24")
    assert tall_row.source.box.height > 2 * short_row.source.box.height


def test_range_in_brackets_after_the_name_is_read():
    assert describe_rows(parse_text("Natrium [136-145 mmol/l]: 138")) == ["Natrium | 138 | mmol/l | 136..145"]


def test_range_centred_between_the_columns_of_both_sexes_is_for_both():
    text = """
    Test        Result    Men           Women
    ALT         35        0-41          0-31
    Albumin     41              35-52
    """
    assert [printed.sex for printed in parse_text(text).rows[1].ranges] == [None]


def test_spanish_initials_of_the_sexes_can_follow_a_label():
    row = parse_row("Ácido úrico    4.3    mg/dl    V.N. H: 3.4-7.0 M: 2.4-5.7")
    assert [str(printed.sex) for printed in row.ranges] == ["male", "female"]
