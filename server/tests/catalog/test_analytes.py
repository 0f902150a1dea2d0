from decimal import Decimal

import pytest

from plainlab.catalog.analytes import get_analyte, get_panel_name, list_analytes, list_panels
from plainlab.catalog.data_files import read_data_file
from plainlab.catalog.units import parse_unit
from plainlab.enums import Language, Specimen


def test_catalog_holds_at_least_350_analytes():
    assert len(list_analytes()) >= 350


def test_no_code_is_in_two_panels():
    entry_count = sum(len(read_data_file(f"analytes/{panel}.yaml")) for panel in list_panels())
    assert entry_count == len(list_analytes())


def test_unknown_code_has_no_analyte():
    assert get_analyte("other_0123") is None


@pytest.mark.parametrize("language", Language)
def test_every_panel_has_its_own_name(language):
    assert len({get_panel_name(panel, language) for panel in list_panels()}) == len(list_panels())


@pytest.mark.parametrize("language", Language)
def test_every_analyte_has_an_alias(language):
    assert [analyte.code for analyte in list_analytes() if not analyte.aliases.get(language)] == []


def test_every_unit_in_the_catalog_parses():
    units = {
        unit
        for analyte in list_analytes()
        for unit in (analyte.unit, *analyte.other_units, *(equivalent.unit for equivalent in analyte.equivalents))
    }
    assert [unit for unit in units if unit and parse_unit(unit) is None] == []


def test_molar_mass_is_only_given_for_a_concentration():
    dimensions = {parse_unit(analyte.unit).dimension for analyte in list_analytes() if analyte.molar_mass}
    assert dimensions == {"mass/volume", "amount/volume"}


def test_limits_widen_from_doctor_soon_to_critical_to_plausible():
    for analyte in list_analytes():
        limits = [limit for limit in (analyte.doctor_soon, analyte.critical, analyte.plausible) if limit]
        lows = [limit.low for limit in reversed(limits) if limit.low is not None]
        highs = [limit.high for limit in limits if limit.high is not None]
        assert lows + highs == sorted(lows + highs), analyte.code


@pytest.mark.parametrize(
    ("code", "unit", "low", "high"),
    [
        ("glucose", "mmol/L", "2.6", "26.9"),
        ("potassium", "mmol/L", "2.8", "6.2"),
        ("sodium", "mmol/L", "120", "158"),
        ("calcium", "mmol/L", "1.65", "3.22"),
        ("hemoglobin", "g/L", "66", "199"),
        ("platelets", "10^9/L", "37", "910"),
        ("wbc", "10^9/L", "2.0", "37"),
    ],
)
def test_critical_limits_are_the_published_ones(code, unit, low, high):
    analyte = get_analyte(code)
    assert (analyte.unit, analyte.critical.low, analyte.critical.high) == (unit, Decimal(low), Decimal(high))


def test_only_blood_analytes_have_critical_limits():
    assert {analyte.specimen for analyte in list_analytes() if analyte.critical} == {Specimen.BLOOD}


def test_differential_urine_and_ratios_have_no_near_bound_margin():
    analytes = [a for a in list_analytes() if a.panel in ("differential", "urine") or a.code.endswith("_ratio")]
    assert [analyte.code for analyte in analytes if analyte.has_near_bound_margin] == []


@pytest.mark.parametrize("code", ["mcv", "mch", "mchc", "rdw_cv", "hba1c"])
def test_red_cell_indices_and_hba1c_have_no_near_bound_margin(code):
    assert not get_analyte(code).has_near_bound_margin


def test_ferritin_and_hemoglobin_share_a_question_group():
    assert get_analyte("ferritin").group == get_analyte("hemoglobin").group
