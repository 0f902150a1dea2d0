import pytest

from plainlab.catalog.analytes import list_analytes
from plainlab.catalog.matching import match_analyte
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
        pytest.param("Dosaje de vitamina B12", "vitamin_b12", id="wording of the order"),
        pytest.param("Креатинин, молярная концентрация в сыворотке или плазме крови", "creatinine", id="property"),
        pytest.param("Активность АЛТ", "alt", id="optional term"),
        pytest.param("Исследование уровня мочевины в крови", "urea", id="name of the service"),
        pytest.param("fP-Glukose", "glucose", id="plasma initial"),
        pytest.param("U-Kreatinin", "urine_creatinine", id="urine initial"),
        pytest.param("THRO Thrombozyten", "platelets", id="lab code"),
        pytest.param("WBC/HPF", "urine_wbc", id="unit of the sediment"),
        pytest.param("СРБ ультрачувствительный", "hs_crp", id="synonyms of two terms"),
        pytest.param("y-Globulin", "gamma_globulin_percent", id="y for gamma"),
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


@pytest.mark.parametrize("printed_name", ["Serum glucose", "S-Glucose", "P-Glucose", "Glicemia basal", "Blutzucker"])
def test_specimen_in_the_name_overrides_the_section(printed_name):
    assert match_code(printed_name, "mg/dL", Specimen.URINE) == "glucose"


@pytest.mark.parametrize("specimen", [None, Specimen.BLOOD, Specimen.URINE])
def test_creatinine_clearance_matches_in_blood_and_urine_sections(specimen):
    assert match_code("Creatinine clearance", "mL/min", specimen) == "creatinine_clearance"


@pytest.mark.parametrize(
    ("printed_name", "code"),
    [("P-Amylase", "pancreatic_amylase"), ("B-Lymphozyten", "cd19_percent"), ("P-ANCA", None)],
)
def test_initial_that_belongs_to_the_name_is_no_specimen(printed_name, code):
    assert match_code(printed_name) == code


@pytest.mark.parametrize("printed_name", ["Serum", "Plasma (EDTA)", "Whole blood", "Сыворотка крови"])
def test_specimen_alone_is_not_the_test_for_blood_in_urine(printed_name):
    assert match_code(printed_name, "", Specimen.URINE) is None


@pytest.mark.parametrize(
    ("printed_name", "code"),
    [
        ("t3 Birke", "birch_ige"),
        ("Епітелій кота (e1), IgE", "cat_ige"),
        ("Білок яєчний (f1), IgE", "egg_white_ige"),
        ("d1 Hausstaubmilbe", "dust_mite_pteronyssinus_ige"),
    ],
)
def test_allergen_matches_its_specific_ige(printed_name, code):
    assert match_code(printed_name, "kUA/L") == code


@pytest.mark.parametrize("printed_name", ["Milk", "Milk IgG", "Wheat (IgG4)", "Peanut IgE (rAra h 2)", "Dust mite"])
def test_food_antibody_of_another_class_or_allergen_component_stays_unknown(printed_name):
    assert match_code(printed_name, "U/mL") is None


def test_unit_tells_sperm_concentration_from_the_total_count():
    codes = [match_code("Sperm count", unit, Specimen.OTHER) for unit in ("million/mL", "million/ejaculate")]
    assert codes == ["sperm_concentration", "sperm_total_count"]


def test_volume_of_an_unnamed_fluid_is_not_semen_volume():
    assert match_code("Volume", "mL", Specimen.OTHER) is None


def test_optional_term_is_kept_where_it_names_another_test():
    assert (match_code("Renin activity"), match_code("Renin concentration")) == ("renin_activity", "renin")


def test_mineral_in_whole_blood_is_not_the_serum_analyte():
    assert match_code("Magnesium im Vollblut", "mmol/L") is None


def test_whole_blood_is_the_usual_specimen_of_a_blood_count():
    assert match_code("Hemoglobin, whole blood", "g/dL") == "hemoglobin"


def test_count_in_an_unknown_unit_is_not_the_percentage():
    assert match_code("Neutrophils", "x1O9/L") == "neutrophils_count"


