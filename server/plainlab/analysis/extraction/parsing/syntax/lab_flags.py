"""The lab's own marks on a row."""

from collections.abc import Sequence

from plainlab.analysis.extraction.parsing.syntax.text import fold_text
from plainlab.analysis.extraction.parsing.vocabulary import match_whole
from plainlab.analysis.printed import LabFlag

_SYMBOLS = {LabFlag.HIGH: "+↑▲⬆△⇧>", LabFlag.LOW: "-↓▼⬇▽⇩<", LabFlag.ABNORMAL: "*!#x✗✘"}
# Cyrillic "Н" stands for "норма" or "ниже", unless OCR made it of a Latin "H".
_CYRILLIC_EN = ("Н", "н")


def read_lab_flag(marks: Sequence[str], is_ocr: bool) -> LabFlag | None:
    """Return the flag that `marks` give. A direction wins over a bare mark."""
    flags = [_read_mark(mark) for mark in marks if is_ocr or mark not in _CYRILLIC_EN]
    return next((flag for flag in _SYMBOLS if flag in flags), None)


def _read_mark(mark: str) -> LabFlag | None:
    if category := match_whole("flags", mark):
        return LabFlag(category) if category in LabFlag else None
    return next((flag for flag, symbols in _SYMBOLS.items() if set(symbols) & set(fold_text(mark))), None)
