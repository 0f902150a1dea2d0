"""Tells whether a reading is a word that lab reports print, which decides between readings better than confidence."""

import re
from collections import Counter
from functools import cache
from itertools import chain, product

from plainlab.analysis.extraction.parsing.vocabulary import load_vocabulary
from plainlab.catalog.analytes import list_analytes
from plainlab.catalog.data_files import read_data_file
from plainlab.catalog.units import parse_unit
from plainlab.enums import Language

WORD = re.compile(r"[^\W_]+")
MIN_KNOWN_LENGTH = 2
MIN_DISTINCTIVE_LENGTH = 4
MIN_TRANSLITERATION_LENGTH = 3
MAX_TRANSLITERATION_LENGTH = 9
# What a model of one script writes for the letters of the other.
CYRILLIC_LOOK_ALIKES = {
    **dict(zip("ABCEHKMOPTXFceopxykmb", "АВСЕНКМОРТХГсеорхукмь", strict=True)),
    **{"a": "ад", "r": "г", "n": "лп"},
}
LATIN_LOOK_ALIKES = {**dict(zip("АСЕНКМРТХ", "ACEHKMPTX", strict=True)), **{"В": "BR", "О": "OGD", "У": "VY"}}
SIMPLE_UNITS = frozenset(("fL", "fl", "pg", "фл", "пг", "сек", "sec", "seg"))


@cache
def load_name_words() -> frozenset[str]:
    aliases = (alias for analyte in list_analytes() for alias in analyte.list_aliases())
    # Abbreviations such as "HGB" and "Neu" are synonyms of words, not aliases.
    synonyms = chain.from_iterable(read_data_file("name_words.yaml")["synonyms"].values())
    return frozenset(word for name in chain(aliases, synonyms) for word in WORD.findall(name.lower()))


@cache
def load_word_languages() -> dict[str, Language]:
    """Map each word that the catalog and the vocabulary have in only one language to that language."""
    word_sets = {language: list_words(language) for language in Language}
    language_counts = Counter(word for words in word_sets.values() for word in words)
    return {word: language for language, words in word_sets.items() for word in words if language_counts[word] == 1}


def list_words(language: Language) -> set[str]:
    aliases = [alias for analyte in list_analytes() for alias in analyte.aliases.get(language, ())]
    categories = [phrases for topic in load_vocabulary(language).values() for phrases in topic.values()]
    words = WORD.findall(" ".join(chain(aliases, *categories)).lower())
    return {word for word in words if len(word) >= MIN_DISTINCTIVE_LENGTH and word.isalpha()}


def find_word_language(text: str) -> Language | None:
    return load_word_languages().get(text.strip("(),.:").lower())


def is_known_text(text: str) -> bool:
    """True for a unit, or for words that all occur in the catalog's test names."""
    if text in ("%", "№"):
        return True
    if len(text) < MIN_KNOWN_LENGTH or not any(map(str.isalpha, text)):
        return False
    # Without its slash "г/л" is read as "Мл", which is a unit too, but not one that results have.
    if ("/" in text or text in SIMPLE_UNITS) and parse_unit(text.strip("()[],")) is not None:
        return True
    words = WORD.findall(text.lower())
    return "/" not in text and max(map(len, words)) >= MIN_KNOWN_LENGTH and load_name_words().issuperset(words)


def transliterate_to_known_text(text: str) -> str | None:
    """Return the known text that `text` is when its letters are taken for their look-alikes in the other script."""
    if not MIN_TRANSLITERATION_LENGTH <= len(text) <= MAX_TRANSLITERATION_LENGTH or is_known_text(text):
        return None
    for look_alikes in (CYRILLIC_LOOK_ALIKES, LATIN_LOOK_ALIKES):
        options = [look_alikes.get(character, "") if character.isalpha() else character for character in text]
        if known_text := next(filter(is_known_text, map("".join, product(*options))), None):
            # The letters are told apart by shape, which says little about their case.
            return known_text.lower() if "/" in text else known_text.upper() if text[:2].isupper() else known_text
    return None
