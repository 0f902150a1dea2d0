from collections.abc import Callable, Sequence

from plainlab.analysis.printed import PrintedReport


def extract_report(files: Sequence[bytes], on_page_read: Callable[[int], None] | None = None) -> PrintedReport:
    raise NotImplementedError
