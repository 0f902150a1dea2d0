import subprocess
import sys

import pytest

from dev.sample_reports import BOLD_FONT, REGULAR_FONT
from dev.settings import SERVER_DIRECTORY
from plainlab.analysis.extraction.decoding.characters import UNMAPPED, decode_character, normalize_word
from plainlab.analysis.extraction.decoding.reader import read_pages
from tests.support.pages import build_pdf, list_rows


def read_page(draw_page):
    [page] = read_pages([build_pdf(draw_page)])
    return page


def draw_row(canvas):
    canvas.drawString(50, 700, "Total protein")
    canvas.drawString(250, 700, "72.5")


def draw_runs(*runs):
    """Each run is (text, font size, rise)."""

    def draw_page(canvas):
        text_object = canvas.beginText(50, 700)
        for text, font_size, rise in runs:
            text_object.setFont(REGULAR_FONT, font_size)
            text_object.setRise(rise)
            text_object.textOut(text)
        canvas.drawText(text_object)

    return draw_page


def test_word_box_spans_the_font_size_from_the_top_left_origin():
    box = read_page(draw_row).words[-1].box
    assert (box.left, box.top, box.bottom) == pytest.approx((250, 92, 102), abs=0.5)


def test_pages_are_numbered_across_files():
    assert [page.index for page in read_pages([build_pdf(draw_row, draw_row), build_pdf(draw_row)])] == [0, 1, 2]


def test_bold_font_marks_the_word():
    def draw_page(canvas):
        canvas.drawString(50, 700, "Iron")
        canvas.setFont(BOLD_FONT, 10)
        canvas.drawString(250, 700, "31")

    assert [word.is_bold for word in read_page(draw_page).words] == [False, True]


def test_overprinted_text_gives_one_word():
    def draw_page(canvas):
        for offset in (0, 0.4, 0.8):
            canvas.drawString(50 + offset, 700, "Total protein 72.5")

    assert list_rows(read_page(draw_page)) == ["Total protein 72.5"]


@pytest.mark.parametrize(
    ("runs", "expected"),
    [
        ([("10", 10, 0), ("9", 6, 4), ("/L", 10, 0)], "10⁹/L"),
        ([("10", 10, 0), ("12", 10, 4), ("/L", 10, 0)], "10¹²/L"),
        ([("12.5", 10, 0), ("1", 6, 4)], "12.5¹"),
        ([("2", 6, 4), ("140", 10, 0)], "²140"),
    ],
)
def test_raised_digits_become_superscripts(runs, expected):
    assert list_rows(read_page(draw_runs(*runs))) == [expected]


def test_lowered_digits_stay_digits():
    assert list_rows(read_page(draw_runs(("B", 10, 0), ("12", 6, -2)))) == ["B12"]


@pytest.mark.parametrize("angle", [90, 180, 270])
def test_rotated_content_is_read_upright(angle):
    def draw_page(canvas):
        canvas.translate(300, 400)
        canvas.rotate(angle)
        canvas.drawString(0, 0, "Total protein 72.5")
        canvas.drawString(0, -20, "Albumin 44")

    assert list_rows(read_page(draw_page)) == ["Total protein 72.5", "Albumin 44"]


def test_crop_box_sets_the_origin_and_hides_what_is_outside():
    def draw_page(canvas):
        canvas.setCropBox((200, 600, 400, 750))
        draw_row(canvas)

    [word] = read_page(draw_page).words
    assert (word.box.left, word.box.top) == pytest.approx((50, 42), abs=0.5)


def draw_watermark(canvas):
    canvas.rotate(40)
    canvas.drawString(400, 100, "COPY 2")


def draw_white_text(canvas):
    canvas.setFillGray(1)
    canvas.drawString(300, 700, "99")


def draw_invisible_text(canvas):
    canvas.drawString(250, 700, "99", mode=3)


def draw_covered_text(canvas):
    canvas.drawString(300, 700, "99")
    canvas.setFillGray(1)
    canvas.rect(290, 690, 60, 30, stroke=0, fill=1)


@pytest.mark.parametrize("draw_extra", [draw_watermark, draw_white_text, draw_invisible_text, draw_covered_text])
def test_watermarks_and_hidden_text_are_dropped(draw_extra):
    def draw_page(canvas):
        draw_row(canvas)
        draw_extra(canvas)

    assert list_rows(read_page(draw_page)) == ["Total protein 72.5"]


def test_white_text_on_a_fill_is_kept():
    def draw_page(canvas):
        canvas.rect(290, 690, 60, 30, stroke=0, fill=1)
        draw_white_text(canvas)

    assert list_rows(read_page(draw_page)) == ["99"]


@pytest.mark.parametrize(
    ("code_point", "font_name", "expected"),
    [(0xFB01, "arial", "fi"), (0xF06D, "symbolmt", "µ"), (0xF0E9, "wingdings", "↑"), (0xFC, "wingdings", " ")],
)
def test_code_point_is_decoded_for_its_font(code_point, font_name, expected):
    assert decode_character(code_point, font_name) == expected


def test_unmapped_glyph_between_letters_is_the_ti_ligature():
    assert normalize_word(f"Crea{UNMAPPED}nina") == "Creatinina"


def test_reading_a_text_pdf_loads_no_ocr_library():
    script = (
        "import sys; from plainlab.analysis.extraction.decoding.reader import read_pages;"
        "list(read_pages([sys.stdin.buffer.read()])); print({'cv2', 'tesserocr'} & set(sys.modules))"
    )
    output = subprocess.check_output([sys.executable, "-c", script], input=build_pdf(draw_row), cwd=SERVER_DIRECTORY)
    assert output.strip() == b"set()"


def test_value_typed_into_a_form_field_is_read():
    def draw_page(canvas):
        canvas.drawString(50, 700, "Total protein")
        canvas.acroForm.textfield(name="result", value="72.5", x=250, y=696, width=50, height=14, fontSize=10)

    assert list_rows(read_page(draw_page)) == ["Total protein 72.5"]
