import cv2
import numpy as np
import pytest

from plainlab.analysis.extraction.ocr.raster import apply_threshold, find_components, reduce_raster
from tests.support.pages import draw_table


def test_components_have_the_statistics_of_opencv():
    mask = apply_threshold(255 - draw_table())
    parts = find_components(mask)
    statistics = np.column_stack([parts.lefts, parts.tops, parts.widths, parts.heights, parts.areas])
    assert np.array_equal(statistics[1:], cv2.connectedComponentsWithStats(mask)[2][1:])


@pytest.mark.parametrize("max_pixels", [3_000, 40_000, 150_000, 10_000_000])
def test_reduced_raster_has_the_returned_scale(max_pixels):
    small, scale = reduce_raster(np.zeros((601, 803), np.uint8), max_pixels)
    assert small.shape == pytest.approx((601 * scale, 803 * scale), abs=1)
