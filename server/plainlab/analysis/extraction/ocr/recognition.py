"""Reads one cell as words, with more readings where it holds numbers or where the first one is unsure."""

import re
from dataclasses import replace
from itertools import groupby

from plainlab.analysis.extraction.ocr.cells import Cell
from plainlab.analysis.extraction.ocr.corrections import correct_word
from plainlab.analysis.extraction.ocr.dashes import restore_dashes
from plainlab.analysis.extraction.ocr.engine import Variant, read_cell
from plainlab.analysis.extraction.ocr.glyphs import classify_glyphs
from plainlab.analysis.extraction.ocr.lexicon import is_known_text
from plainlab.analysis.extraction.ocr.symbols import split_at_symbols
from plainlab.analysis.extraction.ocr.tokens import Token
from plainlab.analysis.extraction.ocr.verification import is_confirmed, is_speck, verify_comparator, verify_number
from plainlab.analysis.extraction.ocr.voting import Candidate, Verdict, align_readings, choose_candidate
from plainlab.analysis.extraction.page import Box, Word

SURE_WORD_CONFIDENCE = 75
SURE_SHORT_WORD_CONFIDENCE = 88
SURE_NUMBER_CONFIDENCE = 85
MIN_WORD_LENGTH = 3
# Abbreviations and units are this short, and the model's dictionary does not vouch for them.
MAX_ABBREVIATION_LENGTH = 7
# The readings that follow the first, by the page's model. `ukr` has no "<", ">" or "%" and loses separators.
SECOND_OPINIONS = {
    "eng": (Variant("spa", stretch=1.25), Variant("rus", sharpening=0), Variant("deu", stretch=1.4, sharpening=2)),
    "spa": (Variant("eng", stretch=1.25), Variant("rus", sharpening=0), Variant("deu", stretch=1.4, sharpening=2)),
    "deu": (Variant("eng", stretch=1.25), Variant("rus", sharpening=0), Variant("spa", stretch=1.4, sharpening=2)),
    "rus": (Variant("eng", stretch=1.25), Variant("rus", stretch=1.4, sharpening=2), Variant("spa", sharpening=0)),
    "ukr": (Variant("eng", stretch=1.25), Variant("rus", sharpening=0), Variant("spa", stretch=1.4, sharpening=2)),
}
# A model can drop a letter and leave another known acronym: "МСНС" is read as "МНС" or "МСН".
ACRONYM = re.compile(r"\b[А-Я]{3,4}\b")
# A word's box is as high as its font size, as in a text layer. In units of the height of a digit.
ASCENT, DESCENT = 1.12, 0.28


def recognize_cell(cell: Cell, model: str) -> list[Word]:
    tokens = read_cell(cell, Variant(model))
    verdicts = [] if tokens else read_span(cell, [], model)
    for is_settled, group in groupby(tokens, key=is_sure_word):
        span_tokens = list(group)
        if is_settled:
            verdicts.append(Verdict(Candidate(tuple(span_tokens))))
        else:
            span = replace(cell, box=replace(cell.box, left=span_tokens[0].left, right=span_tokens[-1].right))
            verdicts += read_span(span, span_tokens, model)
    words = (build_word(token, verdict, cell) for verdict in verdicts for token in verdict.winner.tokens)
    return [word for word in words if word.text]


def is_sure_word(token: Token) -> bool:
    text = token.text
    if any(map(str.isdigit, text)) or sum(map(str.isalpha, text)) < MIN_WORD_LENGTH:
        return False
    if is_known_text(text):
        return token.confidence > 0 and not ACRONYM.search(text)
    is_abbreviation = (
        "/" in text
        or not text.strip("(),.:").isalpha()
        or (len(text) <= MAX_ABBREVIATION_LENGTH and not text[1:].islower())
    )
    min_confidence = SURE_WORD_CONFIDENCE if len(text) > MAX_ABBREVIATION_LENGTH else SURE_SHORT_WORD_CONFIDENCE
    return token.confidence >= min_confidence and not is_abbreviation


def is_sure_label(token: Token) -> bool:
    """True for a unit or a short word beside a number, such as "%" or "to", that a second reading would not improve."""
    candidate = Candidate((token,))
    return not candidate.digits and has_word_consensus([candidate])


