from decimal import Decimal

import pytest

from plainlab.analysis.printed import LabFlag
from tests.support.text_pages import parse_row, parse_text


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("5.9 H", LabFlag.HIGH),
        ("↑ 5.9", LabFlag.HIGH),
        ("5.9++", LabFlag.HIGH),
        ("5.9 выше нормы", LabFlag.HIGH),
        ("3.1 L**", LabFlag.LOW),
        ("3.1 <", LabFlag.LOW),
        ("** 5.9", LabFlag.ABNORMAL),
        ("4.1", None),
    ],
)
def test_mark_beside_the_value_is_the_lab_flag(value, expected):
    assert parse_row(f"Potassium    {value}    mmol/L    3.5 - 5.1").lab_flag is expected


def test_minus_before_a_value_under_a_positive_range_is_a_flag():
    row = parse_row("Kalium    -3,1    mmol/l    3,5 - 5,1")
    assert (row.value, row.lab_flag) == (Decimal("3.1"), LabFlag.LOW)


def test_dash_for_a_missing_unit_is_no_flag():
    assert parse_row("Test    Result    Units    Range\npH      6.0       -        5.0-7.0").lab_flag is None


def test_minus_is_a_sign_where_the_range_has_one():
    assert parse_row("Base excess    -1.5    mmol/L    -2 - 2").value == Decimal("-1.5")


def test_signs_on_every_abnormal_value_are_flags():
    report = parse_text("""
        Natrium    < 131    mmol/l    135 - 145
        Kalium     > 5,6    mmol/l    3,5 - 5,1
        Ferritin   < 12     µg/l      30 - 400
    """)
    assert {row.comparator for row in report.rows} == {None}


@pytest.mark.parametrize("value", ["2-3", "1+", "++", "1:64", "Pale Yellow", "не обнаружено"])
def test_result_that_is_no_number_is_kept_as_text(value):
    row = parse_row(f"""
        Test        Result            Range
        Protein     {value:18}Negative
    """)
    assert (row.value, row.text_value) == (None, value)


def test_heading_is_the_panel():
    assert parse_row("LIPID PROFILE\nTriglycerides    120    mg/dL    <150").panel == "LIPID PROFILE"


def test_blood_heading_ends_a_urine_section():
    report = parse_text("""
        ORINA
        Glucosa     15    mg/dL    0 - 20
        BIOQUÍMICA (suero)
        Glucosa     95    mg/dL    74 - 106
    """)
    assert [row.analyte_code for row in report.rows] == ["urine_glucose", "glucose"]


def test_worded_glucose_is_urine_without_a_heading():
    assert parse_row("Glucose     Negative     Negative").analyte_code == "urine_glucose"


def test_protein_that_is_impossible_in_blood_is_urine():
    assert parse_row("Белок     0.03    г/л    < 0.14").analyte_code == "urine_protein"


def test_source_is_a_fraction_of_the_page():
    value_box = parse_row("Sodium      140    mmol/L    135-145").source.value_box
    assert (value_box.left, value_box.right) == (90 / 600, 105 / 600)


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Leukozyten    7,0     Inl      3,9 - 10,2", "/nl"),
        ("Hämoglobin    13,7    9/41     13,5 - 17,2", "g/dl"),
        ("Glucose       80 mg/at         70 - 99", "mg/dl"),
        ("Гемоглобин    140     Г/л      115 - 155", "г/л"),
    ],
)
def test_unit_that_ocr_damaged_is_restored(line, expected):
    header = "Test          Result  Units    Range\n"
    assert parse_row(header + line, is_ocr=True).unit.replace("L", "l") == expected


@pytest.mark.parametrize(
    ("line", "code"),
    [
        ("Neutrophils    4.2    1.8 - 7.7", "neutrophils_count"),
        ("Eosinophils    80    30 - 350", "eosinophils_count"),
        ("Neutrophils    4.2    40 - 75", "neutrophils_percent"),
        ("Lymphocytes    0.30    0.20 - 0.40", "lymphocytes_percent"),
        ("Basophils    0.4    0 - 1", "basophils_percent"),
    ],
)
def test_range_tells_count_from_percentage_without_a_unit(line, code):
    report = parse_text(f"Test           Result    Reference range\n{line}\nHemoglobin    13.5    12.0 - 15.5")
    assert report.rows[0].analyte_code == code
