from dataclasses import dataclass
from datetime import date

from plainlab.analysis.interpretation.context import PatientContext, compute_age_years
from plainlab.enums import Language, Sex


@dataclass(frozen=True, slots=True)
class Patient:
    """What the analysis knows about the person whose report it reads."""

    language: Language
    sex: Sex | None = None
    birth_date: date | None = None

    def build_context(self, lab_date: date | None) -> PatientContext:
        """Describe the patient as of lab_date. Without a date the age is unknown."""
        age_years = compute_age_years(self.birth_date, lab_date) if self.birth_date and lab_date else None
        return PatientContext(sex=self.sex, age_years=age_years, language=self.language)
