"""Removes typographic decoration from words: leaders, rules, text gauges and footnote marks."""

import re
from collections.abc import Iterable
from dataclasses import replace

from plainlab.analysis.extraction.page import Word
from plainlab.analysis.extraction.parsing.cells import build_cell

_SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹⁽⁾⁺⁻"
_EXPONENT = r"(?<![\d.,])10(?:[³⁴⁵⁶⁹]|¹²)|[mмt][²³]"
_FOOTNOTE = re.compile(rf"({_EXPONENT})|[{_SUPERSCRIPTS}][{_SUPERSCRIPTS},]*\)?|[†‡✓✔®™]")
# Three points between digits are a range's dash.
_SEPARATOR = re.compile(r"(?!(?<=\d)\.{3}\d)[.·]{3,}|…{2,}\.*|[-_=─—]{3,}|[|│¦]")
_GAUGE = re.compile(r"(?=.*[-.·_])[^\w+]{6,}")
_LONE_POINT = re.compile(r"[.·•_]{1,2}")


def clean_words(words: Iterable[Word]) -> list[Word]:
    return [part for word in words if word.box.height > 0 for part in _clean_word(word)]


def _clean_word(word: Word) -> list[Word]:
    if word.text.isascii() and word.text.isalnum():
        return [word]
    if _GAUGE.fullmatch(word.text) or _LONE_POINT.fullmatch(word.text):
        return []
    text = _FOOTNOTE.sub(lambda match: match[1] or "", word.text)
    if not _SEPARATOR.search(text):
        return [replace(word, text=text)] if text else []
    cell = build_cell([replace(word, text=text)])
    masked_text = _SEPARATOR.sub(lambda match: " " * len(match.group()), text)
    parts = (cell.slice(*match.span()) for match in re.finditer(r"\S+", masked_text))
    return [replace(word, text=part.text, box=part.box) for part in parts]
