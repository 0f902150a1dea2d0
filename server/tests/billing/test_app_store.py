from datetime import timedelta

import jwt
import pytest

from tests.support.stores import (
    LEAF_OID,
    VALID_FROM,
    VALID_UNTIL,
    AppStore,
    convert_to_milliseconds,
    create_signer,
)


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_signed_transaction_unlocks_lifetime_access(post_receipt, app_store, environment):
    assert post_receipt(app_store.sign_receipt(environment=environment)) == "lifetime"


@pytest.mark.parametrize(
    "claims",
    [
        {"bundleId": "com.example.other"},
        {"productId": "other"},
        {"environment": "Xcode"},
        {"revocationDate": convert_to_milliseconds(VALID_UNTIL)},
        {"revocationReason": 0},
        {"originalTransactionId": None},
    ],
    ids=lambda claims: next(iter(claims)),
)
def test_transaction_with_an_unacceptable_claim_is_refused(post_receipt, app_store, claims):
    assert post_receipt(app_store.sign_receipt(**claims)) == "invalid_receipt"


@pytest.mark.parametrize("signed_date", [VALID_FROM - timedelta(days=1), VALID_UNTIL + timedelta(days=1)])
def test_transaction_signed_outside_the_certificate_validity_is_refused(post_receipt, app_store, signed_date):
    assert post_receipt(app_store.sign_receipt(signedDate=convert_to_milliseconds(signed_date))) == "invalid_receipt"


def test_chain_from_another_root_with_the_same_name_is_refused(post_receipt):
    assert post_receipt(AppStore().sign_receipt()) == "invalid_receipt"


def test_leaf_that_the_intermediate_did_not_issue_is_refused(post_receipt, app_store):
    forger = AppStore(app_store.root)
    forger.leaf = create_signer("Leaf", create_signer("Intermediate"), LEAF_OID)

    assert post_receipt(forger.sign_receipt()) == "invalid_receipt"


@pytest.mark.parametrize("missing_marker", ["intermediate_oid", "leaf_oid"])
def test_chain_without_a_marker_extension_is_refused(post_receipt, app_store, missing_marker):
    assert post_receipt(AppStore(app_store.root, **{missing_marker: None}).sign_receipt()) == "invalid_receipt"


def test_edited_transaction_is_refused(post_receipt, app_store):
    header, claims, _ = app_store.sign_receipt()["payload"].split(".")
    signature = app_store.sign_receipt(productId="other")["payload"].split(".")[2]

    assert post_receipt({"store": "app_store", "payload": f"{header}.{claims}.{signature}"}) == "invalid_receipt"


def test_unsigned_transaction_with_a_valid_chain_is_refused(post_receipt, app_store):
    signed = jwt.decode_complete(app_store.sign_receipt()["payload"], options={"verify_signature": False})
    payload = jwt.encode(signed["payload"], None, "none", headers={"x5c": signed["header"]["x5c"]})

    assert post_receipt({"store": "app_store", "payload": payload}) == "invalid_receipt"


@pytest.mark.parametrize("headers", [{}, {"x5c": "text"}, {"x5c": ["", "é", "AAAA"]}, {"x5c": ["AAAA"] * 3}])
def test_malformed_chain_is_refused(post_receipt, headers):
    payload = jwt.encode({}, None, "none", headers=headers)

    assert post_receipt({"store": "app_store", "payload": payload}) == "invalid_receipt"
