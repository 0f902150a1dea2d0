"""Numbers, dates and lists in the explanation language."""

import re
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from functools import cache, lru_cache

from babel import dates, lists, numbers

from plainlab.analysis.printed import PrintedRange, PrintedRow
from plainlab.catalog.templates import render_template
from plainlab.enums import Language

MAX_LISTED_NAMES = 4
PAIR_LENGTH = 2

_FIRST_WORD = re.compile(r"[^\W\d_]{3,}")
_PROPER_NOUNS = {"Epstein", "Lyme", "Mentzer"}
_COMMA_OUTSIDE_PARENTHESES = re.compile(r", (?![^(]*\))")
_DOUBLE_FULL_STOP = re.compile(r"(?<=\w)\.\.(?!\.)")


def format_number(value: Decimal, language: Language) -> str:
    """Keep the printed decimals. No grouping, since "1.750" reads as two different numbers across languages."""
    return f"{value:f}".replace(".", _get_decimal_symbol(language)).replace("-", "−")


def format_quantity(value: Decimal, unit: str, language: Language) -> str:
    return f"{format_number(value, language)} {unit}".strip()


def format_result(row: PrintedRow, language: Language) -> str:
    if row.value is None:
        is_counted = any(character.isdigit() for character in row.text_value or "")
        return f"{row.text_value} {row.unit if is_counted else ''}".strip()
    comparator = (row.comparator or "").replace("<=", "≤").replace(">=", "≥")
    return comparator + format_quantity(row.value, row.unit, language)


def format_range(printed_range: PrintedRange, language: Language) -> str:
    low, high = printed_range.low, printed_range.high
    if low is not None and high is not None:
        separator = " … " if low < 0 else "–"
        return f"{format_number(low, language)}{separator}{format_number(high, language)}"
    if low is not None:
        return f"{'>' if printed_range.is_low_strict else '≥'}{format_number(low, language)}"
    if high is not None:
        return f"{'<' if printed_range.is_high_strict else '≤'}{format_number(high, language)}"
    return printed_range.expected_text or printed_range.text


@lru_cache(maxsize=1024)
def format_date(day: date, language: Language) -> str:
    return dates.format_date(day, "long", _get_locale(language))


def format_short_date(day: date, language: Language) -> str:
    return dates.format_date(
        day, "medium" if language in (Language.EN, Language.ES) else "dd.MM.y", _get_locale(language)
    )


def format_month(day: date, language: Language) -> str:
    return dates.format_date(day, render_template("month_pattern", language), language)


def format_names(names: Sequence[str], language: Language) -> str:
    """Join `names` with "and", replacing those past MAX_LISTED_NAMES with their count."""
    listed_names = list(names)
    if len(listed_names) > MAX_LISTED_NAMES:
        hidden_count = len(listed_names) - MAX_LISTED_NAMES + 1
        listed_names[MAX_LISTED_NAMES - 1 :] = [render_template("summary.more", language, count=hidden_count)]
    # Commas cannot separate names such as "Neutrophils, %".
    if len(listed_names) > PAIR_LENGTH and any(_COMMA_OUTSIDE_PARENTHESES.search(name) for name in listed_names):
        return "; ".join(listed_names)
    return lists.format_list(listed_names, locale=_get_locale(language))


def render_names(key: str, names: Sequence[str], language: Language, **parameters: str | int) -> str:
    """Fill a template that lists `names`, as {Names} at the start of a sentence or as {names} inside one."""
    inner_names = [lower_name(name, language) for name in names]
    return render_template(
        key,
        language,
        Names=format_names([names[0], *inner_names[1:]], language),
        names=format_names(inner_names, language),
        count=len(names),
        **parameters,
    )


def lower_name(name: str, language: Language) -> str:
    """Lower an ordinary first word, but not an abbreviation such as "TSH" or "HbA1c", a surname or a German noun."""
    word = _FIRST_WORD.match(name)
    if language is Language.DE or word is None or not word[0].istitle() or word[0] in _PROPER_NOUNS:
        return name
    return name[0].lower() + name[1:]


def join_sentences(sentences: Iterable[str | None]) -> str:
    # Some dates and units end in an abbreviation's full stop, which also ends the sentence.
    text = " ".join(filter(None, sentences))
    return _DOUBLE_FULL_STOP.sub(".", text) if ".." in text else text


@cache
def _get_decimal_symbol(language: Language) -> str:
    return numbers.get_decimal_symbol(language)


def _get_locale(language: Language) -> str:
    # The app's English is international: "12 December 2026".
    return "en_GB" if language is Language.EN else language
