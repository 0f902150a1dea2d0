"""Separates a row's name and unit, and matches them to the catalog."""

import re
from dataclasses import replace

from plainlab.analysis.extraction.parsing.assembly.references import Reference
from plainlab.analysis.extraction.parsing.syntax.names import clean_name, is_known_name
from plainlab.analysis.extraction.parsing.syntax.numbers import parse_number
from plainlab.analysis.printed import PrintedRow
from plainlab.catalog.analytes import get_analyte
from plainlab.catalog.conversion import is_plausible
from plainlab.catalog.matching import derive_analyte_code, match_analyte
from plainlab.catalog.names import normalize_name
from plainlab.catalog.units import DIMENSIONLESS, parse_unit
from plainlab.enums import Specimen

_BLOOD_ONLY_PANELS = ("blood_count", "coagulation", "diabetes", "lipids", "liver", "thyroid")
_CELL_COUNT_UNIT = "10^9/L"
_MAX_PERCENTAGE = 100
_UNIT_SUFFIX = re.compile(
    r"(?P<name>.+?)\s*(?:,(?!\d)\s*(?P<listed>(?:[^,]|,(?=\d))+)|[(\[](?P<bracketed>[^()\[\]]+)[)\]])"
)


def separate_unit(name: str, unit: str, is_ocr: bool) -> tuple[str, str]:
    """Return the clean name and unit. A row without a unit takes it from a name such as "Glucose (mg/dL)"."""
    name, unit = clean_name(name), _strip_brackets(unit)
    match = _UNIT_SUFFIX.fullmatch(name)
    head, _, last_word = name.rpartition(" ")
    if not unit and head and "/" in last_word and not match and parse_unit(last_word):
        # The unit stands on a line of its own under the name.
        return head, last_word
    if unit or match is None:
        return name, unit
    text = match["listed"] or match["bracketed"]
    parsed = parse_unit(text)
    is_unit = parsed is not None and parsed.dimension != DIMENSIONLESS and (re.search(r"[/%]", text) or text.islower())
    is_misread_unit = is_ocr and name.endswith("]") and " " not in text and not is_known_name(text)
    return (match["name"], text) if is_unit or is_misread_unit else (name, "")


def identify_test(name: str, unit: str, specimen: Specimen | None, is_worded: bool, is_ocr: bool) -> PrintedRow:
    """Return a row that has only its name, code, unit and specimen. `specimen` is that of the section."""
    match = match_analyte(name, unit, specimen, is_ocr)
    if specimen in (None, Specimen.BLOOD):
        # "Glucose: negative" and "pH 6" come from a test strip, also where no heading says so.
        is_strip = is_worded and bool(match.analyte.unit) if match else not unit and (is_worded or specimen is None)
        match = (match_analyte(name, unit, Specimen.URINE, is_ocr) or match) if is_strip else match
    elif match is None and unit and specimen is not Specimen.OTHER:
        # The section has ended without a heading if the test exists only for blood.
        blood_match = match_analyte(name, unit, Specimen.BLOOD, is_ocr)
        match = blood_match if blood_match and blood_match.analyte.panel in _BLOOD_ONLY_PANELS else None
    if match is None:
        return PrintedRow(name, derive_analyte_code(name, unit, specimen), unit=unit, specimen=specimen)
    return PrintedRow(name, match.code, unit=unit, specimen=match.analyte.specimen)


def prefer_plausible_specimen(row: PrintedRow, reference: Reference) -> PrintedRow:
    """File a row under urine if neither its value nor its range is possible in blood: "Protein 0.03 g/L, <0.14"."""
    match = match_analyte(row.printed_name, row.unit, Specimen.URINE)
    if match is None or row.specimen is not Specimen.BLOOD or row.value is None:
        return row
    highs = [parse_number(labelled.bounds.high, ".") for labelled in reference.ranges if labelled.bounds.high]
    if not highs or any(is_plausible(number, row.unit, row.analyte_code) for number in (row.value, *highs)):
        return row
    return replace(row, analyte_code=match.code, specimen=match.analyte.specimen)


def prefer_cell_count(row: PrintedRow) -> PrintedRow:
    """File a row without a unit under the count if only a count has such a range: "Neutrophils 4.2, 1.8-7.7"."""
    analyte = get_analyte(row.analyte_code)
    highs = [printed.high for printed in row.ranges if printed.high is not None]
    interval = analyte.count_range_high if analyte else None
    if row.unit or not highs or interval is None:
        return row
    if not all(interval.low <= high <= interval.high or high > _MAX_PERCENTAGE for high in highs):
        return row
    has_percent_sign = normalize_name(row.printed_name).implied_unit == "%"
    match = None if has_percent_sign else match_analyte(row.printed_name, _CELL_COUNT_UNIT, row.specimen)
    return replace(row, analyte_code=match.code) if match else row


def _strip_brackets(unit: str) -> str:
    unit = unit.strip(" ,;")
    if unit[:1] in ("(", "[") and unit[-1:] in (")", "]"):
        return unit[1:-1].strip()
    return unit if re.search(r"[(\[]", unit) else unit.rstrip(")] ")
