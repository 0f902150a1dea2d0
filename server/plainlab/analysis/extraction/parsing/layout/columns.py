"""The columns of a table: from its header, and from where its rows put their values."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto
from functools import cached_property
from statistics import median

from plainlab.analysis.extraction.page import Box
from plainlab.analysis.extraction.parsing.layout.cells import Cell, measure_overlap, merge_boxes

MIN_ALIGNED_SHARE = 0.6
MIN_ALIGNED_COUNT = 2


class Role(StrEnum):
    NAME = auto()
    RESULT = auto()
    UNIT = auto()
    RANGE = auto()
    # One bound of the range.
    LOW = auto()
    HIGH = auto()
    FLAG = auto()
    PREVIOUS = auto()
    OTHER = auto()


RANGE_ROLES = (Role.RANGE, Role.LOW, Role.HIGH)


@dataclass(frozen=True, slots=True)
class Column:
    role: Role
    box: Box
    # The patients or the tier that a range column is for, such as "Women" or "Borderline".
    label: str = ""
    # The unit that the heading of a result column gives.
    unit: Cell | None = None


@dataclass(frozen=True)
class Columns:
    printed: tuple[Column, ...] = ()
    # These override `printed`, because a heading is often aligned differently from its cells.
    inferred: tuple[Column, ...] = ()
    # The date of the newest column of a cumulative table.
    result_date: date | None = None
    # True when units follow their values in one cell, so that a value can reach into the unit column.
    has_inline_units: bool = False

    def get_role(self, box: Box) -> Role | None:
        """Return the role of the column that `box` overlaps most."""
        for columns in (self.inferred, self.printed):
            overlapping = [column for column in columns if column.box.left < box.right and box.left < column.box.right]
            if len(overlapping) > 1:
                return max(overlapping, key=lambda column: _measure_coverage(column.box, box)).role
            if overlapping:
                return overlapping[0].role
        return None

    def get_value_role(self, box: Box) -> Role | None:
        """Like `get_role`, for text that could be a result. A wide or right-aligned one overlaps the unit column."""
        role = self.get_role(box)
        if role is not Role.UNIT:
            return role
        result_box = self.get_inferred_box(Role.RESULT)
        is_overlapping = result_box is not None and measure_overlap(result_box, box) > 0
        return Role.RESULT if self.has_inline_units or is_overlapping else role

    def get_label(self, box: Box) -> str:
        column = _find_nearest([column for column in self.printed if column.role in RANGE_ROLES], box)
        return column.label if column else ""

    def get_unit(self, box: Box) -> Cell | None:
        column = _find_nearest([column for column in self.printed if column.role is Role.RESULT], box)
        return column.unit if column else None

    def has_role(self, role: Role) -> bool:
        return role in self._roles

    @cached_property
    def _roles(self) -> frozenset[Role]:
        return frozenset(column.role for column in self.inferred + self.printed)

    def get_inferred_box(self, role: Role) -> Box | None:
        return next((column.box for column in self.inferred if column.role is role), None)

    def is_previous(self, box: Box) -> bool:
        """Tell whether a value at `box` is closer to a column of earlier results than to the current one."""
        if not self.has_role(Role.PREVIOUS):
            return False
        column = _find_nearest([column for column in self.printed if column.role in (Role.RESULT, Role.PREVIOUS)], box)
        return column is not None and column.role is Role.PREVIOUS


def infer_column(role: Role, boxes: Sequence[Box]) -> Column | None:
    """Return the extent that most of `boxes` share, or None for run-in text without columns."""
    if len(boxes) < MIN_ALIGNED_COUNT:
        return None
    typical = Box(median(box.left for box in boxes), 0, median(box.right for box in boxes), 0)
    aligned = [box for box in boxes if measure_overlap(typical, box) > 0]
    if len(aligned) < max(MIN_ALIGNED_COUNT, MIN_ALIGNED_SHARE * len(boxes)):
        return None
    extent = merge_boxes(aligned)
    return Column(role, Box(typical.left, extent.top, typical.right, extent.bottom))


def _measure_coverage(first: Box, second: Box) -> float:
    return measure_overlap(first, second) / (min(first.width, second.width) or 1)


def _find_nearest(columns: Sequence[Column], box: Box) -> Column | None:
    return max(columns, key=lambda column: measure_overlap(column.box, box), default=None)
