import pytest

from tests.support.text_pages import describe_rows, parse_row, parse_text

TABLE = """
Test                  Result         Range          Units
Sodium                140            135-145        mmol/L
Chloride              101            95-110         mmol/L
"""


def test_status_badge_beside_the_name_is_not_the_value():
    text = """
                      2.64 mIU/L
    ½TSH                                     Normal
    ½                 Range: 0.27 - 4.2
    """
    assert describe_rows(parse_text(text)) == ["TSH | 2.64 | mIU/L | 0.27..4.2"]


def test_single_cell_lines_do_not_form_columns():
    text = """
    MCV: 77 fL (80 - 99)
    MCH: 24 pg (27 - 33)
    TSH: 18 mIU/L (1 - 4)
    Iron Saturation: 0.08 (0.15 - 0.50)
    """
    assert describe_rows(parse_text(text))[-1] == "Iron Saturation | 0.08 |  | 0.15..0.50"


def test_bracketed_flag_does_not_label_the_range():
    assert describe_rows(parse_text("АлАТ: 94.1 Ед/л (норма: до 33) (повышено)")) == ["АлАТ | 94.1 | Ед/л | ..33"]


def test_abbreviation_left_of_the_value_is_not_a_unit():
    text = """
    Показник                    Результат    Норма        Одиниці
    Кольоровий показник   КП    0,83         0,85-1,15
    """
    assert parse_row(text).unit == ""


@pytest.mark.parametrize(
    "line",
    [
        "Blood                 Venipuncture   01/13/2023",
        "CORE LAB              2200 Ridge     541-555-0142",
        "Wien, Langgasse       122            Tel. 555 02-0",
    ],
)
def test_specimen_or_address_line_is_not_a_row(line):
    assert [row.printed_name for row in parse_text(TABLE + line).rows] == ["Sodium", "Chloride"]


@pytest.mark.parametrize(
    "line",
    [
        "  Targets of ESC 2019: low risk <116,",
        "  Roche ECLIA, value of 11.03.25: 2.31 ng/ml",
        "Class 0: < 0.35       Class 1: 0.35 - 0.70      Class 2: 0.71 - 3.50",
    ],
)
def test_comment_or_legend_under_a_row_is_not_a_row(line):
    assert [row.printed_name for row in parse_text(TABLE + line).rows] == ["Sodium", "Chloride"]


def test_allergen_code_in_its_own_column_is_not_taken_for_a_hormone():
    assert parse_row("t3      Birch     2.18    kU/L    <0.35").printed_name == "t3 Birch"


def test_lab_site_code_is_not_the_value_of_a_sediment_count():
    text = """
    Name                 Value      Reference range     Lab
    Specific gravity     1.021      1.005-1.035         01
    White blood cells    11-20 A    0-5 (/HPF)          01
    """
    assert parse_text(text).rows[1].text_value == "11-20"


def test_last_word_of_a_wrapping_name_is_no_flag():
    text = "Colesterol de alta      41    mg/dL    40-60\ndensidad (HDL)"
    assert parse_row(text).printed_name == "Colesterol de alta densidad (HDL)"


@pytest.mark.parametrize("mark", ["-", "▼", "[-*-]"])
def test_mark_on_every_normal_row_is_no_flag(mark):
    text = f"""
    Sodium      140    {mark}    mmol/L    135-145
    Chloride    101    {mark}    mmol/L    95-110
    """
    assert [row.lab_flag for row in parse_text(text).rows] == [None, None]


def test_minus_flag_before_a_power_of_ten_is_no_interval():
    assert describe_rows(parse_text("WBC    3.72- 10^9/L    [4.00-9.00]")) == ["WBC | 3.72 | 10^9/L | 4.00..9.00"]


def test_name_is_preferred_to_the_analyser_code_before_it():
    text = """
    Параметр                Результат      Норма
    WBC     Лейкоцити       6.4 10^9/L     4.0-9.0
    HGB     Гемоглобін      151 g/L        130-160
    """
    assert [row.printed_name for row in parse_text(text).rows] == ["Лейкоцити", "Гемоглобін"]


def test_number_in_the_name_of_an_empty_row_is_no_value():
    report = parse_text(TABLE + "BSG 1h" + " " * 31 + "<20            mm")
    assert len(report.rows) == 2


def test_legend_of_classes_is_neither_rows_nor_unread_lines():
    report = parse_text(TABLE + "Class 1               low            0.35-0.69      kU/L")
    assert (len(report.rows), report.unread_lines) == (2, ())


def test_name_that_opens_with_a_letter_is_not_the_range_of_a_sex():
    assert len(parse_text(TABLE + "M-gradient            negative       negative").rows) == 3


def test_service_code_is_not_the_name():
    text = """
    Код услуги Показатель      Значение    Ед. изм.    Норма
    A09.05.011   Альбумин      44,1        г/л         35 - 52
    """
    assert parse_row(text).printed_name == "Альбумин"


def test_status_letter_before_a_name_makes_no_header():
    text = """
       NAME          VALUE       REFERENCE RANGE
    F  Leukocytes    Trace       Negative
    F  Nitrite       Negative    Negative
    """
    assert [row.printed_name for row in parse_text(text).rows] == ["Leukocytes", "Nitrite"]


def test_flag_word_before_an_interval_is_no_limit():
    row = "Билирубин общий    24,6    мкмоль/л выше 3,4 - 20,5"
    assert describe_rows(parse_text(row)) == ["Билирубин общий | 24.6 | мкмоль/л | 3.4..20.5"]


def test_earlier_value_beside_the_range_of_a_card_is_not_a_row():
    text = """
    ● Kreatinin                             1,00 mg/dl ›
    Normbereich 0,70 - 1,20 mg/dl      Zuletzt: 1,09 (11.08.2025)
    """
    assert describe_rows(parse_text(text)) == ["Kreatinin | 1.00 | mg/dl | 0.70..1.20"]


def test_initial_of_the_specimen_is_not_the_unit():
    assert parse_row("Albumin     S     g/l     35 - 52     45").unit == "g/l"
