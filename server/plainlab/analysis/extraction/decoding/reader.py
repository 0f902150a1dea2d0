"""Turns the files of one report into pages of words."""

from collections.abc import Callable, Iterator, Sequence
from contextlib import closing

import pypdfium2 as pdfium
from PIL import Image

from plainlab.analysis.extraction.decoding.images import decode_image
from plainlab.analysis.extraction.decoding.inspection import PDF_MEDIA_TYPE, inspect_files
from plainlab.analysis.extraction.decoding.ocr_need import find_pasted_tables, needs_ocr
from plainlab.analysis.extraction.decoding.pasted_tables import convert_to_pixels, has_numbers, insert_table
from plainlab.analysis.extraction.decoding.pdf import load_page, open_pdf, render_pdf_page
from plainlab.analysis.extraction.decoding.pictures import find_pictures
from plainlab.analysis.extraction.decoding.text_layer import drop_hidden_words, read_text_layer
from plainlab.analysis.extraction.page import Box, Page

OCR_DPI = 300

# Called with (read_page_count, page_count): first with 0 pages read, then after each page.
type ProgressCallback = Callable[[int, int], None]


def read_pages(files: Sequence[bytes], on_progress: ProgressCallback = lambda *_: None) -> Iterator[Page]:
    """Yield one page at a time, after checking the limits of all files. Raises AnalysisError."""
    file_infos = inspect_files(files)
    page_count = sum(file_info.page_count for file_info in file_infos)
    read_page_count = 0
    on_progress(read_page_count, page_count)
    for data, file_info in zip(files, file_infos, strict=True):
        read_file_pages = read_pdf_pages if file_info.media_type == PDF_MEDIA_TYPE else read_image_pages
        for page in read_file_pages(data, read_page_count):
            read_page_count += 1
            on_progress(read_page_count, page_count)
            yield page


def read_image_pages(data: bytes, first_index: int) -> Iterator[Page]:
    yield recognize_image(decode_image(data, "L"), first_index)


def read_pdf_pages(data: bytes, first_index: int) -> Iterator[Page]:
    with open_pdf(data) as document:
        for index in range(len(document)):
            with closing(load_page(document, index)) as pdf_page:
                page = read_pdf_page(pdf_page, first_index + index)
            yield page


def read_pdf_page(pdf_page: pdfium.PdfPage, index: int) -> Page:
    words = read_text_layer(pdf_page)
    pictures = find_pictures(pdf_page)
    width, height = pdf_page.get_size()
    page = Page(index, width, height, tuple(drop_hidden_words(words, pdf_page, pictures)))
    if needs_ocr(page, pictures, pdf_page):
        return recognize_image(render_pdf_page(pdf_page, OCR_DPI, is_grayscale=True), index)
    if table_boxes := find_pasted_tables(page, pictures):
        return read_pasted_tables(page, render_pdf_page(pdf_page, OCR_DPI, is_grayscale=True), table_boxes)
    return page


def read_pasted_tables(page: Page, page_image: Image.Image, boxes: list[Box]) -> Page:
    for box in boxes:
        image = page_image.crop(convert_to_pixels(box, page_image.width / page.width))
        if has_numbers(table := recognize_image(image, page.index)):
            page = insert_table(page, page_image, table, box)
    return page


def recognize_image(image: Image.Image, index: int) -> Page:
    # Imported on first use: OpenCV and Tesseract take longer to load than a text PDF takes to read.
    from plainlab.analysis.extraction.ocr.pipeline import recognize_page

    return recognize_page(image, index)
