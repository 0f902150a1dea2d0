"""Builds Pages from text that is laid out like a monospaced printout."""

import re
from textwrap import dedent

from plainlab.analysis.extraction.page import Box, Page, Word
from plainlab.analysis.extraction.parsing.report import parse_pages

CHARACTER_WIDTH = 5
TEXT_HEIGHT = 10
LINE_PITCH = 14
MARGIN = 30
DISPUTED_MARK = "¿"
HALF_LINE_MARK = "½"


def build_page(text, index=0, is_ocr=False, illegible_boxes=()):
    """A word that ends in ¿ is disputed. A line that starts with ½ stands half a line below the previous one."""
    words = []
    top = MARGIN
    for line in dedent(text).strip("\n").splitlines():
        top += LINE_PITCH / 2 if line.startswith(HALF_LINE_MARK) else LINE_PITCH
        for match in re.finditer(r"\S+", line.replace(HALF_LINE_MARK, " ")):
            word_text = match.group().removesuffix(DISPUTED_MARK)
            left = MARGIN + match.start() * CHARACTER_WIDTH
            box = Box(left, top, left + len(word_text) * CHARACTER_WIDTH, top + TEXT_HEIGHT)
            words.append(Word(word_text, box, is_disputed=word_text != match.group()))
    return Page(index, 600, 840, tuple(words), is_ocr, illegible_boxes=illegible_boxes)


def parse_text(*page_texts, is_ocr=False):
    return parse_pages([build_page(text, index, is_ocr) for index, text in enumerate(page_texts)])


def parse_row(text, is_ocr=False):
    (row,) = parse_text(text, is_ocr=is_ocr).rows
    return row


def describe_rows(report):
    """Return each row as "name | result | unit | bounds", with the bounds of its first normal range."""
    return [_describe_row(row) for row in report.rows]


def _describe_row(row):
    result = row.text_value or f"{row.comparator or ''}{row.value}"
    printed = next((printed for printed in row.ranges if not printed.is_abnormal_tier), None)
    bounds = ""
    if printed:
        low, high = ("" if bound is None else bound for bound in (printed.low, printed.high))
        bounds = printed.expected_text or f"{low}..{high}"
    return f"{row.printed_name} | {result} | {row.unit} | {bounds}".rstrip()
