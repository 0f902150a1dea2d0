"""The one-line and the full explanation of a result."""

from dataclasses import dataclass

from plainlab.analysis.interpretation.comparisons import Change, Direction
from plainlab.analysis.interpretation.context import PatientContext
from plainlab.analysis.interpretation.cycle import get_cycle_status
from plainlab.analysis.interpretation.flags import Position, compute_flag
from plainlab.analysis.interpretation.formatting import (
    format_date,
    format_quantity,
    format_range,
    format_result,
    join_sentences,
)
from plainlab.analysis.interpretation.meanings import Caveat
from plainlab.analysis.printed import PrintedRange, PrintedRow
from plainlab.catalog.templates import render_template
from plainlab.catalog.texts import AnalyteText, Audience
from plainlab.enums import CyclePhase, Flag, ReproductiveState, Sex

OLDER_ADULT_AGE_YEARS = 65
MAX_MENSTRUATING_AGE_YEARS = 50


@dataclass(frozen=True, slots=True)
class ExplanationInput:
    row: PrintedRow
    context: PatientContext
    selected_range: PrintedRange | None
    position: Position
    side: Flag | None
    caveat: Caveat | None
    change: Change | None
    # None for an analyte outside the catalog.
    text: AnalyteText | None


def write_short_explanation(facts: ExplanationInput) -> str:
    language = facts.context.language
    has_returned = facts.change is not None and facts.change.is_back_in_range
    is_back_in_range = has_returned and not facts.position.is_near_bound and facts.caveat is None
    cycle_status = get_cycle_status(facts.row.analyte_code, facts.context)
    cycle_sentence = cycle_status and render_template(f"cycle.{cycle_status}", language)
    return join_sentences(
        [
            facts.text.brief if facts.text else None,
            render_template("change.back_in_range" if is_back_in_range else f"position.{facts.position}", language),
            describe_caveat(facts) or cycle_sentence,
            _describe_special_condition(facts),
        ]
    )


def write_full_explanation(facts: ExplanationInput) -> str:
    """Return paragraphs separated by a blank line: the test, this result, its range, its meaning, its factors."""
    paragraphs = [
        facts.text.about if facts.text else render_template("explanation.outside_catalog", facts.context.language),
        join_sentences([describe_result(facts), *describe_change(facts)]),
        join_sentences([*_describe_range(facts), _describe_alternative_range(facts), *describe_cycle(facts)]),
        join_sentences(describe_meaning(facts)),
        facts.text.factors if facts.text else None,
    ]
    return "\n\n".join(filter(None, paragraphs))


def describe_result(facts: ExplanationInput) -> str:
    row, language = facts.row, facts.context.language
    if facts.selected_range:
        range_text = format_range(facts.selected_range, language)
    else:
        range_text = "; ".join(printed_range.text for printed_range in row.ranges)
    key = "word" if facts.position is Position.NO_RANGE and row.value is None else facts.position
    return render_template(f"result.{key}", language, value=format_result(row, language), range=range_text)


def describe_caveat(facts: ExplanationInput) -> str | None:
    return facts.caveat and render_template(f"caveat.{facts.caveat}", facts.context.language)


def _describe_range(facts: ExplanationInput) -> list[str | None]:
    selected_range, language = facts.selected_range, facts.context.language
    if selected_range is None:
        return []
    keys: list[str] = [selected_range.sex] if selected_range.sex else []
    if selected_range.min_age_years is not None or selected_range.max_age_years is not None:
        keys = ["age"]
    elif facts.context.is_child and facts.position.flag in (Flag.LOW, Flag.HIGH):
        keys = ["child"]
    return [*(render_template(f"range.{key}", language) for key in keys), _describe_special_condition(facts)]


def _describe_special_condition(facts: ExplanationInput) -> str | None:
    condition = facts.selected_range.special_condition if facts.selected_range else None
    return condition and render_template("range.special_condition", facts.context.language, condition=condition)


def _describe_alternative_range(facts: ExplanationInput) -> str | None:
    """Name a printed special-case range, such as "on anticoagulants", for a result outside the selected range."""
    if facts.position.flag not in (Flag.LOW, Flag.HIGH):
        return None
    language = facts.context.language
    for printed_range in facts.row.ranges:
        condition = printed_range.special_condition
        if condition and compute_flag(facts.row, printed_range) not in (Flag.LOW, Flag.HIGH, Flag.UNKNOWN):
            range_text = format_range(printed_range, language)
            return render_template("range.alternative", language, condition=condition, range=range_text)
    return None


def describe_cycle(facts: ExplanationInput) -> list[str]:
    selected_range, state = facts.selected_range, facts.context.reproductive_state
    range_status = selected_range and (selected_range.reproductive_state or selected_range.cycle_phase)
    status = range_status or get_cycle_status(facts.row.analyte_code, facts.context)
    # Pregnancy moves most values, not only the hormones of the cycle.
    is_range_doubtful = not facts.position.is_inside_range or facts.caveat is Caveat.PREGNANCY
    if status is None and state is ReproductiveState.PREGNANCY and is_range_doubtful:
        status = state
    if status is None:
        return []
    keys: list[str] = [status]
    if status is CyclePhase.NONE:
        keys.append("log_period")
    elif selected_range:
        keys.append("matching_range" if range_status else "general_range")
    return [render_template(f"cycle.{key}", facts.context.language) for key in keys]


def describe_change(facts: ExplanationInput) -> list[str]:
    change, language = facts.change, facts.context.language
    if change is None or (change.direction is Direction.NOT_COMPARABLE and facts.row.value is None):
        return []
    previous = "" if change.previous_value is None else format_quantity(change.previous_value, facts.row.unit, language)
    previous_date = format_date(change.previous_date, language)
    sentences = [render_template(f"change.{change.direction}", language, previous=previous, date=previous_date)]
    if change.is_phase_different:
        sentences.append(render_template("cycle.different_phases", language))
    return sentences


def describe_meaning(facts: ExplanationInput) -> list[str]:
    text, side = facts.text, facts.side
    if text is None:
        return []
    is_finding = facts.position.flag is not Flag.UNKNOWN and not facts.position.is_inside_range
    needs_doctor = is_finding and facts.caveat is not Caveat.PROTECTION
    closing = [render_template("explanation.ask_doctor", facts.context.language)] if needs_doctor else []
    if side is None:
        return closing
    audiences = _list_audiences(facts.context)
    remarks = [remark.text for remark in text.remarks if remark.flag == side and remark.audience in audiences]
    return [text.low if side is Flag.LOW else text.high, *remarks, *closing]


def _list_audiences(context: PatientContext) -> set[Audience]:
    if context.age_years is None:
        return set()
    if context.is_child:
        return {Audience.CHILD}
    is_woman = context.sex is Sex.FEMALE
    state = context.reproductive_state
    is_pregnant = state is ReproductiveState.PREGNANCY
    is_premenopausal = state is not ReproductiveState.MENOPAUSE and context.age_years < MAX_MENSTRUATING_AGE_YEARS
    membership = {
        Audience.ADULT: True,
        Audience.WOMAN: is_woman,
        Audience.MAN: context.sex is Sex.MALE,
        Audience.CHILDBEARING_AGE: is_woman and (is_premenopausal or is_pregnant),
        Audience.MENSTRUATING_AGE: is_woman and is_premenopausal and not is_pregnant,
        Audience.OLDER_ADULT: context.age_years >= OLDER_ADULT_AGE_YEARS,
    }
    return {audience for audience, is_member in membership.items() if is_member}
