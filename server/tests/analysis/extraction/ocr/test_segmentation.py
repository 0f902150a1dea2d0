import cv2
import numpy as np
import pytest

from plainlab.analysis.extraction.ocr.cells import find_cells
from plainlab.analysis.extraction.ocr.ink import extract_ink, invert_filled_regions, normalize_polarity
from plainlab.analysis.extraction.ocr.noise import extract_denoised_ink, is_noisy
from plainlab.analysis.extraction.ocr.rules import erase_rules
from plainlab.analysis.extraction.ocr.tokens import locate_tokens
from tests.support.pages import COLUMN_LEFTS, ROW_PITCH, ROWS, draw_cell, draw_table, draw_texts

RULE_YS = [ROW_PITCH * index + 14 for index in range(1, len(ROWS) + 2)]
RULE_XS = [left - 14 for left in COLUMN_LEFTS]


def compute_overlap(ink, gray):
    """Return how well the ink matches the black pixels of `gray`, from 0 to 1."""
    return np.sum((ink > 127) & (gray < 128)) / np.sum((ink > 127) | (gray < 128))


def test_ink_is_the_same_in_shadow():
    table = draw_table()
    shaded = (table * 0.8 + 30) * np.linspace(0.35, 1, table.shape[1])
    assert compute_overlap(extract_ink(shaded.astype(np.uint8)), table) > 0.9


@pytest.mark.parametrize("is_dark_mode", [False, True])
def test_text_comes_out_dark_on_light(is_dark_mode):
    table = draw_table()
    assert np.array_equal(normalize_polarity(255 - table if is_dark_mode else table), table)


def test_white_text_in_a_filled_cell_becomes_ink():
    table = draw_table()
    filled = table.copy()
    cell = np.s_[70:118, 500:640]
    filled[cell] = 255 - table[cell] * 0.65
    assert compute_overlap(extract_ink(invert_filled_regions(filled))[cell], table[cell]) > 0.8


def test_dark_text_on_a_grey_band_is_not_inverted():
    banded = draw_table()
    banded[70:118, 30:1170] = banded[70:118, 30:1170] * 0.3 + 90
    assert np.array_equal(invert_filled_regions(banded), banded)


def test_grid_is_erased():
    ruled = draw_table()
    for y in RULE_YS:
        ruled[y : y + 2] = 0
    for x in RULE_XS:
        ruled[:, x : x + 2] = 0
    assert compute_overlap(erase_rules(extract_ink(ruled)), draw_table()) > 0.95


def test_dotted_rules_are_erased():
    ruled = draw_table()
    for y in RULE_YS:
        for x in range(0, ruled.shape[1], 9):
            cv2.circle(ruled, (x, y), 2, 0, cv2.FILLED)
    assert compute_overlap(erase_rules(extract_ink(ruled)), draw_table()) > 0.95


def test_decimal_points_and_dashes_are_not_rules():
    ink = extract_ink(draw_texts([(20, 50 + 34 * index, "1.1 - 1.11") for index in range(6)], (300, 260)))
    assert np.array_equal(erase_rules(ink), ink)


def test_clean_page_is_not_noisy():
    assert not is_noisy(extract_ink(draw_table()))


def test_grain_beside_the_text_does_not_make_the_page_noisy():
    grain = np.where(np.random.default_rng(0).random((300, 1200)) < 0.03, 0, 255).astype(np.uint8)
    assert not is_noisy(extract_ink(np.vstack([draw_table(), grain])))


def test_screen_pattern_is_detected_and_removed():
    table = draw_table()
    ys, xs = np.indices(table.shape)
    photo = (table * (0.7 + 0.2 * np.sin(1.3 * xs) * np.sin(1.1 * ys)) + 20).astype(np.uint8)
    assert is_noisy(extract_ink(photo))
    assert compute_overlap(extract_denoised_ink(photo), table) > 0.8


def test_table_has_one_cell_per_entry():
    assert len(find_cells(extract_ink(draw_table()))) == 4 * len(ROWS)


def test_dash_far_from_both_bounds_is_a_cell():
    gray = draw_texts([(20, 50, "3.5"), (120, 50, "-"), (190, 50, "5.1")], (300, 90))
    assert len(find_cells(extract_ink(gray))) == 3


def test_lines_that_touch_are_separate_cells():
    gray = draw_texts([(20, 50, "Glycated hemoglobin"), (20, 77, "Whole blood HbA1c")], (400, 120))
    assert [cell.box.bottom for cell in find_cells(extract_ink(gray))] == pytest.approx([50, 77], abs=2)


def test_words_are_located_at_the_gaps_in_the_ink():
    cell = draw_cell("Men: 13.5 to 17")
    first_word, first_two_words = draw_cell("Men:"), draw_cell("Men: 13.5")

    tokens = locate_tokens([("Men:", 90), ("13.5", 90), ("to", 90), ("17", 90)], cell)

    assert [token.right for token in tokens[:2]] == pytest.approx(
        [first_word.box.right, first_two_words.box.right], abs=2
    )


def test_word_with_far_more_ink_than_characters_has_no_confidence():
    [token] = locate_tokens([("26", 95)], draw_cell("10.12.2026"))
    assert token.confidence == 0
