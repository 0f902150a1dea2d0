import cv2

from plainlab.analysis.extraction.ocr.focus import measure_sharpness, sharpen_page
from plainlab.analysis.extraction.ocr.ink import extract_ink
from plainlab.analysis.extraction.ocr.raster import apply_threshold, find_components
from plainlab.analysis.extraction.ocr.text_metrics import measure_text
from tests.support.pages import draw_table


def sharpen_table(gray):
    return sharpen_page(gray, measure_sharpness(gray, measure_text(gray)))


def count_glyphs(gray):
    return len(find_components(apply_threshold(extract_ink(gray))).areas)


def test_crisp_page_is_left_unchanged():
    table = draw_table()
    assert sharpen_table(table) is table


def test_glyphs_that_blur_has_joined_come_apart():
    blurred = cv2.GaussianBlur(draw_table(), (0, 0), 2.2)
    assert count_glyphs(blurred) < 0.85 * count_glyphs(draw_table()) < count_glyphs(sharpen_table(blurred))
