"""The stages from an image to a Page."""

from dataclasses import replace

import cv2
import numpy as np
from PIL import Image

from plainlab.analysis.errors import ErrorDetail
from plainlab.analysis.extraction.decoding.images import encode_jpeg
from plainlab.analysis.extraction.ocr.cells import Cell, find_cells
from plainlab.analysis.extraction.ocr.engine import CYRILLIC_MODELS, LATIN_MODELS, load_model
from plainlab.analysis.extraction.ocr.focus import measure_sharpness, sharpen_page
from plainlab.analysis.extraction.ocr.glyphs import load_layers
from plainlab.analysis.extraction.ocr.ink import extract_ink, invert_filled_regions, normalize_polarity
from plainlab.analysis.extraction.ocr.lexicon import is_known_text, load_name_words, load_word_languages
from plainlab.analysis.extraction.ocr.model_selection import choose_model
from plainlab.analysis.extraction.ocr.noise import extract_denoised_ink, is_noisy
from plainlab.analysis.extraction.ocr.raster import Raster
from plainlab.analysis.extraction.ocr.recognition import recognize_cell
from plainlab.analysis.extraction.ocr.rectification import deskew_page, dewarp_page
from plainlab.analysis.extraction.ocr.rules import erase_rules
from plainlab.analysis.extraction.ocr.surroundings import smooth_surroundings
from plainlab.analysis.extraction.ocr.text_metrics import measure_text
from plainlab.analysis.extraction.page import Box, Page, Word

MIN_CELL_CONFIDENCE = 30
MIN_WORD_LENGTH = 4
MIN_PEAK_INK_LEVEL = 155
# Below this score of its sample, a page would give only guesses, and slowly.
MIN_PAGE_SCORE = 38
# In pixels of the uploaded image. An illegible page with smaller glyphs needs a closer photo, not a steadier one.
MIN_SOURCE_GLYPH_HEIGHT = 8


def preload_models() -> None:
    load_name_words()
    load_word_languages()
    load_layers()
    for model in (*LATIN_MODELS, *CYRILLIC_MODELS):
        load_model(model)


def recognize_page(image: Image.Image, index: int) -> Page:
    source = np.asarray(image if image.mode == "L" else image.convert("L"))
    gray = smooth_surroundings(normalize_polarity(source))
    metrics = measure_text(gray)
    if metrics is None:
        return build_page(index, source)
    deskewed = deskew_page(gray, metrics)
    sharpness = measure_sharpness(gray, metrics)
    gray, cells = segment_page(deskewed, sharpness)
    choice, score = choose_model(cells)
    defect = ErrorDetail.LOW_RESOLUTION if metrics.glyph_height < MIN_SOURCE_GLYPH_HEIGHT else ErrorDetail.LOW_SHARPNESS
    if score < MIN_PAGE_SCORE:
        page = build_page(index, source)
        return replace(page, illegible_boxes=(Box(0, 0, page.width, page.height),), likely_defect=defect)
    if choice.is_upside_down:
        gray, cells = segment_page(cv2.rotate(deskewed, cv2.ROTATE_180), sharpness)
    words, illegible_boxes = recognize_cells(cells, choice.model)
    return replace(build_page(index, gray), words=words, illegible_boxes=illegible_boxes, likely_defect=defect)


def segment_page(deskewed: Raster, sharpness: float) -> tuple[Raster, list[Cell]]:
    gray = dewarp_page(deskewed)
    dark_on_light = invert_filled_regions(gray)
    ink = erase_rules(extract_ink(sharpen_page(dark_on_light, sharpness)))
    return gray, find_cells(erase_rules(extract_denoised_ink(dark_on_light)) if is_noisy(ink) else ink)


def recognize_cells(cells: list[Cell], model: str) -> tuple[tuple[Word, ...], tuple[Box, ...]]:
    """Return the words, and the boxes of the cells that gave none."""
    words: list[Word] = []
    illegible_boxes = []
    for cell in cells:
        cell_words = [] if is_smudge(cell) else recognize_cell(cell, model)
        if any(map(is_legible, cell_words)):
            words += cell_words
        else:
            illegible_boxes.append(cell.box)
    return tuple(words), tuple(illegible_boxes)


def is_smudge(cell: Cell) -> bool:
    return cell.box.width < 2 * cell.box.height and int(cell.ink.max()) < MIN_PEAK_INK_LEVEL


def is_legible(word: Word) -> bool:
    return word.confidence >= MIN_CELL_CONFIDENCE or len(word.text) >= MIN_WORD_LENGTH or is_known_text(word.text)


def build_page(index: int, gray: Raster) -> Page:
    height, width = gray.shape
    return Page(index, width, height, words=(), is_ocr=True, image=encode_jpeg(Image.fromarray(gray)))
