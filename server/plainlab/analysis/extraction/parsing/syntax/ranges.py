"""Parses reference text into ranges with their conditions."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import lru_cache

from plainlab.analysis.extraction.parsing.syntax.bounds import Bounds, find_bounds
from plainlab.analysis.extraction.parsing.syntax.conditions import Condition, parse_condition
from plainlab.analysis.extraction.parsing.syntax.text import TEXT_CACHE_SIZE, fold_text
from plainlab.analysis.extraction.parsing.syntax.tokens import Kind, Span, scan_text
from plainlab.enums import Sex

_SEPARATOR = re.compile(r"[;|]|^\W*,\s|(?<=\))[,\s]")
_LABEL_EDGES = " :;,.-–—=[]()*/|"
_SPANISH_INITIALS = {"H": Sex.MALE, "V": Sex.MALE, "M": Sex.FEMALE}


@dataclass(frozen=True, slots=True)
class LabelledRange:
    text: str
    bounds: Bounds
    unit: str
    label: str
    condition: Condition


def parse_ranges(lines: Sequence[str]) -> list[LabelledRange]:
    """Return every range of `lines`. A line without a range, such as "Adults:", labels the lines after it."""
    ranges: list[LabelledRange] = []
    context = Condition()
    pending_label = ""
    for line in lines:
        line_ranges = list(split_ranges(line))
        if not line_ranges:
            context = _merge_heading(context, parse_condition(line))
            pending_label = line
            continue
        if not line_ranges[0].label and pending_label and not parse_condition(pending_label).has_age_group:
            line_ranges[0] = replace(line_ranges[0], label=pending_label, condition=parse_condition(pending_label))
        pending_label = ""
        for labelled in line_ranges:
            condition = _inherit(labelled.condition, context)
            ranges.append(labelled if condition is labelled.condition else replace(labelled, condition=condition))
            if labelled.condition.sex and (labelled.condition.has_age or context.sex):
                context = replace(context, sex=labelled.condition.sex)
    return _resolve_spanish_initials(ranges)


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def split_ranges(line: str) -> tuple[LabelledRange, ...]:
    """Return the ranges of one line. Labels precede their ranges unless the line opens with a range."""
    spans = scan_text(line)
    expressions = []
    for span, following in zip(spans, [*spans[1:], None], strict=False):
        unit = following if following and _is_range_unit(following, line) else None
        unit_text = line[unit.start : unit.end] if unit else ""
        if span.bounds:
            expressions.append((span.bounds, unit_text, (unit or span).end))
        elif span.kind is Kind.NUMBER and unit and (bounds := _find_limit_after_unit(span, unit, line)):
            expressions.append((bounds, unit_text, bounds.end))
    if not expressions:
        return ()
    are_labels_after = not re.search(r"\w", fold_text(line[: expressions[0][0].start]))
    ranges = []
    start = 0
    for index, (bounds, unit_text, end) in enumerate(expressions):
        label_end = len(line)
        if index + 1 < len(expressions):
            label_end = end + _find_label_end(line[end : expressions[index + 1][0].start], are_labels_after)
        label = f"{line[start : bounds.start]} {line[end:label_end]}".strip(_LABEL_EDGES)
        text = line[start:label_end].strip(" ;,-–")
        # One letter after the only range is a speck of OCR or a footnote mark, not a sex.
        is_mark = len(expressions) == 1 and are_labels_after and len(label) == 1 and label.islower()
        label = label if re.search(r"\w", fold_text(label)) and not is_mark else ""
        ranges.append(LabelledRange(text, bounds, unit_text.strip("()[] "), label, parse_condition(f"{label}:")))
        start = label_end
    return tuple(ranges)


def _find_limit_after_unit(number: Span, unit: Span, line: str) -> Bounds | None:
    """Read "0.01 K/uL or below" as "0.01 or below"."""
    masked = line[: unit.start].ljust(unit.end) + line[unit.end :]
    return next((bounds for bounds in find_bounds(masked) if bounds.start == number.start and bounds.comparator), None)


def _resolve_spanish_initials(ranges: list[LabelledRange]) -> list[LabelledRange]:
    """Beside "H" (hombre) or "V" (varón), "M" is "mujer" and not "male"."""
    initials = [re.split(r"[ /]", labelled.label)[-1].replace("М", "M") for labelled in ranges]
    if "H" not in initials and "V" not in initials:
        return ranges
    return [
        replace(labelled, condition=Condition(sex=_SPANISH_INITIALS[initial], is_recognised=True))
        if initial in _SPANISH_INITIALS
        else labelled
        for labelled, initial in zip(ranges, initials, strict=True)
    ]


def _is_range_unit(span: Span, line: str) -> bool:
    """After a range, "h" or "(2 hr" starts a label more often than it is a unit."""
    text = line[span.start : span.end]
    return span.kind is Kind.UNIT and (len(text) > 1 or text in "%‰s") and text.count("(") == text.count(")")


def _find_label_end(gap: str, are_labels_after: bool) -> int:
    """Return how much of the text between two ranges belongs to the first."""
    if separator := _SEPARATOR.search(gap):
        return separator.start()
    return len(gap) if are_labels_after and not gap.rstrip().endswith(":") else 0


def _merge_heading(context: Condition, heading: Condition) -> Condition:
    if heading.has_age:
        sex = heading.sex or (None if heading.has_age_group else context.sex)
        return replace(heading, sex=sex, cycle_phase=None)
    if heading.sex:
        is_adult_context = context.max_age_years is None
        return replace(context if is_adult_context else Condition(), sex=heading.sex, reproductive_state=None)
    return replace(context, reproductive_state=heading.reproductive_state or context.reproductive_state)


def _inherit(condition: Condition, context: Condition) -> Condition:
    if not context.depends_on_patient:
        return condition
    if condition.cycle_phase or condition.reproductive_state or condition.has_age_group:
        return condition
    if not condition.has_age and not (condition.sex and context.max_age_years):
        condition = replace(condition, min_age_years=context.min_age_years, max_age_years=context.max_age_years)
    if condition.sex:
        return condition
    return replace(condition, sex=context.sex, reproductive_state=context.reproductive_state)
