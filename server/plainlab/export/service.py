"""Lists the files of an account's export. It follows COLLECTIONS, so a new synced table is exported too."""

import json
import logging
import re
from collections.abc import Iterator, Sequence
from uuid import UUID

from cryptography.fernet import InvalidToken
from sqlalchemy import select
from sqlalchemy.orm import lazyload

from plainlab.account.schemas import AccountResponse
from plainlab.export.archive import ArchiveEntry
from plainlab.export.tables import Record, render_csv
from plainlab.file_store import MissingFileError
from plainlab.reports.models import Report
from plainlab.resources import Resources
from plainlab.sync.collections import COLLECTIONS, Collection

logger = logging.getLogger(__name__)

RESULT_COLUMNS = [
    *("labDate", "labName", "displayName", "printedName", "comparator", "value", "textValue", "unit"),
    *("refLow", "refHigh", "refText", "flag", "explanation", "reviewReason", "reportStatus", "reportId"),
]
# The first of these that a record has sorts its collection.
SORT_FIELDS = ("labDate", "date", "at", "startDate", "dueDate", "createdAt", "id")
EXTENSIONS_BY_MEDIA_TYPE = {
    "application/pdf": "pdf",
    "image/jpeg": "jpg",
    "image/png": "png",
    "image/heic": "heic",
    "image/webp": "webp",
}


def generate_entries(resources: Resources, account: AccountResponse) -> Iterator[ArchiveEntry]:
    """Read each collection in a short transaction of its own, so that a slow download holds no connection."""
    yield ArchiveEntry("account.json", account.model_dump_json(indent=2).encode())
    for number, profile in enumerate(account.profiles, 1):
        directory = "-".join([str(number), *re.findall(r"\w+", profile.label)])
        for entry in generate_profile_entries(resources, profile.id):
            yield entry._replace(path=f"{directory}/{entry.path}")


def generate_profile_entries(resources: Resources, profile_id: UUID) -> Iterator[ArchiveEntry]:
    for collection in COLLECTIONS:
        records = load_records(resources, collection, profile_id)
        if not records:
            continue
        name = collection.model.sync_collection
        yield ArchiveEntry(f"json/{name}.json", json.dumps(records, indent=2, ensure_ascii=False).encode())
        columns = list(records[0])
        if collection.model is Report:
            columns.remove("values")
            yield ArchiveEntry("results.csv", render_csv(list_results(records), RESULT_COLUMNS))
        yield ArchiveEntry(f"{name}.csv", render_csv(records, columns))
    yield from generate_original_entries(resources, profile_id)


def load_records(resources: Resources, collection: Collection, profile_id: UUID) -> list[Record]:
    with resources.open_session() as session:
        rows = session.scalars(select(collection.model).where(collection.model.profile_id == profile_id))
        records = [collection.schema.model_validate(row).model_dump(mode="json") for row in rows]
    return sorted(records, key=lambda record: [str(record[field]) for field in SORT_FIELDS if field in record])


def list_results(reports: Sequence[Record]) -> list[Record]:
    return [
        report | value | {"reportId": report["id"], "reportStatus": report["status"]}
        for report in reports
        for value in report["values"]
    ]


def generate_original_entries(resources: Resources, profile_id: UUID) -> Iterator[ArchiveEntry]:
    with resources.open_session() as session:
        statement = select(Report).options(lazyload(Report.values)).where(Report.profile_id == profile_id)
        reports = session.scalars(statement.order_by(Report.lab_date)).all()
    for report in reports:
        for number, file in enumerate(report.files, 1):
            stem = f"originals/{report.lab_date or 'undated'}-{report.id}-{number}"
            try:
                content = resources.file_store.read(file.key)
            except (MissingFileError, InvalidToken, OSError):
                # One damaged or missing file must not withhold the rest of the export.
                logger.exception("stored file of report id=%s is unreadable", report.id)
                yield ArchiveEntry(f"{stem}-unavailable.txt", b"This file could not be read from storage.\n")
            else:
                extension = EXTENSIONS_BY_MEDIA_TYPE.get(file.media_type, "bin")
                yield ArchiveEntry(f"{stem}.{extension}", content, is_compressible=False)
