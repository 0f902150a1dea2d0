"""The stages from an image to a Page."""

import cv2
import numpy as np
from PIL import Image

from plainlab.analysis.extraction.decoding.images import encode_jpeg
from plainlab.analysis.extraction.ocr.cells import Cell, find_cells
from plainlab.analysis.extraction.ocr.ink import extract_ink, invert_filled_regions, normalize_polarity
from plainlab.analysis.extraction.ocr.model_selection import choose_model
from plainlab.analysis.extraction.ocr.raster import Raster
from plainlab.analysis.extraction.ocr.recognition import recognize_cell
from plainlab.analysis.extraction.ocr.rectification import deskew_page, dewarp_page
from plainlab.analysis.extraction.ocr.rules import erase_rules
from plainlab.analysis.extraction.ocr.surroundings import smooth_surroundings
from plainlab.analysis.extraction.ocr.text_metrics import measure_text
from plainlab.analysis.extraction.page import Box, Page, Word

MIN_CELL_CONFIDENCE = 30


def recognize_page(image: Image.Image, index: int) -> Page:
    gray = smooth_surroundings(normalize_polarity(np.asarray(image.convert("L"))))
    metrics = measure_text(gray)
    if metrics is None:
        return Page(index, image.width, image.height, (), is_ocr=True, image=encode_jpeg(image))
    deskewed = deskew_page(gray, metrics)
    gray, cells = segment_page(deskewed)
    choice = choose_model(cells)
    if choice.is_upside_down:
        gray, cells = segment_page(cv2.rotate(deskewed, cv2.ROTATE_180))
    words: list[Word] = []
    illegible_boxes: list[Box] = []
    for cell in cells:
        cell_words = recognize_cell(cell, choice.model)
        if any(word.confidence >= MIN_CELL_CONFIDENCE or len(word.text) > 3 for word in cell_words):
            words += cell_words
        elif cell.box.width >= cell.box.height:
            illegible_boxes.append(cell.box)
    height, width = gray.shape
    return Page(index, width, height, tuple(words), True, encode_jpeg(Image.fromarray(gray)), tuple(illegible_boxes))


def segment_page(deskewed: Raster) -> tuple[Raster, list[Cell]]:
    gray = dewarp_page(deskewed)
    return gray, find_cells(erase_rules(extract_ink(invert_filled_regions(gray))))
