"""Identifies a file and enforces the input limits without decoding its pages."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from plainlab.analysis.errors import AnalysisError, ErrorCode, ErrorDetail
from plainlab.analysis.extraction.decoding.images import open_image
from plainlab.analysis.extraction.decoding.pdf import open_pdf
from plainlab.analysis.limits import MAX_FILE_BYTES, MAX_PAGE_COUNT

PDF_MEDIA_TYPE = "application/pdf"

SIGNATURES = {
    "image/jpeg": re.compile(rb"\xff\xd8\xff"),
    "image/png": re.compile(rb"\x89PNG"),
    "image/webp": re.compile(rb"RIFF.{4}WEBP", re.DOTALL),
    "image/heic": re.compile(rb".{4}ftyp(hei[cxms]|hev[cxms]|mif1|msf1)", re.DOTALL),
    # PDF readers accept the header anywhere in the first kilobyte.
    PDF_MEDIA_TYPE: re.compile(rb".{0,1024}%PDF-", re.DOTALL),
}


@dataclass(frozen=True, slots=True)
class FileInfo:
    media_type: str
    page_count: int


def inspect_files(files: Sequence[bytes]) -> list[FileInfo]:
    """Inspect the files of one report, whose pages count towards one limit."""
    file_infos = [inspect_file(data) for data in files]
    check_page_count(sum(file_info.page_count for file_info in file_infos))
    return file_infos


def inspect_file(data: bytes) -> FileInfo:
    """Raise AnalysisError for a file that is empty, unsupported, corrupt, locked or over a limit."""
    if not data:
        raise AnalysisError(ErrorCode.UNREADABLE, ErrorDetail.EMPTY_FILE)
    if len(data) > MAX_FILE_BYTES:
        raise AnalysisError(ErrorCode.UNREADABLE, ErrorDetail.FILE_TOO_LARGE)
    media_type = detect_media_type(data)
    if media_type != PDF_MEDIA_TYPE:
        with open_image(data):
            return FileInfo(media_type, page_count=1)
    with open_pdf(data) as document:
        check_page_count(len(document))
        return FileInfo(media_type, len(document))


def detect_media_type(data: bytes) -> str:
    for media_type, signature in SIGNATURES.items():
        if signature.match(data):
            return media_type
    raise AnalysisError(ErrorCode.UNREADABLE, ErrorDetail.UNSUPPORTED_FORMAT)


def check_page_count(page_count: int) -> None:
    if page_count > MAX_PAGE_COUNT:
        raise AnalysisError(ErrorCode.UNREADABLE, ErrorDetail.TOO_MANY_PAGES)
