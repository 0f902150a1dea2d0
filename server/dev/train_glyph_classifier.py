"""Trains the OCR glyph classifier on lines drawn with the given fonts and degraded like photos."""

import argparse
from pathlib import Path

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont
from sklearn.neural_network import MLPClassifier

from plainlab.analysis.extraction.ocr.cells import Cell
from plainlab.analysis.extraction.ocr.focus import sharpen_page
from plainlab.analysis.extraction.ocr.glyphs import (
    LABELS,
    OTHER,
    SPECK,
    SYMBOLS,
    WEIGHTS_PATH,
    Shape,
    extract_features,
    find_shapes,
)
from plainlab.analysis.extraction.ocr.ink import extract_ink
from plainlab.analysis.extraction.ocr.raster import GLYPH_HEIGHT, Raster, Vector, resize_raster
from plainlab.analysis.extraction.page import Box

LINE_COUNT = 18_000
LINE_LENGTH = 16
HIDDEN_LAYER_SIZES = (192, 96)
EPOCH_COUNT = 14
HELD_OUT_SHARE = 0.05
FONT_SIZE = 48
SHARPNESS_SAMPLING_RANGE = (0.22, 0.52)
CANVAS_HEIGHT, BASELINE = 96, 66
# Letters that are drawn exactly like a digit, such as "O" and "З", are left out.
LETTERS = "abcdefghijkmnpqrstuvwxyzABCDEFGHJKLMNPRSTUVWXYZгдлмфДЛГТtfAVv%/()[]*+=:;#!"
CHARACTER_SHARES = {"0123456789": 0.42, ".,": 0.12, "-–": 0.04, "<>": 0.04, SYMBOLS: 0.13, LETTERS: 0.21, SPECK: 0.04}

generator = np.random.default_rng(0)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("font_paths", nargs="+", type=Path, metavar="FONT")
    fonts = [
        ImageFont.truetype(path, FONT_SIZE, layout_engine=ImageFont.Layout.BASIC)
        for path in parser.parse_args().font_paths
    ]
    alphabets = [list_characters(font) for font in fonts]
    samples = [
        sample
        for index in range(LINE_COUNT)
        for sample in build_samples(fonts[index % len(fonts)], alphabets[index % len(fonts)])
    ]
    features, labels = np.array([row for row, _ in samples]), np.array([LABELS.index(label) for _, label in samples])
    split = round(len(samples) * HELD_OUT_SHARE)
    network = MLPClassifier(HIDDEN_LAYER_SIZES, alpha=0.01, batch_size=256, max_iter=EPOCH_COUNT, random_state=0)
    network.fit(features[split:], labels[split:])
    print(f"sample_count={len(samples)} held_out_accuracy={network.score(features[:split], labels[:split]):.4f}")
    layers = [np.vstack(layer).astype(np.float16) for layer in zip(network.coefs_, network.intercepts_, strict=True)]
    np.savez_compressed(WEIGHTS_PATH, *layers)


def list_characters(font: ImageFont.FreeTypeFont) -> tuple[list[str], Vector]:
    """Return the characters that the font has, and how often to draw each."""
    missing_glyph = bytes(font.getmask("\uffff"))
    shares: dict[str, float] = {}
    for group, share in CHARACTER_SHARES.items():
        for character in group:
            if bytes(font.getmask(character)) not in (missing_glyph, b""):
                shares[character] = shares.get(character, 0) + share / len(group)
    return list(shares), np.array(list(shares.values())) / sum(shares.values())


def build_samples(font: ImageFont.FreeTypeFont, alphabet: tuple[list[str], Vector]) -> list[tuple[Vector, str]]:
    characters = generator.choice(alphabet[0], LINE_LENGTH, p=alphabet[1]).tolist()
    image, extents = draw_line(characters, font)
    text_height = -font.getbbox("8", anchor="ls")[1]
    source_height = generator.uniform(8, 16) if generator.random() < 0.6 else generator.uniform(16, 26)
    source = degrade_image(
        resize_raster(image, source_height / text_height * generator.uniform(0.85, 1.1), source_height / text_height)
    )
    gray = resize_raster(source, GLYPH_HEIGHT / source_height * generator.uniform(0.85, 1.25))
    # A page is sharpened for its most blurred part, so any line may get any amount.
    ink = extract_ink(sharpen_page(gray, generator.uniform(*SHARPNESS_SAMPLING_RANGE)))
    scale_x, scale_y = ink.shape[1] / image.shape[1], ink.shape[0] / image.shape[0]
    # The measured box is taller than the digits when the line has brackets or blur.
    baseline = BASELINE * scale_y + generator.normal(0.5, 0.8)
    cell = Cell(
        ink, 0, 0, Box(0, baseline - text_height * scale_y * generator.uniform(0.95, 1.25), ink.shape[1], baseline)
    )
    return [
        (extract_features(shape, cell), label_shape(shape, characters, extents * scale_x))
        for shape in find_shapes(cell)
    ]


