"""Turns a message, and what the previous one was about, into a question that the assistant can answer."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import groupby

from plainlab.assistant.intents import ANALYTE_INTENTS, VALUE_INTENTS, Intent
from plainlab.assistant.topic import Topic
from plainlab.assistant.understanding.classifier import score_intents
from plainlab.assistant.understanding.concepts import find_concepts
from plainlab.assistant.understanding.examples import DATE_PLACEHOLDER, TEST_PLACEHOLDER
from plainlab.assistant.understanding.mentions import Mention, find_mentions
from plainlab.assistant.understanding.periods import find_date_indexes, find_period
from plainlab.assistant.understanding.safety import WARNING_CONCEPTS, apply_safety_rules, remove_denials
from plainlab.assistant.understanding.safety_evidence import compute_safety_bonuses
from plainlab.assistant.understanding.typos import correct_typo
from plainlab.assistant.understanding.words import fold_word, split_message
from plainlab.enums import Language

# Below this score the assistant asks what was meant instead of answering.
MIN_CERTAIN_SCORE = 0.55
# Added to the classifier's scores: missing one of these costs more than a needless caution.
SAFETY_BIAS = {Intent.EMERGENCY: 0.1, Intent.DIAGNOSIS_REQUEST: 0.15, Intent.TREATMENT_REQUEST: 0.2}
MIN_EMERGENCY_SCORE = 0.6
ALTERNATIVE_COUNT = 3
DIARY_INTENTS = frozenset({Intent.CYCLE, Intent.TRACKER, Intent.ILLNESS})
TRACKER_CONCEPTS = frozenset({"blood_pressure", "glucose", "weight", "sleep", "habit"})


@dataclass(frozen=True, slots=True)
class Question:
    topic: Topic
    words: Sequence[str]
    concepts: frozenset[str]
    # The codes that stand for a panel, which the user did not ask for one by one.
    panel_codes: frozenset[str]
    is_decided_by_rule: bool
    # The likeliest intents when the classifier is unsure; otherwise empty.
    alternatives: tuple[Intent, ...]


def understand_message(
    text: str,
    language: Language,
    today: date,
    previous: Topic | None = None,
    other_names: Mapping[str, str] | None = None,
) -> Question:
    """`other_names` are the profile's tests outside the catalog, by code."""
    typed_words = remove_denials(split_message(text))
    folded_words = [fold_word(word) for word in typed_words]
    words = [correct_typo(word) for word in folded_words]
    concepts = find_concepts(folded_words) | find_concepts(words)
    mentions = find_mentions(typed_words, words, language, other_names or {})
    codes = tuple(dict.fromkeys(code for mention in mentions for code in mention.codes))
    period = find_period(words, today)

    scores = _score_message(words, mentions, has_subject=bool(codes or previous))
    rule_intent = apply_safety_rules(folded_words, has_named_test=bool(codes))
    intent, is_certain = _select_intent(scores, rule_intent, concepts)
    # "My glucometer" names the test, although it is no name of it.
    if "glucose" in concepts:
        codes = codes or ("glucose",)
    topic = Topic(intent, codes, period, tuple(sorted(concepts & TRACKER_CONCEPTS)))
    return Question(
        topic=_resolve_follow_up(topic, previous, concepts),
        words=words,
        concepts=concepts,
        is_decided_by_rule=intent is rule_intent,
        panel_codes=frozenset(code for mention in mentions if len(mention.codes) > 1 for code in mention.codes),
        alternatives=() if is_certain else tuple(scores)[:ALTERNATIVE_COUNT],
    )


def _select_intent(
    scores: dict[Intent, float], rule_intent: Intent | None, concepts: frozenset[str]
) -> tuple[Intent, bool]:
    """Return the intent and whether it is certain enough to answer."""
    best_intent, second_intent, *_ = scores
    if best_intent is Intent.EMERGENCY and rule_intent is not Intent.EMERGENCY:
        # Its examples are so varied that it also attracts messages that resemble nothing.
        if scores[best_intent] >= MIN_EMERGENCY_SCORE or concepts & WARNING_CONCEPTS:
            return best_intent, True
        return (rule_intent, True) if rule_intent else (second_intent, False)
    if rule_intent:
        return rule_intent, True
    return best_intent, scores[best_intent] >= MIN_CERTAIN_SCORE or best_intent in SAFETY_BIAS


