"""Small talk, replies to what was not understood, notes on an answer's source, and the opening prompts."""

import re

from plainlab.assistant.answers.writer import MAX_SUGGESTION_COUNT, AnswerWriter
from plainlab.assistant.intents import Intent
from plainlab.assistant.records import ProfileRecords
from plainlab.assistant.templates import load_texts
from plainlab.assistant.understanding.concepts import find_concepts
from plainlab.assistant.understanding.messages import Question
from plainlab.assistant.understanding.words import split_folded_words
from plainlab.trends.models import OverallSummary

# In order of precedence: "hi, who are you?" asks who.
SMALL_TALK_CONCEPTS = ("identity", "thanks", "farewell", "acknowledgement", "greeting")
INTENTS_WITH_NAME = (Intent.VALUE_LATEST, Intent.VALUE_TREND, Intent.ANALYTE_MEANING, Intent.RETEST)
OTHER_PERSON_CONCEPTS = frozenset({"child", "relative"})
# With these, a number in the message is likely a result, not a dose or a count.
INTENTS_WITH_TYPED_RESULT = (Intent.VALUE_LATEST, Intent.OUT_OF_RANGE, Intent.ANALYTE_MEANING, Intent.DIAGNOSIS_REQUEST)
NUMBER = re.compile(r"\d+(?:[.,]\d+)?")


def answer_small_talk(writer: AnswerWriter, question: Question) -> None:
    key = next((concept for concept in SMALL_TALK_CONCEPTS if concept in question.concepts), "help")
    writer.add_paragraph(writer.render(f"talk.{key}"))


def answer_out_of_scope(writer: AnswerWriter, _question: Question) -> None:
    writer.add_paragraph(writer.render("talk.out_of_scope"), writer.render("urgent_hint"))


def ask_for_clarification(writer: AnswerWriter, question: Question) -> None:
    writer.add_paragraph(writer.render("talk.unsure"))
    writer.add_paragraph(writer.render("urgent_hint"))
    code = next(iter(question.topic.analyte_codes), None)
    fallbacks = INTENTS_WITH_NAME if code else (Intent.REPORT_SUMMARY, Intent.OUT_OF_RANGE, Intent.SMALL_TALK)
    for intent in (*question.alternatives, *fallbacks):
        if intent in load_texts(writer.language)["prompt"] and (intent in INTENTS_WITH_NAME) == bool(code):
            writer.suggest(intent, code)


def add_source_notes(writer: AnswerWriter, question: Question) -> None:
    """Keep this profile's records from being read as a verdict on a typed number or on another person."""
    answer, topic = writer.build_answer(), question.topic
    if not answer.cards:
        return
    if topic.intent in INTENTS_WITH_TYPED_RESULT and topic.analyte_codes and topic.period is None:
        typed_numbers = {word.replace(",", ".") for word in question.words if NUMBER.fullmatch(word)}
        quoted_numbers = set(NUMBER.findall(" ".join(answer.highlights).replace(",", ".")))
        name_numbers = set(NUMBER.findall(" ".join(map(writer.get_name, topic.analyte_codes))))
        if typed_numbers - quoted_numbers - name_numbers:
            writer.prepend_paragraph(writer.render("source.typed_number"))
    label = writer.records.profile.label
    # In the profile "Dad", "dad" and "dad's" are no other person.
    label_words = {word + ending for word in split_folded_words(label) for ending in ("", "s")}
    other_words = [word for word in question.words if word not in label_words]
    if not find_concepts(other_words).isdisjoint(OTHER_PERSON_CONCEPTS):
        writer.prepend_paragraph(writer.render("source.profile", label=label))


def list_watched_codes(records: ProfileRecords) -> list[str]:
    """Return the analytes that Home says to watch, then others that have results."""
    summary = records.session.get(OverallSummary, records.profile.id)
    codes = [*(summary.watched_codes if summary else ()), *sorted(records.names_by_code)]
    return list(dict.fromkeys(codes))[:MAX_SUGGESTION_COUNT]


def list_opening_prompts(records: ProfileRecords) -> list[str]:
    writer = AnswerWriter(records)
    codes = list_watched_codes(records)
    if not codes:
        return [writer.render(f"prompt.{intent}") for intent in (Intent.SMALL_TALK, Intent.TEST_PREPARATION)]
    has_history = len(records.list_lab_dates()) > 1
    return [
        writer.render(f"prompt.{Intent.OUT_OF_RANGE}"),
        writer.render_with_name(f"prompt.{Intent.VALUE_TREND if has_history else Intent.VALUE_LATEST}", codes[0]),
        writer.render(f"prompt.{Intent.CHANGES if has_history else Intent.REPORT_SUMMARY}"),
        writer.render_with_name(f"prompt.{Intent.ANALYTE_MEANING}", codes[1] if len(codes) > 1 else codes[0]),
        writer.render(f"prompt.{Intent.APPOINTMENT_QUESTIONS}"),
    ]
