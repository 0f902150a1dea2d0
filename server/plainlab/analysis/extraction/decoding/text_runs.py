"""Reads a PDF text layer as runs: adjacent characters with one baseline and font size."""

import ctypes
import math
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from plainlab.analysis.extraction.decoding.characters import decode_character

BOLD_FONT_NAMES = ("bold", "black", "heavy", "demi")
MAX_ANGLE_DEGREES = 3
MIN_FONT_SIZE = 1.5
ROTATION_SAMPLE_COUNT = 30
FONT_NAME_BUFFER_BYTES = 128
# In units of the font size.
MIN_INFERRED_SPACE = 0.08
MAX_LETTER_GAP = 0.4
MAX_LETTER_OVERLAP = 1.1
MAX_BASELINE_JITTER = 0.12
DESCENT = 0.2

decode_cached_character = lru_cache(maxsize=4096)(decode_character)


@dataclass(frozen=True, slots=True)
class TextStyle:
    """The properties that all characters of one PDF text object share."""

    font_name: str
    font_size: float
    baseline: float
    is_bold: bool
    is_readable: bool


@dataclass(slots=True)
class TextRun:
    text: str
    left: float
    right: float
    style: TextStyle
    starts_word: bool


class PageTransform:
    """Maps PDF user space to the rotated crop box, with the origin at its top left."""

    def __init__(self, pdf_page: pdfium.PdfPage) -> None:
        left, bottom, right, top = pdf_page.get_bbox()
        self.rotation: int = pdf_page.get_rotation()
        self.matrix = {
            0: (1, 0, -left, 0, -1, top),
            90: (0, 1, -bottom, 1, 0, -left),
            180: (-1, 0, right, 0, 1, -bottom),
            270: (0, -1, top, -1, 0, right),
        }[self.rotation]

    def map_x(self, x: float, y: float) -> float:
        return float(self.matrix[0] * x + self.matrix[1] * y + self.matrix[2])

    def map_sides(self, box: pdfium_c.FS_RECTF) -> tuple[float, float]:
        """Return the box's left and right side. This runs for every character, so the usual case is short."""
        if self.rotation == 0:
            return box.left + self.matrix[2], box.right + self.matrix[2]
        start, end = self.map_x(box.left, box.top), self.map_x(box.right, box.bottom)
        return min(start, end), max(start, end)

    def map_y(self, x: float, y: float) -> float:
        return float(self.matrix[3] * x + self.matrix[4] * y + self.matrix[5])


