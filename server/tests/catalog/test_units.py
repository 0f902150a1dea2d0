from decimal import Decimal

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from plainlab.catalog.units import Unit, parse_unit

EQUIVALENT_SPELLINGS = {
    "10^9/L": [
        *["10^9/л", "*10^9/л", "10*9/л", "x10*9/л", "х10^9/л", "10e9/л", "10E9/л", "10⁹/литр", "109/литр"],
        *["тыс/мкл", "Г/л", "G/l", "10^9 клітин/л", "/nl", "x10E3/uL", "X 10³ / µL", "K/mcL", "thou/mm3", "Gpt/l"],
        *["x E9/L", "E9/l", "×10^9/L", "·10⁹/л", "miles x mm³", "x10^3 µL"],
    ],
    "10^12/L": ["T/l", "Т/л", "/pl", "x106/mm³", "10E6/µL", "mill/cumm", "million/cu.mm", "M/mcL", "млн/мкл", "Tpt/l"],
    "10^5/µL": ["lakhs/cumm", "Lakh/cmm"],
    "/µL": ["cumm", "/ cu.mm", "/mm3", "cells/uL", "кл/мкл", "x mm3", "x mm³", "в 1 мкл"],
    "/mL": ["в 1 мл", "кл. в 1 мл"],
    "10^6/mL": ["Mio./ml", "millones/mL", "млн/мл"],
    "%": ["% of total Hgb", "/100 Leu", "на 100 лейкоцитів"],
    "kU/L": ["kUA/L", "IU/mL", "кЕдА/л"],
    "µkat/L": ["µmol/s*l", "µmol/(s·l)", "мккат/л"],
    "mmol/L/h": ["ммоль/(год·л)", "ммоль/ч×л", "мкмоль/(ч*мл)"],
    "CFU/mL": ["UFC/ml", "KBE/ml", "КОЕ/мл"],
    "AU": ["од. SH", "ед. S-H"],
    "mg/L FEU": ["мкг FEU/мл", "µg/mL (FEU)"],
    "g/L": ["г/л", "g/l", "mg/mL", "grams per litre", "грамм на литр"],
    "g/dL": ["gm/dL", "g%", "g/100 mL", "г/дл"],
    "µg/L": ["ng/mL", "mcg/L", "ug/l", "μg/L", "нг/мл"],
    "µmol/L": ["umol/L", "мкМоль/л", "(µmol/L)", "micromol/L"],
    "mEq/L": ["meq/l", "mval/l", "мэкв/л"],
    "mIU/L": ["µIU/mL", "uUI/mL", "mU/l", "мкМЕ/мл", "мкМО/мл", "мМЕ/л", "мЕд/л", "мОд/л", "мЕ/л"],
    "U/L": ["IU/L", "UI/l", "IE/l", "mIU/mL", "Ед/л", "Од/л", "МЕ/л", "МО/л", "МОд/л"],
    "mL/min/1.73m²": ["ml/min/1,73m^2", "ml/min/1.73sq.m", "mL/min/1.73 mt²", "мл/хв/1,73м²"],
    "mm/h": [
        "mm/hr",
        "mm/1.Std.",
        "мм/час",
        "мм/год",
        "mm at 1 hr",
        "mm at the end of 1 hour",
        "mm/1ª hora",
        "mm/1era hora",
        "мм за годину",
    ],
    "fL": ["фл", "µm³"],
    "/hpf": ["/HPF", "в п/зр", "в полі зору", "por campo"],
    "mg/mmol": ["mg Alb/mmol", "мг/ммоль креатинина"],
}
PREFIX_SCALES = {"": "1", "m": "1e-3", "µ": "1e-6", "n": "1e-9", "p": "1e-12"}
VOLUME_SCALES = {"L": "1", "dL": "0.1", "mL": "1e-3"}
spellings = st.sampled_from([spelling for group in EQUIVALENT_SPELLINGS.values() for spelling in group])


@pytest.mark.parametrize("unit", EQUIVALENT_SPELLINGS)
def test_equivalent_spellings_parse_to_one_unit(unit):
    expected = parse_unit(unit)
    assert expected is not None
    assert [spelling for spelling in EQUIVALENT_SPELLINGS[unit] if parse_unit(spelling) != expected] == []


@pytest.mark.parametrize(("upper", "lower"), [("G/l", "g/l"), ("Г/л", "г/л")])
def test_case_tells_giga_from_gram(upper, lower):
    assert (parse_unit(upper).dimension, parse_unit(lower).dimension) == ("count/volume", "mass/volume")


@pytest.mark.parametrize(("text", "expected"), [("(МОд/л)", "IU/L"), ("[мЕ / л]", "mU/L")])
def test_case_tells_international_from_milli_inside_brackets(text, expected):
    assert parse_unit(text) == parse_unit(expected)


def test_litre_per_litre_is_a_fraction():
    assert parse_unit("L/L") == Unit("fraction", Decimal(1))


def test_d_dimer_basis_is_kept():
    assert parse_unit("µg FEU/mL").qualifier == "feu"


@pytest.mark.parametrize("text", ["", " ", "/", "negative", "Glucose", "4.5", "3.9-10.2", "mg/", "12/03/2024"])
def test_other_text_is_not_a_unit(text):
    assert parse_unit(text) is None


@pytest.mark.parametrize("text", ["1 мл", "60 min", "2 horas", "1 год"])
def test_denominator_alone_is_not_a_unit(text):
    assert parse_unit(text) is None


@pytest.mark.parametrize("text", ["(calc)", "mg/dL (calc)"])
def test_remark_is_no_part_of_a_unit(text):
    assert parse_unit(text) is None


@seed(1)
@given(st.sampled_from(list(PREFIX_SCALES)), st.sampled_from(["g", "mol"]), st.sampled_from(list(VOLUME_SCALES)))
def test_scale_is_the_prefix_over_the_volume(prefix, base, volume):
    expected_scale = Decimal(PREFIX_SCALES[prefix]) / Decimal(VOLUME_SCALES[volume])
    assert parse_unit(f"{prefix}{base}/{volume}").scale == expected_scale


@seed(1)
@given(spellings, st.sampled_from(["/", " /", "/ ", " / "]), st.sampled_from(["{}", " {} ", "({})", "[{}]"]))
def test_spaces_and_brackets_leave_a_unit_unchanged(spelling, division_sign, template):
    assert parse_unit(template.format(spelling.replace("/", division_sign))) == parse_unit(spelling)


@seed(1)
@given(st.text() | st.text("0139^*x/µmgLл%. "))
def test_any_text_gives_no_unit_or_a_positive_scale(text):
    unit = parse_unit(text)
    assert unit is None or unit.scale > 0
