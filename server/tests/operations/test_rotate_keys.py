import shutil

from cryptography.fernet import Fernet

from plainlab.file_store import FileStore
from plainlab.operations.rotate_keys import rotate_file_keys


def test_rotated_file_opens_without_the_old_key(account, resources, settings, monkeypatch):
    report_id = account.upload(b"original").json()["id"]
    new_key = Fernet.generate_key().decode()
    old_key = settings.file_encryption_keys[0].get_secret_value()
    monkeypatch.setattr(resources, "file_store", FileStore(settings.file_directory, [new_key, old_key]))

    rotate_file_keys(resources)

    monkeypatch.setattr(resources, "file_store", FileStore(settings.file_directory, [new_key]))
    assert account.get(f"/reports/{report_id}/file").content == b"original"


def test_rotation_continues_past_a_missing_file(account, settings):
    account.upload()
    shutil.rmtree(settings.file_directory)
    account.upload()

    assert rotate_file_keys(account.resources) == 1
