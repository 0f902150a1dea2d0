from plainlab.analysis.extraction.page import Box, Page, Word
from plainlab.analysis.extraction.parsing.layout.lines import build_lines
from tests.support.text_pages import build_page


def read_cells(page):
    return [[cell.text for cell in line.cells] for line in build_lines(page)]


def place_words(*words):
    return Page(0, 600, 840, tuple(Word(text, Box(*box)) for text, box in words))


def test_wide_gap_starts_a_cell():
    assert read_cells(build_page("Uric acid    5.1 mg/dL")) == [["Uric acid", "5.1 mg/dL"]]


def test_dot_leader_starts_a_cell():
    assert read_cells(build_page("Urea..........35")) == [["Urea", "35"]]


def test_superscript_footnote_is_removed_and_exponent_kept():
    assert read_cells(build_page("WBC⁰²   5.4¹   x10⁹/L")) == [["WBC", "5.4", "x10⁹/L"]]


def test_full_size_footnote_label_is_cut_from_a_number():
    assert read_cells(build_page("INR   1.01)\n1)Only on anticoagulants"))[0] == ["INR", "1.0"]


def test_text_gauge_is_removed():
    assert read_cells(build_page("MCV   91   ...[...*..]...")) == [["MCV", "91"]]


def test_line_follows_a_row_that_drifts_downwards():
    page = place_words(("Urea", (0, 0, 40, 10)), ("35", (100, 4, 110, 14)), ("10-50", (200, 8, 230, 18)))
    assert read_cells(page) == [["Urea", "35", "10-50"]]


def test_watermark_joins_no_row():
    page = place_words(("Urea", (0, 10, 40, 20)), ("DRAFT", (50, 0, 190, 40)), ("35", (200, 10, 210, 20)))
    assert ["Urea", "35"] in read_cells(page)


def test_letter_among_ocr_digits_is_corrected_and_disputed():
    (word,) = build_lines(build_page("1O.5", is_ocr=True))[0].cells[0].words
    assert (word.text, word.is_disputed) == ("10.5", True)


def test_padded_limit_and_interval_are_one_cell_each():
    assert read_cells(build_page("CRP     <    0.5     0.0  -    5.0")) == [["CRP", "< 0.5", "0.0 - 5.0"]]


def test_dash_between_a_value_and_its_range_stays_apart():
    assert read_cells(build_page("Neutrophils   42.1   -   50  -  70")) == [["Neutrophils", "42.1", "-", "50 - 70"]]
