"""Decides which PDF pages, and which pictures on them, hold text that the text layer does not give."""

import re
from collections import Counter
from itertools import groupby, islice

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c
from PIL import Image, ImageChops

from plainlab.analysis.extraction.decoding.characters import UNMAPPED
from plainlab.analysis.extraction.decoding.images import flatten_transparency
from plainlab.analysis.extraction.decoding.pictures import Picture
from plainlab.analysis.extraction.page import Box, Page

# A scanner's stamp, a fax header or a page number has fewer words.
MIN_WORD_COUNT = 25
MIN_SCAN_COVERAGE = 0.7
MIN_COVERED_TEXT_SHARE = 0.9
# Text that was converted to outlines has a path for each glyph or word.
MIN_OUTLINE_PATH_COUNT = 300

MIN_GARBAGE_LENGTH = 40
MAX_UNMAPPED_SHARE = 0.05
MAX_RARE_CHARACTER_SHARE = 0.3
MIN_VOWEL_SHARE = 0.18
UNMAPPED_RUN = re.compile(f"{UNMAPPED}{{2,}}")
REPEATED_MARK = re.compile(r"(\W|_)\1{2,}")
COMMON_CHARACTER = re.compile(r"[a-zа-яёіїєґ\d.,:/()%<>\-–]")
LETTER = re.compile("[a-zа-я]")
VOWEL = re.compile("[aeiouyаеиоуыэюя]")

# In fractions of the page.
MIN_TABLE_WIDTH = 0.35
MIN_TABLE_HEIGHT = 0.05
LETTERHEAD_BOTTOM = 0.2
FOOTER_TOP = 0.82
MAX_WORDS_ON_TABLE = 5
MIN_TABLE_LINE_COUNT = 3
TABLE_PREVIEW_SIZE = 800
# A pixel row of text crosses many strokes. In pixels and grey levels of the preview.
MIN_EDGE_CONTRAST = 40
MIN_EDGE_SHARE = 0.04
TEXT_BAND_HEIGHTS = range(3, 30)


def needs_ocr(page: Page, pictures: list[Picture], pdf_page: pdfium.PdfPage) -> bool:
    if not page.words:
        return bool(pdfium_c.FPDFPage_CountObjects(pdf_page))
    if is_garbage(" ".join(word.text for word in page.words)):
        return True
    coverages = [picture.box.width * picture.box.height / (page.width * page.height) for picture in pictures]
    if len(page.words) < MIN_WORD_COUNT:
        paths = pdf_page.get_objects(filter=(pdfium_c.FPDF_PAGEOBJ_PATH,))
        return sum(coverages) >= MIN_SCAN_COVERAGE or any(islice(paths, MIN_OUTLINE_PATH_COUNT, None))
    # A scanner's own OCR layer is invisible or lies beneath the image. It has OCR errors and no sign of doubt.
    return any(
        coverage >= MIN_SCAN_COVERAGE
        and picture.earlier_text_share >= MIN_COVERED_TEXT_SHARE
        and picture.is_opaque_scan()
        for picture, coverage in zip(pictures, coverages, strict=True)
    )


def is_garbage(text: str) -> bool:
    """True when a font without a correct Unicode map made the text layer differ from what the page shows."""
    if sum(map(len, UNMAPPED_RUN.findall(text))) > MAX_UNMAPPED_SHARE * len(text):
        return True
    text = REPEATED_MARK.sub("", text).replace(" ", "").lower()
    if len(text) < MIN_GARBAGE_LENGTH:
        return False
    counts = Counter(text)
    letter_count, vowel_count, common_count = (
        sum(counts[character] for character in pattern.findall("".join(counts)))
        for pattern in (LETTER, VOWEL, COMMON_CHARACTER)
    )
    lacks_vowels = letter_count >= 3 * MIN_GARBAGE_LENGTH and vowel_count < MIN_VOWEL_SHARE * letter_count
    return lacks_vowels or len(text) - common_count > MAX_RARE_CHARACTER_SHARE * len(text)


def find_pasted_tables(page: Page, pictures: list[Picture]) -> list[Box]:
    """Return the boxes of the pictures that have the size, the position and the look of a table."""
    boxes = (
        picture.box for picture in pictures if is_table_slot(picture.box, page) and has_text_lines(picture.render())
    )
    return list(dict.fromkeys(boxes))


def is_table_slot(box: Box, page: Page) -> bool:
    return (
        box.width >= MIN_TABLE_WIDTH * page.width
        and box.height >= MIN_TABLE_HEIGHT * page.height
        and box.bottom > LETTERHEAD_BOTTOM * page.height
        and box.top < FOOTER_TOP * page.height
        and sum(box.contains_center(word.box) for word in page.words) <= MAX_WORDS_ON_TABLE
    )


def has_text_lines(image: Image.Image) -> bool:
    """Tell lines of print from a chart, a signature or a photograph, without the cost of OCR."""
    gray = flatten_transparency(image).convert("L")
    gray.thumbnail((TABLE_PREVIEW_SIZE, TABLE_PREVIEW_SIZE))
    contrast = ImageChops.difference(gray, ImageChops.offset(gray, 2, 0))
    edges = contrast.point(lambda level: 255 * (level >= MIN_EDGE_CONTRAST))
    row_levels = edges.resize((1, edges.height), Image.Resampling.BOX).tobytes()
    min_level = max(255 * MIN_EDGE_SHARE, max(row_levels) / 3)
    bands = (len(list(rows)) for is_text, rows in groupby(row_levels, lambda level: level >= min_level) if is_text)
    return sum(height in TEXT_BAND_HEIGHTS for height in bands) >= MIN_TABLE_LINE_COUNT
