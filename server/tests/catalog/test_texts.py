import pytest

from plainlab.catalog.analytes import list_analytes, list_panels
from plainlab.catalog.texts import get_analyte_text, load_panel_texts
from plainlab.enums import Language


@pytest.mark.parametrize("language", Language)
def test_texts_cover_exactly_the_analytes_of_each_panel(language):
    text_keys = {(panel, code) for panel in list_panels() for code in load_panel_texts(panel, language)}
    assert text_keys == {(analyte.panel, analyte.code) for analyte in list_analytes()}


@pytest.mark.parametrize("language", Language)
def test_no_two_analytes_share_a_display_name(language):
    names = [get_analyte_text(analyte.code, language).name for analyte in list_analytes()]
    assert sorted({name for name in names if names.count(name) > 1}) == []


def test_remarks_have_the_same_audiences_in_every_language():
    for analyte in list_analytes():
        audiences = {
            frozenset((remark.flag, remark.audience) for remark in get_analyte_text(analyte.code, language).remarks)
            for language in Language
        }
        assert len(audiences) == 1, analyte.code


def test_code_outside_the_catalog_has_no_text():
    assert get_analyte_text("other_0123", Language.EN) is None
