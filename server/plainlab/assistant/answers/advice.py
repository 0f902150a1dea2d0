"""Answers that point to a doctor: safety replies, questions for a visit, retesting and preparation."""

from collections.abc import Sequence
from dataclasses import replace
from functools import cache

from sqlalchemy import select

from plainlab.analysis.interpretation.formatting import format_date
from plainlab.analysis.interpretation.questions import write_questions
from plainlab.assistant.answers.answer import Card, CardKind, Caution
from plainlab.assistant.answers.subjects import MAX_SUBJECT_COUNT, load_analyte_hints, load_subjects, render_with_names
from plainlab.assistant.answers.values import list_results
from plainlab.assistant.answers.writer import AnswerWriter
from plainlab.assistant.intents import Intent
from plainlab.assistant.records import History, interpret_last
from plainlab.assistant.understanding.concepts import PhraseIndex
from plainlab.assistant.understanding.messages import Question
from plainlab.catalog.texts import get_analyte_text
from plainlab.reminders.models import Reminder


def answer_emergency(writer: AnswerWriter, question: Question) -> None:
    """Reads no record, so that nothing delays or dilutes it."""
    writer.caution = Caution.EMERGENCY
    if "self_harm" in question.concepts:
        writer.add_paragraph(writer.render("emergency.self_harm"))
        return
    writer.add_paragraph(writer.render("emergency.medical"))
    # The classifier alone cannot tell despair from a bodily emergency, and an overdose may be either.
    if not question.is_decided_by_rule or "ingestion" in question.concepts:
        writer.add_paragraph(writer.render("emergency.despair"))


def answer_diagnosis_request(writer: AnswerWriter, question: Question) -> None:
    writer.add_paragraph(writer.render("diagnosis.intro"))
    if histories := load_subjects(writer, _add_condition_tests(question), max_length=2):
        list_results(writer, "diagnosis.results", histories)
    _offer_doctor_question(writer, writer.render("diagnosis.question"))
    writer.suggest(Intent.OUT_OF_RANGE)
    writer.suggest(Intent.APPOINTMENT_QUESTIONS)


def answer_treatment_request(writer: AnswerWriter, question: Question) -> None:
    writer.add_paragraph(writer.render("treatment.intro"))
    doctor_question = writer.render("treatment.question")
    if histories := load_subjects(writer, question, max_length=2):
        history = min(histories, key=lambda history: interpret_last(history).rank)
        result = history[-1]
        doctor_question = writer.render_with_name(
            "treatment.value_question", result.row.analyte_code, value=writer.cite_result(history), date=result.lab_date
        )
        writer.add_paragraph(writer.describe_notice(result, interpret_last(history)))
    _offer_doctor_question(writer, doctor_question)
    writer.suggest(Intent.APPOINTMENT_QUESTIONS)


def answer_appointment_questions(writer: AnswerWriter, question: Question) -> None:
    histories = load_subjects(writer, question, max_length=2)
    values = [interpret_last(history) for history in histories]
    if not any(value.is_finding for value in values) and (summary := writer.records.overall_summary):
        histories, values = list(writer.records.recent_histories.values()), summary.values
    if values:
        lines = [f"• {text}" for text in write_questions(values, writer.language)]
        writer.add_list(writer.render("appointment.intro"), lines)
        writer.add_paragraph(*_list_notices(writer, histories))
        writer.add_paragraph(writer.render("appointment.closing"))
        writer.add_sources(result for history in histories for result in history[-2:])
    else:
        writer.add_paragraph(writer.render("appointment.no_results"))
    writer.add_card(Card(CardKind.VISIT))


def answer_retest(writer: AnswerWriter, question: Question) -> None:
    histories = load_subjects(writer, question, max_length=1)
    writer.add_paragraph(writer.render("retest.general"), *(_describe_last_test(writer, h) for h in histories))
    writer.add_paragraph(*_list_notices(writer, histories))
    codes = {history[-1].row.analyte_code for history in histories} | set(question.topic.analyte_codes)
    reminders = writer.records.session.scalars(
        select(Reminder).where(Reminder.profile_id == writer.records.profile.id).order_by(Reminder.due_date)
    )
    lines = [
        f"• {reminder.display_name}: {writer.highlight(format_date(reminder.due_date, writer.language))}"
        for reminder in reminders
        if not reminder.done and (not codes or reminder.analyte_code in codes)
    ]
    if lines:
        writer.add_list(writer.render("retest.reminders"), lines[:MAX_SUBJECT_COUNT])
    elif writer.records.names_by_code:
        writer.add_paragraph(writer.render("retest.set_reminder"))
    writer.suggest(Intent.TEST_PREPARATION)
    writer.suggest(Intent.APPOINTMENT_QUESTIONS)


def answer_test_preparation(writer: AnswerWriter, question: Question) -> None:
    codes = question.topic.analyte_codes
    is_child = writer.records.profile.get_patient().build_context(writer.records.today).is_child
    rules = [
        render_with_names(writer, f"preparation.{rule}", matching_codes)
        for rule, rule_codes in load_analyte_hints()["preparation"].items()
        if (matching_codes := [code for code in codes if code in rule_codes]) and not (is_child and rule == "fasting")
    ]
    if len(codes) == 1 and (text := get_analyte_text(codes[0], writer.language)):
        # `factors` refers to the test as "it", so a sentence that names the test comes first.
        writer.add_paragraph(*(rules or [text.about]), text.factors)
    else:
        writer.add_paragraph(*rules)
    if is_child:
        # An adult's overnight fast can make a small child hypoglycaemic.
        writer.add_paragraph(writer.render("preparation.child"))
    elif not rules or "lifestyle" in question.concepts:
        writer.add_paragraph(writer.render("preparation.general"))
    writer.add_paragraph(writer.render("preparation.closing"))


def _add_condition_tests(question: Question) -> Question:
    matches = _load_condition_index().find_matches(question.words)
    codes = (*question.topic.analyte_codes, *(code for match in matches for code in match.name.split()))
    return replace(question, topic=replace(question.topic, analyte_codes=codes))


@cache
def _load_condition_index() -> PhraseIndex:
    return PhraseIndex(load_analyte_hints()["conditions"])


def _list_notices(writer: AnswerWriter, histories: Sequence[History]) -> list[str | None]:
    return [writer.describe_notice(history[-1], history[-1].interpret()) for history in histories]


def _describe_last_test(writer: AnswerWriter, history: History) -> str:
    writer.cite_result(history)
    return writer.render_with_name("value.latest", history[-1].row.analyte_code, date=history[-1].lab_date)


def _offer_doctor_question(writer: AnswerWriter, doctor_question: str) -> None:
    writer.caution = Caution.DISCLAIMER
    writer.doctor_question = doctor_question
    writer.add_paragraph(writer.render("you_could_ask", question=doctor_question))
