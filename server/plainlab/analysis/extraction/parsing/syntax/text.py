"""Text normalisation for vocabulary look-ups."""

import re
import unicodedata
from functools import cache, lru_cache

LETTER = r"[^\W\d_]"
WORD_START = rf"(?<!{LETTER})"
WORD_END = rf"(?!{LETTER})"
TEXT_CACHE_SIZE = 8192

_LOOKALIKES = str.maketrans("♂♀авекмнорстухі‐‑‒–—−`’ʼ", "mfabekmhopctyxi------'''")
_DIGIT = re.compile(r"\d")
_WORD = re.compile(rf"{LETTER}+")


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def fold_text(text: str) -> str:
    """Drop case and accents, and map Cyrillic look-alikes to Latin. Offsets in the result are valid in `text`."""
    if text.isascii():
        return text.lower().replace("`", "'")
    return "".join(map(_fold_character, text))


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def count_words(text: str) -> int:
    """Count the runs of letters in `text`."""
    return len(_WORD.findall(fold_text(text)))


def has_digit(text: str) -> bool:
    return _DIGIT.search(text) is not None


@cache
def _fold_character(character: str) -> str:
    base_character = unicodedata.normalize("NFD", character)[0]
    return base_character.lower()[0].translate(_LOOKALIKES)
