"""Builds the words that a reader sees on a PDF page from its text layer."""

import re
from collections import defaultdict
from contextlib import closing
from dataclasses import replace

import pypdfium2 as pdfium

from plainlab.analysis.extraction.decoding.characters import SUPERSCRIPTS, normalize_word
from plainlab.analysis.extraction.decoding.orientation import rotate_upright
from plainlab.analysis.extraction.decoding.pdf import POINTS_PER_INCH, render_bitmap
from plainlab.analysis.extraction.decoding.pictures import Picture, hide_pictures
from plainlab.analysis.extraction.decoding.text_runs import DESCENT, TextRun, read_runs
from plainlab.analysis.extraction.page import Box, Word

SUPERSCRIPT_TEXT = re.compile(r"[(\[]?[-−+]?\d{1,2}(,\d{1,2})*[)\],]?")
# In units of the font size of the text that the superscript is attached to.
MAX_SUPERSCRIPT_GAP = 0.7
MAX_SUPERSCRIPT_SIZE = 0.9
MAX_SUPERSCRIPT_RISE = 0.65
MIN_SUPERSCRIPT_RISE = 0.15
MIN_FULL_SIZE_SUPERSCRIPT_RISE = 0.25
# In units of the word's height.
MAX_OVERPRINT_OFFSET = 0.2
# In grey levels.
MIN_VISIBLE_CONTRAST = 8


def read_text_layer(pdf_page: pdfium.PdfPage) -> list[Word]:
    """Return the words in points, and turn `pdf_page` so that they are upright."""
    with closing(pdf_page.get_textpage()) as text_page:
        rotate_upright(pdf_page, text_page)
        runs = read_runs(pdf_page, text_page)
    mark_superscripts(runs)
    return merge_overprinted_words(join_runs(runs))


def mark_superscripts(runs: list[TextRun]) -> None:
    """Rewrite raised digits as Unicode superscripts, so that an exponent or a footnote mark joins no number."""
    for index, run in enumerate(runs):
        if not SUPERSCRIPT_TEXT.fullmatch(run.text):
            continue
        neighbors = runs[max(0, index - 1) : index] + runs[index + 1 : index + 2]
        if any(is_raised(run, neighbor) for neighbor in neighbors):
            run.text = run.text.translate(SUPERSCRIPTS)


def is_raised(run: TextRun, base: TextRun) -> bool:
    font_size = base.style.font_size
    rise = (base.style.baseline - run.style.baseline) / font_size
    gap = max(run.left - base.right, base.left - run.right) / font_size
    if rise > MAX_SUPERSCRIPT_RISE or gap > MAX_SUPERSCRIPT_GAP:
        return False
    if run.style.font_size <= MAX_SUPERSCRIPT_SIZE * font_size:
        return rise >= MIN_SUPERSCRIPT_RISE
    return rise >= MIN_FULL_SIZE_SUPERSCRIPT_RISE and not run.starts_word and base.text.endswith("10")


def join_runs(runs: list[TextRun]) -> list[Word]:
    groups: list[list[TextRun]] = []
    for run in runs:
        if run.starts_word:
            groups.append([])
        groups[-1].append(run)
    return [word for group in groups if (word := build_word(group)).text]


def build_word(runs: list[TextRun]) -> Word:
    text, right, style = runs[0].text, runs[0].right, runs[0].style
    for run in runs[1:]:
        text, right = text + run.text, max(right, run.right)
        style = run.style if run.style.font_size > style.font_size else style
    bottom = style.baseline + DESCENT * style.font_size
    return Word(normalize_word(text), Box(runs[0].left, bottom - style.font_size, right, bottom), style.is_bold)


def merge_overprinted_words(words: list[Word]) -> list[Word]:
    """Keep one bold copy of a word that is printed again with a small offset to imitate a bold font."""
    merged_words: list[Word] = []
    indexes_by_text: dict[str, list[int]] = defaultdict(list)
    for word in words:
        for index in indexes_by_text[word.text]:
            box = merged_words[index].box
            max_offset = MAX_OVERPRINT_OFFSET * (box.bottom - box.top)
            if abs(box.top - word.box.top) <= max_offset and abs(box.left - word.box.left) <= max_offset:
                merged_words[index] = replace(word, is_bold=True)
                break
        else:
            indexes_by_text[word.text].append(len(merged_words))
            merged_words.append(word)
    return merged_words


def drop_hidden_words(words: list[Word], pdf_page: pdfium.PdfPage, pictures: list[Picture]) -> list[Word]:
    """Drop words that leave no mark on the rendered page: white on white, covered, clipped or off the page."""
    if not words:
        return []
    # Decoding the pictures would take most of the time, and only light text needs them to show.
    with hide_pictures(pictures):
        visible_words = select_visible_words(words, pdf_page)
    hidden_words = set(words).difference(visible_words) if pictures and len(visible_words) < len(words) else set()
    is_on_picture = any(
        picture.box.contains_center(word.box) for word in hidden_words if word.text[0].isalnum() for picture in pictures
    )
    return select_visible_words(words, pdf_page) if is_on_picture else visible_words


def select_visible_words(words: list[Word], pdf_page: pdfium.PdfPage) -> list[Word]:
    bitmap = render_bitmap(pdf_page, POINTS_PER_INCH, is_grayscale=True)
    width, height = pdf_page.get_size()
    scale, stride = bitmap.width / width, bitmap.stride
    pixels = bytes(bitmap.buffer)

    def has_contrast(row: int, left: int, right: int) -> bool:
        levels = pixels[row * stride + left : row * stride + right]
        return bool(levels) and max(levels) - min(levels) >= MIN_VISIBLE_CONTRAST

    def is_visible(box: Box) -> bool:
        x, y = box.center_x, box.center_y
        if not (0 <= x < width and 0 <= y < height):
            return False
        left, right = max(0, int(box.left * scale)), int(box.right * scale) + 1
        # The middle row settles almost every word.
        return has_contrast(int(y * scale), left, right) or any(
            has_contrast(row, left, right) for row in range(max(0, int(box.top * scale)), int(box.bottom * scale))
        )

    return [word for word in words if is_visible(word.box)]
