"""Restores the unit of a row that OCR read."""

from dataclasses import dataclass, replace
from decimal import Decimal
from functools import partial
from itertools import product

from plainlab.analysis.extraction.parsing.assembly.references import Reference
from plainlab.analysis.extraction.parsing.assembly.style import ReportStyle
from plainlab.analysis.extraction.parsing.detection.results import Result
from plainlab.analysis.extraction.parsing.layout.columns import Role
from plainlab.analysis.extraction.parsing.syntax.numbers import is_ambiguous, parse_number
from plainlab.analysis.extraction.parsing.syntax.text import fold_text
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind
from plainlab.catalog.analytes import Analyte
from plainlab.catalog.conversion import convert_to_canonical, is_plausible, is_unit_expected, resolve_unit
from plainlab.catalog.matching import match_analyte
from plainlab.catalog.unit_guessing import UnitGuess, guess_unit, is_other_script
from plainlab.catalog.unit_repair import fold_shape, repair_unit
from plainlab.catalog.units import parse_unit
from plainlab.enums import Specimen

# A name such as "Lymphocytes" has a form for each of these; "" finds its usual form.
_FORM_UNITS = ("", "%", "10^9/L")
# A bound of a normal range, as a share of the catalog's upper limit for seeing a doctor.
MIN_LIMIT_SHARE = Decimal("0.002")
MAX_LIMIT_SHARE = Decimal(2)


@dataclass(frozen=True, slots=True)
class Magnitudes:
    """The numbers of a row, which rule out the units in which they would be absurd."""

    value: Decimal | None
    normal_bounds: tuple[Decimal, ...]

    def is_likely(self, unit: str, analyte: Analyte) -> bool:
        """One fitting bound is enough, because the other may be misread."""
        if not is_unit_expected(unit, analyte):
            return False
        if self.normal_bounds:
            return any(_can_be_normal(bound, unit, analyte) for bound in self.normal_bounds)
        return self.value is None or is_plausible(self.value, unit, analyte.code)


def _can_be_normal(bound: Decimal, unit: str, analyte: Analyte) -> bool:
    """A normal range does not lie where the catalog sends a patient to the doctor."""
    canonical = convert_to_canonical(bound, unit, analyte.code)
    limits = analyte.critical or analyte.doctor_soon
    if canonical is None or limits is None:
        return is_plausible(bound, unit, analyte.code)
    is_near_high_limit = limits.high is None or MIN_LIMIT_SHARE <= canonical / limits.high <= MAX_LIMIT_SHARE
    return is_near_high_limit and canonical >= (limits.low or 0) and is_plausible(bound, unit, analyte.code)


def restore_unit(
    name: str, unit: str, specimen: Specimen | None, result: Result, reference: Reference, style: ReportStyle
) -> UnitGuess:
    """Return the unit that fits the analyte and its numbers and looks most like what was read."""
    matches = (match_analyte(name, form_unit, specimen, is_ocr=True) for form_unit in (unit, *_FORM_UNITS))
    analytes = list({match.code: match.analyte for match in matches if match}.values())
    magnitudes = _read_magnitudes(result, reference, style.decimal_separator)
    if not unit:
        units = [u for u in ("%", *style.units) for analyte in analytes if magnitudes.is_likely(u, analyte)]
        units = units if all(analyte.unit for analyte in analytes) else []
        return _propose_unit(units, result)
    texts = [unit, *(labelled.unit for labelled in reference.ranges if labelled.unit), *_list_alternatives(result)]
    for text, analyte in product(texts, analytes):
        if (repaired := repair_unit(text, analyte)) and magnitudes.is_likely(repaired, analyte):
            restored = _restore_case(_restore_script(repaired, analyte, style), analyte)
            is_contested = _has_likely_rival(restored, _list_alternatives(result), analyte, magnitudes)
            return UnitGuess(restored, is_certain=not (is_contested or _has_lookalike(restored, analyte, magnitudes)))
    repaired = repair_unit(unit, analytes[0] if analytes else None)
    if not analytes and repaired is None:
        guess = guess_unit(texts, None, lambda _: True, style.units)
        return UnitGuess(guess.text if guess and guess.is_certain else unit, is_certain=False)
    guess = _guess_for_forms(texts, analytes, magnitudes, style)
    if guess and not _is_complete(repaired):
        # A reading such as "umol" or "од." is legible, so a guess that does not extend it is no repair.
        stems = [fold_shape(text) for text in texts if len(text) > 2 and "/" not in text and parse_unit(text)]
        is_contested = any(stem not in fold_shape(guess.text) for stem in stems)
        is_contested = is_contested or any(_has_lookalike(guess.text, analyte, magnitudes) for analyte in analytes)
        return replace(guess, is_certain=guess.is_certain and not is_contested)
    if guess and guess.is_certain:
        # A legible unit is overruled only by a close look-alike, and a person confirms it.
        return replace(guess, is_certain=False)
    return UnitGuess(repaired or unit, is_certain=repaired is not None and not analytes)


