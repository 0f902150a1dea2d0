"""Latin abbreviations that OCR read with a Cyrillic model: "МСУ" for MCV, "ВВС" for RBC."""

import re
from functools import cache
from itertools import product

from plainlab.catalog.analytes import list_analytes
from plainlab.catalog.data_files import read_data_file

_CYRILLIC_ABBREVIATION = re.compile(r"(?<![\w-])(?:[А-Я]{2,4}/|[А-Я]{3,5}|б[а-я]{3})(?![^\W\d])")
_LATIN_ABBREVIATION = re.compile(r"[A-Za-z]{3,5}")


def restore_abbreviations(name: str) -> str:
    """Replace each Cyrillic abbreviation of `name` that is a misreading of exactly one Latin alias."""
    return _CYRILLIC_ABBREVIATION.sub(lambda match: _restore_word(match.group()), name)


def _restore_word(word: str) -> str:
    latin_aliases, other_words = _load_aliases()
    if word.casefold() in other_words:
        return word
    letters = _load_letters()
    options = (letters.get(character, "") for character in word.replace("М/", "Ш"))
    readings = {"".join(reading).casefold() for reading in product(*options)} & latin_aliases.keys()
    return latin_aliases[readings.pop()] if len(readings) == 1 else word


@cache
def _load_letters() -> dict[str, str]:
    return dict(read_data_file("name_repair.yaml")["latin_letters"])


@cache
def _load_aliases() -> tuple[dict[str, str], frozenset[str]]:
    """Return the Latin abbreviations by their case-folded form, and the case-folded words of all aliases."""
    aliases = [alias for analyte in list_analytes() for alias in analyte.list_aliases()]
    stems = (alias.rstrip("%# ") for alias in aliases)
    abbreviations = {stem.casefold(): stem for stem in stems if _LATIN_ABBREVIATION.fullmatch(stem)}
    return abbreviations, frozenset(word for alias in aliases for word in re.findall(r"\w+", alias.casefold()))
