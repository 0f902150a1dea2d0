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
MIN_CONFIRMING_PROBABILITY = 0.9
MIN_CONFIRMED_CONFIDENCE = 60
MIN_COMPARATOR_PROBABILITY = 0.01
# In units of the text's height.
MIN_COMPARATOR_WIDTH = 0.45
# From centre to centre, in digit widths: about 1.2 within a number and 1.8 across a separator.
MAX_DIGIT_PITCH = 1.6
ADJACENT_DIGITS = re.compile(r"\d(?=\d)")
PLAIN_NUMBERS = re.compile(r"[<>]?\d+([.,]\d+)*(-\d+([.,]\d+)*)?")
CONFIRMABLE_TEXT = re.compile(rf"[-<>]|[(\[]?{PLAIN_NUMBERS.pattern}[)\]%]?")
WHOLE_NUMBER = re.compile(r"(?<![\d.,])\d{2,}(?![\d.,])")
CANONICAL_MARKS = str.maketrans("–—", "--")
INNER_SEPARATOR = re.compile(r"(?<=[\d?])[.,](?=[\d?])")


def is_speck(glyphs: list[Glyph]) -> bool:
    return all(glyph.label == SPECK and glyph.probability >= MIN_SPECK_PROBABILITY for glyph in glyphs)


def is_confirmed(token: Token, span_glyphs: list[Glyph]) -> bool:
    """True when the classifier is sure of the same number, dash or comparator, so that no other reading is needed."""
    text = token.text.translate(CANONICAL_MARKS)
    glyphs = select_glyphs(span_glyphs, token.left, token.right)
    return (
        token.confidence >= MIN_CONFIRMED_CONFIDENCE
        # Its separator may be too faint for both, and another model could still find it.
        and not WHOLE_NUMBER.search(text)
        and len(glyphs) == len(text)
        and bool(CONFIRMABLE_TEXT.fullmatch(text))
        and all(glyph.get_probability(c) >= MIN_CONFIRMING_PROBABILITY for c, glyph in zip(text, glyphs, strict=True))
        and not has_separator_gap(text, glyphs)
    )


def select_glyphs(glyphs: list[Glyph], left: float, right: float) -> list[Glyph]:
    return [glyph for glyph in glyphs if left <= (glyph.left + glyph.right) / 2 <= right]


def verify_comparator(verdict: Verdict, span_glyphs: list[Glyph], text_height: float) -> Verdict:
    """Handle a leading "<" or ">" that only some readings have and the classifier rules out: a colon or a bracket."""
    winner = verdict.winner
    glyphs = select_glyphs(span_glyphs, winner.tokens[0].left, winner.tokens[-1].right)
    rivals = [rival for rival in verdict.rivals if rival.digits == winner.digits and rival.text[0] not in "<>"]
    if winner.text[0] not in "<>" or not rivals or not glyphs:
        return verdict
    if sum(map(glyphs[0].get_probability, "<>≤≥")) >= MIN_COMPARATOR_PROBABILITY:
        return verdict
    is_narrow = glyphs[0].right - glyphs[0].left < MIN_COMPARATOR_WIDTH * text_height
    same_numbers = [rival for rival in rivals if rival.numbers == winner.numbers[1:]]
    if is_narrow and same_numbers:
        return replace(verdict, winner=max(same_numbers, key=lambda rival: rival.confidence))
    return replace(verdict, is_disputed=verdict.is_disputed or 2 * len(rivals) > len(verdict.rivals))


def verify_number(verdict: Verdict, span_glyphs: list[Glyph]) -> Verdict:
    winner = verdict.winner
    if not winner.is_numeric:
        return verdict
    left, right = winner.tokens[0].left, winner.tokens[-1].right
    glyphs = select_glyphs(span_glyphs, left, right)
    text = spell_glyphs(glyphs)
    if mark := find_misread_mark(verdict, glyphs):
        return Verdict(mark, rivals=(winner,))
    if PLAIN_NUMBERS.fullmatch(text):
        confidence = 100 * min(glyph.probability for glyph in glyphs)
        verdict = compare_reading(verdict, Candidate((Token(text, left, right, confidence),)))
    number = verdict.winner.text.replace(" ", "")
    if not PLAIN_NUMBERS.fullmatch(number):
        return verdict
    if restored := restore_separator(verdict.winner, text):
        return Verdict(restored, True, (verdict.winner, *verdict.rivals))
    is_aligned = len(glyphs) == len(number)
    is_doubtful = count_separators(text) > count_separators(number) or (
        is_aligned and (has_false_digit(number, glyphs) or has_separator_gap(verdict.winner.text, glyphs))
    )
    return replace(verdict, is_disputed=verdict.is_disputed or is_doubtful)


def spell_glyphs(glyphs: list[Glyph]) -> str:
    return "".join(glyph.label if glyph.probability >= MIN_GLYPH_PROBABILITY else OTHER for glyph in glyphs)


def find_misread_mark(verdict: Verdict, glyphs: list[Glyph]) -> Candidate | None:
    """Return the reading without digits, such as "[*]", that lost to a lone digit which the classifier rules out."""
    digit = verdict.winner.digits
    if len(digit) > 1 or any(glyph.get_probability(digit) >= MIN_DIGIT_PROBABILITY for glyph in glyphs):
        return None
    is_lone = bool(glyphs) and sum(map(str.isalnum, verdict.winner.text)) == 1
    marks = [rival for rival in verdict.rivals if is_lone and not rival.digits]
    return max(marks, key=lambda rival: rival.confidence, default=None)


def restore_separator(winner: Candidate, glyph_text: str) -> Candidate | None:
    """Return the winner with the separator that the classifier sees among as many glyphs, some of them unclear."""
    separator = INNER_SEPARATOR.search(glyph_text)
    if separator is None or not winner.text.isdecimal() or len(glyph_text) != len(winner.text) + 1:
        return None
    text = winner.text[: separator.start()] + separator[0] + winner.text[separator.start() :]
    return Candidate((replace(winner.tokens[0], text=text),))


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
