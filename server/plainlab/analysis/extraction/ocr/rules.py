"""Erases table rules, dotted rules and dot leaders, which the recogniser would read as characters."""

import cv2

from plainlab.analysis.extraction.ocr.raster import (
    GLYPH_HEIGHT,
    Raster,
    Vector,
    apply_closing,
    apply_dilation,
    apply_opening,
    apply_threshold,
    find_components,
)

# In glyph heights.
MIN_HORIZONTAL_LENGTH = 3.5
MIN_VERTICAL_LENGTH = 2.4
MAX_RULE_THICKNESS = 0.38
MAX_DOT_GAP = 0.75
MIN_DIVIDER_HEIGHT = 1.45
MIN_DIVIDER_ELONGATION = 6
MIN_FAINT_VERTICAL_LENGTH = 5

RULE_INK_LEVEL = 70
FAINT_RULE_INK_LEVEL = 50
WORD_INK_LEVEL = 100
TEXT_COLUMN_INK_LEVEL = 45


def erase_rules(ink: Raster) -> Raster:
    return erase_broken_rules(cv2.subtract(ink, cv2.bitwise_or(find_horizontal_rules(ink), find_vertical_rules(ink))))


def find_horizontal_rules(ink: Raster) -> Raster:
    strokes = apply_opening(ink, MIN_HORIZONTAL_LENGTH * GLYPH_HEIGHT, 1)
    # Blurred letters merge into a long band too, but it is thicker than a rule.
    thin_strokes = cv2.subtract(strokes, apply_opening(strokes, 1, MAX_RULE_THICKNESS * GLYPH_HEIGHT))
    rules = apply_threshold(thin_strokes, RULE_INK_LEVEL)
    # So do their serifs, which lie within a word. Only a much longer stroke counts there.
    words = apply_closing(apply_threshold(ink, WORD_INK_LEVEL), 0.9 * GLYPH_HEIGHT, 1)
    words = apply_opening(words, 1.4 * GLYPH_HEIGHT, 0.42 * GLYPH_HEIGHT)
    long_rules = apply_opening(rules, 3 * MIN_HORIZONTAL_LENGTH * GLYPH_HEIGHT, 1)
    return apply_dilation(cv2.bitwise_or(cv2.subtract(rules, words), long_rules), 7, 3)


def find_vertical_rules(ink: Raster) -> Raster:
    rules = apply_opening(apply_threshold(ink, RULE_INK_LEVEL), 1, MIN_VERTICAL_LENGTH * GLYPH_HEIGHT)
    # Faint rules, and rules that wander by a pixel on curved paper, need a longer stretch as evidence.
    faint_ink = apply_dilation(apply_threshold(ink, FAINT_RULE_INK_LEVEL), 3, 3)
    rules = cv2.bitwise_or(rules, apply_opening(faint_ink, 1, MIN_FAINT_VERTICAL_LENGTH * GLYPH_HEIGHT))
    # The digits of a tight column line up into long strokes too, but with ink all around them.
    column_levels = apply_opening(cv2.blur(ink, (1, 3 * GLYPH_HEIGHT)), 0.5 * GLYPH_HEIGHT, 1)
    return apply_dilation(cv2.subtract(rules, apply_threshold(column_levels, TEXT_COLUMN_INK_LEVEL)), 3, 7)


def erase_broken_rules(ink: Raster) -> Raster:
    """Erase rows and columns of dots or dashes, the remains of solid rules, and short dividers between cells."""
    components = find_components(apply_threshold(ink))
    widths, heights = components.widths / GLYPH_HEIGHT, components.heights / GLYPH_HEIGHT
    is_flat, is_narrow = heights <= MAX_RULE_THICKNESS, (widths <= MAX_RULE_THICKNESS) & (heights <= 0.55)
    gap = MAX_DOT_GAP * GLYPH_HEIGHT
    rows = apply_closing(apply_dilation(components.build_mask(is_flat), 1, 3), gap, 1)
    rows = apply_opening(rows, 2.5 * GLYPH_HEIGHT, 1)
    columns = apply_closing(apply_dilation(components.build_mask(is_narrow), 3, 1), 1, 0.6 * gap)
    columns = apply_opening(columns, 1, 1.6 * GLYPH_HEIGHT)
    centers = components.tops + components.heights // 2, components.lefts + components.widths // 2
    is_rule: Vector = (is_flat & (rows[centers] > 0)) | (is_narrow & (columns[centers] > 0))
    is_stroke = (heights >= MIN_DIVIDER_HEIGHT) & (heights >= MIN_DIVIDER_ELONGATION * widths)
    # An "l" in a large heading has the same shape as a divider, and a letter close beside it.
    letters = apply_dilation(components.build_mask(~is_stroke & (heights > 1.1)), GLYPH_HEIGHT, 1)
    is_rule |= is_stroke & (letters[centers] == 0)
    is_rule |= (heights > 2.5) & (components.areas < 0.12 * components.widths * components.heights)
    is_rule |= is_flat & (widths > 2)
    halo = cv2.subtract(apply_dilation(components.build_mask(is_rule), 5, 5), components.build_mask(~is_rule))
    return cv2.subtract(ink, halo)
