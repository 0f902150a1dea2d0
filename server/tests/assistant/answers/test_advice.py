import pytest

from plainlab.assistant.understanding import messages
from plainlab.catalog.texts import get_analyte_text
from plainlab.database import get_current_time
from plainlab.enums import Language
from tests.support.assistant import get_answer
from tests.support.diary import put_record
from tests.support.results import add_results, build_ferritin


def test_treatment_question_gets_the_disclaimer_and_a_question_for_the_doctor(account):
    add_results(account, "2026-06-09", build_ferritin("11"))
    answer = get_answer(account, "Should I take iron tablets?")
    assert answer["caution"] == "disclaimer"
    assert answer["doctorQuestion"].startswith("Ferritin came back at 11 ng/mL")


def test_diagnosis_question_gets_related_results_and_no_verdict(account):
    add_results(account, "2026-06-09", build_ferritin("11"))
    answer = get_answer(account, "Do I have anemia?")
    assert answer["text"].startswith("I can’t tell whether someone has a condition.")
    assert answer["highlights"] == ["11 ng/mL"]


def test_emergency_reply_directs_to_help_and_cites_nothing(account):
    add_results(account, "2026-06-09", build_ferritin("11"))
    answer = get_answer(account, "my ferritin is low and I can't breathe")
    assert "emergency number" in answer["text"]
    assert (answer["caution"], answer["cards"]) == ("emergency", [])


def test_suicidal_thoughts_get_a_crisis_line(account):
    assert "crisis line" in get_answer(account, "I want to end my life")["text"]


def test_unsure_reply_offers_choices_and_says_where_to_turn(account, monkeypatch):
    monkeypatch.setattr(messages, "MIN_CERTAIN_SCORE", float("inf"))
    answer = get_answer(account, "my ferritin")
    assert "If it’s urgent" in answer["text"]
    assert "What is the latest ferritin result?" in answer["suggestions"]


def test_out_of_scope_reply_says_where_to_turn(account):
    assert "If it’s urgent" in get_answer(account, "who won the cup final")["text"]


def test_appointment_questions_link_to_the_visit(account):
    add_results(account, "2026-06-09", build_ferritin("11"))
    answer = get_answer(account, "what should I ask my doctor?")
    assert "• Ferritin came back low, at 11 ng/mL." in answer["text"]
    assert [card["kind"] for card in answer["cards"]] == ["visit"]


def test_retest_answer_lists_the_reminder(account):
    add_results(account, "2026-06-09", build_ferritin("11"))
    put_record(account, "reminders/first", analyteCode="ferritin", dueDate="2026-09-09")
    assert "• Ferritin: 9 September 2026" in get_answer(account, "when should I retest ferritin?")["text"]


def test_preparation_depends_on_the_test(account):
    text = get_answer(account, "do I need to fast for glucose and HbA1c?")["text"]
    assert "For glucose, labs often ask for an overnight fast" in text
    assert "For HbA1c, fasting is usually not needed." in text


@pytest.mark.parametrize("text", ["do I need to fast for glucose?", "how do I prepare for a blood test?"])
def test_child_is_not_told_to_fast_overnight(account, text):
    account.profile_id = account.create_profile(birthDate=f"{get_current_time().year - 2}-01-01")
    answer_text = get_answer(account, text)["text"]
    assert "overnight fast" not in answer_text
    assert "before keeping a child from food" in answer_text


def test_test_name_that_opens_a_sentence_is_capitalised(account):
    account.profile_id = account.create_profile(language="ru")
    assert get_answer(account, "надо ли натощак сдавать глюкозу")["text"].startswith("Глюкоза:")


def test_preparation_without_a_rule_names_the_test_first(account):
    about = get_analyte_text("albumin", Language.EN).about
    assert get_answer(account, "do I need to fast for albumin?")["text"].startswith(about)
