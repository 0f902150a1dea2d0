"""Encrypts every stored file with the first of FILE_ENCRYPTION_KEYS: `python -m plainlab.operations.rotate_keys`."""

from contextlib import suppress

from sqlalchemy import select

from plainlab.account.locking import lock_account
from plainlab.file_store import MissingFileError
from plainlab.profiles.models import Profile
from plainlab.reports.models import Report
from plainlab.resources import Resources
from plainlab.settings import Settings


def rotate_file_keys(resources: Resources) -> int:
    """Return the number of files rewritten. It is safe while the service runs, and safe to repeat."""
    with resources.open_session() as session:
        reports = session.execute(select(Profile.user_id, Report.id).join(Report)).all()

    file_count = 0
    for user_id, report_id in reports:
        with resources.open_session() as session:
            # Without the lock, a write here could bring back a file that the user has just deleted.
            lock_account(session, user_id)
            report = session.get(Report, report_id)
            for key in report.list_file_keys() if report else []:
                with suppress(MissingFileError):
                    resources.file_store.write(key, resources.file_store.read(key))
                    file_count += 1
    return file_count


if __name__ == "__main__":
    print(f"Encrypted {rotate_file_keys(Resources(Settings()))} files with the first key.")
