from plainlab.billing.schemas import Receipt


class FakeReceiptVerifier:
    """Accepts every receipt, with its payload as the transaction id."""

    def verify(self, receipt: Receipt) -> str:
        return receipt.payload
