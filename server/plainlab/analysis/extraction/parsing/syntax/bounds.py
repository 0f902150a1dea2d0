"""Range expressions: "3,5 - 5,1", "<5", "up to 34", "240 or more"."""

import re
from dataclasses import dataclass

from plainlab.analysis.extraction.parsing.syntax.numbers import NUMBER
from plainlab.analysis.extraction.parsing.syntax.text import WORD_END, WORD_START, fold_text
from plainlab.analysis.extraction.parsing.vocabulary import build_pattern, find_category
from plainlab.enums import Comparator

_COMPARATORS = {
    "less": Comparator.LESS,
    "at_most": Comparator.LESS_OR_EQUAL,
    "or_less": Comparator.LESS_OR_EQUAL,
    "greater": Comparator.GREATER,
    "at_least": Comparator.GREATER_OR_EQUAL,
    "or_more": Comparator.GREATER_OR_EQUAL,
}
_SIGNED = rf"(?:(?<![\w)])[-+])?{NUMBER}"
LESS_SIGN = r"(?:=\s?<|<\s?(?:(?:or|o|/)\s?)?=|[<≤⩽≦])"
GREATER_SIGN = r"(?:=\s?>|>\s?(?:(?:or|o|/)\s?)?=|[>≥⩾≧])"
LIMIT_WORD = build_pattern("limits", "less", "at_most", "greater", "at_least")
_DASH = rf"(?:--?|\.{{2,3}}|[…~÷]|(?<=\s){build_pattern('connectors', 'to')}{WORD_END})"
_NUMBER_START = r"(?<![\w^])(?<!\d[.,])"

_INTERVAL = (
    rf"(?:{WORD_START}{build_pattern('connectors', 'from')}\s+|(?P<low_sign>{GREATER_SIGN})\s*)?"
    rf"{_NUMBER_START}(?P<low>{_SIGNED})(?P<ratio>:1)?\s*%?\s*{_DASH}\s*(?P<high_sign>{LESS_SIGN})?\s*(?P<high>[-+]?{NUMBER})"
    r"(?(ratio):1)"
)
# The Russian "с" (from) folds to the same letter as the "c" of an instrument's model, "c8000" or "c 501".
_NOT_SINGLE_LETTER = r"(?![^\W\d][\s\d])"
_LIMIT = (
    rf"(?P<sign>{LESS_SIGN}|{GREATER_SIGN}|{WORD_START}{_NOT_SINGLE_LETTER}{LIMIT_WORD}[.:]?)\s*(?P<limit>{_SIGNED})"
    # In "выше 3,4 - 20,5" the word is a flag before an interval.
    r"(?! ?- ?\d+(?:[.,]\d+)?(?:$|[)\]]))"
)
_SUFFIXED_LIMIT = (
    rf"{_NUMBER_START}(?P<suffixed>{NUMBER})\s*"
    rf"(?P<suffix>{build_pattern('limits', 'or_less', 'or_more')}{WORD_END}|-\s*(?=[)\]]))"
)
BOUNDS_PATTERN = re.compile(f"{_INTERVAL}|{_LIMIT}|{_SUFFIXED_LIMIT}")


@dataclass(frozen=True, slots=True)
class Bounds:
    """A range expression. Its numbers stay text until the row's separator convention is known."""

    start: int
    end: int
    low: str | None = None
    high: str | None = None
    is_low_strict: bool = False
    is_high_strict: bool = False

    @property
    def comparator(self) -> Comparator | None:
        """The comparator of a one-sided expression."""
        if self.low is None:
            return Comparator.LESS if self.is_high_strict else Comparator.LESS_OR_EQUAL
        if self.high is None:
            return Comparator.GREATER if self.is_low_strict else Comparator.GREATER_OR_EQUAL
        return None


def find_bounds(text: str) -> list[Bounds]:
    return [build_bounds(match) for match in BOUNDS_PATTERN.finditer(fold_text(text))]


def build_bounds(match: re.Match[str]) -> Bounds:
    """Convert a match of BOUNDS_PATTERN."""
    if match["low"]:
        return Bounds(*match.span(), match["low"], match["high"], match["low_sign"] == ">", match["high_sign"] == "<")
    comparator = parse_comparator(match["sign"] or match["suffix"])
    number = match["limit"] or match["suffixed"]
    if comparator in (Comparator.LESS, Comparator.LESS_OR_EQUAL):
        return Bounds(*match.span(), high=number, is_high_strict=comparator is Comparator.LESS)
    return Bounds(*match.span(), low=number, is_low_strict=comparator is Comparator.GREATER)


def parse_comparator(text: str) -> Comparator:
    if text in ("<", ">"):
        return Comparator(text)
    if re.fullmatch(LESS_SIGN, text):
        return Comparator.LESS_OR_EQUAL
    # What remains without a limit word is "≥" in some spelling, or the open end of "(45 - )".
    return _COMPARATORS.get(find_category("limits", text) or "", Comparator.GREATER_OR_EQUAL)
