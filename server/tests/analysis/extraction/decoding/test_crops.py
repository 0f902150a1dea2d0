import io

import numpy as np
import pytest
from PIL import Image

from plainlab.analysis.extraction.decoding.crops import OUTLINE_COLOR, open_pdf_page_image, render_crop, render_page
from plainlab.analysis.extraction.page import Box
from plainlab.analysis.printed import SourceRegion
from tests.support.pages import build_pdf, encode_image

ROW_BOX = Box(0.1, 0.5, 0.9, 0.52)


def open_jpeg(data):
    return Image.open(io.BytesIO(data), formats=["JPEG"])


def draw_black_row(canvas):
    canvas.rect(0, 340, 600, 100, fill=1)


def test_crop_comes_from_the_page_that_the_index_names_across_files():
    files = [encode_image(Image.new("L", (50, 50), 255)), build_pdf(lambda _: None, draw_black_row)]
    assert np.asarray(open_jpeg(render_crop(files, SourceRegion(2, ROW_BOX)))).max() < 10


@pytest.mark.parametrize("box", [(0, 0, 40, 30), (101, 950, 1203, 1250)])
def test_crop_of_a_pdf_page_equals_that_part_of_the_whole_page(box):
    with open_pdf_page_image(build_pdf(draw_black_row), 0) as page:
        whole_page = page.crop((0, 0, page.width, page.height))
        assert page.crop(box).tobytes() == whole_page.crop(box).tobytes()


def test_value_is_outlined():
    region = SourceRegion(0, ROW_BOX, value_box=Box(0.7, 0.5, 0.8, 0.52))
    pixels = np.asarray(open_jpeg(render_crop([encode_image(Image.new("L", (1000, 2000), 255))], region))).astype(int)

    assert (np.abs(pixels - OUTLINE_COLOR).sum(axis=2) < 90).any()


def test_crop_at_the_page_edge_stays_within_the_page():
    crop = render_crop([encode_image(Image.new("L", (200, 200), 255))], SourceRegion(0, Box(0, 0, 1, 0.1)))
    assert np.asarray(open_jpeg(crop)).min() > 245


def test_heic_page_is_rendered_as_jpeg():
    assert open_jpeg(render_page([encode_image(Image.new("RGB", (128, 64)), "HEIF")], 0)).size == (128, 64)


def test_page_index_past_the_last_page_is_an_error():
    with pytest.raises(IndexError, match="page_index=1"):
        render_page([build_pdf(draw_black_row)], 1)
