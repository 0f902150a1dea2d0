"""Recognises lines that look like a row and continue the row above: a second unit, or wrapped words."""

from dataclasses import replace
from decimal import Decimal

from plainlab.analysis.extraction.parsing.detection.blocks import MAX_WRAP_PITCH, Block, has_value
from plainlab.analysis.extraction.parsing.detection.results import Result
from plainlab.analysis.extraction.parsing.layout.cells import measure_pitch
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.names import is_known_name
from plainlab.analysis.extraction.parsing.syntax.numbers import parse_number
from plainlab.analysis.extraction.parsing.syntax.text import fold_text
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind
from plainlab.catalog.conversion import convert_value
from plainlab.catalog.matching import match_analyte

MAX_PREPOSITION_LENGTH = 2
# Both numbers are rounded.
MAX_CONVERSION_ERROR = Decimal("0.04")


def read_second_unit(results: list[Result], above: Block, preceding: list[Line]) -> Block | None:
    """Read a value that repeats the row above in another unit. In place of a name it may have the method."""
    first, second = above.results[0], results[0]
    if len(results) != 1 or second.line.page is not first.line.page or second.has_known_name:
        return None
    is_adjacent = len(preceding) <= 1 and all(line.box.right < second.value.box.left for line in preceding)
    if not (is_adjacent and first.name and first.unit and second.unit):
        return None
    match = match_analyte(first.name.text, second.unit.text) if second.unit.text != first.unit.text else None
    if match is None:
        return None
    is_nameless = (
        second.name is None and has_value(second.line, second.columns) and preceding in ([], [above.name_line])
    )
    if not (is_nameless or _is_converted(first, second, match.code)):
        return None
    return Block(
        [replace(second, name=first.name)], above.name_line if above.name_line in preceding else second.line, preceding
    )


def continues_worded_row(result: Result, above: Block, preceding: list[Line]) -> bool:
    """Tell whether the line holds the wrapped ends of both the name and the worded result of the row above."""
    name = result.name
    if name is None or result.kind not in (Kind.TEXT, Kind.QUALITATIVE) or result.unit:
        return False
    if any(line.box.left < name.box.right for line in preceding) or above.line.text[0].islower():
        return False
    first_word = name.text.split()[0]
    opens_name = is_known_name(name.text) and len(first_word) > MAX_PREPOSITION_LENGTH
    is_name_end = (first_word.islower() or first_word[0] == "(") and not opens_name
    is_close = measure_pitch(above.line.cells[0].box, name.box) <= MAX_WRAP_PITCH
    return is_name_end and is_close and (not result.references or above.results[0].value.text.istitle())


def _is_converted(first: Result, second: Result, analyte_code: str) -> bool:
    if not (first.kind is second.kind is Kind.NUMBER and first.unit and second.unit):
        return False
    first_value, second_value = (parse_number(fold_text(result.value.text), ",") for result in (first, second))
    converted = convert_value(first_value, first.unit.text, second.unit.text, analyte_code)
    return converted is not None and abs(converted - second_value) <= MAX_CONVERSION_ERROR * abs(second_value)
