"""What the app says about each analyte, loaded one language and panel at a time."""

from enum import StrEnum, auto
from functools import cache
from typing import Annotated, Literal

from pydantic import Field

from plainlab.catalog.analytes import CatalogModel, get_analyte
from plainlab.catalog.data_files import read_data_file
from plainlab.enums import Language

type NonEmptyText = Annotated[str, Field(min_length=1)]


class Audience(StrEnum):
    CHILD = auto()
    ADULT = auto()
    WOMAN = auto()
    # Includes a pregnant woman, which MENSTRUATING_AGE does not.
    CHILDBEARING_AGE = auto()
    MENSTRUATING_AGE = auto()
    MAN = auto()
    OLDER_ADULT = auto()


class Remark(CatalogModel):
    """A sentence that applies only to one audience and one direction of the result."""

    flag: Literal["low", "high"]
    audience: Audience
    text: NonEmptyText


class AnalyteText(CatalogModel):
    """For a qualitative test, `low` describes a negative result and `high` a positive one."""

    name: NonEmptyText
    brief: NonEmptyText
    about: NonEmptyText
    low: NonEmptyText
    high: NonEmptyText
    factors: NonEmptyText
    remarks: tuple[Remark, ...] = ()


def get_analyte_text(code: str, language: Language) -> AnalyteText | None:
    """Return None for a code outside the catalog."""
    analyte = get_analyte(code)
    return load_panel_texts(analyte.panel, language).get(code) if analyte else None


@cache
def load_panel_texts(panel: str, language: Language) -> dict[str, AnalyteText]:
    entries = read_data_file(f"texts/{language}/{panel}.yaml")
    return {code: AnalyteText(**fields) for code, fields in entries.items()}
