"""Runs a decoder outside the API process, so that a crash or a hang costs one request. PDFium is not thread-safe."""

import multiprocessing
from collections.abc import Callable

ISOLATION_TIMEOUT_SECONDS = 15

PRELOADED_MODULES = [
    "__main__",
    "plainlab.analysis.extraction.decoding.crops",
    "plainlab.analysis.extraction.decoding.pdf",
    # Pillow imports these on first use, which would be once in every child process.
    *(f"PIL.{name}ImagePlugin" for name in ("Bmp", "Gif", "Jpeg", "Png", "Ppm")),
]

_context = multiprocessing.get_context("forkserver")
_context.set_forkserver_preload(PRELOADED_MODULES)


def run_isolated[*Arguments, Result](function: Callable[[*Arguments], Result], *arguments: *Arguments) -> Result:
    """Raise the function's own exception, or multiprocessing.TimeoutError if its process hangs or dies."""
    with _context.Pool(1) as pool:
        return pool.apply_async(function, arguments).get(ISOLATION_TIMEOUT_SECONDS)
