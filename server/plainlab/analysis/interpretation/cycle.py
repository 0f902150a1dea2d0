"""How the menstrual cycle bears on a result."""

from plainlab.analysis.interpretation.context import PatientContext
from plainlab.catalog.analytes import get_analyte
from plainlab.enums import CyclePhase, ReproductiveState, Sex

MIN_CYCLE_AGE_YEARS = 10

type CycleStatus = CyclePhase | ReproductiveState


def get_cycle_status(analyte_code: str, context: PatientContext) -> CycleStatus | None:
    """Return what the result is read against, CyclePhase.NONE without data, or None if no cycle bears on it."""
    analyte = get_analyte(analyte_code)
    if analyte is None or not analyte.is_cycle_dependent or context.sex is not Sex.FEMALE:
        return None
    status = context.reproductive_state or context.cycle_phase
    is_before_puberty = context.age_years is not None and context.age_years < MIN_CYCLE_AGE_YEARS
    return None if status is CyclePhase.NONE and is_before_puberty else status
