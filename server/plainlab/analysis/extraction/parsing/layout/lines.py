"""Groups a page's words into lines, cells and tokens."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import groupby
from operator import attrgetter

from plainlab.analysis.extraction.page import Box, Page, Word
from plainlab.analysis.extraction.parsing.layout.cells import Cell, build_cell, merge_boxes
from plainlab.analysis.extraction.parsing.layout.padding import join_split_expressions
from plainlab.analysis.extraction.parsing.layout.words import clean_words, find_footnote_labels, strip_footnote_labels
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind, Span, scan_text

# As a share of the smaller word's height.
MIN_LINE_OVERLAP = 0.55
MAX_WORD_OVERLAP = 0.6
# A much larger word is a watermark or a logo that spans several lines.
MAX_HEIGHT_RATIO = 2.8
# A gap starts a new cell when it exceeds both limits; the second one keeps monospaced text together.
MAX_SPACE_HEIGHTS = 0.8
MAX_SPACE_CHARACTERS = 1.65
MAX_PADDING_CHARACTERS = 6


# Not frozen, for the same reason as Box.
@dataclass(slots=True, eq=False, repr=False)
class Token:
    """A typed span of `cell`."""

    kind: Kind
    cell: Cell
    start: int
    end: int
    text: str
    box: Box
    # The span as a cell of its own.
    part: Cell

    @property
    def is_whole_cell(self) -> bool:
        return self.text == self.cell.text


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
        return tuple([_build_token(cell, span) for cell in self.cells for span in scan_text(cell.text)])

    def list_illegible_boxes(self) -> list[Box]:
        return [box for box in self.page.illegible_boxes if box.top < self.box.center_y < box.bottom]


def build_lines(page: Page) -> list[Line]:
    """Return the page's lines from top to bottom."""
    labels = () if page.is_ocr else find_footnote_labels(page.words)
    chains = _chain_words(clean_words(page))
    lines = [Line(page, _split_cells(strip_footnote_labels(words, labels))) for words in chains]
    return sorted(lines, key=lambda line: sum(cell.box.center_y for cell in line.cells) / len(line.cells))


def group_by_cell(tokens: Sequence[Token]) -> list[list[Token]]:
    return [list(group) for _, group in groupby(tokens, key=attrgetter("cell"))]


def join_tokens(tokens: Sequence[Token]) -> Cell:
    """Return the text from the first to the last of `tokens`, which belong to one cell."""
    if len(tokens) == 1:
        return tokens[0].part
    return tokens[0].cell.slice(tokens[0].start, tokens[-1].end)


def _build_token(cell: Cell, span: Span) -> Token:
    part = cell.slice(span.start, span.end)
    return Token(span.kind, cell, span.start, span.end, part.text, part.box, part)


def _chain_words(words: list[Word]) -> list[list[Word]]:
    """Append each word to the chain whose last word is level with it, so that a line may drift across a photo."""
    chains: list[list[Word]] = []
    # The centre of each chain's last word, in ascending order.
    levels: list[float] = []
    for word in sorted(words, key=attrgetter("box.left")):
        level = word.box.center_y
        index = _find_chain_index(chains, levels, word.box, level)
        if index is not None and levels[index] == level:
            chains[index].append(word)
            continue
        chain = [word]
        if index is not None:
            chain = [*chains.pop(index), word]
            del levels[index]
        index = bisect_right(levels, level)
        chains.insert(index, chain)
        levels.insert(index, level)
    return chains


def _find_chain_index(chains: list[list[Word]], levels: list[float], box: Box, level: float) -> int | None:
    # In a text layer, nearly every word is exactly level with the one before it.
    index = bisect_left(levels, level)
    if index < len(levels) and levels[index] == level and _can_follow(chains[index][-1].box, box):
        return index
    indexes = range(bisect_left(levels, level - box.height), bisect_right(levels, level + box.height))
    for index in sorted(indexes, key=lambda index: abs(levels[index] - level)):
        if _can_follow(chains[index][-1].box, box):
            return index
    return None


def _can_follow(previous: Box, box: Box) -> bool:
    # The words of one OCR cell share their top, and their boxes can overlap.
    if previous.top == box.top and previous.bottom == box.bottom:
        return True
    height = min(previous.height, box.height)
    if max(previous.height, box.height) > MAX_HEIGHT_RATIO * height:
        return False
    vertical_overlap = min(previous.bottom, box.bottom) - max(previous.top, box.top)
    is_beside = previous.right - box.left <= MAX_WORD_OVERLAP * height
    return vertical_overlap >= MIN_LINE_OVERLAP * height and is_beside


def _split_cells(words: list[Word]) -> tuple[Cell, ...]:
    character_width = sum([word.box.width for word in words]) / sum([len(word.text) for word in words])
    max_space = MAX_SPACE_CHARACTERS * character_width
    groups = [[words[0]]]
    for word in words[1:]:
        previous = groups[-1][-1].box
        gap = word.box.left - previous.right
        if gap > max_space and gap > MAX_SPACE_HEIGHTS * min(previous.height, word.box.height):
            groups.append([])
        groups[-1].append(word)
    return join_split_expressions([build_cell(group) for group in groups], MAX_PADDING_CHARACTERS * character_width)
