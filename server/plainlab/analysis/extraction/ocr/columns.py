"""Measures how far perspective leans the columns, for when no paper outline says by how much."""

import numpy as np

from plainlab.analysis.extraction.ocr.raster import (
    GLYPH_HEIGHT,
    Raster,
    Vector,
    apply_closing,
    apply_threshold,
    find_components,
)

MAX_LEAN = 0.2
LEAN_STEP = 0.008
BIN_WIDTH = 0.4 * GLYPH_HEIGHT
MIN_CELL_COUNT = 12
MIN_ALIGNMENT_GAIN = 1.15
# Decides for parallel columns where one side of the page has too few cells to show its lean.
LEAN_CHANGE_PENALTY = 0.3


def measure_leans(half_ink: Raster) -> tuple[float, float]:
    """Return dx/dy of a column at the left and at the right border. `half_ink` has level rows and half the scale."""
    marks = find_components(apply_threshold(half_ink))
    # Without its rules and specks, which would join the cells of a table into one shape.
    is_letter = (marks.heights > 0.2 * GLYPH_HEIGHT) & (marks.heights < GLYPH_HEIGHT)
    cells = find_components(apply_closing(marks.build_mask(is_letter), 0.7 * GLYPH_HEIGHT, 1))
    is_text = (cells.heights > 0.3 * GLYPH_HEIGHT) & (cells.heights < GLYPH_HEIGHT) & (cells.widths > cells.heights)
    if is_text.sum() < MIN_CELL_COUNT:
        return 0, 0
    half_height, half_width = half_ink.shape
    lefts, widths = 2.0 * cells.lefts[is_text], 2.0 * cells.widths[is_text]
    edges = np.stack([lefts, lefts + widths / 2, lefts + widths])
    return find_leans(edges, 2.0 * cells.tops[is_text] - half_height, 2 * half_width)


def find_leans(edges: Vector, rises: Vector, width: int) -> tuple[float, float]:
    candidates = np.arange(-MAX_LEAN, MAX_LEAN + LEAN_STEP / 2, LEAN_STEP)
    best_score, best_leans = MIN_ALIGNMENT_GAIN * score_alignments(edges, rises, np.zeros(1), width)[0], (0.0, 0.0)
    for left_lean in candidates:
        right_leans = candidates[np.abs(candidates - left_lean) * np.abs(rises).max() < width / 2]
        scores = score_alignments(edges - left_lean * rises, rises, right_leans - left_lean, width)
        scores = scores * (1 - LEAN_CHANGE_PENALTY * np.abs(right_leans - left_lean))
        if scores.max() > best_score:
            best_score, best_leans = scores.max(), (float(left_lean), float(right_leans[scores.argmax()]))
    return best_leans


def score_alignments(edges: Vector, rises: Vector, lean_changes: Vector, width: int) -> Vector:
    """Return how well the edges line up, for each change of the lean from the left to the right border."""
    xs = edges / (1 + lean_changes[:, None, None] * rises / width)
    bins = (xs / BIN_WIDTH).astype(int)
    bins -= bins.min()
    # Left edges, centres and right edges have a histogram each, and adjacent bins are counted together.
    bin_count, histogram_count = bins.max() + 2, len(lean_changes) * len(edges)
    keys = bins.reshape(histogram_count, -1) + bin_count * np.arange(histogram_count)[:, None]
    counts = np.bincount(keys.ravel(), minlength=bin_count * histogram_count).reshape(len(lean_changes), -1)
    return np.asarray(np.sum((counts[:, 1:] + counts[:, :-1]) ** 2, axis=1))
