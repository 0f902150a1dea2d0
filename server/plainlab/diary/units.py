"""The units that a user can choose between. The phone converts for display."""

from enum import StrEnum


class GlucoseUnit(StrEnum):
    MMOL_PER_L = "mmol/L"
    MG_PER_DL = "mg/dL"


class WeightUnit(StrEnum):
    KILOGRAM = "kg"
    POUND = "lb"


class TemperatureUnit(StrEnum):
    CELSIUS = "°C"
    FAHRENHEIT = "°F"
