"""Cuts the ink of a level page into cells: stretches of one text line between wide gaps."""

from collections.abc import Iterator
from dataclasses import dataclass

import cv2
import numpy as np

from plainlab.analysis.extraction.ocr.raster import (
    GLYPH_HEIGHT,
    Components,
    Raster,
    apply_closing,
    apply_dilation,
    apply_threshold,
    compute_weighted_quantile,
    find_components,
    find_runs,
)
from plainlab.analysis.extraction.page import Box

# In glyph heights.
MAX_WORD_GAP = 1.3
MIN_TEXT_HEIGHT = 0.45
MAX_TEXT_HEIGHT = 5
MIN_SPLIT_HEIGHT = 1.7
MAX_DASH_GAP = 5
# Between two touching lines the ink per pixel row falls below this share of its level within the lines.
MAX_VALLEY_SHARE = 0.25
FAINT_INK_LEVEL = 100
X_HEIGHT = 0.72
# Pixels of left and right stroke edges per pixel of line length. Text has 2 to 4.
MIN_EDGE_DENSITY = 0.7


@dataclass(frozen=True, slots=True)
class Cell:
    # The ink of this cell alone, with a margin, and the page position of its top left pixel.
    ink: Raster
    left: int
    top: int
    # From the first to the last glyph, and from the top of the tall glyphs to the baseline, in page pixels.
    box: Box


def find_cells(ink: Raster) -> list[Cell]:
    mask = apply_threshold(ink, FAINT_INK_LEVEL)
    glyphs = find_components(mask)
    is_tall = glyphs.heights >= MIN_TEXT_HEIGHT * GLYPH_HEIGHT
    is_text = (glyphs.heights <= MAX_TEXT_HEIGHT * GLYPH_HEIGHT) & (glyphs.areas >= 6)
    tall_mask = glyphs.build_mask(is_tall & is_text)
    # Dashes and decimal separators bridge gaps too, but only at the height of the glyphs beside them.
    marks = glyphs.build_mask(~is_tall & is_text) & apply_dilation(tall_mask, 2 * MAX_WORD_GAP * GLYPH_HEIGHT, 1)
    blobs = find_components(apply_closing(tall_mask | marks, MAX_WORD_GAP * GLYPH_HEIGHT, 1))
    cells = []
    for label in np.flatnonzero(blobs.heights >= MIN_TEXT_HEIGHT * GLYPH_HEIGHT):
        left, top = int(blobs.lefts[label]), int(blobs.tops[label])
        window = np.s_[top : top + blobs.heights[label], left : left + blobs.widths[label]]
        blob = np.where(blobs.labels[window] == label, mask[window], 0)
        for line_mask, line_left, line_top in split_lines(blob, left, top):
            if cell := cut_cell(ink, tall_mask, line_mask, line_left, line_top):
                cells.append(cell)
    cells += find_lone_dashes(ink, glyphs, cells)
    return sorted(cells, key=lambda cell: (cell.box.bottom, cell.box.left))


def find_lone_dashes(ink: Raster, glyphs: Components, cells: list[Cell]) -> list[Cell]:
    """Return the dashes of ranges whose bounds are set so far apart that the dash belongs to neither."""
    is_dash = (glyphs.widths >= np.maximum(1.5 * glyphs.heights, 0.25 * GLYPH_HEIGHT)) & (
        glyphs.widths <= 1.3 * GLYPH_HEIGHT
    )
    dash_ys = np.array([cell.box.center_y + 0.1 * cell.box.height for cell in cells])
    tolerances = np.array([0.2 * cell.box.height for cell in cells])
    dashes = []
    for label in np.flatnonzero(is_dash & (glyphs.heights <= 0.3 * GLYPH_HEIGHT) & (glyphs.heights >= 2)):
        left, y = int(glyphs.lefts[label]), glyphs.tops[label] + glyphs.heights[label] / 2
        right, reach = left + int(glyphs.widths[label]), MAX_DASH_GAP * GLYPH_HEIGHT
        boxes = [cells[index].box for index in np.flatnonzero(np.abs(dash_ys - y) < tolerances)]
        before = [box for box in boxes if 0 < left - box.right < reach]
        is_inside = any(box.left <= left <= box.right for box in boxes)
        if before and not is_inside and any(0 < box.left - right < reach for box in boxes):
            top, bottom = max(0, round(before[0].top)), round(before[0].bottom)
            dashes.append(Cell(ink[top:bottom, left - 1 : right + 1], left - 1, top, Box(left, top, right, bottom)))
    return dashes


