"""Runs Tesseract on one cell."""

import os
from dataclasses import dataclass, replace
from functools import cache
from itertools import pairwise

import cv2
import numpy as np
from tesserocr import OEM, PSM, RIL, PyTessBaseAPI, iterate_level

from plainlab.analysis.extraction.ocr.cells import Cell
from plainlab.analysis.extraction.ocr.raster import Raster, find_runs, resize_raster

# In units of the text's height. The models were trained on tight crops and read wide side margins as "_" or ".".
MARGIN_ABOVE = 0.25
MARGIN_BELOW = 0.35
SIDE_MARGIN = 0.12
SHARPENING_RADIUS = 0.11
MAX_EDGE_ERROR = 0.6
GAP_INK_LEVEL = 128


@dataclass(frozen=True, slots=True)
class Variant:
    """One way to read a cell. Variants make different mistakes, which is what voting relies on."""

    model: str
    stretch: float = 1
    sharpening: float = 1


@dataclass(frozen=True, slots=True)
class Token:
    text: str
    # In page pixels.
    left: float
    right: float
    confidence: float


@cache
def load_model(model: str) -> PyTessBaseAPI:
    """Return the process's instance for a Tesseract language code. An instance serves one thread at a time."""
    variables = {"tessedit_do_invert": "0", "user_defined_dpi": "300", "debug_file": os.devnull}
    return PyTessBaseAPI(lang=model, psm=PSM.RAW_LINE, oem=OEM.LSTM_ONLY, variables=variables)


def read_cell(cell: Cell, variant: Variant) -> list[Token]:
    ink, origin = crop_line(cell)
    if variant.sharpening:
        blurred = cv2.GaussianBlur(ink, (0, 0), SHARPENING_RADIUS * cell.box.height)
        ink = cv2.addWeighted(ink, 1 + variant.sharpening, blurred, -variant.sharpening, 0)
    image = 255 - resize_raster(ink, variant.stretch, 1)
    api = load_model(variant.model)
    api.SetImageBytes(image.tobytes(), image.shape[1], image.shape[0], 1, image.shape[1])
    api.Recognize()
    tokens = []
    for word in iterate_level(api.GetIterator(), RIL.WORD):
        if not word.Empty(RIL.WORD) and (text := word.GetUTF8Text(RIL.WORD).strip()):
            left, _, right, _ = word.BoundingBox(RIL.WORD)
            tokens.append(
                Token(
                    text, origin + left / variant.stretch, origin + right / variant.stretch, word.Confidence(RIL.WORD)
                )
            )
    return snap_to_gaps(tokens, cell)


def snap_to_gaps(tokens: list[Token], cell: Cell) -> list[Token]:
    """Move the edges of each token, which Tesseract gives only roughly, to the blank columns between the words."""
    if not tokens:
        return []
    is_blank = cell.ink.max(axis=0) < GAP_INK_LEVEL
    gaps = [(cell.left + start, cell.left + end) for start, end in find_runs(is_blank)]
    edges = [cell.box.left]
    for token, next_token in pairwise(tokens):
        x = min(max((token.right + next_token.left) / 2, edges[-1]), cell.box.right)
        nearby_gaps = [
            (start, end)
            for start, end in gaps
            if edges[-1] < start
            and end < cell.box.right
            and max(start - x, x - end) <= MAX_EDGE_ERROR * cell.box.height
        ]
        edges += max(nearby_gaps, key=lambda gap: gap[1] - gap[0] - 0.2 * abs(sum(gap) / 2 - x), default=(x, x))
    edges.append(cell.box.right)
    return [
        replace(token, left=left, right=right)
        for token, left, right in zip(tokens, edges[::2], edges[1::2], strict=True)
    ]


def crop_line(cell: Cell) -> tuple[Raster, int]:
    """Return the ink with the same relative margins for every cell, and the page x of its first column."""
    height = cell.box.height
    above, below = round(MARGIN_ABOVE * height), round(MARGIN_BELOW * height)
    padding = round(SIDE_MARGIN * height)
    top, bottom = round(cell.box.top) - cell.top - above, round(cell.box.bottom) - cell.top + below
    left, right = max(0, round(cell.box.left) - cell.left - padding), round(cell.box.right) - cell.left + padding
    ink = cell.ink[max(0, top) : bottom, left:right]
    return np.pad(ink, ((max(0, -top), max(0, bottom - cell.ink.shape[0])), (0, 0))), cell.left + left
