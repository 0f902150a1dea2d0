"""Lays out the visit summary on one or two A4 pages."""

import io
from collections.abc import Sequence
from functools import partial
from xml.sax.saxutils import escape

from reportlab.graphics.shapes import Circle, Drawing, PolyLine
from reportlab.lib.colors import Color, HexColor
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import CondPageBreak, Flowable, KeepInFrame, PageBreak, Paragraph, SimpleDocTemplate, Table

from plainlab.assistant.templates import render_text
from plainlab.assistant.visit.content import Finding, VisitContent
from plainlab.catalog.templates import render_template
from plainlab.enums import Flag, Language
from plainlab.fonts import BOLD_FONT, REGULAR_FONT

MARGIN = 44
FOOTER_HEIGHT = 20
# SimpleDocTemplate's frame has this much padding on each side.
FRAME_PADDING = 6
CONTENT_WIDTH = A4[0] - 2 * (MARGIN + FRAME_PADDING)
CONTENT_HEIGHT = A4[1] - 2 * (MARGIN + FRAME_PADDING) - FOOTER_HEIGHT
MAX_PAGE_COUNT = 2
# A section starts on the next page if less than this is left, so that no heading stands alone.
MIN_SECTION_HEIGHT = 100
FINDING_COLUMNS = {"test": 0.27, "result": 0.2, "range": 0.13, "earlier": 0.27, "trend": 0.13}
TRACKER_COLUMNS = {"test": 0.18, "average": 0.19, "span": 0.29, "count": 0.1, "period": 0.24}
SPARKLINE_WIDTH, SPARKLINE_HEIGHT, SPARKLINE_DOT_RADIUS = 54, 20, 2

FOREGROUND, MUTED, LINE = HexColor("#111827"), HexColor("#4B5563"), HexColor("#E5E7EB")
PRIMARY, PRIMARY_TINT = HexColor("#0F766E"), HexColor("#E6F5F2")
OUTSIDE, DISCUSS = HexColor("#9A3412"), HexColor("#4338CA")

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9.5, leading=13.5, textColor=FOREGROUND)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT)
CAPTION = ParagraphStyle("caption", BODY, fontSize=8, leading=11.5, textColor=MUTED)
TEXT_BLOCK = ParagraphStyle("text_block", BODY, spaceBefore=4)
NOTICE = ParagraphStyle("notice", STRONG, textColor=OUTSIDE, spaceAfter=5)
QUESTION = ParagraphStyle("question", TEXT_BLOCK, leftIndent=20, bulletFontName=BOLD_FONT, bulletFontSize=9.5)
OVERLINE = ParagraphStyle("overline", STRONG, textColor=PRIMARY)
TITLE = ParagraphStyle("title", STRONG, fontSize=20, leading=27)
HEADING = ParagraphStyle("heading", STRONG, fontSize=12, leading=16, textColor=PRIMARY, spaceBefore=16, spaceAfter=5)
TABLE_STYLE = [
    ("BACKGROUND", (0, 0), (-1, 0), PRIMARY_TINT),
    ("LINEBELOW", (0, 1), (-1, -1), 0.5, LINE),
    ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
    ("TOPPADDING", (0, 0), (-1, -1), 4),
    ("BOTTOMPADDING", (0, 0), (-1, -1), 4),
]


def render_visit_pdf(content: VisitContent) -> bytes:
    data, page_count = _build_document(content, [*_build_results(content), *_build_context(content)])
    if page_count <= MAX_PAGE_COUNT:
        return data
    # Unusually long content is scaled down rather than cut.
    first_page, second_page = (
        KeepInFrame(CONTENT_WIDTH, CONTENT_HEIGHT, flowables, mode="shrink")
        for flowables in (_build_results(content), _build_context(content))
    )
    return _build_document(content, [first_page, PageBreak(), second_page])[0]


def _build_document(content: VisitContent, flowables: list[Flowable]) -> tuple[bytes, int]:
    output = io.BytesIO()
    document = SimpleDocTemplate(
        output,
        pagesize=A4,
        leftMargin=MARGIN,
        rightMargin=MARGIN,
        topMargin=MARGIN,
        bottomMargin=MARGIN + FOOTER_HEIGHT,
        title=render_text("pdf.title", content.language),
        author="Plainlab",
        lang=content.language.value,
    )
    draw_footer = partial(_draw_footer, content)
    document.build(flowables, onFirstPage=draw_footer, onLaterPages=draw_footer)
    return output.getvalue(), document.page


