"""Verifies a StoreKit 2 signed transaction without calling Apple."""

from base64 import b64decode
from datetime import datetime
from typing import Literal

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime, BaseModel

from plainlab.billing.receipts import InvalidReceiptError, require_lifetime_product
from plainlab.billing.schemas import Receipt
from plainlab.schemas import Schema

# Apple's root also certifies developers' own keys. These extensions mark the chain that signs transactions.
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
DEVELOPER_RELATIONS_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.InvalidVersion,
    x509.DuplicateExtension,
    TypeError,
    ValueError,
)


class TransactionHeader(BaseModel):
    # The leaf, intermediate and root certificates, as base64 DER.
    x5c: tuple[str, str, str]


class Transaction(Schema):
    bundle_id: str
    product_id: str
    original_transaction_id: str
    # App Review and TestFlight buy in the sandbox.
    environment: Literal["Production", "Sandbox"]
    signed_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    revocation_reason: int | None = None


class AppStoreVerifier:
    def __init__(self, bundle_id: str, root_certificate: x509.Certificate) -> None:
        self._bundle_id = bundle_id
        self._root_certificate = root_certificate

    def verify_receipt(self, receipt: Receipt) -> str:
        try:
            transaction = self._decode_transaction(receipt.payload)
        except VERIFICATION_ERRORS as error:
            raise InvalidReceiptError("payload is not a transaction signed by the App Store") from error
        require_lifetime_product(transaction.bundle_id, transaction.product_id, self._bundle_id)
        if transaction.revocation_date is not None or transaction.revocation_reason is not None:
            raise InvalidReceiptError("transaction has been refunded or revoked")
        return transaction.original_transaction_id

    def _decode_transaction(self, signed_transaction: str) -> Transaction:
        header = TransactionHeader.model_validate(jwt.get_unverified_header(signed_transaction))
        # The header's own root proves nothing; the configured one takes its position in the chain.
        leaf, intermediate = (x509.load_der_x509_certificate(b64decode(encoded)) for encoded in header.x5c[:2])
        intermediate.verify_directly_issued_by(self._root_certificate)
        leaf.verify_directly_issued_by(intermediate)
        require_extension(intermediate, DEVELOPER_RELATIONS_OID)
        require_extension(leaf, RECEIPT_SIGNING_OID)

        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise InvalidReceiptError("leaf certificate has no elliptic-curve key")
        transaction = Transaction.model_validate(jwt.decode(signed_transaction, public_key, ["ES256"]))
        # A phone keeps a transaction for longer than its certificate lasts, so the signing time counts.
        for certificate in (leaf, intermediate, self._root_certificate):
            require_validity(certificate, transaction.signed_date)
        return transaction


def require_extension(certificate: x509.Certificate, oid: x509.ObjectIdentifier) -> None:
    if not any(extension.oid == oid for extension in certificate.extensions):
        raise InvalidReceiptError(f"certificate lacks the extension {oid.dotted_string}")


def require_validity(certificate: x509.Certificate, signed_date: datetime) -> None:
    if not certificate.not_valid_before_utc <= signed_date <= certificate.not_valid_after_utc:
        raise InvalidReceiptError(f"certificate was not valid at signedDate={signed_date.isoformat()}")
