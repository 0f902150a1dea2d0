"""Correction of damaged words in a name. Edit distance never applies to abbreviations, which tell tests apart."""

import re
from functools import cache, lru_cache

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from plainlab.catalog.alias_index import load_alias_index
from plainlab.catalog.data_files import compile_substitutions, read_data_file
from plainlab.catalog.names import DIVISION_SIGN, NormalizedName, load_name_vocabulary, normalize_name, normalize_words
from plainlab.catalog.spelling import split_words

MIN_TEXT_WORD_LENGTH = 8
MIN_OCR_WORD_LENGTH = 5
MIN_OCR_WORD_LENGTH_FOR_TWO_EDITS = 10


@lru_cache(maxsize=8192)
def correct_name(text: str, is_ocr: bool) -> NormalizedName:
    for pattern, replacement in _load_ocr_substitutions() if is_ocr else ():
        text = pattern.sub(replacement, text)
    printed_words = split_words(text)
    words = tuple([_correct_word(word, is_ocr) for word in printed_words])
    if words == printed_words:
        return normalize_name(text)
    return normalize_words(words, has_division_sign=bool(DIVISION_SIGN.search(text)))


@lru_cache(maxsize=16384)
def _correct_word(word: str, is_ocr: bool) -> str:
    """Return the nearest known word, unless words of different meaning are equally near."""
    known_words = _load_known_words()
    if word in known_words or len(word) < (MIN_OCR_WORD_LENGTH if is_ocr else MIN_TEXT_WORD_LENGTH):
        return word
    if is_ocr and (unsplit_word := word.replace("rn", "m")) in known_words:
        return unsplit_word
    max_distance = 2 if is_ocr and len(word) >= MIN_OCR_WORD_LENGTH_FOR_TWO_EDITS else 1
    candidates = _list_long_words(len(word) - max_distance, len(word) + max_distance)
    similar = process.extract(word, candidates, scorer=Levenshtein.distance, score_cutoff=max_distance)
    nearest = [candidate for candidate, distance, _ in similar if distance == similar[0][1]]
    terms = load_name_vocabulary().terms
    return nearest[0] if len({terms.get(candidate, candidate) for candidate in nearest}) == 1 else word


@cache
def _load_known_words() -> frozenset[str]:
    vocabulary = load_name_vocabulary()
    phrase_words = {word for phrase in vocabulary.terms for word in phrase.split()}
    alias_terms = set().union(*load_alias_index().terms_by_code.values())
    return frozenset(phrase_words | alias_terms | vocabulary.other_test_words)


@lru_cache(maxsize=128)
def _list_long_words(min_length: int, max_length: int) -> list[str]:
    lengths = range(max(min_length, MIN_OCR_WORD_LENGTH), max_length + 1)
    return sorted(word for word in _load_known_words() if len(word) in lengths)


@cache
def _load_ocr_substitutions() -> list[tuple[re.Pattern[str], str]]:
    return compile_substitutions(read_data_file("name_repair.yaml")["substitutions"])
