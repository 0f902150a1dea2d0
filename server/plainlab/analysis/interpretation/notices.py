"""The "see a doctor soon" and critical-limit notices."""

from datetime import date
from decimal import Decimal
from enum import StrEnum, auto

from plainlab.analysis.interpretation.context import PatientContext
from plainlab.analysis.interpretation.flags import Position, get_possible_extremes
from plainlab.analysis.interpretation.meanings import is_range_too_low_for_pregnancy
from plainlab.analysis.interpretation.qualitative import Polarity, get_polarity
from plainlab.analysis.printed import PrintedRange, PrintedRow
from plainlab.catalog.analytes import Analyte, Limits, get_analyte
from plainlab.catalog.conversion import convert_to_canonical
from plainlab.catalog.templates import render_template
from plainlab.catalog.units import parse_unit
from plainlab.enums import Comparator, Flag, Language, Specimen

RECENT_REPORT_DAYS = 14


class Notice(StrEnum):
    SOON = auto()
    CRITICAL = auto()


def select_notice(
    row: PrintedRow, selected_range: PrintedRange | None, position: Position, context: PatientContext
) -> Notice | None:
    analyte = get_analyte(row.analyte_code)
    # Older reports store creatinine clearance as blood, which the catalog now files under urine.
    if analyte is None or row.specimen not in (None, Specimen.BLOOD, analyte.specimen) or position.is_inside_range:
        return None
    if row.value is None:
        is_positive = get_polarity(row.text_value or "") is Polarity.POSITIVE
        return Notice.SOON if is_positive and analyte.doctor_soon and analyte.doctor_soon.is_positive else None
    is_far_outside = position in (Position.FAR_BELOW, Position.FAR_ABOVE)
    is_unit_usable = is_far_outside or not _is_unit_misprinted(row, selected_range, analyte)
    # The catalog's absolute limits are for adults, so a child's result must also be outside the printed range.
    if is_unit_usable and (not context.is_child or position.flag in (Flag.LOW, Flag.HIGH)):
        canonical_value = _convert_to_limit_unit(row.value, row.unit, analyte)
        if not context.is_child and _is_beyond_limits(canonical_value, row.comparator, analyte.critical):
            return Notice.CRITICAL
        if _is_beyond_limits(canonical_value, row.comparator, analyte.doctor_soon):
            return Notice.SOON
    if is_range_too_low_for_pregnancy(analyte, selected_range, context):
        return None
    multiple = analyte.doctor_soon.high_multiple if analyte.doctor_soon else None
    if multiple and selected_range and selected_range.high:
        limits = Limits(high=selected_range.high * multiple)
        return Notice.SOON if _is_beyond_limits(row.value, row.comparator, limits) else None
    return None


def describe_notice(notice: Notice, names: str, lab_date: date | None, today: date, language: Language) -> str:
    """The wording depends on `today`, so it is written when it is shown and never stored."""
    is_old = lab_date is not None and (today - lab_date).days > RECENT_REPORT_DAYS
    key = "old" if is_old else notice
    return render_template(f"notice.{key}", language, names=names)


def _convert_to_limit_unit(value: Decimal, unit: str, analyte: Analyte) -> Decimal | None:
    also_in_units = analyte.doctor_soon.also_in_units if analyte.doctor_soon else ()
    if parse_unit(unit) in map(parse_unit, also_in_units):
        return value
    return convert_to_canonical(value, unit, analyte.code)


def _is_beyond_limits(value: Decimal | None, comparator: Comparator | None, limits: Limits | None) -> bool:
    if value is None or limits is None:
        return False
    lowest, highest = get_possible_extremes(value, comparator)
    return (limits.low is not None and highest < limits.low) or (limits.high is not None and lowest > limits.high)


def _is_unit_misprinted(row: PrintedRow, selected_range: PrintedRange | None, analyte: Analyte) -> bool:
    """Whether the lab's own range would be critical in the printed unit, as in haemoglobin "13-17 g/L"."""
    if selected_range is None or selected_range.low is None or selected_range.high is None:
        return False
    middle = convert_to_canonical((selected_range.low + selected_range.high) / 2, row.unit, analyte.code)
    return _is_beyond_limits(middle, None, analyte.critical)
