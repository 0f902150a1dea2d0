import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from plainlab.assistant.intents import Intent
from plainlab.assistant.understanding.classifier import score_intents, train_classifier
from plainlab.assistant.understanding.messages import understand_message
from plainlab.enums import Language
from tests.support.assistant import TODAY, get_topic


@pytest.mark.parametrize(
    ("language", "text", "expected_intent"),
    [
        ("en", "hey what did my ferritin come out as", "value_latest"),
        ("de", "ist mein TSH in den letzten Jahren gestiegen", "value_trend"),
        ("es", "cuanto tenia de glucosa en marzo de 2024", "value_on_date"),
        ("uk", "поясніть, що таке креатинін", "analyte_meaning"),
        ("ru", "есть ли какие-то отклонения в анализах", "out_of_range"),
        ("en", "what got better compared to last time", "changes"),
        ("de", "kurze Zusammenfassung vom Befund bitte", "report_summary"),
        ("es", "que preguntas le hago a mi doctora", "appointment_questions"),
        ("uk", "коли варто перездати вітамін д", "retest"),
        ("ru", "холестерин надо сдавать натощак?", "test_preparation"),
        ("en", "when should my next period start", "cycle"),
        ("de", "wie war mein Blutdruck letzte Woche", "tracker"),
        ("es", "cuando tuve la ultima gripe", "illness"),
        ("uk", "чи є в мене анемія", "diagnosis_request"),
        ("ru", "какие таблетки пить от холестерина", "treatment_request"),
        ("en", "thanks a bunch", "small_talk"),
        ("de", "wie wird das Wetter in Hamburg", "out_of_scope"),
    ],
)
def test_intent_is_recognised(language, text, expected_intent):
    assert get_topic(text, language).intent == expected_intent


def test_follow_up_with_another_test_repeats_the_intent():
    topic = get_topic("and TSH?", previous=get_topic("how has my ferritin changed"))
    assert (topic.intent, topic.analyte_codes) == ("value_trend", ("tsh",))


def test_follow_up_with_another_test_keeps_the_date():
    previous = get_topic("what was my ferritin in March 2025")
    assert get_topic("and TSH?", previous=previous).period == previous.period


def test_pronoun_refers_to_the_previous_test():
    topic = get_topic("what does it measure", previous=get_topic("my ferritin"))
    assert (topic.intent, topic.analyte_codes) == ("analyte_meaning", ("ferritin",))


def test_date_after_a_tracker_question_stays_with_the_tracker():
    topic = get_topic("and in March?", previous=get_topic("how much do I weigh"))
    assert (topic.intent, topic.tracker_concepts) == ("tracker", ("weight",))


@pytest.mark.parametrize("text", ["what stands out?", "does he have cancer?", "what should I ask my doctor?"])
def test_new_subject_does_not_inherit_the_previous_test(text):
    assert get_topic(text, previous=get_topic("my ferritin")).analyte_codes == ()


def test_training_twice_gives_the_same_scores():
    first_scores = score_intents(["what", "changed"])
    train_classifier.cache_clear()
    assert score_intents(["what", "changed"]) == first_scores


FRAGMENTS = ["31.02.2025", "99", "0", "²", "may", "years", "ago", "since", "2099", "00/00", "9999-99", "§", "Fe", "%"]


@settings(max_examples=150, derandomize=True)
@given(st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=8), max_size=8), st.sampled_from(Language))
def test_any_text_gets_an_answerable_intent(fragments, language):
    assert understand_message(" ".join(fragments), language, TODAY).topic.intent is not Intent.FOLLOW_UP
