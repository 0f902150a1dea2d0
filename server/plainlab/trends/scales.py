"""What a phone needs to draw results of different units on one axis, without knowing any conversion rule."""

from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache

from plainlab.analysis.printed import PrintedRow
from plainlab.catalog.analytes import get_analyte
from plainlab.catalog.conversion import convert_to_canonical, infer_unit, resolve_unit


@dataclass(frozen=True, slots=True)
class ChartScale:
    """Results of one analyte with the same `basis` are comparable as `value * factor + offset`."""

    basis: str
    factor: float = 1.0
    offset: float = 0.0


def compute_row_scale(row: PrintedRow) -> ChartScale:
    return compute_chart_scale(infer_unit(row.value, row.unit, row.analyte_code), row.analyte_code)


@lru_cache(maxsize=4096)
def compute_chart_scale(unit: str, analyte_code: str) -> ChartScale:
    analyte = get_analyte(analyte_code)
    resolved = resolve_unit(unit, analyte)
    if resolved is None:
        return ChartScale(f"printed:{unit.strip()}")
    qualifier = resolved.qualifier or ""
    if analyte and analyte.needs_unit_qualifier and not qualifier:
        return ChartScale(f"{resolved.dimension}*{resolved.scale.normalize()}")
    at_zero, at_one = (convert_to_canonical(Decimal(number), unit, analyte_code) for number in (0, 1))
    if at_zero is None or at_one is None:
        return ChartScale(f"{resolved.dimension}:{qualifier}", float(resolved.scale))
    return ChartScale(f"canonical:{qualifier}", float(at_one - at_zero), float(at_zero))
