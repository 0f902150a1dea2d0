"""Stand-ins for the two stores' signing, with keys and certificates generated for each test run."""

import json
from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec, padding, rsa
from cryptography.hazmat.primitives.hashes import SHA1, SHA384
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
DER_NULL = b"\x05\x00"
VALID_FROM = datetime(2023, 1, 1, tzinfo=UTC)
VALID_UNTIL = datetime(2025, 1, 1, tzinfo=UTC)


def convert_to_milliseconds(time):
    return int(time.timestamp() * 1000)


@dataclass
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate

    def encode_certificate(self):
        return self.certificate.public_bytes(Encoding.DER)


def create_signer(common_name, issuer=None, marker_oid=None):
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
    builder = x509.CertificateBuilder(
        issuer_name=issuer.certificate.subject if issuer else subject,
        subject_name=subject,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=VALID_FROM,
        not_valid_after=VALID_UNTIL,
    )
    if marker_oid:
        builder = builder.add_extension(x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), DER_NULL), False)
    return Signer(key, builder.sign(issuer.key if issuer else key, SHA384()))


class AppStore:
    def __init__(self, root=None, intermediate_oid=INTERMEDIATE_OID, leaf_oid=LEAF_OID):
        self.root = root or create_signer("Root")
        self.intermediate = create_signer("Intermediate", self.root, intermediate_oid)
        self.leaf = create_signer("Leaf", self.intermediate, leaf_oid)

    def sign_receipt(self, **claims):
        transaction = {
            "bundleId": "com.plainlab",
            "productId": "lifetime",
            "originalTransactionId": "2000000001",
            "environment": "Production",
            "signedDate": convert_to_milliseconds(VALID_FROM + timedelta(days=1)),
        }
        chain = [
            b64encode(signer.encode_certificate()).decode() for signer in (self.leaf, self.intermediate, self.root)
        ]
        payload = jwt.encode(transaction | claims, self.leaf.key, "ES256", headers={"x5c": chain})
        return {"store": "app_store", "payload": payload}


class PlayStore:
    def __init__(self):
        self._key = rsa.generate_private_key(65537, 2048)

    def encode_public_key(self):
        return b64encode(self._key.public_key().public_bytes(Encoding.DER, PublicFormat.SubjectPublicKeyInfo)).decode()

    def sign_receipt(self, **fields):
        purchase = {"packageName": "com.plainlab", "productId": "lifetime", "purchaseState": 0, "purchaseToken": "abc"}
        payload = json.dumps(purchase | fields)
        signature = b64encode(self._key.sign(payload.encode(), padding.PKCS1v15(), SHA1())).decode()
        return {"store": "play_store", "payload": payload, "signature": signature}
