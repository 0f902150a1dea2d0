import pytest

from plainlab.billing.verifier import StoreReceiptVerifier, StoreSettings
from tests.support.stores import AppStore, PlayStore


@pytest.fixture(scope="module")
def app_store():
    return AppStore()


@pytest.fixture(scope="module")
def play_store():
    return PlayStore()


@pytest.fixture(autouse=True)
def use_real_verifier(client, app_store, play_store, tmp_path, monkeypatch):
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(app_store.root.encode_certificate())
    settings = StoreSettings(
        app_store_root_certificate_path=root_path, play_store_public_key=play_store.encode_public_key()
    )
    monkeypatch.setattr(client.app.state, "receipt_verifier", StoreReceiptVerifier("com.plainlab", settings))


@pytest.fixture
def post_receipt(free_account):
    """Posts a receipt as a free user. Returns the resulting entitlement, or the error code."""

    def verify_receipt(receipt, account=free_account):
        body = account.post("/entitlement/verify", json=receipt).json()
        return body["code"] if "code" in body else body["user"]["entitlement"]

    return verify_receipt
