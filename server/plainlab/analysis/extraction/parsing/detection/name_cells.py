"""Chooses the name among the cells to the left of a value."""

import re

from plainlab.analysis.extraction.parsing.layout.cells import Cell, join_cells
from plainlab.analysis.extraction.parsing.layout.columns import RANGE_ROLES, Columns, Role
from plainlab.analysis.extraction.parsing.layout.lines import Line, Token, group_by_cell, join_tokens
from plainlab.analysis.extraction.parsing.syntax.names import clean_name, is_known_name
from plainlab.analysis.extraction.parsing.syntax.text import fold_text
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind
from plainlab.analysis.extraction.parsing.vocabulary import match_whole

MIN_NAME_LENGTH = 3
MAX_LETTER_FLAG_LENGTH = 2
# In heights of the text.
MAX_NAME_GAP = 2
# As a share of the page's width.
MAX_FIRST_COLUMN_LEFT = 0.25
# "t3" is birch pollen, which only the name after it tells from the hormone.
_ALLERGEN_CODE = re.compile(r"[a-z]x?\d{1,3}")
# A service's code, such as "B-204".
_CODE = re.compile(r"[^\W\d]{1,3}-?\d[\d.]*")
_NAME_LETTER = re.compile(r"[A-Za-zÀ-ɏЀ-ӿ]")


def read_name(line: Line, value_index: int, columns: Columns) -> tuple[Cell | None, int]:
    """Return the name, and the index of the first token after it."""
    groups = group_by_cell(line.tokens[:value_index])
    while groups and groups[-1] and _ends_with_flag(groups[-1]):
        groups[-1].pop()
    groups = _merge_close_groups([group for group in groups if group and _can_be_name(group, line, columns)])
    if not groups:
        return None, 0
    best_group = groups[0] if len(groups) == 1 else max(groups, key=lambda group: _rank_name(group, line, columns))
    if not any(token.kind in RANGE_KINDS for token in line.tokens[value_index + 1 :]):
        best_group = _strip_bracketed_range(best_group)
    return _join_group(best_group), line.tokens.index(best_group[-1]) + 1


def find_name_after_value(line: Line, columns: Columns) -> Cell | None:
    """Return the title of a card that has its value at the left. In a table, that number would be the row's."""
    if columns.printed or len(line.cells) != 2 or line.tokens[0].kind not in (Kind.NUMBER, Kind.LIMIT):
        return None
    return line.cells[1] if is_known_name(line.cells[1].text, line.page.is_ocr) else None


def _strip_bracketed_range(tokens: list[Token]) -> list[Token]:
    """Cut the range off "Sodium [136-145 mmol/L]:". Without a unit or a colon it may be a name, as in "CA (15-3)"."""
    for index, (bracket, bounds, following) in enumerate(zip(tokens, tokens[1:], tokens[2:], strict=False)):
        is_range = bracket.text in "([" and bounds.kind in RANGE_KINDS
        if index and is_range and ("/" in following.text or "%" in following.text or tokens[-1].text.endswith(":")):
            return tokens[:index]
    return tokens


def _rank_name(tokens: list[Token], line: Line, columns: Columns) -> tuple[float, ...]:
    """Of a code and a name that are both known, the name is longer or comes later. Otherwise the first text wins."""
    name = _join_group(tokens)
    is_in_column = columns.get_role(name.box) is Role.NAME
    if is_known_name(name.text, line.page.is_ocr):
        # One heading often covers a column of codes and one of names, so only the learned column tells them apart.
        return is_in_column or columns.get_inferred_box(Role.NAME) is None, True, len(name.text), name.box.left
    return is_in_column, False, len(name.text) >= MIN_NAME_LENGTH and not _CODE.fullmatch(name.text)


def _ends_with_flag(tokens: list[Token]) -> bool:
    """The "H" of "Glucose H" is a flag; that of "Factor H" and the "#" of "Lymph #" are part of the name."""
    last = tokens[-1]
    if last.kind is not Kind.FLAG or last.text == "#":
        return False
    if (
        len(tokens) > 1
        and len(last.text) > MAX_LETTER_FLAG_LENGTH
        and last.text.isalpha()
        and last.end == len(last.cell.text)
    ):
        # A name that wraps, as "Colesterol de alta | densidad" does.
        return False
    is_joined_to_value = last.cell.text[last.end : last.end + 1].isdecimal()
    return is_joined_to_value or not last.text[0].isalpha() or not is_known_name(join_tokens(tokens).text)


def _can_be_name(tokens: list[Token], line: Line, columns: Columns) -> bool:
    part = join_tokens(tokens)
    if not _NAME_LETTER.search(clean_name(part.text)):
        return False
    role = columns.get_role(part.box)
    # A service code or a row number can stand in a cell before the name.
    is_first = tokens[0].cell is next((cell for cell in line.cells if _NAME_LETTER.search(clean_name(cell.text))), None)
    if is_known_name(part.text, line.page.is_ocr):
        return is_first or role in (Role.NAME, None)
    if tokens[1:2] and tokens[1].kind in RANGE_KINDS and match_whole("range_labels", tokens[0].text) == "label":
        # The range of a card, level with its value.
        return False
    has_words = any(token.kind in (Kind.TEXT, Kind.QUALITATIVE) for token in tokens)
    if is_first and (len(line.cells) == 1 or part.box.left < MAX_FIRST_COLUMN_LEFT * line.page.width):
        # In the name column, even "60 min" names a row.
        return role is Role.NAME or (has_words and role not in RANGE_ROLES)
    return has_words and role in (Role.NAME, None) and not any(token.kind in RANGE_KINDS for token in tokens)


def _merge_close_groups(groups: list[list[Token]]) -> list[list[Token]]:
    """Rejoin a name that a double space or justified text split into cells, and an allergen with its code."""
    merged = groups[:1]
    for group in groups[1:]:
        previous, box = merged[-1], group[0].box
        is_close = box.left - previous[-1].box.right <= MAX_NAME_GAP * box.height
        is_allergen = _ALLERGEN_CODE.fullmatch(_join_group(previous).text) is not None
        is_repetition = fold_text(_join_group(previous).text) == fold_text(_join_group(group).text)
        if is_allergen or (
            not is_repetition
            and is_close
            and (_is_known(previous + group) or not (_is_known(previous) or _is_status(previous, group)))
        ):
            merged[-1] = previous + group
        else:
            merged.append(group)
    return merged


def _is_status(previous: list[Token], group: list[Token]) -> bool:
    """Tell whether one letter, such as "F" for final, stands before a known name."""
    return len(_join_group(previous).text) == 1 and _is_known(group)


def _is_known(tokens: list[Token]) -> bool:
    return is_known_name(_join_group(tokens).text)


def _join_group(tokens: list[Token]) -> Cell:
    return join_cells([join_tokens(group) for group in group_by_cell(tokens)])
