"""Analyses the files of one report without a database and prints the result as JSON."""

import argparse
import json
from collections.abc import Sequence
from decimal import Decimal
from pathlib import Path

from plainlab.analysis.analyzer import LocalLabAnalyzer
from plainlab.analysis.errors import AnalysisError
from plainlab.analysis.interpretation.context import PatientContext
from plainlab.analysis.interpretation.values import interpret_value
from plainlab.analysis.patient import Patient
from plainlab.analysis.printed import PrintedReport, PrintedRow, ReportReviewReason
from plainlab.catalog.analytes import get_analyte
from plainlab.enums import Language, Sex

type JsonObject = dict[str, object]


def main(argv: Sequence[str] | None = None) -> None:
    parser = argparse.ArgumentParser(prog="npm run analyse --", description=__doc__)
    parser.add_argument("paths", nargs="+", type=Path, metavar="FILE", help="a PDF, or one image per page")
    parser.add_argument("--sex", type=Sex, choices=Sex)
    parser.add_argument("--age", type=float, metavar="YEARS")
    parser.add_argument("--language", type=Language, choices=Language, default=Language.EN, help="of the explanations")
    arguments = parser.parse_args(argv)
    try:
        files = [path.read_bytes() for path in arguments.paths]
    except OSError as error:
        parser.error(f"cannot read {error.filename}: {error.strerror}")
    context = PatientContext(sex=arguments.sex, age_years=arguments.age, language=arguments.language)
    print(json.dumps(analyse_files(files, context), ensure_ascii=False, indent=2))


def analyse_files(files: Sequence[bytes], context: PatientContext) -> JsonObject:
    patient = Patient(context.language, context.sex)
    try:
        analysis = LocalLabAnalyzer().analyse(files, patient, on_progress=lambda *_: None)
    except AnalysisError as error:
        return describe_failure(error)
    return describe_report(analysis.printed_report, analysis.review_reasons, context)


def describe_failure(error: AnalysisError) -> JsonObject:
    return {
        "status": "failed",
        "errorCode": error.code,
        "errorDetail": error.detail,
        "reviewReasons": [],
        "labDate": None,
        "labName": None,
        "sourceLanguage": None,
        "unreadLineCount": 0,
        "values": [],
    }


def describe_report(
    report: PrintedReport, review_reasons: Sequence[ReportReviewReason], context: PatientContext
) -> JsonObject:
    return {
        "status": "needs_review" if review_reasons else "ready",
        "errorCode": None,
        "errorDetail": None,
        "reviewReasons": review_reasons,
        "labDate": report.lab_date.isoformat() if report.lab_date else None,
        "labName": report.lab_name,
        "sourceLanguage": report.language,
        "unreadLineCount": len(report.unread_lines),
        "values": [describe_row(row, context) for row in report.rows],
    }


def describe_row(row: PrintedRow, context: PatientContext) -> JsonObject:
    value = interpret_value(row, context)
    selected_range = value.selected_range
    return {
        "printedName": row.printed_name,
        "analyteCode": row.analyte_code,
        "inCatalog": get_analyte(row.analyte_code) is not None,
        "displayName": value.display_name,
        "value": convert_number(row.value),
        "comparator": row.comparator,
        "textValue": row.text_value,
        "unit": row.unit,
        "refLow": convert_number(selected_range.low) if selected_range else None,
        "refHigh": convert_number(selected_range.high) if selected_range else None,
        "refText": row.ref_text,
        "flag": value.flag,
        "needsReview": row.review_reason is not None,
        "reviewReason": row.review_reason,
        "explanation": value.explanation,
    }


def convert_number(number: Decimal | None) -> float | None:
    return None if number is None else float(number)


if __name__ == "__main__":
    main()
