"""Measures the direction and the size of the text in an image."""

from dataclasses import dataclass

import cv2
import numpy as np

from plainlab.analysis.extraction.ocr.ink import extract_ink
from plainlab.analysis.extraction.ocr.raster import (
    Raster,
    Vector,
    apply_closing,
    apply_threshold,
    compute_weighted_quantile,
    find_components,
    reduce_raster,
)

ANALYSIS_PIXELS = 4_000_000
# The glyph height assumed for finding ink, before it is measured.
INITIAL_GLYPH_HEIGHT = 16
MIN_GLYPH_PIXELS = 4
MIN_WORD_COUNT = 3
MIN_WORD_ELONGATION = 1.8
ANGLE_TOLERANCE_DEGREES = 10
MAX_DEVIATION_DEGREES = 15
GLYPH_SIZE_TOLERANCE = 0.3


@dataclass(frozen=True, slots=True)
class TextMetrics:
    # Clockwise, from -45 to 135. Whether the text is upside down is not known yet.
    angle_degrees: float
    # The mean deviation of the words from that angle.
    spread_degrees: float
    glyph_height: float
    # The x and y of each word's centre.
    word_centers: Vector
    # The x and y of each mark as large as a digit. A short number is not elongated enough to count as a word.
    glyph_centers: Vector


def measure_text(gray: Raster) -> TextMetrics | None:
    """Return None when the image holds nothing shaped like words."""
    small, scale = reduce_raster(gray, ANALYSIS_PIXELS)
    components = find_components(apply_threshold(extract_ink(small, INITIAL_GLYPH_HEIGHT)))
    short_sides = np.minimum(components.widths, components.heights)
    long_sides = np.maximum(components.widths, components.heights)
    is_glyph = (short_sides >= MIN_GLYPH_PIXELS) & (long_sides < 10 * short_sides)
    is_glyph &= (components.areas > 0.2 * short_sides * long_sides) & (short_sides < min(small.shape) / 4)
    if not is_glyph.any():
        return None
    size = compute_weighted_quantile(short_sides[is_glyph], np.minimum(short_sides[is_glyph], 20) ** 2)
    is_letter = (long_sides >= 0.7 * size) & (short_sides <= 4 * size) & (is_glyph | (long_sides < 3 * size))
    words = find_word_shapes(apply_closing(components.build_mask(is_letter), 0.7 * size, 0.7 * size), size)
    if len(words) < MIN_WORD_COUNT:
        return None
    _, _, lengths, thicknesses, angles = words.T
    deviations = (angles[None, :] - np.arange(180)[:, None] + 90) % 180 - 90
    is_parallel = np.abs(deviations) <= ANGLE_TOLERANCE_DEGREES
    best_angle = int(np.argmax(is_parallel @ lengths))
    is_text = is_parallel[best_angle]
    angle = best_angle + compute_weighted_quantile(deviations[best_angle, is_text], lengths[is_text])
    glyph_height = compute_weighted_quantile(thicknesses[is_text], lengths[is_text], 0.35)
    is_digit_sized = is_glyph & (np.abs(long_sides / glyph_height - 1) <= GLYPH_SIZE_TOLERANCE)
    centers = np.column_stack([components.lefts + components.widths / 2, components.tops + components.heights / 2])
    spread = np.average(
        np.minimum(np.abs(deviations[best_angle] + best_angle - angle), MAX_DEVIATION_DEGREES), weights=lengths**2
    )
    return TextMetrics(
        (angle + 45) % 180 - 45,
        float(spread),
        glyph_height / scale,
        words[is_text, :2] / scale,
        centers[is_digit_sized] / scale,
    )


def find_word_shapes(word_mask: Raster, glyph_size: float) -> Vector:
    """Return x, y, length, thickness and angle of each elongated blob."""
    shapes = []
    for contour in cv2.findContours(word_mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)[0]:
        (x, y), (length, thickness), angle = cv2.minAreaRect(contour)
        if thickness > length:
            length, thickness, angle = thickness, length, angle + 90
        if 0.7 * glyph_size <= thickness <= 4 * glyph_size and length >= MIN_WORD_ELONGATION * thickness:
            shapes.append((x, y, length, thickness + 0.5, angle))
    return np.array(shapes)
