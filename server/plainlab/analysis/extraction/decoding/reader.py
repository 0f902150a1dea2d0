"""Turns the files of one report into pages of words."""

from collections.abc import Iterator, Sequence
from contextlib import closing

from PIL import Image

from plainlab.analysis.extraction.decoding.images import decode_image
from plainlab.analysis.extraction.decoding.inspection import PDF_MEDIA_TYPE, check_page_count, inspect_file
from plainlab.analysis.extraction.decoding.pdf import open_pdf, render_pdf_page
from plainlab.analysis.extraction.decoding.text_layer import read_text_layer
from plainlab.analysis.extraction.page import Page

OCR_DPI = 300


def read_pages(files: Sequence[bytes]) -> Iterator[Page]:
    """Yield one page at a time, after checking the limits of all files. Raises AnalysisError."""
    file_infos = [inspect_file(data) for data in files]
    check_page_count(sum(file_info.page_count for file_info in file_infos))
    first_index = 0
    for data, file_info in zip(files, file_infos, strict=True):
        if file_info.media_type == PDF_MEDIA_TYPE:
            yield from read_pdf_pages(data, first_index)
        else:
            yield recognize_image(decode_image(data), first_index)
        first_index += file_info.page_count


def read_pdf_pages(data: bytes, first_index: int) -> Iterator[Page]:
    with open_pdf(data) as document:
        for index, pdf_page in enumerate(document, first_index):
            with closing(pdf_page):
                words = read_text_layer(pdf_page)
                width, height = pdf_page.get_size()
                page = Page(index, width, height, tuple(words))
                if not words:
                    page = recognize_image(render_pdf_page(pdf_page, OCR_DPI, is_grayscale=True), index)
            yield page


def recognize_image(image: Image.Image, index: int) -> Page:
    # Imported on first use: OpenCV and Tesseract take longer to load than a text PDF takes to read.
    from plainlab.analysis.extraction.ocr.pipeline import recognize_page

    return recognize_page(image, index)
