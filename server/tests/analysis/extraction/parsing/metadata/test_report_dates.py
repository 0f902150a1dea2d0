from datetime import date

import pytest

from plainlab.analysis.printed import ReportReviewReason
from tests.support.text_pages import parse_text

ROW = "Sodium    140    mmol/L    135-145"


def parse_header(text, is_ocr=False):
    return parse_text(f"{text}\n\n{ROW}", is_ocr=is_ocr)


@pytest.mark.parametrize(
    "text",
    [
        "Reported: 16 Feb 2024    Received: 15 Feb 2024    Collected: 14 Feb 2024",
        "Befunddatum: 16.02.2024    Probeneingang: 14.02.2024",
        "Рік нар. 1979    Стать Ч    Дата 14.02.24",
        "Observation date: 14-Feb-2024    Date received: 15 Feb 2024",
        "« 14 » лютого 2024 р.",
        "Fecha de impresión: 20/02/2024    Fecha de validación: 14/02/2024",
        "Замовлення: 5829078 / 14.02.2024    Дата видачі: 16.02.2024",
        "АНАЛІЗ КРОВІ\n«14» лютого 2024 р.\n\n\nДата видачі 16.02.2024",
        "Дата: 14.02.2024\nЛицензия № 12 от 01.03.2019",
    ],
)
def test_lab_date_is_the_closest_to_the_collection(text):
    assert parse_header(text).lab_date == date(2024, 2, 14)


@pytest.mark.parametrize(
    "text",
    [
        "Fecha informe     Fecha extracción\n16/02/2024        14/02/2024",
        "16.02.2024        14 лютий 2024\nдата друку        дата забору",
    ],
)
def test_label_can_stand_above_or_below_its_date(text):
    assert parse_header(text).lab_date == date(2024, 2, 14)


@pytest.mark.parametrize("text", ["Date of birth: 03.03.1955", "Muster, Lena *03.03.1955", "03.03.1955 р.н."])
def test_birth_date_is_never_the_lab_date(text):
    report = parse_header(text)
    assert (report.lab_date, report.birth_date) == (None, date(1955, 3, 3))


def test_two_digit_birth_year_is_in_the_past():
    assert parse_header("DOB: 16/08/52    Collected: 13/03/25").birth_date == date(1952, 8, 16)


@pytest.mark.parametrize(
    ("evidence", "expected"),
    [
        ("DOB: 04/19/1962", date(2025, 12, 7)),
        ("DOB: 19/04/1962", date(2025, 7, 12)),
        ("Reported: 12/8/2025", date(2025, 12, 7)),
        ("12 Main St, Springfield, IL 62701", date(2025, 12, 7)),
        ("NHS No 999 000 4172", date(2025, 7, 12)),
        ("Paciente: fecha de la muestra, valores de referencia", date(2025, 7, 12)),
    ],
)
def test_day_and_month_order_is_settled_by_the_report(evidence, expected):
    report = parse_header(f"{evidence}\nCollected: 12/7/2025")
    assert (report.lab_date, report.date_review_reason) == (expected, None)


def test_day_and_month_order_without_evidence_needs_review():
    assert parse_header("Collected: 12/7/2025").date_review_reason is ReportReviewReason.AMBIGUOUS_DATE


def test_illegible_collection_date_makes_its_substitute_need_review():
    report = parse_header("Дата взятия: ?? ???? 2026\nДата выдачи: 23.04.2026", is_ocr=True)
    assert report.date_review_reason is ReportReviewReason.AMBIGUOUS_DATE


def test_print_date_alone_needs_review():
    assert parse_header("Printed: 16 Feb 2024").date_review_reason is ReportReviewReason.AMBIGUOUS_DATE


def test_label_reaches_across_a_weekday_so_that_a_photo_needs_no_review():
    report = parse_header("FECHA: viernes, 27 de marzo de 2026", is_ocr=True)
    assert (report.lab_date, report.date_review_reason) == (date(2026, 3, 27), None)


def test_collection_date_of_the_newest_column_wins_over_its_receipt_date():
    text = """
    Entnahmedatum                18.11.25    09.09.26
    Eingang                      18.11.25    10.09.26
    Analyse       Referenz       Vorwert     Resultat
    Leukozyten    3.0 - 9.6      7.2         8.9
    """
    assert parse_text(text).lab_date == date(2026, 9, 9)


def test_date_beside_the_birth_date_keeps_its_own_caption():
    text = "Maren T.                 Date of service\nborn Jan 3, 1985         May 12, 2026"
    assert parse_header(text).lab_date == date(2026, 5, 12)


def test_date_and_time_that_a_browser_prints_above_the_page_need_review():
    assert parse_header("21/06/26, 9:14 PM").date_review_reason is ReportReviewReason.AMBIGUOUS_DATE
