import os

from plainlab.export.archive import ArchiveEntry, stream_zip


def test_entry_is_sent_before_the_next_is_read():
    entries = iter([ArchiveEntry("first", os.urandom(1000)), ArchiveEntry("second", b"")])

    first_chunk = next(stream_zip(entries))

    assert len(first_chunk) > 1000
    assert next(entries).path == "second"
