"""Splitting of a name into words, folded so that spelling variants of a word are equal."""

import re
import unicodedata
from functools import lru_cache

CYRILLIC_LOOK_ALIKES = "авсенкмортхуі"
LATIN_LOOK_ALIKES = "abcehkmoptxyi"
TO_LATIN = str.maketrans(CYRILLIC_LOOK_ALIKES, LATIN_LOOK_ALIKES)
TO_CYRILLIC = str.maketrans(LATIN_LOOK_ALIKES, CYRILLIC_LOOK_ALIKES)
SYMBOL_WORDS = {"α": " alpha ", "β": " beta ", "γ": " gamma ", "κ": " kappa ", "λ": " lambda "}
SYMBOL = re.compile("|".join(SYMBOL_WORDS))
# Russian and Ukrainian spell most medical terms alike but for these letters.
CYRILLIC_VARIANTS = str.maketrans("іыєэґ", "ииеег", "ьъ")
LATIN_VARIANTS = (("ae", "a"), ("oe", "o"), ("ue", "u"), ("ph", "f"), ("th", "t"), ("y", "i"), ("k", "c"), ("z", "c"))

# Shorter words are abbreviations, in which every letter counts.
MIN_FOLDED_LENGTH = 5
WORD = re.compile(r"[^\W\d_]+|\d+|[%#]")
DOTTED_ABBREVIATION = re.compile(r"(?<!\w)(?:[^\W\d]\.){1,}[^\W\d](?!\w)")
ACCENT_OR_APOSTROPHE = re.compile("[\u0300-\u036f'`’ʼ]")
# A doubled i stays because of Roman numerals: FVII is not FVIII.
DOUBLE_LETTER = re.compile(r"([^i])\1")
LATIN_ENDING = re.compile(r"(?<=.{4})(?:[aeo]s|e[nr]|[aeos])$")
CYRILLIC_ENDING = re.compile(r"(?<=.{4})(?:ого|ому|ов|ив|ами|ах|их|ом|[аеиоуюя]{1,2})$")


@lru_cache(maxsize=8192)
def split_words(text: str) -> tuple[str, ...]:
    """Return the folded words, numbers and the signs % and #, in printed order."""
    text = ACCENT_OR_APOSTROPHE.sub("", unicodedata.normalize("NFKD", text).casefold())
    text = SYMBOL.sub(lambda match: SYMBOL_WORDS[match[0]], text)
    if "." in text:
        text = DOTTED_ABBREVIATION.sub(lambda match: match[0].replace(".", ""), text)
    return tuple(map(_fold_word, WORD.findall(text)))


@lru_cache(maxsize=32768)
def _fold_word(word: str) -> str:
    latin_word = word.translate(TO_LATIN)
    if len(word) < MIN_FOLDED_LENGTH or word.isdigit():
        return latin_word
    if not latin_word.isascii() or _is_cyrillic_look_alike(word):
        cyrillic_word = word.translate(TO_CYRILLIC).translate(CYRILLIC_VARIANTS)
        return CYRILLIC_ENDING.sub("", DOUBLE_LETTER.sub(r"\1", cyrillic_word))
    for variant, replacement in LATIN_VARIANTS:
        latin_word = latin_word.replace(variant, replacement)
    return LATIN_ENDING.sub("", DOUBLE_LETTER.sub(r"\1", latin_word))


def _is_cyrillic_look_alike(word: str) -> bool:
    """Return whether a word such as "вітамін", which could be written in either script, is mostly Cyrillic."""
    return 2 * sum(letter in CYRILLIC_LOOK_ALIKES for letter in word) > len(word)
