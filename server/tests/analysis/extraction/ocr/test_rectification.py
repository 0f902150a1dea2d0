import cv2
import numpy as np
import pytest
from PIL import Image

from plainlab.analysis.extraction.ocr.cells import find_cells
from plainlab.analysis.extraction.ocr.ink import extract_ink
from plainlab.analysis.extraction.ocr.paper import find_paper_corners
from plainlab.analysis.extraction.ocr.raster import GLYPH_HEIGHT, resize_raster
from plainlab.analysis.extraction.ocr.rectification import deskew_page, dewarp_page
from plainlab.analysis.extraction.ocr.rules import erase_rules
from plainlab.analysis.extraction.ocr.surroundings import smooth_surroundings
from plainlab.analysis.extraction.ocr.text_metrics import measure_text
from tests.support.pages import COLUMN_LEFTS, ROW_PITCH, ROWS, curl_page, draw_table, draw_texts, place_on_desk

PAPER_CORNERS = [(180, 90), (1150, 140), (1260, 900), (70, 850)]


def list_cell_rows(gray):
    boxes = [cell.box for cell in find_cells(extract_ink(gray))]
    return [sorted(boxes[index : index + 4], key=lambda box: box.left) for index in range(0, len(boxes), 4)]


@pytest.mark.parametrize("angle", [-20, 0, 7, 90])
def test_text_angle_is_measured(angle):
    gray = np.asarray(Image.fromarray(draw_table()).rotate(-angle, Image.Resampling.BICUBIC, True, fillcolor=255))
    assert measure_text(gray).angle_degrees == pytest.approx(angle, abs=1.5)


@pytest.mark.parametrize("scale", [0.45, 1, 2.5])
def test_glyph_height_is_measured(scale):
    metrics = measure_text(resize_raster(draw_table(), scale))
    assert metrics.glyph_height == pytest.approx(scale * GLYPH_HEIGHT, rel=0.15)


def test_blank_image_has_no_text():
    assert measure_text(np.full((400, 300), 230, np.uint8)) is None


def test_column_of_short_numbers_far_from_the_names_is_not_cropped_away():
    texts = [
        (left, ROW_PITCH * (index + 2), text)
        for index, name in enumerate(("Hemoglobin", "Creatinine", "Ferritin", "Glucose"))
        for left, text in ((60, name), (1200, "78"))
    ]
    gray = draw_texts(texts, (1400, 400))
    assert len(find_cells(extract_ink(deskew_page(gray, measure_text(gray))))) == len(texts)


def test_paper_corners_are_found_on_a_desk():
    photo = place_on_desk(draw_table(ROWS * 2), PAPER_CORNERS, (1350, 1000))
    corners = find_paper_corners(photo, measure_text(photo).word_centers)
    assert np.abs(corners - PAPER_CORNERS).max() < 15


def test_outline_that_leaves_text_outside_is_not_the_paper():
    photo = place_on_desk(draw_table(ROWS * 2), PAPER_CORNERS, (1350, 1000))
    assert find_paper_corners(photo, np.array([(600.0, 500.0), (20.0, 20.0)])) is None


def test_outline_that_makes_the_lines_less_parallel_is_not_used():
    table = draw_table(ROWS * 2)
    lit_part = np.array([(30, 30), (1470, 200), (1470, 850), (30, 1050)])
    brightness = cv2.GaussianBlur(cv2.fillPoly(np.full((1080, 1500), 0.3), [lit_part], 1), (0, 0), 3)
    photo = (np.pad(table, 150, constant_values=255) * brightness).astype(np.uint8)

    assert measure_text(deskew_page(photo, measure_text(photo))).spread_degrees < 1


def test_desk_texture_is_smoothed_and_the_text_is_kept():
    grain = cv2.resize(np.random.default_rng(0).integers(60, 150, (130, 250), np.uint8), (1500, 780))
    photo = grain.copy()
    photo[150:618, 150:1350] = draw_table()

    smoothed = smooth_surroundings(photo)

    assert extract_ink(smoothed)[:100].max() < 128 <= extract_ink(photo)[:100].max()
    assert np.array_equal(smoothed[200:570, 200:1300], photo[200:570, 200:1300])


def test_rows_come_out_level_when_curl_moves_them_by_more_than_a_row():
    curled = curl_page(np.pad(draw_table(ROWS * 3), ((40, 40), (0, 0)), constant_values=255), amplitude=36)

    rows = list_cell_rows(dewarp_page(curled))

    assert len(rows) == 3 * len(ROWS)
    assert max(np.ptp([box.bottom for box in row]) for row in rows) <= GLYPH_HEIGHT / 4


def test_leaning_columns_come_out_vertical():
    table = draw_table(ROWS * 3)
    leaning = cv2.warpAffine(table, np.array([(1, 0.08, 0), (0, 1, 0)]), (1320, table.shape[0]), borderValue=255)
    assert np.ptp([row[1].left for row in list_cell_rows(dewarp_page(leaning))]) <= GLYPH_HEIGHT / 2


def test_leaning_columns_of_a_ruled_table_come_out_vertical():
    table = draw_table(ROWS * 3)
    for left in COLUMN_LEFTS:
        table[:, left - 12 : left - 9] = 0
    leaning = cv2.warpAffine(table, np.array([(1, 0.08, 0), (0, 1, 0)]), (1320, table.shape[0]), borderValue=255)

    boxes = [cell.box for cell in find_cells(erase_rules(extract_ink(dewarp_page(leaning))))]

    assert np.ptp(sorted(box.left for box in boxes)[-3 * len(ROWS) :]) <= GLYPH_HEIGHT / 2


def test_flat_page_is_left_unchanged():
    table = draw_table(ROWS * 2)
    assert np.array_equal(dewarp_page(table), table)
