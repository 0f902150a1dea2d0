"""Parsing of printed units into a dimension and a scale. The spellings are in data/units.yaml."""

import re
import unicodedata
from dataclasses import dataclass
from decimal import Decimal
from functools import cache, lru_cache
from typing import Any

from plainlab.catalog.data_files import compile_substitutions, read_data_file

COUNT_PER_VOLUME = "count/volume"
COUNT_PER_FIELD = "count/field"
FRACTION = "fraction"
DIMENSIONLESS = "dimensionless"

MAX_UNIT_LENGTH = 60
SUPERSCRIPTS = re.compile(r"\^?([⁰¹²³⁴⁵⁶⁷⁸⁹]+)")
# The separator is optional because a superscript is often extracted as a plain digit: 109/L.
# Some labs leave out the base: x E9/L.
POWER_OF_TEN = re.compile(r"(?:[xх*]?10(?:\^|\*{1,2}|[eе]\+?)?|xe)0?(3|6|9|12|(?<!10)[45])(?!\d)")
THOUSAND = re.compile(r"[xх*]?1,?000(?!\d)")
IGNORED_CHARACTERS = re.compile(r"[\s.()\[\]]")


@dataclass(frozen=True, slots=True)
class Unit:
    """`scale` is the size of the unit in the base units of `dimension`: mg/dL is 0.01 of "mass/volume"."""

    dimension: str
    scale: Decimal
    # A basis that makes values incomparable with those of another basis, such as "feu" and "ddu" for D-dimer.
    qualifier: str | None = None


@dataclass(frozen=True, slots=True)
class UnitVocabulary:
    terms: dict[str, Unit]
    denominator_terms: dict[str, Unit]
    multipliers: dict[str, Decimal]
    rewrites: dict[str, str]
    case_sensitive_rewrites: list[tuple[re.Pattern[str], str]]
    qualifiers: dict[str, str]
    annotation_pattern: re.Pattern[str]
    division_pattern: re.Pattern[str]


@lru_cache(maxsize=8192)
def parse_unit(text: str) -> Unit | None:
    """Return None when `text` is empty or is not a unit."""
    text = text.strip()
    if len(text) > MAX_UNIT_LENGTH:
        return None
    vocabulary = _load_vocabulary()
    for pattern, replacement in vocabulary.case_sensitive_rewrites:
        if pattern.search(text):
            text = pattern.sub(replacement, text)
    folded = _fold_spelling(text)
    if folded in vocabulary.rewrites:
        folded = vocabulary.rewrites[folded]
    elif vocabulary.division_pattern.search(text):
        folded = _fold_spelling(vocabulary.division_pattern.sub("/", text))
    qualifier = None
    if vocabulary.annotation_pattern.search(folded):
        qualifier = next((name for word, name in vocabulary.qualifiers.items() if word in folded), None)
        folded = vocabulary.annotation_pattern.sub("", folded)
    if not folded:
        return None
    numerator, *denominators = folded.split("/")
    unit = _parse_numerator(numerator, vocabulary)
    for denominator in denominators:
        unit = _divide_units(unit, vocabulary.denominator_terms.get(denominator))
    return Unit(unit.dimension, unit.scale, qualifier) if unit else None


def _fold_spelling(text: str) -> str:
    if not unicodedata.is_normalized("NFKC", text):
        text = unicodedata.normalize("NFKC", SUPERSCRIPTS.sub(r"^\1", text))
    text = IGNORED_CHARACTERS.sub("", text.casefold())
    return text.replace("μ", "u").replace("\\", "/").replace("·", "*").replace("×", "*")


def _parse_numerator(text: str, vocabulary: UnitVocabulary) -> Unit | None:
    if text in vocabulary.terms:
        return vocabulary.terms[text]
    multiplier, remainder = _split_multiplier(text, vocabulary)
    term = vocabulary.terms.get(remainder) if remainder else Unit("count", Decimal(1))
    return Unit(term.dimension, term.scale * multiplier) if term else None


def _split_multiplier(text: str, vocabulary: UnitVocabulary) -> tuple[Decimal, str]:
    if match := THOUSAND.match(text):
        return Decimal(1000), text[match.end() :]
    if match := POWER_OF_TEN.match(text):
        return Decimal(10) ** int(match[1]), text[match.end() :]
    if text in vocabulary.multipliers:
        return vocabulary.multipliers[text], ""
    return Decimal(1), text


def _divide_units(numerator: Unit | None, denominator: Unit | None) -> Unit | None:
    if numerator is None or denominator is None:
        return None
    dimension = f"{numerator.dimension}/{denominator.dimension}"
    return Unit(FRACTION if dimension == "volume/volume" else dimension, numerator.scale / denominator.scale)


def _build_terms(entries: list[dict[str, Any]]) -> dict[str, Unit]:
    return {
        _fold_spelling(spelling): Unit(entry["dimension"], Decimal(entry["scale"]))
        for entry in entries
        for spelling in entry["spellings"]
    }


@cache
def _load_vocabulary() -> UnitVocabulary:
    data = read_data_file("units.yaml")
    terms = {
        _fold_spelling(prefix + spelling): Unit(base["dimension"], Decimal(base["scale"]) * Decimal(scale))
        for base in data["prefixed_terms"]
        for spelling in base["spellings"]
        for scale, prefixes in data["prefixes"].items()
        for prefix in prefixes
    }
    terms |= _build_terms(data["terms"])
    qualifiers = {word: name for name, words in data["qualifiers"].items() for word in words}
    annotations = sorted([*data["annotations"], *qualifiers], key=len, reverse=True)
    return UnitVocabulary(
        terms=terms,
        denominator_terms=terms | _build_terms(data["denominator_terms"]),
        multipliers={word: Decimal(scale) for scale, words in data["multipliers"].items() for word in words},
        rewrites={_fold_spelling(text): unit for unit, texts in data["rewrites"].items() for text in texts},
        case_sensitive_rewrites=compile_substitutions(data["case_sensitive_rewrites"]),
        qualifiers=qualifiers,
        annotation_pattern=re.compile("|".join(annotations)),
        division_pattern=re.compile(rf"(?:^[(\[]?|\s)(?:{'|'.join(data['division_words'])})\s", re.IGNORECASE),
    )
