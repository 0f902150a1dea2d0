"""The Celery worker. Production runs `celery -A plainlab.production_worker worker`, and one `beat` beside it."""

import os
import resource
import sys

from celery import Celery, signals

from plainlab.analysis.analyzer import LabAnalyzer
from plainlab.auth.sessions import delete_expired_credentials
from plainlab.operations.logs import configure_logging
from plainlab.reports.deletion import delete_orphaned_directories, delete_pending_directories
from plainlab.reports.processing import process_next_report
from plainlab.reports.scheduling import wake_worker
from plainlab.resources import Resources
from plainlab.settings import Settings
from plainlab.task_queue import ANALYSE_NEXT_REPORT_TASK, CLEAN_UP_TASK

WAKE_INTERVAL_SECONDS = 5
CLEAN_UP_INTERVAL_SECONDS = 600
# A process that has grown past this is replaced after its task.
MAX_PROCESS_MEMORY_KILOBYTES = 700_000
# Allocations past this fail, so that a decompression bomb costs one report and not the machine.
MAX_DATA_SEGMENT_BYTES = 2 * 1024**3
# OCR yields the CPU to an API process on the same machine, whose callers are waiting.
PROCESS_NICENESS = 10


def limit_process_resources() -> None:
    os.nice(PROCESS_NICENESS)
    # macOS does not enforce this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_DATA_SEGMENT_BYTES, MAX_DATA_SEGMENT_BYTES))


def create_worker(settings: Settings, *, analyzer: LabAnalyzer) -> Celery:
    # Connections open on first use, which is after Celery has forked its processes.
    resources = Resources(settings)
    celery = resources.celery

    def analyse_next_report() -> None:
        if process_next_report(resources, analyzer):
            # The outcome may have released a quota reservation that another report waits for.
            wake_worker(resources)

    def clean_up() -> None:
        delete_pending_directories(resources)
        delete_orphaned_directories(resources)
        with resources.open_session() as session:
            delete_expired_credentials(session)

    celery.task(analyse_next_report, name=ANALYSE_NEXT_REPORT_TASK)
    celery.task(clean_up, name=CLEAN_UP_TASK)
    intervals = {ANALYSE_NEXT_REPORT_TASK: WAKE_INTERVAL_SECONDS, CLEAN_UP_TASK: CLEAN_UP_INTERVAL_SECONDS}
    celery.conf.update(
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        worker_max_memory_per_child=MAX_PROCESS_MEMORY_KILOBYTES,
        worker_enable_remote_control=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # The schedule is fixed, so beat needs no state file.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            name: {"task": name, "schedule": interval, "options": {"expires": interval}}
            for name, interval in intervals.items()
        },
    )
    signals.setup_logging.connect(lambda **_: configure_logging(), weak=False)
    signals.worker_process_init.connect(lambda **_: limit_process_resources(), weak=False)
    # Loaded before the fork, so that the processes share it and the first report is as fast as the next.
    signals.worker_init.connect(lambda **_: analyzer.preload(), weak=False)
    return celery
