"""What a text in the name column is: a test, a form field, a note or a range's label."""

import re
from functools import lru_cache

from plainlab.analysis.extraction.parsing.syntax.conditions import parse_condition
from plainlab.analysis.extraction.parsing.syntax.text import LETTER, TEXT_CACHE_SIZE
from plainlab.analysis.extraction.parsing.vocabulary import match_start, match_whole
from plainlab.catalog.abbreviations import restore_abbreviations
from plainlab.catalog.analytes import get_analyte
from plainlab.catalog.matching import match_analyte
from plainlab.enums import Specimen

_ROW_NUMBER = re.compile(r"^\d{1,3}[.,)]\s+")
_SERVICE_CODE = re.compile(r"^[A-ZА-Я]\d\d(?:\.\d{2,3}){2,3}\s*")
# The number of the performing lab, printed after the name: "Ferritin 01".
_SITE_CODE = re.compile(r"(?<=\S) [0O][\d!]$")
_EDGE_MARKS = " :=*!•·>-–—‘'\"_~,;."
_TRAILING_ABBREVIATION = re.compile(rf"{LETTER}\.$")


def clean_name(text: str) -> str:
    """Remove row numbers, service codes and the marks around a printed name."""
    name = _SERVICE_CODE.sub("", _ROW_NUMBER.sub("", text.lstrip(_EDGE_MARKS)))
    name = _SITE_CODE.sub("", name).rstrip(_EDGE_MARKS.replace(".", ""))
    return name if _TRAILING_ABBREVIATION.search(name) else name.rstrip(_EDGE_MARKS)


def is_known_name(text: str, is_ocr: bool = False) -> bool:
    return find_analyte_code(text, is_ocr) is not None


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def find_analyte_code(text: str, is_ocr: bool = False) -> str | None:
    """Match a name without regard to its unit and section."""
    name = restore_abbreviations(clean_name(text)) if is_ocr else clean_name(text)
    match = match_analyte(name, "", None, is_ocr) or match_analyte(name, "", Specimen.URINE, is_ocr)
    return match.code if match else None


def is_qualitative_test(text: str) -> bool:
    analyte = get_analyte(find_analyte_code(text) or "")
    return analyte is not None and not analyte.unit


def is_generic_name(text: str) -> bool:
    """Tell whether `text` is a word such as "Result" that stands for the test named in the heading above."""
    return match_whole("labels", text) == "generic" and not text[0].islower()


def is_label(text: str) -> bool:
    """Tell whether `text` opens a form field ("Age: 54"), a note ("Method: ECLIA") or an earlier result."""
    is_labelled = match_start("labels", text) in ("field", "note") or match_start("columns", text) == "previous"
    return is_labelled and not is_known_name(text)


def is_range_label(text: str) -> bool:
    """Tell whether `text` is mostly range vocabulary, such as "Follicular phase" or "Borderline high"."""
    condition = parse_condition(text)
    return condition.is_recognised and condition.unknown_word_count <= 1 and not is_known_name(text)


def is_condition(text: str) -> bool:
    """Tell whether `text` is nothing but a group of patients, such as "Women:" or "18-60 years"."""
    condition = parse_condition(text)
    return condition.depends_on_patient and condition.unknown_word_count == 0 and not is_label(text)
