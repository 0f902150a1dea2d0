"""Conversion between the units that are known to be equivalent for an analyte."""

import re
from dataclasses import dataclass
from decimal import Decimal
from functools import cache

from plainlab.catalog.analytes import Analyte, get_analyte
from plainlab.catalog.units import COUNT_PER_VOLUME, DIMENSIONLESS, Unit, parse_unit

MASS_PER_VOLUME = "mass/volume"
AMOUNT_PER_VOLUME = "amount/volume"
CHARGE_PER_VOLUME = "charge/volume"
GRAM_OR_GIGA_PER_LITRE = re.compile(r"\s*[gг]\s*/\s*[lл]\s*", re.IGNORECASE)
# "mil" is a thousand in Spanish and short for a million in English.
MIL_PER_MICROLITRE = re.compile(r"\s*mil\s*/\s*(?:[uµμ]l|mcl|mm\^?[3³]|cu?mm)\s*", re.IGNORECASE)
RED_CELL_UNIT = "10^12/L"
NO_UNIT = Unit(DIMENSIONLESS, Decimal(1))


@dataclass(frozen=True, slots=True)
class Conversion:
    """canonical value = value in the dimension's base unit * factor + offset"""

    factor: Decimal
    offset: Decimal = Decimal(0)


def convert_value(value: Decimal, from_unit: str, to_unit: str, analyte_code: str) -> Decimal | None:
    """Return the unrounded value in `to_unit`, or None when the units are not known equivalents."""
    if from_unit.strip() == to_unit.strip():
        return value
    analyte = get_analyte(analyte_code)
    source, target = resolve_unit(from_unit, analyte), resolve_unit(to_unit, analyte)
    if source is None or target is None or source.qualifier != target.qualifier:
        return None
    if source == target:
        return value
    if analyte and analyte.needs_unit_qualifier and source.qualifier is None:
        return None
    if source.dimension == target.dimension:
        return value * source.scale / target.scale
    canonical_value = convert_to_canonical(value, from_unit, analyte_code)
    conversion = _build_conversions(analyte_code).get(target.dimension)
    if canonical_value is None or conversion is None:
        return None
    return (canonical_value - conversion.offset) / conversion.factor / target.scale


def infer_unit(value: Decimal | None, printed_unit: str, analyte_code: str) -> str:
    """Return the unit to convert `value` from. A specific gravity is 1.020 or 1020, whatever is printed beside it."""
    analyte = get_analyte(analyte_code)
    if analyte is None or value is None:
        return printed_unit
    units = (unit for unit, interval in analyte.units_by_magnitude.items() if interval.low <= value <= interval.high)
    return next(units, printed_unit)


def convert_to_canonical(value: Decimal, unit: str, analyte_code: str) -> Decimal | None:
    """Return the value in the unit of the analyte's limits, or None when `unit` has no known conversion."""
    source = resolve_unit(unit, get_analyte(analyte_code))
    conversion = _build_conversions(analyte_code).get(source.dimension) if source else None
    if source is None or conversion is None:
        return None
    return value * source.scale * conversion.factor + conversion.offset


def is_plausible(value: Decimal, unit: str, analyte_code: str) -> bool:
    """Return False only for a value known to be physiologically impossible; True when it cannot be checked."""
    analyte = get_analyte(analyte_code)
    canonical_value = convert_to_canonical(value, unit, analyte_code)
    if analyte is None or analyte.plausible is None or canonical_value is None:
        return True
    low, high = analyte.plausible.low, analyte.plausible.high
    return (low is None or canonical_value >= low) and (high is None or canonical_value <= high)


def is_unit_expected(unit: str, analyte: Analyte) -> bool:
    """Return whether labs report `analyte` in the dimension of `unit`."""
    resolved = resolve_unit(unit, analyte)
    return resolved is not None and resolved.dimension in list_dimensions(analyte.code)


def resolve_unit(text: str, analyte: Analyte | None) -> Unit | None:
    """Parse `text`, letting the analyte settle an empty unit, "mil" and the case of g/l, which labs get wrong."""
    if analyte is None:
        return parse_unit(text)
    if not text.strip():
        return None if analyte.unit else NO_UNIT
    if GRAM_OR_GIGA_PER_LITRE.fullmatch(text):
        is_cell_count = _parse_catalog_unit(analyte.unit).dimension == COUNT_PER_VOLUME
        return parse_unit("10^9/L" if is_cell_count else "g/L")
    if analyte.unit == RED_CELL_UNIT and MIL_PER_MICROLITRE.fullmatch(text):
        return parse_unit(RED_CELL_UNIT)
    return parse_unit(text)


@cache
def list_dimensions(analyte_code: str) -> frozenset[str]:
    analyte = get_analyte(analyte_code)
    other_units = analyte.other_units if analyte else ()
    return frozenset([*_build_conversions(analyte_code), *(_parse_catalog_unit(u).dimension for u in other_units)])


@cache
def _build_conversions(analyte_code: str) -> dict[str, Conversion]:
    analyte = get_analyte(analyte_code)
    if analyte is None:
        return {}
    canonical = _parse_catalog_unit(analyte.unit)
    conversions = {canonical.dimension: Conversion(1 / canonical.scale)}
    if analyte.molar_mass and canonical.dimension == MASS_PER_VOLUME:
        conversions[AMOUNT_PER_VOLUME] = Conversion(analyte.molar_mass / canonical.scale)
    elif analyte.molar_mass:
        conversions[MASS_PER_VOLUME] = Conversion(1 / analyte.molar_mass / canonical.scale)
    if analyte.valence:
        conversions[CHARGE_PER_VOLUME] = Conversion(conversions[AMOUNT_PER_VOLUME].factor / analyte.valence)
    for equivalent in analyte.equivalents:
        unit = _parse_catalog_unit(equivalent.unit)
        conversions[unit.dimension] = Conversion(equivalent.factor / unit.scale, equivalent.offset)
    return conversions


def _parse_catalog_unit(text: str) -> Unit:
    unit = parse_unit(text) if text else NO_UNIT
    if unit is None:
        raise ValueError(f"The catalog uses the unit {text!r}, which data/units.yaml does not define")
    return unit
