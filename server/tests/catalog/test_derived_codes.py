from plainlab.catalog.matching import derive_analyte_code
from plainlab.enums import Specimen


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
