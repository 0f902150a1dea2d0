"""Settles whether "03/04/2025" is in March or in April."""

import re
from collections.abc import Sequence

from plainlab.analysis.extraction.parsing.metadata.report_dates import MAX_TURNAROUND, DateOrder, LabelledDate
from plainlab.analysis.extraction.parsing.vocabulary import find_terms
from plainlab.enums import Language

_EVENT_LABELS = ("collection", "receipt", "order", "report")
_US_ADDRESS = re.compile(r"[a-zA-Z], [A-Z]{2},? \d{5}\b(?!\d)|\(\d{3}\) ?\d{3}-\d{4}|\b\d{3}-\d{3}-\d{4}\b")


def detect_date_order(dates: Sequence[LabelledDate], language: Language, texts: Sequence[str]) -> DateOrder:
    """Try the report's unambiguous dates, its language, the closeness of its dates and its country, in that order."""
    orders = {d.printed.month_first is None for d in dates if None in (d.printed.day_first, d.printed.month_first)}
    if len(orders) == 1:
        return DateOrder(orders.pop(), is_certain=True)
    if language is not Language.EN:
        return DateOrder(is_day_first=True, is_certain=True)
    orders = {is_day_first for is_day_first in (True, False) if _are_events_close(dates, is_day_first)}
    if len(orders) != 1:
        orders = {term.category == "day_first" for text in texts for term in find_terms("date_order", text)}
        orders |= {False for text in texts if _US_ADDRESS.search(text)}
    return DateOrder(is_day_first=orders != {False}, is_certain=len(orders) == 1)


def _are_events_close(dates: Sequence[LabelledDate], is_day_first: bool) -> bool:
    readings = [labelled.printed.resolve(is_day_first) for labelled in dates if labelled.label in _EVENT_LABELS]
    return bool(readings) and max(readings) - min(readings) <= MAX_TURNAROUND
