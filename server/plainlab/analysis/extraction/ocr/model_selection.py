"""Chooses the Tesseract model for a page, and tells whether the page is upside down."""

import math
import re
from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass, replace
from functools import cache, partial

import numpy as np

from plainlab.analysis.extraction.ocr.cells import Cell
from plainlab.analysis.extraction.ocr.engine import CYRILLIC_MODELS, LATIN_MODELS, Variant, read_cell
from plainlab.analysis.extraction.ocr.lexicon import find_word_language
from plainlab.analysis.extraction.ocr.raster import GLYPH_HEIGHT
from plainlab.analysis.extraction.ocr.tokens import Token
from plainlab.analysis.extraction.page import Box
from plainlab.enums import Language

# The samples are numbered from the top of the page. In this order, each round is spread over the page.
SAMPLE_ORDER = (2, 6, 10, 0, 4, 8, 3, 7, 11, 1, 5, 9)
SAMPLE_COUNT = len(SAMPLE_ORDER)
SAMPLE_WIDTH = 10 * GLYPH_HEIGHT
# Samples are read a few at a time. A choice this far behind the best one skips the round.
ROUND_SIZE = 3
MAX_SCRIPT_DEFICIT = 18
# A choice with a lower score may lead only because the first samples were numbers or smudges.
MIN_LEADING_SCORE = 50
# Text that scores this well is upright, so the page is not tried upside down.
UPRIGHT_SCORE = 75
# One model for each script, which reads the script's other languages well enough to tell them apart.
SCRIPT_MODELS = {"eng": LATIN_MODELS, "ukr": CYRILLIC_MODELS}
MODEL_LANGUAGES = {"eng": Language.EN, "spa": Language.ES, "deu": Language.DE, "rus": Language.RU, "ukr": Language.UK}
# Spellings of one language alone. `ukr` reads the Russian "ы" as "ьі", which is not Ukrainian.
DISTINCTIVE_SPELLINGS = {
    "eng": re.compile(r"(ty|ed|ing)\b"),
    "spa": re.compile("[áíóúñ]"),
    "deu": re.compile("[äöüß]"),
    "rus": re.compile(r"[ыэ]|ьі|(ие|ия|ое|ая)\b"),
    "ukr": re.compile("(?<!ь)[іїє]"),
}
DISTINCTIVE_WORD_BONUS = 1.5
DISTINCTIVE_WORD_CONFIDENCE = 80
# A language is evident when it has this many distinctive words more than twice those of any other.
MIN_LANGUAGE_LEAD = 2
LANGUAGE_WORD_BONUS = 4


@dataclass(frozen=True, slots=True)
class ModelChoice:
    model: str
    is_upside_down: bool = False


def choose_model(cells: list[Cell]) -> tuple[ModelChoice, float]:
    """Return the best choice and its score, which is about its mean confidence on a sample."""
    samples = sample_cells(cells, SAMPLE_COUNT)

    @cache
    def read_sample(choice: ModelChoice, index: int) -> list[Token]:
        return read_cell(flip_cell(samples[index]) if choice.is_upside_down else samples[index], Variant(choice.model))

    def read_samples(choice: ModelChoice, sample_count: int) -> list[Token]:
        indexes = [index for index in SAMPLE_ORDER if index < len(samples)][:sample_count]
        return [token for index in indexes for token in read_sample(choice, index)]

    def score_choice(choice: ModelChoice, sample_count: int) -> float:
        return score_tokens(read_samples(choice, sample_count), choice.model)

    scores = {ModelChoice(model): math.inf for model in SCRIPT_MODELS}
    scores |= {ModelChoice(model, is_upside_down=True): UPRIGHT_SCORE - MAX_SCRIPT_DEFICIT for model in SCRIPT_MODELS}
    for sample_count in range(ROUND_SIZE, SAMPLE_COUNT + 1, ROUND_SIZE):
        round_scores = score_contenders(scores, partial(score_choice, sample_count=sample_count))
        scores |= round_scores
        best = max(round_scores, key=round_scores.__getitem__)
        is_script_settled = len(round_scores) == 1 or sample_count == SAMPLE_COUNT
        if is_script_settled and (model := find_evident_model(read_samples(best, sample_count), best.model)):
            return replace(best, model=model), scores[best]
    siblings = [replace(best, model=model) for model in SCRIPT_MODELS[best.model]]
    best = max(siblings, key=lambda choice: score_language(read_samples(choice, SAMPLE_COUNT), choice.model))
    return best, score_choice(best, SAMPLE_COUNT)


