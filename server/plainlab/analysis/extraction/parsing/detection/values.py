"""Chooses which token of a line is the result."""

import re

from plainlab.analysis.extraction.parsing.layout.columns import Columns, Role
from plainlab.analysis.extraction.parsing.layout.lines import Line, Token
from plainlab.analysis.extraction.parsing.syntax.names import (
    is_generic_name,
    is_known_name,
    is_qualitative_test,
    is_range_label,
)
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind, scan_text
from plainlab.analysis.extraction.parsing.vocabulary import find_terms, match_start

# Sediment counts such as "2-3".
_COUNT_INTERVAL = re.compile(r"\d{1,3}\s?(?:\W|a|to)\s?\d{1,3}")
_PLUS_GRADE = re.compile(r"\(?\++\)?")

_NAMED_VALUE_PATTERNS = (
    [Kind.NUMBER],
    [Kind.QUALITATIVE],
    [Kind.NUMBER, Kind.INTERVAL],
    [Kind.NUMBER, Kind.LIMIT],
    [Kind.LIMIT, Kind.INTERVAL],
)

NORMAL_VERDICTS = ("normal", "норма")
_KIND_SCORES = {Kind.NUMBER: 6, Kind.QUALITATIVE: 6, Kind.LIMIT: 3, Kind.INTERVAL: 2, Kind.FLAG: 1, Kind.TEXT: 0}
RESULT_COLUMN_BONUS = 7
UNIT_BONUS = 2
# A limit or an interval that another range follows is not itself the range.
LATER_RANGE_BONUS = 3
RUN_IN_PENALTY = 3
NAMELESS_PENALTY = 5


def select_value(line: Line, columns: Columns) -> int | None:
    """Return the index in `line.tokens` of the likeliest result; of equals, the leftmost."""
    indexes = [index for index in range(len(line.tokens)) if is_candidate(line, index, columns)]
    if len(indexes) == 1:
        return indexes[0]
    return max(indexes, key=lambda index: _score_candidate(line, index, columns), default=None)


def is_candidate(line: Line, index: int, columns: Columns) -> bool:
    token = line.tokens[index]
    if token.kind not in _KIND_SCORES or columns.is_previous(token.box) or _is_inside_phrase(line, index):
        return False
    is_value_shaped = token.kind is not Kind.TEXT and token.cell is not line.cells[0] and is_detached(line, index)
    role = columns.get_value_role(token.box) if is_value_shaped else columns.get_role(token.box)
    if token.kind is Kind.NUMBER:
        return _is_number_candidate(line, index, role)
    if token.kind is Kind.TEXT:
        if role is Role.RESULT and token.start == 0 and token.cell is not line.cells[0]:
            return True
        is_after_colon = index > 0 and line.tokens[index - 1].text.endswith(":")
        is_second_cell = len(line.cells) == 2 and token.cell is line.cells[1] and token.start == 0
        return (
            (is_after_colon or is_second_cell)
            and role in (Role.RESULT, None)
            and is_qualitative_test(line.cells[0].text.partition(":")[0])
        )
    if token.kind is Kind.FLAG:
        is_own_word = is_detached(line, index) or token.cell is line.cells[0]
        return role in (Role.RESULT, None) and index > 0 and is_own_word and bool(_PLUS_GRADE.fullmatch(token.text))
    is_in_value_text = token.cell is not line.cells[0] or ": " in token.cell.text[: token.start]
    if token.kind is Kind.QUALITATIVE and is_in_value_text and not is_detached(line, index):
        # The whole cell is the result, as in "A Rh(D) positive".
        return False
    if token.kind is Kind.QUALITATIVE and _is_badge(line, token):
        return False
    if token.kind is Kind.LIMIT and not token.text[-1].isdecimal():
        # "60 or more" and "(45 - )" are ranges only.
        return False
    if token.kind is Kind.INTERVAL and not _COUNT_INTERVAL.fullmatch(token.text):
        return False
    return role in (Role.RESULT, None) or (token.cell is line.cells[0] and not is_detached(line, index))


def _is_badge(line: Line, token: Token) -> bool:
    """Tell whether `token` is a status such as "Normal" beside a card's number."""
    is_beside_number = len(line.cells) == 2 and line.tokens[0].kind in (Kind.NUMBER, Kind.LIMIT)
    return is_beside_number and token.text.lower() in NORMAL_VERDICTS and not is_known_name(line.cells[0].text)


def _is_number_candidate(line: Line, index: int, role: Role | None) -> bool:
    token = line.tokens[index]
    next_kind = next((other.kind for other in line.tokens[index + 1 : index + 2] if other.cell is token.cell), None)
    if token.text.isdecimal() and token.cell.text.startswith(": ", token.end):
        # A label, as in "Class 2: 0.7-3.5".
        return False
    if line.page.is_ocr and len(token.text) == 1 and next_kind is Kind.NUMBER:
        # An arrow before the value, read as a digit.
        return False
    # Where value and unit are right-aligned together, a short pair lies in the column of the longer units.
    is_before_word = role is Role.UNIT and token.start == 0 and next_kind is Kind.TEXT
    return role in (Role.RESULT, None) or is_before_word or find_following_unit(line, index) is not None


