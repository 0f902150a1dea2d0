from decimal import Decimal

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from plainlab.catalog.conversion import convert_value, is_plausible

# Pairs from clinical guidelines and SI conversion tables, not derived from the catalog's molar masses.
KNOWN_PAIRS = [
    ("glucose", "126", "mg/dL", "7.0", "mmol/L"),
    ("total_cholesterol", "200", "mg/dL", "5.17", "mmol/L"),
    ("ldl_cholesterol", "70", "mg/dL", "1.81", "mmol/L"),
    ("triglycerides", "150", "mg/dL", "1.69", "mmol/L"),
    ("creatinine", "1", "mg/dL", "88.4", "µmol/L"),
    ("urea", "30", "mg/dL", "5.0", "mmol/L"),
    ("bun", "14", "mg/dL", "5.0", "mmol/L"),
    ("uric_acid", "6", "mg/dL", "357", "µmol/L"),
    ("total_bilirubin", "1", "mg/dL", "17.1", "µmol/L"),
    ("calcium", "96", "mg/L", "2.40", "mmol/L"),
    ("calcium", "5", "mEq/L", "2.5", "mmol/L"),
    ("coenzyme_q10", "1", "mg/L", "1.16", "µmol/L"),
    ("sodium", "140", "mEq/L", "140", "mmol/L"),
    ("magnesium", "2", "mg/dL", "0.823", "mmol/L"),
    ("phosphate", "3.1", "mg/dL", "1.0", "mmol/L"),
    ("iron", "100", "µg/dL", "17.9", "µmol/L"),
    ("zinc", "100", "µg/dL", "15.3", "µmol/L"),
    ("copper", "100", "µg/dL", "15.7", "µmol/L"),
    ("vitamin_d", "40", "mcg/L", "100", "nmol/L"),
    ("vitamin_b12", "200", "pg/mL", "148", "pmol/L"),
    ("folate", "3", "ng/mL", "6.8", "nmol/L"),
    ("hemoglobin", "16.1", "g/dL", "10", "mmol/L"),
    ("hematocrit", "43", "%", "0.43", "L/L"),
    ("mchc", "33", "%", "330", "g/L"),
    ("wbc", "6200", "/uL", "6.2", "10^9/L"),
    ("platelets", "2.5", "lakhs/cumm", "250", "Г/л"),
    ("hba1c", "6.5", "%", "47.5", "mmol/mol"),
    ("hba1c", "9", "%", "75", "mmol/mol"),
    ("alt", "1", "µkat/L", "60", "U/L"),
    ("free_t4", "1", "ng/dL", "12.87", "pmol/L"),
    ("free_t3", "1", "pg/mL", "1.536", "pmol/L"),
    ("testosterone", "300", "ng/dL", "10.4", "nmol/L"),
    ("estradiol", "100", "pg/mL", "367", "pmol/L"),
    ("progesterone", "10", "ng/mL", "31.8", "nmol/L"),
    ("cortisol", "18", "µg/dL", "497", "nmol/L"),
    ("dhea_sulfate", "100", "µg/dL", "2.71", "µmol/L"),
    ("prolactin", "10", "ng/mL", "212", "мкМЕ/мл"),
    ("amh", "1", "ng/mL", "7.14", "pmol/L"),
    ("insulin", "10", "µIU/mL", "60", "pmol/L"),
    ("c_peptide", "3", "ng/mL", "0.993", "nmol/L"),
    ("pth", "65", "pg/mL", "6.9", "pmol/L"),
    ("urine_albumin_creatinine_ratio", "30", "mg/g", "3.39", "mg/mmol"),
    ("pco2", "40", "mmHg", "5.33", "kPa"),
]


@pytest.mark.parametrize(("code", "value", "from_unit", "expected", "to_unit"), KNOWN_PAIRS)
def test_conversion_gives_the_known_pair(code, value, from_unit, expected, to_unit):
    converted = convert_value(Decimal(value), from_unit, to_unit, code)
    assert float(converted) == pytest.approx(float(expected), rel=0.005)


@seed(1)
@given(st.sampled_from(KNOWN_PAIRS), st.decimals(min_value=0, max_value=10000, places=3))
def test_converting_there_and_back_gives_the_value(pair, value):
    code, _, from_unit, _, to_unit = pair
    converted = convert_value(value, from_unit, to_unit, code)
    assert float(convert_value(converted, to_unit, from_unit, code)) == pytest.approx(float(value))


@pytest.mark.parametrize(
    ("code", "from_unit", "to_unit"),
    [
        ("lipoprotein_a", "mg/dL", "nmol/L"),
        ("d_dimer", "ng/mL FEU", "ng/mL DDU"),
        ("d_dimer", "ng/mL", "mg/L FEU"),
        ("d_dimer", "ng/mL", "mg/L"),
        ("egfr", "mL/min", "mL/min/1.73m²"),
        ("glucose", "", "mmol/L"),
        ("glucose", "widgets", "mmol/L"),
        ("other_0123", "mg/dL", "mmol/L"),
    ],
)
def test_units_that_are_not_known_equivalents_do_not_convert(code, from_unit, to_unit):
    assert convert_value(Decimal(1), from_unit, to_unit, code) is None


def test_d_dimer_converts_within_one_basis():
    assert convert_value(Decimal(500), "ng/mL FEU", "mg/L FEU", "d_dimer") == Decimal("0.5")


def test_analyte_outside_the_catalog_converts_within_a_dimension():
    assert convert_value(Decimal(1), "mg/dL", "mg/L", "other_0123") == 10


@pytest.mark.parametrize(
    ("code", "printed_unit", "meant_unit"),
    [("wbc", "g/l", "10^9/L"), ("albumin", "G/L", "g/L"), ("rbc", "mil/uL", "T/l")],
)
def test_analyte_settles_an_ambiguous_unit(code, printed_unit, meant_unit):
    assert convert_value(Decimal(5), printed_unit, meant_unit, code) == 5


def test_lost_decimal_point_is_implausible():
    assert not is_plausible(Decimal(135), "g/dL", "hemoglobin")


def test_critical_value_is_plausible():
    assert is_plausible(Decimal("4.1"), "g/dL", "hemoglobin")


@pytest.mark.parametrize(("unit", "code"), [("", "hemoglobin"), ("widgets", "hemoglobin"), ("g/dL", "other_0123")])
def test_value_that_cannot_be_checked_is_plausible(unit, code):
    assert is_plausible(Decimal(99999), unit, code)
