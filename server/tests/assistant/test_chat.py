import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.fake_assistant import FIXED_ANSWER
from tests.support.accounts import TestAccount
from tests.support.assistant import get_answer, list_messages, send_message
from tests.support.results import add_results, build_ferritin


def test_question_and_answer_are_synced(account):
    answer = get_answer(account, "hello")
    assert {message["role"]: message["text"] for message in list_messages(account)} == {
        "user": "hello",
        "assistant": answer["text"],
    }


def test_resending_an_id_returns_the_stored_answer(account):
    first_answer = get_answer(account, "what is my ferritin?", id="first")
    add_results(account, "2026-06-09", build_ferritin("11"))
    assert get_answer(account, "what is my ferritin?", id="first") == first_answer
    assert len(list_messages(account)) == 2


def test_clearing_the_conversation_syncs_the_deletions(account):
    get_answer(account, "hello", id="first")
    cursor = account.sync()["cursor"]
    account.delete(f"/profiles/{account.profile_id}/chat-messages").raise_for_status()
    assert account.sync(cursor)["deleted"]["chatMessages"] == ["answer:first", "first"]


def test_deleting_a_report_deletes_only_the_exchanges_that_quote_it(account):
    report = add_results(account, "2026-06-09", build_ferritin("11"))
    get_answer(account, "hello", id="greeting")
    get_answer(account, "what is my ferritin?")
    account.delete(f"/reports/{report['id']}").raise_for_status()
    assert {message["id"] for message in list_messages(account)} == {"greeting", "answer:greeting"}


def test_another_user_s_profile_is_not_found(account, other_account):
    assert send_message(account, "hello", profileId=other_account.profile_id).status_code == 404


@pytest.mark.parametrize("text", ["", "   ", "a" * 2001])
def test_empty_or_overlong_message_is_refused(account, text):
    assert send_message(account, text).json()["fields"] == ["text"]


def test_unknown_time_zone_does_not_block_an_emergency_reply(account):
    assert get_answer(account, "I can't breathe", timeZone="Mars/Olympus")["caution"] == "emergency"


def test_fake_assistant_can_be_handed_in(client, settings):
    with TestClient(create_dev_app(settings.model_copy(update={"use_fake_assistant": True}))) as fake_client:
        assert get_answer(TestAccount(fake_client, "fake@example.com"), "hello")["text"] == FIXED_ANSWER.text
