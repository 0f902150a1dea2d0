"""Takes arrows, triangles, "≤" and "≥" out of a span before Tesseract reads them as digits."""

from dataclasses import replace
from itertools import groupby
from string import digits

from plainlab.analysis.extraction.ocr.cells import Cell
from plainlab.analysis.extraction.ocr.glyphs import SYMBOLS, Glyph
from plainlab.analysis.extraction.ocr.tokens import Token

MIN_SYMBOL_PROBABILITY = 0.85
# A blurred "1" resembles an arrow, and taking it for one would drop a number's first digit.
MIN_LEADING_ARROW_PROBABILITY = 0.98
# After a number, a letter such as "t" is far less likely than the classifier assumes.
MIN_TRAILING_SYMBOL_PROBABILITY = 0.25
MAX_TRAILING_DIGIT_PROBABILITY = 0.1
# In units of the text's height.
MIN_SYMBOL_WIDTH = 0.15
MAX_LETTER_GAP = 0.25


def find_symbol(glyphs: list[Glyph], index: int, text_height: float) -> str | None:
    glyph = glyphs[index]
    symbol = max(SYMBOLS, key=glyph.get_probability)
    is_trailing = 0 < index == len(glyphs) - 1 and glyphs[index - 1].label.isdigit()
    is_no_digit = sum(map(glyph.get_probability, digits)) <= MAX_TRAILING_DIGIT_PROBABILITY
    min_probability = MIN_TRAILING_SYMBOL_PROBABILITY if is_trailing and is_no_digit else MIN_SYMBOL_PROBABILITY
    if symbol in "↑↓" and index < len(glyphs) - 1:
        min_probability = MIN_LEADING_ARROW_PROBABILITY
    is_overlapped = any(
        other.left < (glyph.left + glyph.right) / 2 < other.right for other in glyphs if other is not glyph
    )
    is_whole = glyph.right - glyph.left >= MIN_SYMBOL_WIDTH * text_height and not is_overlapped
    if symbol in "↑↓" and is_inside_word(glyphs, index, text_height):
        return None
    return symbol if is_whole and glyph.get_probability(symbol) >= min_probability else None


def is_inside_word(glyphs: list[Glyph], index: int, text_height: float) -> bool:
    """True when glyphs stand close on both sides, where a blurred "т" or "1" is likelier than an arrow."""
    if not 0 < index < len(glyphs) - 1:
        return False
    before, glyph, after = glyphs[index - 1 : index + 2]
    is_close = max(glyph.left - before.right, after.left - glyph.right) <= MAX_LETTER_GAP * text_height
    return is_close and before.label not in SYMBOLS and after.label not in SYMBOLS


def split_at_symbols(span: Cell, glyphs: list[Glyph]) -> list[Cell | Token]:
    """Return the span's symbols and the stretches of other text between them, from left to right."""
    text_ink = span.ink.copy()
    parts: list[Cell | Token] = []
    for symbol, group in groupby(range(len(glyphs)), key=lambda index: find_symbol(glyphs, index, span.box.height)):
        members = [glyphs[index] for index in group]
        left, right = members[0].left, max(glyph.right for glyph in members)
        if symbol:
            text_ink[:, round(left) - span.left : round(right) - span.left] = 0
            parts.append(Token(symbol * len(members), left, right, 100 * MIN_SYMBOL_PROBABILITY))
        else:
            parts.append(replace(span, ink=text_ink, box=replace(span.box, left=left, right=right)))
    return parts
