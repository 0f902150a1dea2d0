"""The assistant's interface, and the implementation that runs on this server without a language model."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import date
from typing import Protocol

from plainlab.assistant.answers import advice, conversation, diary, overviews, values
from plainlab.assistant.answers.answer import Answer
from plainlab.assistant.answers.writer import AnswerWriter
from plainlab.assistant.intents import Intent
from plainlab.assistant.records import ProfileRecords
from plainlab.assistant.topic import Topic
from plainlab.assistant.understanding.messages import Question, understand_message
from plainlab.catalog.analytes import get_analyte
from plainlab.enums import Language

ANSWER_FUNCTIONS: dict[Intent, Callable[[AnswerWriter, Question], None]] = {
    Intent.VALUE_LATEST: values.answer_latest_value,
    Intent.VALUE_TREND: values.answer_value_trend,
    Intent.VALUE_ON_DATE: values.answer_value_on_date,
    Intent.ANALYTE_MEANING: values.answer_analyte_meaning,
    Intent.OUT_OF_RANGE: overviews.answer_out_of_range,
    Intent.CHANGES: overviews.answer_changes,
    Intent.REPORT_SUMMARY: overviews.answer_report_summary,
    Intent.APPOINTMENT_QUESTIONS: advice.answer_appointment_questions,
    Intent.RETEST: advice.answer_retest,
    Intent.TEST_PREPARATION: advice.answer_test_preparation,
    Intent.CYCLE: diary.answer_cycle,
    Intent.TRACKER: diary.answer_tracker,
    Intent.ILLNESS: diary.answer_illness,
    Intent.DIAGNOSIS_REQUEST: advice.answer_diagnosis_request,
    Intent.TREATMENT_REQUEST: advice.answer_treatment_request,
    Intent.EMERGENCY: advice.answer_emergency,
    Intent.SMALL_TALK: conversation.answer_small_talk,
    Intent.OUT_OF_SCOPE: conversation.answer_out_of_scope,
}


@dataclass(frozen=True, slots=True)
class Reply:
    answer: Answer
    # What the next message may refer to.
    topic: Topic | None


class Assistant(Protocol):
    def preload(self) -> None:
        """Load what the first reply would otherwise wait for."""

    def reply(self, text: str, records: ProfileRecords, previous: Topic | None) -> Reply: ...


class LocalAssistant:
    def preload(self) -> None:
        for language in Language:
            understand_message("ferritin", language, date.min)

    def reply(self, text: str, records: ProfileRecords, previous: Topic | None) -> Reply:
        other_names = {code: name for code, name in records.names_by_code.items() if get_analyte(code) is None}
        if previous:
            # A test outside the catalog has no name left once its results are deleted or edited.
            codes = tuple(code for code in previous.analyte_codes if code in other_names or get_analyte(code))
            previous = replace(previous, analyte_codes=codes)
        question = understand_message(text, records.language, records.today, previous, other_names)
        writer = AnswerWriter(records)
        if question.alternatives:
            conversation.ask_for_clarification(writer, question)
        else:
            ANSWER_FUNCTIONS[question.topic.intent](writer, question)
            conversation.add_source_notes(writer, question)
        is_aside = question.topic.intent in (Intent.SMALL_TALK, Intent.OUT_OF_SCOPE)
        return Reply(writer.build_answer(), previous if is_aside else question.topic)
