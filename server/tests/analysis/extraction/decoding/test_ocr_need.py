import cv2
import numpy as np
import pytest
from PIL import Image

from plainlab.analysis.extraction.decoding.characters import UNMAPPED
from plainlab.analysis.extraction.decoding.ocr_need import has_text_lines, is_garbage, needs_ocr
from plainlab.analysis.extraction.decoding.pdf import open_pdf
from plainlab.analysis.extraction.decoding.pictures import find_pictures
from plainlab.analysis.extraction.decoding.reader import read_pages
from plainlab.analysis.extraction.decoding.text_layer import read_text_layer
from plainlab.analysis.extraction.page import Page
from tests.support.pages import PDF_SIZE, ROWS, build_pdf, draw_picture, draw_table, list_rows

TEXT = " ".join(" ".join(row) for row in ROWS)


def draw_text(canvas, mode=0):
    for index, row in enumerate(ROWS):
        canvas.drawString(50, 760 - 15 * index, " ".join(row), mode=mode)


def draw_invisible_text(canvas):
    draw_text(canvas, mode=3)


def draw_scan(canvas):
    draw_picture(canvas, draw_table(), 0, 0, *PDF_SIZE)


def draw_stamp(canvas):
    canvas.drawString(50, 20, "Scanned with a phone")


def check_needs_ocr(*layers):
    with open_pdf(build_pdf(lambda canvas: [draw_layer(canvas) for draw_layer in layers])) as document:
        pdf_page = document[0]
        return needs_ocr(Page(0, *PDF_SIZE, tuple(read_text_layer(pdf_page))), find_pictures(pdf_page), pdf_page)


@pytest.mark.parametrize(
    "layers", [(draw_scan,), (draw_scan, draw_stamp), (draw_scan, draw_invisible_text), (draw_text, draw_scan)]
)
def test_scan_needs_ocr_whatever_text_the_scanner_added(layers):
    assert check_needs_ocr(*layers)


@pytest.mark.parametrize("layers", [(), (draw_stamp,), (draw_text,), (draw_scan, draw_text)])
def test_blank_page_and_visible_text_need_no_ocr(layers):
    assert not check_needs_ocr(*layers)


@pytest.mark.parametrize(
    "text",
    [
        "".join(UNMAPPED if character.isdigit() else character for character in TEXT),
        "".join(chr(33 + ord(character) % 12) for character in TEXT),
        ("Гемоглобин общий белок холестерин " * 3).encode("cp1251").decode("latin-1"),
    ],
)
def test_text_from_a_font_without_a_unicode_map_is_garbage(text):
    assert is_garbage(text)


@pytest.mark.parametrize("text", [TEXT * 3, "Лейкоцити ........................ 5,1 Г/л 4,0–9,0 " * 20])
def test_report_text_is_not_garbage(text):
    assert not is_garbage(text)


def test_chart_has_no_text_lines():
    points = np.int32([(x, 200 + 150 * np.sin(x / 60)) for x in range(800)])
    chart = cv2.polylines(np.full((400, 800), 255, np.uint8), [points], isClosed=True, color=0, thickness=2)
    assert not has_text_lines(Image.fromarray(chart))


def test_pasted_table_is_read_in_its_position_among_the_text():
    def draw_page(canvas):
        canvas.drawString(50, 740, "Collected 2024-03-05")
        draw_picture(canvas, draw_table(), 50, 450, 500, 195)
        canvas.drawString(50, 400, "End of report")

    [page] = read_pages([build_pdf(draw_page)])

    assert list_rows(page) == ["Collected 2024-03-05", *map(" ".join, ROWS), "End of report"]
