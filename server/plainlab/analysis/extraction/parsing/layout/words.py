"""Removes leaders, rules, text gauges and footnote marks from words, and the commonest OCR damage."""

import re
from collections.abc import Iterable
from dataclasses import replace

from plainlab.analysis.extraction.page import Page, Word
from plainlab.analysis.extraction.parsing.layout.cells import build_cell
from plainlab.catalog.unit_repair import repair_unit
from plainlab.catalog.units import parse_unit

_SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹⁽⁾⁺⁻"
_EXPONENT = r"(?<![\d.,])10(?:[³⁴⁵⁶⁹]|¹²)|[mмt][²³]"
_FOOTNOTE = re.compile(rf"({_EXPONENT})|[{_SUPERSCRIPTS}][{_SUPERSCRIPTS},]*\)?|[†‡✓✔®™]")
# Three points between digits are a range's dash.
_SEPARATOR = re.compile(r"(?!(?<=\d)\.{3}\d)[.·]{3,}|…{2,}\.*|[-_=─—]{3,}|[|│¦]")
_GAUGE = re.compile(r"(?=.*[-.·_])[^\w+]{6,}|\*?[(\[](?=.*\*|---)(?=.*[-.])[-.*]{3,}[)\]]\*?")
# Most words need no cleaning: they have no superscript, and no two marks in a row.
_PLAIN_WORD = re.compile(r"[-<>(]?[0-9A-Za-zÀ-ɏЀ-ӿµ%]*(?:[-.,/^:][0-9A-Za-zÀ-ɏЀ-ӿµ%]+)*[,:)]?")
_BULLET = re.compile(r"[·•_]{1,2}|\.\.|[●○◦■□▪►▸›]")
_FOOTNOTE_LABEL = re.compile(r"\d\)(?=[^\W\d]|$)")
_DIGIT_LOOKALIKES = str.maketrans("OoОоlIЗзбS:;", "0000113365.,")
_MISREAD_NUMBER = re.compile(r"(?=.*\d)[<>]?[\dOoОоlIЗзбS]+[.,][\dOoОоlIЗзбS]*[\dOoОо]|\d[\dOoОо]+|(?!1:)\d+[:;]\d")
_JOINED_CONNECTOR = re.compile(r"([\d.,]*\d|l)a(\d[\d.,]*)")
_JOINED_LABEL = re.compile(r"(?<=\d)(?=[^\W\d]:\d)")
_UNIT_LIKE = re.compile(r"(?:[xX]?10\D|[^\W\d])\S*/\S+")
_MISREAD_SIGN = re.compile(r"«[\d.,]*")
_SPECK = re.compile(
    r"(?<=\d)[`'‘’“”\"_](?=\D|$)(?!/)|(?<=[.,]\d):(?=\w$)|^[`'‘’“”\"_]+(?=[\d<>])|(?<=:)\.(?=\d[.,])|(?<=\d)\.(?=[^\W\d]{1,4}/)"
)


def clean_words(page: Page) -> list[Word]:
    words = [part for word in page.words if word.box.height > 0 for part in _clean_word(word)]
    return [_repair_word(word) for word in words] if page.is_ocr else words


def find_footnote_labels(words: Iterable[Word]) -> tuple[str, ...]:
    """Return the labels, such as "1)", that open the page's footnotes."""
    return tuple({match.group() for word in words if ")" in word.text and (match := _FOOTNOTE_LABEL.match(word.text))})


def strip_footnote_labels(line_words: list[Word], labels: tuple[str, ...]) -> list[Word]:
    """Cut a label that is printed in full size from the number before it: "1.01)" is 1.0 with footnote 1."""
    if not labels or any("(" in word.text for word in line_words):
        return line_words
    return [
        replace(word, text=word.text[:-2]) if word.text.endswith(labels) and word.text[-3:-2].isdecimal() else word
        for word in line_words
    ]


def _repair_word(word: Word) -> Word:
    """Undo the misreadings that would hide a number or a unit. A number that held letters becomes disputed."""
    text = word.text if word.text.startswith(("10", "x10")) else _SPECK.sub(" ", word.text).strip()
    if _MISREAD_SIGN.fullmatch(text):
        return replace(word, text=text.replace("«", "<"), is_disputed=True)
    text = _JOINED_LABEL.sub(" ", text)
    if match := _JOINED_CONNECTOR.fullmatch(text):
        return replace(word, text=f"{match[1].translate(_DIGIT_LOOKALIKES)} a {match[2]}")
    if _UNIT_LIKE.fullmatch(text) and parse_unit(text) is None:
        return replace(word, text=repair_unit(text) or text)
    if _MISREAD_NUMBER.fullmatch(text) and (digits := text.translate(_DIGIT_LOOKALIKES)) != text:
        return replace(word, text=digits, is_disputed=True)
    return word if text == word.text else replace(word, text=text)


def _clean_word(word: Word) -> list[Word]:
    if word.text.isalpha() or _PLAIN_WORD.fullmatch(word.text):
        return [word]
    if _GAUGE.fullmatch(word.text) or _BULLET.fullmatch(word.text):
        return []
    text = _FOOTNOTE.sub(lambda match: match[1] or "", word.text)
    word = word if text == word.text else replace(word, text=text)
    if not _SEPARATOR.search(text):
        return [word] if text else []
    cell = build_cell([word])
    masked_text = _SEPARATOR.sub(lambda match: " " * len(match.group()), text)
    parts = (cell.slice(*match.span()) for match in re.finditer(r"\S+", masked_text))
    return [replace(word, text=part.text, box=part.box) for part in parts]
