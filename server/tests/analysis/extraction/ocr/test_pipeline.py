import io

import cv2
import numpy as np
import pytest
from PIL import Image

from plainlab.analysis.errors import AnalysisError, ErrorDetail
from plainlab.analysis.extraction.decoding.reader import read_pages
from plainlab.analysis.extraction.extractor import extract_report
from plainlab.analysis.extraction.ocr.raster import resize_raster
from plainlab.analysis.extraction.ocr.recognition import recognize_cell
from tests.support.pages import (
    ROWS,
    build_pdf,
    curl_page,
    draw_cell,
    draw_picture,
    draw_table,
    encode_image,
    list_rows,
    place_on_desk,
)

EXPECTED_ROWS = [" ".join(row) for row in ROWS]
UKRAINIAN_ROWS = (
    ("Гемоглобін", "136", "г/дл", "120-150"),
    ("Білірубін загальний", "12,4", "мкмоль/л", "3,4-20,5"),
    ("Креатинін сироватки", "71", "мкмоль/л", "44-97"),
    ("Лімфоцити LYM", "31,5", "%", "19-37"),
)


def read_rows(data):
    [page] = read_pages([data])
    return list_rows(page)


def test_curled_photo_in_shadow_on_a_desk_is_read():
    corners = [(130, 110), (1130, 60), (1210, 560), (60, 590)]
    photo = place_on_desk(curl_page(draw_table(), amplitude=14), corners, (1300, 700)) * np.linspace(0.5, 0.9, 1300)
    assert read_rows(encode_image(cv2.GaussianBlur(photo.astype(np.uint8), (0, 0), 1), "JPEG")) == EXPECTED_ROWS


@pytest.mark.parametrize("quarter_turns", [1, 2, 3])
def test_turned_page_is_read_upright(quarter_turns):
    assert read_rows(encode_image(np.rot90(draw_table(), quarter_turns))) == EXPECTED_ROWS


def test_small_dark_mode_screenshot_is_read():
    assert read_rows(encode_image(255 - resize_raster(draw_table(), 0.5), "WEBP")) == EXPECTED_ROWS


def test_cyrillic_page_with_a_latin_abbreviation_is_read():
    assert read_rows(encode_image(draw_table(UKRAINIAN_ROWS))) == [" ".join(row) for row in UKRAINIAN_ROWS]


def test_mixed_pdf_uses_ocr_only_for_its_scanned_page():
    data = build_pdf(
        lambda canvas: canvas.drawString(50, 700, "Ferritin 58"),
        lambda canvas: draw_picture(canvas, draw_table(), 0, 500, 600, 234),
    )
    assert [(page.is_ocr, list_rows(page)) for page in read_pages([data])] == [
        (False, ["Ferritin 58"]),
        (True, EXPECTED_ROWS),
    ]


def test_page_image_has_the_size_that_the_boxes_refer_to():
    [page] = read_pages([encode_image(resize_raster(draw_table(), 0.6))])
    assert Image.open(io.BytesIO(page.image)).size == (page.width, page.height)


@pytest.mark.parametrize(("text", "expected"), [("9.1↑", ["9.1", "↑"]), ("≥60", ["≥", "60"])])
def test_symbol_is_not_read_as_a_digit(text, expected):
    assert [word.text for word in recognize_cell(draw_cell(text), "eng")] == expected


@pytest.mark.parametrize(
    ("gray", "expected"),
    [
        (np.full((600, 400), 240, np.uint8), ErrorDetail.NO_TEXT),
        (cv2.GaussianBlur(draw_table(), (0, 0), 5), ErrorDetail.LOW_SHARPNESS),
        (resize_raster(draw_table(), 0.17), ErrorDetail.LOW_RESOLUTION),
    ],
)
def test_illegible_image_fails_with_its_cause(gray, expected):
    with pytest.raises(AnalysisError) as error:
        extract_report([encode_image(gray)])
    assert error.value.detail == expected
