from dataclasses import dataclass
from datetime import date

from plainlab.enums import CyclePhase, Language, ReproductiveState, Sex

ADULT_AGE_YEARS = 18


@dataclass(frozen=True, slots=True)
class PatientContext:
    """Who a report is about, as of its lab date. None means unknown."""

    sex: Sex | None = None
    age_years: float | None = None
    language: Language = Language.EN
    cycle_phase: CyclePhase = CyclePhase.NONE
    reproductive_state: ReproductiveState | None = None

    @property
    def is_child(self) -> bool:
        return self.age_years is not None and self.age_years < ADULT_AGE_YEARS


def compute_age_years(birth_date: date, on_date: date) -> float:
    """Return the age with a fraction, for infants' ranges. The whole part changes exactly on a birthday."""
    year_count = on_date.year - birth_date.year
    if on_date < _get_birthday(birth_date, on_date.year):
        year_count -= 1
    last_birthday = _get_birthday(birth_date, birth_date.year + year_count)
    next_birthday = _get_birthday(birth_date, last_birthday.year + 1)
    return max(0.0, year_count + (on_date - last_birthday) / (next_birthday - last_birthday))


def _get_birthday(birth_date: date, year: int) -> date:
    # Counting from the first of the month turns 29 February into 1 March in a common year.
    return date.fromordinal(date(year, birth_date.month, 1).toordinal() + birth_date.day - 1)
