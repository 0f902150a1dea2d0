"""Reads one line into results: a value with the name, unit, range and flags that share its line."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from plainlab.analysis.extraction.parsing.detection.further_values import find_value_indexes
from plainlab.analysis.extraction.parsing.detection.name_cells import (
    MAX_LETTER_FLAG_LENGTH,
    find_name_after_value,
    read_name,
)
from plainlab.analysis.extraction.parsing.detection.unit_cells import follows_range, select_unit
from plainlab.analysis.extraction.parsing.detection.values import (
    NORMAL_VERDICTS,
    is_detached,
    select_value,
)
from plainlab.analysis.extraction.parsing.layout.cells import Cell, merge_boxes
from plainlab.analysis.extraction.parsing.layout.columns import RANGE_ROLES, Columns, Role
from plainlab.analysis.extraction.parsing.layout.lines import Line, Token, group_by_cell, join_tokens
from plainlab.analysis.extraction.parsing.syntax.names import is_condition, is_known_name
from plainlab.analysis.extraction.parsing.syntax.text import fold_text, has_digit
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind, scan_text
from plainlab.analysis.extraction.parsing.vocabulary import build_pattern
from plainlab.catalog.units import parse_unit

# "Low Normal: 12-15" is a flag that touches the range.
_RANGE_LABEL_AFTER_FLAG = re.compile(
    rf" (?:{build_pattern('range_labels', 'label')}|{build_pattern('tiers', 'normal')}):"
)
_DASHES = "-–—"


@dataclass(frozen=True, slots=True, repr=False)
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
        return self.columns.get_value_role(self.value.box) is Role.RESULT

    @property
    def has_known_name(self) -> bool:
        return self.name is not None and is_known_name(self.name.text, self.line.page.is_ocr)

    @property
    def has_known_unit(self) -> bool:
        return self.unit is not None and parse_unit(self.unit.text) is not None

    @property
    def range_count(self) -> int:
        return sum(span.kind in RANGE_KINDS for part in self.references for span in scan_text(part.text))

    @property
    def has_range(self) -> bool:
        return self.range_count > 0 or (bool(self.references) and self.columns.has_role(Role.LOW))


def read_results(line: Line, columns: Columns) -> list[Result]:
    """Return no result, one, or several when the line gives one test in several units."""
    value_index = select_value(line, columns)
    if value_index is None:
        return []
    value_indexes = find_value_indexes(line, value_index, columns)
    name, name_end = read_name(line, value_indexes[0], columns)
    if name is None and (name := find_name_after_value(line, columns)):
        return [_read_result(line, columns, name, value_index, [t for t in line.tokens if t.cell is not name])]
    edges = pairwise([name_end, *value_indexes[1:], len(line.tokens)])
    results = [
        _read_result(line, columns, name, index, line.tokens[start:end])
        for index, (start, end) in zip(value_indexes, edges, strict=True)
    ]
    return _distribute_references(results) if len(results) > 1 else results


def _distribute_references(results: list[Result]) -> list[Result]:
    """In "57 % | 4218 /mm3 | 45-70 % | 1800-7000 /mm3" the ranges follow in the order of the values."""
    references = results[-1].references
    if any(result.references for result in results[:-1]) or results[-1].range_count != len(results):
        return results
    if len(references) == len(results):
        return [replace(result, references=(part,)) for result, part in zip(results, references, strict=True)]
    # In one cell, their units tell them apart.
    return [replace(result, references=references) for result in results]


def _read_result(line: Line, columns: Columns, name: Cell | None, index: int, tokens: Sequence[Token]) -> Result:
    value_tokens = _extend_value(line, index)
    others = [t for t in tokens if t not in value_tokens and not _is_earlier_result(t, value_tokens[0], columns)]
    unit_tokens = select_unit(others, value_tokens[-1], columns, line.page.is_ocr)
    flag_tokens = [
        token for token in others if token not in unit_tokens and _is_flag(token, others, value_tokens[0], columns)
    ]
    is_unit_in_range = bool(unit_tokens) and follows_range(unit_tokens[0], others)
    others = _drop_flags(others, flag_tokens)
    groups = group_by_cell([t for t in others if is_unit_in_range or t not in unit_tokens])
    bound_groups = _find_bound_pair(groups, columns)
    reference_groups = [g for g in groups if g in bound_groups or _is_reference(g, value_tokens[0], columns)]
    bound_tokens = [token for group in bound_groups for token in group]
    return Result(
        line=line,
        columns=columns,
        name=name,
        kind=value_tokens[0].kind,
        value=join_tokens(value_tokens),
        is_detached=is_detached(line, index),
        unit=join_tokens(unit_tokens) if unit_tokens else columns.get_unit(value_tokens[0].box),
        references=tuple(map(join_tokens, reference_groups)),
        flags=tuple(token.text for token in flag_tokens),
        remainder=tuple(join_tokens(group) for group in groups if group not in reference_groups),
        has_rival=any(
            _is_rival(token, value_tokens[0], columns) for token in others if token not in unit_tokens + bound_tokens
        ),
    )


def _find_bound_pair(groups: list[list[Token]], columns: Columns) -> list[list[Token]]:
    """Return two adjacent cells that are the bounds of a range whose heading is centred over both."""
    for pair in pairwise(groups):
        if any(len(group) > 1 or group[0].kind is not Kind.NUMBER for group in pair):
            continue
        low, high = (group[0] for group in pair)
        span_role = columns.get_role(merge_boxes([low.box, high.box]))
        is_free = all(columns.get_role(token.box) in (None, *RANGE_ROLES) for token in (low, high))
        if is_free and span_role in RANGE_ROLES:
            return list(pair)
    return []


def _drop_flags(tokens: list[Token], flag_tokens: list[Token]) -> list[Token]:
    """Also drop the brackets of a final "(high)", which would otherwise label the range before it as a tier."""
    if flag_tokens and tokens[-2:-1] == flag_tokens[-1:] and [token.text for token in tokens[-3::2]] == ["(", ")"]:
        tokens = tokens[:-3]
    return [token for token in tokens if token not in flag_tokens]


def _is_rival(token: Token, value: Token, columns: Columns) -> bool:
    """Tell whether `token` is a bare number that the header, if any, does not tell apart from `value`."""
    if token.kind is not Kind.NUMBER or token.cell is value.cell:
        return False
    if any(span.kind not in (Kind.NUMBER, Kind.FLAG) for span in scan_text(token.cell.text)):
        return False
    header = Columns(columns.printed)
    if header.get_role(value.box) is Role.RESULT:
        return header.get_role(token.box) is Role.RESULT
    # Beside earlier results, a value that is not right under its heading may be one of them.
    return columns.get_role(token.box) in ((None, Role.OTHER) if header.has_role(Role.PREVIOUS) else (None,))


def _is_earlier_result(token: Token, value: Token, columns: Columns) -> bool:
    if token.cell is value.cell or token.kind is Kind.UNIT or not columns.has_role(Role.PREVIOUS):
        return False
    if columns.get_role(token.box) not in (Role.PREVIOUS, None):
        return False
    is_number = token.kind in (Kind.NUMBER, Kind.FLAG) and columns.is_previous(token.box)
    return is_number or columns.get_role(token.cell.box) is Role.PREVIOUS


def _extend_value(line: Line, index: int) -> list[Token]:
    """A worded result runs to the end of its cell, or up to a unit, a range or its own repetition as the range."""
    first = line.tokens[index]
    if first.kind not in (Kind.QUALITATIVE, Kind.TEXT):
        return [first]
    rest = [token for token in line.tokens[index + 1 :] if token.cell is first.cell]
    if first.kind is Kind.TEXT and not any(token.kind in RANGE_KINDS or "/" in token.text for token in rest):
        return [first, *rest]
    tokens = [first]
    for token in rest:
        is_word = token.kind in (Kind.QUALITATIVE, Kind.TEXT) or "+" in token.text or token.text == ","
        if not is_word or token.text == first.text:
            break
        tokens.append(token)
    return tokens


def _is_flag(token: Token, tokens: list[Token], value: Token, columns: Columns) -> bool:
    """Tell a flag from a tier's label ("High: >240"), a sex ("H 13-17"), a comment's first word and a range's dash."""
    if token.kind is not Kind.FLAG or columns.get_role(token.box) is Role.OTHER:
        return False
    if token.text in _DASHES and columns.get_role(token.cell.box) in (Role.RANGE, Role.UNIT):
        return False
    kinds = [other.kind for other in tokens if other.cell is token.cell and other.kind is not Kind.FLAG]
    if token.start == 0 and kinds and kinds[0] in (Kind.TEXT, Kind.NUMBER):
        return False
    is_word = token.text[0].isalpha() or token.text in _DASHES
    if is_word and token.cell.text.startswith(":", token.end):
        return False
    if token.start == 0 and _RANGE_LABEL_AFTER_FLAG.match(fold_text(token.cell.text), token.end):
        return True
    if not is_word or token.cell is value.cell or not any(kind in RANGE_KINDS for kind in kinds):
        return True
    if columns.has_role(Role.RANGE):
        return columns.get_role(token.box) is not Role.RANGE
    return token.start > 0 or len(token.text) <= MAX_LETTER_FLAG_LENGTH


def _is_reference(tokens: list[Token], value: Token, columns: Columns) -> bool:
    part = join_tokens(tokens)
    role = columns.get_role(part.box)
    is_in_value_cell = tokens[0].cell is value.cell and not has_digit(part.text)
    if (role in RANGE_ROLES and not (is_in_value_cell and value.kind is Kind.NUMBER)) or is_condition(part.text):
        return True
    if role in (Role.OTHER, Role.FLAG, Role.PREVIOUS):
        return False
    kinds = {token.kind for token in tokens}
    is_expectation = Kind.QUALITATIVE in kinds and not has_digit(part.text) and not columns.has_role(Role.RANGE)
    # After a number, "normal" or "negative" in the same cell is the lab's verdict.
    is_verdict = value.kind is Kind.NUMBER and (tokens[0].cell is value.cell or part.text.lower() in NORMAL_VERDICTS)
    return (is_expectation and not is_verdict) or not kinds.isdisjoint(RANGE_KINDS)
