from pathlib import Path
from typing import Annotated, Literal

from fido2.utils import websafe_encode
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings

CertificateFingerprint = Annotated[str, Field(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]


class Settings(BaseSettings):
    """Read from environment variables of the same names. A process does not start while a required one is missing."""

    database_url: str
    redis_url: str
    redis_key_prefix: str = "plainlab"
    file_directory: Path

    # Signs session tokens and keys the hashes of sign-in codes.
    secret_key: SecretStr = Field(min_length=32)
    # Fernet keys as a JSON list. The first one encrypts; each of them decrypts.
    file_encryption_keys: list[SecretStr] = Field(min_length=1)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    # The iOS bundle identifier and the Android application id.
    app_id: str = "com.plainlab"
    # The WebAuthn relying party id. Changing it invalidates every passkey.
    passkey_domain: str
    apple_team_id: str
    # The SHA-256 fingerprints of the certificates that sign the Android app, as a JSON list.
    android_certificate_fingerprints: list[CertificateFingerprint] = Field(min_length=1)

    # In the notation of the `limits` package.
    code_request_limit_per_address: str = "5 per 15 minutes; 20 per day"
    sign_in_limit_per_client: str = "60 per hour"

    def is_passkey_origin(self, origin: str) -> bool:
        """iOS reports the associated domain as the origin, and Android the hash of the app's signing certificate."""
        android_origins = [
            f"android:apk-key-hash:{websafe_encode(bytes.fromhex(fingerprint.replace(':', '')))}"
            for fingerprint in self.android_certificate_fingerprints
        ]
        return origin in [f"https://{self.passkey_domain}", *android_origins]
