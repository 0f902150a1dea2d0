"""A linear classifier of intents. It is trained from the example files on first use, the same way every time."""

from collections.abc import Sequence
from functools import cache
from itertools import combinations, pairwise
from typing import TYPE_CHECKING

from plainlab.assistant.intents import Intent
from plainlab.assistant.understanding.concepts import find_concepts
from plainlab.assistant.understanding.examples import DATE_PLACEHOLDER, TEST_PLACEHOLDER, load_examples

if TYPE_CHECKING:
    from sklearn.pipeline import Pipeline

CHARACTER_NGRAM_LENGTHS = (3, 4, 5)
# Words are cut to this length, which drops most inflection in all five languages.
STEM_LENGTH = 5
FEATURE_WEIGHTS = {"characters": 1.0, "stems": 0.8, "concepts": 0.7, "concept_pairs": 0.5}
REGULARIZATION = 0.7
# At the default of 1e-4 this solver can iterate for half a minute; at this value it takes a second.
SOLVER_TOLERANCE = 0.01
# Everyday words such as "whole" or "not" signal danger only in a safety rule's combination.
RULE_ONLY_CONCEPTS = frozenset({"blue", "body_side", "difficulty", "excess", "hypothetical", "ingestion", "pressure"})


def score_intents(words: Sequence[str]) -> dict[Intent, float]:
    """Return each intent's score, the highest first. A score near 1 is a sure yes; one near 0 says little."""
    pipeline = train_classifier()
    scores = zip(pipeline.classes_, pipeline.decision_function([words])[0], strict=True)
    return {Intent(intent): float(score) for intent, score in sorted(scores, key=lambda pair: -pair[1])}


@cache
def train_classifier() -> "Pipeline":
    # Imported on first use: scikit-learn takes two seconds to load, and many processes never classify.
    from sklearn.feature_extraction.text import TfidfVectorizer
    from sklearn.pipeline import FeatureUnion, make_pipeline
    from sklearn.svm import LinearSVC

    analyzers = {
        "characters": _list_character_ngrams,
        "stems": _list_stems,
        "concepts": _list_concepts,
        "concept_pairs": _list_concept_pairs,
    }
    features = FeatureUnion(
        [(name, TfidfVectorizer(analyzer=analyzer, sublinear_tf=True)) for name, analyzer in analyzers.items()],
        transformer_weights=FEATURE_WEIGHTS,
    )
    examples = load_examples()
    pipeline = make_pipeline(
        features, LinearSVC(C=REGULARIZATION, multi_class="crammer_singer", tol=SOLVER_TOLERANCE, random_state=0)
    )
    return pipeline.fit([example.words for example in examples], [example.intent.value for example in examples])


def _list_character_ngrams(words: Sequence[str]) -> list[str]:
    return [
        f" {word} "[start : start + length]
        for word in words
        for length in CHARACTER_NGRAM_LENGTHS
        for start in range(len(word) + 3 - length)
    ]


def _list_stems(words: Sequence[str]) -> list[str]:
    stems = [word[:STEM_LENGTH] for word in words]
    return [*stems, *map(" ".join, pairwise(["^", *stems, "$"]))]


def _list_concepts(words: Sequence[str]) -> list[str]:
    subject = "with_test" if TEST_PLACEHOLDER in words else "without_test"
    dates = ["date"] if DATE_PLACEHOLDER in words else []
    return [subject, *dates, *sorted(find_concepts(words) - RULE_ONLY_CONCEPTS)]


def _list_concept_pairs(words: Sequence[str]) -> list[str]:
    """Pairs tell "how has X changed" (change, with_test) from "what changed" (change, without_test)."""
    return [" ".join(pair) for pair in combinations(_list_concepts(words), 2)]
