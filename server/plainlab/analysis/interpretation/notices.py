"""The "see a doctor soon" and critical-limit notices."""

from datetime import date
from decimal import Decimal
from enum import StrEnum, auto

from plainlab.analysis.interpretation.context import PatientContext
from plainlab.analysis.interpretation.flags import Position, get_possible_extremes
from plainlab.analysis.printed import PrintedRange, PrintedRow
from plainlab.catalog.analytes import Limits, get_analyte
from plainlab.catalog.conversion import convert_to_canonical
from plainlab.catalog.templates import render_template
from plainlab.enums import Language

RECENT_REPORT_DAYS = 14


class Notice(StrEnum):
    SOON = auto()
    CRITICAL = auto()


def select_notice(
    row: PrintedRow, selected_range: PrintedRange | None, position: Position, context: PatientContext
) -> Notice | None:
    analyte = get_analyte(row.analyte_code)
    if analyte is None or row.value is None or row.specimen not in (None, analyte.specimen):
        return None
    # The catalog's absolute limits are for adults. A multiple of the printed limit holds at any age.
    canonical_value = None if context.is_child else convert_to_canonical(row.value, row.unit, analyte.code)
    if _is_beyond_limits(canonical_value, row, analyte.critical):
        return Notice.CRITICAL
    if analyte.doctor_soon is None or position.is_inside_range:
        return None
    if _is_beyond_limits(canonical_value, row, analyte.doctor_soon):
        return Notice.SOON
    multiple = analyte.doctor_soon.high_multiple
    if multiple and selected_range and selected_range.high:
        return Notice.SOON if _is_beyond_limits(row.value, row, Limits(high=selected_range.high * multiple)) else None
    return None


def describe_notice(notice: Notice, names: str, lab_date: date | None, today: date, language: Language) -> str:
    """The wording depends on `today`, so it is written when it is shown and never stored."""
    is_old = lab_date is not None and (today - lab_date).days > RECENT_REPORT_DAYS
    key = "old" if is_old else notice
    return render_template(f"notice.{key}", language, names=names)


def _is_beyond_limits(value: Decimal | None, row: PrintedRow, limits: Limits | None) -> bool:
    if value is None or limits is None:
        return False
    lowest, highest = get_possible_extremes(value, row.comparator)
    return (limits.low is not None and highest < limits.low) or (limits.high is not None and lowest > limits.high)
