"""Adds the words of a table that is pasted into a text PDF as a picture."""

import io
from dataclasses import replace

from PIL import Image

from plainlab.analysis.extraction.decoding.images import encode_jpeg
from plainlab.analysis.extraction.page import Box, Page

MIN_NUMBER_COUNT = 3


def has_numbers(table: Page) -> bool:
    return sum(word.text[0].isdigit() and not word.is_disputed for word in table.words) >= MIN_NUMBER_COUNT


def insert_table(page: Page, page_image: Image.Image, table: Page, target: Box) -> Page:
    """Fit the OCR page `table` into `target`, and draw it there on `page_image` so that crops match the boxes."""
    scale = min(target.width / table.width, target.height / table.height)
    left, top = target.center_x - scale * table.width / 2, target.center_y - scale * table.height / 2

    def move_box(box: Box) -> Box:
        return Box(left + scale * box.left, top + scale * box.top, left + scale * box.right, top + scale * box.bottom)

    pixels_per_point = page_image.width / page.width
    page_image.paste("white", convert_to_pixels(target, pixels_per_point))
    x, y, right, bottom = convert_to_pixels(move_box(Box(0, 0, table.width, table.height)), pixels_per_point)
    page_image.paste(Image.open(io.BytesIO(table.image or b"")).resize((right - x, bottom - y)), (x, y))
    return replace(
        page,
        words=(*page.words, *(replace(word, box=move_box(word.box)) for word in table.words)),
        is_ocr=True,
        image=encode_jpeg(page_image),
        illegible_boxes=(*page.illegible_boxes, *map(move_box, table.illegible_boxes)),
    )


def convert_to_pixels(box: Box, scale: float) -> tuple[int, int, int, int]:
    return round(box.left * scale), round(box.top * scale), round(box.right * scale), round(box.bottom * scale)
