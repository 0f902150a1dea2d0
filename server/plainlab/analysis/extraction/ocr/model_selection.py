"""Chooses the Tesseract model for a page, and tells whether the page is upside down."""

from dataclasses import dataclass, replace

import numpy as np

from plainlab.analysis.extraction.ocr.cells import Cell
from plainlab.analysis.extraction.ocr.engine import Token, Variant, read_cell
from plainlab.analysis.extraction.ocr.raster import GLYPH_HEIGHT
from plainlab.analysis.extraction.page import Box

# The first model of each script stands for it while the script is chosen.
LATIN_MODELS = ("eng", "spa", "deu")
CYRILLIC_MODELS = ("rus", "ukr")
SCRIPT_SAMPLE_COUNT = 6
LANGUAGE_SAMPLE_COUNT = 10
SAMPLE_WIDTH = 12 * GLYPH_HEIGHT
# Text that is read with this mean confidence is upright.
UPRIGHT_CONFIDENCE = 75
DISTINCTIVE_LETTERS = {"eng": "", "spa": "áíóúñ", "deu": "äöüß", "rus": "ыэ", "ukr": "іїє"}
DISTINCTIVE_WORD_BONUS = 1.5


@dataclass(frozen=True, slots=True)
class ScriptChoice:
    models: tuple[str, ...]
    is_upside_down: bool
    confidence: float


def choose_script(cells: list[Cell]) -> ScriptChoice:
    samples = sample_cells(cells, SCRIPT_SAMPLE_COUNT)
    choices: list[ScriptChoice] = []
    for is_upside_down in (False, True):
        for models in (LATIN_MODELS, CYRILLIC_MODELS):
            tokens = read_samples([flip_cell(cell) for cell in samples] if is_upside_down else samples, models[0])
            choices.append(ScriptChoice(models, is_upside_down, compute_mean_confidence(tokens)))
        if max(choice.confidence for choice in choices) >= UPRIGHT_CONFIDENCE:
            break
    return max(choices, key=lambda choice: choice.confidence)


def choose_model(cells: list[Cell], models: tuple[str, ...]) -> str:
    """Confidence alone hardly differs within a script, so words with a language's own letters count too."""
    samples = sample_cells(cells, LANGUAGE_SAMPLE_COUNT)

    def score_model(model: str) -> float:
        tokens = read_samples(samples, model)
        letters = set(DISTINCTIVE_LETTERS[model])
        word_count = sum(token.confidence >= 85 and not letters.isdisjoint(token.text.lower()) for token in tokens)
        return compute_mean_confidence(tokens) + DISTINCTIVE_WORD_BONUS * word_count

    return max(models, key=score_model)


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
    return replace(cell, ink=cell.ink[:, : start + int(np.argmin(profile)) + GLYPH_HEIGHT // 6])


def flip_cell(cell: Cell) -> Cell:
    height, width = cell.ink.shape
    top, bottom = height - (cell.box.bottom - cell.top), height - (cell.box.top - cell.top)
    return Cell(cell.ink[::-1, ::-1], 0, 0, Box(0, top, width, bottom))


def read_samples(samples: list[Cell], model: str) -> list[Token]:
    return [token for cell in samples for token in read_cell(cell, Variant(model))]


def compute_mean_confidence(tokens: list[Token]) -> float:
    """Weighted by length, so that stray marks count little."""
    character_count = sum(len(token.text) for token in tokens)
    return sum(token.confidence * len(token.text) for token in tokens) / max(1, character_count)
