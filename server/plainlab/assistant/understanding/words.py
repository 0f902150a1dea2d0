"""Splitting of a message into words, folded so that careless spelling does not matter."""

import re
import unicodedata
from functools import lru_cache

from plainlab.catalog.spelling import ACCENT_OR_APOSTROPHE

# A word may hold digits (HbA1c, B12), and a number its separators (5.4, 12.03.2025, 180/110).
_WORD = re.compile(r"\d+(?:[.,/-]\d+)+|[^\W_]+")
_GERMAN_COMPOUND = re.compile(
    r"(?<=[^\W\d]{3})(?=(?:wert(?:e[ns]?|s)?|spiegels?|mangels?|gehalt|zahl|test|messung|kontrolle|ergebnis|verlauf"
    r"|tabletten?|kapseln?|tropfen|spritzen?|infusion(?:en)?|pr(?:ä|ae?)parate?|senker)\b)",
    re.IGNORECASE,
)
_ENGLISH_SUPERLATIVE = re.compile(r"\b(la|grea|fas|shor) (test)\b", re.IGNORECASE)
_UMLAUT_SPELLING = re.compile(r"(?<=[aou])e")
# A doubled i stays because of Roman numerals: factor VII is not factor VIII.
_REPEATED_LETTER = re.compile(r"([^\W\di])\1+")
_CYRILLIC_VARIANTS = str.maketrans("ієэґ", "иеег", "ьъ")


def split_message(text: str) -> list[str]:
    """Return the words as typed. "Eisenwert" becomes two, so that the name of the test stands alone."""
    text = re.sub("['`’ʼ]", "", unicodedata.normalize("NFKC", text))
    return _WORD.findall(_ENGLISH_SUPERLATIVE.sub(r"\1\2", _GERMAN_COMPOUND.sub(" ", text)))


@lru_cache(maxsize=32768)
def fold_word(word: str) -> str:
    """Ignore case, accents, doubled letters, and the letters in which Russian and Ukrainian spelling differ."""
    word = ACCENT_OR_APOSTROPHE.sub("", unicodedata.normalize("NFKD", word).casefold())
    return _REPEATED_LETTER.sub(r"\1", _UMLAUT_SPELLING.sub("", word).translate(_CYRILLIC_VARIANTS))


def split_folded_words(text: str) -> list[str]:
    return [fold_word(word) for word in split_message(text)]
