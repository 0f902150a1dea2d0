import io
from collections.abc import Buffer, Iterable, Iterator
from typing import NamedTuple
from zipfile import ZIP_DEFLATED, ZipFile

# Most of the bytes are PDFs and photos, which a higher level does not shrink.
COMPRESSION_LEVEL = 1


class ArchiveEntry(NamedTuple):
    path: str
    content: bytes


class ChunkBuffer(io.RawIOBase):
    """An unseekable output, to which ZipFile writes strictly in order."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, data: Buffer) -> int:
        self._chunks.append(bytes(data))
        return len(self._chunks[-1])

    def drain(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


def stream_zip(entries: Iterable[ArchiveEntry]) -> Iterator[bytes]:
    """Yield a ZIP file with one entry in memory at a time. Nothing unencrypted reaches the disk."""
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=COMPRESSION_LEVEL) as archive:
        for entry in entries:
            archive.writestr(entry.path, entry.content)
            yield buffer.drain()
    yield buffer.drain()
