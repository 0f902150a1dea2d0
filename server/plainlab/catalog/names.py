"""Normalisation of a test's name into the terms that identify it. The vocabulary is in data/name_words.yaml."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, lru_cache

from plainlab.catalog.data_files import read_data_file
from plainlab.catalog.spelling import split_words
from plainlab.enums import Specimen

RATIO = "ratio"
PERCENT = "percent"
ABSOLUTE = "absolute"
PER_FIELD = "perfield"
WHOLE_BLOOD = "wholeblood"
SPECIMEN_ONLY = "specimenonly"
IGNORED = "ignored"
ANTIBODY = "antibody"
ANTIBODY_CLASSES = frozenset({"iga", "igg", "igm", "ige"})
SPECIMEN_TERMS = {specimen.value: specimen for specimen in Specimen}
IMPLIED_UNITS = {PERCENT: "%", ABSOLUTE: "10^9/L", PER_FIELD: "/hpf"}
NON_IDENTIFYING_TERMS = frozenset({*SPECIMEN_TERMS, *IMPLIED_UNITS, WHOLE_BLOOD, SPECIMEN_ONLY, IGNORED})
MAX_PHRASE_LENGTH = 4
DIVISION_SIGN = re.compile(r"\w\W*[/:]\W*\w")


@dataclass(frozen=True, slots=True)
class NormalizedName:
    terms: tuple[str, ...]
    # The specimen that the name itself states.
    specimen: Specimen | None
    # The unit that the name implies: "%" for "Lymph%", a count for "Lymph#" and "WBC/HPF", else empty.
    implied_unit: str
    has_division_sign: bool
    is_whole_blood: bool


@dataclass(frozen=True, slots=True)
class NameVocabulary:
    # The term of each word or phrase; a phrase's words are joined by spaces.
    terms: dict[str, str]
    phrase_first_words: frozenset[str]
    distinguishing_terms: frozenset[str]
    optional_terms: frozenset[str]
    other_test_words: frozenset[str]


@lru_cache(maxsize=8192)
def normalize_name(text: str) -> NormalizedName:
    return normalize_words(split_words(text), has_division_sign=bool(DIVISION_SIGN.search(text)))


def normalize_words(words: Sequence[str], has_division_sign: bool) -> NormalizedName:
    all_terms = _translate_words(words)
    specimens = [SPECIMEN_TERMS[term] for term in all_terms if term in SPECIMEN_TERMS]
    terms = [term for term in all_terms if term not in NON_IDENTIFYING_TERMS]
    if not terms and Specimen.BLOOD in specimens and SPECIMEN_ONLY not in all_terms:
        # "Blood" alone is a test of urine or stool, not a specimen.
        terms = [Specimen.BLOOD.value]
        specimens = [specimen for specimen in specimens if specimen != Specimen.BLOOD]
    if not ANTIBODY_CLASSES.isdisjoint(terms) and set(terms) - ANTIBODY_CLASSES - {ANTIBODY}:
        # "Rubella IgG" and "Rubella IgG antibodies" are one name.
        terms = [term for term in terms if term != ANTIBODY]
    return NormalizedName(
        terms=tuple(terms),
        specimen=min(specimens, key=lambda specimen: specimen == Specimen.BLOOD, default=None),
        implied_unit=_find_implied_unit(all_terms),
        has_division_sign=has_division_sign,
        is_whole_blood=WHOLE_BLOOD in all_terms,
    )


def _find_implied_unit(terms: list[str]) -> str:
    for term, unit in IMPLIED_UNITS.items():
        if term in terms:
            return unit
    return ""


def _translate_words(words: Sequence[str]) -> list[str]:
    """Replace each word, or the longest phrase that starts at it, by its term."""
    vocabulary = load_name_vocabulary()
    terms = []
    index = 0
    while index < len(words):
        length = min(MAX_PHRASE_LENGTH, len(words) - index) if words[index] in vocabulary.phrase_first_words else 1
        while length > 1 and " ".join(words[index : index + length]) not in vocabulary.terms:
            length -= 1
        phrase = " ".join(words[index : index + length])
        terms.extend(vocabulary.terms.get(phrase, phrase).split())
        index += length
    return terms


@cache
def load_name_vocabulary() -> NameVocabulary:
    data = read_data_file("name_words.yaml")
    groups = {**data["specimens"], **data["synonyms"], **data["distinguishing"], IGNORED: data["ignored"]}
    terms = {" ".join(split_words(phrase)): term for term, phrases in groups.items() for phrase in phrases}
    return NameVocabulary(
        terms=terms,
        phrase_first_words=frozenset(phrase.split()[0] for phrase in terms if " " in phrase),
        distinguishing_terms=frozenset(data["distinguishing"]),
        optional_terms=frozenset(data["optional"]),
        other_test_words=frozenset(word for name in data["other_tests"] for word in split_words(name)),
    )
