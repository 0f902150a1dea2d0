"""Input limits of one report."""

MAX_FILE_BYTES = 25 * 1024 * 1024
MAX_PAGE_COUNT = 40
MAX_IMAGE_PIXELS = 64_000_000

BASE_TIMEOUT_SECONDS = 60
PAGE_TIMEOUT_SECONDS = 15


def compute_timeout_seconds(page_count: int) -> int:
    return BASE_TIMEOUT_SECONDS + PAGE_TIMEOUT_SECONDS * page_count
