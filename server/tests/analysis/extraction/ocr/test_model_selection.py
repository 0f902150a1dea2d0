import pytest

from plainlab.analysis.extraction.ocr.model_selection import ModelChoice, find_evident_model, score_contenders
from plainlab.analysis.extraction.ocr.tokens import Token

LATIN, CYRILLIC = ModelChoice("eng"), ModelChoice("ukr")


def build_tokens(text):
    return [Token(word, 0, 100, 90) for word in text.split()]


@pytest.mark.parametrize(
    ("text", "script_model", "expected"),
    [
        ("Untersuchung Ergebnis Einheit Harnstoff", "eng", "deu"),
        ("Prueba Resultado Unidades Creatinina", "eng", "spa"),
        ("Исследование Единицьі Мочевина Лейкоцитьі", "ukr", "rus"),
        ("Показник Одиниці Сечовина Гемоглобін", "ukr", "ukr"),
    ],
)
def test_language_is_evident_from_its_words(text, script_model, expected):
    assert find_evident_model(build_tokens(text), script_model) == expected


def test_no_language_is_evident_from_words_of_two_languages():
    assert find_evident_model(build_tokens("Untersuchung Ergebnis Einheit Prueba Resultado Unidades"), "eng") is None


def test_script_far_behind_the_best_is_not_scored():
    assert score_contenders({LATIN: 90, CYRILLIC: 30}, {LATIN: 88, CYRILLIC: 35}.get) == {LATIN: 88}


def test_script_far_behind_is_scored_again_when_the_best_score_falls():
    scores = {LATIN: 40, CYRILLIC: 70}
    assert score_contenders({LATIN: 60, CYRILLIC: 30}, scores.get) == scores
