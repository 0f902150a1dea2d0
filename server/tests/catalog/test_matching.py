import pytest

from plainlab.catalog.analytes import list_analytes
from plainlab.catalog.matching import derive_analyte_code, match_analyte
from plainlab.enums import Specimen


def match_code(printed_name, unit="", specimen=None, is_ocr=False):
    match = match_analyte(printed_name, unit, specimen, is_ocr)
    return match.code if match else None


def test_unit_and_specimen_settle_every_alias():
    collisions = [
        (analyte.code, alias)
        for analyte in list_analytes()
        for alias in analyte.list_aliases()
        if match_code(alias, analyte.unit, analyte.specimen) != analyte.code
    ]
    assert collisions == []


@pytest.mark.parametrize(
    ("printed_name", "code"),
    [
        pytest.param("ACIDO URICO", "uric_acid", id="case and accents"),
        pytest.param("Harnsaeure", "uric_acid", id="umlaut written out"),
        pytest.param("C.H.C.M.", "mchc", id="dotted abbreviation"),
        pytest.param("МСНС", "mchc", id="Cyrillic look-alikes"),
        pytest.param("Aспартатаминотрансфераза", "ast", id="Latin letter in a Cyrillic word"),
        pytest.param("Вітамін Д", "vitamin_d", id="word of look-alikes only"),
        pytest.param("Cholesterol, HDL", "hdl_cholesterol", id="word order"),
        pytest.param("Serum ferritin level", "ferritin", id="specimen word"),
        pytest.param("S. Creatinine", "creatinine", id="specimen initial"),
        pytest.param("Potassium (Indirect ISE)", "potassium", id="method"),
        pytest.param("Creatinine (Analyzer X200)", "creatinine", id="unknown words in brackets"),
        pytest.param("Mean corpuscular volume, MCV", "mcv", id="name and abbreviation"),
        pytest.param("Thyroid regulating hormone (TSH)", "tsh", id="abbreviation in brackets"),
        pytest.param("Srm-Urea; c. subst.", "urea", id="IUPAC name"),
        pytest.param("3. Естрадіол (E2)", "estradiol", id="row number"),
        pytest.param("Röteln IgG", "rubella_igg", id="antibody class alone"),
    ],
)
def test_spelling_variant_matches_exactly(printed_name, code):
    match = match_analyte(printed_name)
    assert (match.code, match.is_exact) == (code, True)


@pytest.mark.parametrize(
    ("printed_name", "unit", "code"),
    [
        ("Lymphocytes", "%", "lymphocytes_percent"),
        ("Lymphocytes", "10^9/L", "lymphocytes_count"),
        ("Lymph#", "", "lymphocytes_count"),
        ("RDW", "fL", "rdw_sd"),
        ("PCT", "%", "plateletcrit"),
        ("PCT", "ng/mL", "procalcitonin"),
        ("Leukocytes", "/hpf", "urine_wbc"),
    ],
)
def test_unit_chooses_between_tests_of_one_name(printed_name, unit, code):
    assert match_code(printed_name, unit) == code


@pytest.mark.parametrize("printed_name", ["Ca++", "Ca2+", "Кальций ионизированный (Са++)"])
def test_calcium_ion_is_ionized_calcium(printed_name):
    assert match_code(printed_name, "mmol/L") == "ionized_calcium"


def test_abbreviation_of_two_tests_without_a_unit_is_unknown():
    assert match_code("PCT") is None


def test_unit_of_another_dimension_prevents_a_match():
    assert match_code("Hemoglobin", "mm/h") is None


def test_urine_section_selects_the_urine_analyte():
    assert match_code("Protein", "g/L", Specimen.URINE) == "urine_protein"


def test_urine_test_outside_the_catalog_is_not_filed_as_blood():
    assert match_code("Magnesium", "mmol/L", Specimen.URINE) is None


def test_specimen_in_the_name_overrides_the_section():
    assert match_code("Serum glucose", "mg/dL", Specimen.URINE) == "glucose"


@pytest.mark.parametrize(
    ("printed_name", "code"),
    [
        ("Haernoglobin", "hemoglobin"),
        ("Hem0globin", "hemoglobin"),
        ("Лейкоцнты", "wbc"),
        ("Bilirubln lndirect", "indirect_bilirubin"),
        ("Vitamin Bl2", "vitamin_b12"),
    ],
)
def test_ocr_damage_matches_inexactly(printed_name, code):
    match = match_analyte(printed_name, is_ocr=True)
    assert (match.code, match.is_exact) == (code, False)


