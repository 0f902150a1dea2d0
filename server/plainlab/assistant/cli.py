"""`npm run --silent classify`: the intent and analytes of each message on standard input, as JSON lines."""

import json
import sys
from datetime import date

from pydantic import BaseModel, ValidationError

from plainlab.assistant.understanding.messages import understand_message
from plainlab.enums import Language


class InputLine(BaseModel):
    id: str | int
    language: Language
    text: str
    previous_text: str | None = None


def classify_line(line: InputLine) -> dict[str, object]:
    today = date.today()
    previous = understand_message(line.previous_text, line.language, today).topic if line.previous_text else None
    topic = understand_message(line.text, line.language, today, previous).topic
    return {"id": line.id, "intent": topic.intent, "analyteCodes": topic.analyte_codes}


def main() -> None:
    for line_number, text in enumerate(sys.stdin, start=1):
        if not text.strip():
            continue
        try:
            line = InputLine.model_validate_json(text)
        except ValidationError as error:
            raise SystemExit(f"line {line_number} is not a valid message: {error}") from error
        print(json.dumps(classify_line(line)))


if __name__ == "__main__":
    main()
