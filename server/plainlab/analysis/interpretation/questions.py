"""Questions for a doctor, built from a person's own results."""

from collections import defaultdict
from collections.abc import Sequence

from plainlab.analysis.interpretation.comparisons import Direction
from plainlab.analysis.interpretation.formatting import format_month, format_number, format_result, render_names
from plainlab.analysis.interpretation.meanings import Caveat
from plainlab.analysis.interpretation.values import InterpretedValue, rank_values
from plainlab.catalog.analytes import get_analyte
from plainlab.catalog.templates import render_template
from plainlab.enums import Flag, Language

MAX_QUESTION_COUNT = 5

_DIRECTION_AWAY_FROM_RANGE = {Flag.LOW: Direction.FELL, Flag.HIGH: Direction.ROSE}


def write_questions(values: Sequence[InterpretedValue], language: Language) -> list[str]:
    """Return one question per group of related findings, the most important first, then follow-up questions."""
    ranked_values = rank_values(values)
    groups = _group_findings([value for value in ranked_values if value.is_finding])
    questions = [_write_group_question(group, language) for group in groups]
    if groups:
        questions.append(render_names("question.retest", [group[0].display_name for group in groups], language))
    if unchecked_names := [value.display_name for value in ranked_values if _is_unchecked_number(value)]:
        questions.append(render_names("question.unknown", unchecked_names, language))
    if ranked_values and not groups:
        questions.append(render_template("question.routine", language))
    return questions[:MAX_QUESTION_COUNT]


def _is_unchecked_number(value: InterpretedValue) -> bool:
    return value.flag is Flag.UNKNOWN and value.row.value is not None and not value.is_finding and not value.caveat


def _group_findings(findings: Sequence[InterpretedValue]) -> list[list[InterpretedValue]]:
    groups = defaultdict(list)
    for finding in findings:
        analyte = get_analyte(finding.row.analyte_code)
        groups[analyte.group if analyte else finding.row.analyte_code].append(finding)
    return list(groups.values())


def _write_group_question(group: Sequence[InterpretedValue], language: Language) -> str:
    if len(group) == 1:
        return _write_value_question(group[0], language)
    findings = [
        render_template(
            f"finding.{_get_flag_key(value)}",
            language,
            name=value.display_name,
            value=format_result(value.row, language),
        )
        for value in group
    ]
    return render_names("question.group", findings, language)


def _write_value_question(value: InterpretedValue, language: Language) -> str:
    parameters = {"name": value.display_name, "value": format_result(value.row, language)}
    change, key = value.change, _get_flag_key(value)
    if value.notice:
        key = "urgent"
    elif value.caveat is Caveat.PREGNANCY:
        key = "pregnancy"
    elif change and value.flag in _DIRECTION_AWAY_FROM_RANGE and not change.is_phase_different:
        if change.direction is _DIRECTION_AWAY_FROM_RANGE[value.flag] and change.previous_value is not None:
            key = change.direction
            parameters["previous"] = format_number(change.previous_value, language)
            parameters["month"] = format_month(change.previous_date, language)
        elif change.previous_flag is value.flag:
            key = f"still_{value.flag}"
    return render_template(f"question.{key}", language, **parameters)


def _get_flag_key(value: InterpretedValue) -> str:
    return value.flag if value.flag in (Flag.LOW, Flag.HIGH) else Flag.DISCUSS