def split_lines(mask: Raster, left: int, top: int) -> Iterator[tuple[Raster, int, int]]:
    """Yield the single lines of a blob in which descenders or specks join several."""
    valley = find_valley(mask)
    if valley is None:
        yield mask, left, top
        return
    for part, part_top in ((mask[:valley], top), (mask[valley:], top + valley)):
        columns = apply_closing(part.max(axis=0, keepdims=True), MAX_WORD_GAP * GLYPH_HEIGHT, 1)[0]
        for start, end in find_runs(columns > 0):
            x, y, width, height = cv2.boundingRect(part[:, start:end])
            if height >= MIN_TEXT_HEIGHT * GLYPH_HEIGHT:
                yield from split_lines(
                    part[y : y + height, start + x : start + x + width], left + start + x, part_top + y
                )


def find_valley(mask: Raster) -> int | None:
    if mask.shape[0] < MIN_SPLIT_HEIGHT * GLYPH_HEIGHT:
        return None
    profile = np.count_nonzero(mask, axis=1).astype(float)
    peaks = np.minimum(np.maximum.accumulate(profile), np.maximum.accumulate(profile[::-1])[::-1])
    shares = (profile + 1) / (peaks + 1)
    valley = int(np.argmin(shares))
    return valley if shares[valley] <= MAX_VALLEY_SHARE else None


def is_streak(mask: Raster) -> bool:
    """Tell a paper edge, a fold or a gauge from text, whose strokes cross the line at short intervals."""
    height, width = mask.shape
    edge_count = np.count_nonzero(np.diff(mask, axis=1))
    return bool(width > 2.5 * height and edge_count < MIN_EDGE_DENSITY * width)


def cut_cell(ink: Raster, tall_mask: Raster, line_mask: Raster, left: int, top: int) -> Cell | None:
    glyphs = find_components(line_mask)
    is_tall = glyphs.heights >= max(MIN_TEXT_HEIGHT * GLYPH_HEIGHT, 0.45 * glyphs.heights.max())
    if not is_tall.any() or is_streak(line_mask):
        return None
    tops, bottoms = glyphs.tops[is_tall], (glyphs.tops + glyphs.heights)[is_tall]
    # The upper ring of "%" and exponents end above the baseline; descenders and brackets end below it.
    is_low = bottoms >= tops.min() + 0.62 * (bottoms.max() - tops.min())
    baseline = top + compute_weighted_quantile(bottoms[is_low], glyphs.areas[is_tall][is_low], 0.42)
    text_height = max(baseline - top - float(tops.min()), MIN_TEXT_HEIGHT * GLYPH_HEIGHT)
    # A word such as "normal" or "мин" may have no tall letter to measure.
    cap_line = baseline - max(text_height, min(0.9 * GLYPH_HEIGHT, text_height / X_HEIGHT))
    height, width = line_mask.shape
    margin = round(0.35 * (baseline - cap_line))
    crop_left, crop_top = max(0, left - margin), max(0, min(top, round(cap_line) - margin))
    window = np.s_[crop_top : max(top + height, round(baseline) + margin), crop_left : left + width + margin]
    own_mask = np.zeros_like(ink[window])
    own_mask[top - crop_top :, left - crop_left :][:height, :width] = line_mask
    foreign_mask = apply_dilation(cv2.subtract(tall_mask[window], own_mask), 5, 5)
    cell_ink = cv2.subtract(ink[window], cv2.subtract(foreign_mask, apply_dilation(own_mask, 3, 3)))
    return Cell(cell_ink, crop_left, crop_top, Box(left, cap_line, left + width, baseline))
