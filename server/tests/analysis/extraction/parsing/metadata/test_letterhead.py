import pytest

from plainlab.analysis.extraction.parsing.metadata.letterhead import detect_language
from plainlab.enums import Language, Sex
from tests.support.text_pages import parse_text

ROW = "Sodium    140    mmol/L    135-145"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Patient name, reference range", Language.EN),
        ("Fecha de toma de muestra", Language.ES),
        ("Untersuchung Ergebnis Einheit", Language.DE),
        ("Показник Результат Одиниці", Language.UK),
        ("Исследование Результат Единицы", Language.RU),
    ],
)
def test_language_is_detected_from_common_words(text, expected):
    assert detect_language([text]) is expected


def test_lab_name_is_the_organisation_and_not_the_title():
    assert parse_text(f"Laboratory Report\nNorthside Laboratory\n{ROW}").lab_name == "Northside Laboratory"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Age / Sex: 60 Y / M", Sex.MALE),
        ("Age/Gender: 34 Y 5 M 12 D /F", Sex.FEMALE),
        ("Стать: Жін.", Sex.FEMALE),
        ("geb. 26.08.1983 männlich", Sex.MALE),
        ("Referred by: Dr M. Smith", None),
        ("Sex: Male / Female", None),
    ],
)
def test_sex_is_read_only_where_the_header_states_one(text, expected):
    assert parse_text(f"{text}\n{ROW}").sex is expected


def test_sex_in_a_range_is_not_the_sex_of_the_patient():
    assert parse_text("Ferritin    45    ng/mL    Male: 30-400").sex is None
