"""Where a result lies relative to its printed range, and the flag that follows. See docs/interpretation.md."""

from decimal import Decimal
from enum import StrEnum, auto

from plainlab.analysis.interpretation import qualitative
from plainlab.analysis.interpretation.qualitative import Polarity
from plainlab.analysis.printed import PrintedRange, PrintedRow
from plainlab.catalog.analytes import get_analyte
from plainlab.enums import Comparator, Flag, Specimen

NEAR_BOUND_SHARE = Decimal("0.1")
FAR_FROM_BOUND_FACTOR = 2


class Position(StrEnum):
    FAR_BELOW = auto()
    BELOW = auto()
    SLIGHTLY_BELOW = auto()
    NEAR_LOW = auto()
    WITHIN = auto()
    NEAR_HIGH = auto()
    SLIGHTLY_ABOVE = auto()
    ABOVE = auto()
    FAR_ABOVE = auto()
    AS_EXPECTED = auto()
    NOT_AS_EXPECTED = auto()
    POSITIVE = auto()
    LAB_MARKED = auto()
    NO_RANGE = auto()
    NO_MATCHING_RANGE = auto()
    UNDETERMINED = auto()

    @property
    def flag(self) -> Flag:
        return _FLAG_BY_POSITION[self]

    @property
    def is_near_bound(self) -> bool:
        return self in (Position.NEAR_LOW, Position.NEAR_HIGH)

    @property
    def is_inside_range(self) -> bool:
        return self.flag is Flag.IN_RANGE or self.is_near_bound


_POSITIONS_BY_FLAG = {
    Flag.IN_RANGE: {Position.WITHIN, Position.AS_EXPECTED},
    Flag.LOW: {Position.FAR_BELOW, Position.BELOW, Position.SLIGHTLY_BELOW},
    Flag.HIGH: {Position.SLIGHTLY_ABOVE, Position.ABOVE, Position.FAR_ABOVE},
    Flag.DISCUSS: {
        Position.NEAR_LOW,
        Position.NEAR_HIGH,
        Position.NOT_AS_EXPECTED,
        Position.POSITIVE,
        Position.LAB_MARKED,
    },
    Flag.UNKNOWN: {Position.NO_RANGE, Position.NO_MATCHING_RANGE, Position.UNDETERMINED},
}
_FLAG_BY_POSITION = {position: flag for flag, positions in _POSITIONS_BY_FLAG.items() for position in positions}


def compute_flag(row: PrintedRow, selected_range: PrintedRange | None) -> Flag:
    return compute_position(row, selected_range).flag


def compute_position(row: PrintedRow, selected_range: PrintedRange | None) -> Position:
    position = _compare_with_range(row, selected_range)
    is_notable = position.flag in (Flag.LOW, Flag.HIGH) or position is Position.NOT_AS_EXPECTED
    if is_notable:
        return position
    if _is_unexpectedly_positive(row):
        return Position.POSITIVE
    return Position.LAB_MARKED if row.lab_flag else position


def get_possible_extremes(value: Decimal, comparator: Comparator | None) -> tuple[Decimal, Decimal]:
    """Return the lowest and the highest value that a result such as "<0.5" can stand for."""
    floor = Decimal(0) if value > 0 else Decimal("-Infinity")
    match comparator:
        case Comparator.LESS:
            return floor, value.next_minus()
        case Comparator.LESS_OR_EQUAL:
            return floor, value
        case Comparator.GREATER:
            return value.next_plus(), Decimal("Infinity")
        case Comparator.GREATER_OR_EQUAL:
            return value, Decimal("Infinity")
    return value, value


def _compare_with_range(row: PrintedRow, selected_range: PrintedRange | None) -> Position:
    if selected_range is None:
        return Position.NO_MATCHING_RANGE if row.ranges else Position.NO_RANGE
    if row.value is None:
        return _compare_text(row.text_value or "", selected_range)
    if not _has_bounds(selected_range):
        return _compare_number_with_expectation(row, selected_range)
    if row.comparator:
        return _compare_extremes(*get_possible_extremes(row.value, row.comparator), selected_range)
    analyte = get_analyte(row.analyte_code)
    return _compare_number(row.value, selected_range, has_margin=analyte is None or analyte.has_near_bound_margin)


