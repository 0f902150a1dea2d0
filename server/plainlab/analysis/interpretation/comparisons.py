"""The change of a result since the previous result of the same analyte."""

from dataclasses import dataclass
from datetime import date
from decimal import MAX_PREC, ROUND_HALF_UP, Context, Decimal
from enum import StrEnum, auto

from plainlab.analysis.interpretation.context import PatientContext
from plainlab.analysis.interpretation.cycle import get_cycle_status
from plainlab.analysis.interpretation.flags import Position, compute_flag
from plainlab.analysis.interpretation.ranges import select_range
from plainlab.analysis.printed import PrintedRow
from plainlab.catalog.conversion import convert_value, infer_unit
from plainlab.enums import CyclePhase, Flag

MIN_SIGNIFICANT_DIGITS = 2

# quantize raises when its result has more digits than the precision, as a mistyped number can.
_ROUNDING_CONTEXT = Context(prec=MAX_PREC, rounding=ROUND_HALF_UP)


class Direction(StrEnum):
    ROSE = auto()
    FELL = auto()
    UNCHANGED = auto()
    NOT_COMPARABLE = auto()


@dataclass(frozen=True, slots=True)
class DatedRow:
    """A result of a confirmed report, with the patient as of that report's date."""

    row: PrintedRow
    lab_date: date
    context: PatientContext


@dataclass(frozen=True, slots=True)
class Change:
    direction: Direction
    previous_date: date
    previous_flag: Flag
    # Both are in the newer result's unit, and None when the results are not comparable.
    previous_value: Decimal | None
    delta: Decimal | None
    is_back_in_range: bool
    is_phase_different: bool


def compare_with_previous(row: PrintedRow, position: Position, context: PatientContext, previous: DatedRow) -> Change:
    previous_value = _convert_previous_value(previous.row, row)
    delta = None if previous_value is None or row.value is None else row.value - previous_value
    previous_flag = compute_flag(previous.row, select_range(previous.row.ranges, previous.context))
    statuses = {get_cycle_status(row.analyte_code, context), get_cycle_status(row.analyte_code, previous.context)}
    is_phase_different = len(statuses - {None, CyclePhase.NONE}) > 1
    return Change(
        direction=_get_direction(delta),
        previous_date=previous.lab_date,
        previous_flag=previous_flag,
        previous_value=previous_value,
        delta=delta,
        is_back_in_range=previous_flag in (Flag.LOW, Flag.HIGH) and position.is_inside_range,
        is_phase_different=is_phase_different,
    )


def _convert_previous_value(previous_row: PrintedRow, row: PrintedRow) -> Decimal | None:
    if previous_row.value is None or row.value is None or previous_row.comparator or row.comparator:
        return None
    from_unit, to_unit = (infer_unit(item.value, item.unit, row.analyte_code) for item in (previous_row, row))
    converted = convert_value(previous_row.value, from_unit, to_unit, row.analyte_code)
    if converted is None:
        return None
    if converted == previous_row.value:
        return previous_row.value
    return _round_converted_value(converted, previous_row.value, row.value)


def _round_converted_value(converted: Decimal, original: Decimal, newer_value: Decimal) -> Decimal:
    """Round to the newer result's decimals, or finer if the original's significant digits would be lost."""
    digit_count = max(MIN_SIGNIFICANT_DIGITS, len(original.normalize().as_tuple().digits))
    exponent = min(0, int(newer_value.as_tuple().exponent), converted.adjusted() - digit_count + 1)
    rounded = converted.quantize(Decimal(1).scaleb(exponent), context=_ROUNDING_CONTEXT)
    as_newer = rounded.quantize(newer_value, context=_ROUNDING_CONTEXT)
    return as_newer if as_newer == rounded else rounded


def _get_direction(delta: Decimal | None) -> Direction:
    if delta is None:
        return Direction.NOT_COMPARABLE
    if delta == 0:
        return Direction.UNCHANGED
    return Direction.ROSE if delta > 0 else Direction.FELL
