"""Turns a photo or a scan into a flat page with level rows and glyphs of a known height."""

import math

import cv2
import numpy as np

from plainlab.analysis.extraction.ocr.columns import straighten_columns
from plainlab.analysis.extraction.ocr.ink import extract_ink
from plainlab.analysis.extraction.ocr.leveling import fit_row_offsets, level_rows
from plainlab.analysis.extraction.ocr.paper import find_paper_corners, warp_to_paper
from plainlab.analysis.extraction.ocr.raster import GLYPH_HEIGHT, Raster, Vector, apply_closing, resize_raster
from plainlab.analysis.extraction.ocr.text_metrics import TextMetrics, measure_text

MAX_PAGE_PIXELS = 20_000_000
# OpenCV's remap addresses pixels with 16 bits.
MAX_PAGE_SIDE = 30_000
# In glyph heights.
TEXT_MARGIN = 25
GLYPH_MARGIN = 3
BORDER = 1
MIN_ROW_OFFSET = 0.2


def deskew_page(gray: Raster, metrics: TextMetrics) -> Raster:
    """Return the part of the image that holds text, with horizontal lines and at the scale of GLYPH_HEIGHT."""
    corners = find_paper_corners(gray, metrics.word_centers)
    if corners is not None:
        paper = warp_to_paper(gray, corners)
        if paper_metrics := measure_text(paper):
            gray, metrics = paper, paper_metrics
    rotation = cv2.getRotationMatrix2D((0, 0), metrics.angle_degrees, 1)[:, :2]
    height, width = gray.shape
    image_corners = np.array([(0, 0), (width, 0), (width, height), (0, height)]) @ rotation.T
    text_start, text_end = find_text_bounds(metrics, rotation)
    border = BORDER * metrics.glyph_height
    origin = np.maximum(text_start, image_corners.min(axis=0) - border)
    size = np.minimum(text_end, image_corners.max(axis=0) + border) - origin
    scale = min(
        GLYPH_HEIGHT / metrics.glyph_height, math.sqrt(MAX_PAGE_PIXELS / size.prod()), MAX_PAGE_SIDE / size.max()
    )
    # warpAffine does not average, so a reduction is done first.
    reduction = min(scale, 1)
    matrix = np.column_stack([rotation * scale / reduction, -origin * scale])
    return cv2.warpAffine(
        clear_frame(resize_raster(gray, reduction)),
        matrix,
        np.ceil(size * scale).astype(int).tolist(),
        flags=cv2.INTER_CUBIC,
        borderMode=cv2.BORDER_REPLICATE,
    )


def find_text_bounds(metrics: TextMetrics, rotation: Vector) -> tuple[Vector, Vector]:
    """Return the top left and bottom right corner, after `rotation`, of the words and of any glyphs beside them."""
    words, glyphs = metrics.word_centers @ rotation.T, metrics.glyph_centers @ rotation.T
    word_margin, glyph_margin = TEXT_MARGIN * metrics.glyph_height, GLYPH_MARGIN * metrics.glyph_height
    is_beside_words = np.abs(glyphs[:, 1] - glyphs[:, 1].clip(words[:, 1].min(), words[:, 1].max())) <= glyph_margin
    glyphs = glyphs[is_beside_words]
    return (
        np.vstack([words - word_margin, glyphs - glyph_margin]).min(axis=0),
        np.vstack([words + word_margin, glyphs + glyph_margin]).max(axis=0),
    )


def clear_frame(gray: Raster) -> Raster:
    """Add a frame without ink, so that extending the image outwards draws neither streaks nor a new edge."""
    framed = cv2.copyMakeBorder(gray, 1, 1, 1, 1, cv2.BORDER_REPLICATE)
    for edge in (np.s_[:1], np.s_[-1:], np.s_[:, :1], np.s_[:, -1:]):
        framed[edge] = apply_closing(framed[edge], 3 * GLYPH_HEIGHT, 3 * GLYPH_HEIGHT)
    return framed


def dewarp_page(gray: Raster) -> Raster:
    ink = extract_ink(gray)
    field = fit_row_offsets(ink)
    if np.abs(field.coefficients).max() >= MIN_ROW_OFFSET * GLYPH_HEIGHT:
        gray, ink = level_rows(gray, field), level_rows(ink, field)
    return straighten_columns(gray, ink)
