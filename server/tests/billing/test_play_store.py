import pytest

from tests.support.stores import PlayStore


def test_signed_purchase_unlocks_lifetime_access(post_receipt, play_store):
    assert post_receipt(play_store.sign_receipt()) == "lifetime"


@pytest.mark.parametrize(
    "fields",
    [{"packageName": "com.example.other"}, {"productId": "other"}, {"purchaseState": 4}, {"purchaseToken": None}],
    ids=lambda fields: next(iter(fields)),
)
def test_purchase_with_an_unacceptable_field_is_refused(post_receipt, play_store, fields):
    assert post_receipt(play_store.sign_receipt(**fields)) == "invalid_receipt"


def test_purchase_signed_with_another_key_is_refused(post_receipt):
    assert post_receipt(PlayStore().sign_receipt()) == "invalid_receipt"


def test_edited_purchase_is_refused(post_receipt, play_store):
    signature = play_store.sign_receipt(productId="other")["signature"]

    assert post_receipt(play_store.sign_receipt() | {"signature": signature}) == "invalid_receipt"


@pytest.mark.parametrize("signature", ["", "A", "é"])
def test_malformed_signature_is_refused(post_receipt, play_store, signature):
    assert post_receipt(play_store.sign_receipt() | {"signature": signature}) == "invalid_receipt"
