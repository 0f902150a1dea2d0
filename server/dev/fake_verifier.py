from plainlab.billing.schemas import Receipt


class FakeReceiptVerifier:
    """Accepts every receipt, with its payload as the transaction id."""

    def verify_receipt(self, receipt: Receipt) -> str:
        return receipt.payload
