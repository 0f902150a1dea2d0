from plainlab.analysis.extraction.page import Box
from plainlab.analysis.extraction.parsing.report import parse_pages
from tests.support.text_pages import build_page, parse_text

TABLE = """
Test          Result   Units     Range
Sodium        140      mmol/L    135-145
Chloride      101      mmol/L    95-110
"""


def list_unread(line, is_ocr):
    return [unread.text for unread in parse_text(TABLE + line, is_ocr=is_ocr).unread_lines]


def test_row_whose_value_ocr_missed_is_reported():
    assert list_unread("Potassium              mmol/L    3.5-5.1", is_ocr=True) == ["Potassium mmol/L 3.5-5.1"]


def test_empty_cell_of_a_text_layer_is_not_reported():
    assert list_unread("Potassium              mmol/L    3.5-5.1", is_ocr=False) == []


def test_value_without_a_name_is_reported():
    assert list_unread("              4.1      mmol/L    3.5-5.1", is_ocr=True) == ["4.1 mmol/L 3.5-5.1"]


def test_name_beside_illegible_ink_is_reported():
    page = build_page(TABLE + "Potassium", is_ocr=True, illegible_boxes=(Box(100, 86, 115, 96),))
    assert [unread.text for unread in parse_pages([page]).unread_lines] == ["Potassium"]


def test_pending_result_is_not_reported():
    assert list_unread("Potassium     pending  mmol/L    3.5-5.1", is_ocr=True) == []


def test_numbered_row_with_an_unreadable_value_is_reported():
    text = "No   Test        Result   Units     Range\n1    Potassium   ~4,,1    mmol/L    3.5-5.1"
    assert len(parse_text(text).unread_lines) == 1


def test_known_name_with_a_number_after_its_colon_is_reported():
    line = "Ferritin: 9 (20 - 170) checked twice by the duty biochemist on site"
    assert list_unread(line, is_ocr=False) == [line]


def test_known_name_above_an_unread_quantity_is_reported():
    lines = "\n\n\n\nRequested:    Ferritin\nComment:      26 ug/L"
    assert list_unread(lines, is_ocr=False) == ["Requested: Ferritin"]


CARDS = """
Leukozyten
5,7 Tsd/µl
Normalbereich 4,0 – 10,4

Thrombozyten
274 Tsd/µl
Normalbereich 176 – 391




"""


def test_value_without_a_title_among_cards_is_reported():
    assert [unread.text for unread in parse_text(CARDS + "2,6 mIU/l").unread_lines] == ["2,6 mIU/l"]


def test_page_number_among_cards_is_not_reported():
    assert parse_text(CARDS + "1/1").unread_lines == ()
