import pytest

from plainlab.reports.deletion import delete_pending_directories
from tests.support.accounts import run_worker
from tests.support.analyzers import InterruptedAnalyzer
from tests.support.full_account import fill_account, fill_profile, read_storage

# What belongs to the account and not to a profile.
ACCOUNT_TABLES = {"users", "auth_sessions", "sign_in_codes", "passkeys", "purchases"}


def list_nonempty(resources):
    return {name for name, entries in read_storage(resources).items() if entries}


def test_filled_account_has_a_row_in_every_table(account, resources):
    """Fails for a new table until fill_account writes to it, which makes the tests below cover it."""
    fill_account(account)

    # This table holds a row only between a commit and the erasure of its files.
    assert set(read_storage(resources)) - list_nonempty(resources) == {"pending_file_deletions"}


def test_deleting_the_account_leaves_no_row_and_no_file(account, resources):
    fill_account(account)

    account.delete("/me").raise_for_status()

    assert list_nonempty(resources) == set()
    assert list(resources.settings.file_directory.iterdir()) == []


def test_deleting_all_data_leaves_only_the_account(account, resources):
    fill_account(account)

    account.delete("/me/data").raise_for_status()

    assert list_nonempty(resources) == ACCOUNT_TABLES


def test_deleting_all_data_erases_the_files_of_an_upload_that_never_committed(account, resources):
    resources.file_store.write(f"{account.user_id}/orphan/file-0", b"report")

    account.delete("/me/data")

    assert "files" not in list_nonempty(resources)


def test_deleting_a_profile_removes_its_rows_and_files_and_no_others(account, resources):
    fill_account(account)
    expected_storage = read_storage(resources)
    account.profile_id = account.create_profile(label="Mum")
    fill_profile(account)

    account.delete(f"/profiles/{account.profile_id}").raise_for_status()

    # The user's row keeps the usage counters.
    assert read_storage(resources) | {"users": []} == expected_storage | {"users": []}


@pytest.mark.parametrize("path", ["/me", "/me/data"])
def test_deletion_leaves_another_account_unchanged(account, other_account, resources, path):
    fill_account(other_account)
    expected_page = other_account.sync()
    expected_files = read_storage(resources)["files"]
    fill_account(account)

    account.delete(path)

    assert (other_account.sync(), read_storage(resources)["files"]) == (expected_page, expected_files)


@pytest.mark.parametrize("path", ["/me", "/me/data", "/profiles/{profile_id}"])
def test_analysis_that_runs_during_the_deletion_stores_nothing(account, resources, path):
    account.upload()

    run_worker(resources, InterruptedAnalyzer(lambda: account.delete(path.format(profile_id=account.profile_id))))

    assert list_nonempty(resources) <= ACCOUNT_TABLES


def test_files_that_could_not_be_erased_at_once_go_at_the_next_clean_up(account, resources, monkeypatch):
    def fail(_directory_key):
        raise OSError("volume is unavailable")

    account.add_printed_report()
    with monkeypatch.context() as patch:
        patch.setattr(resources.file_store, "delete_directory", fail)
        account.delete("/me").raise_for_status()

    delete_pending_directories(resources)

    assert list_nonempty(resources) == set()


def test_token_of_a_deleted_account_reports_the_deletion(account):
    account.delete("/me")

    assert account.get("/me").json()["code"] == "account_deleted"


def test_deleting_all_data_refunds_no_free_report(free_account):
    free_account.add_printed_report()

    assert free_account.delete("/me/data").json()["remainingReportCount"] == 2
