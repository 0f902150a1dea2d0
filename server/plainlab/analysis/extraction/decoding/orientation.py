"""Turns a PDF page upright and maps its coordinates."""

import math
from collections import Counter

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

ROTATION_SAMPLE_COUNT = 30


class PageTransform:
    """Maps PDF user space to the rotated crop box, with the origin at its top left."""

    def __init__(self, pdf_page: pdfium.PdfPage) -> None:
        left, bottom, right, top = pdf_page.get_bbox()
        self.rotation: int = pdf_page.get_rotation()
        self.matrix: tuple[float, ...] = {
            0: (1.0, 0.0, -left, 0.0, -1.0, top),
            90: (0.0, 1.0, -bottom, 1.0, 0.0, -left),
            180: (-1.0, 0.0, right, 0.0, 1.0, -bottom),
            270: (0.0, -1.0, top, -1.0, 0.0, right),
        }[self.rotation]

    def map_x(self, x: float, y: float) -> float:
        return self.matrix[0] * x + self.matrix[1] * y + self.matrix[2]

    def map_y(self, x: float, y: float) -> float:
        return self.matrix[3] * x + self.matrix[4] * y + self.matrix[5]

    def map_sides(self, box: pdfium_c.FS_RECTF) -> tuple[float, float]:
        """Return the box's left and right side. This runs for every character, so the usual case is short."""
        if self.rotation == 0:
            return box.left + self.matrix[2], box.right + self.matrix[2]
        start, end = self.map_x(box.left, box.top), self.map_x(box.right, box.bottom)
        return min(start, end), max(start, end)

    def map_height(self, box: pdfium_c.FS_RECTF) -> float:
        height: float = box.right - box.left if self.rotation % 180 else box.top - box.bottom
        return abs(height)


def rotate_upright(pdf_page: pdfium.PdfPage, text_page: pdfium.PdfTextPage) -> None:
    """Set the page's rotation, in memory, so that most of its text runs from left to right."""
    character_count = text_page.count_chars()
    rotations = Counter(
        round(read_orientation(text_page, index)[0] / 90) % 4 * 90
        for index in range(0, character_count, max(1, character_count // ROTATION_SAMPLE_COUNT))
        if not pdfium_c.FPDFText_IsGenerated(text_page.raw, index)
    )
    if rotations:
        pdf_page.set_rotation(rotations.most_common(1)[0][0])


def read_orientation(text_page: pdfium.PdfTextPage, index: int) -> tuple[float, float]:
    """Return the character's counter-clockwise angle in degrees and its font size in points."""
    matrix = pdfium_c.FS_MATRIX()
    pdfium_c.FPDFText_GetMatrix(text_page.raw, index, matrix)
    nominal_size = pdfium_c.FPDFText_GetFontSize(text_page.raw, index)
    angle = math.degrees(math.atan2(matrix.b * nominal_size, matrix.a * nominal_size))
    vertical_scale = abs(matrix.a * matrix.d - matrix.b * matrix.c) / (math.hypot(matrix.a, matrix.b) or 1)
    return angle, abs(nominal_size) * vertical_scale
