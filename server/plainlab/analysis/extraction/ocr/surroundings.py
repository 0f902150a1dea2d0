"""Smooths the wood, cloth or carpet around the paper, whose grain would be taken for text."""

import cv2
import numpy as np

from plainlab.analysis.extraction.ocr.raster import (
    Raster,
    apply_closing,
    apply_dilation,
    apply_opening,
    find_components,
    reduce_raster,
)

ANALYSIS_PIXELS = 600_000
# In pixels of the reduced image.
GRAIN_WINDOW = 11
MIN_BLANK_LENGTH = 21
DENSITY_WINDOW = 21
MIN_REGION_LENGTH = 60
# In grey levels.
MAX_BLANK_DETAIL = 4
# Text has blank stretches between its lines and cells. Texture has almost none.
MIN_BLANK_SHARE = 0.15
# Relative to the lit part of the paper.
MAX_BRIGHTNESS = 0.92


def smooth_surroundings(gray: Raster) -> Raster:
    small, _ = reduce_raster(gray, ANALYSIS_PIXELS)
    texture = find_texture(cv2.GaussianBlur(small, (0, 0), 0.7))
    if not texture.any():
        return gray
    size = gray.shape[::-1]
    smooth = cv2.resize(cv2.medianBlur(small, DENSITY_WINDOW), size)
    return np.where(cv2.resize(texture, size, interpolation=cv2.INTER_NEAREST) > 0, smooth, gray)


def find_texture(small: Raster) -> Raster:
    """Return a mask of the regions that reach the image's border, have no blank stretch and are darker than paper."""
    envelope = apply_closing(small, GRAIN_WINDOW, GRAIN_WINDOW)
    details = cv2.subtract(envelope, small)
    blank = cv2.compare(
        details, np.maximum(apply_dilation(details, DENSITY_WINDOW, DENSITY_WINDOW) // 6, MAX_BLANK_DETAIL), cv2.CMP_LE
    )
    # The text may run in either direction.
    gaps = cv2.bitwise_or(apply_opening(blank, MIN_BLANK_LENGTH, 5), apply_opening(blank, 5, MIN_BLANK_LENGTH))
    is_dense = cv2.blur(gaps, (DENSITY_WINDOW, DENSITY_WINDOW)) < 255 * MIN_BLANK_SHARE
    # Paper stays smooth once its text is closed over, however dense the text is.
    roughness = cv2.blur(
        cv2.morphologyEx(envelope, cv2.MORPH_GRADIENT, np.ones((5, 5), np.uint8)), (DENSITY_WINDOW, DENSITY_WINDOW)
    )
    is_dark = envelope < MAX_BRIGHTNESS * np.percentile(envelope, 90)
    regions = find_components(apply_opening((is_dense & is_dark & (roughness >= 2)).astype(np.uint8), 5, 5))
    rights, bottoms = regions.lefts + regions.widths, regions.tops + regions.heights
    border_distances = np.min([regions.lefts, regions.tops, small.shape[1] - rights, small.shape[0] - bottoms], axis=0)
    is_texture = (border_distances == 0) & (np.maximum(regions.widths, regions.heights) >= MIN_REGION_LENGTH)
    texture = apply_closing(regions.build_mask(is_texture), 2 * DENSITY_WINDOW, 2 * DENSITY_WINDOW)
    return apply_dilation(texture, DENSITY_WINDOW, DENSITY_WINDOW)
