from plainlab.catalog.search import search_analytes
from plainlab.catalog.texts import get_analyte_text
from plainlab.enums import Language


def search_codes(query, language=Language.EN):
    return [analyte.code for analyte in search_analytes(query, language)]


def test_start_of_a_word_finds_the_analyte():
    assert search_codes("ferri")[0] == "ferritin"


def test_whole_name_ranks_before_longer_names():
    assert search_codes("hemoglobin")[0] == "hemoglobin"


def test_alias_of_another_language_is_found_without_accents():
    assert search_codes("harnsaure") == ["uric_acid"]


def test_display_name_is_searched():
    display_name = get_analyte_text("mchc", Language.UK).name
    assert search_codes(display_name, Language.UK)[0] == "mchc"


def test_misspelled_name_is_found():
    assert search_codes("ferrutin") == ["ferritin"]


def test_blank_query_finds_nothing():
    assert search_codes("  ") == []


def test_results_stop_at_the_limit():
    assert len(search_analytes("a", Language.EN, limit=3)) == 3
