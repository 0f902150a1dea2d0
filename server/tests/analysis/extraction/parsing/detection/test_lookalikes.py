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
