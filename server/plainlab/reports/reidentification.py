"""Gives results that an older catalog did not know the code that the same row would get today."""

from collections.abc import Iterable
from datetime import date

from plainlab.analysis.extraction.parsing.assembly.identity import identify_test
from plainlab.catalog.conversion import is_plausible
from plainlab.catalog.matching import CATALOG_VERSION, DERIVED_CODE_PREFIX, derive_analyte_code, match_analyte
from plainlab.enums import Specimen
from plainlab.reports.models import Report, ResultValue


def reidentify_values(reports: Iterable[Report]) -> dict[str, str]:
    """Return the new code of each replaced code. If its results now differ in code, the latest one decides.

    Only derived codes change: a catalog code may be the user's own choice.
    """
    new_codes = {}
    for report in sorted(reports, key=lambda report: report.lab_date or date.min):
        report.catalog_version = CATALOG_VERSION
        for value in report.values:
            if not value.analyte_code.startswith(DERIVED_CODE_PREFIX):
                continue
            code, specimen = _identify_value(value)
            new_codes[value.analyte_code] = code
            if code != value.analyte_code:
                value.former_analyte_code = value.analyte_code
                value.analyte_code, value.specimen = code, specimen
    return {old_code: code for old_code, code in new_codes.items() if code != old_code}


def _identify_value(value: ResultValue) -> tuple[str, Specimen | None]:
    """Nobody reviews the outcome, so OCR's looser corrections are off and an impossible result stays unknown."""
    name, unit = value.printed_name, value.unit
    derived_identity = derive_analyte_code(name, unit, value.specimen), value.specimen
    if value.source:
        row = identify_test(name, unit, value.specimen, is_worded=value.value is None, is_ocr=False)
        code, specimen = row.analyte_code, row.specimen
    elif match := match_analyte(name, unit):
        code, specimen = match.code, match.analyte.specimen
    else:
        return derived_identity
    return (code, specimen) if value.value is None or is_plausible(value.value, unit, code) else derived_identity
