"""Turns a row's printed value and ranges into numbers in one unit."""

import math
import re
from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal

from plainlab.analysis.extraction.parsing.syntax.numbers import is_ambiguous, parse_number, swap_separator
from plainlab.analysis.extraction.parsing.syntax.ranges import LabelledRange
from plainlab.analysis.printed import PrintedRange
from plainlab.catalog.conversion import convert_value, is_plausible
from plainlab.catalog.units import COUNT_PER_VOLUME, parse_unit

# The other reading of "1,250" differs by three orders of magnitude; it must be closer by this many to win.
MIN_MAGNITUDE_GAIN = 1.5
MAX_YOUTH_AGE = 21


def read_value(text: str, ranges: Sequence[LabelledRange], unit: str, analyte_code: str, separator: str) -> Decimal:
    """Parse the value. For a form such as "1,250", plausibility and then the range overrule the report's separator."""
    usual, other = parse_number(text, separator), parse_number(text, swap_separator(separator))
    if usual == other:
        return usual
    is_usual_plausible, is_other_plausible = (is_plausible(number, unit, analyte_code) for number in (usual, other))
    if is_usual_plausible != is_other_plausible:
        return usual if is_usual_plausible else other
    bounds = [parse_number(bound, separator) for bound in _list_bound_texts(ranges) if not is_ambiguous(bound)]
    return other if _is_much_closer([other], [usual], bounds) else usual


def read_ranges(
    ranges: Sequence[LabelledRange], value: Decimal | None, unit: str, analyte_code: str, separator: str
) -> list[PrintedRange]:
    """Return the ranges in the value's unit. Of a range printed in two units, the value's own unit is kept."""
    same_unit_ranges = [r for r in ranges if not r.unit or not unit or parse_unit(r.unit) == parse_unit(unit)]
    printed_ranges = []
    for labelled in same_unit_ranges or ranges:
        low, high = _read_bounds(labelled, value, separator, is_same_unit=bool(same_unit_ranges))
        if not same_unit_ranges:
            low, high = (_convert_bound(bound, labelled.unit, unit, analyte_code) for bound in (low, high))
        if low is not None or high is not None:
            printed_ranges.append(_build_range(labelled, low, high, is_alone=len(ranges) == 1))
    return _trim_age_overlaps(_keep_first_general_range(printed_ranges)) if len(ranges) > 1 else printed_ranges


def _read_bounds(
    labelled: LabelledRange, value: Decimal | None, separator: str, is_same_unit: bool
) -> tuple[Decimal | None, Decimal | None]:
    texts = _list_bound_texts([labelled])
    ambiguous_texts = [text for text in texts if is_ambiguous(text)]
    # In "0,550 - 4,780" the first bound shows the separator of the second.
    decimal_marks = [mark for text in texts if not is_ambiguous(text) for mark in re.findall(r"[.,](?=\d+$)", text)]
    anchors = [value] if value and is_same_unit else []
    if decimal_marks and any(len(text) < len("1.000.000") for text in texts if text not in ambiguous_texts):
        separator = decimal_marks[0]
    elif ambiguous_texts:
        anchors += [parse_number(text, separator) for text in texts if text not in ambiguous_texts]
        usual = [parse_number(text, separator) for text in ambiguous_texts]
        other = [parse_number(text, swap_separator(separator)) for text in ambiguous_texts]
        separator = swap_separator(separator) if _is_much_closer(other, usual, anchors) else separator
    low, high = labelled.bounds.low, labelled.bounds.high
    return parse_number(low, separator) if low else None, parse_number(high, separator) if high else None


def _list_bound_texts(ranges: Sequence[LabelledRange]) -> list[str]:
    return [text for labelled in ranges for text in (labelled.bounds.low, labelled.bounds.high) if text]


def _is_much_closer(numbers: list[Decimal], rivals: list[Decimal], anchors: list[Decimal]) -> bool:
    def measure_distance(candidates: list[Decimal]) -> float:
        ratios = (abs(candidate / anchor) for candidate in candidates for anchor in anchors if anchor)
        return min((abs(math.log10(ratio)) for ratio in ratios), default=0)

    return measure_distance(numbers) + MIN_MAGNITUDE_GAIN < measure_distance(rivals)


def _convert_bound(bound: Decimal | None, from_unit: str, to_unit: str, analyte_code: str) -> Decimal | None:
    if bound is None:
        return None
    source, target = parse_unit(from_unit), parse_unit(to_unit)
    if source and target and (source.dimension, target.dimension) == ("count", COUNT_PER_VOLUME):
        # "1.5 - 4.5 lakhs" leaves out the volume, which is a microlitre wherever counts are written so.
        source = parse_unit(f"{from_unit}/µL")
    if source and target and source.dimension == target.dimension:
        return Decimal(f"{(bound * source.scale / target.scale).normalize():f}")
    is_comparable = source is not None and target is not None
    return convert_value(bound, from_unit, to_unit, analyte_code) if is_comparable else bound


def _build_range(labelled: LabelledRange, low: Decimal | None, high: Decimal | None, is_alone: bool) -> PrintedRange:
    condition = labelled.condition
    is_unknown = bool(labelled.label) and not condition.is_recognised and not is_alone
    return PrintedRange(
        text=labelled.text,
        low=low,
        high=high,
        is_low_strict=labelled.bounds.is_low_strict,
        is_high_strict=labelled.bounds.is_high_strict,
        sex=condition.sex,
        min_age_years=condition.min_age_years,
        max_age_years=condition.max_age_years,
        cycle_phase=condition.cycle_phase,
        reproductive_state=condition.reproductive_state,
        is_abnormal_tier=condition.is_abnormal_tier,
        special_condition=labelled.label if condition.is_special or is_unknown else None,
    )


def _keep_first_general_range(ranges: list[PrintedRange]) -> list[PrintedRange]:
    """Of ranges with the same conditions, the first is the lab's; the later ones quote guidelines."""
    seen_conditions = set()
    kept = []
    for printed in ranges:
        conditions = replace(printed, text="", low=None, high=None, is_low_strict=False, is_high_strict=False)
        is_selectable = not (printed.is_abnormal_tier or printed.special_condition or printed.reproductive_state)
        is_repeated = is_selectable and conditions in seen_conditions
        kept.append(replace(printed, special_condition=printed.text) if is_repeated else printed)
        seen_conditions.add(conditions)
    return kept


def _trim_age_overlaps(ranges: list[PrintedRange]) -> list[PrintedRange]:
    return [_trim_ages(printed, [other for other in ranges if other.sex == printed.sex]) for printed in ranges]


def _trim_ages(printed: PrintedRange, others: list[PrintedRange]) -> PrintedRange:
    """In "18-60" and "60-90 years", 60 belongs to the second band. Beside "11-20 years", "Adults" starts at 21."""
    min_age, max_age = printed.min_age_years, printed.max_age_years
    for other in others:
        other_min, other_max = other.min_age_years or 0, other.max_age_years
        if max_age and (min_age or 0) < other_min < max_age <= other_min + 1:
            max_age = other_min
        if min_age and not max_age and other_max and other_min < min_age < other_max - 1 <= MAX_YOUTH_AGE:
            min_age = other_max
    return replace(printed, min_age_years=min_age, max_age_years=max_age)
