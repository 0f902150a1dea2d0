from uuid import UUID

import pytest
from fido2.utils import websafe_encode

from plainlab.settings import Settings
from tests.support.authenticator import FLAG, SoftwareAuthenticator, get_registration_options, register_passkey

# The base64url form of the certificate fingerprint in DevSettings.
ANDROID_ORIGIN = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s"


@pytest.fixture
def authenticator(account):
    """Holds a passkey that `account` has registered."""
    authenticator = SoftwareAuthenticator()
    register_passkey(account, authenticator).raise_for_status()
    return authenticator


def get_assertion_options(client):
    return client.post("/auth/passkey/assert/options").raise_for_status().json()["publicKey"]


def post_assertion(client, assertion):
    return client.post("/auth/passkey/assert", json=assertion)


def sign_in(client, authenticator):
    return post_assertion(client, authenticator.create_assertion(get_assertion_options(client)))


def assert_refused(response):
    assert (response.status_code, response.json()["code"]) == (401, "invalid_passkey")


def list_passkeys(account):
    return account.get("/me").json()["passkeys"]


def test_passkey_signs_in_without_an_address(client, account, authenticator):
    account.token = sign_in(client, authenticator).json()["token"]

    assert account.get("/me").json()["user"]["email"] == "anna@example.com"


def test_passkey_from_the_android_app_signs_in(client, account):
    authenticator = SoftwareAuthenticator(ANDROID_ORIGIN)
    register_passkey(account, authenticator)

    assert sign_in(client, authenticator).status_code == 200


def test_registration_asks_for_a_discoverable_passkey_with_user_verification(account):
    selection = get_registration_options(account)["authenticatorSelection"]

    assert (selection["residentKey"], selection["userVerification"]) == ("required", "required")


def test_registration_excludes_the_existing_passkeys(account, authenticator):
    excluded_ids = [entry["id"] for entry in get_registration_options(account)["excludeCredentials"]]

    assert excluded_ids == [websafe_encode(authenticator.credential_id)]


def test_passkey_is_listed_with_its_provider(account):
    register_passkey(account, SoftwareAuthenticator(aaguid=UUID("fbfc3007-154e-4ecc-8c0b-6e020557d7bd").bytes))

    assert [passkey["providerName"] for passkey in list_passkeys(account)] == ["iCloud Keychain"]


def test_sign_in_records_the_last_use(client, account, authenticator):
    sign_in(client, authenticator)

    assert list_passkeys(account)[0]["lastUsedAt"] is not None


def test_removed_passkey_is_refused(client, account, authenticator):
    account.delete(f"/auth/passkey/{list_passkeys(account)[0]['id']}")

    assert_refused(sign_in(client, authenticator))


def test_replayed_assertion_is_refused(client, authenticator):
    assertion = authenticator.create_assertion(get_assertion_options(client))
    post_assertion(client, assertion).raise_for_status()

    assert_refused(post_assertion(client, assertion))


def test_challenge_expires_within_five_minutes(client, resources):
    get_assertion_options(client)

    [key] = resources.redis.keys(f"{resources.settings.redis_key_prefix}:challenges:*")
    assert 0 < resources.redis.ttl(key) <= 300


def test_challenge_that_the_server_did_not_issue_is_refused(client, authenticator):
    options = get_assertion_options(client) | {"challenge": websafe_encode(bytes(32))}

    assert_refused(post_assertion(client, authenticator.create_assertion(options)))


def test_registration_challenge_of_another_account_is_refused(account, other_account):
    credential = SoftwareAuthenticator().create_credential(get_registration_options(other_account))

    assert_refused(account.post("/auth/passkey/register", json=credential))


def test_credential_id_of_another_account_cannot_be_registered(other_account, authenticator):
    assert_refused(register_passkey(other_account, authenticator))


def test_signature_by_another_key_is_refused(client, authenticator):
    authenticator.key = SoftwareAuthenticator().key

    assert_refused(sign_in(client, authenticator))


@pytest.mark.parametrize(
    "origin", ["https://example.com", "https://sub.localhost", f"android:apk-key-hash:{websafe_encode(bytes(32))}"]
)
def test_assertion_from_another_origin_is_refused(client, authenticator, origin):
    authenticator.origin = origin

    assert_refused(sign_in(client, authenticator))


def test_production_settings_refuse_the_preview_origin(settings):
    production_settings = Settings(**settings.model_dump(include=set(Settings.model_fields)))

    assert not production_settings.is_passkey_origin("http://localhost:5173")


def test_assertion_for_another_relying_party_is_refused(client, authenticator):
    options = get_assertion_options(client) | {"rpId": "example.com"}

    assert_refused(post_assertion(client, authenticator.create_assertion(options)))


def test_assertion_without_user_verification_is_refused(client, authenticator):
    authenticator.flags = FLAG.UP

    assert_refused(sign_in(client, authenticator))


def test_synced_passkey_without_a_counter_signs_in_repeatedly(client, authenticator):
    assert [sign_in(client, authenticator).status_code for _ in range(2)] == [200, 200]


def test_counter_that_does_not_advance_is_refused(client, authenticator):
    authenticator.signature_count = 5
    sign_in(client, authenticator).raise_for_status()

    assert_refused(sign_in(client, authenticator))


@pytest.mark.parametrize("content", [b"", b"[]", b"{}", b"\xff" * 40], ids=len)
@pytest.mark.parametrize("field", ["clientDataJSON", "authenticatorData", "signature"])
def test_malformed_assertion_is_refused(client, authenticator, field, content):
    assertion = authenticator.create_assertion(get_assertion_options(client))
    assertion["response"][field] = websafe_encode(content)

    assert_refused(post_assertion(client, assertion))


@pytest.mark.parametrize("content", [b"", b"\xa0", b"\x19", b"\xff" * 40, b"\x81" * 5000], ids=len)
def test_malformed_attestation_is_refused(account, content):
    credential = SoftwareAuthenticator().create_credential(get_registration_options(account))
    credential["response"]["attestationObject"] = websafe_encode(content)

    assert_refused(account.post("/auth/passkey/register", json=credential))
