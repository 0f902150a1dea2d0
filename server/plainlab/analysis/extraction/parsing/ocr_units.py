"""Restores the unit of a row that OCR read."""

from plainlab.analysis.extraction.parsing.columns import Role
from plainlab.analysis.extraction.parsing.numbers import is_ambiguous, parse_number
from plainlab.analysis.extraction.parsing.references import Reference
from plainlab.analysis.extraction.parsing.results import Result
from plainlab.analysis.extraction.parsing.style import ReportStyle
from plainlab.analysis.extraction.parsing.text import fold_text
from plainlab.analysis.extraction.parsing.tokens import Kind
from plainlab.catalog.analytes import Analyte
from plainlab.catalog.conversion import is_plausible, is_unit_expected, resolve_unit
from plainlab.catalog.matching import match_analyte
from plainlab.catalog.unit_guessing import UnitGuess, guess_unit
from plainlab.catalog.unit_repair import repair_unit
from plainlab.catalog.units import parse_unit
from plainlab.enums import Specimen

# A name such as "Lymphocytes" has a form for each of these; "" finds its usual form.
_FORM_UNITS = ("", "%", "10^9/L", "/HPF")


def restore_unit(
    name: str, unit: str, specimen: Specimen | None, result: Result, reference: Reference, style: ReportStyle
) -> UnitGuess:
    """Return the unit that fits the analyte and its numbers and looks most like what was read."""
    matches = (match_analyte(name, form_unit, specimen, is_ocr=True) for form_unit in (unit, *_FORM_UNITS))
    analytes = list({match.code: match.analyte for match in matches if match}.values())
    number_texts = [fold_text(result.value.text)] if result.kind is Kind.NUMBER else []
    bound_texts = [labelled.bounds.high for labelled in reference.ranges[:1] if labelled.bounds.high]
    numbers = [parse_number(text, ".") for text in bound_texts or number_texts if not is_ambiguous(text)]
    texts = [unit, *(labelled.unit for labelled in reference.ranges if labelled.unit), *_list_alternatives(result)]

    def fits(text: str, analyte: Analyte) -> bool:
        return is_unit_expected(text, analyte) and all(is_plausible(n, text, analyte.code) for n in numbers)

    if not unit:
        return _propose_unit([text for text in ("%", *style.units) if analytes and fits(text, analytes[0])], result)
    for text in texts:
        for analyte in analytes:
            if (repaired := repair_unit(text, analyte)) and fits(repaired, analyte):
                return UnitGuess(_restore_case(repaired, analyte), is_certain=True)
    repaired = repair_unit(unit, analytes[0] if analytes else None)
    guesses = [guess for analyte in analytes if (guess := guess_unit(texts, analyte, numbers, style.units))]
    certain_guesses = [guess for guess in guesses if guess.is_certain]
    if len({guess.text for guess in certain_guesses}) == 1 and not _is_complete(repaired):
        return UnitGuess(_restore_case(certain_guesses[0].text, analytes[0]), is_certain=True)
    if guesses and not _is_complete(repaired):
        return UnitGuess(_restore_case((certain_guesses or guesses)[0].text, analytes[0]), is_certain=False)
    return UnitGuess(repaired or unit, is_certain=repaired is not None)


def _propose_unit(fitting_units: list[str], result: Result) -> UnitGuess:
    """Fill an empty cell of the unit column if only one of the report's units can belong there."""
    is_unique = len({parse_unit(text) for text in fitting_units}) == 1 and result.columns.has_role(Role.UNIT)
    return UnitGuess(fitting_units[0] if is_unique else "", is_certain=False)


def _restore_case(unit: str, analyte: Analyte) -> str:
    """OCR confuses "г/л", which is grams, with "Г/л", which is 10^9/L."""
    is_case_wrong = resolve_unit(unit, analyte) != parse_unit(unit)
    return unit[0].swapcase() + unit[1:] if is_case_wrong else unit


def _is_complete(unit: str | None) -> bool:
    """Tell a legible unit that merely does not suit the analyte from a fragment such as "mmol" or "mg/d"."""
    parsed = parse_unit(unit or "")
    return parsed is not None and (unit == "%" or parsed.dimension.endswith("/volume")) and (unit or "")[0] != "/"


def _list_alternatives(result: Result) -> list[str]:
    is_own_word = result.unit is not None and [word.text for word in result.unit.words] == [result.unit.text]
    return list(result.unit.words[0].alternatives) if result.unit and is_own_word else []