def draw_line(characters: list[str], font: ImageFont.FreeTypeFont) -> tuple[Raster, Vector]:
    """Return the image and the first and last column of each character's ink."""
    line = np.zeros((CANVAS_HEIGHT, (LINE_LENGTH + 2) * FONT_SIZE), np.uint8)
    extents = []
    x = FONT_SIZE / 2
    for character in characters:
        tile = draw_speck() if character == SPECK else draw_character(character, font)
        left, _, width, _ = cv2.boundingRect(tile)
        start = min(round(x), line.shape[1] - width)
        line[:, start : start + width] |= tile[:, left : left + width]
        extents.append((start, start + width))
        x += width + generator.uniform(0.07, 0.3) * FONT_SIZE
    return 255 - line[:, : round(x + FONT_SIZE / 2)], np.array(extents)


def draw_character(character: str, font: ImageFont.FreeTypeFont) -> Raster:
    tile = Image.new("L", (2 * FONT_SIZE, CANVAS_HEIGHT))
    ImageDraw.Draw(tile).text((FONT_SIZE / 3, BASELINE), character, fill=255, font=font, anchor="ls")
    if character not in SYMBOLS:
        return np.asarray(tile)
    # A symbol often comes from another font than the digits beside it.
    matrix = cv2.getRotationMatrix2D((FONT_SIZE, BASELINE - FONT_SIZE / 3), 0, generator.uniform(0.8, 1.15))
    matrix[1, 2] += generator.normal(0, 2)
    return cv2.warpAffine(np.asarray(tile), matrix, tile.size)


def draw_speck() -> Raster:
    """Draw a piece of a rule, a watermark or a paper edge."""
    tile = np.zeros((CANVAS_HEIGHT, 2 * FONT_SIZE), np.uint8)
    top = BASELINE - int(generator.integers(34, 46))
    if generator.random() < 0.35:
        return cv2.line(
            tile, (30, top), (30, BASELINE + int(generator.integers(0, 10))), (255,), int(generator.integers(2, 12))
        )
    corners = generator.integers((20, top), (20 + int(generator.integers(10, 45)), BASELINE + 4), (5, 2))
    corners[:2, 1] = top, BASELINE
    return cv2.fillPoly(tile, [corners.astype(np.int32)], (255,))


def degrade_image(image: Raster) -> Raster:
    blurred = cv2.GaussianBlur(image.astype(np.float32), (0, 0), generator.uniform(0.2, 0.04 * image.shape[0]))
    # The exponent thickens or thins the strokes, as printers and cameras do.
    tones = (np.clip(blurred, 0, 255) / 255) ** generator.uniform(0.7, 1.6) * generator.uniform(110, 200) + 40
    noisy = np.clip(tones + generator.normal(0, generator.uniform(0, 5), image.shape), 0, 255).astype(np.uint8)
    encoded = cv2.imencode(".jpg", noisy, (cv2.IMWRITE_JPEG_QUALITY, int(generator.integers(50, 95))))[1]
    return np.asarray(cv2.imdecode(encoded, cv2.IMREAD_GRAYSCALE))


def label_shape(shape: Shape, characters: list[str], extents: Vector) -> str:
    """A shape has a character's label only when it covers that character and no other."""
    overlaps = np.minimum(extents[:, 1], shape.end) - np.maximum(extents[:, 0], shape.start)
    covered = np.flatnonzero(overlaps >= 0.55 * (extents[:, 1] - extents[:, 0]))
    character = characters[covered[0]].replace("–", "-") if len(covered) == 1 else OTHER
    return character if character in LABELS else OTHER


if __name__ == "__main__":
    main()
