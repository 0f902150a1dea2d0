"""Array types and the morphology that the stages share."""

import math
from dataclasses import dataclass
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

# One 8-bit channel. In a grey image 255 is white; in an ink map or a mask 255 is ink.
type Raster = NDArray[Any]
type Vector = NDArray[Any]

# Rectification scales each page so that its digits and capitals are this many pixels high.
GLYPH_HEIGHT = 22
# In units of the text's height.
SHARPENING_RADIUS = 0.11
# A reduced raster has at least this share of the pixels that it may have.
MIN_REDUCED_SHARE = 0.7


@dataclass(frozen=True, slots=True)
class Components:
    """The connected components of a mask. Index 0 is the background, with a size of zero."""

    labels: Raster
    lefts: Vector
    tops: Vector
    widths: Vector
    heights: Vector
    areas: Vector
    # The flat index and the label of each foreground pixel. Ink covers little of a page, so this is the fast way in.
    pixel_indexes: Vector
    pixel_labels: Vector

    def build_mask(self, is_selected: Vector) -> Raster:
        mask = np.zeros(self.labels.size, np.uint8)
        mask[self.pixel_indexes[is_selected[self.pixel_labels]]] = 255
        return mask.reshape(self.labels.shape)


def find_components(mask: Raster) -> Components:
    """Like cv2.connectedComponentsWithStats, which takes several times as long because it visits the background."""
    count, labels = cv2.connectedComponents(mask, connectivity=8)
    pixel_indexes = np.flatnonzero(mask > 0)
    pixel_labels = labels.ravel()[pixel_indexes].astype(np.intp)
    ys, xs = np.divmod(pixel_indexes, mask.shape[1])
    (lefts, widths), (tops, heights) = (measure_extents(values, pixel_labels, count) for values in (xs, ys))
    areas = np.bincount(pixel_labels, minlength=count)
    return Components(labels, lefts, tops, widths, heights, areas, pixel_indexes, pixel_labels)


def measure_extents(coordinates: Vector, labels: Vector, label_count: int) -> tuple[Vector, Vector]:
    """Return each label's lowest coordinate and its length along the axis. Both are 0 for an absent label."""
    ends = np.zeros(label_count, np.intp)
    np.maximum.at(ends, labels, coordinates + 1)
    starts = ends.copy()
    np.minimum.at(starts, labels, coordinates)
    return starts, ends - starts


def build_kernel(width: float, height: float) -> Raster:
    """Return a rectangle with odd sides, since an even side shifts the result by a pixel."""
    return np.ones((int(height) | 1, int(width) | 1), np.uint8)


def apply_closing(raster: Raster, width: float, height: float) -> Raster:
    return cv2.morphologyEx(raster, cv2.MORPH_CLOSE, build_kernel(width, height))


def apply_opening(raster: Raster, width: float, height: float) -> Raster:
    return cv2.morphologyEx(raster, cv2.MORPH_OPEN, build_kernel(width, height))


def apply_dilation(raster: Raster, width: float, height: float) -> Raster:
    return cv2.dilate(raster, build_kernel(width, height))


def apply_threshold(raster: Raster, level: float = 127) -> Raster:
    return cv2.threshold(raster, level, 255, cv2.THRESH_BINARY)[1]


def resize_raster(raster: Raster, scale_x: float, scale_y: float | None = None) -> Raster:
    scale_y = scale_y or scale_x
    size = max(1, round(raster.shape[1] * scale_x)), max(1, round(raster.shape[0] * scale_y))
    return cv2.resize(raster, size, interpolation=cv2.INTER_AREA if scale_x < 1 else cv2.INTER_CUBIC)


def reduce_raster(raster: Raster, max_pixels: int) -> tuple[Raster, float]:
    """Return the raster with at most max_pixels, and the scale that was applied."""
    scale = 1.0
    # OpenCV halves an image many times faster than it averages by any other factor.
    while raster.size / 4 >= MIN_REDUCED_SHARE * max_pixels and min(raster.shape) >= 2:
        raster, scale = halve_raster(raster), scale / 2
    final_scale = math.sqrt(max_pixels / raster.size)
    return (resize_raster(raster, final_scale), scale * final_scale) if final_scale < 1 else (raster, scale)


def halve_raster(raster: Raster) -> Raster:
    height, width = raster.shape
    return resize_raster(raster[: max(1, height - height % 2), : max(1, width - width % 2)], 0.5)


def find_runs(is_set: Vector) -> list[tuple[int, int]]:
    """Return the start and the exclusive end of each run of true values."""
    padded = np.concatenate(([False], is_set, [False]))
    edges = np.flatnonzero(padded[1:] != padded[:-1]).tolist()
    return list(zip(edges[::2], edges[1::2], strict=True))


def compute_weighted_quantile(values: Vector, weights: Vector, quantile: float = 0.5) -> float:
    order = np.argsort(values)
    totals = np.cumsum(weights[order])
    return float(values[order[np.searchsorted(totals, quantile * totals[-1])]])


def sharpen_raster(raster: Raster, text_height: float, amount: float) -> Raster:
    blurred = cv2.GaussianBlur(raster, (0, 0), SHARPENING_RADIUS * text_height)
    return cv2.addWeighted(raster, 1 + amount, blurred, -amount, 0)
