"""Deletes reports together with their files."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from plainlab.account.locking import lock_account
from plainlab.database import run_after_commit
from plainlab.reports.models import PendingFileDeletion, Report
from plainlab.resources import Resources


def remove_report(session: Session, resources: Resources, report: Report) -> None:
    """Delete the report's rows and files. The caller regenerates the profile."""
    schedule_directory_deletion(session, resources, [report.get_directory_key()])
    session.delete(report)


def schedule_directory_deletion(session: Session, resources: Resources, directory_keys: Sequence[str]) -> None:
    if directory_keys:
        rows = [{"directory_key": key} for key in directory_keys]
        session.execute(insert(PendingFileDeletion).values(rows).on_conflict_do_nothing())
        run_after_commit(session, lambda: delete_pending_directories(resources))


def delete_pending_directories(resources: Resources) -> None:
    with resources.open_session() as session:
        for deletion in session.scalars(select(PendingFileDeletion).with_for_update(skip_locked=True)).all():
            resources.file_store.delete_directory(deletion.directory_key)
            session.delete(deletion)


def delete_orphaned_directories(resources: Resources) -> None:
    """Delete the files of uploads that never committed. A commit that raised may still have succeeded."""
    for directory_key in resources.file_store.list_uncommitted_directories():
        user_id, report_id = map(UUID, directory_key.split("/"))
        with resources.open_session() as session:
            # An upload that is still running holds this lock.
            lock_account(session, user_id)
            if session.get(Report, report_id) is None:
                resources.file_store.delete_directory(directory_key)
            resources.file_store.unmark_uncommitted(directory_key)
