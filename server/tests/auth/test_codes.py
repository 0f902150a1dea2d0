from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from plainlab.auth.models import SignInCode
from plainlab.database import get_current_time

EMAIL = "anna@example.com"


def request_code(client, email=EMAIL):
    return client.post("/auth/code/request", json={"email": email, "language": "en"})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/code/verify", json={"email": email, "code": code, "language": "de"})


def make_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.fixture
def code(client, mailer):
    request_code(client)
    return mailer.codes_by_recipient[EMAIL]


def test_right_code_returns_a_working_token(client, code):
    token = verify_code(client, code).json()["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()["user"]["email"] == EMAIL


def test_new_account_is_free_and_takes_the_interface_language(client, code):
    user = verify_code(client, code).json()["account"]["user"]

    assert (user["entitlement"], user["language"]) == ("free", "de")


def test_address_is_case_insensitive(client, code):
    assert verify_code(client, code, "Anna@Example.com").status_code == 200


def test_wrong_code_is_refused(client, code):
    response = verify_code(client, make_wrong_code(code))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


def test_code_works_once(client, code):
    verify_code(client, code)

    assert verify_code(client, code).status_code == 401


def test_code_expires_after_ten_minutes(client, code):
    with time_machine.travel(get_current_time() + timedelta(minutes=10)):
        assert verify_code(client, code).status_code == 401


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, code, wrong_attempt_count, expected_status):
    for _ in range(wrong_attempt_count):
        verify_code(client, make_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_code_is_stored_hashed(resources, code):
    with resources.open_session() as session:
        assert len(session.scalar(select(SignInCode.code_hash))) == 64


def test_known_and_unknown_addresses_get_the_same_response(client, account):
    responses = [request_code(client, email) for email in (EMAIL, "nobody@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b""), (204, b"")]


def test_sixth_request_for_one_address_is_rate_limited(client):
    statuses = [request_code(client).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_one_client_is_rate_limited_across_addresses(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_in_limit_per_client", "2 per hour")

    statuses = [request_code(client, f"person{index}@example.com").status_code for index in range(3)]

    assert statuses == [204, 204, 429]
