"""What a report says about itself and its patient: language, lab name and sex."""

import re
from collections import Counter
from collections.abc import Sequence
from functools import cache

from plainlab.analysis.extraction.parsing.layout.cells import Cell
from plainlab.analysis.extraction.parsing.layout.lines import Line
from plainlab.analysis.extraction.parsing.syntax.text import LETTER, count_words, has_digit
from plainlab.analysis.extraction.parsing.vocabulary import find_terms, load_vocabulary
from plainlab.enums import Language, Sex

# As a share of the page's height.
LETTERHEAD_HEIGHT = 0.3
MAX_LAB_NAME_WORD_COUNT = 8
MAX_SEX_DISTANCE = 20
_DISTINCT_LETTERS = {Language.UK: "іїєґ", Language.RU: "ыэъё", Language.DE: "äöüß", Language.ES: "ñáéíóú"}
_CYRILLIC = frozenset("абвгдежзийклмнопрстуфхцчшщьюя")
_WORD = re.compile(rf"{LETTER}+")


def detect_language(texts: Sequence[str]) -> Language:
    word_counts = Counter(_WORD.findall(" ".join(texts).lower()))

    def count_evidence(language: Language) -> int:
        letters, common_words = set(_DISTINCT_LETTERS.get(language, "")), _get_common_words(language)
        is_cyrillic = language in (Language.RU, Language.UK)
        return sum(
            count * ((word in common_words or not letters.isdisjoint(word)) + (is_cyrillic and word[0] in _CYRILLIC))
            for word, count in word_counts.items()
        )

    return max((Language.EN, Language.ES, Language.DE, Language.RU, Language.UK), key=count_evidence)


def find_lab_name(lines: Sequence[Line]) -> str | None:
    """Return the most prominent organisation named at the top of the first page. `lines` precede the first result."""
    cells = [
        cell
        for line in lines
        if line.page is lines[0].page and line.box.top < LETTERHEAD_HEIGHT * line.page.height
        for cell in line.cells
        if _is_organisation(cell)
    ]
    if not cells:
        return None
    return re.sub(r"^[^\w«\"]+", "", max(cells, key=lambda cell: (round(cell.box.height), -cell.box.top)).text)


def find_sex(lines: Sequence[Line]) -> Sex | None:
    """Return the patient's sex if the lines above the first result state exactly one."""
    labelled, unlabelled = set(), set()
    for line in lines:
        terms = find_terms("sex", line.text)
        label_ends = [term.end for term in terms if term.category == "label"]
        for term in terms:
            is_initial = term.end - term.start == 1 and line.text.startswith(".", term.end)
            is_age_unit = re.search(r"\d ?$", line.text[: term.start]) and re.match(r" ?\d", line.text[term.end :])
            if term.category == "label" or is_initial or is_age_unit:
                continue
            if any(0 <= term.start - end <= MAX_SEX_DISTANCE for end in label_ends):
                labelled.add(Sex(term.category))
            elif term.end - term.start > len("mrs"):
                unlabelled.add(Sex(term.category))
    sexes = labelled or unlabelled
    return sexes.pop() if len(sexes) == 1 else None


def _is_organisation(cell: Cell) -> bool:
    categories = {term.category for term in find_terms("organisations", cell.text)}
    is_name = 1 < count_words(cell.text) <= MAX_LAB_NAME_WORD_COUNT and not re.search(r"[:@]|www", cell.text)
    is_address = has_digit(cell.text) and "," in cell.text
    return bool(categories) and "document" not in categories and is_name and not is_address


@cache
def _get_common_words(language: Language) -> frozenset[str]:
    return frozenset(load_vocabulary(language)["language"]["common"])
