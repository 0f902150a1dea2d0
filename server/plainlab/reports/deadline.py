"""Limits the duration of an analysis. Celery's own limits are fixed before the page count is known."""

import faulthandler
import signal
from types import FrameType
from typing import Self

from plainlab.analysis.errors import AnalysisError, ErrorCode

# A signal handler cannot interrupt native code, so the process exits if it is still busy this much later.
EXIT_GRACE_SECONDS = 10
# Celery replaces sys.stderr with an object that has no file descriptor.
STDERR_DESCRIPTOR = 2


class Deadline:
    """A context in which AnalysisError(TIMEOUT) is raised when the time is up. It needs the main thread."""

    def __enter__(self) -> Self:
        self._previous_handler = signal.signal(signal.SIGALRM, raise_timeout)
        return self

    def restart(self, timeout_seconds: float) -> None:
        signal.setitimer(signal.ITIMER_REAL, timeout_seconds)
        faulthandler.dump_traceback_later(timeout_seconds + EXIT_GRACE_SECONDS, exit=True, file=STDERR_DESCRIPTOR)

    def __exit__(self, *_exception_info: object) -> None:
        signal.setitimer(signal.ITIMER_REAL, 0)
        faulthandler.cancel_dump_traceback_later()
        signal.signal(signal.SIGALRM, self._previous_handler)


def raise_timeout(_signal_number: int, _frame: FrameType | None) -> None:
    raise AnalysisError(ErrorCode.TIMEOUT)
