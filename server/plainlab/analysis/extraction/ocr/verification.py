"""Checks the number that won the vote against the glyph classifier, since Tesseract's models share their mistakes."""

import re
from dataclasses import replace

from plainlab.analysis.extraction.ocr.glyphs import OTHER, SPECK, Glyph
from plainlab.analysis.extraction.ocr.tokens import Token
from plainlab.analysis.extraction.ocr.voting import Candidate, Verdict

MIN_GLYPH_PROBABILITY = 0.8
# Below this the classifier's digit is no reason to doubt readings that agree.
MIN_OBJECTION_PROBABILITY = 0.99
MIN_SPECK_PROBABILITY = 0.9
MIN_DIGIT_PROBABILITY = 0.003
# From centre to centre, in digit widths: about 1.2 within a number and 1.8 across a separator.
MAX_DIGIT_PITCH = 1.6
ADJACENT_DIGITS = re.compile(r"\d(?=\d)")
PLAIN_NUMBERS = re.compile(r"[<>]?\d+([.,]\d+)*(-\d+([.,]\d+)*)?")
INNER_SEPARATOR = re.compile(r"(?<=[\d?])[.,](?=[\d?])")


def is_speck(glyphs: list[Glyph]) -> bool:
    return all(glyph.label == SPECK and glyph.probability >= MIN_SPECK_PROBABILITY for glyph in glyphs)


def verify_number(verdict: Verdict, span_glyphs: list[Glyph]) -> Verdict:
    winner = verdict.winner
    if not winner.is_numeric:
        return verdict
    left, right = winner.tokens[0].left, winner.tokens[-1].right
    glyphs = [glyph for glyph in span_glyphs if left <= (glyph.left + glyph.right) / 2 <= right]
    text = "".join(glyph.label if glyph.probability >= MIN_GLYPH_PROBABILITY else OTHER for glyph in glyphs)
    if PLAIN_NUMBERS.fullmatch(text):
        confidence = 100 * min(glyph.probability for glyph in glyphs)
        verdict = compare_reading(verdict, Candidate((Token(text, left, right, confidence),)))
    number = verdict.winner.text.replace(" ", "")
    if not PLAIN_NUMBERS.fullmatch(number):
        return verdict
    is_aligned = len(glyphs) == len(number)
    is_doubtful = count_separators(text) > count_separators(number) or (
        is_aligned and (has_false_digit(number, glyphs) or has_separator_gap(verdict.winner.text, glyphs))
    )
    return replace(verdict, is_disputed=verdict.is_disputed or is_doubtful)


def has_false_digit(number: str, glyphs: list[Glyph]) -> bool:
    """True when a speck or a pen mark was taken for a digit, most often for a "1" or a "4"."""
    return any(
        character.isdigit() and glyph.get_probability(character) < MIN_DIGIT_PROBABILITY
        for character, glyph in zip(number, glyphs, strict=True)
    )


def has_separator_gap(number: str, glyphs: list[Glyph]) -> bool:
    """True when two digits stand as far apart as if a separator, too faint to see, were between them."""
    digit_widths = [glyph.right - glyph.left for glyph in glyphs if glyph.label in "023456789"]
    centers = [(glyph.left + glyph.right) / 2 for glyph in glyphs]
    return bool(digit_widths) and any(
        centers[index + 1] - centers[index] > MAX_DIGIT_PITCH * max(digit_widths)
        for index in (match.start() - number.count(" ", 0, match.start()) for match in ADJACENT_DIGITS.finditer(number))
    )


def count_separators(text: str) -> int:
    return len(INNER_SEPARATOR.findall(text))


def compare_reading(verdict: Verdict, reading: Candidate) -> Verdict:
    """`reading` is the classifier's, in which every glyph is a digit, a separator, a dash or a comparator."""
    winner = verdict.winner
    if reading.numbers == winner.numbers:
        return replace(verdict, is_disputed=False)
    is_seconded = any(rival.numbers == reading.numbers for rival in verdict.rivals)
    rivals = (winner, *(rival for rival in verdict.rivals if rival.numbers != reading.numbers))
    if reading.digits == winner.digits:
        # A mark that the classifier sees is there. One that it does not see may have merged with a digit.
        if len(reading.text) >= len(winner.text.replace(" ", "")):
            is_certain = is_seconded or reading.confidence >= 100 * MIN_OBJECTION_PROBABILITY
            return Verdict(reading, not is_certain, rivals)
        return replace(verdict, is_disputed=verdict.is_disputed or is_seconded)
    if is_seconded:
        return Verdict(reading, True, rivals)
    if reading.confidence >= 100 * MIN_OBJECTION_PROBABILITY and PLAIN_NUMBERS.fullmatch(winner.text):
        return Verdict(winner, True, (reading, *verdict.rivals))
    return verdict
