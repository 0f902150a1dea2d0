"""Turns a photo or a scan into a flat page with level rows and glyphs of a known height."""

import math

import cv2
import numpy as np

from plainlab.analysis.extraction.ocr.columns import measure_leans
from plainlab.analysis.extraction.ocr.ink import extract_ink
from plainlab.analysis.extraction.ocr.leveling import OffsetField, fit_row_offsets, invert_offsets
from plainlab.analysis.extraction.ocr.paper import find_paper_corners, warp_to_paper
from plainlab.analysis.extraction.ocr.raster import (
    GLYPH_HEIGHT,
    Raster,
    Vector,
    apply_closing,
    halve_raster,
    resize_raster,
)
from plainlab.analysis.extraction.ocr.text_metrics import TextMetrics, measure_text

MAX_PAGE_PIXELS = 20_000_000
# OpenCV's remap addresses pixels with 16 bits.
MAX_PAGE_SIDE = 30_000
# In glyph heights.
TEXT_MARGINS = np.array((14, 9))
GLYPH_MARGIN = 3
BORDER = 1
MIN_ROW_OFFSET = 0.2
# In pixels. The warp is computed on a grid of this pitch and interpolated.
GRID_STEP = 12
MIN_BILINEAR_GLYPH_HEIGHT = 18
MAX_SPREAD_GROWTH_DEGREES = 0.4


def deskew_page(gray: Raster, metrics: TextMetrics) -> Raster:
    """Return the part of the image that holds text, with horizontal lines and at the scale of GLYPH_HEIGHT."""
    corners = find_paper_corners(gray, metrics.word_centers)
    if corners is not None:
        # Bicubic interpolation is several times slower, and only small glyphs need it.
        interpolation = cv2.INTER_CUBIC if metrics.glyph_height < MIN_BILINEAR_GLYPH_HEIGHT else cv2.INTER_LINEAR
        paper = warp_to_paper(gray, corners, interpolation)
        paper_metrics = measure_text(paper)
        # An outline that follows a shadow's edge instead of the paper's makes the lines less parallel.
        if paper_metrics and paper_metrics.spread_degrees <= metrics.spread_degrees + MAX_SPREAD_GROWTH_DEGREES:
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
    return rotate_and_scale(gray, rotation, origin, size, scale)


def rotate_and_scale(gray: Raster, rotation: Vector, origin: Vector, size: Vector, scale: float) -> Raster:
    """Return the rectangle at `origin` of the rotated image. Scaling first lets the slow warp be a bilinear one."""
    corners = (origin + size * np.array([(0, 0), (1, 0), (1, 1), (0, 1)])) @ rotation
    left, top = np.maximum(corners.min(axis=0), 0).astype(int)
    right, bottom = np.ceil(corners.max(axis=0)).astype(int)
    scaled = clear_frame(resize_raster(gray[top:bottom, left:right], scale))
    matrix = np.column_stack([rotation, (rotation @ (left, top) - origin) * scale])
    return cv2.warpAffine(scaled, matrix, np.ceil(size * scale).astype(int).tolist(), borderMode=cv2.BORDER_REPLICATE)


def find_text_bounds(metrics: TextMetrics, rotation: Vector) -> tuple[Vector, Vector]:
    """Return the top left and bottom right corner, after `rotation`, of the words and of any glyphs beside them."""
    words, glyphs = metrics.word_centers @ rotation.T, metrics.glyph_centers @ rotation.T
    word_margin, glyph_margin = TEXT_MARGINS * metrics.glyph_height, GLYPH_MARGIN * metrics.glyph_height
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
    """Return the page with level rows and vertical columns. It is resampled once, since each time blurs it."""
    ink = extract_ink(gray)
    field = fit_row_offsets(ink)
    if np.abs(field.coefficients).max() < MIN_ROW_OFFSET * GLYPH_HEIGHT:
        field.coefficients[:] = 0
    leans = measure_leans(unwarp_raster(halve_raster(ink), field, (0, 0), scale=0.5))
    return unwarp_raster(gray, field, leans)


def unwarp_raster(raster: Raster, field: OffsetField, leans: tuple[float, float], scale: float = 1) -> Raster:
    """Undo the row offsets and the leans at the left and right border. `raster` shows the page at `scale`."""
    if not field.coefficients.any() and not any(leans):
        return raster
    # The canvas grows by what the leans move, so that no text leaves it.
    margin = round(max(map(abs, leans)) * field.height / 2)
    xs = np.arange(-margin, field.width + margin, GRID_STEP) + (GRID_STEP - 1) / 2
    ys = np.arange(0, field.height, GRID_STEP) + (GRID_STEP - 1) / 2
    source_xs = xs + (leans[0] + (leans[1] - leans[0]) * xs / field.width) * (ys[:, None] - field.height / 2)
    offsets = [np.interp(row_xs, xs, row) for row_xs, row in zip(source_xs, invert_offsets(field, xs, ys), strict=True)]
    maps = [
        cv2.resize((scale * grid).astype(np.float32), None, fx=scale * GRID_STEP, fy=scale * GRID_STEP)
        for grid in (source_xs, ys[:, None] + offsets)
    ]
    return cv2.remap(raster, maps[0], maps[1], cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)
