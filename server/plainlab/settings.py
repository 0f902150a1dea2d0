from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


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

    # In the notation of the `limits` package.
    code_request_limit_per_address: str = "5 per 15 minutes; 20 per day"
    sign_in_limit_per_client: str = "60 per hour"
