"""What a message is about."""

from dataclasses import dataclass
from datetime import date

from plainlab.assistant.intents import Intent


@dataclass(frozen=True, slots=True)
class Period:
    """Both dates are included."""

    start: date
    end: date

    def __contains__(self, day: date) -> bool:
        return self.start <= day <= self.end


@dataclass(frozen=True, slots=True)
class Topic:
    """Stored with each answer, so that a chain of follow-ups keeps its subject."""

    intent: Intent
    analyte_codes: tuple[str, ...] = ()
    period: Period | None = None
    tracker_concepts: tuple[str, ...] = ()
