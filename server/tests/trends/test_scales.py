from decimal import Decimal
from itertools import permutations

import pytest

from plainlab.catalog.conversion import convert_value
from plainlab.trends.scales import compute_chart_scale
from tests.support.results import add_results, build_value

UNITS_BY_CODE = {
    "glucose": ["mg/dL", "mmol/L", "g/L", "ммоль/л", ""],
    "hba1c": ["%", "mmol/mol"],
    "wbc": ["/uL", "10^9/L", "/nl"],
    "lipoprotein_a": ["mg/dL", "g/L", "nmol/L"],
    "d_dimer": ["ng/mL", "mg/L", "ng/mL FEU", "mg/L FEU", "ng/mL DDU"],
    "other_test": ["mg/L", "g/L", "mmol/L", "widgets"],
}


def convert_as_phone(value, from_unit, to_unit, code):
    source, target = compute_chart_scale(from_unit, code), compute_chart_scale(to_unit, code)
    if source.basis != target.basis:
        return None
    return (value * source.factor + source.offset - target.offset) / target.factor


@pytest.mark.parametrize("code", UNITS_BY_CODE)
def test_scales_agree_with_the_catalog_for_every_pair_of_units(code):
    for from_unit, to_unit in permutations(UNITS_BY_CODE[code], 2):
        converted = convert_value(Decimal(42), from_unit, to_unit, code)
        expected = None if converted is None else pytest.approx(float(converted))
        assert convert_as_phone(42, from_unit, to_unit, code) == expected, (from_unit, to_unit)


def test_specific_gravity_has_one_chart_position_in_both_notations(account):
    reports = [
        add_results(account, lab_date, build_value("Specific gravity", value, ""))
        for lab_date, value in [("2025-06-01", "1.020"), ("2026-06-01", "1020")]
    ]

    values = [report["values"][0] for report in reports]
    first, second = (float(value["value"]) * value["chartScale"]["factor"] for value in values)

    assert first == pytest.approx(second)
