import pytest
from PIL import Image
from reportlab.lib.pdfencrypt import StandardEncryption

from plainlab.analysis.errors import AnalysisError, ErrorDetail
from plainlab.analysis.extraction.decoding.inspection import FileInfo, inspect_file
from plainlab.analysis.extraction.decoding.pdf import unlock_pdf
from plainlab.analysis.extraction.decoding.reader import read_pages
from plainlab.analysis.limits import MAX_FILE_BYTES, MAX_PAGE_COUNT
from tests.support.pages import build_pdf, draw_table, encode_image


def draw_word(canvas):
    canvas.drawString(50, 700, "Ferritin")


def get_error_detail(action):
    with pytest.raises(AnalysisError) as error:
        action()
    return error.value.detail


@pytest.mark.parametrize(
    ("image_format", "media_type"),
    [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("WEBP", "image/webp"), ("HEIF", "image/heic")],
)
def test_image_format_is_detected_from_content(image_format, media_type):
    assert inspect_file(encode_image(Image.new("RGB", (64, 64)), image_format)) == FileInfo(media_type, 1)


def test_pdf_pages_are_counted():
    assert inspect_file(build_pdf(draw_word, draw_word)) == FileInfo("application/pdf", 2)


@pytest.mark.parametrize(
    ("data", "expected"),
    [
        (b"", ErrorDetail.EMPTY_FILE),
        (b"GIF89a", ErrorDetail.UNSUPPORTED_FORMAT),
        (b"%PDF-1.7 and nothing else", ErrorDetail.CORRUPT_FILE),
        (b"\xff\xd8\xff and nothing else", ErrorDetail.CORRUPT_FILE),
    ],
)
def test_unusable_file_is_refused_with_its_cause(data, expected):
    assert get_error_detail(lambda: inspect_file(data)) == expected


def test_file_over_the_size_limit_is_refused():
    assert get_error_detail(lambda: inspect_file(b"%PDF-" + bytes(MAX_FILE_BYTES))) == ErrorDetail.FILE_TOO_LARGE


def test_pixel_limit_is_checked_from_the_header_alone():
    header = encode_image(Image.new("1", (8100, 8000)))[:200]
    assert get_error_detail(lambda: inspect_file(header)) == ErrorDetail.TOO_MANY_PIXELS


def test_page_limit_counts_all_files_before_the_first_page_is_read():
    files = [build_pdf(*[draw_word] * MAX_PAGE_COUNT), build_pdf(draw_word)]
    assert get_error_detail(lambda: next(read_pages(files))) == ErrorDetail.TOO_MANY_PAGES


def test_truncated_image_is_corrupt():
    data = encode_image(draw_table(), "JPEG")
    assert get_error_detail(lambda: next(read_pages([data[: len(data) // 2]]))) == ErrorDetail.CORRUPT_FILE


def test_pdf_with_a_password_asks_for_it():
    data = build_pdf(draw_word, encrypt="secret")
    assert get_error_detail(lambda: inspect_file(data)) == ErrorDetail.PASSWORD_REQUIRED


def test_pdf_with_an_empty_password_opens():
    [page] = read_pages([build_pdf(draw_word, encrypt=StandardEncryption("", ownerPassword="owner"))])
    assert page.words[0].text == "Ferritin"


def test_unlocked_copy_opens_without_the_password():
    [page] = read_pages([unlock_pdf(build_pdf(draw_word, encrypt="secret"), "secret")])
    assert page.words[0].text == "Ferritin"


def test_wrong_password_does_not_unlock():
    data = build_pdf(draw_word, encrypt="secret")
    assert get_error_detail(lambda: unlock_pdf(data, "guess")) == ErrorDetail.PASSWORD_REQUIRED
