"""Reads a report's stored files: originals, page images and crops, and unlocks a protected PDF."""

import multiprocessing
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace
from http import HTTPStatus

from plainlab.analysis.errors import AnalysisError, ErrorDetail
from plainlab.analysis.extraction.decoding.crops import render_crop, render_page
from plainlab.analysis.extraction.decoding.inspection import PDF_MEDIA_TYPE
from plainlab.analysis.extraction.decoding.pdf import unlock_pdf
from plainlab.analysis.printed import SourceRegion
from plainlab.errors import ApiError, ApiErrorCode
from plainlab.file_store import FileStore
from plainlab.isolation import run_isolated
from plainlab.reports.models import Report, StoredFile


def render_source_crop(file_store: FileStore, report: Report, region: SourceRegion) -> bytes:
    if region.page_index in report.ocr_page_indexes:
        # The region refers to the rectified image that OCR read, not to the original.
        files = [file_store.read(report.get_page_image_key(region.page_index))]
        region = replace(region, page_index=0)
    else:
        files = [file_store.read(file.key) for file in report.files]
    with translate_decoder_errors():
        return run_isolated(render_crop, files, region)


def render_file_preview(file_store: FileStore, file: StoredFile) -> bytes:
    with translate_decoder_errors():
        return run_isolated(render_page, [file_store.read(file.key)], 0)


def unlock_pdf_files(file_store: FileStore, report: Report, password: str) -> None:
    """Replace each PDF with an unlocked copy, so that the password is not needed again and is stored nowhere."""
    for file in report.files:
        if file.media_type == PDF_MEDIA_TYPE:
            with translate_decoder_errors():
                file_store.write(file.key, run_isolated(unlock_pdf, file_store.read(file.key), password))


@contextmanager
def translate_decoder_errors() -> Iterator[None]:
    try:
        yield
    except (AnalysisError, multiprocessing.TimeoutError) as error:
        if isinstance(error, AnalysisError) and error.detail == ErrorDetail.PASSWORD_REQUIRED:
            code, message = ApiErrorCode.WRONG_PASSWORD, "the PDF needs another password"
        else:
            code, message = ApiErrorCode.FILE_UNREADABLE, "the stored file cannot be decoded"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, code, message) from error
