"""Corrections that need all rows of the report."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace

from plainlab.analysis.extraction.parsing.assembly.rows import ParsedRow
from plainlab.analysis.extraction.parsing.syntax.lab_flags import read_lab_flag
from plainlab.analysis.printed import LabFlag, PrintedRow
from plainlab.enums import Comparator

MIN_COMPARATOR_FLAG_COUNT = 3
_SYMBOL_MARKS = frozenset("-–—▼▲▽△")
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


def drop_false_marks(rows: Sequence[ParsedRow]) -> list[ParsedRow]:
    """A dash or a triangle that most of its rows contradict fills empty cells or is a gauge's pointer."""
    verdicts_by_mark: dict[str, list[bool]] = defaultdict(list)
    for parsed in rows:
        for mark in _SYMBOL_MARKS.intersection(parsed.result.flags if len(parsed.row.ranges) == 1 else ()):
            verdicts_by_mark[mark].append(_compute_direction(parsed.row) is read_lab_flag([mark], parsed.is_ocr))
    false_marks = {
        mark for mark, verdicts in verdicts_by_mark.items() if verdicts.count(False) > max(1, verdicts.count(True))
    }
    return [
        parsed if false_marks.isdisjoint(parsed.result.flags) else _drop_marks(parsed, false_marks) for parsed in rows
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


def _drop_marks(parsed: ParsedRow, marks: set[str]) -> ParsedRow:
    lab_flag = read_lab_flag([mark for mark in parsed.result.flags if mark not in marks], parsed.is_ocr)
    return replace(parsed, row=replace(parsed.row, lab_flag=lab_flag))


def _get_comparator_flag(row: PrintedRow) -> LabFlag | None:
    return _FLAGS_BY_COMPARATOR.get(row.comparator) if row.comparator else None


def _compute_direction(row: PrintedRow) -> LabFlag | None:
    if row.value is None or len(row.ranges) != 1:
        return None
    low, high = row.ranges[0].low, row.ranges[0].high
    if low is not None and row.value < low:
        return LabFlag.LOW
    return LabFlag.HIGH if high is not None and row.value > high else None
