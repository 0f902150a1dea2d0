"""The analytes and panels of the catalog."""

from decimal import Decimal
from enum import StrEnum, auto
from functools import cache
from typing import Literal

from pydantic import BaseModel, ConfigDict

from plainlab.catalog.data_files import read_data_file
from plainlab.enums import Language, Specimen


class CatalogModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class Limits(CatalogModel):
    """A lower and an upper limit in the analyte's canonical unit."""

    low: Decimal | None = None
    high: Decimal | None = None


class DoctorSoonLimits(Limits):
    # The threshold as a multiple of the printed upper limit, for tests whose scale depends on the assay.
    high_multiple: Decimal | None = None
    # Whether a positive word, such as "reactive", also gets the notice.
    is_positive: bool = False
    # Units that do not convert to the canonical one, but in which `low` and `high` hold unchanged.
    also_in_units: tuple[str, ...] = ()


class Interval(CatalogModel):
    low: Decimal
    high: Decimal


class Equivalent(CatalogModel):
    """A unit of another dimension: canonical value = value * factor + offset."""

    unit: str
    factor: Decimal
    offset: Decimal = Decimal(0)


class PositiveMeaning(StrEnum):
    PROTECTION = auto()
    SCREENING = auto()


class Analyte(CatalogModel):
    """See docs/catalog.md for the meaning of each field."""

    code: str
    panel: str
    specimen: Specimen = Specimen.BLOOD
    unit: str = ""
    molar_mass: Decimal | None = None
    valence: int | None = None
    equivalents: tuple[Equivalent, ...] = ()
    other_units: tuple[str, ...] = ()
    # For a test that labs print in either of two magnitudes without a reliable unit: the values in each unit.
    units_by_magnitude: dict[str, Interval] = {}
    differs_in_whole_blood: bool = False
    has_subtypes: bool = False
    count_range_high: Interval | None = None
    needs_unit_qualifier: bool = False
    plausible: Limits | None = None
    doctor_soon: DoctorSoonLimits | None = None
    critical: Limits | None = None
    has_near_bound_margin: bool = True
    is_normally_negative: bool = False
    is_read_by_cutoff: bool = False
    positive_meaning: PositiveMeaning | None = None
    is_cycle_dependent: bool = False
    is_raised_in_pregnancy: bool = False
    group: str
    aliases: dict[Language | Literal["any"], tuple[str, ...]]

    def list_aliases(self) -> list[str]:
        return [alias for aliases in self.aliases.values() for alias in aliases]


def get_analyte(code: str) -> Analyte | None:
    return _load_analytes().get(code)


def list_analytes() -> list[Analyte]:
    """Return every analyte, in the order of the panels and of their files."""
    return list(_load_analytes().values())


def list_panels() -> list[str]:
    return list(_load_panel_names())


def get_panel_name(panel: str, language: Language) -> str:
    return _load_panel_names()[panel][language]


@cache
def _load_panel_names() -> dict[str, dict[str, str]]:
    return read_data_file("panels.yaml")


@cache
def _load_analytes() -> dict[str, Analyte]:
    return {
        code: Analyte(code=code, panel=panel, **fields)
        for panel in list_panels()
        for code, fields in read_data_file(f"analytes/{panel}.yaml").items()
    }
