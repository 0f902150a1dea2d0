"""Faults that users of similar apps reported, as far as they arise in extraction."""

from datetime import date
from decimal import Decimal

import pytest

from plainlab.analysis.extraction.decoding.reader import read_pages
from plainlab.analysis.interpretation.context import PatientContext
from plainlab.analysis.interpretation.values import interpret_value
from plainlab.analysis.printed import ReportReviewReason
from plainlab.catalog.analytes import get_analyte, list_analytes
from plainlab.catalog.conversion import convert_value
from plainlab.enums import Comparator, Flag, Specimen
from tests.support.pages import build_pdf, list_rows
from tests.support.text_pages import describe_rows, parse_row, parse_text


def get_flag(row):
    return interpret_value(row, PatientContext()).flag


def test_comparator_is_kept():
    row = parse_row("Rheumatoid factor <10 IU/mL    <14")
    assert (row.comparator, row.value, get_flag(row)) == (Comparator.LESS, 10, Flag.IN_RANGE)


def test_comparator_that_straddles_a_bound_is_unknown():
    assert get_flag(parse_row("TSH    <0.5    0.4-4.0")) is Flag.UNKNOWN


def test_bounds_are_not_confused_with_the_value():
    assert describe_rows(parse_text("Leukozyten 5.1 /nl 3.9-10.2")) == ["Leukozyten | 5.1 | /nl | 3.9..10.2"]


def test_one_sided_range_is_kept():
    row = parse_row("eGFR 92 >59")
    assert (row.ranges[0].low, get_flag(row)) == (59, Flag.IN_RANGE)


def test_range_stays_in_the_unit_of_its_value():
    assert describe_rows(parse_text("Hematocrit 43 % 37.5-51.0")) == ["Hematocrit | 43 | % | 37.5..51.0"]


def test_percentage_and_count_are_two_analytes():
    report = parse_text("Lymphocytes 30 %\nLymphocytes 1.8 10^9/L")
    assert [row.analyte_code for row in report.rows] == ["lymphocytes_percent", "lymphocytes_count"]


def test_rows_under_urinalysis_are_urine_analytes():
    report = parse_text("Urinalysis\nProtein 0.1 g/L\nLeukocytes 2 /hpf")
    assert [get_analyte(row.analyte_code).specimen for row in report.rows] == [Specimen.URINE, Specimen.URINE]


def test_urea_is_not_urea_nitrogen():
    assert parse_row("Urea 30 mg/dL").analyte_code != parse_row("BUN 14 mg/dL").analyte_code


def test_test_in_two_units_is_one_analyte():
    report = parse_text("Calcium    96 mg/L    2.40 mmol/L")
    assert [(row.analyte_code, row.unit) for row in report.rows] == [("calcium", "mg/L"), ("calcium", "mmol/L")]


def test_count_per_microlitre_keeps_its_magnitude():
    row = parse_row("WBC 6200 /uL")
    assert convert_value(row.value, row.unit, "10^9/L", row.analyte_code) == Decimal("6.2")


def test_previous_result_and_its_date_are_ignored():
    report = parse_text("""
        Test    Result    Previous result      Units
        WBC     7.1       5.8 (02/03/2024)     10^9/L
    """)
    assert (describe_rows(report), report.lab_date) == (["WBC | 7.1 | 10^9/L |"], None)


def test_normal_tier_is_the_range():
    row = parse_row("Glucose    105    Normal 70-99, Prediabetes 100-125")
    value = interpret_value(row, PatientContext())
    assert (value.selected_range.low, value.selected_range.high, value.flag) == (70, 99, Flag.HIGH)


def test_unexpected_qualitative_result_is_text_to_discuss():
    row = parse_row("Nitrite    positive    negative")
    assert (row.value, row.text_value, get_flag(row)) == (None, "positive", Flag.DISCUSS)


def test_unknown_row_is_kept_and_unreadable_row_is_reported():
    names = [analyte.list_aliases()[0] for analyte in list_analytes() if analyte.unit == "mmol/L"][:18]
    lines = [f"{name:40}{index + 1:<8}mmol/L    1 - 20" for index, name in enumerate([*names, "Zorvanic acid"])]
    report = parse_text("\n".join([*lines, f"{'Potassium':40}{'~?':8}mmol/L    3.5 - 5.1"]), is_ocr=True)
    assert (len(report.rows), report.rows[-1].printed_name, len(report.unread_lines)) == (19, "Zorvanic acid", 1)


def test_birth_date_and_print_date_are_not_the_lab_date():
    report = parse_text("Geb. 03.03.1955    Entnahme 14.02.2024    Druck 16.02.2024\nKalium 4,2 mmol/l")
    assert report.lab_date == date(2024, 2, 14)


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Kalium 4,2", "4.2"),
        ("Plaquetas 250.000 /µL", "250000"),
        ("Platelets 1,72,000 /cmm", "172000"),
        ("Ferritin 1 750 µg/L", "1750"),
    ],
)
def test_separators_are_understood(line, expected):
    assert parse_row(line).value == Decimal(expected)


def test_bundle_of_two_reports_needs_review():
    report = parse_text("Collected: 2022-05-14\nSodium 140 mmol/L", "Collected: 2024-06-20\nSodium 138 mmol/L")
    assert report.date_review_reason is ReportReviewReason.SEVERAL_DATES


def test_page_whose_text_layer_is_glyph_codes_is_read_by_ocr():
    names = ("Гемоглобин", "Креатинин", "Глюкоза", "Ферритин", "Холестерин")

    def draw_page(canvas):
        for index, name in enumerate(names):
            canvas.drawString(50, 700 - 20 * index, name)
            canvas.drawString(250, 700 - 20 * index, f"{index + 1}4,5")

    [page] = read_pages([build_pdf(draw_page).replace(b"/ToUnicode", b"/NoUnicode")])
    assert list_rows(page)[0] == "Гемоглобин 14,5"
