"""Shortened words ("Alk. Phosph."), and abbreviations that OCR read in the wrong script ("МСУ" for MCV)."""

import re
import sys
from bisect import bisect_left
from functools import cache
from itertools import product
from math import prod

from plainlab.catalog.analytes import list_analytes
from plainlab.catalog.data_files import read_data_file

MAX_EXPANDED_WORD_COUNT = 4
MAX_EXPANSION_COUNT = 40
_SHORTENED_WORD = re.compile(r"([^\W\d_]{2,})\.")
_CYRILLIC_ABBREVIATION = re.compile(r"(?<![\w-])(?:[А-Я]{2,4}/|[А-Я]{3,5}|б[а-я]{3})(?![^\W\d])")
_LOOKALIKE_ABBREVIATION = re.compile(r"\b[ABCEHKMOPTX]{2,4}[ABCEHKMOPTXr3]\b")
_CYRILLIC_LOOKALIKES = str.maketrans("ABCEHKMOPTXr3", "АВСЕНКМОРТХГЭ")
_LATIN_ABBREVIATION = re.compile(r"[A-Za-z]{3,5}")


def list_expansions(name: str) -> list[str]:
    """Return `name` with each word that ends in a point replaced by every alias word that starts like it."""
    parts = _SHORTENED_WORD.split(name)
    if len(parts) == 1 or len(name.split()) > MAX_EXPANDED_WORD_COUNT:
        return []
    options = [_list_completions(part.casefold()) if index % 2 else [part] for index, part in enumerate(parts)]
    return [" ".join(words) for words in product(*options)] if prod(map(len, options)) <= MAX_EXPANSION_COUNT else []


def _list_completions(prefix: str) -> list[str]:
    _, alias_words = _load_aliases()
    if prefix in alias_words:
        return [prefix]
    words = _sort_alias_words()
    return words[bisect_left(words, prefix) : bisect_left(words, prefix + chr(sys.maxunicode))]


def restore_abbreviations(name: str) -> str:
    """Replace each unknown abbreviation of `name` that is a misreading of exactly one alias in the other script."""
    name = _CYRILLIC_ABBREVIATION.sub(lambda match: _restore_latin(match.group()), name)
    return _LOOKALIKE_ABBREVIATION.sub(lambda match: _restore_cyrillic(match.group()), name)


def _restore_cyrillic(word: str) -> str:
    _, alias_words = _load_aliases()
    cyrillic_word = word.translate(_CYRILLIC_LOOKALIKES)
    return cyrillic_word if cyrillic_word.casefold() in alias_words and word.casefold() not in alias_words else word


def _restore_latin(word: str) -> str:
    latin_aliases, alias_words = _load_aliases()
    if word.casefold() in alias_words:
        return word
    letters = _load_letters()
    options = (letters.get(character, "") for character in word.replace("М/", "Ш"))
    readings = {"".join(reading).casefold() for reading in product(*options)} & latin_aliases.keys()
    return latin_aliases[readings.pop()] if len(readings) == 1 else word


@cache
def _load_letters() -> dict[str, str]:
    return dict(read_data_file("name_repair.yaml")["latin_letters"])


@cache
def _sort_alias_words() -> list[str]:
    _, alias_words = _load_aliases()
    return sorted(alias_words)


@cache
def _load_aliases() -> tuple[dict[str, str], frozenset[str]]:
    """Return the Latin abbreviations by their case-folded form, and the case-folded words of all aliases."""
    aliases = [alias for analyte in list_analytes() for alias in analyte.list_aliases()]
    stems = (alias.rstrip("%# ") for alias in aliases)
    abbreviations = {stem.casefold(): stem for stem in stems if _LATIN_ABBREVIATION.fullmatch(stem)}
    return abbreviations, frozenset(word for alias in aliases for word in re.findall(r"\w+", alias.casefold()))