def _has_likely_rival(unit: str, alternatives: list[str], analyte: Analyte, magnitudes: Magnitudes) -> bool:
    """Tell whether another reading gave a different unit that fits as well."""
    # A letter that looks the same in both cases is sometimes read in both.
    alternatives = [*alternatives, unit[1:]] if unit.startswith("uU") else alternatives
    return any(
        "/" in text
        and resolve_unit(text, analyte) != resolve_unit(unit, analyte)
        and magnitudes.is_likely(text, analyte)
        for text in alternatives
        if parse_unit(text)
    )


def _has_lookalike(unit: str, analyte: Analyte, magnitudes: Magnitudes) -> bool:
    """Tell whether `unit` is a valid unit that OCR makes of another one, which fits the numbers too."""
    if unit.casefold() == "mg/l":
        # A test that has a molar unit is otherwise printed in mg/dL far more often.
        return "mol/" in analyte.unit and magnitudes.is_likely("mg/dL", analyte)
    # No OCR model has "µ".
    return unit.casefold() == "ng/l" and magnitudes.is_likely("µg/L", analyte)


def _read_magnitudes(result: Result, reference: Reference, separator: str) -> Magnitudes:
    def parse(text: str | None) -> Decimal | None:
        is_unsettled = text is not None and is_ambiguous(text) and separator not in text
        return parse_number(text, separator) if text and not is_unsettled else None

    normal = [labelled.bounds for labelled in reference.ranges if not labelled.condition.is_abnormal_tier]
    bounds = [parse(text) for bounds in normal[:1] for text in (bounds.low, bounds.high)]
    value = parse(fold_text(result.value.text)) if result.kind is Kind.NUMBER else None
    return Magnitudes(value, tuple(filter(None, bounds)))


def _guess_for_forms(
    texts: list[str], analytes: list[Analyte], magnitudes: Magnitudes, style: ReportStyle
) -> UnitGuess | None:
    guesses = [
        replace(guess, text=_restore_case(guess.text, analyte))
        for analyte in analytes
        if (guess := guess_unit(texts, analyte, partial(magnitudes.is_likely, analyte=analyte), style.units))
    ]
    certain_texts = [guess.text for guess in guesses if guess.is_certain]
    if certain_texts:
        return UnitGuess(certain_texts[0], is_certain=len(set(certain_texts)) == 1)
    return guesses[0] if guesses else None


def _restore_script(unit: str, analyte: Analyte, style: ReportStyle) -> str:
    """Replace "T/L" by its look-alike "Т/л" in a report whose other units are Cyrillic."""
    if not style.units or not is_other_script(unit, style.units):
        return unit
    guess = guess_unit([unit], analyte, lambda text: parse_unit(text) == parse_unit(unit), style.units)
    return guess.text if guess and guess.is_certain else unit


def _propose_unit(fitting_units: list[str], result: Result) -> UnitGuess:
    """Fill an illegible cell of the unit column if only one of the report's units can belong there."""
    is_illegible = any(result.columns.get_role(box) is Role.UNIT for box in result.line.list_illegible_boxes())
    is_unique = len({parse_unit(text) for text in fitting_units}) == 1
    return UnitGuess(fitting_units[0] if is_illegible and is_unique else "", is_certain=False)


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