def _compare_number(value: Decimal, bounds: PrintedRange, *, has_margin: bool = False) -> Position:
    low, high = bounds.low, bounds.high
    if low is not None and (value < low or (value == low and bounds.is_low_strict)):
        if low - value <= abs(low) * NEAR_BOUND_SHARE:
            return Position.SLIGHTLY_BELOW
        return Position.FAR_BELOW if low > 0 and value * FAR_FROM_BOUND_FACTOR <= low else Position.BELOW
    if high is not None and (value > high or (value == high and bounds.is_high_strict)):
        if value - high <= abs(high) * NEAR_BOUND_SHARE:
            return Position.SLIGHTLY_ABOVE
        return Position.FAR_ABOVE if high > 0 and value >= high * FAR_FROM_BOUND_FACTOR else Position.ABOVE
    if has_margin and _is_near_bound(value, low, bounds):
        return Position.NEAR_LOW
    if has_margin and _is_near_bound(value, high, bounds):
        return Position.NEAR_HIGH
    return Position.WITHIN


def _is_near_bound(value: Decimal, bound: Decimal | None, bounds: PrintedRange) -> bool:
    if not bound:
        return False
    span = abs(bound)
    if bounds.low is not None and bounds.high is not None:
        span = min(span, bounds.high - bounds.low)
    return span > 0 and abs(value - bound) <= span * NEAR_BOUND_SHARE


def _compare_extremes(lowest: Decimal, highest: Decimal, bounds: PrintedRange) -> Position:
    flags = {_compare_number(lowest, bounds).flag, _compare_number(highest, bounds).flag}
    if len(flags) > 1:
        return Position.UNDETERMINED
    return {Flag.LOW: Position.BELOW, Flag.HIGH: Position.ABOVE}.get(flags.pop(), Position.WITHIN)


def _compare_number_with_expectation(row: PrintedRow, selected_range: PrintedRange) -> Position:
    expects_negative = qualitative.get_polarity(selected_range.expected_text or "") is Polarity.NEGATIVE
    if not expects_negative or row.comparator in (Comparator.LESS, Comparator.LESS_OR_EQUAL):
        return Position.UNDETERMINED
    if row.value == 0:
        return Position.AS_EXPECTED
    # In blood, a number beside "negative" is an assay's index, whose cut-off is not known here.
    analyte = get_analyte(row.analyte_code)
    specimen = analyte.specimen if analyte else row.specimen
    return Position.NOT_AS_EXPECTED if specimen in (Specimen.URINE, Specimen.STOOL) else Position.UNDETERMINED


def _compare_text(text: str, selected_range: PrintedRange) -> Position:
    expected_text = selected_range.expected_text
    if expected_text and qualitative.matches_expected_text(text, expected_text):
        return Position.AS_EXPECTED
    bounds = selected_range if _has_bounds(selected_range) else qualitative.parse_titre_range(expected_text or "")
    quantity = qualitative.parse_quantity(text)
    if bounds and quantity:
        return _compare_extremes(*get_possible_extremes(*quantity), bounds)
    if quantity and quantity[1] in (Comparator.LESS, Comparator.LESS_OR_EQUAL):
        return Position.UNDETERMINED
    if bounds and not bounds.low and qualitative.get_polarity(text) is Polarity.NEGATIVE:
        return Position.AS_EXPECTED
    if expected_text or (bounds and bounds.high == 0):
        return Position.NOT_AS_EXPECTED
    return Position.UNDETERMINED


def _is_unexpectedly_positive(row: PrintedRow) -> bool:
    analyte = get_analyte(row.analyte_code)
    is_positive = qualitative.get_polarity(row.text_value or "") is Polarity.POSITIVE
    return is_positive and analyte is not None and analyte.is_normally_negative


def _has_bounds(printed_range: PrintedRange) -> bool:
    return printed_range.low is not None or printed_range.high is not None
