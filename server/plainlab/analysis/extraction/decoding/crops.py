"""Renders what the app shows of the original: the crop that a row was read from, and a page preview."""

import math
from collections.abc import Iterator, Sequence
from contextlib import AbstractContextManager, closing, contextmanager, nullcontext

import pypdfium2 as pdfium
from PIL import Image, ImageDraw

from plainlab.analysis.extraction.decoding.column_gaps import narrow_column_gaps
from plainlab.analysis.extraction.decoding.images import decode_image, encode_jpeg
from plainlab.analysis.extraction.decoding.inspection import PDF_MEDIA_TYPE, inspect_file
from plainlab.analysis.extraction.decoding.orientation import rotate_upright
from plainlab.analysis.extraction.decoding.pdf import compute_render_scale, load_page, open_pdf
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


type PixelBox = tuple[int, int, int, int]


class PdfPageImage:
    """Has the size and `crop` of a Pillow image, but renders only what is cropped."""

    def __init__(self, pdf_page: pdfium.PdfPage) -> None:
        self._pdf_page = pdf_page
        self._scale = compute_render_scale(pdf_page, PDF_DPI)
        self.width: int = math.ceil(pdf_page.get_width() * self._scale)
        self.height: int = math.ceil(pdf_page.get_height() * self._scale)

    def crop(self, box: PixelBox) -> Image.Image:
        left, top, right, bottom = box
        # pypdfium2 takes the margins in points and rounds them up to whole pixels.
        margins = [(pixels - 0.5) / self._scale for pixels in (left, self.height - bottom, self.width - right, top)]
        image: Image.Image = self._pdf_page.render(scale=self._scale, crop=margins).to_pil()
        return image


type PageImage = Image.Image | PdfPageImage


def render_crop(files: Sequence[bytes], region: SourceRegion) -> bytes:
    """Return a JPEG of `region` with its value outlined. For an OCR page, pass its Page.image as page 0."""
    with open_page_image(files, region.page_index) as page_image:
        box = scale_box(region.box, page_image)
        value_box = region.value_box and scale_box(region.value_box, page_image)
        line_height = min((value_box or box).height, MAX_LINE_HEIGHT_PIXELS)
        crop_box = expand_box(box, CROP_MARGIN * line_height, page_image)
        crop = page_image.crop(crop_box).convert("RGB")
        if value_box:
            draw_outline(crop, crop_box, expand_box(value_box, OUTLINE_MARGIN * line_height, page_image), line_height)
    crop = narrow_column_gaps(crop, round(MAX_GAP_WIDTH * line_height))
    crop.thumbnail(MAX_CROP_SIZE)
    return encode_jpeg(crop)


def draw_outline(crop: Image.Image, crop_box: PixelBox, outline_box: PixelBox, line_height: float) -> None:
    """Both boxes are in the page's coordinates."""
    crop_left, crop_top, _, _ = crop_box
    left, top, right, bottom = outline_box
    ImageDraw.Draw(crop).rounded_rectangle(
        (left - crop_left, top - crop_top, right - crop_left, bottom - crop_top),
        radius=OUTLINE_MARGIN * line_height,
        outline=OUTLINE_COLOR,
        width=max(2, round(OUTLINE_WIDTH * line_height)),
    )


def render_page(files: Sequence[bytes], page_index: int) -> bytes:
    """Return a JPEG of a whole page as it was uploaded."""
    with open_page_image(files, page_index) as page:
        image = page.crop((0, 0, page.width, page.height)) if isinstance(page, PdfPageImage) else page
    if image.mode != "RGB":
        image = image.convert("RGB")
    image.thumbnail(MAX_PREVIEW_SIZE)
    return encode_jpeg(image)


def open_page_image(files: Sequence[bytes], page_index: int) -> AbstractContextManager[PageImage]:
    first_index = 0
    for data in files:
        file_info = inspect_file(data)
        if page_index < first_index + file_info.page_count:
            if file_info.media_type == PDF_MEDIA_TYPE:
                return open_pdf_page_image(data, page_index - first_index)
            return nullcontext(decode_image(data, mode=None))
        first_index += file_info.page_count
    raise IndexError(f"page_index={page_index} is out of range for page_count={first_index}")


@contextmanager
def open_pdf_page_image(data: bytes, pdf_page_index: int) -> Iterator[PdfPageImage]:
    with open_pdf(data) as document, closing(load_page(document, pdf_page_index)) as pdf_page:
        with closing(pdf_page.get_textpage()) as text_page:
            rotate_upright(pdf_page, text_page)
        yield PdfPageImage(pdf_page)


def scale_box(box: Box, image: PageImage) -> Box:
    return Box(box.left * image.width, box.top * image.height, box.right * image.width, box.bottom * image.height)


def expand_box(box: Box, margin: float, image: PageImage) -> PixelBox:
    """Return whole pixels within the image, at least one each way."""
    left = min(max(0, round(box.left - margin)), image.width - 1)
    top = min(max(0, round(box.top - margin)), image.height - 1)
    right = max(min(image.width, round(box.right + margin)), left + 1)
    bottom = max(min(image.height, round(box.bottom + margin)), top + 1)
    return left, top, right, bottom
