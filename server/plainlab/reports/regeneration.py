"""The one function that derives flags, explanations, comparisons, questions and summaries from what is stored."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence

from sqlalchemy import inspect, select
from sqlalchemy.orm import Session, lazyload, selectinload

from plainlab.analysis.review import PATIENT_MISMATCH_REASONS, list_patient_mismatches
from plainlab.assistant.history import delete_orphaned_messages, replace_message_codes
from plainlab.bulk_update import BulkUpdate
from plainlab.catalog.matching import CATALOG_VERSION
from plainlab.diary.cycle.history import load_cycle_history
from plainlab.diary.illness.reports import link_illness_episodes
from plainlab.profiles.models import Profile
from plainlab.reminders.service import replace_reminder_codes, update_reminders
from plainlab.reports.duplicates import mark_duplicates
from plainlab.reports.interpretation import store_interpretation
from plainlab.reports.models import Report, ReportStatus, ResultValue
from plainlab.reports.reidentification import reidentify_values
from plainlab.sync.change_log import mark_changed
from plainlab.trends.summary import list_recent_entries, update_overall_summary
from plainlab.trends.timeline import Timeline, TimelineEntry, build_timeline


def regenerate_profile(session: Session, profile: Profile) -> None:
    """Call this after any change to the profile, its reports or its cycle log.

    It finds what the change affects by itself: only a report whose input hash differs is loaded, rewritten and synced.
    """
    reports = load_reports(session, profile)
    update_analyte_codes(session, profile, reports)
    report_count_by_date = Counter(report.lab_date for report in reports)
    load_values(session, [report for report in reports if report_count_by_date[report.lab_date] > 1])
    mark_duplicates(reports)
    update_patient_mismatches(profile, reports)
    link_illness_episodes(session, profile, reports)

    timeline = load_timeline(session, profile, reports)
    input_hashes = {entry: entry.compute_input_hash() for entry in timeline.entries}
    stale_entries = [entry for entry in timeline.entries if entry.report.input_hash != input_hashes[entry]]
    recent_by_code = list_recent_entries(timeline)
    read_entries = {
        *stale_entries,
        *(previous for entry in stale_entries for previous in entry.previous_by_code.values()),
        *(entry for entries in recent_by_code.values() for entry in entries),
    }
    load_values(session, [entry.report for entry in read_entries])

    store_values_digests(session, reports, timeline)
    rewrite_reports(session, {entry: input_hashes[entry] for entry in stale_entries})
    update_overall_summary(session, profile, timeline, recent_by_code)
    update_reminders(session, profile, timeline)
    delete_orphaned_messages(session, profile, [report.id for report in reports])


def update_analyte_codes(session: Session, profile: Profile, reports: Iterable[Report]) -> None:
    """After a catalog change, move results and the records that refer to them to the codes that new results get."""
    outdated_reports = [report for report in reports if report.catalog_version < CATALOG_VERSION]
    load_values(session, outdated_reports)
    if new_codes := reidentify_values(outdated_reports):
        replace_reminder_codes(session, profile, new_codes)
        replace_message_codes(session, profile, new_codes)


def store_values_digests(session: Session, reports: Iterable[Report], timeline: Timeline) -> None:
    digests = {entry.report: entry.values_digest for entry in timeline.entries}
    report_update = BulkUpdate(Report)
    for report in reports:
        report_update.assign_values(report, {"values_digest": digests.get(report)})
    report_update.execute(session)


def rewrite_reports(session: Session, input_hashes: Mapping[TimelineEntry, str]) -> None:
    """`input_hashes` holds the entries to rewrite, oldest first."""
    report_update, value_update = BulkUpdate(Report), BulkUpdate(ResultValue)
    for entry, input_hash in input_hashes.items():
        store_interpretation(entry, report_update, value_update)
        report_update.assign_values(entry.report, {"input_hash": input_hash})
        mark_changed(session, entry.report.get_sync_key())
    report_update.execute(session)
    value_update.execute(session)


def update_patient_mismatches(profile: Profile, reports: Iterable[Report]) -> None:
    for report in reports:
        if report.status == ReportStatus.NEEDS_REVIEW:
            other_reasons = [reason for reason in report.review_reasons if reason not in PATIENT_MISMATCH_REASONS]
            mismatches = list_patient_mismatches(
                report.lab_date, report.printed_sex, report.printed_birth_date, profile.get_patient()
            )
            report.review_reasons = (*other_reasons, *mismatches)


def load_reports(session: Session, profile: Profile) -> Sequence[Report]:
    """Load the profile's reports without their values."""
    return session.scalars(select(Report).where(Report.profile_id == profile.id).options(lazyload(Report.values))).all()


def load_values(session: Session, reports: Iterable[Report]) -> None:
    """Load the values of `reports` together instead of one report at a time."""
    if report_ids := {report.id for report in reports if "values" in inspect(report).unloaded}:
        session.scalars(select(Report).where(Report.id.in_(report_ids)).options(selectinload(Report.values))).all()


def load_timeline(session: Session, profile: Profile, reports: Sequence[Report]) -> Timeline:
    patient = profile.get_patient()
    cycle_history = load_cycle_history(session, profile)
    contexts = {
        report.id: cycle_history.extend_context(
            patient.build_context(report.lab_date), report.lab_date, report.selected_cycle_phase
        )
        for report in reports
    }
    return build_timeline(session, reports, contexts)
