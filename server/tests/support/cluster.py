"""Runs the API, workers and Redis as real processes, for fault tests and benchmarks."""

import os
import signal
import subprocess
import sys
import time
from contextlib import contextmanager, suppress

import httpx
from redis import Redis, RedisError

from dev.database import create_temporary_storage
from dev.settings import SERVER_DIRECTORY
from plainlab.resources import Resources
from tests.support.accounts import TestAccount
from tests.support.ports import find_free_port

WAIT_TIMEOUT_SECONDS = 120
MIN_POLL_INTERVAL_SECONDS = 0.02
# A long wait polls less often, since each poll takes CPU from the worker, which runs at a lower priority.
POLL_INTERVAL_SHARE = 0.05


def wait_until(get_result):
    """Return the first truthy result. A refused connection counts as not yet."""
    start_time = time.monotonic()
    while (elapsed_seconds := time.monotonic() - start_time) < WAIT_TIMEOUT_SECONDS:
        with suppress(httpx.TransportError, RedisError):
            if result := get_result():
                return result
        time.sleep(max(MIN_POLL_INTERVAL_SECONDS, POLL_INTERVAL_SHARE * elapsed_seconds))
    raise TimeoutError(f"condition not met within {WAIT_TIMEOUT_SECONDS} s")


def wait_for_analysis(account, report_id):
    """Return the report once it is neither queued nor being analysed."""

    def get_finished_report():
        report = account.get_report(report_id)
        return report if report["status"] not in ("queued", "analysing") else None

    return wait_until(get_finished_report)


def kill_process_group(process):
    if process.returncode is None:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


class Cluster:
    """Has a Redis server of its own, so that a test can restart it."""

    def __init__(self, settings):
        self._redis_port = find_free_port()
        self._processes = []
        self.settings = settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{self._redis_port}/0"})
        self.resources = Resources(self.settings)

    def start_redis(self):
        self.redis_process = self._start(
            "redis-server", "--bind", "127.0.0.1", "--port", self._redis_port, "--save", ""
        )
        wait_until(Redis.from_url(self.settings.redis_url).ping)

    def start_api(self, process_count=1):
        """Return a client of the new API."""
        port = find_free_port()
        self._start(sys.executable, "-m", "uvicorn", "dev.api:app", "--port", port, "--workers", process_count)
        client = httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=WAIT_TIMEOUT_SECONDS)
        wait_until(lambda: client.get("/ready").is_success)
        return client

    def start_worker(self, process_count=1):
        arguments = ["-A", "dev.worker", "worker", "--beat", "--concurrency", process_count]
        return self._start(sys.executable, "-m", "celery", *arguments)

    def create_account(self, client, email="anna@example.com", **options):
        return TestAccount(client, email, resources=self.resources, **options)

    def stop(self):
        self.resources.close()
        for process in self._processes:
            kill_process_group(process)

    def _start(self, *arguments):
        names = ("database_url", "redis_url", "redis_key_prefix", "file_directory")
        environment = os.environ | {name.upper(): str(getattr(self.settings, name)) for name in names}
        # No test of several processes chats, so none waits for the classifier to train.
        environment["USE_FAKE_ASSISTANT"] = "true"
        process = subprocess.Popen(
            [str(argument) for argument in arguments],
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=subprocess.DEVNULL,
            stderr=subprocess.DEVNULL,
            process_group=0,
        )
        self._processes.append(process)
        return process


@contextmanager
def create_cluster():
    """Yield a cluster with empty storage in which only Redis runs yet."""
    with create_temporary_storage() as settings:
        cluster = Cluster(settings)
        try:
            cluster.start_redis()
            yield cluster
        finally:
            cluster.stop()
