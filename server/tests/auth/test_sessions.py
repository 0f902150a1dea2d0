import time_machine

from plainlab.auth.sessions import SESSION_LIFETIME
from plainlab.database import get_current_time
from tests.support.accounts import TestAccount


def test_request_without_a_token_is_refused(client):
    response = client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "session_expired")


def test_token_with_a_wrong_signature_is_refused(account):
    account.token = account.token.rpartition(".")[0] + ".c2lnbmF0dXJl"

    assert account.get("/me").status_code == 401


def test_session_expires(account):
    with time_machine.travel(get_current_time() + SESSION_LIFETIME):
        assert account.get("/me").json()["code"] == "session_expired"


def test_signing_out_revokes_this_session_only(client, account):
    second_device = TestAccount(client, "anna@example.com")

    account.delete("/auth/session")

    assert (account.get("/me").status_code, second_device.get("/me").status_code) == (401, 200)


def test_signing_out_everywhere_revokes_other_sessions(client, account):
    second_device = TestAccount(client, "anna@example.com")

    account.delete("/auth/sessions")

    assert second_device.get("/me").status_code == 401
