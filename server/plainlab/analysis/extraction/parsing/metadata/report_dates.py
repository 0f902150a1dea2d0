"""Chooses the lab date and the birth date from the labelled dates of a report."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from plainlab.analysis.extraction.parsing.layout.cells import Cell, measure_overlap, measure_pitch
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.dates import PrintedDate, find_dates
from plainlab.analysis.extraction.parsing.syntax.text import count_words, has_digit
from plainlab.analysis.extraction.parsing.vocabulary import find_terms, match_start
from plainlab.analysis.printed import ReportReviewReason

MAX_COLLECTION_SPREAD = timedelta(days=7)
MAX_TRANSPORT = timedelta(days=3)
MAX_TURNAROUND = timedelta(days=14)
# In heights of the text.
MAX_CAPTION_PITCH = 2.5
# As a share of the page's height.
MARGIN_SHARE = 0.03
WIDE_MARGIN_SHARE = 0.07
MAX_CAPTION_WORD_COUNT = 6
# From the best evidence of when the sample was taken to the worst.
_PRIORITIES = (("collection",), ("receipt", "order"), ("generic",), ("report",), ("print",), (None,))
_ISSUE_LABELS = ("report", "print")
_YEAR = re.compile(r"20\d\d|\d[./:]\d")
_ASIDE = re.compile(r"(?: [^\W\d]+){1,2},? ")
_TIME_AFTER_COMMA = re.compile(r", \d\d?:\d\d")
_BIRTH_MARK = re.compile(r"\*\s?$")


@dataclass(frozen=True, slots=True)
class LabelledDate:
    printed: PrintedDate
    label: str | None
    page_index: int
    is_disputed: bool


@dataclass(frozen=True, slots=True)
class DateOrder:
    is_day_first: bool
    is_certain: bool


def find_labelled_dates(lines: Sequence[Line]) -> list[LabelledDate]:
    labelled_dates = []
    for index, line in enumerate(lines):
        label_start, inline_label = 0, None
        printed_dates = find_dates(line.text)
        for printed in printed_dates:
            cell = _find_cell(line, printed.start)
            label_start = max(label_start, _find_field_start(line, cell))
            # The dates over the columns of a cumulative table share the label of their line.
            if line.text[label_start : printed.start].strip() or inline_label in (None, "birth"):
                inline_label = _read_inline_label(line.text[label_start : printed.start], line.text[printed.end :])
            label = inline_label
            if label is None and count_words(cell.text) > MAX_CAPTION_WORD_COUNT:
                label = "other"
            elif label is None and _is_in_margin(line, line.text[printed.end :]):
                label = "print"
            elif label in (None, "generic"):
                label = _read_caption(cell, lines[max(0, index - 3) : index + 2], line) or label
            # OCR makes dates of specks and initials, so one with no label or other date beside it needs a person's eye.
            is_isolated = line.page.is_ocr and label is None and len(printed_dates) == 1
            is_disputed = is_isolated or _is_disputed(cell, line.text[printed.start : printed.end])
            labelled_dates.append(LabelledDate(printed, label, line.page.index, is_disputed))
            label_start = printed.end
    return labelled_dates


def select_lab_date(
    dates: Sequence[LabelledDate], order: DateOrder, column_date: date | None
) -> tuple[date | None, ReportReviewReason | None]:
    """`column_date` heads the newest column of a cumulative table."""
    birth_date = select_birth_date(dates, order)
    for labels in _PRIORITIES:
        candidates = [d for d in dates if d.label in labels and d.printed.resolve(order.is_day_first) != birth_date]
        if column_date:
            candidates = _find_column_dates(dates, column_date, order)
        elif candidates and labels[0] in _ISSUE_LABELS:
            candidates = _find_title_dates(dates, candidates[0], order) or candidates
        if candidates:
            return _select_candidate(candidates, order)
    return None, None


def _find_column_dates(dates: Sequence[LabelledDate], column_date: date, order: DateOrder) -> list[LabelledDate]:
    """A column can be headed by both its collection date and its receipt date."""
    offsets = [(labelled, column_date - labelled.printed.resolve(order.is_day_first)) for labelled in dates]
    same_dates = [labelled for labelled, offset in offsets if not offset]
    if any(labelled.label == "receipt" for labelled in same_dates):
        collections = [
            (abs(offset), d) for d, offset in offsets if d.label == "collection" and abs(offset) <= MAX_TRANSPORT
        ]
        return [min(collections, key=lambda item: item[0])[1]] if collections else same_dates
    return same_dates


def _find_title_dates(dates: Sequence[LabelledDate], issue: LabelledDate, order: DateOrder) -> list[LabelledDate]:
    """A form's title carries the day of the test without a label, shortly before the day of issue."""
    issue_date = issue.printed.resolve(order.is_day_first)
    unlabelled = [labelled for labelled in dates if labelled.label is None]
    return [
        d for d in unlabelled if timedelta(0) <= issue_date - d.printed.resolve(order.is_day_first) <= MAX_TURNAROUND
    ]


