"""Finds the outline of a sheet of paper that lies on a darker surface."""

import cv2
import numpy as np

from plainlab.analysis.extraction.ocr.raster import Raster, Vector, apply_closing, apply_opening, reduce_raster

OUTLINE_PIXELS = 200_000
MIN_AREA_SHARE = 0.12
MIN_OUTLINE_FIT = 0.93
MIN_INSIDE_WORD_SHARE = 0.9
BORDER_PIXELS = 2
EDGE_SHARE = 0.008


def find_paper_corners(gray: Raster, word_centers: Vector) -> Vector | None:
    """Return the four corners clockwise from the top left, or None unless all four are in the image."""
    small, scale = reduce_raster(gray, OUTLINE_PIXELS)
    smooth = cv2.medianBlur(apply_closing(small, 7, 7), 5)
    otsu_level, _ = cv2.threshold(smooth, 0, 255, cv2.THRESH_OTSU)
    # The lower levels keep a part of the paper that lies in shadow.
    for level in (0.7 * otsu_level, 0.85 * otsu_level, otsu_level):
        corners = fit_quadrilateral(apply_opening((smooth > level).astype(np.uint8), 7, 7))
        if corners is not None and has_words_inside(corners / scale, word_centers):
            return corners / scale
    return None


def fit_quadrilateral(mask: Raster) -> Vector | None:
    contours = cv2.findContours(mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)[0]
    if not contours:
        return None
    outline = max(contours, key=cv2.contourArea)
    hull = cv2.convexHull(outline)
    corners = cv2.approxPolyDP(hull, 0.02 * cv2.arcLength(hull, closed=True), closed=True).reshape(-1, 2)
    areas = cv2.contourArea(outline), cv2.contourArea(corners)
    if len(corners) != 4 or min(areas) < max(MIN_AREA_SHARE * mask.size, MIN_OUTLINE_FIT * max(areas)):
        return None
    if corners.min() < BORDER_PIXELS or (corners >= np.array(mask.shape[::-1]) - BORDER_PIXELS).any():
        return None
    offsets = corners - corners.mean(axis=0)
    return corners[np.argsort(np.arctan2(offsets[:, 1], offsets[:, 0]))].astype(np.float32)


def has_words_inside(corners: Vector, word_centers: Vector) -> bool:
    is_inside = [cv2.pointPolygonTest(corners, (x, y), measureDist=False) > 0 for x, y in word_centers.tolist()]
    return bool(np.mean(is_inside) >= MIN_INSIDE_WORD_SHARE)


def warp_to_paper(gray: Raster, corners: Vector, interpolation: int) -> Raster:
    """Return the paper as seen from straight above, less its very edge, where slivers of the desk would show."""
    top, right, bottom, left = np.linalg.norm(np.roll(corners, -1, axis=0) - corners, axis=1)
    width, height = max(top, bottom), max(left, right)
    margin = -EDGE_SHARE * min(width, height)
    target = np.array([(0, 0), (width, 0), (width, height), (0, height)], np.float32) + margin
    matrix = cv2.getPerspectiveTransform(corners, target)
    size = round(width + 2 * margin), round(height + 2 * margin)
    return cv2.warpPerspective(gray, matrix, size, flags=interpolation, borderMode=cv2.BORDER_REPLICATE)
