"""Writes records as CSV that a spreadsheet cannot mistake for formulas."""

import csv
import io
import json
import re
from collections.abc import Sequence
from typing import Any

type Record = dict[str, Any]

NUMBER_PATTERN = re.compile(r"-?[0-9]+(\.[0-9]+)?")
# Where the list separator is ";", a spreadsheet ignores our quotes and starts a cell after one or after a line break.
FORMULA_START_PATTERN = re.compile(r"""(?:^|(?<=[;\t\r\n]))(?=[\s"]*[-=+@\uff0d\uff1d\uff0b\uff20])""")


def escape_formulas(text: str) -> str:
    return text if NUMBER_PATTERN.fullmatch(text) else FORMULA_START_PATTERN.sub("'", text)


def format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, list) and all(isinstance(item, str) for item in value):
        value = ", ".join(value)
    return escape_formulas(value if isinstance(value, str) else json.dumps(value, ensure_ascii=False))


def render_csv(records: Sequence[Record], columns: Sequence[str]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(columns)
    writer.writerows([format_cell(record[column]) for column in columns] for record in records)
    # Without the byte order mark, Excel reads the file in a legacy encoding.
    return output.getvalue().encode("utf-8-sig")
