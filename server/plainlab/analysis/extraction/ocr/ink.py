"""Separates ink from paper, whatever the lighting, the paper's colour and the text's polarity."""

import cv2
import numpy as np

from plainlab.analysis.extraction.ocr.raster import (
    GLYPH_HEIGHT,
    Raster,
    apply_closing,
    apply_dilation,
    apply_opening,
    apply_threshold,
    halve_raster,
    reduce_raster,
)

POLARITY_PIXELS = 500_000
POLARITY_WINDOW = 15
# Ink fainter than this is never stretched to full strength: it is noise or shows through from the back.
MIN_INK_LEVEL = 40
MIN_RELATIVE_INK_LEVEL = 0.45
# Shadows are compensated down to this share of the paper's brightness. Below it lies the desk and its texture.
MIN_RELATIVE_PAPER_LEVEL = 0.65
# A fill is at most this bright, relative to the text on it.
MAX_FILL_BRIGHTNESS = 0.74
MIN_FILL_COVERAGE = 0.55
MIN_FILL_CONVEXITY = 0.9
FILL_WINDOW = 41
MIN_LIGHT_TEXT_CONTRAST = 25
MIN_LIGHT_TEXT_SHARE = 0.003


def normalize_polarity(gray: Raster) -> Raster:
    """Invert a dark-mode screenshot, where most details are lighter than their surroundings."""
    small, _ = reduce_raster(gray, POLARITY_PIXELS)
    details = small.astype(np.float32) - cv2.medianBlur(small, POLARITY_WINDOW)
    return 255 - gray if is_mostly_light(details) else gray


def extract_ink(gray: Raster, glyph_height: float = GLYPH_HEIGHT) -> Raster:
    """Return an ink map: 0 on paper and about 255 in the strokes of any text, faint or dark."""
    darkness = measure_darkness(gray, glyph_height)
    return cv2.divide(darkness, estimate_stroke_levels(darkness, glyph_height), scale=255)


def measure_darkness(gray: Raster, glyph_height: float) -> Raster:
    """Return how much darker each pixel is than the paper around it. A fixed threshold would lose dim photos."""
    window = 1.2 * glyph_height
    paper = apply_closing(cv2.blur(gray, (3, 3)), window, window)
    min_paper_level = max(1, int(MIN_RELATIVE_PAPER_LEVEL * np.percentile(paper[::8, ::8], 90)))
    ink = cv2.divide(cv2.subtract(paper, gray), np.maximum(paper, min_paper_level), scale=255)
    return cv2.subtract(ink, np.full_like(ink, np.median(ink[::8, ::8])))


def estimate_stroke_levels(ink: Raster, glyph_height: float) -> Raster:
    """Return, for each pixel, how dark the strokes around it are."""
    step = max(1, int(glyph_height / 4))
    peaks = apply_dilation(cv2.blur(ink, (2, 2)), step, step)[::step, ::step]
    stroke_peaks = peaks[peaks > MIN_INK_LEVEL]
    page_level = np.percentile(stroke_peaks, 75) if stroke_peaks.size else 255
    floor = int(max(1.5 * MIN_INK_LEVEL, MIN_RELATIVE_INK_LEVEL * page_level))
    levels = cv2.blur(np.maximum(apply_dilation(peaks, 9, 5), floor), (3, 3))
    return cv2.resize(levels, ink.shape[::-1], interpolation=cv2.INTER_LINEAR)


def invert_filled_regions(gray: Raster) -> Raster:
    """Redraw light text on a dark or coloured fill as dark text on paper. `gray` is at the scale of GLYPH_HEIGHT."""
    half = halve_raster(gray)
    brightest = apply_dilation(half, 2 * GLYPH_HEIGHT, 2 * GLYPH_HEIGHT)
    dark_mask = apply_opening(
        apply_threshold(255 - cv2.divide(half, brightest, scale=255), 255 * (1 - MAX_FILL_BRIGHTNESS)), 3, 3
    )
    result = gray.copy()
    for contour in cv2.findContours(dark_mask, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)[0]:
        if is_fill(contour, dark_mask):
            invert_region(result, contour * 2)
    return result


def is_fill(contour: Raster, dark_mask: Raster) -> bool:
    """Tell a filled cell or banner from a heavy glyph, a frame and the desk around the paper."""
    left, top, width, height = cv2.boundingRect(contour)
    if height < 0.6 * GLYPH_HEIGHT or width < max(GLYPH_HEIGHT, 1.3 * height):
        return False
    region = draw_region(contour)
    coverage = float(np.mean(dark_mask[top : top + height, left : left + width][region > 0])) / 255
    convexity = cv2.contourArea(contour) / max(1, cv2.contourArea(cv2.convexHull(contour)))
    is_banner = height > 1.5 * GLYPH_HEIGHT and width > 4 * GLYPH_HEIGHT
    return coverage >= MIN_FILL_COVERAGE and (convexity >= MIN_FILL_CONVEXITY or is_banner)


def draw_region(contour: Raster) -> Raster:
    left, top, width, height = cv2.boundingRect(contour)
    return cv2.drawContours(np.zeros((height, width), np.uint8), [contour], 0, (255,), cv2.FILLED, offset=(-left, -top))


def invert_region(gray: Raster, contour: Raster) -> None:
    left, top, width, height = cv2.boundingRect(contour)
    margin = 4
    window = np.s_[max(0, top - margin) : top + height + margin, max(0, left - margin) : left + width + margin]
    pixels = gray[window]
    region = np.zeros_like(pixels)
    cv2.drawContours(region, [contour], 0, (255,), cv2.FILLED, offset=(-window[1].start, -window[0].start))
    interior = cv2.erode(region, np.ones((3, 3), np.uint8), borderValue=(0,)) > 0
    fill_level, paper_level = int(np.median(pixels[region > 0])), int(pixels.max())
    if not has_light_text(pixels, region, fill_level):
        return
    lightness = cv2.subtract(pixels, apply_opening(pixels, GLYPH_HEIGHT, GLYPH_HEIGHT)) * interior
    inverted = paper_level * (1 - np.clip(lightness / max(paper_level - fill_level, MIN_INK_LEVEL), 0, 1))
    np.copyto(pixels, inverted.astype(np.uint8), where=apply_dilation(region, 2 * margin, 2 * margin) > 0)


def has_light_text(pixels: Raster, region: Raster, fill_level: int) -> bool:
    """False for the edge of a shadow and for a grey band, which are dark too and hold dark text."""
    core = cv2.erode(region, np.ones((7, 7), np.uint8), borderValue=(0,)) > 0
    fill = cv2.medianBlur(np.where(core, pixels, fill_level).astype(np.uint8), FILL_WINDOW)
    details = (pixels.astype(np.float32) - fill)[core]
    return is_mostly_light(details) and bool(np.mean(details > MIN_LIGHT_TEXT_CONTRAST) >= MIN_LIGHT_TEXT_SHARE)


def is_mostly_light(details: Raster) -> bool:
    """`details` are differences from the local median. Cubing lets the strokes outweigh noise and keeps their sign."""
    return bool(np.sum(details * details * details) > 0)
