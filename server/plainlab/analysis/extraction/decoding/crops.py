from collections.abc import Sequence

from plainlab.analysis.printed import SourceRegion


def render_crop(files: Sequence[bytes], region: SourceRegion) -> bytes:
    raise NotImplementedError


def render_page(files: Sequence[bytes], page_index: int) -> bytes:
    raise NotImplementedError