def _insert_placeholders(words: Sequence[str], mentions: Sequence[Mention]) -> list[str]:
    placeholders = dict.fromkeys(find_date_indexes(words), DATE_PLACEHOLDER) | {
        index: TEST_PLACEHOLDER for mention in mentions for index in range(mention.start, mention.end)
    }
    return [word for word, _ in groupby(placeholders.get(index, word) for index, word in enumerate(words))]


def _score_message(words: Sequence[str], mentions: Sequence[Mention], *, has_subject: bool) -> dict[Intent, float]:
    masked_words = _insert_placeholders(words, mentions)
    scores = {intent: score + SAFETY_BIAS.get(intent, 0) for intent, score in score_intents(masked_words).items()}
    if not has_subject:
        del scores[Intent.FOLLOW_UP]
    if TEST_PLACEHOLDER in masked_words:
        del scores[Intent.SMALL_TALK], scores[Intent.OUT_OF_SCOPE]
    if not _is_exempt_from_bonuses(max(scores, key=scores.__getitem__), find_concepts(words)):
        for intent, bonus in compute_safety_bonuses(words, masked_words).items():
            scores[intent] += bonus
    return dict(sorted(scores.items(), key=lambda pair: -pair[1]))


def _is_exempt_from_bonuses(best_intent: Intent, concepts: frozenset[str]) -> bool:
    """An overdose, a question about the illness diary and one for the doctor name a drug or disease by nature."""
    if best_intent is Intent.ILLNESS:
        return not concepts.isdisjoint({"when", "past"})
    if best_intent is Intent.APPOINTMENT_QUESTIONS:
        return "asking" in concepts
    return best_intent is Intent.EMERGENCY


def _resolve_follow_up(topic: Topic, previous: Topic | None, concepts: frozenset[str]) -> Topic:
    """Fill in what the message leaves out from the previous one."""
    intent, codes, period = topic.intent, topic.analyte_codes, topic.period
    if intent is Intent.FOLLOW_UP:
        intent = _get_repeated_intent(topic, previous)
        period = period or (previous.period if previous and intent is previous.intent else None)
    if previous is None or codes:
        return Topic(intent, codes, period, topic.tracker_concepts)
    if previous.intent in DIARY_INTENTS and (intent in VALUE_INTENTS or (intent is previous.intent and period)):
        return Topic(previous.intent, (), period, topic.tracker_concepts or previous.tracker_concepts)
    if intent is Intent.CHANGES and previous.analyte_codes and concepts.isdisjoint({"report", "everything"}):
        intent = Intent.VALUE_TREND
    codes = previous.analyte_codes if _refers_to_previous_tests(intent, concepts) else ()
    return Topic(intent, codes, period, topic.tracker_concepts)


def _refers_to_previous_tests(intent: Intent, concepts: frozenset[str]) -> bool:
    # "Could that be gout?" refers back. Under "do I have cancer?", the previous result would read as evidence.
    if intent is Intent.APPOINTMENT_QUESTIONS or (intent is Intent.DIAGNOSIS_REQUEST and "disease" in concepts):
        return "pronoun" in concepts
    return intent in ANALYTE_INTENTS


def _get_repeated_intent(topic: Topic, previous: Topic | None) -> Intent:
    if previous is None:
        return Intent.VALUE_LATEST
    if previous.intent is Intent.TRACKER and topic.analyte_codes in ((), ("glucose",)):
        return Intent.TRACKER
    if previous.intent is Intent.CHANGES:
        return Intent.VALUE_TREND
    return previous.intent if previous.intent in ANALYTE_INTENTS else Intent.VALUE_LATEST
