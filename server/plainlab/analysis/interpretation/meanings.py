"""What a result means beyond its flag: which catalog text describes it, and what qualifies it."""

from enum import StrEnum, auto

from plainlab.analysis.interpretation.context import PatientContext
from plainlab.analysis.interpretation.flags import FAR_FROM_BOUND_FACTOR, Position
from plainlab.analysis.interpretation.qualitative import Polarity, get_polarity
from plainlab.analysis.printed import LabFlag, PrintedRange, PrintedRow
from plainlab.catalog.analytes import Analyte, PositiveMeaning, get_analyte
from plainlab.enums import Flag, ReproductiveState

_SIDE_BY_POLARITY = {Polarity.NEGATIVE: Flag.LOW, Polarity.POSITIVE: Flag.HIGH}


class Caveat(StrEnum):
    """Why the flag alone would mislead. A caveat never changes the flag."""

    PROTECTION = auto()
    NO_PROTECTION = auto()
    SCREENING = auto()
    PREGNANCY = auto()


def select_side(row: PrintedRow, selected_range: PrintedRange | None, position: Position) -> Flag | None:
    """Return which of the catalog's two texts, low (or negative) and high (or positive), describes the result."""
    analyte = get_analyte(row.analyte_code)
    if analyte is None:
        return None
    if position.flag in (Flag.LOW, Flag.HIGH):
        return position.flag
    if position.is_inside_range and not (analyte.is_read_by_cutoff or analyte.is_normally_negative):
        return None
    if polarity := get_polarity(row.text_value or ""):
        return _SIDE_BY_POLARITY[polarity]
    if position.is_inside_range and selected_range:
        return _select_cutoff_side(selected_range)
    if position is Position.LAB_MARKED and row.lab_flag in (LabFlag.LOW, LabFlag.HIGH):
        return Flag(row.lab_flag)
    # A word such as "equivocal" must not get the high text of an antibody, which would promise protection.
    return Flag.HIGH if position is Position.NOT_AS_EXPECTED and not analyte.is_read_by_cutoff else None


def select_caveat(
    row: PrintedRow, selected_range: PrintedRange | None, side: Flag | None, context: PatientContext
) -> Caveat | None:
    analyte = get_analyte(row.analyte_code)
    if analyte is None:
        return None
    if analyte.positive_meaning is PositiveMeaning.PROTECTION:
        if side is Flag.LOW:
            return Caveat.NO_PROTECTION
        return Caveat.PROTECTION if side is Flag.HIGH and not _may_be_equivocal(row, selected_range) else None
    if analyte.positive_meaning is PositiveMeaning.SCREENING:
        return Caveat.SCREENING if side is Flag.HIGH else None
    return Caveat.PREGNANCY if is_range_too_low_for_pregnancy(analyte, selected_range, context) else None


def is_range_too_low_for_pregnancy(
    analyte: Analyte, selected_range: PrintedRange | None, context: PatientContext
) -> bool:
    return (
        analyte.is_raised_in_pregnancy
        and context.reproductive_state is ReproductiveState.PREGNANCY
        and selected_range is not None
        and selected_range.reproductive_state is None
    )


def _select_cutoff_side(selected_range: PrintedRange) -> Flag | None:
    """Return the side of the cut-off that `selected_range` covers, or None if it has two bounds or none."""
    if selected_range.low:
        return Flag.HIGH if selected_range.high is None else None
    is_negative = get_polarity(selected_range.expected_text or "") is Polarity.NEGATIVE
    return Flag.LOW if is_negative or selected_range.high is not None else None


def _may_be_equivocal(row: PrintedRow, selected_range: PrintedRange | None) -> bool:
    """Whether the value is just above the limit for "negative", where many assays have an equivocal interval."""
    if row.value is None or selected_range is None or selected_range.high is None:
        return False
    return row.value < selected_range.high * FAR_FROM_BOUND_FACTOR
