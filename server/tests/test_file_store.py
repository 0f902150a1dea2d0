from cryptography.fernet import Fernet

from plainlab.file_store import FileStore

OLD_KEY = Fernet.generate_key().decode()
NEW_KEY = Fernet.generate_key().decode()


def test_content_is_encrypted_on_disk(tmp_path):
    FileStore(tmp_path, [OLD_KEY]).write("user/report", b"Ferritin 11")

    assert b"Ferritin" not in (tmp_path / "user/report").read_bytes()


def test_file_written_with_an_older_key_is_still_readable(tmp_path):
    FileStore(tmp_path, [OLD_KEY]).write("user/report", b"Ferritin 11")

    assert FileStore(tmp_path, [NEW_KEY, OLD_KEY]).read("user/report") == b"Ferritin 11"
