"""Draws invented lab reports for the demo account, tests and benchmarks."""

import io
from datetime import date
from itertools import batched
from typing import NamedTuple

from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

from plainlab.analysis.extraction.decoding.pdf import open_pdf, render_pdf_page
from plainlab.enums import Language
from plainlab.fonts import BOLD_FONT, REGULAR_FONT
from plainlab.schemas import Schema

COLUMN_POSITIONS = (48, 250, 330, 420)
LINE_HEIGHT = 22
PHOTO_DPI = 170

DATE_LINES = {
    Language.EN: "Collected: {:%Y-%m-%d}",
    Language.ES: "Fecha de toma de muestra: {:%d/%m/%Y}",
    Language.DE: "Entnahme: {:%d.%m.%Y}",
    Language.UK: "Дата забору: {:%d.%m.%Y}",
    Language.RU: "Дата взятия: {:%d.%m.%Y}",
}
COLUMN_HEADERS = {
    Language.EN: ("Test", "Result", "Units", "Reference range"),
    Language.ES: ("Prueba", "Resultado", "Unidades", "Valores de referencia"),
    Language.DE: ("Untersuchung", "Ergebnis", "Einheit", "Referenzbereich"),
    Language.UK: ("Показник", "Результат", "Одиниці", "Референтні значення"),
    Language.RU: ("Исследование", "Результат", "Единицы", "Референсные значения"),
}


class SampleRow(NamedTuple):
    name: str
    value: str
    unit: str = ""
    range: str = ""


class SampleReport(Schema):
    rows: list[SampleRow]
    lab_date: date | None = None
    lab_name: str = "Northside Laboratory"
    language: Language = Language.EN
    # Printed under the lab's name, such as "Sex: Male".
    header_lines: tuple[str, ...] = ()
    rows_per_page: int = 28
    password: str | None = None


def render_pdf(report: SampleReport) -> bytes:
    """The same report always gives the same bytes."""
    output = io.BytesIO()
    canvas = Canvas(output, pagesize=A4, invariant=True, encrypt=report.password)
    for rows in list(batched(report.rows, report.rows_per_page, strict=False)) or [()]:
        draw_page(canvas, report, rows)
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def draw_page(canvas: Canvas, report: SampleReport, rows: tuple[SampleRow, ...]) -> None:
    baseline = A4[1] - 60
    canvas.setFont(BOLD_FONT, 16)
    canvas.drawString(COLUMN_POSITIONS[0], baseline, report.lab_name)

    date_lines = [DATE_LINES[report.language].format(report.lab_date)] if report.lab_date else []
    lines: list[tuple[str, tuple[str, ...]]] = [(REGULAR_FONT, (text,)) for text in (*report.header_lines, *date_lines)]
    if rows:
        lines += [(REGULAR_FONT, ()), (BOLD_FONT, COLUMN_HEADERS[report.language])]
        lines += [(REGULAR_FONT, row) for row in rows]
    for font_name, cells in lines:
        baseline -= LINE_HEIGHT
        canvas.setFont(font_name, 10)
        for left, cell in zip(COLUMN_POSITIONS, cells, strict=False):
            canvas.drawString(left, baseline, cell)


def render_photos(report: SampleReport) -> list[bytes]:
    """Return one JPEG for each page."""
    photos = []
    with open_pdf(render_pdf(report)) as document:
        for page in document:
            output = io.BytesIO()
            render_pdf_page(page, PHOTO_DPI).convert("RGB").save(output, "JPEG", quality=85)
            photos.append(output.getvalue())
    return photos
