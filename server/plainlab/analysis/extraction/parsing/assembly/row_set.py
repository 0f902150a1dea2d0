"""Corrections that need all rows of the report."""

from collections.abc import Sequence
from dataclasses import replace

from plainlab.analysis.extraction.parsing.assembly.rows import ParsedRow
from plainlab.analysis.printed import LabFlag, PrintedRow
from plainlab.enums import Comparator

MIN_COMPARATOR_FLAG_COUNT = 3
_FLAGS_BY_COMPARATOR = {Comparator.LESS: LabFlag.LOW, Comparator.GREATER: LabFlag.HIGH}


def resolve_comparator_flags(rows: Sequence[ParsedRow]) -> list[ParsedRow]:
    """Where every value outside its range has "<" or ">" pointing that way, the signs are flags, not comparators."""
    outside = [parsed for parsed in rows if _compute_direction(parsed.row)]
    are_all_marked = all(_get_comparator_flag(parsed.row) is _compute_direction(parsed.row) for parsed in outside)
    if len(outside) < MIN_COMPARATOR_FLAG_COUNT or not are_all_marked:
        return list(rows)
    return [
        replace(parsed, row=replace(parsed.row, comparator=None, lab_flag=_get_comparator_flag(parsed.row)))
        if _compute_direction(parsed.row)
        else parsed
        for parsed in rows
    ]


def drop_repeated_rows(rows: Sequence[PrintedRow]) -> tuple[PrintedRow, ...]:
    """Keep one row of a result that a summary or a second panel prints again."""
    kept: dict[object, PrintedRow] = {}
    for index, row in enumerate(rows):
        # A zero or a word often repeats by chance, as in a urine strip and its sediment.
        key = (row.analyte_code, row.value, row.comparator, row.unit) if row.value else index
        if key not in kept or (row.ranges and not kept[key].ranges):
            kept[key] = row
    return tuple(kept.values())


def _get_comparator_flag(row: PrintedRow) -> LabFlag | None:
    return _FLAGS_BY_COMPARATOR.get(row.comparator) if row.comparator else None


def _compute_direction(row: PrintedRow) -> LabFlag | None:
    if row.value is None or len(row.ranges) != 1:
        return None
    low, high = row.ranges[0].low, row.ranges[0].high
    if low is not None and row.value < low:
        return LabFlag.LOW
    return LabFlag.HIGH if high is not None and row.value > high else None
