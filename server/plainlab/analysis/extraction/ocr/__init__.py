"""Reads an image of a page as words. `pipeline.recognize_page` runs the stages in order."""

import os

# Pages are read in parallel by worker processes, so threads within one page would only compete with them.
# Both variables are read when the library loads, which is after this module.
os.environ.setdefault("OMP_THREAD_LIMIT", "1")
os.environ.setdefault("OPENCV_FOR_THREADS_NUM", "1")
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")
