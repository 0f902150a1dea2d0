import errno

from dev.fake_analyzer import FakeLabAnalyzer
from plainlab.analysis.limits import MAX_FILE_BYTES, MAX_PAGE_COUNT
from tests.support.files import list_stored_files

PDF = b"%PDF-1.4 Ferritin 11"


def test_uploaded_report_is_queued(account):
    response = account.upload(PDF, fileName="june.pdf")

    assert (response.status_code, response.json()["status"], response.json()["fileName"]) == (201, "queued", "june.pdf")


def test_original_is_returned_unchanged(account):
    report_id = account.upload(PDF).json()["id"]

    response = account.get(f"/reports/{report_id}/file")

    assert (response.content, response.headers["content-type"]) == (PDF, "application/pdf")


def test_same_file_again_is_refused_with_the_existing_report(account):
    report_id = account.upload(PDF).json()["id"]

    response = account.upload(PDF)

    assert (response.status_code, response.json()["reportId"]) == (409, report_id)


def test_same_pages_in_another_order_are_a_duplicate(account):
    account.upload(b"page 1", b"page 2")

    assert account.upload(b"page 2", b"page 1").status_code == 409


def test_same_file_is_accepted_for_another_profile(account):
    account.upload(PDF)

    assert account.upload(PDF, profileId=account.create_profile(label="Mama")).status_code == 201


def test_resent_upload_returns_the_report_it_created(account):
    first, second = (account.upload(PDF, uploadId="upload-1").json() for _ in range(2))

    assert second["id"] == first["id"]


def test_file_that_differs_from_its_hash_is_refused(account):
    assert account.upload(PDF, fileHashes=["0" * 64]).json()["code"] == "hash_mismatch"


def test_file_over_the_size_limit_is_refused(account):
    assert account.upload(bytes(MAX_FILE_BYTES + 1)).json()["code"] == "file_too_large"


def test_more_files_than_the_page_limit_are_refused(account):
    assert account.upload(*[PDF] * (MAX_PAGE_COUNT + 1)).json()["code"] == "too_many_pages"


def test_upload_to_another_users_profile_is_not_found(account, other_account):
    assert other_account.upload(PDF, profileId=account.profile_id).status_code == 404


def test_full_file_volume_refuses_the_upload_and_stores_nothing(account, resources, monkeypatch):
    def fail_to_sync(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("os.fsync", fail_to_sync)

    assert account.upload(PDF).json()["code"] == "storage_unavailable"
    assert (account.sync()["changed"]["reports"], list_stored_files(resources)) == ([], [])


def test_resent_upload_finds_its_report_in_the_profile_that_it_was_moved_to(account):
    report = account.add_files(PDF, analyzer=FakeLabAnalyzer(), uploadId="upload-1")
    account.patch(f"/reports/{report['id']}", json={"profileId": account.create_profile(label="Mama")})

    assert account.upload(PDF, uploadId="upload-1").json()["id"] == report["id"]
