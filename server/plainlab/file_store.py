import os
import shutil
from collections.abc import Sequence
from pathlib import Path
from urllib.parse import quote, unquote
from uuid import uuid4

from cryptography.fernet import Fernet, MultiFernet

UNCOMMITTED_SUFFIX = ".uncommitted"


class MissingFileError(Exception):
    """The file's report was deleted meanwhile, or a restored backup does not hold the file."""


class FileStore:
    """Encrypted files in a directory. A key is a relative path that the server builds from its own ids."""

    def __init__(self, root_directory: Path, encryption_keys: Sequence[str]) -> None:
        self._root_directory = root_directory
        self._cipher = MultiFernet([Fernet(key) for key in encryption_keys])

    def read(self, key: str) -> bytes:
        try:
            return self._cipher.decrypt((self._root_directory / key).read_bytes())
        except FileNotFoundError as error:
            raise MissingFileError(key) from error

    def write(self, key: str, data: bytes) -> None:
        """Store `data` durably and atomically: after a failure the key keeps its previous content."""
        path = self._root_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = path.with_name(f".{uuid4().hex}")
        try:
            with temporary_path.open("wb") as file:
                file.write(self._cipher.encrypt(data))
                file.flush()
                os.fsync(file.fileno())
            temporary_path.replace(path)
        finally:
            temporary_path.unlink(missing_ok=True)

    def list_directories(self, directory_key: str) -> list[str]:
        """Return the keys of the directories directly inside `directory_key`."""
        return [f"{directory_key}/{path.name}" for path in (self._root_directory / directory_key).glob("*/")]

    def delete_directory(self, directory_key: str) -> None:
        path = self._root_directory / directory_key
        if path.exists():
            shutil.rmtree(path)

    def mark_uncommitted(self, directory_key: str) -> None:
        """Record that no committed row refers to the directory yet. The mark outlasts a rollback and a crash."""
        self._root_directory.mkdir(parents=True, exist_ok=True)
        self._get_mark_path(directory_key).touch()

    def unmark_uncommitted(self, directory_key: str) -> None:
        path = self._get_mark_path(directory_key)
        # On a read-only volume, unlinking fails even for a missing file.
        if path.exists():
            path.unlink(missing_ok=True)

    def list_uncommitted_directories(self) -> list[str]:
        return [unquote(path.stem) for path in self._root_directory.glob(f"*{UNCOMMITTED_SUFFIX}")]

    def _get_mark_path(self, directory_key: str) -> Path:
        return self._root_directory / (quote(directory_key, safe="") + UNCOMMITTED_SUFFIX)
