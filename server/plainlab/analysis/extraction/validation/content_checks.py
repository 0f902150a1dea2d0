"""Checks that a row's parts agree with each other and with the analyte. They apply to every row."""

import re
from collections.abc import Sequence
from decimal import Decimal

from plainlab.analysis.extraction.parsing.assembly.rows import ParsedRow
from plainlab.analysis.extraction.parsing.detection.values import NORMAL_VERDICTS
from plainlab.analysis.extraction.parsing.syntax.names import is_condition
from plainlab.analysis.extraction.parsing.syntax.ranges import LabelledRange, split_ranges
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind, is_quantity, scan_text
from plainlab.analysis.extraction.parsing.vocabulary import match_whole
from plainlab.analysis.printed import LabFlag, PrintedRange, PrintedRow
from plainlab.catalog.analytes import get_analyte
from plainlab.catalog.conversion import is_plausible
from plainlab.catalog.units import parse_unit
from plainlab.enums import Specimen

# A value this many times beyond a two-sided range is probably in another unit than the range.
MIN_SCALE_ERROR_FACTOR = 200
MAX_PERCENTAGE = 200
_MALFORMED_UNIT = re.compile(r".*/|[^/%]*\d[^/%]*")
_SHORT_NUMERIC_TEXT = re.compile(r"(?:.*: )?(?:\S )?[^\s:]*\d[^\s:]*(?: [^\s:]+){0,2}")


def is_value_ambiguous(parsed: ParsedRow) -> bool:
    """Tell whether another number could be the result, or a measured blood test has an interval or free text."""
    is_free_form = parsed.result.kind in (Kind.INTERVAL, Kind.TEXT)
    return parsed.result.has_rival or (is_free_form and _is_measured_in_blood(parsed.row))


def is_number_overlooked(parsed: ParsedRow) -> bool:
    """Tell whether a measured blood test has a word for its value, but a numeric range or a quantity nearby."""
    row = parsed.row
    if row.value is not None:
        return False
    is_verdict = (row.text_value or "").lower() in NORMAL_VERDICTS
    has_quantity = any(is_quantity(cell.text.rpartition(": ")[2]) for cell in parsed.nearby_cells)
    if not _is_measured_in_blood(row):
        return is_verdict and has_quantity
    if not row.ref_text:
        return is_verdict or has_quantity
    is_status = match_whole("tiers", row.text_value or "") == "normal"
    return any(is_status or None not in (printed.low, printed.high) for printed in list_numeric_ranges(row))


def is_name_a_heading(parsed: ParsedRow) -> bool:
    """A row named "Result" or "Test name" took a field's label for the name of its test."""
    row = parsed.row
    return get_analyte(row.analyte_code) is None and match_whole("columns", row.printed_name) in ("name", "result")


def has_only_conditional_remark(parsed: ParsedRow) -> bool:
    """A remark such as "On anticoagulants: 2.0-3.0" may not apply to the patient."""
    ranges = list_numeric_ranges(parsed.row)
    return bool(ranges) and not parsed.result.references and all(printed.special_condition for printed in ranges)


def is_value_implausible(parsed: ParsedRow) -> bool:
    """A text layer cannot be misread, so there the lab's own flag vouches for an extreme value."""
    row = parsed.row
    if row.value is None or row.comparator or is_plausible(row.value, row.unit, row.analyte_code):
        return False
    return parsed.is_ocr or row.lab_flag is None


def is_range_malformed(parsed: ParsedRow) -> bool:
    row = parsed.row
    ranges = list_numeric_ranges(row)
    if parsed.reference.is_guessed or any(
        printed.low is not None and printed.high is not None and printed.low > printed.high for printed in ranges
    ):
        return True
    if row.value is None:
        return False
    if not ranges:
        texts = (cell.text.replace(row.unit, "") for cell in parsed.reference.cells)
        has_number = any(re.search("[1-9]", text) and not is_condition(text) for text in texts)
        return bool(parsed.reference.ranges) or has_number or any(map(_has_stray_number, parsed.reference.lines))
    if any(_has_equal_labels(split_ranges(line)) for line in parsed.reference.lines):
        # Nothing says which of two ranges side by side applies, unless they differ in their unit.
        return len({labelled.unit for labelled in parsed.reference.ranges}) == 1
    has_no_normal_tier = all(r.is_abnormal_tier or (r.special_condition and len(ranges) > 1) for r in ranges)
    return has_no_normal_tier or (row.lab_flag is None and all(_is_on_other_scale(row.value, r) for r in ranges))


def is_unit_malformed(parsed: ParsedRow) -> bool:
    """A text such as "Class 2" or "mmol/" is another column's cell or a part of a unit."""
    unit = parsed.row.unit
    return parsed.row.value is not None and _MALFORMED_UNIT.fullmatch(unit) is not None and parse_unit(unit) is None


def lacks_expected_unit(parsed: ParsedRow) -> bool:
    analyte = get_analyte(parsed.row.analyte_code)
    return parsed.row.value is not None and not parsed.row.unit and analyte is not None and bool(analyte.unit)


def is_count_or_percentage(parsed: ParsedRow) -> bool:
    """Without a unit, "Neutrophils 4200" would be filed as a percentage."""
    analyte = get_analyte(parsed.row.analyte_code)
    if not lacks_expected_unit(parsed) or analyte is None or analyte.unit != "%":
        return False
    return any(printed.high is not None and printed.high > MAX_PERCENTAGE for printed in parsed.row.ranges)


def is_lab_flag_contradicted(parsed: ParsedRow) -> bool:
    """Tell whether the lab marked the value high or low although no printed range makes it so."""
    row = parsed.row
    ranges = [printed for printed in list_numeric_ranges(row) if not printed.is_abnormal_tier]
    if row.value is None or row.comparator or not ranges:
        return False
    is_high = any(printed.high is not None and row.value >= printed.high for printed in ranges)
    is_low = any(printed.low is not None and row.value <= printed.low for printed in ranges)
    return (row.lab_flag is LabFlag.HIGH and not is_high) or (row.lab_flag is LabFlag.LOW and not is_low)


def list_numeric_ranges(row: PrintedRow) -> list[PrintedRange]:
    return [printed for printed in row.ranges if printed.low is not None or printed.high is not None]


def has_unread_number(line: str) -> bool:
    """Tell whether a line of reference text holds a number outside its ranges."""
    is_unlabelled_rest = any(re.search(r"\d[.,]\d", labelled.label) for labelled in split_ranges(line))
    return is_unlabelled_rest or _has_stray_number(line)


def _has_equal_labels(ranges: Sequence[LabelledRange]) -> bool:
    return len({labelled.label for labelled in ranges}) < len(ranges)


def _is_measured_in_blood(row: PrintedRow) -> bool:
    analyte = get_analyte(row.analyte_code)
    return analyte is not None and bool(analyte.unit) and analyte.specimen is Specimen.BLOOD


def _has_stray_number(line: str) -> bool:
    numbers = [line[span.start : span.end] for span in scan_text(line) if span.kind is Kind.NUMBER]
    is_misread_range = _SHORT_NUMERIC_TEXT.fullmatch(line) is not None and not split_ranges(line)
    is_heading = is_condition(line) and not re.search(r":.*\d", line)
    return bool(re.search("[1-9]", line)) and (len(numbers) > 1 or (is_misread_range and not is_heading))


def _is_on_other_scale(value: Decimal, printed: PrintedRange) -> bool:
    if not (value and printed.low and printed.high):
        return False
    return value > MIN_SCALE_ERROR_FACTOR * printed.high or 0 < value < printed.low / MIN_SCALE_ERROR_FACTOR
