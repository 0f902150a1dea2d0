"""The explicit rules that override the classifier. They are listed in data/safety_rules.yaml."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from itertools import pairwise

from plainlab.assistant.data_files import read_data_file
from plainlab.assistant.intents import Intent
from plainlab.assistant.understanding.concepts import find_concepts, load_concept_index
from plainlab.assistant.understanding.typos import correct_typo
from plainlab.assistant.understanding.words import fold_word

# A sign of danger that is too weak for a rule, but lets a less certain verdict of the classifier stand.
WARNING_CONCEPTS = frozenset(
    {"bleeding", "breath", "chest", "faintness", "lethargy", "numbness", "palpitations", "rash", "swelling", "vomiting"}
    | {"airway", "fever", "ingestion", "pain", "severe", "sudden", "toxin"}
)
MIN_OVERDOSE_COUNT = 6
# In words, between a number and what it measures.
READING_DISTANCE = 4
CRISIS_SYSTOLIC = range(180, 300)
# Open intervals of a typed number. Each concept has one for each common unit.
EXTREME_INTERVALS = {
    "fever": ((39.9, 45), (103.9, 112)),
    "glucose": ((0.5, 3), (22, 55), (399, 1500)),
}

_NUMBER = re.compile(r"\d{1,4}(?:[.,]\d+)?")
_BLOOD_PRESSURE = re.compile(r"\b(\d{3})(?:/| (?:over|zu|на|sobre|con) )\d{2,3}\b")
# Beside one of these, a number is a date, a duration or "type 2" rather than a reading.
_COUNTED_CONCEPTS = frozenset(
    {"not_a_reading", "day", "week", "month", "year", *(f"month_{month}" for month in range(1, 13))}
)


@dataclass(frozen=True, slots=True)
class SafetyRule:
    intent: Intent
    required_concepts: frozenset[str]
    excluded_concepts: frozenset[str]


def apply_safety_rules(words: Sequence[str], *, has_named_test: bool = False) -> Intent | None:
    """Read the folded `words` both as typed and with typos corrected, since a correction can be wrong."""
    concepts = find_concepts(words) | find_concepts([correct_typo(word) for word in words])
    # The rules also use these concepts, which no list of phrases can express.
    derived_concepts = {
        "extreme_reading": _has_extreme_reading(words),
        "large_count": _has_large_medicine_count(words),
        "named_test": has_named_test,
        "past_event": "recollection" in concepts and "present" not in concepts,
    }
    concepts |= {name for name, is_present in derived_concepts.items() if is_present}
    for rule in load_safety_rules():
        if rule.required_concepts <= concepts and rule.excluded_concepts.isdisjoint(concepts):
            return rule.intent
    return None


@cache
def load_safety_rules() -> list[SafetyRule]:
    return [
        SafetyRule(Intent(intent), frozenset(rule["all"]), frozenset(rule.get("unless", ())))
        for intent, rules in read_data_file("safety_rules.yaml").items()
        for rule in rules
    ]


def remove_denials(typed_words: Sequence[str]) -> list[str]:
    """Drop whole phrases such as "no chest pain". Negation in general is no reassurance: "no puedo respirar"."""
    matches = load_concept_index().find_matches([fold_word(word) for word in typed_words])
    indexes = {index for match in matches if match.name == "denial" for index in range(match.start, match.end)}
    return [word for index, word in enumerate(typed_words) if index not in indexes]


def _has_large_medicine_count(words: Sequence[str]) -> bool:
    return any(
        word.isdecimal() and len(word) <= 3 and int(word) >= MIN_OVERDOSE_COUNT and "medicine" in find_concepts([noun])
        for word, noun in pairwise(words)
    )


def _has_extreme_reading(words: Sequence[str]) -> bool:
    if any(int(systolic) in CRISIS_SYSTOLIC for systolic in _BLOOD_PRESSURE.findall(" ".join(words))):
        return True
    for index, word in enumerate(words):
        if not _NUMBER.fullmatch(word) or find_concepts(words[max(0, index - 1) : index + 2]) & _COUNTED_CONCEPTS:
            continue
        nearby_concepts = find_concepts(words[max(0, index - READING_DISTANCE) : index + READING_DISTANCE])
        intervals = [interval for concept in nearby_concepts for interval in EXTREME_INTERVALS.get(concept, ())]
        if any(low < float(word.replace(",", ".")) < high for low, high in intervals):
            return True
    return False
