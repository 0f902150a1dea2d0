import pytest

from plainlab.assistant.answers.subjects import load_analyte_hints
from plainlab.assistant.data_files import read_data_file
from plainlab.assistant.understanding.mentions import find_mentions
from plainlab.assistant.understanding.words import fold_word, split_message
from plainlab.catalog.analytes import get_analyte, list_analytes
from plainlab.catalog.texts import get_analyte_text
from plainlab.enums import Language
from tests.support.assistant import get_topic


@pytest.mark.parametrize(
    ("language", "text", "expected_codes"),
    [
        pytest.param("en", "how is my sugar", ("glucose",), id="everyday name"),
        pytest.param("en", "my bad cholesterol", ("ldl_cholesterol",), id="longest name wins"),
        pytest.param("en", "thyroid results", ("tsh", "free_t4", "free_t3"), id="panel"),
        pytest.param("en", "ALT, AST and ferritin", ("alt", "ast", "ferritin"), id="several tests"),
        pytest.param("en", "my hemoglobni", ("hemoglobin",), id="typo"),
        pytest.param("es", "el acido urico", ("uric_acid",), id="missing accents"),
        pytest.param("de", "mein Kaliumspiegel", ("potassium",), id="compound"),
        pytest.param("uk", "що з тромбоцитами", ("platelets",), id="inflection"),
        pytest.param("ru", "витамин б12", ("vitamin_b12",), id="Cyrillic letter in a name"),
        pytest.param("de", "und GOT?", ("ast",), id="ambiguous alias in capitals"),
        pytest.param("en", "I got my blood results", (), id="ambiguous alias as a word"),
        pytest.param("de", "wie alt ist der Befund", (), id="alias that is a German word"),
    ],
)
def test_named_tests_are_found(language, text, expected_codes):
    assert get_topic(text, language).analyte_codes == expected_codes


def test_everyday_names_stand_for_catalog_codes():
    codes = {code for key in read_data_file("test_names.yaml") for code in key.split()}
    assert [code for code in codes if get_analyte(code) is None] == []


@pytest.mark.parametrize("language", Language)
def test_every_display_name_finds_its_analyte(language):
    """A test in % and the same test as an amount can have the same words; the related one then stands in."""
    related = load_analyte_hints()["related"]
    for analyte in list_analytes():
        words = split_message(f"my {get_analyte_text(analyte.code, language).name}")
        [mention] = find_mentions(words, [fold_word(word) for word in words], language, {})
        [code] = mention.codes
        assert analyte.code in (code, *related.get(code, ()))
