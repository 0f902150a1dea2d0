"""Finds the raster images on a PDF page."""

from collections.abc import Iterator
from contextlib import contextmanager
from ctypes import c_ulong, c_void_p, cast
from dataclasses import dataclass

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c
from PIL import Image

from plainlab.analysis.extraction.decoding.orientation import PageTransform
from plainlab.analysis.extraction.decoding.pdfium_calls import get_form_object, get_object_type, get_page_object
from plainlab.analysis.extraction.page import Box

SCAN_FILTERS = frozenset(("DCTDecode", "JPXDecode", "JBIG2Decode", "CCITTFaxDecode"))
MIN_OPAQUE_SHARE = 0.95
MAX_FORM_DEPTH = 14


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
    text_count = 0
    images = []
    for image in iterate_contents(pdf_page):
        if image is None:
            text_count += 1
        else:
            images.append((image, text_count))
    return [Picture(image, locate_object(image, pdf_page), count / max(1, text_count)) for image, count in images]


def iterate_contents(
    pdf_page: pdfium.PdfPage, form: pdfium.PdfObject | None = None, depth: int = 0
) -> Iterator[pdfium.PdfImage | None]:
    """Yield each image, and None for each text object, in painting order.

    PdfPage.get_objects wraps every object, which takes ten times as long, and a page may have one for each glyph.
    """
    if form is None:
        indexes = range(pdfium_c.FPDFPage_CountObjects(pdf_page))
        addresses = [get_page_object(pdf_page.raw, index) for index in indexes]
    else:
        indexes = range(pdfium_c.FPDFFormObj_CountObjects(form))
        addresses = [get_form_object(form.raw, c_ulong(index)) for index in indexes]
    for handle in map(c_void_p, addresses):
        object_type = get_object_type(handle)
        if object_type == pdfium_c.FPDF_PAGEOBJ_TEXT:
            yield None
        elif object_type in (pdfium_c.FPDF_PAGEOBJ_IMAGE, pdfium_c.FPDF_PAGEOBJ_FORM):
            pdf_object = pdfium.PdfObject(cast(handle, pdfium_c.FPDF_PAGEOBJECT), page=pdf_page, container=form)
            if object_type == pdfium_c.FPDF_PAGEOBJ_IMAGE:
                yield pdf_object
            elif depth < MAX_FORM_DEPTH:
                yield from iterate_contents(pdf_page, pdf_object, depth + 1)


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
