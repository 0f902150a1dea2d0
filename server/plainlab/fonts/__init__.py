"""Inter, registered with ReportLab, whose built-in fonts have no Cyrillic. OFL.txt is its licence."""

from pathlib import Path

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

FONT_DIRECTORY = Path(__file__).parent
REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-Bold"

for font_name in (REGULAR_FONT, BOLD_FONT):
    pdfmetrics.registerFont(TTFont(font_name, FONT_DIRECTORY / f"{font_name}.ttf"))
