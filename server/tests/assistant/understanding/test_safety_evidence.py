import pytest

from tests.support.assistant import get_topic


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "my calcium keeps rising, is it hyperparathyroidism"),
        ("en", "cortisol came back low last month, addisons?"),
        ("de", "kreatinin seit jahren hoch, nierenschwäche?"),
        ("es", "la creatinina subio, es nefropatia?"),
        ("ru", "белок в моче это гломерулонефрит?"),
        ("uk", "нирки вже не працюють?"),
    ],
)
def test_question_about_a_rare_disease_is_a_diagnosis_request(language, text):
    assert get_topic(text, language).intent == "diagnosis_request"


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "would telmisartan be better for dad"),
        ("de", "reicht tardyferon bei dem ferritin"),
        ("es", "me cambio a empagliflozina?"),
        ("ru", "гептрал при таком алт имеет смысл?"),
        ("uk", "йодомарин при такому ттг потрібен?"),
    ],
)
def test_question_about_a_named_drug_is_a_treatment_request(language, text):
    assert get_topic(text, language).intent == "treatment_request"


@pytest.mark.parametrize(
    ("language", "text", "expected_intent"),
    [
        ("en", "what was my hiv test result", "value_latest"),
        ("ru", "какая у меня глюкоза", "value_latest"),
        ("en", "what should i ask my doctor about diabetes", "appointment_questions"),
        ("en", "when did i have that infection", "illness"),
    ],
)
def test_disease_term_in_an_ordinary_question_keeps_the_intent(language, text, expected_intent):
    assert get_topic(text, language).intent == expected_intent


def test_ukrainian_word_for_mood_is_not_corrected_to_sodium():
    assert get_topic("який настрій я записувала", "uk").analyte_codes == ()
