"""The conventions that hold throughout one report."""

from collections.abc import Sequence
from dataclasses import dataclass

from plainlab.analysis.extraction.parsing.detection.blocks import Block
from plainlab.analysis.extraction.parsing.syntax.numbers import detect_decimal_separator
from plainlab.catalog.units import parse_unit
from plainlab.enums import Language


@dataclass(frozen=True, slots=True)
class ReportStyle:
    decimal_separator: str
    # The legible units of the rows, with repetitions.
    units: tuple[str, ...]


def detect_style(blocks: Sequence[Block], language: Language) -> ReportStyle:
    results = [result for block in blocks for result in block.results]
    texts = [cell.text for result in results for cell in (result.value, *result.references)]
    units = [result.unit.text.strip("()[] ") for result in results if result.unit]
    return ReportStyle(
        decimal_separator=detect_decimal_separator(texts, default="." if language is Language.EN else ","),
        units=tuple(unit for unit in units if "/" in unit and parse_unit(unit)),
    )
