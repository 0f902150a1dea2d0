"""Reads one cell as words, with more readings where it holds numbers or where the first one is unsure."""

from dataclasses import replace
from itertools import groupby

from plainlab.analysis.extraction.ocr.cells import Cell
from plainlab.analysis.extraction.ocr.engine import Token, Variant, read_cell
from plainlab.analysis.extraction.ocr.voting import Candidate, Verdict, align_readings, choose_candidate
from plainlab.analysis.extraction.page import Box, Word

SURE_WORD_CONFIDENCE = 75
SURE_NUMBER_CONFIDENCE = 85
MIN_WORD_LENGTH = 3
MAX_SHORT_TEXT_LENGTH = 7
# The readings that follow the first, by the page's model. `ukr` has no "<", ">" or "%" and loses separators.
SECOND_OPINIONS = {
    "eng": (Variant("spa", stretch=1.25), Variant("rus", sharpening=0), Variant("deu", stretch=1.4, sharpening=2)),
    "spa": (Variant("eng", stretch=1.25), Variant("rus", sharpening=0), Variant("deu", stretch=1.4, sharpening=2)),
    "deu": (Variant("eng", stretch=1.25), Variant("rus", sharpening=0), Variant("spa", stretch=1.4, sharpening=2)),
    "rus": (Variant("eng", stretch=1.25), Variant("spa", sharpening=0), Variant("rus", stretch=1.4, sharpening=2)),
    "ukr": (Variant("eng", stretch=1.25), Variant("rus", sharpening=0), Variant("spa", stretch=1.4, sharpening=2)),
}
# A word's box is as high as its font size, as in a text layer. In units of the height of a digit.
ASCENT, DESCENT = 1.12, 0.28


def recognize_cell(cell: Cell, model: str) -> list[Word]:
    verdicts: list[Verdict] = []
    for is_settled, group in groupby(read_cell(cell, Variant(model)), key=is_sure_word):
        tokens = list(group)
        if is_settled:
            verdicts.append(Verdict(Candidate(tuple(tokens))))
        else:
            span = replace(cell, box=replace(cell.box, left=tokens[0].left, right=tokens[-1].right))
            verdicts += reread_span(span, tokens, model)
    return [build_word(token, verdict, cell) for verdict in verdicts for token in verdict.winner.tokens]


def is_sure_word(token: Token) -> bool:
    has_digits = any(map(str.isdigit, token.text))
    return (
        not has_digits
        and token.confidence >= SURE_WORD_CONFIDENCE
        and sum(map(str.isalpha, token.text)) >= MIN_WORD_LENGTH
    )


def reread_span(span: Cell, tokens: list[Token], model: str) -> list[Verdict]:
    first = Candidate(tuple(tokens))
    if not first.digits and first.confidence >= SURE_NUMBER_CONFIDENCE and len(first.text) > 1:
        return [Verdict(first)]
    readings = [tokens]
    for variant in SECOND_OPINIONS[model]:
        if reading := read_cell(span, variant):
            readings.append(reading)
        if has_consensus([Candidate(tuple(reading)) for reading in readings]):
            break
    return [choose_candidate(candidates) for candidates in align_readings(readings)]


def has_consensus(candidates: list[Candidate]) -> bool:
    if len(candidates) < 2 or len({candidate.numbers for candidate in candidates}) > 1:
        return False
    if len(candidates) > 2:
        return True
    if not candidates[0].digits:
        return (
            len(candidates[0].text) > MAX_SHORT_TEXT_LENGTH
            or max(candidate.confidence for candidate in candidates) >= SURE_WORD_CONFIDENCE
        )
    number_tokens = [token for candidate in candidates for token in candidate.tokens if Candidate((token,)).is_numeric]
    return all(token.confidence >= SURE_NUMBER_CONFIDENCE for token in number_tokens)


def build_word(token: Token, verdict: Verdict, cell: Cell) -> Word:
    baseline, height = cell.box.bottom, cell.box.height
    box = Box(token.left, baseline - ASCENT * height, token.right, baseline + DESCENT * height)
    is_disputed = verdict.is_disputed and any(map(str.isdigit, token.text))
    return Word(
        token.text, box, confidence=token.confidence, is_disputed=is_disputed, alternatives=verdict.alternatives
    )
