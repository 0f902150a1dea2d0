"""Enumerations that the API, the database and the analysis share."""

from enum import StrEnum, auto


class Language(StrEnum):
    EN = auto()
    ES = auto()
    DE = auto()
    UK = auto()
    RU = auto()


class Sex(StrEnum):
    FEMALE = auto()
    MALE = auto()


class Specimen(StrEnum):
    BLOOD = auto()
    URINE = auto()
    STOOL = auto()
    SALIVA = auto()
    OTHER = auto()


class Comparator(StrEnum):
    LESS = "<"
    LESS_OR_EQUAL = "<="
    GREATER = ">"
    GREATER_OR_EQUAL = ">="


class Flag(StrEnum):
    IN_RANGE = auto()
    LOW = auto()
    HIGH = auto()
    DISCUSS = auto()
    UNKNOWN = auto()


class CyclePhase(StrEnum):
    FOLLICULAR = auto()
    OVULATORY = auto()
    LUTEAL = auto()
    NONE = auto()


class ReproductiveState(StrEnum):
    PREGNANCY = auto()
    CONTRACEPTION = auto()
    FERTILITY_TREATMENT = auto()
    MENOPAUSE = auto()
