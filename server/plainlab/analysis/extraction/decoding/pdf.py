"""Opens, unlocks and renders PDF documents."""

import io
import math
from collections.abc import Iterator
from contextlib import closing, contextmanager

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c
from PIL import Image

from plainlab.analysis.errors import AnalysisError, ErrorCode, ErrorDetail

POINTS_PER_INCH = 72
# Bounds the memory of one bitmap, whatever size the page declares.
MAX_RENDER_PIXELS = 16_000_000


@contextmanager
def open_pdf(data: bytes, password: str | None = None) -> Iterator[pdfium.PdfDocument]:
    """Yield the document. A PDFium failure, also inside the block, becomes an AnalysisError."""
    try:
        with closing(pdfium.PdfDocument(data, password=password)) as document:
            yield document
    except pdfium.PdfiumError as error:
        is_locked = error.err_code in (pdfium_c.FPDF_ERR_PASSWORD, pdfium_c.FPDF_ERR_SECURITY)
        detail = ErrorDetail.PASSWORD_REQUIRED if is_locked else ErrorDetail.CORRUPT_FILE
        raise AnalysisError(ErrorCode.UNREADABLE, detail) from error


def unlock_pdf(data: bytes, password: str) -> bytes:
    """Return a copy without encryption. A wrong password raises AnalysisError with PASSWORD_REQUIRED."""
    output = io.BytesIO()
    with open_pdf(data, password) as document:
        document.save(output, flags=pdfium_c.FPDF_REMOVE_SECURITY)
    return output.getvalue()


def load_page(document: pdfium.PdfDocument, index: int) -> pdfium.PdfPage:
    """Return the page with its form fields flattened in memory, since the text layer leaves out their values."""
    pdf_page = document[index]
    if not has_filled_field(pdf_page):
        return pdf_page
    with closing(pdf_page):
        pdfium_c.FPDFPage_Flatten(pdf_page, pdfium_c.FLAT_NORMALDISPLAY)
    # The flattened content shows only in a page that is parsed again.
    return document[index]


def has_filled_field(pdf_page: pdfium.PdfPage) -> bool:
    """A signature is also a field, but its value is no string."""
    for index in range(pdfium_c.FPDFPage_GetAnnotCount(pdf_page)):
        annotation = pdfium_c.FPDFPage_GetAnnot(pdf_page, index)
        value_type = pdfium_c.FPDFAnnot_GetValueType(annotation, b"V")
        pdfium_c.FPDFPage_CloseAnnot(annotation)
        if value_type == pdfium_c.FPDF_OBJECT_STRING:
            return True
    return False


def render_pdf_page(pdf_page: pdfium.PdfPage, dpi: float, *, is_grayscale: bool = False) -> Image.Image:
    image: Image.Image = render_bitmap(pdf_page, dpi, is_grayscale=is_grayscale).to_pil()
    return image


def render_bitmap(pdf_page: pdfium.PdfPage, dpi: float, *, is_grayscale: bool) -> pdfium.PdfBitmap:
    return pdf_page.render(scale=compute_render_scale(pdf_page, dpi), grayscale=is_grayscale)


def compute_render_scale(pdf_page: pdfium.PdfPage, dpi: float) -> float:
    """Return the pixels per point."""
    width, height = pdf_page.get_size()
    return min(dpi / POINTS_PER_INCH, math.sqrt(MAX_RENDER_PIXELS / (width * height)))
