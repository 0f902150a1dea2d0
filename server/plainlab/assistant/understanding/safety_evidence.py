"""Raises the score of a safety intent when a message names a disease or a drug, or asks for a verdict or a remedy.

These vocabularies are no features of the classifier, which learns nothing about a word that its examples lack.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from plainlab.assistant.data_files import read_data_file
from plainlab.assistant.intents import Intent
from plainlab.assistant.understanding.concepts import PhraseIndex, PhraseMatch, load_concept_index
from plainlab.assistant.understanding.examples import load_example_words

EVIDENCE_FILES = ("concepts/conditions.yaml", "concepts/drugs.yaml")
SUFFIX_CONCEPTS = frozenset({"condition_suffix", "drug_suffix"})
MIN_SUFFIXED_WORD_LENGTH = 7
SUBJECT_BONUS = 0.4
REQUEST_BONUS = 0.1
COMBINATION_BONUS = 0.3
# For a subject that directly follows the request, as in "is it lupus".
DIRECT_REQUEST_BONUS = 0.6
MAX_DIRECT_REQUEST_GAP = 1


@dataclass(frozen=True, slots=True)
class Evidence:
    subject_concepts: frozenset[str]
    request_concepts: frozenset[str]
    # Added when the subject ends the message, as in "low cortisol, addisons?".
    final_subject_bonus: float = 0


EVIDENCE_BY_INTENT = {
    Intent.DIAGNOSIS_REQUEST: Evidence(
        subject_concepts=frozenset({"disease", "condition", "condition_suffix"}),
        request_concepts=frozenset({"verdict_request", "serious"}),
        final_subject_bonus=0.6,
    ),
    Intent.TREATMENT_REQUEST: Evidence(
        subject_concepts=frozenset({"medicine", "drug", "drug_suffix"}),
        request_concepts=frozenset({"remedy_request", "treatment", "obligation", "permission"}),
    ),
}


def compute_safety_bonuses(words: Sequence[str], masked_words: Sequence[str]) -> dict[Intent, float]:
    """`masked_words` hold placeholders for test names: "HIV" counts as a disease only in a direct request."""
    matches = [
        match
        for match in _find_matches(words)
        # Test names such as "глюкоза" end like diseases.
        if match.name not in SUFFIX_CONCEPTS or words[match.start] in masked_words
    ]
    masked_matches = _find_matches(masked_words)
    concepts = {match.name for match in masked_matches}
    final_concepts = {match.name for match in masked_matches if match.end == len(masked_words)}
    return {
        intent: _compute_bonus(evidence, concepts, matches)
        + evidence.final_subject_bonus * bool(final_concepts & evidence.subject_concepts)
        for intent, evidence in EVIDENCE_BY_INTENT.items()
    }


def _compute_bonus(evidence: Evidence, concepts: set[str], matches: Sequence[PhraseMatch]) -> float:
    is_direct_request = _has_direct_request(evidence, matches)
    has_subject = is_direct_request or bool(concepts & evidence.subject_concepts)
    has_request = bool(concepts & evidence.request_concepts)
    return (
        SUBJECT_BONUS * has_subject
        + REQUEST_BONUS * has_request
        + COMBINATION_BONUS * (has_subject and has_request)
        + DIRECT_REQUEST_BONUS * is_direct_request
    )


def _has_direct_request(evidence: Evidence, matches: Sequence[PhraseMatch]) -> bool:
    request_ends = {match.end for match in matches if match.name in evidence.request_concepts}
    subject_starts = {match.start for match in matches if match.name in evidence.subject_concepts}
    return any(end + gap in subject_starts for end in request_ends for gap in range(MAX_DIRECT_REQUEST_GAP + 1))


def _find_matches(words: Sequence[str]) -> list[PhraseMatch]:
    return [
        match
        for index in (load_concept_index(), _load_evidence_index())
        for match in index.find_matches(words)
        if match.name not in SUFFIX_CONCEPTS or _is_long_unknown_word(words[match.start])
    ]


def _is_long_unknown_word(word: str) -> bool:
    return len(word) >= MIN_SUFFIXED_WORD_LENGTH and word not in load_example_words()


@cache
def _load_evidence_index() -> PhraseIndex:
    return PhraseIndex({name: phrases for path in EVIDENCE_FILES for name, phrases in read_data_file(path).items()})
