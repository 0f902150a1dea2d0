import numpy as np
import pytest
from PIL import ExifTags, Image

from plainlab.analysis.extraction.decoding.images import MAX_DECODED_PIXELS, decode_image
from tests.support.pages import draw_table, encode_image


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "WEBP", "PNG"])
def test_exif_orientation_gives_the_upright_image(image_format):
    upright = draw_table()[:200, :400]
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    data = encode_image(Image.fromarray(np.rot90(upright)).convert("RGB"), image_format, exif=exif.tobytes())

    decoded = np.asarray(decode_image(data).convert("L"))

    assert np.abs(decoded.astype(int) - upright).mean() < 3


def test_transparent_pixels_become_white():
    assert decode_image(encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)))).getpixel((0, 0)) == (255, 255, 255)


def test_sixteen_bit_grey_keeps_its_tones():
    assert decode_image(encode_image(np.full((8, 8), 0x4000, np.uint16))).getpixel((0, 0)) == (64, 64, 64)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_colour_image_can_be_decoded_as_grey(image_format):
    image = decode_image(encode_image(Image.new("RGB", (8, 8), (0, 255, 0)), image_format), "L")
    assert image.getpixel((0, 0)) == pytest.approx(150, abs=1)


def test_large_image_is_reduced():
    image = decode_image(encode_image(Image.new("L", (6000, 4000)), "JPEG"))
    assert image.width * image.height <= MAX_DECODED_PIXELS
