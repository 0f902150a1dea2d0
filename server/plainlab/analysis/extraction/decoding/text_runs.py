"""Reads a PDF text layer as runs: adjacent characters with one baseline and font size."""

import math
from collections.abc import Iterator
from ctypes import byref
from dataclasses import dataclass
from functools import lru_cache

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from plainlab.analysis.extraction.decoding.characters import decode_character
from plainlab.analysis.extraction.decoding.orientation import PageTransform
from plainlab.analysis.extraction.decoding.pdfium_calls import get_code_point, get_text_object, is_generated, read_box
from plainlab.analysis.extraction.decoding.text_styles import StyleReader, TextStyle

SPACE = ord(" ")
# In units of the font size.
MIN_INFERRED_SPACE = 0.08
MAX_LETTER_GAP = 0.4
MAX_LETTER_OVERLAP = 1.1
MAX_BASELINE_JITTER = 0.12
MAX_BASELINE_SHIFT = 0.65
DESCENT = 0.2

decode_cached_character = lru_cache(maxsize=4096)(decode_character)


@dataclass(slots=True)
class TextRun:
    text: str
    left: float
    right: float
    style: TextStyle
    starts_word: bool


def read_characters(
    text_page: pdfium.PdfTextPage, transform: PageTransform
) -> Iterator[tuple[str, float, float, TextStyle, float]]:
    """Yield text, left, right and style of each printed character, and the widest gap that joins it to the last."""
    handle = text_page.raw
    box = pdfium_c.FS_RECTF()
    box_pointer = byref(box)
    style_reader = StyleReader(text_page, transform)
    styles: dict[int | None, TextStyle] = {}
    max_gap = MAX_LETTER_GAP
    for index in range(text_page.count_chars()):
        code_point = get_code_point(handle, index)
        if code_point <= SPACE and is_generated(handle, index):
            max_gap = min(max_gap, MIN_INFERRED_SPACE)
            continue
        read_box(handle, index, box_pointer)
        address = get_text_object(handle, index)
        style = styles.get(address) or styles.setdefault(address, style_reader.read_style(index, address, box))
        if not style.is_readable:
            continue
        text = decode_cached_character(code_point, style.font_name)
        if text == " ":
            max_gap = -math.inf
            continue
        left, right = transform.map_sides(box)
        yield text, left, right, style, max_gap
        max_gap = MAX_LETTER_GAP


def read_runs(pdf_page: pdfium.PdfPage, text_page: pdfium.PdfTextPage) -> list[TextRun]:
    """Return the level, painted runs in the order of the content stream."""
    runs: list[TextRun] = []
    for text, left, right, style, max_gap in read_characters(text_page, PageTransform(pdf_page)):
        run = runs[-1] if runs else None
        if run is None or not is_adjacent(run, left, style, max_gap):
            runs.append(TextRun(text, left, right, style, starts_word=True))
        elif style is run.style or is_same_line(style, run.style):
            run.text += text
            if right > run.right:
                run.right = right
        else:
            runs.append(TextRun(text, left, right, style, starts_word=False))
    return runs


def is_adjacent(run: TextRun, left: float, style: TextStyle, max_gap: float) -> bool:
    if style is run.style:
        return -MAX_LETTER_OVERLAP <= (left - run.right) / style.font_size <= max_gap
    font_size = max(style.font_size, run.style.font_size)
    is_near = -MAX_LETTER_OVERLAP <= (left - run.right) / font_size <= max_gap
    return is_near and abs(style.baseline - run.style.baseline) < MAX_BASELINE_SHIFT * font_size


def is_same_line(style: TextStyle, other_style: TextStyle) -> bool:
    return abs(style.baseline - other_style.baseline) <= MAX_BASELINE_JITTER * style.font_size
