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
        return compare_reading(verdict, Candidate((Token(text, left, right, confidence),)))
    if not PLAIN_NUMBERS.fullmatch(winner.text):
        return verdict
    has_lost_separator = count_separators(text) > count_separators(winner.text)
    # A speck or a pen mark that Tesseract took for a digit, most often for a "1" or a "4".
    has_false_digit = len(glyphs) == len(winner.text) and any(
        character.isdigit() and glyph.get_probability(character) < MIN_DIGIT_PROBABILITY
        for character, glyph in zip(winner.text, glyphs, strict=True)
    )
    return replace(verdict, is_disputed=verdict.is_disputed or has_lost_separator or has_false_digit)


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
