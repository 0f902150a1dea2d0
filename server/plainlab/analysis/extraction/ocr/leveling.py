"""Measures how far page curl, folds and perspective move each row from the horizontal.

The page is cut into narrow vertical strips. Baselines and rules are found in each strip and linked to those of the
strips to the right. A smooth field of vertical offsets is then fitted so that linked points come out level. Links
start between adjacent strips and grow across the gaps between columns as the fit improves.
"""

import cv2
import numpy as np

from plainlab.analysis.extraction.ocr.raster import GLYPH_HEIGHT, Raster, Vector, apply_dilation

STRIP_WIDTH = 2 * GLYPH_HEIGHT
MIN_EDGE_STRENGTH = 4.0
MIN_LINK_COUNT = 20
KNOT_SPACING = 10 * GLYPH_HEIGHT
MAX_KNOT_COUNTS = (12, 24)
# The longest link in strips and its tolerance in glyph heights, for each round of fitting.
LINK_ROUNDS = ((1, 0.4), (2, 0.3), (5, 0.45), (10, 0.55), (20, 0.6), (40, 0.6))
RESIDUAL_SCALE = 0.1 * GLYPH_HEIGHT
REWEIGHT_COUNT = 3
CURVATURE_PENALTY = 0.02
SLOPE_CHANGE_PENALTY = 0.03


class OffsetField:
    """A cubic B-spline surface over the page."""

    def __init__(self, width: int, height: int) -> None:
        self.width, self.height = width, height
        self.column_count = min(MAX_KNOT_COUNTS[0], width // KNOT_SPACING + 4)
        self.row_count = min(MAX_KNOT_COUNTS[1], height // KNOT_SPACING + 4)
        self.coefficients = np.zeros(self.row_count * self.column_count)

    def build_design_matrix(self, xs: Vector, ys: Vector) -> Vector:
        row_basis = build_spline_basis(ys / self.height, self.row_count)
        column_basis = build_spline_basis(xs / self.width, self.column_count)
        return (row_basis[:, :, None] * column_basis[:, None, :]).reshape(len(xs), -1)

    def build_penalty_matrix(self) -> Vector:
        """Penalise bends along a row and slope changes between rows, and pin the mean offset of each row to 0."""
        rows, columns = np.eye(self.row_count), np.eye(self.column_count)
        terms = (
            (CURVATURE_PENALTY, np.kron(rows, np.diff(columns, 2, axis=0))),
            (SLOPE_CHANGE_PENALTY, np.kron(np.diff(rows, axis=0), np.diff(columns, axis=0))),
            (1e-5, np.kron(rows, columns)),
            (1, np.kron(rows, np.ones((1, self.column_count)))),
        )
        return np.sum([weight * term.T @ term for weight, term in terms], axis=0)

    def evaluate_grid(self, xs: Vector, ys: Vector) -> Vector:
        grid = self.coefficients.reshape(self.row_count, self.column_count)
        row_basis = build_spline_basis(ys / self.height, self.row_count)
        return np.asarray(row_basis @ grid @ build_spline_basis(xs / self.width, self.column_count).T)


def build_spline_basis(positions: Vector, knot_count: int) -> Vector:
    distances = np.abs(np.clip(positions, 0, 1)[:, None] * (knot_count - 3) + 1 - np.arange(knot_count))
    return np.asarray((np.maximum(2 - distances, 0) ** 3 - 4 * np.maximum(1 - distances, 0) ** 3) / 6)


def find_baseline_points(ink: Raster) -> tuple[Vector, Vector]:
    """Return the strip index and the y of each point where ink above turns into paper below."""
    strip_count = max(1, ink.shape[1] // STRIP_WIDTH)
    strip_pixels = ink[:, : strip_count * STRIP_WIDTH].reshape(ink.shape[0] * strip_count, -1)
    profiles = cv2.reduce(strip_pixels, 1, cv2.REDUCE_AVG, dtype=cv2.CV_32F).reshape(-1, strip_count)
    smooth = cv2.GaussianBlur(profiles, (1, 0), sigmaX=0, sigmaY=0.14 * GLYPH_HEIGHT)
    edges = -np.gradient(smooth, axis=0)
    is_peak = (edges >= MIN_EDGE_STRENGTH) & (edges == apply_dilation(edges, 1, 1.5 * GLYPH_HEIGHT))
    strips, ys = np.nonzero(is_peak.T)
    return strips, ys.astype(float)


def link_points(strips: Vector, levels: Vector, max_strip_distance: int, tolerance: float) -> tuple[Vector, Vector]:
    """Link each point to the nearest point on its right whose level is within tolerance."""
    # One sorted key per point makes "the nearest level in strip n" a binary search.
    stride = 4 * (np.ptp(levels) + tolerance)
    order = np.argsort(strips * stride + levels)
    keys = (strips * stride + levels)[order]
    targets = np.full(len(keys), -1)
    for distance in range(max_strip_distance, 0, -1):
        queries = keys + distance * stride
        after = np.clip(np.searchsorted(keys, queries), 1, len(keys) - 1)
        nearest = np.where(queries - keys[after - 1] < keys[after] - queries, after - 1, after)
        targets = np.where(np.abs(keys[nearest] - queries) <= tolerance, nearest, targets)
    return order[targets >= 0], order[targets[targets >= 0]]


def fit_row_offsets(ink: Raster) -> OffsetField:
    """Return the field that, subtracted from y, gives all points of one row the same value."""
    field = OffsetField(ink.shape[1], ink.shape[0])
    strips, ys = find_baseline_points(ink)
    if len(ys) < MIN_LINK_COUNT:
        return field
    design = field.build_design_matrix((strips + 0.5) * STRIP_WIDTH, ys)
    penalty = field.build_penalty_matrix()
    for max_strip_distance, tolerance in LINK_ROUNDS:
        levels = ys - design @ field.coefficients
        sources, targets = link_points(strips, levels, max_strip_distance, tolerance * GLYPH_HEIGHT)
        differences, rises = design[targets] - design[sources], ys[targets] - ys[sources]
        for _ in range(REWEIGHT_COUNT):
            residuals = rises - differences @ field.coefficients
            weighted = differences.T / (1 + (residuals / RESIDUAL_SCALE) ** 2)
            field.coefficients = np.linalg.solve(weighted @ differences + penalty, weighted @ rises)
    return field


def invert_offsets(field: OffsetField, xs: Vector, ys: Vector) -> Vector:
    """Return the offsets on a grid, indexed by the levelled y as remapping needs. The field takes the source y."""
    return np.column_stack([np.interp(ys, ys - column, column) for column in field.evaluate_grid(xs, ys).T])
