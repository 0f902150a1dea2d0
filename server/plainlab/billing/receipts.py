"""What the receipt verifiers share."""

from http import HTTPStatus
from typing import Protocol

from plainlab.billing.schemas import Receipt
from plainlab.errors import ApiError, ApiErrorCode

# The id of the non-consumable product in both stores.
LIFETIME_PRODUCT_ID = "lifetime"


class InvalidReceiptError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, ApiErrorCode.INVALID_RECEIPT, message)


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: Receipt) -> str:
        """Return the store's transaction id of a paid lifetime purchase, or raise InvalidReceiptError."""


def require_lifetime_product(app_id: str, product_id: str, expected_app_id: str) -> None:
    if app_id != expected_app_id:
        raise InvalidReceiptError(f"receipt is for app id={app_id}, expected {expected_app_id}")
    if product_id != LIFETIME_PRODUCT_ID:
        raise InvalidReceiptError(f"receipt is for product id={product_id}, expected {LIFETIME_PRODUCT_ID}")
