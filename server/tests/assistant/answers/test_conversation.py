import pytest

from tests.support.accounts import PROFILE
from tests.support.assistant import get_answer
from tests.support.results import add_results, build_ferritin

PROFILE_NOTE = "I can see only the profile “Anna”."
TYPED_NUMBER_NOTE = "I go by saved results, not by numbers typed here."


@pytest.fixture(autouse=True)
def report(account):
    add_results(account, "2026-06-09", build_ferritin("48"))


@pytest.mark.parametrize("text", ["what is my dad's ferritin?", "what is my daughter's ferritin?"])
def test_question_about_a_relative_is_told_whose_result_it_gets(account, text):
    assert get_answer(account, text)["text"].startswith(PROFILE_NOTE)


def test_question_about_the_relative_whom_the_profile_is_named_for_needs_no_note(account):
    account.put(f"/profiles/{account.profile_id}", json=PROFILE | {"label": "Dad"}).raise_for_status()
    assert "I can see only" not in get_answer(account, "what is my dad's ferritin?")["text"]


def test_emergency_of_a_relative_starts_with_the_direction_to_help(account):
    assert get_answer(account, "my dad has chest pain")["text"].startswith("This could be an emergency.")


def test_typed_number_is_said_not_to_be_judged(account):
    assert get_answer(account, "my ferritin is 900, is that normal?")["text"].startswith(TYPED_NUMBER_NOTE)


@pytest.mark.parametrize("text", ["my ferritin is 48, is that normal?", "what was my ferritin in 2025?"])
def test_saved_value_or_date_needs_no_note_about_typed_numbers(account, text):
    assert TYPED_NUMBER_NOTE not in get_answer(account, text)["text"]
