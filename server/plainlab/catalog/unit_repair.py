"""Recovery of the printed spelling of a unit from OCR text."""

import re
import unicodedata
from functools import cache, lru_cache

from rapidfuzz.distance import Levenshtein

from plainlab.catalog.analytes import Analyte, get_analyte
from plainlab.catalog.conversion import RED_CELL_UNIT, is_unit_expected
from plainlab.catalog.data_files import compile_substitutions, read_data_file
from plainlab.catalog.units import parse_unit

CYRILLIC_LETTER = re.compile(r"[а-яіїєё]", re.IGNORECASE)
# One letter of a shorter unit is too much of it to guess.
MIN_LENGTH_FOR_EDIT = 6
POWER_OF_TEN_UNIT = re.compile(r"(?P<base>[xXхХ×*]?\s?10)[^/\s]{0,4}(?P<denominator>\s*\w*\s*/.+)")
COUNT_EXPONENTS = (3, 6, 9, 12)
PER_PICOLITRE = re.compile(r"/p(?=[lL]$)")


def repair_unit(ocr_text: str, analyte: Analyte | None = None) -> str | None:
    """Return the spelling that was most likely printed, or None when `ocr_text` resembles no single unit."""
    return _repair_spelling(ocr_text.strip(), analyte.code if analyte else None)


@lru_cache(maxsize=4096)
def _repair_spelling(text: str, analyte_code: str | None) -> str | None:
    analyte = get_analyte(analyte_code) if analyte_code else None
    for pattern, replacement in _load_substitutions():
        text = pattern.sub(replacement, text)
    if analyte and (micro_spelling := _restore_micro_prefix(text, analyte)):
        return micro_spelling
    is_unit = parse_unit(text) is not None
    if is_unit and (analyte is None or is_unit_expected(text, analyte)):
        return text
    if analyte and not is_unit and (count_spelling := _restore_exponent(text, analyte)):
        return count_spelling
    return _find_similar_spelling(text, analyte) or (text if is_unit else None)


def _restore_exponent(text: str, analyte: Analyte) -> str | None:
    """Replace an unreadable superscript by the exponent that gives the analyte's usual magnitude."""
    match = POWER_OF_TEN_UNIT.fullmatch(text)
    if match is None or not analyte.unit.startswith("10^"):
        return None
    candidates = [f"{match['base']}^{exponent}{match['denominator']}" for exponent in COUNT_EXPONENTS]
    spellings = [text if parse_unit(text) else _find_similar_spelling(text, analyte) for text in candidates]
    return next((text for text in spellings if text and parse_unit(text) == parse_unit(analyte.unit)), None)


def _restore_micro_prefix(text: str, analyte: Analyte) -> str | None:
    """OCR reads µ as p. Pico is kept where the analyte is reported in it, or in a unit nearer to it than to micro."""
    if PER_PICOLITRE.match(text) and analyte.unit != RED_CELL_UNIT:
        return PER_PICOLITRE.sub("/µ", text)
    pico_unit = parse_unit(text) if text.startswith("p") else None
    micro_text = f"µ{text[1:]}"
    micro_unit = parse_unit(micro_text)
    if pico_unit is None or micro_unit is None:
        return None
    typical_scale = _estimate_scale(analyte, pico_unit.dimension)
    if typical_scale is None:
        return None
    return micro_text if typical_scale**2 > float(pico_unit.scale * micro_unit.scale) else None


def _estimate_scale(analyte: Analyte, dimension: str) -> float | None:
    canonical = parse_unit(analyte.unit)
    if canonical is None:
        return None
    if canonical.dimension == dimension:
        return float(canonical.scale)
    if analyte.molar_mass is None:
        return None
    is_mass = dimension.startswith("mass")
    return float(canonical.scale * analyte.molar_mass if is_mass else canonical.scale / analyte.molar_mass)


def _find_similar_spelling(text: str, analyte: Analyte | None) -> str | None:
    shape = fold_shape(text)
    spellings = [
        (Levenshtein.distance(shape, spelling_shape, score_cutoff=1), spelling)
        for spelling, spelling_shape in _load_spelling_shapes().items()
    ]
    max_distance = 1 if len(shape) >= MIN_LENGTH_FOR_EDIT else 0
    similar = [
        (distance, spelling)
        for distance, spelling in spellings
        if distance <= max_distance and (analyte is None or is_unit_expected(spelling, analyte))
    ]
    nearest = [spelling for distance, spelling in similar if distance == min(similar)[0]]
    if len({parse_unit(spelling) for spelling in nearest}) != 1:
        return None
    is_cyrillic = bool(CYRILLIC_LETTER.search(text))
    return min(nearest, key=lambda spelling: bool(CYRILLIC_LETTER.search(spelling)) != is_cyrillic)


def fold_shape(text: str) -> str:
    """Map characters that OCR confuses to one representative."""
    folded = unicodedata.normalize("NFKC", text).casefold().replace("rn", "m")
    return re.sub(r"[\s.,^*]", "", folded).translate(_load_shape_table())


@cache
def _load_shape_table() -> dict[int, str]:
    groups = read_data_file("unit_repair.yaml")["similar_characters"]
    return {ord(character): group[0] for group in groups for character in group}


@cache
def _load_substitutions() -> list[tuple[re.Pattern[str], str]]:
    return compile_substitutions(read_data_file("unit_repair.yaml")["substitutions"])


@cache
def _load_spelling_shapes() -> dict[str, str]:
    return {spelling: fold_shape(spelling) for spelling in read_data_file("unit_repair.yaml")["spellings"]}
