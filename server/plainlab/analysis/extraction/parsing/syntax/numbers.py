"""Printed numbers in any separator convention."""

import re
from collections import Counter
from collections.abc import Iterable
from decimal import Decimal

_GROUPED = r"[1-9]\d{0,2}(?:,\d{2})*(?:[.,'’]\d{3})+(?:[.,]\d+)?"
# "141 143" is more often two numbers than one, so three leading digits need a round group after them.
_SPACED = r"(?:[1-9]\d?(?: \d{3})+|[1-9]\d\d(?: \d00)+)(?:[.,]\d+)?"
_PLAIN = r"\d+(?:(?:,| ?\.)\d+)?|(?<![\w.,])\.\d+"
NUMBER = rf"(?:{_GROUPED}|{_SPACED}|{_PLAIN})(?![.,]?\d)"

_SIMPLE = re.compile(r"\d+(?:[.,]\d\d?)?")
_AMBIGUOUS = re.compile(r"[-+]?[1-9]\d{0,2}([.,])\d{3}")
_IDENTIFIER = re.compile(r"\d{8,}|0\d{3,}")
_CERTAIN_DECIMAL = re.compile(r"(?<![\w.,])(?:\d+([.,])\d{1,2}|0([.,])\d+)(?![.,]?\d)")


def parse_number(text: str, decimal_separator: str) -> Decimal:
    """Parse a match of NUMBER with an optional sign. `decimal_separator` decides only forms such as "1,250"."""
    if _SIMPLE.fullmatch(text):
        return Decimal(text.replace(",", "."))
    compact = re.sub(r"[ '’]", "", text)
    separators = re.findall(r"[.,]", compact)
    if not separators:
        return Decimal(compact)
    is_repeated = separators.count(separators[-1]) > 1
    if is_repeated or (is_ambiguous(text) and separators[-1] != decimal_separator):
        return Decimal(re.sub(r"[.,]", "", compact))
    integer_part, _, fraction = compact.rpartition(separators[-1])
    return Decimal(f"{re.sub(r'[.,]', '', integer_part)}.{fraction}")


def is_ambiguous(text: str) -> bool:
    """Tell whether the separator in `text` can mark either decimals or thousands."""
    return _AMBIGUOUS.fullmatch(text) is not None


def is_identifier(text: str) -> bool:
    """Tell whether `text` is an order number or a phone number, which no result resembles."""
    return _IDENTIFIER.fullmatch(text) is not None


def detect_decimal_separator(texts: Iterable[str], default: str) -> str:
    """Return the separator that most of the unambiguous decimals in `texts` use."""
    counts = Counter(match[1] or match[2] for text in texts for match in _CERTAIN_DECIMAL.finditer(text))
    return counts.most_common(1)[0][0] if counts else default


def swap_separator(decimal_separator: str) -> str:
    return "," if decimal_separator == "." else "."


def count_decimals(number: Decimal) -> int:
    return max(0, -int(number.as_tuple().exponent))
