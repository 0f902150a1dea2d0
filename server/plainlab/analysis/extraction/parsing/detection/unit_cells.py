"""Chooses the unit among the tokens that share a line with a value."""

import re

from plainlab.analysis.extraction.parsing.layout.columns import RANGE_ROLES, Columns, Role
from plainlab.analysis.extraction.parsing.layout.lines import Token, join_tokens
from plainlab.analysis.extraction.parsing.syntax.names import is_condition
from plainlab.analysis.extraction.parsing.syntax.text import count_words
from plainlab.analysis.extraction.parsing.syntax.tokens import RANGE_KINDS, Kind
from plainlab.analysis.extraction.parsing.vocabulary import find_terms
from plainlab.catalog.unit_repair import repair_unit

MAX_UNIT_WORD_COUNT = 4
_FRACTION = re.compile(r"(?!n/a$)\S*(?: \S+)?/ ?\S{1,10}", re.IGNORECASE)
_FOOTNOTE_LETTER = re.compile(r"(?:^|\s)\([^\W\d]\)?$")
_LONG_NUMBER = re.compile(r"\d{4}")
_PLACEHOLDER = re.compile(r"[^\w%‰]+")


def select_unit(tokens: list[Token], value: Token, columns: Columns, is_ocr: bool) -> list[Token]:
    """Prefer a unit that is no footnote mark such as "(k)", stands outside the range and is nearest after the value."""

    def rank(token: Token) -> tuple[bool, bool, bool]:
        role = columns.get_role(token.box)
        is_mark = _FOOTNOTE_LETTER.search(token.cell.text[: token.end + 1]) is not None
        # "S" in a cell of its own is serum more often than seconds.
        is_mark = is_mark or (token.is_whole_cell and len(token.text) == 1 and token.text.isupper())
        return is_mark, role in RANGE_ROLES or follows_range(token, tokens), token.box.left < value.box.left

    candidates = [token for token in tokens if token.kind in (Kind.UNIT, Kind.TEXT, Kind.NUMBER, Kind.FLAG)]
    for token in sorted(candidates, key=rank):
        role = columns.get_role(token.box) or (columns.get_role(token.cell.box) if token.start == 0 else None)
        if role is Role.OTHER or (token.start == 0 and is_condition(token.text)):
            continue
        if _is_test_abbreviation(token, value, columns) or _ends_axis(token, tokens, columns):
            continue
        rest = [other for other in tokens if other.cell is token.cell and other.start >= token.start]
        if (token.start == 0 or _is_right_after(token, value)) and _is_whole_unit(rest, role, is_ocr):
            return rest
        if value.kind is Kind.QUALITATIVE and role is not Role.UNIT and rest[1:2] and rest[1].kind is Kind.TEXT:
            # Beside a worded result, "Titre" in "Titre cut-off 1/16" opens a remark.
            continue
        if token.kind is Kind.UNIT or _is_damaged_unit(token, [value, *tokens], is_ocr):
            return [token]
    return []


def follows_range(token: Token, tokens: list[Token]) -> bool:
    return any(other.cell is token.cell and other.kind in RANGE_KINDS and other.start < token.start for other in tokens)


def _ends_axis(token: Token, tokens: list[Token], columns: Columns) -> bool:
    """Tell whether `token` follows another number outside the table, as on the axis of a chart beside it."""
    is_outside = columns.has_role(Role.RESULT) and columns.get_role(token.box) is None
    return is_outside and any(other.kind is Kind.NUMBER and _is_right_after(token, other) for other in tokens)


def _is_test_abbreviation(token: Token, value: Token, columns: Columns) -> bool:
    """Tell whether `token` is a code outside the unit column: "PG" left of `value`, or "S" for serum."""
    is_outside = columns.has_role(Role.UNIT) and columns.get_role(token.box) is None
    is_code = token.box.right < value.box.left or (len(token.text) == 1 and token.cell is not value.cell)
    return is_outside and token.text.isalpha() and token.text.isupper() and is_code


def _is_whole_unit(tokens: list[Token], role: Role | None, is_ocr: bool) -> bool:
    """Tell whether the rest of a cell is a unit, also one that the catalog lacks or that OCR damaged."""
    text = join_tokens(tokens).text
    is_unit_phrase = role is Role.UNIT and tokens[0].kind is Kind.UNIT and tokens[0].start == 0 and text.islower()
    if (len(text.split()) > MAX_UNIT_WORD_COUNT and not is_unit_phrase) or _PLACEHOLDER.fullmatch(text):
        return False
    if any(token.kind not in (Kind.UNIT, Kind.TEXT, Kind.NUMBER) for token in tokens):
        # OCR reads an exponent or a slash as a mark: "X 10* / uL".
        has_range = any(token.kind in RANGE_KINDS for token in tokens)
        is_marked_unit = ("/" in text and tokens[0].kind is not Kind.FLAG) or text.islower()
        return is_ocr and role is Role.UNIT and is_marked_unit and not has_range
    if role is Role.UNIT:
        return not find_terms("qualitative", text) and not is_condition(text)
    starts_like_unit = count_words(text) > 0 and tokens[0].kind is not Kind.NUMBER
    # OCR reads "g/dl" as "9/41".
    if role not in (None, Role.RESULT) or not (starts_like_unit or (is_ocr and not _LONG_NUMBER.search(text))):
        return False
    return _FRACTION.fullmatch(text) is not None or (is_ocr and repair_unit(text, None) is not None)


def _is_damaged_unit(token: Token, tokens: list[Token], is_ocr: bool) -> bool:
    """Tell whether `token` is one unknown word right after the value, which is `tokens[0]`, or after a range."""
    if token.kind is not Kind.TEXT or " " in token.text or not ("/" in token.text or is_ocr) or token.text[-1] == ":":
        return False
    if _PLACEHOLDER.fullmatch(token.text) or _LONG_NUMBER.search(token.text):
        return False
    return any(_is_right_after(token, other) for other in tokens if other is tokens[0] or other.kind in RANGE_KINDS)


def _is_right_after(token: Token, other: Token) -> bool:
    return other.cell is token.cell and 0 <= token.start - other.end <= 1
