"""Removes the brackets and slashes that OCR makes of a table's vertical rules and of frames around values."""

import re
from collections.abc import Iterator
from dataclasses import replace

from plainlab.analysis.extraction.parsing.layout.cells import Cell, build_cell
from plainlab.analysis.extraction.parsing.layout.lines import Line

_RULE = re.compile(r"[/\\\[\]]")


def drop_stray_marks(lines: list[Line]) -> list[Line]:
    cleaned = (Line(line.page, tuple(_clean_cells(line.cells))) if line.page.is_ocr else line for line in lines)
    return [line for line in cleaned if line.cells]


def _clean_cells(cells: tuple[Cell, ...]) -> Iterator[Cell]:
    for index, cell in enumerate(cells):
        is_closed = any(re.match(r"[^(\[]*[)\]]", other.text.lstrip("[(")) for other in cells[index : index + 2])
        is_opened = any(re.search(r"[(\[]", other.text) for other in cells[max(0, index - 1) : index + 1])
        texts = [word.text for word in cell.words]
        texts[0] = texts[0] if is_closed else texts[0].removeprefix("[").removesuffix("(")
        texts[-1] = texts[-1] if is_opened else texts[-1].removesuffix("]")
        words = [replace(word, text=text) for word, text in zip(cell.words, texts, strict=True) if text]
        if words and not _RULE.fullmatch(cell.text):
            yield cell if " ".join(texts) == cell.text else build_cell(words)
