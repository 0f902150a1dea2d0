"""Reads one line into results: a value with the name, unit, range and flags that share its line."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby

from plainlab.analysis.extraction.parsing.cells import Cell, join_cells
from plainlab.analysis.extraction.parsing.columns import Columns, Role
from plainlab.analysis.extraction.parsing.lines import Line, Token, join_tokens
from plainlab.analysis.extraction.parsing.names import is_condition, is_known_name
from plainlab.analysis.extraction.parsing.text import count_words, has_digit
from plainlab.analysis.extraction.parsing.tokens import Kind
from plainlab.analysis.extraction.parsing.values import RANGE_KINDS, is_candidate, is_detached, select_value
from plainlab.analysis.extraction.parsing.vocabulary import find_terms
from plainlab.catalog.unit_repair import repair_unit

MAX_UNIT_WORD_COUNT = 4
MIN_NAME_LENGTH = 3
# In heights of the text.
MAX_NAME_GAP = 2
_RANGE_ROLES = (Role.RANGE, Role.LOW, Role.HIGH)
_NAME_LETTERS = re.compile(r"[A-Za-zÀ-ɏЀ-ӿ]")


@dataclass(frozen=True, slots=True)
class Result:
    line: Line
    columns: Columns
    name: Cell | None
    kind: Kind
    value: Cell
    # False when the value runs on from the name, with no gap or colon.
    is_detached: bool
    unit: Cell | None
    references: tuple[Cell, ...]
    flags: tuple[str, ...]
    # The remaining text: comments, methods, earlier results.
    remainder: tuple[Cell, ...]
    # True when another number on the line could be the result just as well.
    has_rival: bool

    @property
    def is_aligned(self) -> bool:
        return self.columns.get_role(self.value.box) is Role.RESULT


def read_results(line: Line, columns: Columns) -> list[Result]:
    """Return no result, one, or several when the line gives one test in several units."""
    value_index = select_value(line, columns)
    if value_index is None:
        return []
    value_indexes = _find_value_indexes(line, value_index, columns)
    name, name_end = _read_name(line, value_indexes[0], columns)
    edges = [name_end, *value_indexes[1:], len(line.tokens)]
    return [
        _read_result(line, columns, name, index, line.tokens[start:end])
        for index, start, end in zip(value_indexes, edges, edges[1:], strict=False)
    ]


def _find_value_indexes(line: Line, value_index: int, columns: Columns) -> list[int]:
    """Return `value_index` with the indexes of other numbers that each carry a different unit."""
    indexes_by_unit: dict[str, int] = {}
    for index, (token, following) in enumerate(zip(line.tokens, line.tokens[1:], strict=False)):
        is_value = index == value_index or (token.kind is Kind.NUMBER and is_candidate(line, index, columns))
        is_printed_result = token.cell is not line.cells[0] or index >= value_index
        if is_value and is_printed_result and following.kind is Kind.UNIT and _opens_result(line, index, columns):
            indexes_by_unit.setdefault(following.text, index)
    return sorted(indexes_by_unit.values()) if value_index in indexes_by_unit.values() else [value_index]


def _opens_result(line: Line, index: int, columns: Columns) -> bool:
    is_after_text = index > 0 and line.tokens[index - 1].kind is Kind.TEXT and not is_detached(line, index)
    is_in_comment = columns.get_role(line.tokens[index].box) in (Role.OTHER, *_RANGE_ROLES)
    return not is_in_comment and not (is_after_text and line.tokens[index].cell is not line.cells[0])


def _read_name(line: Line, value_index: int, columns: Columns) -> tuple[Cell | None, int]:
    """Return the name and the index of the first token after it."""
    groups = [list(group) for _, group in groupby(line.tokens[:value_index], key=lambda token: id(token.cell))]
    while groups and groups[-1] and _is_trailing_flag(groups[-1]):
        groups[-1].pop()
    groups = [group for group in groups if group and _can_be_name(group, line, columns)]
    groups = _merge_close_groups(groups)
    if not groups:
        return None, 0

    def rank(group: list[Token]) -> tuple[bool, bool, bool, int, float]:
        name = _join_group(group)
        is_in_column = columns.get_role(name.box) is Role.NAME
        is_known = is_known_name(name.text, line.page.is_ocr)
        # Of a code and a name that are both known, the name is longer and comes later.
        return (
            is_in_column,
            is_known,
            len(name.text) >= MIN_NAME_LENGTH,
            len(name.text) * is_known,
            name.box.left * is_known,
        )

    best_group = max(groups, key=rank)
    return _join_group(best_group), line.tokens.index(best_group[-1]) + 1


def _is_trailing_flag(tokens: list[Token]) -> bool:
    """The "H" of "Glucose H" is a flag; that of "Factor H" and the "#" of "Lymph #" are part of the name."""
    last = tokens[-1]
    if last.kind is not Kind.FLAG or last.text == "#":
        return False
    is_joined_to_value = last.cell.text[last.end : last.end + 1].isdecimal()
    return is_joined_to_value or not last.text[0].isalpha() or not is_known_name(join_tokens(tokens).text)


def _can_be_name(tokens: list[Token], line: Line, columns: Columns) -> bool:
    part = join_tokens(tokens)
    if not _NAME_LETTERS.search(part.text):
        return False
    if is_known_name(part.text, line.page.is_ocr):
        return tokens[0].cell is line.cells[0] or columns.get_role(part.box) in (Role.NAME, None)
    is_first = tokens[0].cell is line.cells[0]
    has_words = any(token.kind in (Kind.TEXT, Kind.QUALITATIVE) for token in tokens)
    role = columns.get_role(part.box)
    if is_first and part.box.left < line.page.width / 4:
        return has_words and role not in _RANGE_ROLES
    return has_words and role in (Role.NAME, None) and not any(token.kind in RANGE_KINDS for token in tokens)


def _merge_close_groups(groups: list[list[Token]]) -> list[list[Token]]:
    """Rejoin a name that a double space or justified text split into cells."""
    merged: list[list[Token]] = []
    for group in groups:
        box = group[0].box
        if merged and box.left - merged[-1][-1].box.right <= MAX_NAME_GAP * box.height:
            joined = merged[-1] + group
            if is_known_name(_join_group(joined).text) or not is_known_name(_join_group(merged[-1]).text):
                merged[-1] = joined
                continue
        merged.append(group)
    return merged


def _join_group(tokens: Sequence[Token]) -> Cell:
    return join_cells(_split_parts(tokens))


def _split_parts(tokens: Sequence[Token]) -> list[Cell]:
    return [join_tokens(list(group)) for _, group in groupby(tokens, key=lambda token: id(token.cell))]


def _read_result(line: Line, columns: Columns, name: Cell | None, index: int, tokens: Sequence[Token]) -> Result:
    value_tokens = _extend_value(line, index)
    others = [t for t in tokens if t not in value_tokens and not _is_earlier_result(t, line.tokens[index], columns)]
    unit_tokens = _find_unit(others, value_tokens[-1], line, columns)
    flag_tokens = [token for token in others if _is_flag(token, others, columns) and token not in unit_tokens]
    is_unit_in_range = bool(unit_tokens) and _follows_range(unit_tokens[0], others)
    parts = _split_parts([t for t in others if t not in flag_tokens and (is_unit_in_range or t not in unit_tokens)])
    references = tuple(part for part in parts if _is_reference(part, others, columns))
    rivals = [t for t in others if t.kind is Kind.NUMBER and t.text == t.cell.text and columns.get_role(t.box) is None]
    return Result(
        line=line,
        columns=columns,
        name=name,
        kind=line.tokens[index].kind,
        value=join_tokens(value_tokens),
        is_detached=is_detached(line, index),
        unit=join_tokens(unit_tokens) if unit_tokens else None,
        references=references,
        flags=tuple(token.text for token in flag_tokens),
        remainder=tuple(part for part in parts if part not in references),
        has_rival=bool(rivals) and not columns.printed,
    )


def _is_earlier_result(token: Token, value: Token, columns: Columns) -> bool:
    is_result_like = columns.get_role(token.box) in (Role.PREVIOUS, None) and token.kind is not Kind.UNIT
    is_under_heading = columns.get_role(token.cell.box) is Role.PREVIOUS
    is_number = token.kind in (Kind.NUMBER, Kind.FLAG) and is_result_like and columns.is_previous(token.box)
    return token.cell is not value.cell and (is_number or (is_under_heading and is_result_like))


def _extend_value(line: Line, index: int) -> list[Token]:
    """A worded result runs to the end of its cell, or up to a unit, a range or its own repetition as the range."""
    tokens = [line.tokens[index]]
    if tokens[0].kind not in (Kind.QUALITATIVE, Kind.TEXT):
        return tokens
    for token in line.tokens[index + 1 :]:
        is_word = token.kind in (Kind.QUALITATIVE, Kind.TEXT) or "+" in token.text or token.text == ","
        if token.cell is not tokens[0].cell or not is_word or token.text == tokens[0].text:
            break
        tokens.append(token)
    return tokens


def _find_unit(tokens: list[Token], value: Token, line: Line, columns: Columns) -> list[Token]:
    """Prefer a unit outside the range, and the one nearest after the value."""
    ordered = sorted(
        tokens,
        key=lambda token: (
            columns.get_role(token.box) in _RANGE_ROLES or _follows_range(token, tokens),
            token.box.left < value.box.left,
        ),
    )
    for token in (token for token in ordered if not (token.start == 0 and is_condition(token.text))):
        role = columns.get_role(token.box)
        cell_tokens = [other for other in tokens if other.cell is token.cell and other.start >= token.start]
        is_short = len(join_tokens(cell_tokens).text.split()) <= MAX_UNIT_WORD_COUNT
        is_plain = all(other.kind in (Kind.UNIT, Kind.TEXT, Kind.NUMBER) for other in cell_tokens)
        is_opening = token.start == 0 or (token.cell is value.cell and token.start <= value.end + 1)
        is_suffix = token.kind is Kind.TEXT and _is_after_number(token, value, tokens) and " " not in token.text
        if is_opening and is_short and is_plain and _looks_like_unit(join_tokens(cell_tokens).text, role, line):
            return cell_tokens
        is_damaged_unit = is_suffix and ("/" in token.text or (line.page.is_ocr and token.text[-1] != ":"))
        if (token.kind is Kind.UNIT or is_damaged_unit) and role is not Role.OTHER:
            return [token]
    return []


def _is_after_number(token: Token, value: Token, tokens: list[Token]) -> bool:
    numbers = [other for other in (value, *tokens) if other is value or other.kind in RANGE_KINDS]
    return any(other.cell is token.cell and 0 <= token.start - other.end <= 1 for other in numbers)


def _looks_like_unit(text: str, role: Role | None, line: Line) -> bool:
    """Accept units that the catalog lacks, and units that OCR damaged."""
    if role is Role.UNIT:
        return not (re.fullmatch(r"[-–—.]+", text) or find_terms("qualitative", text) or is_condition(text))
    if role not in (None, Role.RESULT) or not (count_words(text) or line.page.is_ocr):
        return False
    is_fraction = re.fullmatch(r"\S*(?: \S+)?/ ?\S{1,10}", text) is not None and text.lower() != "n/a"
    return is_fraction or (line.page.is_ocr and repair_unit(text, None) is not None)


def _follows_range(token: Token, tokens: list[Token]) -> bool:
    return any(t.cell is token.cell and t.kind in RANGE_KINDS and t.start < token.start for t in tokens)


def _is_flag(token: Token, tokens: list[Token], columns: Columns) -> bool:
    if token.kind is not Kind.FLAG or columns.get_role(token.box) is Role.OTHER:
        return False
    if token.text in "-–—" and columns.get_role(token.cell.box) is Role.RANGE:
        return False
    neighbours = [other for other in tokens if other.cell is token.cell and other.kind is not Kind.FLAG]
    if token.start == 0 and any(other.kind in (Kind.TEXT, Kind.NUMBER) for other in neighbours[:1]):
        return False
    # "High: >240" and "<40 low" name a tier, "M 13-17; H 12-15" a sex, and a dash joins two parts.
    is_word = token.text[0].isalpha() or token.text in "-–—"
    is_in_range = any(other.kind in RANGE_KINDS for other in neighbours) and not token.cell.text[0].isdecimal()
    is_label = token.start == 0 and len(token.text) > 2
    if columns.has_role(Role.RANGE):
        is_label = columns.get_role(token.box) is Role.RANGE
    return not (is_word and is_in_range and is_label)


def _is_reference(part: Cell, tokens: list[Token], columns: Columns) -> bool:
    role = columns.get_role(part.box)
    if role in _RANGE_ROLES or is_condition(part.text):
        return True
    if role in (Role.OTHER, Role.FLAG, Role.PREVIOUS):
        return False
    kinds = {token.kind for token in tokens if part.box.left <= token.box.center_x <= part.box.right}
    is_expectation = Kind.QUALITATIVE in kinds and not has_digit(part.text) and not columns.has_role(Role.RANGE)
    return is_expectation or not kinds.isdisjoint(RANGE_KINDS)
