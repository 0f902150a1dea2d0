"""Makes columns vertical when perspective leans them and no paper outline says by how much."""

import itertools

import cv2
import numpy as np

from plainlab.analysis.extraction.ocr.raster import (
    GLYPH_HEIGHT,
    Raster,
    Vector,
    apply_closing,
    apply_threshold,
    find_components,
    resize_raster,
)

MAX_LEAN = 0.2
LEAN_STEP = 0.008
BIN_WIDTH = 0.4 * GLYPH_HEIGHT
MIN_CELL_COUNT = 12
MIN_ALIGNMENT_GAIN = 1.15


def straighten_columns(gray: Raster, ink: Raster) -> Raster:
    """Shift each pixel row sideways so that the edges of the text line up. Rows keep their height and stay level."""
    cells = find_components(apply_closing(apply_threshold(resize_raster(ink, 0.5)), 0.7 * GLYPH_HEIGHT, 1))
    is_text = (cells.heights > 0.3 * GLYPH_HEIGHT) & (cells.heights < GLYPH_HEIGHT) & (cells.widths > cells.heights)
    if is_text.sum() < MIN_CELL_COUNT:
        return gray
    height, width = gray.shape
    lefts, widths = 2.0 * cells.lefts[is_text], 2.0 * cells.widths[is_text]
    edges = np.stack([lefts, lefts + widths / 2, lefts + widths])
    left_lean, right_lean = find_leans(edges, 2.0 * cells.tops[is_text] - height / 2, width)
    if left_lean == right_lean == 0:
        return gray
    rises = np.arange(height, dtype=np.float32)[:, None] - height / 2
    # The canvas grows by what the leans move, so that no text leaves it.
    margin = round(max(abs(left_lean), abs(right_lean)) * height / 2)
    xs = np.arange(-margin, width + margin, dtype=np.float32)
    source_xs = xs + (left_lean + (right_lean - left_lean) * xs / width) * rises
    source_ys = np.broadcast_to(rises + height / 2, source_xs.shape).copy()
    return cv2.remap(gray, source_xs, source_ys, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)


def find_leans(edges: Vector, rises: Vector, width: int) -> tuple[float, float]:
    """Return dx/dy of a column at the left and at the right border of the page."""

    def score_alignment(leans: tuple[float, float]) -> float:
        xs = (edges - leans[0] * rises) / (1 + (leans[1] - leans[0]) * rises / width)
        bins = np.clip(xs / BIN_WIDTH, -width, width).astype(int)
        # Left edges, centres and right edges are counted apart, and adjacent bins together.
        counts = np.bincount((bins - bins.min() + (np.ptp(bins) + 2) * np.arange(3)[:, None]).ravel())
        return float(np.sum((counts[1:] + counts[:-1]) ** 2))

    candidates = np.arange(-MAX_LEAN, MAX_LEAN + LEAN_STEP / 2, LEAN_STEP).tolist()
    plausible = [
        (left, right)
        for left, right in itertools.product(candidates, repeat=2)
        if abs(right - left) * np.abs(rises).max() < width / 2
    ]
    best_leans = max(plausible, key=score_alignment)
    return best_leans if score_alignment(best_leans) >= MIN_ALIGNMENT_GAIN * score_alignment((0, 0)) else (0, 0)
