import shutil

import pytest

from dev.sample_reports import SampleReport, render_photos
from tests.support.accounts import run_worker
from tests.support.files import list_stored_files

ROWS = [("Ferritin", "11", "ng/mL", "15 - 150"), ("Sodium", "140", "mmol/L", "135 - 145")]
JPEG_SIGNATURE = b"\xff\xd8\xff"


@pytest.fixture
def locked_report(account):
    return account.add_pdf(ROWS, password="open sesame")


def get_first_crop(account, report):
    return account.get(f"/reports/{report['id']}/values/{report['values'][0]['id']}/crop")


def test_value_of_a_pdf_has_a_crop(account):
    assert get_first_crop(account, account.add_pdf(ROWS)).content.startswith(JPEG_SIGNATURE)


def test_value_of_a_photo_has_a_crop(account):
    report = account.add_files(*render_photos(SampleReport(rows=ROWS)))

    assert get_first_crop(account, report).content.startswith(JPEG_SIGNATURE)


def test_preview_of_a_corrupt_file_is_refused(account):
    report_id = account.upload(JPEG_SIGNATURE).json()["id"]

    assert account.get(f"/reports/{report_id}/preview").json()["code"] == "file_unreadable"


def test_protected_pdf_asks_for_its_password(locked_report):
    assert locked_report["errorDetail"] == "password_required"


def test_wrong_password_is_refused(account, locked_report):
    response = account.post(f"/reports/{locked_report['id']}/unlock", json={"password": "guess"})

    assert response.json()["code"] == "wrong_password"


def test_right_password_lets_the_analysis_proceed(account, resources, locked_report):
    account.post(f"/reports/{locked_report['id']}/unlock", json={"password": "open sesame"})
    run_worker(resources)

    assert account.get_report(locked_report["id"])["status"] == "ready"


def test_deleting_a_report_deletes_its_files(account, resources):
    report = account.add_printed_report()

    account.delete(f"/reports/{report['id']}")

    assert list_stored_files(resources) == []


def test_original_pdf_is_not_compressed_again(account):
    report = account.add_pdf(ROWS)

    assert "content-encoding" not in account.get(f"/reports/{report['id']}/file").headers


def test_file_that_is_missing_from_the_volume_is_unreadable(account, settings):
    report = account.add_printed_report()
    shutil.rmtree(settings.file_directory)

    assert account.get(f"/reports/{report['id']}/file").json()["code"] == "file_unreadable"


def test_password_with_a_lone_surrogate_is_refused(account, locked_report):
    response = account.client.post(
        f"/reports/{locked_report['id']}/unlock",
        content=r'{"password": "\ud800"}',
        headers={"Authorization": f"Bearer {account.token}", "Content-Type": "application/json"},
    )

    assert response.json()["fields"] == ["password"]
