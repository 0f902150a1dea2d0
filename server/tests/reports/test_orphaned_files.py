from contextlib import suppress

import pytest
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from plainlab.reports.deletion import delete_orphaned_directories
from tests.support.files import list_stored_files

PDF = b"%PDF-1.4 Ferritin 11"


def upload_with_failing_commit(account, resources, is_committed):
    """The connection drops during the commit of the upload, before or after PostgreSQL has applied it."""
    commit = Session.commit

    def drop_connection(session):
        has_files = bool(list_stored_files(resources))
        if is_committed or not has_files:
            commit(session)
        if has_files:
            raise OperationalError("COMMIT", None, ConnectionError())

    with pytest.MonkeyPatch.context() as monkeypatch, suppress(OperationalError):
        monkeypatch.setattr(Session, "commit", drop_connection)
        account.upload(PDF)


def test_files_of_an_upload_that_was_rolled_back_are_deleted(account, resources):
    upload_with_failing_commit(account, resources, is_committed=False)
    assert list_stored_files(resources)

    delete_orphaned_directories(resources)

    assert list_stored_files(resources) == []


def test_files_are_kept_when_a_commit_succeeded_but_raised(account, resources):
    upload_with_failing_commit(account, resources, is_committed=True)

    delete_orphaned_directories(resources)

    [report] = account.sync()["changed"]["reports"]
    assert account.get(f"/reports/{report['id']}/file").content == PDF


def test_committed_upload_leaves_no_mark(account, resources):
    account.upload(PDF)

    assert resources.file_store.list_uncommitted_directories() == []
