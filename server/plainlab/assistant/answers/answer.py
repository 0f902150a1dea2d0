from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from plainlab.diary.trackers.models import TrackerKind


class CardKind(StrEnum):
    VALUE = auto()
    REPORT = auto()
    TRACKER = auto()
    ILLNESS = auto()
    CYCLE = auto()
    DIARY = auto()
    VISIT = auto()
    ADD_REPORT = auto()


@dataclass(frozen=True, slots=True)
class Card:
    """A link from an answer to its source or to the next step. The phone draws it from its own records."""

    kind: CardKind
    analyte_code: str | None = None
    report_id: UUID | None = None
    value_id: UUID | None = None
    tracker_kind: TrackerKind | None = None
    episode_id: str | None = None


class Caution(StrEnum):
    DISCLAIMER = auto()
    EMERGENCY = auto()


@dataclass(frozen=True, slots=True)
class Answer:
    text: str
    # The parts of `text` to set in bold.
    highlights: tuple[str, ...] = ()
    cards: tuple[Card, ...] = ()
    # Messages that the user can send with one tap.
    suggestions: tuple[str, ...] = ()
    caution: Caution | None = None
    # A question that the user can add to the visit's list.
    doctor_question: str | None = None
    # Deleting one of these reports deletes the answer.
    source_report_ids: frozenset[UUID] = frozenset()