def _draw_footer(content: VisitContent, canvas: Canvas, _document: SimpleDocTemplate) -> None:
    footer = _build_text(f"{content.patient_name} · {render_text('pdf.footer', content.language)}", CAPTION)
    _, height = footer.wrap(CONTENT_WIDTH, FOOTER_HEIGHT)
    footer.drawOn(canvas, MARGIN + FRAME_PADDING, MARGIN + FOOTER_HEIGHT - FRAME_PADDING - height)


def _build_results(content: VisitContent) -> list[Flowable]:
    language = content.language
    flowables = [
        _build_text(render_text("pdf.title", language), OVERLINE),
        _build_text(content.patient_name, TITLE),
        _build_text(content.details, CAPTION),
        _build_text(render_text("pdf.findings", language), HEADING),
        *(_build_text(notice, NOTICE) for notice in content.notices),
    ]
    if content.findings:
        rows = [_build_finding_row(finding, language) for finding in content.findings]
        flowables.append(_build_table(FINDING_COLUMNS, rows, language))
    return [*flowables, _build_text(content.findings_note, TEXT_BLOCK)]


def _build_context(content: VisitContent) -> list[Flowable]:
    language = content.language
    tracker_rows = [
        [_build_text(cell, style) for cell, style in zip(row, (STRONG, BODY, CAPTION, CAPTION, CAPTION), strict=True)]
        for row in content.tracker_rows
    ]
    sections = {
        render_template("share.questions", language): [
            Paragraph(escape(text), QUESTION, bulletText=f"{number}.")
            for number, text in enumerate(content.questions, start=1)
        ],
        render_text("pdf.trackers", language): tracker_rows and [_build_table(TRACKER_COLUMNS, tracker_rows, language)],
        render_text("pdf.illness", language): [_build_text(text, TEXT_BLOCK) for text in content.illnesses],
    }
    return [
        flowable
        for title, flowables in sections.items()
        if flowables
        for flowable in (CondPageBreak(MIN_SECTION_HEIGHT), _build_text(title, HEADING), *flowables)
    ]


def _build_finding_row(finding: Finding, language: Language) -> list[object]:
    color = OUTSIDE if finding.flag in (Flag.LOW, Flag.HIGH) else DISCUSS
    flag_style = ParagraphStyle("flag", CAPTION, fontName=BOLD_FONT, textColor=color)
    return [
        [_build_text(finding.name, STRONG), _build_text(finding.details, CAPTION)],
        [
            _build_text(finding.result, STRONG),
            _build_text(render_template(f"flag.{finding.flag}", language), flag_style),
        ],
        _build_text(finding.range, BODY),
        [_build_text(text, CAPTION) for text in finding.earlier_results or ["–"]],
        _draw_sparkline(finding.trend_points, color),
    ]


def _build_table(columns: dict[str, float], rows: Sequence[Sequence[object]], language: Language) -> Table:
    header = [_build_text(render_text(f"pdf.column.{name}", language), CAPTION) for name in columns]
    widths = [CONTENT_WIDTH * fraction for fraction in columns.values()]
    return Table([header, *rows], colWidths=widths, repeatRows=1, style=TABLE_STYLE)


def _draw_sparkline(points: Sequence[tuple[int, float]], color: Color) -> Drawing:
    drawing = Drawing(SPARKLINE_WIDTH, SPARKLINE_HEIGHT)
    if len(points) > 1:
        days, heights = zip(*points, strict=True)
        positions = list(zip(_scale(days, SPARKLINE_WIDTH), _scale(heights, SPARKLINE_HEIGHT), strict=True))
        drawing.add(PolyLine(positions, strokeColor=color, strokeWidth=1.2, strokeLineJoin=1))
        drawing.add(Circle(*positions[-1], SPARKLINE_DOT_RADIUS, fillColor=color, strokeColor=None))
    return drawing


def _scale(numbers: Sequence[float], length: float) -> list[float]:
    low, span = min(numbers), max(numbers) - min(numbers)
    inner_length = length - 2 * SPARKLINE_DOT_RADIUS
    return [SPARKLINE_DOT_RADIUS + inner_length * ((number - low) / span if span else 0.5) for number in numbers]


def _build_text(text: str, style: ParagraphStyle) -> Paragraph:
    """A Paragraph parses markup, so names and questions are escaped."""
    return Paragraph(escape(text), style)
