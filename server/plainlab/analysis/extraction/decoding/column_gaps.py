"""Shortens the blank space between a row's cells, so that the row is legible at a phone's width."""

import cv2
import numpy as np
from PIL import Image

# In grey levels. Faint print exceeds it; paper grain and a shadow's gradient do not.
MIN_INK_CONTRAST = 12
BLUR_SIZE = (3, 3)
EDGE_DISTANCE = 3


def narrow_column_gaps(image: Image.Image, max_gap_width: int) -> Image.Image:
    """Remove the pixel columns that are further than half of `max_gap_width` from any ink."""
    if image.width <= EDGE_DISTANCE:
        return image
    grey = cv2.blur(np.asarray(image.convert("L")), BLUR_SIZE).astype(np.int16)
    # A horizontal difference ignores table rules, which would otherwise fill every gap.
    contrast = np.abs(grey[:, EDGE_DISTANCE:] - grey[:, :-EDGE_DISTANCE]).max(axis=0)
    has_ink = np.pad(contrast >= MIN_INK_CONTRAST, (1, EDGE_DISTANCE - 1))
    if not has_ink.any():
        return image
    window = np.ones((1, max(max_gap_width, 2 * EDGE_DISTANCE)), np.uint8)
    is_kept = cv2.dilate(has_ink.astype(np.uint8)[np.newaxis], window)[0].astype(bool)
    return Image.fromarray(np.asarray(image)[:, is_kept])
