"""Follows the headings above the rows for their panel and specimen."""

from collections.abc import Sequence
from dataclasses import dataclass

from plainlab.analysis.extraction.parsing.layout.cells import Cell
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.names import clean_name, is_known_name, is_label, is_range_label
from plainlab.analysis.extraction.parsing.syntax.text import count_words
from plainlab.analysis.extraction.parsing.syntax.tokens import scan_text
from plainlab.analysis.extraction.parsing.vocabulary import find_terms, match_start
from plainlab.enums import Specimen

MAX_HEADING_WORD_COUNT = 9
# A panel's heading is among the last lines above its first row; earlier ones are the letterhead.
MAX_HEADING_DISTANCE = 3


@dataclass(frozen=True, slots=True)
class Section:
    panel: str | None = None
    specimen: Specimen | None = None


def advance_section(section: Section, lines: Sequence[Line], name_parts: Sequence[Cell]) -> Section:
    """Return the section in force after `lines`, which hold no results. `name_parts` are cells that name a row."""
    panel, specimen = section.panel, section.specimen
    for index, line in enumerate(lines):
        cells = [cell for cell in line.cells if cell not in name_parts and _is_short_text(cell)]
        specimen = _find_specimen(cells) or specimen
        is_near = len(lines) - index <= MAX_HEADING_DISTANCE
        if is_near and cells and cells[0] is line.cells[0] and _is_heading(line):
            panel = clean_name(cells[0].text)
    return Section(panel, specimen)


def _is_short_text(cell: Cell) -> bool:
    is_sentence = cell.text.endswith(".") and count_words(cell.text) > MAX_HEADING_WORD_COUNT // 2
    return 0 < count_words(cell.text) <= MAX_HEADING_WORD_COUNT and not is_sentence


def _find_specimen(cells: Sequence[Cell]) -> Specimen | None:
    """Urine wins over blood within a line, as in "Urine biochemistry"; a test such as "Blood" is no heading."""
    texts = [cell.text for cell in cells if match_start("labels", cell.text) != "note"]
    specimens = {Specimen(term.category) for text in texts for term in find_terms("specimens", text)}
    if len(cells) > 1 and is_known_name(cells[0].text) and count_words(cells[0].text) == 1:
        specimens.discard(Specimen.BLOOD)
    return min(specimens, key=lambda specimen: (specimen is Specimen.BLOOD, specimen), default=None)


def _is_heading(line: Line) -> bool:
    cell = line.cells[0]
    if is_label(cell.text) or is_range_label(cell.text) or any(span.bounds for span in scan_text(line.text)):
        return False
    is_emphasised = cell.is_bold or cell.text.isupper() or bool(find_terms("specimens", cell.text))
    return is_emphasised and cell.text[0].isalnum() and len(line.cells) <= 2