def test_multiple_of_the_median_is_not_the_concentration():
    assert match_code("PAPP-A", "MoM") is None


@pytest.mark.parametrize(
    "printed_name",
    [
        *["Prothrombin time (control)", "Platelets (clumps)", "Prolactin (PEG)", "Cortisol (dexamethasone)"],
        *["Cholesterol (remnant)", "Thyroxine (binding globulin)", "Glucose (ascitic fluid)", "Eosinophils (nasal)"],
        *["Glucose (30 min)", "Glucose (3 h)", "Insulina (120')", "ANCA (MPO)", "Factor VIII (inhibitor)"],
    ],
)
def test_bracket_that_changes_the_test_prevents_a_match(printed_name):
    assert match_code(printed_name) is None


@pytest.mark.parametrize(("printed_name", "code"), [("Glucosa (120')", "glucose_2h"), ("Glucosa (0 min)", "glucose")])
def test_minutes_select_the_sample_of_a_tolerance_test(printed_name, code):
    assert match_code(printed_name, "mg/dL") == code


def test_dhea_is_not_its_sulfate():
    assert (match_code("DHEA"), match_code("DHEAS")) == (None, "dhea_sulfate")


def test_dihydroxy_vitamin_d_is_calcitriol():
    assert match_code("Vitamin D (1,25-OH)") == "calcitriol"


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
        *["Insulin antibodies", "Insulin (antibodies)", "Chlamydia (IgG)", "Chlamydia (PCR)", "IgE (horse dander)"],
        *["Magnesium (RBC)", "Hepatitis C (RNA)", "Urea (BUN)", "IgG titer", "Активность", "", "%", "()"],
    ],
)
def test_name_outside_the_catalog_stays_unknown(printed_name):
    assert match_code(printed_name, is_ocr=True) is None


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
    "printed_name",
    [
        "Cortisol PM",
        "Cortisol (23:00)",
        "Cortisol vespertino",
        "Cortisol abends",
        "Кортизол (вечер)",
        "Кортизол вечірній",
    ],
)
def test_evening_cortisol_is_an_analyte_of_its_own(printed_name):
    assert match_code(printed_name, "nmol/L") == "evening_cortisol"


@pytest.mark.parametrize(
    "printed_name",
    [
        *["CK (MM)", "CK (BB)", "Prolactin (macro)", "HSV (type 2) IgG", "HSV (1) IgM", "Milk (goat) IgE"],
        *["Egg white IgE (ovomucoid)", "Motility (grade c)", "Progressive motility (slow)", "Neutrophils (toxic)"],
    ],
)
def test_subtype_in_brackets_is_not_the_general_test(printed_name):
    assert match_code(printed_name) is None


@pytest.mark.parametrize(
    ("printed_name", "code"),
    [
        ("ESR (mm)", "esr"),
        ("HSV (type 1 and 2) IgG", "hsv_igg"),
        ("HSV IgG (S)", "hsv_igg"),
        ("Birch IgE (FEIA)", "birch_ige"),
    ],
)
def test_bracket_that_names_no_subtype_keeps_the_match(printed_name, code):
    assert match_code(printed_name) == code


@pytest.mark.parametrize("printed_name", ["Immotile", "Formas anormales", "Непрогрессивная подвижность"])
def test_negating_prefix_is_not_corrected_away(printed_name):
    assert match_code(printed_name, "%", is_ocr=True) is None


@pytest.mark.parametrize(("printed_name", "code"), [("Latex IgE", None), ("IgE (латекс)", None), ("CRP latex", "crp")])
def test_latex_is_a_method_except_beside_ige(printed_name, code):
    assert match_code(printed_name) == code


@pytest.mark.parametrize("printed_name", ["Apo(a)", "CFH", "Luteotropina", "Standard bicarbonate", "RBC casts"])
def test_name_that_can_mean_a_related_test_stays_unknown(printed_name):
    assert match_code(printed_name) is None


def test_sedimentation_after_two_hours_is_not_the_hourly_rate():
    assert match_code("VSG", "mm/2 horas") is None
