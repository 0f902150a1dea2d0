import pytest

from plainlab.catalog.abbreviations import restore_abbreviations
from plainlab.catalog.matching import match_analyte


@pytest.mark.parametrize(
    ("name", "expected"), [("МСУ (ср. объем)", "MCV (ср. объем)"), ("ВВС", "RBC"), ("ВОМ/", "RDW"), ("бгап%", "Gran%")]
)
def test_latin_abbreviation_read_as_cyrillic_is_restored(name, expected):
    assert restore_abbreviations(name).casefold() == expected.casefold()


@pytest.mark.parametrize(("name", "expected"), [("MHO", "МНО"), ("TTr", "ТТГ"), ("MCH", "MCH")])
def test_latin_look_alike_becomes_cyrillic_unless_it_is_an_alias(name, expected):
    assert restore_abbreviations(name) == expected


@pytest.mark.parametrize("name", ["АСТ", "МНО", "ТТГ", "Белок"])
def test_cyrillic_name_is_kept(name):
    assert restore_abbreviations(name) == name


@pytest.mark.parametrize(
    ("name", "expected"), [("Щел. фосфатаза", "alkaline_phosphatase"), ("Triglyc.", "triglycerides")]
)
def test_shortened_word_matches_its_only_completion(name, expected):
    assert match_analyte(name).code == expected


def test_shortened_word_with_several_completions_has_no_match():
    assert match_analyte("Transf.") is None