def rotate_upright(pdf_page: pdfium.PdfPage, text_page: pdfium.PdfTextPage) -> None:
    """Set the page's rotation, in memory, so that most of its text runs from left to right."""
    character_count = text_page.count_chars()
    rotations = Counter(
        round(read_orientation(text_page, index)[0] / 90) % 4 * 90
        for index in range(0, character_count, max(1, character_count // ROTATION_SAMPLE_COUNT))
        if not pdfium_c.FPDFText_IsGenerated(text_page, index)
    )
    if rotations:
        pdf_page.set_rotation(rotations.most_common(1)[0][0])


def read_orientation(text_page: pdfium.PdfTextPage, index: int) -> tuple[float, float]:
    """Return the character's counter-clockwise angle in degrees and its font size in points."""
    matrix = pdfium_c.FS_MATRIX()
    pdfium_c.FPDFText_GetMatrix(text_page, index, matrix)
    nominal_size = pdfium_c.FPDFText_GetFontSize(text_page, index)
    angle = math.degrees(math.atan2(matrix.b * nominal_size, matrix.a * nominal_size))
    vertical_scale = abs(matrix.a * matrix.d - matrix.b * matrix.c) / (math.hypot(matrix.a, matrix.b) or 1)
    return angle, abs(nominal_size) * vertical_scale


def read_style(text_page: pdfium.PdfTextPage, index: int, transform: PageTransform) -> TextStyle:
    name_buffer = ctypes.create_string_buffer(FONT_NAME_BUFFER_BYTES)
    pdfium_c.FPDFText_GetFontInfo(text_page, index, name_buffer, FONT_NAME_BUFFER_BYTES, None)
    font_name = name_buffer.value.decode("latin-1").lower()
    x, y = ctypes.c_double(), ctypes.c_double()
    pdfium_c.FPDFText_GetCharOrigin(text_page, index, x, y)
    angle, font_size = read_orientation(text_page, index)
    box = pdfium_c.FS_RECTF()
    pdfium_c.FPDFText_GetLooseCharBox(text_page, index, box)
    box_height = abs(transform.map_y(box.left, box.top) - transform.map_y(box.right, box.bottom))
    # A Type 3 font scales its glyphs by a matrix of its own, which the nominal size leaves out.
    if box_height > 3 * font_size:
        font_size = box_height
    render_mode = pdfium_c.FPDFTextObj_GetTextRenderMode(pdfium_c.FPDFText_GetTextObject(text_page, index))
    is_level = abs((angle - transform.rotation + 180) % 360 - 180) <= MAX_ANGLE_DEGREES
    return TextStyle(
        font_name=font_name,
        font_size=font_size,
        baseline=transform.map_y(x.value, y.value),
        is_bold=render_mode == pdfium_c.FPDF_TEXTRENDERMODE_FILL_STROKE
        or any(name in font_name for name in BOLD_FONT_NAMES),
        is_readable=is_level and font_size >= MIN_FONT_SIZE and render_mode != pdfium_c.FPDF_TEXTRENDERMODE_INVISIBLE,
    )


def read_characters(
    text_page: pdfium.PdfTextPage, transform: PageTransform
) -> Iterator[tuple[str, float, float, TextStyle | None]]:
    """Yield text, left, right and style. The style is None for a space or line break that PDFium inferred."""
    handle = text_page.raw
    box = pdfium_c.FS_RECTF()
    styles: dict[bytes, TextStyle] = {}
    for index in range(text_page.count_chars()):
        code_point = pdfium_c.FPDFText_GetUnicode(handle, index)
        if code_point <= ord(" ") and pdfium_c.FPDFText_IsGenerated(handle, index):
            yield " ", 0, 0, None
            continue
        object_address = bytes(pdfium_c.FPDFText_GetTextObject(handle, index))
        style = styles.get(object_address)
        if style is None:
            style = styles[object_address] = read_style(text_page, index, transform)
        if style.is_readable:
            pdfium_c.FPDFText_GetLooseCharBox(handle, index, box)
            left, right = transform.map_sides(box)
            yield decode_cached_character(code_point, style.font_name), left, right, style


def read_runs(pdf_page: pdfium.PdfPage, text_page: pdfium.PdfTextPage) -> list[TextRun]:
    """Return the level, painted runs in the order of the content stream."""
    runs: list[TextRun] = []
    max_gap = MAX_LETTER_GAP
    for text, left, right, style in read_characters(text_page, PageTransform(pdf_page)):
        if style is None or text == " ":
            max_gap = min(max_gap, MIN_INFERRED_SPACE) if style is None else -math.inf
            continue
        run = runs[-1] if runs else None
        if run is None or not is_adjacent(run, left, style, max_gap):
            runs.append(TextRun(text, left, right, style, starts_word=True))
        elif style is run.style or is_same_line(style, run.style):
            run.text += text
            run.right = max(run.right, right)
        else:
            runs.append(TextRun(text, left, right, style, starts_word=False))
        max_gap = MAX_LETTER_GAP
    return runs


def is_adjacent(run: TextRun, left: float, style: TextStyle, max_gap: float) -> bool:
    font_size = max(style.font_size, run.style.font_size)
    gap = (left - run.right) / font_size
    return -MAX_LETTER_OVERLAP <= gap <= max_gap and abs(style.baseline - run.style.baseline) < 0.65 * font_size


def is_same_line(style: TextStyle, other_style: TextStyle) -> bool:
    return abs(style.baseline - other_style.baseline) <= MAX_BASELINE_JITTER * style.font_size
