"""Matches a row's name and unit to the catalog."""

import re

from plainlab.analysis.extraction.parsing.names import clean_name
from plainlab.analysis.printed import PrintedRow
from plainlab.catalog.matching import derive_analyte_code, match_analyte
from plainlab.catalog.unit_repair import repair_unit
from plainlab.catalog.units import DIMENSIONLESS, parse_unit
from plainlab.enums import Specimen

_UNIT_SUFFIX = re.compile(r"(?P<name>.+?)\s*(?:,\s*(?P<listed>[^,]+)|[(\[](?P<bracketed>[^()\[\]]+)[)\]])")


def identify_test(name: str, unit: str, specimen: Specimen | None, is_text: bool, is_ocr: bool) -> PrintedRow:
    """Return a row that has only its name, code, unit and specimen. `specimen` is that of the section."""
    name, unit = clean_name(name), _strip_brackets(unit)
    if not unit:
        name, unit = _split_unit(name)
    if is_ocr and unit:
        named = match_analyte(name, unit, specimen, is_ocr) or match_analyte(name, "", specimen, is_ocr)
        unit = repair_unit(unit, named.analyte if named else None) or unit
    match = match_analyte(name, unit, specimen, is_ocr)
    if is_text and not unit and specimen is None:
        # "Glucose: negative" is a test strip, also where no heading says so.
        match = match_analyte(name, unit, Specimen.URINE, is_ocr) or match
    if match is None:
        return PrintedRow(name, derive_analyte_code(name, unit, specimen), unit=unit, specimen=specimen)
    return PrintedRow(name, match.code, unit=unit, specimen=match.analyte.specimen)


def _strip_brackets(unit: str) -> str:
    unit = unit.strip(" ,;")
    if unit[:1] in ("(", "[") and unit[-1:] in (")", "]"):
        return unit[1:-1].strip()
    return unit if re.search(r"[(\[]", unit) else unit.rstrip(")] ")


def _split_unit(name: str) -> tuple[str, str]:
    """Take the unit from a name such as "Гемоглобин, г/л" or "Glucose (mg/dL)"."""
    match = _UNIT_SUFFIX.fullmatch(name)
    text = (match["listed"] or match["bracketed"]) if match else ""
    unit = parse_unit(text)
    is_unit = unit is not None and unit.dimension != DIMENSIONLESS and (re.search(r"[/%]", text) or text.islower())
    return (match["name"], text) if match and is_unit else (name, "")
