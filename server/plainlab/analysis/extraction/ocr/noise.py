"""Handles pages that are covered in specks: photos of a screen, faxes and scans with dithered shading."""

import cv2
import numpy as np

from plainlab.analysis.extraction.ocr.ink import measure_darkness
from plainlab.analysis.extraction.ocr.raster import (
    GLYPH_HEIGHT,
    Raster,
    apply_dilation,
    apply_threshold,
    find_components,
)

# A clean page has about 0.2: its points, commas and accents.
MAX_SPECKS_PER_GLYPH = 0.8
TILE_WIDTH, TILE_HEIGHT = 10 * GLYPH_HEIGHT, 5 * GLYPH_HEIGHT
MIN_TILE_GLYPH_COUNT = 6
SPECK_INK_LEVEL = 100
# In glyph heights.
MAX_SPECK_SIZE = 0.35
MIN_GLYPH_SIZE = 0.55
BLUR_RADIUS = 0.05
# Blur leaves a speck fainter than a stroke. Ink below this share of the page's strokes is faded out.
NOISE_SHARE = 0.18
DARKEST_PERCENTILE = 98
MIN_RELATIVE_STROKE_LEVEL = 0.95


def is_noisy(ink: Raster) -> bool:
    """Judge by the median tile with text, so that a grainy desk or shadow does not cost a page its faint marks."""
    components = find_components(apply_threshold(ink, SPECK_INK_LEVEL))
    tiles = components.tops // TILE_HEIGHT * ink.shape[1] + components.lefts // TILE_WIDTH
    is_speck = np.maximum(components.widths, components.heights) <= MAX_SPECK_SIZE * GLYPH_HEIGHT
    speck_counts = np.bincount(tiles, is_speck)
    glyph_counts = np.bincount(tiles, components.heights >= MIN_GLYPH_SIZE * GLYPH_HEIGHT)
    has_text = glyph_counts >= MIN_TILE_GLYPH_COUNT
    return bool(has_text.any() and np.median(speck_counts[has_text] / glyph_counts[has_text]) > MAX_SPECKS_PER_GLYPH)


def extract_denoised_ink(gray: Raster) -> Raster:
    """Like extract_ink, but faint marks are removed instead of strengthened, at the cost of light grey text."""
    darkness = measure_darkness(cv2.GaussianBlur(gray, (0, 0), BLUR_RADIUS * GLYPH_HEIGHT), GLYPH_HEIGHT)
    peaks = apply_dilation(darkness, GLYPH_HEIGHT, GLYPH_HEIGHT)
    samples = peaks[::8, ::8]
    stroke_level = max(1, float(np.median(samples[samples >= np.percentile(samples, DARKEST_PERCENTILE) / 2])))
    levels = np.maximum(cv2.blur(peaks, (GLYPH_HEIGHT, GLYPH_HEIGHT)), round(MIN_RELATIVE_STROKE_LEVEL * stroke_level))
    noise = np.full_like(darkness, round(NOISE_SHARE * stroke_level))
    return cv2.divide(cv2.subtract(darkness, noise), cv2.subtract(levels, noise), scale=255)
