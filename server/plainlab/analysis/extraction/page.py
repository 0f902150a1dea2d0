"""The output of decoding and the input of parsing: words with boxes, from a PDF text layer or from OCR."""

from dataclasses import dataclass

from plainlab.analysis.errors import ErrorDetail


# A page has thousands of boxes and words, and a frozen dataclass takes four times as long to create. Never change one.
@dataclass(slots=True, unsafe_hash=True)
class Box:
    """A rectangle with the origin at the top left of the upright page."""

    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    def contains_center(self, other: "Box") -> bool:
        return self.left <= other.center_x <= self.right and self.top <= other.center_y <= self.bottom


@dataclass(slots=True, unsafe_hash=True)
class Word:
    """A run of characters without whitespace. `box` is in the units of Page.width and spans the line's height."""

    text: str
    box: Box
    is_bold: bool = False
    # From 0 to 100. Words of a text layer have 100.
    confidence: float = 100
    # True when OCR read the word several times and too few candidates agreed on its digits and separators.
    is_disputed: bool = False
    # The OCR candidates that lost the vote.
    alternatives: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True)
class Page:
    # Zero-based, counted across all files of the report.
    index: int
    width: float
    height: float
    words: tuple[Word, ...]
    is_ocr: bool = False
    # For OCR pages, a JPEG of the rectified page that the boxes refer to. Crops are cut from it.
    image: bytes | None = None
    # Regions that hold ink but that OCR could not read.
    illegible_boxes: tuple[Box, ...] = ()
    # For an OCR page with marks that look like text: why, should they turn out to be illegible.
    likely_defect: ErrorDetail | None = None
