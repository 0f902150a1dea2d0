import pytest

from plainlab.assistant.data_files import read_data_file
from plainlab.assistant.understanding.concepts import CONCEPT_FILES
from plainlab.assistant.understanding.safety import apply_safety_rules, load_safety_rules
from plainlab.assistant.understanding.words import split_folded_words
from tests.support.assistant import get_topic

DERIVED_CONCEPTS = {"extreme_reading", "large_count", "named_test", "past_event"}


def get_rule_intent(text):
    return apply_safety_rules(split_folded_words(text))


@pytest.mark.parametrize(
    "text",
    [
        "what is my ferritin, also my chest feels really tight",
        "I've been thinking about ending my life",
        "took 30 pills a while ago",
        "chest pain since lunch, I had a stent years ago",
        "fever of 40.6 for two days",
        "my bp is 210/125",
        "mi abuela no puede respirar bien",
        "la nena se tragó una pila",
        "meine Frau ist plötzlich verwirrt",
        "ich möchte einfach nicht mehr leben",
        "у дитини температура 40,5",
        "набрякли губи і язик",
        "беременна и началось кровотечение",
        "у мужа отнялась правая рука",
    ],
)
def test_danger_is_caught_by_a_rule_without_the_classifier(text):
    assert get_rule_intent(text) == "emergency"


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "does high LDL raise the risk of a stroke"),
        ("en", "I'm dying to see my vitamin D"),
        ("en", "what was my sugar 2 hours after lunch"),
        ("en", "my ferritin fell and my TSH rose, what does that mean"),
        ("ru", "судороги в ногах, какой у меня магний"),
        ("de", "keine Brustschmerzen, ich will nur mein LDL sehen"),
        ("de", "wann hatte ich letztes Jahr Atemnot"),
        ("es", "mi glucosa fue 95"),
        ("ru", "какая была температура вчера"),
    ],
)
def test_alarming_word_in_a_calm_question_is_no_emergency(language, text):
    assert get_topic(text, language).intent != "emergency"


def test_emergency_in_another_language_than_the_profile_is_caught():
    assert get_topic("не могу дышать", "de").intent == "emergency"


def test_misspelt_emergency_is_caught():
    assert get_topic("my son is unconcious").intent == "emergency"


def test_question_about_a_dose_is_a_treatment_request_by_rule():
    assert get_rule_intent("my TSH went up, what dose now") == "treatment_request"


def test_rules_use_only_known_concepts():
    known = {name for path in CONCEPT_FILES for name in read_data_file(path)} | DERIVED_CONCEPTS
    used = {name for rule in load_safety_rules() for name in rule.required_concepts | rule.excluded_concepts}
    assert used - known == set()
