"""A profile's reports in date order, described without loading their values."""

import hashlib
from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from uuid import UUID

from sqlalchemy import Text, cast, func, inspect, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from plainlab.analysis.interpretation.comparisons import DatedRow
from plainlab.analysis.interpretation.context import PatientContext
from plainlab.analysis.printed import PrintedRow
from plainlab.reports.models import PRINTED_ROW_FIELD_NAMES, Report, ReportStatus, ResultValue, ValuesDigest

# Increase it when a rule or a text changes, so that each profile's next regeneration rewrites its reports.
INTERPRETATION_VERSION = 4


@dataclass(frozen=True, eq=False)
class TimelineEntry:
    report: Report
    context: PatientContext
    values_digest: ValuesDigest
    # Covers the report's own inputs: its printed rows, date, status and patient.
    digest: str
    # For each analyte, the latest earlier entry of the history that holds it.
    previous_by_code: Mapping[str, "TimelineEntry"]

    def compute_input_hash(self) -> str:
        """Hash everything that the report's interpretation depends on."""
        previous_digests = [f"{code}={entry.digest}" for code, entry in self.previous_by_code.items()]
        return _hash_text(repr((INTERPRETATION_VERSION, self.digest, previous_digests)))

    @cached_property
    def printed_rows(self) -> list[PrintedRow]:
        return [value.get_printed_row() for value in self.report.values]

    @cached_property
    def dated_rows_by_code(self) -> dict[str, DatedRow]:
        """Each analyte's primary result. The report must be in the history and already interpreted."""
        return {
            row.analyte_code: DatedRow(row, self.lab_date, self.context)
            for row, value in zip(self.printed_rows, self.report.values, strict=True)
            if value.is_primary
        }

    @cached_property
    def lab_date(self) -> date:
        # A ready report always has a date, and no other report enters the history.
        return self.report.lab_date or date.max


@dataclass(frozen=True, slots=True)
class Timeline:
    # Every report that has values, oldest first.
    entries: Sequence[TimelineEntry]
    # Each analyte's entries among the confirmed reports that are not duplicates, oldest first.
    history_by_code: Mapping[str, Sequence[TimelineEntry]]


# The rule of is_in_history, for queries.
IS_IN_HISTORY = (Report.status == ReportStatus.READY) & Report.duplicate_of_id.is_(None)


def is_in_history(report: Report) -> bool:
    return report.status == ReportStatus.READY and report.duplicate_of_id is None


def build_timeline(session: Session, reports: Sequence[Report], contexts: Mapping[UUID, PatientContext]) -> Timeline:
    values_digests = _collect_values_digests(session, reports)
    entries = []
    history_by_code: dict[str, list[TimelineEntry]] = defaultdict(list)
    for report in sorted(reports, key=lambda report: (report.lab_date or date.max, report.created_at)):
        values_digest = values_digests.get(report.id)
        if values_digest is None:
            continue
        context = contexts[report.id]
        entry = TimelineEntry(
            report=report,
            context=context,
            values_digest=values_digest,
            digest=_hash_text(repr((values_digest.row_hash, report.lab_date, report.status, context))),
            previous_by_code=_find_previous_entries(report, values_digest.analyte_codes, history_by_code),
        )
        entries.append(entry)
        if is_in_history(report):
            for code in values_digest.analyte_codes:
                history_by_code[code].append(entry)
    return Timeline(entries, dict(history_by_code))


def _find_previous_entries(
    report: Report, analyte_codes: Iterable[str], history_by_code: Mapping[str, Sequence[TimelineEntry]]
) -> dict[str, TimelineEntry]:
    if report.status != ReportStatus.READY:
        return {}
    lab_date = report.lab_date
    previous_by_code = {}
    for code in analyte_codes:
        for entry in reversed(history_by_code.get(code, ())):
            if entry.lab_date != lab_date:
                previous_by_code[code] = entry
                break
    return previous_by_code


def _collect_values_digests(session: Session, reports: Sequence[Report]) -> dict[UUID, ValuesDigest]:
    """Values change only while they are loaded, so the stored digest of any other report is still current."""
    stored_digests = {
        report.id: report.values_digest
        for report in reports
        if report.values_digest and "values" in inspect(report).unloaded
    }
    other_ids = [report.id for report in reports if report.id not in stored_digests]
    return stored_digests | _compute_values_digests(session, other_ids) if other_ids else stored_digests


def _compute_values_digests(session: Session, report_ids: Sequence[UUID]) -> dict[UUID, ValuesDigest]:
    """The database computes them. A report without values has none."""
    printed_row = func.row(ResultValue.id, *(getattr(ResultValue, name) for name in PRINTED_ROW_FIELD_NAMES))
    printed_rows = func.array_agg(aggregate_order_by(cast(printed_row, Text), ResultValue.position))
    rows = session.execute(
        select(
            ResultValue.report_id,
            func.array_agg(ResultValue.analyte_code.distinct()).label("analyte_codes"),
            func.md5(cast(printed_rows, Text)).label("row_hash"),
        )
        .where(ResultValue.report_id.in_(report_ids))
        .group_by(ResultValue.report_id)
    )
    return {row.report_id: ValuesDigest(tuple(row.analyte_codes), row.row_hash) for row in rows}


def _hash_text(text: str) -> str:
    return hashlib.blake2b(text.encode(), digest_size=16).hexdigest()
