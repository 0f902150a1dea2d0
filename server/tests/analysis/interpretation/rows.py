"""Builders of rows and contexts for the interpretation tests."""

from datetime import date
from decimal import Decimal

from plainlab.analysis.interpretation.comparisons import DatedRow
from plainlab.analysis.interpretation.context import PatientContext
from plainlab.analysis.printed import PrintedRange, PrintedRow
from plainlab.enums import Comparator, Sex

WOMAN = PatientContext(sex=Sex.FEMALE, age_years=34)
MAN = PatientContext(sex=Sex.MALE, age_years=40)
GIRL = PatientContext(sex=Sex.FEMALE, age_years=6)
JUNE = date(2026, 6, 9)


def build_range(text, **conditions):
    """Parse "10-20", "<21", ">59" or an expected word."""
    if text[0] == "<" and ":" not in text:
        return PrintedRange(text, high=Decimal(text[1:]), is_high_strict=True, **conditions)
    if text[0] == ">":
        return PrintedRange(text, low=Decimal(text[1:]), is_low_strict=True, **conditions)
    if text[0].isdigit():
        low, high = text.split("-")
        return PrintedRange(text, low=Decimal(low), high=Decimal(high), **conditions)
    return PrintedRange(text, expected_text=text, **conditions)


def build_row(code, result, unit="", range_text=None, **fields):
    """`result` is a number with an optional comparator, such as "<0.5"."""
    number = result.lstrip("<>=")
    comparator = Comparator(result.removesuffix(number)) if number != result else None
    fields.setdefault("ranges", (build_range(range_text),) if range_text else ())
    return PrintedRow(code, code, value=Decimal(number), comparator=comparator, unit=unit, **fields)


def build_text_row(code, text, range_text=None):
    return PrintedRow(code, code, text_value=text, ranges=(build_range(range_text),) if range_text else ())


def build_previous(row, lab_date=JUNE, context=WOMAN):
    return DatedRow(row, lab_date, context)
