"""Finds the raster images on a PDF page."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c
from PIL import Image

from plainlab.analysis.extraction.decoding.text_runs import PageTransform
from plainlab.analysis.extraction.page import Box

SCAN_FILTERS = frozenset(("DCTDecode", "JPXDecode", "JBIG2Decode", "CCITTFaxDecode"))
MIN_OPAQUE_SHARE = 0.95


@dataclass(frozen=True, slots=True)
class Picture:
    pdf_object: pdfium.PdfImage
    # In points, clipped to the page.
    box: Box
    # The share of the page's text objects that are painted before the picture, and so lie beneath it.
    earlier_text_share: float

    def render(self) -> Image.Image:
        image: Image.Image = self.pdf_object.get_bitmap(render=True).to_pil()
        return image

    def is_opaque_scan(self) -> bool:
        """False for a letterhead or watermark that is laid over the text and lets it show through."""
        if SCAN_FILTERS.isdisjoint(self.pdf_object.get_filters()):
            return False
        image = self.render().convert("RGBA")
        return bool(image.getchannel("A").histogram()[255] >= MIN_OPAQUE_SHARE * image.width * image.height)


def find_pictures(pdf_page: pdfium.PdfPage) -> list[Picture]:
    # Most pages have no picture, and listing the types alone is several times faster than get_objects.
    handles = (
        pdfium_c.FPDFPage_GetObject(pdf_page.raw, index) for index in range(pdfium_c.FPDFPage_CountObjects(pdf_page))
    )
    if {pdfium_c.FPDF_PAGEOBJ_IMAGE, pdfium_c.FPDF_PAGEOBJ_FORM}.isdisjoint(map(pdfium_c.FPDFPageObj_GetType, handles)):
        return []
    text_count = 0
    images = []
    for pdf_object in pdf_page.get_objects(filter=(pdfium_c.FPDF_PAGEOBJ_TEXT, pdfium_c.FPDF_PAGEOBJ_IMAGE)):
        if pdf_object.type == pdfium_c.FPDF_PAGEOBJ_TEXT:
            text_count += 1
        else:
            images.append((pdf_object, text_count))
    return [Picture(image, locate_object(image, pdf_page), count / max(1, text_count)) for image, count in images]


def locate_object(pdf_object: pdfium.PdfObject, pdf_page: pdfium.PdfPage) -> Box:
    bounds = pdf_object.get_bounds()
    while pdf_object := pdf_object.container:
        bounds = pdf_object.get_matrix().on_rect(*bounds)
    transform = PageTransform(pdf_page)
    width, height = pdf_page.get_size()
    left, right = sorted(min(max(transform.map_x(x, y), 0), width) for x, y in (bounds[:2], bounds[2:]))
    top, bottom = sorted(min(max(transform.map_y(x, y), 0), height) for x, y in (bounds[:2], bounds[2:]))
    return Box(left, top, right, bottom)


@contextmanager
def hide_pictures(pictures: list[Picture]) -> Iterator[None]:
    for picture in pictures:
        pdfium_c.FPDFPageObj_SetIsActive(picture.pdf_object, False)
    yield
    for picture in pictures:
        pdfium_c.FPDFPageObj_SetIsActive(picture.pdf_object, True)
