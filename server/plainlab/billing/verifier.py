from cryptography import x509
from pydantic import FilePath
from pydantic_settings import BaseSettings

from plainlab.billing.app_store import AppStoreVerifier
from plainlab.billing.models import Store
from plainlab.billing.play_store import PlayStoreVerifier
from plainlab.billing.receipts import ReceiptVerifier
from plainlab.billing.schemas import Receipt


class StoreSettings(BaseSettings):
    """Read from environment variables of the same names. Only the production API needs them."""

    # "Apple Root CA - G3" in DER form, as Apple publishes it.
    app_store_root_certificate_path: FilePath
    # The app's licensing key in base64, as the Play Console shows it.
    play_store_public_key: str


class StoreReceiptVerifier:
    """Passes each receipt to the verifier of its store."""

    def __init__(self, app_id: str, settings: StoreSettings) -> None:
        root_certificate = x509.load_der_x509_certificate(settings.app_store_root_certificate_path.read_bytes())
        self._verifiers: dict[Store, ReceiptVerifier] = {
            Store.APP_STORE: AppStoreVerifier(app_id, root_certificate),
            Store.PLAY_STORE: PlayStoreVerifier(app_id, settings.play_store_public_key),
        }

    def verify_receipt(self, receipt: Receipt) -> str:
        return self._verifiers[receipt.store].verify_receipt(receipt)