def is_named_value(line: Line) -> bool:
    """Tell whether the line reads "known name: value", alone or before a range, whatever the table's columns are."""
    name, _, content = line.text.rstrip(".").partition(": ")
    if not content or len(line.tokens) == 1:
        return False
    kinds = [span.kind for span in scan_text(content) if span.kind not in (Kind.UNIT, Kind.FLAG, Kind.PUNCTUATION)]
    return kinds[:2] in _NAMED_VALUE_PATTERNS and is_known_name(name, line.page.is_ocr)


def is_labelled_value(line: Line) -> bool:
    """Tell whether the line is a label such as "Your value" and one number."""
    kinds = [token.kind for token in line.tokens if token.kind not in (Kind.UNIT, Kind.FLAG)]
    return kinds == [Kind.TEXT, Kind.NUMBER] and is_generic_name(line.tokens[0].text)


def is_detached(line: Line, index: int) -> bool:
    """Tell whether only flags, or a word such as "Positive", stand before the token in its cell or after a colon."""
    token = line.tokens[index]
    for previous in reversed(line.tokens[:index]):
        if previous.cell is not token.cell or previous.text.endswith((":", "=")):
            return True
        is_verdict = previous.kind is Kind.QUALITATIVE and token.kind is Kind.NUMBER
        is_misread_mark = line.page.is_ocr and previous.start == 0 and len(previous.text) == 1
        if not (previous.kind is Kind.FLAG or is_verdict or (is_misread_mark and token.cell is not line.cells[0])):
            return False
    return True


def find_following_unit(line: Line, index: int) -> Token | None:
    """Return the unit after the token at `index`, if only flags and brackets stand between them."""
    for token in line.tokens[index + 1 :]:
        if token.kind not in (Kind.FLAG, Kind.PUNCTUATION):
            return token if token.kind is Kind.UNIT else None
    return None


def _is_inside_phrase(line: Line, index: int) -> bool:
    """Tell whether the token is part of a name, of a bracketed remark or of a labelled range."""
    token = line.tokens[index]
    prefix = token.cell.text[: token.start]
    if prefix.count("(") + prefix.count("[") > prefix.count(")") + prefix.count("]"):
        return True
    if prefix and match_start("columns", prefix) == "previous" and not is_known_name(prefix):
        return True
    if token.kind in RANGE_KINDS and _ends_with_range_label(prefix) and not _has_later_range(line, index):
        return True
    if token.kind in RANGE_KINDS and token.cell is not line.cells[0] and prefix and is_range_label(prefix):
        return True
    following = line.tokens[index + 1] if index + 1 < len(line.tokens) else None
    if following and following.cell is token.cell and _continues_phrase(line, index, following):
        return True
    is_name_end = len(line.cells) > 1 or token.kind is Kind.QUALITATIVE
    return token.cell is line.cells[0] and is_name_end and is_known_name(token.cell.text, line.page.is_ocr)


def _ends_with_range_label(text: str) -> bool:
    """The name "Serum CRP level" also ends with a word of the range vocabulary."""
    terms = find_terms("range_labels", text)
    return bool(terms) and terms[-1].end >= len(text.rstrip(" :.")) and not is_known_name(text)


def _continues_phrase(line: Line, index: int, following: Token) -> bool:
    token = line.tokens[index]
    if token.kind is Kind.QUALITATIVE:
        # A tier's label, as in "Normal: <150", or a name's first word, as in "Red cells".
        is_tier = following.kind in RANGE_KINDS or following.text == ":"
        is_after_colon = index > 0 and line.tokens[index - 1].text.endswith(":")
        return is_tier or (following.kind is Kind.TEXT and token.cell is line.cells[0] and not is_after_colon)
    is_word = following.kind is Kind.TEXT and not _may_be_unit(line, index + 1)
    return is_word and token.kind is not Kind.TEXT and (token.cell is line.cells[0] or not is_detached(line, index))


def _may_be_unit(line: Line, index: int) -> bool:
    """Tell whether the text at `index`, which follows a number, can be a unit that is unknown or misread."""
    words = line.tokens[index].text.split()
    if re.search(r"[/%]", words[0]):
        return True
    has_same_cell_range = _has_later_range(line, index) and line.tokens[index].cell is line.cells[-1]
    return len(words) == 1 and (has_same_cell_range or (line.page.is_ocr and (len(line.cells) == 1 or index == 1)))


def _score_candidate(line: Line, index: int, columns: Columns) -> int:
    token = line.tokens[index]
    score = _KIND_SCORES[token.kind]
    if columns.get_role(token.box) is Role.RESULT and token.kind is not Kind.TEXT:
        score += RESULT_COLUMN_BONUS
    if find_following_unit(line, index):
        score += UNIT_BONUS
    if token.kind in RANGE_KINDS and _has_later_range(line, index):
        score += LATER_RANGE_BONUS
    if not is_detached(line, index):
        score -= RUN_IN_PENALTY
    if index == 0:
        score -= NAMELESS_PENALTY
    return score


def _has_later_range(line: Line, index: int) -> bool:
    return any(token.kind in RANGE_KINDS for token in line.tokens[index + 1 :])
