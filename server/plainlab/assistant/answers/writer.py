"""Collects the parts of an answer while it is written."""

from collections.abc import Iterable
from datetime import date
from uuid import UUID

from plainlab.analysis.interpretation.comparisons import Change
from plainlab.analysis.interpretation.formatting import (
    format_date,
    format_quantity,
    format_result,
    join_sentences,
    lower_name,
)
from plainlab.analysis.interpretation.notices import describe_notice
from plainlab.analysis.interpretation.values import InterpretedValue
from plainlab.assistant.answers.answer import Answer, Card, CardKind, Caution
from plainlab.assistant.intents import Intent
from plainlab.assistant.records import History, ProfileRecords, Result
from plainlab.assistant.templates import render_text
from plainlab.catalog.templates import render_template
from plainlab.catalog.texts import get_analyte_text

MAX_CARD_COUNT = 6
MAX_SUGGESTION_COUNT = 3


class AnswerWriter:
    def __init__(self, records: ProfileRecords) -> None:
        self.records = records
        self.language = records.language
        self.caution: Caution | None = None
        self.doctor_question: str | None = None
        self._paragraphs: list[str] = []
        self._highlights: list[str] = []
        self._cards: list[Card] = []
        self._suggestions: list[str] = []
        self._source_report_ids: set[UUID] = set()

    def render(self, key: str, **parameters: str | int | date) -> str:
        formatted = {
            name: format_date(value, self.language) if isinstance(value, date) else value
            for name, value in parameters.items()
        }
        return render_text(key, self.language, **formatted)

    def render_with_name(self, key: str, code: str, **parameters: str | int | date) -> str:
        """Fill a template whose {name} is capitalised only where it opens the sentence."""
        name = self.get_name(code)
        text = self.render(key, name=name, **parameters)
        return text if text.startswith(name) else self.render(key, name=lower_name(name, self.language), **parameters)

    def get_name(self, code: str) -> str:
        text = get_analyte_text(code, self.language)
        return text.name if text else self.records.names_by_code[code]

    def add_paragraph(self, *sentences: str | None) -> None:
        if text := join_sentences(sentences):
            self._paragraphs.append(text)

    def prepend_paragraph(self, text: str) -> None:
        self._paragraphs.insert(0, text)

    def add_list(self, introduction: str, lines: Iterable[str]) -> None:
        self._paragraphs.append("\n".join(join_sentences([line]) for line in (introduction, *lines)))

    def highlight(self, text: str) -> str:
        self._highlights.append(text)
        return text

    def add_card(self, card: Card) -> None:
        self._cards.append(card)

    def add_sources(self, results: Iterable[Result]) -> None:
        self._source_report_ids.update(result.report_id for result in results)

    def cite_result(self, history: History) -> str:
        """Link the last result of `history` and return it as text. Its sentence may also quote the one before."""
        result = history[-1]
        self.add_sources(history[-2:])
        self.add_card(Card(CardKind.VALUE, result.row.analyte_code, result.report_id, result.value_id))
        return self.highlight(format_result(result.row, self.language))

    def format_earlier_result(self, earlier: Result, later: Result, change: Change | None) -> str:
        """Return `earlier` as printed, followed by its equivalent in the unit of `later` if the number differs."""
        text = format_result(earlier.row, self.language)
        if change is None or change.previous_value is None or change.previous_value == earlier.row.value:
            return text
        return f"{text} ≈ {format_quantity(change.previous_value, later.row.unit, self.language)}"

    def describe_result_line(self, history: History, value: InterpretedValue) -> str:
        return self.render(
            "value.line",
            name=value.display_name,
            value=self.cite_result(history),
            flag=render_template(f"flag.{value.flag}", self.language),
            date=history[-1].lab_date,
        )

    def describe_notice(self, result: Result, value: InterpretedValue) -> str | None:
        if value.notice is None:
            return None
        return describe_notice(value.notice, value.display_name, result.lab_date, self.records.today, self.language)

    def suggest(self, intent: Intent, code: str | None = None) -> None:
        key = f"prompt.{intent}"
        self._suggestions.append(self.render_with_name(key, code) if code else self.render(key))

    def build_answer(self) -> Answer:
        return Answer(
            text="\n\n".join(self._paragraphs),
            highlights=tuple(dict.fromkeys(self._highlights)),
            cards=tuple(dict.fromkeys(self._cards))[:MAX_CARD_COUNT],
            suggestions=tuple(dict.fromkeys(self._suggestions))[:MAX_SUGGESTION_COUNT],
            caution=self.caution,
            doctor_question=self.doctor_question,
            source_report_ids=frozenset(self._source_report_ids),
        )
