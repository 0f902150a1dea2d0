"""The interpretation of one printed row."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property

from plainlab.analysis.interpretation.comparisons import Change, DatedRow, compare_with_previous
from plainlab.analysis.interpretation.context import PatientContext
from plainlab.analysis.interpretation.cycle import CycleStatus, get_cycle_status
from plainlab.analysis.interpretation.explanations import (
    ExplanationInput,
    write_full_explanation,
    write_short_explanation,
)
from plainlab.analysis.interpretation.flags import Position, compute_position
from plainlab.analysis.interpretation.meanings import Caveat, select_caveat, select_side
from plainlab.analysis.interpretation.notices import Notice, select_notice
from plainlab.analysis.interpretation.ranges import select_range
from plainlab.analysis.printed import PrintedRange, PrintedRow
from plainlab.catalog.texts import get_analyte_text
from plainlab.enums import Flag

_RANK_BY_NOTICE = {Notice.CRITICAL: 0, Notice.SOON: 1}
_RANK_BY_FLAG = {Flag.LOW: 2, Flag.HIGH: 2, Flag.DISCUSS: 4, Flag.UNKNOWN: 6, Flag.IN_RANGE: 7}
_SLIGHTLY_OUTSIDE_RANK = 3
_NEAR_BOUND_RANK = 5


@dataclass(frozen=True)
class InterpretedValue:
    row: PrintedRow
    display_name: str
    selected_range: PrintedRange | None
    position: Position
    side: Flag | None
    caveat: Caveat | None
    notice: Notice | None
    change: Change | None
    cycle_status: CycleStatus | None
    facts: ExplanationInput

    # The texts are most of the work, and summaries and trends read neither.
    @cached_property
    def explanation(self) -> str:
        return write_short_explanation(self.facts)

    @cached_property
    def full_explanation(self) -> str:
        return write_full_explanation(self.facts)

    @property
    def flag(self) -> Flag:
        return self.position.flag

    @property
    def rank(self) -> int:
        """The order of importance; 0 is the most important."""
        if self.notice:
            return _RANK_BY_NOTICE[self.notice]
        if self.caveat is Caveat.PROTECTION:
            return _RANK_BY_FLAG[Flag.IN_RANGE]
        # In range, yet low for its purpose: no protective antibodies, or a negative hCG in pregnancy.
        if self.caveat and self.side is Flag.LOW and self.position.is_inside_range:
            return _RANK_BY_FLAG[Flag.DISCUSS]
        if self.position in (Position.SLIGHTLY_BELOW, Position.SLIGHTLY_ABOVE):
            return _SLIGHTLY_OUTSIDE_RANK
        return _NEAR_BOUND_RANK if self.position.is_near_bound else _RANK_BY_FLAG[self.flag]

    @property
    def is_finding(self) -> bool:
        """Whether the result stands out by itself, which a result near a bound does not."""
        return self.rank < _NEAR_BOUND_RANK


def interpret_value(row: PrintedRow, context: PatientContext, previous: DatedRow | None = None) -> InterpretedValue:
    selected_range = select_range(row.ranges, context)
    position = compute_position(row, selected_range)
    change = compare_with_previous(row, position, context, previous) if previous else None
    text = get_analyte_text(row.analyte_code, context.language)
    side = select_side(row, selected_range, position)
    caveat = select_caveat(row, selected_range, side, context)
    facts = ExplanationInput(row, context, selected_range, position, side, caveat, change, text)
    return InterpretedValue(
        row=row,
        display_name=text.name if text else row.printed_name,
        selected_range=selected_range,
        position=position,
        side=side,
        caveat=caveat,
        notice=select_notice(row, selected_range, position, context),
        change=change,
        cycle_status=get_cycle_status(row.analyte_code, context),
        facts=facts,
    )


def rank_values(values: Iterable[InterpretedValue]) -> list[InterpretedValue]:
    """Sort by importance, keeping one value per analyte, since a test can be printed in two units."""
    first_by_code: dict[str, InterpretedValue] = {}
    # Of two such rows, one often carries no range; the other one says more.
    for value in sorted(values, key=lambda value: (value.flag is Flag.UNKNOWN and not value.notice, value.rank)):
        first_by_code.setdefault(value.row.analyte_code, value)
    return sorted(first_by_code.values(), key=lambda value: value.rank)