def score_contenders(
    last_scores: dict[ModelChoice, float], score_choice: Callable[[ModelChoice], float]
) -> dict[ModelChoice, float]:
    """Score each choice that was not far behind the present best. One that was returns if the best score falls."""
    scores: dict[ModelChoice, float] = {}
    for choice in sorted(last_scores, key=last_scores.__getitem__, reverse=True):
        best_score = max(scores.values(), default=0)
        if best_score < MIN_LEADING_SCORE or last_scores[choice] >= best_score - MAX_SCRIPT_DEFICIT:
            scores[choice] = score_choice(choice)
    return scores


def find_evident_model(tokens: list[Token], script_model: str) -> str | None:
    """Return the model of the language that the words are clearly in. `script_model` has read them."""
    counts = Counter({model: count_distinctive_words(tokens, model) for model in SCRIPT_MODELS[script_model]})
    (model, count), (_, rival_count) = counts.most_common(2)
    return model if count >= 2 * rival_count + MIN_LANGUAGE_LEAD else None


def count_distinctive_words(tokens: list[Token], model: str) -> int:
    return sum(
        find_word_language(token.text) == MODEL_LANGUAGES[model] or has_distinctive_spelling(token, model)
        for token in tokens
    )


def has_distinctive_spelling(token: Token, model: str) -> bool:
    is_confident = token.confidence >= DISTINCTIVE_WORD_CONFIDENCE
    return is_confident and bool(DISTINCTIVE_SPELLINGS[model].search(token.text.lower()))


def score_language(tokens: list[Token], model: str) -> float:
    """Models of one script are about equally confident of any language, so its words weigh more."""
    return score_tokens(tokens, model) + LANGUAGE_WORD_BONUS * count_distinctive_words(tokens, model)


def score_tokens(tokens: list[Token], model: str) -> float:
    """Return the mean confidence per letter, since any model reads digits, plus a bonus for distinctive spellings."""
    letter_counts = [sum(map(str.isalpha, token.text)) for token in tokens]
    confidence_sum = sum(token.confidence * count for token, count in zip(tokens, letter_counts, strict=True))
    distinctive_count = sum(has_distinctive_spelling(token, model) for token in tokens)
    return confidence_sum / (sum(letter_counts) + 1) + DISTINCTIVE_WORD_BONUS * distinctive_count


def sample_cells(cells: list[Cell], count: int) -> list[Cell]:
    """Return the starts of wide cells from all over the page: they hold words, where narrow cells hold numbers."""
    lines = [cell for cell in cells if 0.7 <= cell.box.height / GLYPH_HEIGHT <= 1.6] or cells
    wide_cells = [cell for cell in lines if cell.box.width >= 7 * cell.box.height]
    candidates = wide_cells if len(wide_cells) >= count else sorted(lines, key=lambda cell: -cell.box.width)[:count]
    indexes = np.linspace(0, len(candidates), min(count, len(candidates)), endpoint=False).astype(int)
    return [truncate_cell(candidates[index]) for index in indexes]


def truncate_cell(cell: Cell) -> Cell:
    """Cut a long cell at its widest gap near SAMPLE_WIDTH, which is between two words."""
    if cell.ink.shape[1] <= 1.5 * SAMPLE_WIDTH:
        return cell
    start = SAMPLE_WIDTH // 2
    profile = np.convolve(cell.ink[:, start : start + SAMPLE_WIDTH].sum(axis=0), np.ones(GLYPH_HEIGHT // 3), "valid")
    width = start + int(np.argmin(profile)) + GLYPH_HEIGHT // 6
    return replace(cell, ink=cell.ink[:, :width], box=replace(cell.box, right=cell.left + width))


def flip_cell(cell: Cell) -> Cell:
    height, width = cell.ink.shape
    top, bottom = height - (cell.box.bottom - cell.top), height - (cell.box.top - cell.top)
    return Cell(cell.ink[::-1, ::-1], 0, 0, Box(0, top, width, bottom))
