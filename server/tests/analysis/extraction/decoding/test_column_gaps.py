import numpy as np
from PIL import Image, ImageDraw

from plainlab.analysis.extraction.decoding.column_gaps import narrow_column_gaps

MAX_GAP_WIDTH = 40


def draw_row(ink_level: int = 0) -> Image.Image:
    image = Image.new("L", (1000, 60), 255)
    for left, text in [(10, "Potassium"), (600, "4.3"), (900, "3.5 - 5.1")]:
        ImageDraw.Draw(image).text((left, 20), text, fill=ink_level, font_size=20)
    return image


def count_ink_pixels(image: Image.Image) -> int:
    return int((np.asarray(image) < 255).sum())


def test_wide_gaps_are_narrowed() -> None:
    assert narrow_column_gaps(draw_row(), MAX_GAP_WIDTH).width < 350


def test_faint_print_is_kept_whole() -> None:
    row = draw_row(ink_level=215)

    assert count_ink_pixels(narrow_column_gaps(row, MAX_GAP_WIDTH)) == count_ink_pixels(row)


def test_horizontal_rule_does_not_count_as_ink() -> None:
    row = draw_row()
    ImageDraw.Draw(row).line((0, 55, 1000, 55), fill=0)

    assert narrow_column_gaps(row, MAX_GAP_WIDTH).width < 350


def test_blank_image_is_unchanged() -> None:
    assert narrow_column_gaps(Image.new("L", (500, 60), 255), MAX_GAP_WIDTH).width == 500
