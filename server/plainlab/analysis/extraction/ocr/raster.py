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


@dataclass(frozen=True, slots=True)
class Components:
    """The connected components of a mask. Index 0 is the background, with a size of zero."""

    labels: Raster
    lefts: Vector
    tops: Vector
    widths: Vector
    heights: Vector
    areas: Vector

    def build_mask(self, is_selected: Vector) -> Raster:
        levels = np.where(is_selected & (self.areas > 0), 255, 0).astype(np.uint8)
        return levels.take(self.labels)


def find_components(mask: Raster) -> Components:
    _, labels, stats, _ = cv2.connectedComponentsWithStats(mask, connectivity=8)
    stats[0] = 0
    return Components(labels, *stats.T)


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
    scale = min(1, math.sqrt(max_pixels / raster.size))
    return resize_raster(raster, scale), scale


def find_runs(is_set: Vector) -> list[tuple[int, int]]:
    """Return the start and the exclusive end of each run of true values."""
    edges = np.flatnonzero(np.diff(is_set.astype(np.int8), prepend=0, append=0)).tolist()
    return list(zip(edges[::2], edges[1::2], strict=True))


def compute_weighted_quantile(values: Vector, weights: Vector, quantile: float = 0.5) -> float:
    return float(np.quantile(values, quantile, weights=weights, method="inverted_cdf"))


def sharpen_raster(raster: Raster, text_height: float, amount: float) -> Raster:
    blurred = cv2.GaussianBlur(raster, (0, 0), SHARPENING_RADIUS * text_height)
    return cv2.addWeighted(raster, 1 + amount, blurred, -amount, 0)
