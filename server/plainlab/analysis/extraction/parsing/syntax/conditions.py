"""The label of a range: for whom it holds, and which tier it is."""

from dataclasses import dataclass
from functools import lru_cache

from plainlab.analysis.extraction.parsing.syntax.ages import find_age_spans
from plainlab.analysis.extraction.parsing.syntax.text import TEXT_CACHE_SIZE, count_words
from plainlab.analysis.extraction.parsing.vocabulary import Term, find_terms, remove_terms
from plainlab.enums import CyclePhase, ReproductiveState, Sex

ADULT_AGE_YEARS = 18.0
_AGE_GROUPS = {"adult": (ADULT_AGE_YEARS, None), "child": (None, ADULT_AGE_YEARS), "infant": (None, 1.0)}
_LABEL_TOPICS = ("conditions", "range_labels", "tiers", "age_units", "limits", "connectors")


@dataclass(frozen=True, slots=True)
class Condition:
    sex: Sex | None = None
    min_age_years: float | None = None
    max_age_years: float | None = None
    has_age_group: bool = False
    cycle_phase: CyclePhase | None = None
    reproductive_state: ReproductiveState | None = None
    is_normal_tier: bool = False
    is_abnormal_tier: bool = False
    is_special: bool = False
    # True when the label holds any word of the range vocabulary.
    is_recognised: bool = False
    unknown_word_count: int = 0

    @property
    def has_age(self) -> bool:
        return self.min_age_years is not None or self.max_age_years is not None

    @property
    def depends_on_patient(self) -> bool:
        return bool(self.has_age or self.sex or self.cycle_phase or self.reproductive_state)


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def parse_condition(label: str) -> Condition:
    categories = [term.category for term in find_terms("conditions", label) if not _is_stray_letter(term, label)]
    tiers = {term.category for term in find_terms("tiers", label)}
    sexes = {Sex(category) for category in categories if category in Sex}
    age_groups = [_AGE_GROUPS[category] for category in categories if category in _AGE_GROUPS]
    state = next((ReproductiveState(category) for category in categories if category in ReproductiveState), None)
    # The weeks in a pregnancy range count gestation, not age.
    spans = [] if state is ReproductiveState.PREGNANCY else find_age_spans(label)
    ages = [(span.min_years, span.max_years) for span in spans] + age_groups
    # In "Children over 1 month" the group supplies the limit that the span leaves open.
    min_age_years = next((low for low, _ in ages if low is not None), None)
    max_age_years = next((high for _, high in ages if high is not None), None)
    return Condition(
        sex=sexes.pop() if len(sexes) == 1 else None,
        min_age_years=min_age_years,
        max_age_years=max_age_years,
        has_age_group=bool(age_groups),
        cycle_phase=next((CyclePhase(category) for category in categories if category in CyclePhase), None),
        reproductive_state=state,
        is_normal_tier=tiers == {"normal"},
        is_abnormal_tier="abnormal" in tiers,
        is_special="special" in categories,
        is_recognised=bool(categories or tiers or ages or find_terms("range_labels", label)),
        unknown_word_count=_count_unknown_words(label),
    )


def _is_stray_letter(term: Term, label: str) -> bool:
    """The letter is no sex in "24 ч", where it is an hour, nor in a name such as "М-градиент"."""
    if term.end - term.start > 1:
        return False
    is_hour = label[term.start].islower() and label[: term.start].rstrip()[-1:].isdecimal()
    return is_hour or (label.startswith("-", term.end) and label[term.end + 1 : term.end + 2].isalpha())


def _count_unknown_words(label: str) -> int:
    for topic in _LABEL_TOPICS:
        label = remove_terms(topic, label)
    return count_words(label)
