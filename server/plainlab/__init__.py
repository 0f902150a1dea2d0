"""Plainlab's server."""

import os

# Pages are read in parallel by worker processes, so threads within one page would only compete with them.
# Each library reads its variable once, when it loads, so they are set before any module can import one.
os.environ.setdefault("OMP_NUM_THREADS", "1")
os.environ.setdefault("OMP_THREAD_LIMIT", "1")
# With the thread limit alone, Tesseract still pays for entering a parallel region at every step of its network.
os.environ.setdefault("OMP_MAX_ACTIVE_LEVELS", "0")
os.environ.setdefault("OPENCV_FOR_THREADS_NUM", "1")
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")