def read_span(span: Cell, tokens: list[Token], model: str) -> list[Verdict]:
    """`tokens` is the first reading of the span."""
    first = Candidate(tuple(tokens))
    if not first.digits and len(first.text) >= MIN_WORD_LENGTH:
        verdicts = vote_on_span(span, tokens, model)
        has_numbers = any(verdict.winner.is_numeric for verdict in verdicts)
        glyphs = classify_glyphs(span) if has_numbers else []
        return [verify_number(verdict, glyphs) for verdict in verdicts]
    glyphs = classify_glyphs(span)
    if is_speck(glyphs) and first.text not in ("I", "l"):
        return []
    if [glyph.label for glyph in glyphs] == ["-"]:
        return [Verdict(Candidate((Token("-", span.box.left, span.box.right, 100 * glyphs[0].probability),)))]
    parts = split_at_symbols(span, glyphs)
    has_symbols = any(isinstance(part, Token) for part in parts)
    if (
        first.digits
        and not has_symbols
        and all(is_confirmed(token, glyphs) or is_sure_label(token) for token in tokens)
    ):
        return [Verdict(Candidate((token,))) for token in tokens]
    verdicts = read_parts(parts, model) if has_symbols else vote_on_span(span, tokens, model)
    verdicts = [verify_comparator(verify_number(verdict, glyphs), glyphs, span.box.height) for verdict in verdicts]
    return restore_dashes(verdicts, glyphs)


def read_parts(parts: list[Cell | Token], model: str) -> list[Verdict]:
    verdicts = []
    for part in parts:
        if isinstance(part, Token):
            verdicts.append(Verdict(Candidate((part,))))
        else:
            verdicts += vote_on_span(part, read_cell(part, Variant(model)), model)
    return verdicts


def vote_on_span(span: Cell, tokens: list[Token], model: str) -> list[Verdict]:
    readings = [tokens] if tokens else []
    for variant in SECOND_OPINIONS[model]:
        if has_consensus([Candidate(tuple(reading)) for reading in readings]):
            break
        if reading := read_cell(span, variant):
            readings.append(reading)
    return [choose_candidate(candidates, model) for candidates in align_readings(readings)] if readings else []


def has_consensus(candidates: list[Candidate]) -> bool:
    if len({candidate.numbers for candidate in candidates}) != 1:
        return False
    if not candidates[0].digits:
        return has_word_consensus(candidates)
    number_tokens = [token for candidate in candidates for token in candidate.tokens if Candidate((token,)).is_numeric]
    is_confident = all(token.confidence >= SURE_NUMBER_CONFIDENCE for token in number_tokens)
    return len(candidates) >= (2 if is_confident else 3)


def has_word_consensus(candidates: list[Candidate]) -> bool:
    """Prose gets one more reading. An abbreviation gets readings until one is known or two agree."""
    texts = [candidate.text for candidate in candidates]
    if len(texts) == 1 and ACRONYM.search(texts[0]):
        return False
    if is_known_text(texts[-1]) and candidates[-1].confidence >= SURE_WORD_CONFIDENCE:
        return True
    if len(texts[0]) <= MIN_WORD_LENGTH and texts[0].islower() and candidates[0].confidence >= SURE_NUMBER_CONFIDENCE:
        return True
    is_prose = len(texts[0]) > MAX_ABBREVIATION_LENGTH and "/" not in texts[0]
    return len(texts) >= 2 and (is_prose or len(set(texts)) < len(texts) or any(map(is_known_text, texts)))


def build_word(token: Token, verdict: Verdict, cell: Cell) -> Word:
    baseline, height = cell.box.bottom, cell.box.height
    box = Box(token.left, baseline - ASCENT * height, token.right, baseline + DESCENT * height)
    is_disputed = verdict.is_disputed and any(map(str.isdigit, token.text))
    alternatives = dict.fromkeys(rival.text for rival in verdict.rivals if rival.text != verdict.winner.text)
    return Word(
        correct_word(token.text),
        box,
        confidence=token.confidence,
        is_disputed=is_disputed,
        alternatives=tuple(alternatives),
    )
