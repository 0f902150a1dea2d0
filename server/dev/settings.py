"""Settings for development and tests. These keys are public: production must never import this package."""

from pathlib import Path

from pydantic import Field, SecretStr

from plainlab.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    database_url: str = "postgresql://postgres:postgres@localhost:5432/plainlab"
    redis_url: str = "redis://localhost:6379/0"
    file_directory: Path = SERVER_DIRECTORY / ".data" / "files"
    secret_key: SecretStr = SecretStr("development-only-secret-key-not-for-production")
    file_encryption_keys: list[SecretStr] = Field([SecretStr("ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=")])
    smtp_host: str = "localhost"
    mail_sender: str = "Plainlab <no-reply@example.com>"
    passkey_domain: str = "localhost"
    apple_team_id: str = "DEVELOPER0"
    android_certificate_fingerprints: list[str] = Field([":".join(["FB"] * 32)])

    use_fake_analyzer: bool = False
    use_fake_assistant: bool = False

    def is_passkey_origin(self, origin: str) -> bool:
        """Also accept the browser preview, whose port varies."""
        return origin.startswith("http://localhost:") or super().is_passkey_origin(origin)
