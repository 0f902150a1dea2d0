"""Runs Tesseract on one cell."""

import os
from dataclasses import dataclass
from functools import cache

import cv2
from tesserocr import OEM, PSM, RIL, PyTessBaseAPI, iterate_level

from plainlab.analysis.extraction.ocr.cells import Cell
from plainlab.analysis.extraction.ocr.corrections import correct_reading
from plainlab.analysis.extraction.ocr.raster import Raster, resize_raster, sharpen_raster
from plainlab.analysis.extraction.ocr.tokens import Token, locate_tokens

LATIN_MODELS = ("eng", "spa", "deu")
CYRILLIC_MODELS = ("rus", "ukr")

# In units of the text's height. The models were trained on tight crops and read wide side margins as "_" or ".".
MARGIN_ABOVE = 0.25
MARGIN_BELOW = 0.35
SIDE_MARGIN = 0.12


@dataclass(frozen=True, slots=True)
class Variant:
    """One way to read a cell. Variants make different mistakes, which is what voting relies on."""

    model: str
    stretch: float = 1
    sharpening: float = 1


@cache
def load_model(model: str) -> PyTessBaseAPI:
    """Return the process's instance for a Tesseract language code. An instance serves one thread at a time."""
    variables = {"tessedit_do_invert": "0", "user_defined_dpi": "300", "debug_file": os.devnull}
    return PyTessBaseAPI(lang=model, psm=PSM.RAW_LINE, oem=OEM.LSTM_ONLY, variables=variables)


def read_cell(cell: Cell, variant: Variant) -> list[Token]:
    ink = sharpen_raster(crop_line(cell), cell.box.height, variant.sharpening)
    image = 255 - resize_raster(ink, variant.stretch, 1)
    api = load_model(variant.model)
    api.SetImageBytes(image.tobytes(), image.shape[1], image.shape[0], 1, image.shape[1])
    api.Recognize()
    iterator = iterate_level(api.GetIterator(), RIL.WORD)
    words = [(word.GetUTF8Text(RIL.WORD), word.Confidence(RIL.WORD)) for word in iterator if not word.Empty(RIL.WORD)]
    return locate_tokens(correct_reading([(text.strip(), score) for text, score in words if text.strip()]), cell)


def crop_line(cell: Cell) -> Raster:
    """Return the ink with the same relative margins for every cell."""
    height = cell.box.height
    above, below = round(MARGIN_ABOVE * height), round(MARGIN_BELOW * height)
    padding = round(SIDE_MARGIN * height)
    top, bottom = round(cell.box.top) - cell.top - above, round(cell.box.bottom) - cell.top + below
    left, right = max(0, round(cell.box.left) - cell.left - padding), round(cell.box.right) - cell.left + padding
    ink = cell.ink[max(0, top) : bottom, left:right]
    return cv2.copyMakeBorder(ink, max(0, -top), max(0, bottom - cell.ink.shape[0]), 0, 0, cv2.BORDER_CONSTANT)
