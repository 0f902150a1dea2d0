"""The worker's side of a report: claim it, analyse it outside any transaction, store the outcome."""

import logging
import time
from collections.abc import Callable

from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from plainlab.account.models import User
from plainlab.analysis.analyzer import Analysis, LabAnalyzer
from plainlab.analysis.errors import AnalysisError, ErrorCode, ErrorDetail
from plainlab.analysis.limits import compute_timeout_seconds
from plainlab.reports.deadline import Deadline
from plainlab.reports.deletion import remove_report
from plainlab.reports.models import Report, ReportStatus, ResultValue
from plainlab.reports.regeneration import regenerate_profile
from plainlab.reports.scheduling import claim_next_report, fail_report, lock_running_report, recover_stalled_reports
from plainlab.resources import Resources

logger = logging.getLogger(__name__)

# Text pages take milliseconds, so storing the progress of each one would cost more than reading it.
MIN_PROGRESS_INTERVAL_SECONDS = 0.5


def process_next_report(resources: Resources, analyzer: LabAnalyzer) -> bool:
    """Analyse one queued report. Return False if none could start."""
    recover_stalled_reports(resources)
    with resources.engine.connect() as lock_connection:
        claimed_report = claim_next_report(resources, lock_connection)
        if claimed_report is None:
            return False
        AnalysisAttempt(resources, claimed_report).run(analyzer)
    return True


class AnalysisAttempt:
    def __init__(self, resources: Resources, claimed_report: Report) -> None:
        self._resources = resources
        self._claimed_report = claimed_report
        self._deadline = Deadline()
        self._last_progress_time = time.monotonic()

    def run(self, analyzer: LabAnalyzer) -> None:
        log_context = {"fields": {"report_id": self._claimed_report.id}}
        logger.info("analysis started", extra=log_context)
        try:
            analysis = self._analyse(analyzer)
            self._update(lambda session, report: store_analysis(session, self._resources, report, analysis))
        except AnalysisError as error:
            self._fail(error.code, error.detail)
        except OperationalError:
            # Losing the database is no fault of the report, which recovery queues again.
            raise
        except Exception:
            logger.exception("analysis crashed", extra=log_context)
            self._fail(ErrorCode.UNREADABLE, ErrorDetail.INTERNAL_ERROR)
        logger.info("analysis finished", extra=log_context)

    def _analyse(self, analyzer: LabAnalyzer) -> Analysis:
        files = [self._resources.file_store.read(file.key) for file in self._claimed_report.files]
        with self._deadline:
            self._deadline.restart(compute_timeout_seconds(page_count=0))
            return analyzer.analyse(files, self._claimed_report.profile.get_patient(), self._record_progress)

    def _record_progress(self, read_page_count: int, page_count: int) -> None:
        if read_page_count == 0:
            self._deadline.restart(compute_timeout_seconds(page_count))
        if time.monotonic() - self._last_progress_time < MIN_PROGRESS_INTERVAL_SECONDS:
            return
        self._last_progress_time = time.monotonic()

        def store_progress(_session: Session, report: Report) -> None:
            report.read_page_count = read_page_count
            report.page_count = page_count

        self._update(store_progress)

    def _fail(self, code: ErrorCode, detail: ErrorDetail | None) -> None:
        self._update(lambda _session, report: fail_report(report, code, detail))

    def _update(self, change: Callable[[Session, Report], None]) -> None:
        """Apply `change` in a transaction of its own, unless the report was deleted or this attempt was abandoned."""
        claimed = self._claimed_report
        with self._resources.open_session() as session:
            if report := lock_running_report(session, claimed.profile.user_id, claimed.id, claimed.attempt_count):
                change(session, report)


def store_analysis(session: Session, resources: Resources, report: Report, analysis: Analysis) -> None:
    printed = analysis.printed_report
    for page_index, image in printed.page_images.items():
        resources.file_store.write(report.get_page_image_key(page_index), image)

    report.status = ReportStatus.NEEDS_REVIEW if analysis.review_reasons else ReportStatus.READY
    report.review_reasons = analysis.review_reasons
    report.page_count = report.read_page_count = printed.page_count
    report.ocr_page_indexes = tuple(printed.page_images)
    report.lab_date = printed.lab_date
    report.lab_name = printed.lab_name
    report.source_language = printed.language
    report.printed_sex = printed.sex
    report.printed_birth_date = printed.birth_date
    report.unread_lines = printed.unread_lines
    report.values = [ResultValue.from_printed_row(row, position) for position, row in enumerate(printed.rows)]

    if not report.is_counted:
        report.is_counted = True
        session.get_one(User, report.profile.user_id).analysed_report_count += 1
    remove_replaced_report(session, resources, report)
    regenerate_profile(session, report.profile)


def remove_replaced_report(session: Session, resources: Resources, retake: Report) -> None:
    replaced_report = session.get(Report, retake.replaced_report_id) if retake.replaced_report_id else None
    retake.replaced_report_id = None
    # The user may have confirmed it while the retake was waiting.
    if replaced_report and replaced_report.status == ReportStatus.NEEDS_REVIEW:
        remove_report(session, resources, replaced_report)