@pytest.mark.parametrize(
    "printed_names",
    [
        ("T3", "T4", "Free T3", "Free T4", "Reverse T3"),
        ("HDL cholesterol", "Non-HDL cholesterol", "LDL cholesterol", "VLDL cholesterol", "Cholesterol/HDL"),
        ("MCH", "MCHC", "MCV"),
        ("Rubella IgG", "Rubella IgM", "IgG", "IgM"),
        ("Bilirubin", "Bilirubin (direct)", "Bilirubin (indirect)"),
        ("Albumin", "Globulin", "Albumin/globulin"),
        ("Thyroglobulin", "Thyroglobulin antibodies"),
        ("HBsAg", "Anti-HBs"),
        ("CK", "CK-MB"),
        ("Urea", "Urea nitrogen"),
        ("Factor VII", "Factor VIII"),
    ],
)
def test_similar_names_are_different_analytes(printed_names):
    codes = {match_code(printed_name, is_ocr=True) for printed_name in printed_names}
    assert len(codes - {None}) == len(printed_names)


@pytest.mark.parametrize("printed_name", ["T5", "MCHX", "XDL cholesterol", "Rubella IgN", "Bilirubin ndirect"])
def test_damage_to_the_distinguishing_word_is_not_guessed(printed_name):
    assert match_code(printed_name, is_ocr=True) is None


@pytest.mark.parametrize(
    "printed_name",
    [
        *["Cortisone", "Androsterone", "Proinsulin", "Creatine", "Methemoglobin", "Vitamin B3", "HDL/LDL ratio"],
        *["Insulin antibodies", "Insulin (antibodies)", "Chlamydia (IgG)", "Chlamydia (PCR)", "IgE (cat dander)"],
        *["Magnesium (RBC)", "Hepatitis C (RNA)", "Urea (BUN)", "", "%", "()"],
    ],
)
def test_name_outside_the_catalog_stays_unknown(printed_name):
    assert match_code(printed_name, is_ocr=True) is None


def test_derived_code_ignores_spelling_and_scale():
    assert derive_analyte_code("Serum LITHIUM", "mmol/L") == derive_analyte_code("Lithium", "µmol/l", Specimen.BLOOD)


def test_derived_code_depends_on_name_specimen_and_kind_of_quantity():
    codes = {
        derive_analyte_code("Promonocytes", "%"),
        derive_analyte_code("Promonocytes", "10^9/L"),
        derive_analyte_code("Promonocytes", "%", Specimen.URINE),
        derive_analyte_code("Prolymphocytes", "%"),
    }
    assert len(codes) == 4


@pytest.mark.parametrize(
    ("printed_name", "unit", "code"),
    [
        ("TG", "ng/mL", "thyroglobulin"),
        ("ТГ", "мкг/л", "thyroglobulin"),
        ("TG", "mg/dL", "triglycerides"),
        ("TG", "g/L", "triglycerides"),
        ("ТГ", "ммоль/л", "triglycerides"),
    ],
)
def test_scale_of_the_unit_chooses_between_tests_of_one_dimension(printed_name, unit, code):
    assert match_code(printed_name, unit) == code


@pytest.mark.parametrize("printed_name", ["Colesterol total/colesterol LDL", "Cholesterol/VLDL", "Глюкоза/Инсулин"])
def test_quotient_outside_the_catalog_matches_neither_of_its_parts(printed_name):
    assert match_code(printed_name) is None


@pytest.mark.parametrize(
    ("printed_name", "unit", "code"), [("GOT/AST", "", "ast"), ("Cholesterol/LDL", "mg/dL", "ldl_cholesterol")]
)
def test_slash_between_names_of_one_test_is_no_quotient(printed_name, unit, code):
    assert match_code(printed_name, unit) == code


@pytest.mark.parametrize(
    ("printed_name", "code"),
    [
        ("Rubeola IgG", None),
        ("Rubeola (measles) IgG", "measles_igg"),
        ("Rubéola IgG", "rubella_igg"),
        ("ANTICUERPOS RUBEOLA IGG", "rubella_igg"),
    ],
)
def test_rubeola_matches_only_where_its_language_is_evident(printed_name, code):
    assert match_code(printed_name) == code


@pytest.mark.parametrize(
    "printed_name", ["Cortisol PM", "Cortisol vespertino", "Cortisol abends", "Кортизол (вечер)", "Кортизол вечірній"]
)
def test_evening_cortisol_is_an_analyte_of_its_own(printed_name):
    assert match_code(printed_name, "nmol/L") == "evening_cortisol"
