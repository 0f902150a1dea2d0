"""Draws invented pages as images and PDFs, for the tests of decoding and OCR."""

import io

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from plainlab.analysis.extraction.ocr.cells import find_cells
from plainlab.analysis.extraction.ocr.ink import extract_ink
from plainlab.fonts import FONT_DIRECTORY, REGULAR_FONT

# Digits of this size are GLYPH_HEIGHT pixels high.
FONT_SIZE = 30
ROW_PITCH = 52
COLUMN_LEFTS = (60, 520, 720, 940)
PDF_SIZE = (600, 800)
ROWS = (
    ("Total cholesterol", "4.85", "mmol/L", "3.10-5.20"),
    ("Triglycerides", "1.37", "mmol/L", "0.45-1.70"),
    ("Creatinine serum", "0.92", "mg/dL", "0.60-1.25"),
    ("Alkaline phosphatase", "78", "U/L", "40-129"),
    ("Hemoglobin", "13.6", "g/dL", "12.0-15.5"),
    ("Rheumatoid factor", "<10", "IU/mL", "<14"),
)


def draw_texts(texts, size, font_size=FONT_SIZE):
    """Return a grey array with each (left, baseline, text) in black on white."""
    image = Image.new("L", size, 255)
    font = ImageFont.truetype(FONT_DIRECTORY / f"{REGULAR_FONT}.ttf", font_size)
    for left, baseline, text in texts:
        ImageDraw.Draw(image).text((left, baseline), text, fill=0, font=font, anchor="ls")
    return np.array(image)


def draw_table(rows=ROWS):
    texts = [
        (left, ROW_PITCH * (index + 2), text)
        for index, row in enumerate(rows)
        for left, text in zip(COLUMN_LEFTS, row, strict=True)
    ]
    return draw_texts(texts, (1200, ROW_PITCH * (len(rows) + 3)))


def draw_cell(text):
    [cell] = find_cells(extract_ink(draw_texts([(40, 60, text)], (700, 100))))
    return cell


def curl_page(gray, amplitude):
    xs, ys = np.meshgrid(np.arange(gray.shape[1], dtype=np.float32), np.arange(gray.shape[0], dtype=np.float32))
    return cv2.remap(gray, xs, ys + amplitude * np.sin(xs / gray.shape[1] * 4), cv2.INTER_LINEAR, borderValue=255)


def place_on_desk(gray, corners, size):
    height, width = gray.shape
    source = np.float32([(0, 0), (width, 0), (width, height), (0, height)])
    return cv2.warpPerspective(gray, cv2.getPerspectiveTransform(source, np.float32(corners)), size, borderValue=70)


def encode_image(image, image_format="PNG", **options):
    output = io.BytesIO()
    (image if isinstance(image, Image.Image) else Image.fromarray(image)).save(output, image_format, **options)
    return output.getvalue()


def build_pdf(*draw_pages, **options):
    """Each argument draws one page on a ReportLab canvas, whose origin is at the bottom left."""
    output = io.BytesIO()
    canvas = Canvas(output, pagesize=PDF_SIZE, **options)
    for draw_page in draw_pages:
        canvas.setFont(REGULAR_FONT, 10)
        draw_page(canvas)
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def draw_picture(canvas, gray, left, bottom, width, height):
    canvas.drawImage(ImageReader(io.BytesIO(encode_image(gray, "JPEG", quality=90))), left, bottom, width, height)


def list_rows(page):
    """Return the texts of the page's words, grouped into rows by their height on the page."""
    rows = []
    for word in sorted(page.words, key=lambda word: word.box.bottom):
        if not rows or word.box.bottom - rows[-1][0].box.bottom > word.box.height / 3:
            rows.append([])
        rows[-1].append(word)
    return [" ".join(word.text for word in sorted(row, key=lambda word: word.box.left)) for row in rows]
