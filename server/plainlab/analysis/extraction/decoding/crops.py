"""Renders what the app shows of the original: the crop that a row was read from, and a page preview."""

from collections.abc import Sequence
from contextlib import closing

from PIL import Image, ImageDraw

from plainlab.analysis.extraction.decoding.column_gaps import narrow_column_gaps
from plainlab.analysis.extraction.decoding.images import decode_image, encode_jpeg
from plainlab.analysis.extraction.decoding.inspection import PDF_MEDIA_TYPE, inspect_file
from plainlab.analysis.extraction.decoding.orientation import rotate_upright
from plainlab.analysis.extraction.decoding.pdf import load_page, open_pdf, render_pdf_page
from plainlab.analysis.extraction.page import Box
from plainlab.analysis.printed import SourceRegion

PDF_DPI = 200
MAX_CROP_SIZE = (1400, 1400)
# Decoded, it stays below the 100 MB that Android can draw.
MAX_PREVIEW_SIZE = (2400, 10_000)
OUTLINE_COLOR = (99, 102, 241)
# In units of the height of the row's value.
CROP_MARGIN = 0.9
MAX_GAP_WIDTH = 1.8
OUTLINE_MARGIN = 0.25
OUTLINE_WIDTH = 0.09
MAX_LINE_HEIGHT_PIXELS = 60


def render_crop(files: Sequence[bytes], region: SourceRegion) -> bytes:
    """Return a JPEG of `region` with its value outlined. For an OCR page, pass its Page.image as page 0."""
    page_image = load_page_image(files, region.page_index)
    box = scale_box(region.box, page_image)
    value_box = region.value_box and scale_box(region.value_box, page_image)
    line_height = min((value_box or box).height, MAX_LINE_HEIGHT_PIXELS)
    if value_box:
        ImageDraw.Draw(page_image).rounded_rectangle(
            expand_box(value_box, OUTLINE_MARGIN * line_height, page_image),
            radius=OUTLINE_MARGIN * line_height,
            outline=OUTLINE_COLOR,
            width=max(2, round(OUTLINE_WIDTH * line_height)),
        )
    crop = page_image.crop(expand_box(box, CROP_MARGIN * line_height, page_image))
    crop = narrow_column_gaps(crop, round(MAX_GAP_WIDTH * line_height))
    crop.thumbnail(MAX_CROP_SIZE)
    return encode_jpeg(crop)


def render_page(files: Sequence[bytes], page_index: int) -> bytes:
    """Return a JPEG of a whole page as it was uploaded."""
    page_image = load_page_image(files, page_index)
    page_image.thumbnail(MAX_PREVIEW_SIZE)
    return encode_jpeg(page_image)


def load_page_image(files: Sequence[bytes], page_index: int) -> Image.Image:
    first_index = 0
    for data in files:
        file_info = inspect_file(data)
        if page_index < first_index + file_info.page_count:
            is_pdf = file_info.media_type == PDF_MEDIA_TYPE
            return load_pdf_page_image(data, page_index - first_index) if is_pdf else decode_image(data)
        first_index += file_info.page_count
    raise IndexError(f"page_index={page_index} is out of range for page_count={first_index}")


def load_pdf_page_image(data: bytes, pdf_page_index: int) -> Image.Image:
    with open_pdf(data) as document, closing(load_page(document, pdf_page_index)) as pdf_page:
        with closing(pdf_page.get_textpage()) as text_page:
            rotate_upright(pdf_page, text_page)
        return render_pdf_page(pdf_page, PDF_DPI).convert("RGB")


def scale_box(box: Box, image: Image.Image) -> Box:
    return Box(box.left * image.width, box.top * image.height, box.right * image.width, box.bottom * image.height)


def expand_box(box: Box, margin: float, image: Image.Image) -> tuple[int, int, int, int]:
    """Return whole pixels within the image, at least one each way."""
    left = min(max(0, round(box.left - margin)), image.width - 1)
    top = min(max(0, round(box.top - margin)), image.height - 1)
    right = max(min(image.width, round(box.right + margin)), left + 1)
    bottom = max(min(image.height, round(box.bottom + margin)), top + 1)
    return left, top, right, bottom
