"""Selection of the printed range that applies to a patient."""

from collections.abc import Sequence

from plainlab.analysis.interpretation.context import PatientContext
from plainlab.analysis.printed import PrintedRange

MAX_CHILD_RANGE_AGE = 19


def select_range(ranges: Sequence[PrintedRange], context: PatientContext) -> PrintedRange | None:
    """Return the most specific range that applies, or None if there is none or equally specific ones differ."""
    candidates = [printed_range for printed_range in ranges if _is_applicable(printed_range, context)]
    if len(ranges) > 1:
        # Alone, a special-case range is the lab's range for this result, and the explanation names the case.
        candidates = [candidate for candidate in candidates if candidate.special_condition is None]
    if not candidates:
        return None
    highest_specificity = max(_get_specificity(candidate) for candidate in candidates)
    best_ranges = [candidate for candidate in candidates if _get_specificity(candidate) == highest_specificity]
    distinct_limits = {(candidate.low, candidate.high, candidate.expected_text) for candidate in best_ranges}
    return best_ranges[0] if len(distinct_limits) == 1 else None


def _is_applicable(printed_range: PrintedRange, context: PatientContext) -> bool:
    return (
        not printed_range.is_abnormal_tier
        and printed_range.sex in (None, context.sex)
        and printed_range.reproductive_state in (None, context.reproductive_state)
        and _is_phase_applicable(printed_range, context)
        and _is_age_applicable(printed_range, context.age_years)
    )


def _is_phase_applicable(printed_range: PrintedRange, context: PatientContext) -> bool:
    if printed_range.cycle_phase is None:
        return True
    return context.reproductive_state is None and printed_range.cycle_phase == context.cycle_phase


def _is_age_applicable(printed_range: PrintedRange, age_years: float | None) -> bool:
    min_age, max_age = printed_range.min_age_years, printed_range.max_age_years
    if age_years is None:
        return min_age is None and max_age is None
    return (min_age is None or age_years >= min_age) and (max_age is None or age_years < max_age)


def _get_specificity(printed_range: PrintedRange) -> tuple[bool, bool, int]:
    has_age = printed_range.min_age_years is not None or printed_range.max_age_years is not None
    # A child's range is often printed without a sex, beside adult ranges printed without an age.
    is_for_children = printed_range.max_age_years is not None and printed_range.max_age_years <= MAX_CHILD_RANGE_AGE
    return (
        printed_range.reproductive_state is not None or printed_range.cycle_phase is not None,
        is_for_children,
        has_age + (printed_range.sex is not None),
    )
