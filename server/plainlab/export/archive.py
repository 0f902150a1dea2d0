import io
from collections.abc import Buffer, Iterable, Iterator
from typing import NamedTuple
from zipfile import ZIP_DEFLATED, ZipFile

# Level 0 stands in for ZIP_STORED, whose streamed entries Java's ZipInputStream refuses.
NO_COMPRESSION = 0
FAST_COMPRESSION = 1


class ArchiveEntry(NamedTuple):
    path: str
    content: bytes
    # False for PDFs and photos, which are compressed already.
    is_compressible: bool = True


class ChunkBuffer(io.RawIOBase):
    """An unseekable output, to which ZipFile writes strictly in order."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, data: Buffer) -> int:
        self._chunks.append(bytes(data))
        return len(self._chunks[-1])

    def pop_bytes(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


def stream_zip(entries: Iterable[ArchiveEntry]) -> Iterator[bytes]:
    """Yield a ZIP file with one entry in memory at a time. Nothing unencrypted reaches the disk."""
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for entry in entries:
            level = FAST_COMPRESSION if entry.is_compressible else NO_COMPRESSION
            archive.writestr(entry.path, entry.content, compresslevel=level)
            yield buffer.pop_bytes()
    yield buffer.pop_bytes()
