"""Starts the production entry point from its environment variables, on the test database."""

import json
import subprocess
import sys

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from dev.logins import DEMO_ACCOUNT_EMAIL, EMPTY_ACCOUNT_EMAIL
from dev.settings import SERVER_DIRECTORY
from plainlab.app import create_production_app
from tests.support.accounts import TestAccount
from tests.support.stores import AppStore, PlayStore

REQUIRED_SECRETS = ["SECRET_KEY", "FILE_ENCRYPTION_KEYS", "APP_STORE_ROOT_CERTIFICATE_PATH", "PLAY_STORE_PUBLIC_KEY"]


@pytest.fixture(scope="module")
def app_store():
    return AppStore()


@pytest.fixture(autouse=True)
def production_environment(client, settings, app_store, tmp_path, monkeypatch):
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(app_store.root.encode_certificate())
    variables = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "FILE_DIRECTORY": str(settings.file_directory),
        "SECRET_KEY": "a production secret of 32 characters or more",
        "FILE_ENCRYPTION_KEYS": json.dumps([settings.file_encryption_keys[0].get_secret_value()]),
        "SMTP_HOST": "localhost",
        "MAIL_SENDER": settings.mail_sender,
        "PASSKEY_DOMAIN": "plainlab.example",
        "APPLE_TEAM_ID": settings.apple_team_id,
        "ANDROID_CERTIFICATE_FINGERPRINTS": json.dumps(settings.android_certificate_fingerprints),
        "APP_STORE_ROOT_CERTIFICATE_PATH": str(root_path),
        "PLAY_STORE_PUBLIC_KEY": PlayStore().encode_public_key(),
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    # It would replace the log handlers of the whole test run.
    monkeypatch.setattr("plainlab.app.configure_logging", lambda: None)


@pytest.fixture
def production_client():
    with TestClient(create_production_app()) as client:
        yield client


@pytest.fixture
def production_account(production_client):
    return TestAccount(production_client, "free@example.com", is_lifetime=False)


@pytest.mark.parametrize("name", REQUIRED_SECRETS)
def test_api_does_not_start_without_a_required_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        create_production_app()


def test_development_routes_do_not_exist(production_client):
    responses = [
        production_client.post("/dev/sessions", json={"email": DEMO_ACCOUNT_EMAIL}),
        production_client.get(f"/dev/codes/{DEMO_ACCOUNT_EMAIL}"),
    ]

    assert [response.status_code for response in responses] == [404, 404]


@pytest.mark.parametrize("email", [DEMO_ACCOUNT_EMAIL, EMPTY_ACCOUNT_EMAIL])
def test_test_login_has_no_fixed_code(production_client, email):
    response = production_client.post("/auth/code/verify", json={"email": email, "code": "000000", "language": "en"})

    assert response.json()["code"] == "invalid_code"


def test_development_token_is_refused(production_client, account):
    account.client = production_client

    assert account.get("/me").status_code == 401


@pytest.mark.parametrize("store", ["app_store", "play_store"])
def test_fake_receipt_is_refused(production_account, store):
    response = production_account.post("/entitlement/verify", json={"store": store, "payload": "fake-receipt"})

    assert response.json()["code"] == "invalid_receipt"


def test_receipt_from_the_configured_root_is_accepted(production_account, app_store):
    response = production_account.post("/entitlement/verify", json=app_store.sign_receipt())

    assert response.json()["user"]["entitlement"] == "lifetime"


def test_entry_points_import_nothing_from_dev():
    script = "import sys, plainlab.app, plainlab.production_worker; print('dev' in sys.modules)"

    result = subprocess.run([sys.executable, "-c", script], cwd=SERVER_DIRECTORY, capture_output=True, check=True)

    assert result.stdout.strip() == b"False"
