from ctypes import byref, c_double, c_ulong, c_void_p, cast

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c
import pytest

from plainlab.analysis.extraction.decoding import pdfium_calls
from tests.support.pages import build_pdf

NULL = c_void_p(None)


@pytest.fixture
def text_page():
    with pdfium.PdfDocument(build_pdf(lambda canvas: canvas.drawString(50, 700, "Glucose"))) as document:
        yield document[0].get_textpage()


def get_address(pointer):
    return cast(pointer, c_void_p).value


def test_addresses_equal_those_of_the_checked_bindings(text_page):
    text_object = pdfium_c.FPDFText_GetTextObject(text_page, 0)

    address = pdfium_calls.get_text_object(text_page.raw, 0)

    assert address == pdfium_calls.get_page_object(text_page.page.raw, 0) == get_address(text_object)
    assert pdfium_calls.get_font(c_void_p(address)) == get_address(pdfium_c.FPDFTextObj_GetFont(text_object))


def test_null_object_is_reported_as_unknown():
    assert pdfium_calls.get_object_type(NULL) == pdfium_c.FPDF_PAGEOBJ_UNKNOWN
    assert pdfium_calls.get_render_mode(NULL) == pdfium_c.FPDF_TEXTRENDERMODE_UNKNOWN
    assert pdfium_calls.get_font(NULL) is None
    assert pdfium_calls.get_form_object(NULL, c_ulong(0)) is None


@pytest.mark.parametrize("index", [-1, len("Glucose")])
def test_index_out_of_range_reads_nothing(text_page, index):
    assert pdfium_calls.get_text_object(text_page.raw, index) is None
    assert not pdfium_calls.read_box(text_page.raw, index, byref(pdfium_c.FS_RECTF()))
    assert not pdfium_calls.read_matrix(text_page.raw, index, byref(pdfium_c.FS_MATRIX()))
    assert not pdfium_calls.read_origin(text_page.raw, index, byref(c_double()), byref(c_double()))


def test_closed_text_page_is_passed_as_null(text_page):
    text_page.close()

    assert pdfium_calls.get_text_object(text_page.raw, 0) is None
