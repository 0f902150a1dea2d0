"""Cells: runs of words that no column gap separates."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

from plainlab.analysis.extraction.page import Box, Word

_DIGIT_BOUNDARY = re.compile(r"(?<=\d)\t(?=\d)")


# Not frozen, for the same reason as Box.
@dataclass(slots=True, eq=False, repr=False)
class Cell:
    text: str
    box: Box
    words: tuple[Word, ...]

    @property
    def is_bold(self) -> bool:
        return self.words[0].is_bold

    def slice(self, start: int, end: int) -> "Cell":
        """Return the part between two offsets of `text`. A cut inside a word is placed proportionally."""
        if start == 0 and end == len(self.text):
            return self
        words: list[Word] = []
        offset = 0
        left = right = 0.0
        for word in self.words:
            length = len(word.text)
            if offset < end and start < offset + length:
                if not words:
                    left = word.box.left + word.box.width * max(start - offset, 0) / length
                right = word.box.left + word.box.width * min(end - offset, length) / length
                words.append(word)
            offset += length + 1
        return Cell(self.text[start:end], Box(left, self.box.top, right, self.box.bottom), tuple(words))


def build_cell(words: Sequence[Word]) -> Cell:
    if len(words) == 1:
        return Cell(words[0].text, words[0].box, (words[0],))
    return Cell(" ".join([word.text for word in words]), merge_boxes([word.box for word in words]), tuple(words))


def join_cells(cells: Sequence[Cell]) -> Cell:
    """Concatenate cells for their text, box and words. The result cannot be sliced."""
    if len(cells) == 1:
        return cells[0]
    words = tuple(word for cell in cells for word in cell.words)
    # Two spaces keep "<200" and "200-239" from being read as one number with a thousands separator.
    text = _DIGIT_BOUNDARY.sub("  ", "\t".join(cell.text for cell in cells)).replace("\t", " ")
    return Cell(text, merge_boxes(cell.box for cell in cells), words)


def move_words(cell: Cell, shift_x: float, shift_y: float) -> list[Word]:
    """Return the words of `cell` at an offset, without trailing list separators."""
    words = []
    for word in cell.words:
        box = Box(word.box.left + shift_x, word.box.top + shift_y, word.box.right + shift_x, word.box.bottom + shift_y)
        words.append(replace(word, text=word.text.rstrip(",;") or word.text, box=box))
    return words


def put_on_one_line(words: Sequence[Word], anchor_index: int) -> list[Word]:
    """Set `words` side by side. The one at `anchor_index` keeps its true position, which the crop shows."""
    anchor = words[anchor_index].box
    space = anchor.height / 4
    left = anchor.left - sum(word.box.width + space for word in words[:anchor_index])
    moved_words = []
    for word in words:
        moved_words.append(replace(word, box=Box(left, anchor.top, left + word.box.width, anchor.bottom)))
        left += word.box.width + space
    return moved_words


def merge_boxes(boxes: Iterable[Box]) -> Box:
    first, *others = boxes
    if not others:
        return first
    left, top, right, bottom = first.left, first.top, first.right, first.bottom
    for box in others:
        left = box.left if box.left < left else left
        top = box.top if box.top < top else top
        right = box.right if box.right > right else right
        bottom = box.bottom if box.bottom > bottom else bottom
    return Box(left, top, right, bottom)


def merge_overlapping(boxes: Iterable[Box]) -> list[Box]:
    """Return the columns that `boxes` form, from left to right."""
    merged: list[Box] = []
    for box in sorted(boxes, key=lambda box: box.left):
        is_overlapping = bool(merged) and box.left < merged[-1].right
        merged.append(merge_boxes([merged.pop(), box]) if is_overlapping else box)
    return merged


def measure_overlap(first: Box, second: Box) -> float:
    """Return the horizontal overlap of two boxes; a negative result is the gap between them."""
    return min(first.right, second.right) - max(first.left, second.left)


def measure_pitch(first: Box, second: Box) -> float:
    """Return the vertical distance between the centres of two boxes, in heights of the smaller one."""
    return abs(first.center_y - second.center_y) / min(first.height, second.height)
