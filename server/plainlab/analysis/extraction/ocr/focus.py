"""Measures how blurred the text is, and sharpens the page so that separators and adjacent glyphs come apart."""

import cv2
import numpy as np

from plainlab.analysis.extraction.ocr.raster import GLYPH_HEIGHT, Raster
from plainlab.analysis.extraction.ocr.text_metrics import TextMetrics

PATCH_COUNT = 60
PATCH_SIZE = 2 * GLYPH_HEIGHT
# In pixels at the scale of GLYPH_HEIGHT. Finer detail than the first is noise; the second is about a stroke's width.
NOISE_RADIUS, STROKE_RADIUS = 0.8, 2.5
# Focus varies over a photo, and its worse part counts.
SHARPNESS_PERCENTILE = 30
# The amount of sharpening at the sharpness of blurred and of crisp text.
SHARPNESS_RANGE, AMOUNT_RANGE = (0.28, 0.4), (2, 0)


def measure_sharpness(gray: Raster, metrics: TextMetrics) -> float:
    """Return the share of the words' contrast that is finer than a stroke."""
    side = round(PATCH_SIZE * metrics.glyph_height / GLYPH_HEIGHT)
    shares = []
    for x, y in metrics.word_centers[:: len(metrics.word_centers) // PATCH_COUNT + 1].tolist():
        crop = cv2.getRectSubPix(gray, (side, side), (x, y)).astype(np.float32)
        patch = cv2.resize(crop, (PATCH_SIZE, PATCH_SIZE), interpolation=cv2.INTER_CUBIC)
        fine, coarse = (cv2.GaussianBlur(patch, (0, 0), radius) for radius in (NOISE_RADIUS, STROKE_RADIUS))
        shares.append(np.std(fine - coarse) / (np.std(fine) + 1))
    return float(np.percentile(shares, SHARPNESS_PERCENTILE))


def sharpen_page(gray: Raster, sharpness: float) -> Raster:
    """`gray` is at the scale of GLYPH_HEIGHT. Crisp text is returned unchanged."""
    amount = float(np.interp(sharpness, SHARPNESS_RANGE, AMOUNT_RANGE))
    if not amount:
        return gray
    fine, coarse = (cv2.GaussianBlur(gray, (0, 0), radius) for radius in (NOISE_RADIUS, STROKE_RADIUS))
    return cv2.addWeighted(fine, 1 + amount, coarse, -amount, 0)
