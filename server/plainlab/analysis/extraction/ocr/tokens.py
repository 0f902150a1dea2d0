"""Locates the words of a reading in the cell. Tesseract's own word boxes can be off by several characters."""

from dataclasses import dataclass

import numpy as np

from plainlab.analysis.extraction.ocr.cells import Cell
from plainlab.analysis.extraction.ocr.raster import Vector, find_runs

GAP_INK_LEVEL = 128
# Relative to a digit.
CHARACTER_WIDTHS = {**dict.fromkeys("ilIjftr.,:;'|!()[]/-*іїг", 0.55), **dict.fromkeys("mwMW%жшщюыфмЖШЩЮМ", 1.4)}
SPACE_WIDTH = 0.5
# In units of the text's height.
MAX_GAP_REWARD = 0.6
GAP_REWARD_WEIGHT = 6
MAX_CHARACTER_WIDTH = 1.2


@dataclass(frozen=True, slots=True)
class Token:
    text: str
    # In page pixels.
    left: float
    right: float
    confidence: float


def locate_tokens(words: list[tuple[str, float]], cell: Cell) -> list[Token]:
    """Assign each word, given with its confidence, the stretch between two blank gaps that fits its length best."""
    spans = find_word_spans([text for text, _ in words], cell) if len(words) > 1 else [(cell.box.left, cell.box.right)]
    tokens = []
    for (text, confidence), (left, right) in zip(words, spans, strict=False):
        # Tesseract omits what it cannot read at all, which leaves a neighbour with more ink than characters.
        has_omission = right - left > (len(text) + 1) * MAX_CHARACTER_WIDTH * cell.box.height
        tokens.append(Token(text, float(left), float(max(left, right)), 0 if has_omission else confidence))
    return tokens


def find_word_spans(texts: list[str], cell: Cell) -> list[tuple[float, float]]:
    widths = np.array([sum(CHARACTER_WIDTHS.get(character, 1) for character in text) for text in texts])
    unit = cell.box.width / (widths.sum() + SPACE_WIDTH * (len(texts) - 1))
    # Words that touch have no gap, so their proportional positions are candidates too.
    estimates = cell.box.left + unit * (np.cumsum(widths + SPACE_WIDTH)[:-1] - SPACE_WIDTH / 2)
    gaps = np.array(sorted([*find_gaps(cell), *((x, x) for x in estimates)]))
    indexes = choose_gaps(gaps, widths * unit, cell.box.height)
    return list(zip(gaps[indexes[:-1], 1], gaps[indexes[1:], 0], strict=True))


def find_gaps(cell: Cell) -> list[tuple[float, float]]:
    """Return the blank column ranges within the cell, and an empty one at each of its ends."""
    box = cell.box
    runs = [(cell.left + start, cell.left + end) for start, end in find_runs(cell.ink.max(axis=0) < GAP_INK_LEVEL)]
    return [
        (box.left, box.left),
        *(run for run in runs if box.left < run[0] and run[1] < box.right),
        (box.right, box.right),
    ]


def choose_gaps(gaps: Vector, word_widths: Vector, text_height: float) -> list[int]:
    """Return the indexes of the gaps around the words, by dynamic programming from the first gap to the last."""
    spans = (gaps[None, :, 0] - gaps[:, None, 1]) / text_height
    rewards = GAP_REWARD_WEIGHT * np.minimum((gaps[:, 1] - gaps[:, 0]) / text_height, MAX_GAP_REWARD)
    is_forward = np.triu(np.ones(spans.shape, bool), k=1)
    costs = np.where(np.arange(len(gaps)) == 0, 0, np.inf)
    predecessors = []
    for width in word_widths / text_height:
        totals = np.where(is_forward, costs[:, None] + (spans - width) ** 2 / (0.3 + 0.3 * width), np.inf)
        predecessors.append(totals.argmin(axis=0))
        costs = totals.min(axis=0) - rewards
    indexes = [len(gaps) - 1]
    for predecessor in reversed(predecessors):
        indexes.append(int(predecessor[indexes[-1]]))
    return indexes[::-1]
