import pytest

from tests.support.stores import PlayStore


def test_signed_purchase_unlocks_lifetime_access(verify, play_store):
    assert verify(play_store.sign_receipt()) == "lifetime"


@pytest.mark.parametrize(
    "fields",
    [{"packageName": "com.example.other"}, {"productId": "other"}, {"purchaseState": 4}, {"purchaseToken": None}],
    ids=lambda fields: next(iter(fields)),
)
def test_purchase_with_an_unacceptable_field_is_refused(verify, play_store, fields):
    assert verify(play_store.sign_receipt(**fields)) == "invalid_receipt"


def test_purchase_signed_with_another_key_is_refused(verify):
    assert verify(PlayStore().sign_receipt()) == "invalid_receipt"


def test_edited_purchase_is_refused(verify, play_store):
    signature = play_store.sign_receipt(productId="other")["signature"]

    assert verify(play_store.sign_receipt() | {"signature": signature}) == "invalid_receipt"


@pytest.mark.parametrize("signature", ["", "A", "é"])
def test_malformed_signature_is_refused(verify, play_store, signature):
    assert verify(play_store.sign_receipt() | {"signature": signature}) == "invalid_receipt"
