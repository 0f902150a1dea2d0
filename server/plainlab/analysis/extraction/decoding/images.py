"""Opens and decodes JPEG, PNG, HEIC and WebP files."""

import io
import math
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Literal

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from plainlab.analysis.errors import AnalysisError, ErrorCode, ErrorDetail
from plainlab.analysis.limits import MAX_IMAGE_PIXELS

register_heif_opener()

PILLOW_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP")
# An A4 page at 400 dpi. More pixels cost memory and add no legibility.
MAX_DECODED_PIXELS = 16_000_000
JPEG_QUALITY = 80


@contextmanager
def open_image(data: bytes) -> Iterator[Image.Image]:
    """Yield the image with only its header read. A decoder failure, also inside the block, becomes an AnalysisError."""
    try:
        with Image.open(io.BytesIO(data), formats=PILLOW_FORMATS) as image:
            if image.width * image.height > MAX_IMAGE_PIXELS:
                raise AnalysisError(ErrorCode.UNREADABLE, ErrorDetail.TOO_MANY_PIXELS)
            yield image
    except Image.DecompressionBombError as error:
        raise AnalysisError(ErrorCode.UNREADABLE, ErrorDetail.TOO_MANY_PIXELS) from error
    except (UnidentifiedImageError, OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise AnalysisError(ErrorCode.UNREADABLE, ErrorDetail.CORRUPT_FILE) from error


def decode_image(data: bytes, mode: Literal["RGB", "L"] | None = "RGB") -> Image.Image:
    """Return the image in `mode`, or else its own, turned by its EXIF orientation and reduced to MAX_DECODED_PIXELS."""
    with open_image(data) as encoded_image:
        scale = min(1, math.sqrt(MAX_DECODED_PIXELS / (encoded_image.width * encoded_image.height)))
        size = max(1, int(encoded_image.width * scale)), max(1, int(encoded_image.height * scale))
        # Lets the JPEG decoder skip the colour planes and the resolution that are not needed.
        encoded_image.draft(mode, size)
        image = reduce_bit_depth(encoded_image)
        image.thumbnail(size, Image.Resampling.BOX, reducing_gap=1)
        ImageOps.exif_transpose(image, in_place=True)
        image = flatten_transparency(image)
        # Image.convert copies even an image that is already in `mode`.
        return image if mode in (None, image.mode) else image.convert(mode)


def reduce_bit_depth(image: Image.Image) -> Image.Image:
    """Scale 16-bit greyscale to 8 bits, which Image.convert would clip to white."""
    return image.point(lambda level: level / 256).convert("L") if image.mode == "I;16" else image


def flatten_transparency(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