def has_unread_collection_date(lines: Sequence[Line], dates: Sequence[LabelledDate]) -> bool:
    """Tell whether OCR read the label of the collection date but not the date, so that a later date stands in."""
    if any(labelled.label == "collection" for labelled in dates):
        return False
    texts = (cell.text for line in lines if line.page.is_ocr for cell in line.cells)
    return any(_select_label(text.partition(":")[0]) == "collection" and _YEAR.search(text) for text in texts)


def select_birth_date(dates: Sequence[LabelledDate], order: DateOrder) -> date | None:
    births = [labelled for labelled in dates if labelled.label == "birth"]
    if not births:
        return None
    birth_date = births[0].printed.resolve(order.is_day_first)
    others = [labelled.printed.resolve(order.is_day_first) for labelled in dates if labelled.label in _list_labels()]
    if births[0].printed.has_short_year and birth_date > max(others, default=date.today()):
        return birth_date.replace(
            year=birth_date.year - 100, day=min(birth_date.day, 28 if birth_date.month == 2 else 31)
        )
    return birth_date


def _list_labels() -> set[str]:
    return {label for labels in _PRIORITIES for label in labels if label}


def _select_candidate(candidates: list[LabelledDate], order: DateOrder) -> tuple[date, ReportReviewReason | None]:
    receipts = [candidate for candidate in candidates if candidate.label == "receipt"]
    readings = [candidate.printed.resolve(order.is_day_first) for candidate in candidates]
    if max(readings) - min(readings) > MAX_COLLECTION_SPREAD:
        if receipts and len(receipts) < len(candidates):
            return _select_candidate(receipts, order)
        return max(readings), ReportReviewReason.SEVERAL_DATES
    chosen = candidates[0]
    # A report can be printed years after the test.
    is_doubtful = (
        chosen.label == "print" or chosen.is_disputed or (chosen.printed.is_ambiguous and not order.is_certain)
    )
    return readings[0], ReportReviewReason.AMBIGUOUS_DATE if is_doubtful else None


def _is_in_margin(line: Line, text_after: str) -> bool:
    """A browser prints the day of printing at the edge of the page, followed by a comma and the time."""
    share = WIDE_MARGIN_SHARE if _TIME_AFTER_COMMA.match(text_after) else MARGIN_SHARE
    return not share < line.box.center_y / line.page.height < 1 - share


def _is_disputed(cell: Cell, date_text: str) -> bool:
    return any(word.is_disputed and (word.text in date_text or date_text in word.text) for word in cell.words)


def _find_cell(line: Line, offset: int) -> Cell:
    for cell in line.cells:
        offset -= len(cell.text) + 1
        if offset < 0:
            break
    return cell


def _find_field_start(line: Line, cell: Cell) -> int:
    """Return the offset of `cell` if it has a label of its own and follows a filled-in field, else 0."""
    previous_cells = line.cells[: line.cells.index(cell)]
    has_own_label = match_start("dates", cell.text) is not None
    is_after_field = any(has_digit(previous.text) for previous in previous_cells)
    return sum(len(previous.text) + 1 for previous in previous_cells) if has_own_label and is_after_field else 0


def _read_inline_label(before: str, after: str) -> str | None:
    if _BIRTH_MARK.search(before) or (match_start("dates", after[:6]) == "birth" and ":" not in after[:12]):
        return "birth"
    # Text before an earlier field's colon labels that field, unless only its number follows: "Order: 123 / date".
    fields = re.split(r":(?=.*[^\W\d_]{3})", before)
    label = _select_label(fields[-1])
    # A weekday or a town can stand between the label and its date: "Date: Friday, 27 March".
    is_after_aside = len(fields) > 1 and _ASIDE.fullmatch(fields[-1]) is not None
    return _select_label(fields[-2]) if label is None and is_after_aside else label


def _select_label(text: str) -> str | None:
    """The last specific word wins, so that "Date of birth" is a birth date and "Report printed" a print date."""
    categories = [term.category for term in find_terms("dates", text)]
    specific = [category for category in categories if category != "generic"]
    if "other" in specific[-2:]:
        return "other"
    if specific[-2:] in (["print", "report"], ["collection", "order"], ["collection", "report"]):
        return specific[-2]
    return (specific or categories)[-1] if categories else None


def _read_caption(cell: Cell, lines: Sequence[Line], own_line: Line) -> str | None:
    """Return the label printed above or below the date's cell, nearest first."""
    captions = [
        other
        for line in lines
        if line is not own_line and line.page is own_line.page
        for other in line.cells
        if measure_overlap(other.box, cell.box) > 0
        and measure_pitch(other.box, cell.box) <= MAX_CAPTION_PITCH
        and count_words(other.text) <= MAX_CAPTION_WORD_COUNT
        and not find_dates(other.text)
    ]
    captions.sort(key=lambda caption: measure_pitch(caption.box, cell.box))
    return next(filter(None, (_select_label(caption.text) for caption in captions if ": " not in caption.text)), None)
