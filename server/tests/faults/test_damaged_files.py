"""Damaged and oversized files go through a real worker, under its memory and time limits."""

import io
import random
import struct
import zlib

import pytest
from PIL import Image

from dev.sample_reports import SampleReport, render_pdf, render_photos
from plainlab.analysis.limits import MAX_PAGE_COUNT
from tests.support.cluster import create_cluster, wait_for_analysis

REPORT = SampleReport(rows=[("Ferritin", "11", "ng/mL", "15 - 150"), ("Sodium", "140", "mmol/L", "135 - 145")])
PDF_MUTATION_COUNT = 220
MUTATION_COUNT_PER_IMAGE_FORMAT = 20


@pytest.fixture(scope="module")
def account():
    with create_cluster() as cluster:
        cluster.start_worker(process_count=2)
        yield cluster.create_account(cluster.start_api())


def mutate(content, seed):
    """Truncate the file, cut a span out of it, or overwrite a few of its bytes."""
    generator = random.Random(seed)
    mutated = bytearray(content)
    offset = generator.randrange(len(mutated))
    match seed % 3:
        case 0:
            del mutated[offset:]
        case 1:
            del mutated[offset : offset + generator.randint(1, 200)]
        case 2:
            for _ in range(generator.randint(1, 20)):
                mutated[generator.randrange(len(mutated))] = generator.randrange(256)
    return bytes(mutated)


def encode_thumbnail(image_format):
    """A small image exercises the decoder and spares the test most of the OCR."""
    output = io.BytesIO()
    Image.open(io.BytesIO(render_photos(REPORT)[0])).reduce(8).save(output, image_format)
    return output.getvalue()


def build_png_bomb(side_length):
    """A PNG of a few kilobytes that declares side_length by side_length pixels."""

    def build_chunk(kind, data):
        return struct.pack(">I", len(data)) + kind + data + struct.pack(">I", zlib.crc32(kind + data))

    header = struct.pack(">IIBBBBB", side_length, side_length, 1, 0, 0, 0, 0)
    pixels = zlib.compress(bytes(side_length * (side_length // 8 + 1)))
    return (
        b"\x89PNG\r\n\x1a\n" + build_chunk(b"IHDR", header) + build_chunk(b"IDAT", pixels) + build_chunk(b"IEND", b"")
    )


def analyse_files(account, contents):
    report_ids = [account.upload(content).raise_for_status().json()["id"] for content in contents]
    return [wait_for_analysis(account, report_id) for report_id in report_ids]


def count_unexplained_failures(reports):
    return sum(report["errorDetail"] == "internal_error" or report["errorCode"] == "timeout" for report in reports)


def test_mutated_pdfs_are_read_or_fail_with_a_cause(account):
    pdf = render_pdf(REPORT)

    reports = analyse_files(account, {mutate(pdf, seed) for seed in range(PDF_MUTATION_COUNT)})

    assert count_unexplained_failures(reports) == 0


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_mutated_images_are_read_or_fail_with_a_cause(account, image_format):
    image = encode_thumbnail(image_format)

    reports = analyse_files(account, {mutate(image, seed) for seed in range(MUTATION_COUNT_PER_IMAGE_FORMAT)})

    assert count_unexplained_failures(reports) == 0


def test_decompression_bomb_is_refused_by_its_pixel_count(account):
    (report,) = analyse_files(account, [build_png_bomb(side_length=20_000)])

    assert report["errorDetail"] == "too_many_pixels"


def test_pdf_over_the_page_limit_is_refused(account):
    pdf = render_pdf(SampleReport(rows=REPORT.rows[:1] * (MAX_PAGE_COUNT + 1), rows_per_page=1))

    (report,) = analyse_files(account, [pdf])

    assert report["errorDetail"] == "too_many_pages"
