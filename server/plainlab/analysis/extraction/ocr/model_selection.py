"""Chooses the Tesseract model for a page, and tells whether the page is upside down."""

import re
from dataclasses import dataclass, replace
from functools import cache

import numpy as np

from plainlab.analysis.extraction.ocr.cells import Cell
from plainlab.analysis.extraction.ocr.engine import CYRILLIC_MODELS, LATIN_MODELS, Variant, read_cell
from plainlab.analysis.extraction.ocr.raster import GLYPH_HEIGHT
from plainlab.analysis.extraction.ocr.tokens import Token
from plainlab.analysis.extraction.page import Box

SAMPLE_COUNT = 12
SAMPLE_WIDTH = 10 * GLYPH_HEIGHT
# Samples are read a few at a time. After each round, a hypothesis this far behind the best one is dropped.
ROUND_SIZE = 3
MAX_SCRIPT_DEFICIT = 18
# Text that scores this well is upright, so the page is not tried upside down.
UPRIGHT_SCORE = 75
# Spellings of one language alone. `ukr` reads the Russian "ы" as "ьі", which is not Ukrainian.
DISTINCTIVE_SPELLINGS = {
    "eng": re.compile(r"(ty|ed|ing)\b"),
    "spa": re.compile("[áíóúñ]"),
    "deu": re.compile("[äöüß]"),
    "rus": re.compile(r"[ыэ]|(ие|ия|ое|ая)\b"),
    "ukr": re.compile("(?<!ь)[іїє]"),
}
DISTINCTIVE_WORD_BONUS = 1.5
DISTINCTIVE_WORD_CONFIDENCE = 80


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

    def score_choice(choice: ModelChoice, sample_count: int) -> float:
        # A stride spreads even the first few samples over the page.
        indexes = sorted(range(len(samples)), key=lambda index: index % (SAMPLE_COUNT // ROUND_SIZE) != 2)
        return score_tokens(
            [token for index in indexes[:sample_count] for token in read_sample(choice, index)], choice.model
        )

    choices = [ModelChoice(model) for model in ("eng", *CYRILLIC_MODELS)]
    if max(score_choice(choice, ROUND_SIZE) for choice in choices) < UPRIGHT_SCORE:
        choices += [replace(choice, is_upside_down=True) for choice in choices]
    for sample_count in range(ROUND_SIZE, SAMPLE_COUNT + 1, ROUND_SIZE):
        best_score = max(score_choice(choice, sample_count) for choice in choices)
        choices = [
            choice for choice in choices if score_choice(choice, sample_count) >= best_score - MAX_SCRIPT_DEFICIT
        ]
    best = max(choices, key=lambda choice: score_choice(choice, SAMPLE_COUNT))
    if best.model in LATIN_MODELS:
        siblings = [replace(best, model=model) for model in LATIN_MODELS]
        best = max(siblings, key=lambda choice: score_choice(choice, SAMPLE_COUNT))
    return best, score_choice(best, SAMPLE_COUNT)


def score_tokens(tokens: list[Token], model: str) -> float:
    """Return the mean confidence per letter, since any model reads digits, plus a bonus for distinctive words."""
    letter_counts = [sum(map(str.isalpha, token.text)) for token in tokens]
    confidence_sum = sum(token.confidence * count for token, count in zip(tokens, letter_counts, strict=True))
    distinctive_count = sum(
        token.confidence >= DISTINCTIVE_WORD_CONFIDENCE
        and bool(DISTINCTIVE_SPELLINGS[model].search(token.text.lower()))
        for token in tokens
    )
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
