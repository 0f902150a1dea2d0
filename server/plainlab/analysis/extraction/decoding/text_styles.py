"""Reads the font, size and baseline of the text objects of a PDF page."""

from ctypes import byref, c_double, c_void_p, create_string_buffer
from dataclasses import dataclass

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from plainlab.analysis.extraction.decoding import pdfium_calls
from plainlab.analysis.extraction.decoding.orientation import PageTransform, read_orientation

BOLD_FONT_NAMES = ("bold", "black", "heavy", "demi")
MAX_ANGLE_DEGREES = 3
MIN_FONT_SIZE = 1.5
FONT_NAME_BUFFER_BYTES = 128


@dataclass(slots=True)
class TextStyle:
    """The properties that all characters of one PDF text object share."""

    font_name: str
    font_size: float
    baseline: float
    is_bold: bool
    is_readable: bool


@dataclass(frozen=True, slots=True)
class Font:
    name: str
    size: float
    is_bold: bool
    is_level: bool


class StyleReader:
    """Browsers write a text object for each glyph, so the buffers and the fonts of a page are reused."""

    def __init__(self, text_page: pdfium.PdfTextPage, transform: PageTransform) -> None:
        self._text_page = text_page
        self._transform = transform
        self._matrix = pdfium_c.FS_MATRIX()
        self._x, self._y = c_double(), c_double()
        self._fonts: dict[tuple[float | None, ...], Font] = {}

    def read_style(self, index: int, object_address: int | None, box: pdfium_c.FS_RECTF) -> TextStyle:
        """`object_address` and `box` are those of the character at `index`."""
        text_object = c_void_p(object_address)
        font = self._get_font(index, text_object)
        box_height = self._transform.map_height(box)
        # A Type 3 font scales its glyphs by a matrix of its own, which the nominal size leaves out.
        font_size = box_height if box_height > 3 * font.size else font.size
        pdfium_calls.read_origin(self._text_page.raw, index, byref(self._x), byref(self._y))
        baseline = self._transform.map_y(self._x.value, self._y.value)
        render_mode = pdfium_calls.get_render_mode(text_object)
        is_bold = font.is_bold or render_mode == pdfium_c.FPDF_TEXTRENDERMODE_FILL_STROKE
        is_painted = render_mode != pdfium_c.FPDF_TEXTRENDERMODE_INVISIBLE
        is_readable = font.is_level and font_size >= MIN_FONT_SIZE and is_painted
        return TextStyle(font.name, font_size, baseline, is_bold, is_readable)

    def _get_font(self, index: int, text_object: c_void_p) -> Font:
        handle, matrix = self._text_page.raw, self._matrix
        pdfium_calls.read_matrix(handle, index, byref(matrix))
        nominal_size = pdfium_calls.get_font_size(handle, index)
        key = (pdfium_calls.get_font(text_object), nominal_size, matrix.a, matrix.b, matrix.c, matrix.d)
        return self._fonts.get(key) or self._fonts.setdefault(key, self._read_font(index))

    def _read_font(self, index: int) -> Font:
        name_buffer = create_string_buffer(FONT_NAME_BUFFER_BYTES)
        pdfium_c.FPDFText_GetFontInfo(self._text_page, index, name_buffer, FONT_NAME_BUFFER_BYTES, None)
        name = name_buffer.value.decode("latin-1").lower()
        angle, size = read_orientation(self._text_page, index)
        return Font(
            name=name,
            size=size,
            is_bold=any(bold_name in name for bold_name in BOLD_FONT_NAMES),
            is_level=abs((angle - self._transform.rotation + 180) % 360 - 180) <= MAX_ANGLE_DEGREES,
        )
