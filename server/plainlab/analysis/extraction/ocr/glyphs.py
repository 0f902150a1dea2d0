"""Classifies the single glyphs of a cell with a small neural network, as evidence that is independent of Tesseract.

It knows digits, separators, and the signs that Tesseract's models lack and read as digits: "9.1↑" as 9.11 and "≥60" as
260. dev/train_glyph_classifier.py produces its weights.
"""

from dataclasses import dataclass, replace
from functools import cache
from pathlib import Path

import cv2
import numpy as np

from plainlab.analysis.extraction.ocr.cells import Cell
from plainlab.analysis.extraction.ocr.raster import (
    Raster,
    Vector,
    apply_dilation,
    apply_threshold,
    find_components,
    sharpen_raster,
)

WEIGHTS_PATH = Path(__file__).with_name("glyph_weights.npz")
# A letter, several glyphs that touch, or a part of one.
OTHER = "?"
# A mark that is no character.
SPECK = "~"
SYMBOLS = "≤≥↑↓▲▼"
NUMBER_LABELS = "0123456789.,-"
LABELS = NUMBER_LABELS + "<>" + SYMBOLS + OTHER + SPECK

PATCH_WIDTH, PATCH_HEIGHT = 20, 26
# In units of the text's height.
PATCH_ASCENT, PATCH_DESCENT = 1.25, 0.4
MIN_GLYPH_AREA = 0.008
MIN_SPLIT_WIDTH = 0.7

GLYPH_INK_LEVEL = 135
SPLIT_INK_LEVELS = (180, 220)
MIN_PART_PROBABILITY = 0.8
MIN_PART_OVERLAP = 0.7


@dataclass(frozen=True, slots=True)
class Shape:
    # In the columns of Cell.ink.
    start: int
    end: int
    mask: Raster


@dataclass(frozen=True, slots=True)
class Glyph:
    # One for each of LABELS.
    probabilities: Vector
    # In page pixels.
    left: float
    right: float

    @property
    def label(self) -> str:
        return LABELS[int(self.probabilities.argmax())]

    @property
    def probability(self) -> float:
        return self.get_probability(self.label)

    def get_probability(self, character: str) -> float:
        """A point and a comma count as one, since blur makes them alike."""
        labels = ".," if character in ".," else character if character in LABELS else OTHER
        return float(sum(self.probabilities[LABELS.index(label)] for label in labels))


def classify_glyphs(span: Cell) -> list[Glyph]:
    cell = crop_to_box(span)
    glyphs = classify_shapes(find_shapes(cell), cell)
    return [part for glyph in glyphs for part in (split_glyph(glyph, cell) if glyph.label == OTHER else [glyph])]


def crop_to_box(cell: Cell) -> Cell:
    """Drop the ink far to the left and right of the box, which may be one word of a long line."""
    start = max(0, round(cell.box.left - cell.box.height) - cell.left)
    end = round(cell.box.right + cell.box.height) - cell.left
    return replace(cell, ink=cell.ink[:, start:end], left=cell.left + start)


def classify_shapes(shapes: list[Shape], cell: Cell) -> list[Glyph]:
    if not shapes:
        return []
    probabilities = predict_labels(np.array([extract_features(shape, cell) for shape in shapes]))
    return [
        Glyph(row, cell.left + shape.start, cell.left + shape.end)
        for shape, row in zip(shapes, probabilities, strict=True)
    ]


def split_glyph(glyph: Glyph, cell: Cell) -> list[Glyph]:
    """Return the digits and separators that blur has joined into `glyph`, if its darkest parts are such."""
    span = crop_to_box(replace(cell, box=replace(cell.box, left=glyph.left, right=glyph.right)))
    for ink_level in SPLIT_INK_LEVELS if span.box.width >= MIN_SPLIT_WIDTH * span.box.height else ():
        parts = classify_shapes(find_shapes(span, ink_level), span)
        if len(parts) > 1 and all(
            part.label in NUMBER_LABELS and part.probability >= MIN_PART_PROBABILITY for part in parts
        ):
            return parts
    return [glyph]


def find_shapes(cell: Cell, ink_level: int = GLYPH_INK_LEVEL) -> list[Shape]:
    """Return the connected components within the cell's box from left to right, joining those that are stacked."""
    height = cell.box.height
    parts = find_components(apply_threshold(sharpen_raster(cell.ink, height, 1), ink_level))
    xs, ys = cell.left + parts.lefts + parts.widths / 2, cell.top + parts.tops + parts.heights / 2
    is_inside = (xs >= cell.box.left) & (xs <= cell.box.right) & (np.abs(ys - cell.box.center_y) <= 0.75 * height)
    shapes: list[Shape] = []
    for label in sorted(
        np.flatnonzero(is_inside & (parts.areas >= MIN_GLYPH_AREA * height**2)), key=lambda label: xs[label]
    ):
        start, end, mask = int(parts.lefts[label]), int(parts.lefts[label] + parts.widths[label]), parts.labels == label
        last = shapes[-1] if shapes else None
        if last and min(last.end, end) - max(last.start, start) >= MIN_PART_OVERLAP * min(
            last.end - last.start, end - start
        ):
            shapes[-1] = Shape(min(last.start, start), max(last.end, end), last.mask | mask)
        else:
            shapes.append(Shape(start, end, mask))
    return shapes


def extract_features(shape: Shape, cell: Cell) -> Vector:
    """Return the glyph's pixels, centred sideways and placed by the line's baseline, so that position counts."""
    ink = cv2.bitwise_and(cell.ink, cell.ink, mask=apply_dilation(shape.mask.astype(np.uint8), 3, 3))
    step = (PATCH_ASCENT + PATCH_DESCENT) * cell.box.height / PATCH_HEIGHT
    left = (shape.start + shape.end - PATCH_WIDTH * step) / 2
    top = cell.box.bottom - cell.top - PATCH_ASCENT * cell.box.height
    matrix = np.array([(step, 0, left), (0, step, top)])
    patch = cv2.warpAffine(ink, matrix, (PATCH_WIDTH, PATCH_HEIGHT), flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP)
    return patch.ravel().astype(np.float32) / 255


@cache
def load_layers() -> list[Vector]:
    """Return each layer's weights, with its biases as the last row."""
    with np.load(WEIGHTS_PATH) as archive:
        return [archive[name].astype(np.float32) for name in sorted(archive.files)]


def predict_labels(features: Vector) -> Vector:
    """Return one row of probabilities over LABELS for each row of features."""
    *hidden_layers, output_layer = load_layers()
    for layer in hidden_layers:
        features = np.maximum(features @ layer[:-1] + layer[-1], 0)
    logits = features @ output_layer[:-1] + output_layer[-1]
    exponentials = np.exp(logits - logits.max(axis=1, keepdims=True))
    return np.asarray(exponentials / exponentials.sum(axis=1, keepdims=True))
