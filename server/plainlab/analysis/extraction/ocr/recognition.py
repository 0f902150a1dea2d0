"""Reads one cell as words, with more readings where it holds numbers or where the first one is unsure."""

import re

from plainlab.analysis.extraction.ocr.cells import Cell
from plainlab.analysis.extraction.ocr.engine import Token, Variant, read_cell
from plainlab.analysis.extraction.ocr.model_selection import CYRILLIC_MODELS
from plainlab.analysis.extraction.ocr.voting import Candidate, Verdict, align_readings, choose_candidate
from plainlab.analysis.extraction.page import Box, Word

SURE_CONFIDENCE = 80
NUMBER_MODELS = ("eng", "rus", "spa")
# A word's box is as high as its font size, as in a text layer. In units of the height of a digit.
ASCENT, DESCENT = 1.12, 0.28


def recognize_cell(cell: Cell, model: str) -> list[Word]:
    readings = [read_cell(cell, Variant(model))]
    second_model, third_model = [other for other in NUMBER_MODELS if other != model][:2]
    first = Candidate(tuple(readings[0]))
    if first.digits or (first.confidence < SURE_CONFIDENCE and len(first.text) <= 6):
        readings.append(read_cell(cell, Variant(second_model, sharpening=0)))
        readings.append(read_cell(cell, Variant(third_model, stretch=1.2)))
    elif first.confidence < SURE_CONFIDENCE:
        readings.append(read_cell(cell, Variant("eng" if model in CYRILLIC_MODELS else model, stretch=1.1)))
    readings = [reading for reading in readings if reading]
    if not readings:
        return []
    verdicts = [choose_candidate(candidates) for candidates in align_readings(readings)]
    return [build_word(token, verdict, cell) for verdict in verdicts for token in verdict.winner.tokens]


def build_word(token: Token, verdict: Verdict, cell: Cell) -> Word:
    baseline, height = cell.box.bottom, cell.box.height
    box = Box(token.left, baseline - ASCENT * height, token.right, baseline + DESCENT * height)
    is_disputed = verdict.is_disputed and bool(re.search(r"\d", token.text))
    return Word(
        token.text, box, confidence=token.confidence, is_disputed=is_disputed, alternatives=verdict.alternatives
    )
