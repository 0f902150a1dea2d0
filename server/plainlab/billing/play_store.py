"""Verifies Google Play's purchase data against the app's licensing key, without calling Google."""

from base64 import b64decode

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPublicKey
from cryptography.hazmat.primitives.hashes import SHA1
from cryptography.hazmat.primitives.serialization import load_der_public_key

from plainlab.billing.receipts import InvalidReceiptError, require_lifetime_product
from plainlab.billing.schemas import Receipt
from plainlab.schemas import Schema

# In the signed JSON, unlike the Billing Library's constants. Play signs pending purchases too.
PURCHASED_STATE = 0


class PurchaseData(Schema):
    package_name: str
    product_id: str
    purchase_state: int
    purchase_token: str


class PlayStoreVerifier:
    def __init__(self, package_name: str, encoded_public_key: str) -> None:
        public_key = load_der_public_key(b64decode(encoded_public_key))
        if not isinstance(public_key, RSAPublicKey):
            raise ValueError("PLAY_STORE_PUBLIC_KEY must be an RSA public key")
        self._package_name = package_name
        self._public_key = public_key

    def verify_receipt(self, receipt: Receipt) -> str:
        try:
            # SHA1withRSA is the only algorithm that Play signs with.
            self._public_key.verify(b64decode(receipt.signature), receipt.payload.encode(), PKCS1v15(), SHA1())
            purchase = PurchaseData.model_validate_json(receipt.payload)
        except (InvalidSignature, ValueError) as error:
            raise InvalidReceiptError("payload is not purchase data signed by Google Play") from error
        require_lifetime_product(purchase.package_name, purchase.product_id, self._package_name)
        if purchase.purchase_state != PURCHASED_STATE:
            raise InvalidReceiptError(f"purchaseState={purchase.purchase_state}, expected {PURCHASED_STATE}")
        return purchase.purchase_token
