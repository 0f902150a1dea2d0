"""Groups a page's words into lines, cells and tokens."""

from bisect import bisect_left, bisect_right, insort
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import groupby

from plainlab.analysis.extraction.page import Box, Page, Word
from plainlab.analysis.extraction.parsing.layout.cells import Cell, build_cell, merge_boxes
from plainlab.analysis.extraction.parsing.layout.words import clean_words, find_footnote_labels, strip_footnote_labels
from plainlab.analysis.extraction.parsing.syntax.bounds import Bounds
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind, scan_text

# As a share of the smaller word's height.
MIN_LINE_OVERLAP = 0.55
MAX_WORD_OVERLAP = 0.6
# A much larger word is a watermark or a logo that spans several lines.
MAX_HEIGHT_RATIO = 2.8
# A gap starts a new cell when it exceeds both limits; the second one keeps monospaced text together.
MAX_SPACE_HEIGHTS = 0.8
MAX_SPACE_CHARACTERS = 1.65


@dataclass(frozen=True, slots=True, eq=False, repr=False)
class Token:
    """A typed span of `cell`; `part` holds its own text and box."""

    kind: Kind
    cell: Cell
    start: int
    end: int
    part: Cell
    bounds: Bounds | None

    @property
    def text(self) -> str:
        return self.part.text

    @property
    def box(self) -> Box:
        return self.part.box


# No repr: an exception message must not carry the report's text into a log.
@dataclass(frozen=True, eq=False, repr=False)
class Line:
    page: Page
    cells: tuple[Cell, ...]

    @cached_property
    def text(self) -> str:
        return " ".join(cell.text for cell in self.cells)

    @cached_property
    def box(self) -> Box:
        return merge_boxes(cell.box for cell in self.cells)

    @cached_property
    def tokens(self) -> tuple[Token, ...]:
        return tuple(
            Token(span.kind, cell, span.start, span.end, cell.slice(span.start, span.end), span.bounds)
            for cell in self.cells
            for span in scan_text(cell.text)
        )


def build_lines(page: Page) -> list[Line]:
    """Return the page's lines from top to bottom."""
    labels = () if page.is_ocr else find_footnote_labels(page.words)
    chains = _chain_words(clean_words(page))
    lines = [Line(page, _split_cells(strip_footnote_labels(words, labels))) for words in chains]
    return sorted(lines, key=lambda line: sum(cell.box.center_y for cell in line.cells) / len(line.cells))


def group_by_cell(tokens: Sequence[Token]) -> list[list[Token]]:
    return [list(group) for _, group in groupby(tokens, key=lambda token: id(token.cell))]


def join_tokens(tokens: Sequence[Token]) -> Cell:
    """Return the text from the first to the last of `tokens`, which belong to one cell."""
    return tokens[0].cell.slice(tokens[0].start, tokens[-1].end)


def _chain_words(words: list[Word]) -> list[list[Word]]:
    """Append each word to the chain whose last word is level with it, so that a line may drift across a photo."""

    def get_level(chain: list[Word]) -> float:
        return chain[-1].box.center_y

    chains: list[list[Word]] = []
    for word in sorted(words, key=lambda word: word.box.left):
        first = bisect_left(chains, word.box.top - word.box.height / 2, key=get_level)
        last = bisect_right(chains, word.box.bottom + word.box.height / 2, key=get_level)
        indexes = [index for index in range(first, last) if _can_follow(chains[index][-1].box, word.box)]
        nearest = min(indexes, key=lambda index: abs(get_level(chains[index]) - word.box.center_y), default=None)
        chain = [] if nearest is None else chains.pop(nearest)
        insort(chains, [*chain, word], key=get_level)
    return chains


def _can_follow(previous: Box, box: Box) -> bool:
    height = min(previous.height, box.height)
    if max(previous.height, box.height) > MAX_HEIGHT_RATIO * height:
        return False
    vertical_overlap = min(previous.bottom, box.bottom) - max(previous.top, box.top)
    # OCR boxes of neighbouring words can overlap, but the words of one cell share their top.
    is_beside = previous.right - box.left <= MAX_WORD_OVERLAP * height or previous.top == box.top
    return vertical_overlap >= MIN_LINE_OVERLAP * height and is_beside


def _split_cells(words: list[Word]) -> tuple[Cell, ...]:
    character_width = sum(word.box.width for word in words) / sum(len(word.text) for word in words)
    groups = [[words[0]]]
    for word in words[1:]:
        previous = groups[-1][-1].box
        max_space = max(
            MAX_SPACE_HEIGHTS * min(previous.height, word.box.height), MAX_SPACE_CHARACTERS * character_width
        )
        if word.box.left - previous.right > max_space:
            groups.append([])
        groups[-1].append(word)
    return tuple(build_cell(group) for group in groups)
