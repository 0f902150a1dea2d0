"""Accepts a report's files. They are decoded later, in a worker."""

import hashlib
import logging
from collections.abc import Sequence
from functools import partial
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from plainlab.analysis.errors import AnalysisError
from plainlab.analysis.extraction.decoding.inspection import detect_media_type
from plainlab.analysis.limits import MAX_FILE_BYTES, MAX_PAGE_COUNT
from plainlab.database import run_after_commit
from plainlab.errors import ApiError, ApiErrorCode
from plainlab.profiles.models import Profile
from plainlab.reports.deletion import remove_report
from plainlab.reports.inputs import ReportUpload
from plainlab.reports.models import Report, ReportStatus, StoredFile
from plainlab.reports.scheduling import queue_report
from plainlab.resources import Resources

logger = logging.getLogger(__name__)

MAX_REPORT_BYTES = 200 * 1024 * 1024
UNKNOWN_MEDIA_TYPE = "application/octet-stream"


class DuplicateReportError(ApiError):
    def __init__(self, report_id: UUID) -> None:
        message = "the profile already has a report with this file hash"
        super().__init__(HTTPStatus.CONFLICT, ApiErrorCode.DUPLICATE_REPORT, message, report_id=report_id)


def accept_upload(session: Session, resources: Resources, profile: Profile, upload: ReportUpload) -> Report:
    contents = read_upload(upload)
    file_hash = compute_report_hash(upload.file_hashes)
    if resent_report := find_resent_report(session, profile.user_id, upload.upload_id, file_hash):
        return resent_report
    if existing_report := find_report_by_hash(session, profile, file_hash):
        raise DuplicateReportError(existing_report.id)

    report = Report(
        id=uuid4(), profile=profile, upload_id=upload.upload_id, file_name=upload.file_name, file_hash=file_hash
    )
    queue_report(session, resources, report)
    report.files = store_files(session, resources, report.get_directory_key(), contents)
    session.add(report)
    if upload.replaced_report_id:
        link_retake(session, resources, report, upload.replaced_report_id)
    session.flush()
    return report


def read_upload(upload: ReportUpload) -> list[bytes]:
    if len(upload.files) > MAX_PAGE_COUNT:
        message = f"file_count={len(upload.files)} exceeds the limit of {MAX_PAGE_COUNT} pages"
        raise ApiError(HTTPStatus.CONTENT_TOO_LARGE, ApiErrorCode.TOO_MANY_PAGES, message)
    if any((file.size or 0) > MAX_FILE_BYTES for file in upload.files):
        message = f"a file exceeds the limit of {MAX_FILE_BYTES} bytes"
        raise ApiError(HTTPStatus.CONTENT_TOO_LARGE, ApiErrorCode.FILE_TOO_LARGE, message)

    contents = [file.file.read() for file in upload.files]
    if [hashlib.sha256(content).hexdigest() for content in contents] != upload.file_hashes:
        message = "fileHashes do not match the SHA-256 of the received files"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, ApiErrorCode.HASH_MISMATCH, message)
    return contents


def compute_report_hash(file_hashes: Sequence[str]) -> str:
    """The same pages in another order are the same report."""
    return hashlib.sha256("".join(sorted(file_hashes)).encode()).hexdigest()


def find_resent_report(session: Session, user_id: UUID, upload_id: str, file_hash: str | None) -> Report | None:
    """Search every profile, because the report may have been moved since the response was lost."""
    is_same_upload = (Report.upload_id == upload_id) & (Report.file_hash == file_hash)
    return session.scalar(select(Report).join(Profile).where(Profile.user_id == user_id, is_same_upload))


def find_report_by_hash(session: Session, profile: Profile, file_hash: str) -> Report | None:
    return session.scalar(select(Report).where(Report.profile_id == profile.id, Report.file_hash == file_hash))


def store_files(
    session: Session, resources: Resources, directory_key: str, contents: Sequence[bytes]
) -> tuple[StoredFile, ...]:
    files = tuple(
        StoredFile(f"{directory_key}/file-{index}", get_media_type(content)) for index, content in enumerate(contents)
    )
    unmark_directory = partial(resources.file_store.unmark_uncommitted, directory_key)
    try:
        resources.file_store.mark_uncommitted(directory_key)
        for file, content in zip(files, contents, strict=True):
            resources.file_store.write(file.key, content)
    except OSError as error:
        logger.exception("file volume is not writable")
        resources.file_store.delete_directory(directory_key)
        unmark_directory()
        message = "the file volume is full or not writable"
        raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, ApiErrorCode.STORAGE_UNAVAILABLE, message) from error
    run_after_commit(session, unmark_directory)
    return files


def get_media_type(content: bytes) -> str:
    try:
        return detect_media_type(content)
    except AnalysisError:
        # The worker fails this report with the cause, like any other unreadable one.
        return UNKNOWN_MEDIA_TYPE


def link_retake(session: Session, resources: Resources, retake: Report, previous_report_id: UUID) -> None:
    """A failed report goes at once. One that needs review stays until its retake is read, and has one free retake."""
    previous = session.get(Report, previous_report_id)
    if previous is None or previous.profile_id != retake.profile.id:
        return
    if previous.status == ReportStatus.FAILED:
        retake.replaced_report_id = previous.replaced_report_id
        retake.is_counted = previous.is_counted
        retake.has_free_retake = previous.has_free_retake
        remove_report(session, resources, previous)
    elif previous.status == ReportStatus.NEEDS_REVIEW:
        retake.replaced_report_id = previous.id
        if previous.has_free_retake:
            retake.is_counted = True
            retake.has_free_retake = previous.has_free_retake = False
