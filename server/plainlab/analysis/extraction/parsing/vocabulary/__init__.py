"""The words that labs print around results, from one data file per language.

A file maps a topic to categories and each category to phrases. A word that ends in `*` is a stem.
All languages are merged, because reports mix them.
"""

import re
from collections import defaultdict
from dataclasses import dataclass
from functools import cache, lru_cache
from pathlib import Path

import yaml
from rapidfuzz.distance import Levenshtein

from plainlab.analysis.extraction.parsing.syntax.text import LETTER, TEXT_CACHE_SIZE, fold_text
from plainlab.enums import Language

type Topic = dict[str, list[str]]

_WORD = re.compile(rf"{LETTER}+")
_PHRASE_WORD = re.compile(rf"{LETTER}+\*?")
_INDEX_PREFIX_LENGTH = 3
_MIN_FUZZY_LENGTH = 9
_MIN_SIMILAR_LENGTH = 5


@dataclass(frozen=True, slots=True)
class Term:
    """An occurrence of a phrase, with its offsets in the searched text."""

    category: str
    start: int
    end: int


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def find_terms(topic: str, text: str) -> tuple[Term, ...]:
    """Return the non-overlapping phrases of `topic` in `text`. At each word the longest phrase wins."""
    index = _build_index(topic)
    words, prefixes = _split_words(text)
    if index.keys().isdisjoint(prefixes):
        return ()
    terms = []
    end = 0
    for start, prefix in enumerate(prefixes):
        for phrase, category in index.get(prefix, ()) if start >= end else ():
            if _matches_phrase(phrase, words[start : start + len(phrase)]):
                end = start + len(phrase)
                spans = _find_word_spans(text)
                terms.append(Term(category, spans[start][0], spans[end - 1][1]))
                break
    return tuple(terms)


def find_category(topic: str, text: str) -> str | None:
    """Return the category of the first phrase of `topic` in `text`."""
    terms = find_terms(topic, text)
    return terms[0].category if terms else None


def match_start(topic: str, text: str) -> str | None:
    """Return the category of the phrase of `topic` that opens `text`."""
    terms = find_terms(topic, text)
    return terms[0].category if terms and not _WORD.search(text, 0, terms[0].start) else None


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def match_whole(topic: str, text: str) -> str | None:
    """Return the first category if `text` has no words besides phrases of `topic`."""
    category = find_category(topic, text)
    return None if category is None or _WORD.search(remove_terms(topic, text)) else category


def find_similar_category(topic: str, word: str) -> str | None:
    """Return the only category with a word that differs from `word` by one letter."""
    categories = {
        category
        for category, phrases in _merge_topic(topic).items()
        for phrase in phrases
        if _matches_word(_parse_phrase(phrase)[0], fold_text(word), _MIN_SIMILAR_LENGTH)
    }
    return categories.pop() if len(categories) == 1 else None


def remove_terms(topic: str, text: str) -> str:
    for term in reversed(find_terms(topic, text)):
        text = f"{text[: term.start]} {text[term.end :]}"
    return text


def build_pattern(topic: str, *categories: str) -> str:
    """Return a regular expression for the phrases of `categories` (default: all), to be run on folded text."""
    phrases = {
        phrase
        for category, category_phrases in _merge_topic(topic).items()
        if not categories or category in categories
        for phrase in category_phrases
    }
    patterns = (
        r"[\s.]*".join(word.replace("*", f"{LETTER}*") for word in _parse_phrase(phrase))
        for phrase in _sort_phrases(phrases)
    )
    return f"(?:{'|'.join(patterns)})"


@cache
def load_vocabulary(language: Language) -> dict[str, Topic]:
    # The base loader keeps "no" and "on" as strings.
    text = Path(__file__).with_name(f"{language}.yaml").read_text(encoding="utf-8")
    vocabulary: dict[str, Topic] = yaml.load(text, Loader=yaml.CBaseLoader)
    return vocabulary


@cache
def _merge_topic(topic: str) -> Topic:
    merged: Topic = defaultdict(list)
    for language in Language:
        for category, phrases in load_vocabulary(language)[topic].items():
            merged[category] += phrases
    return merged


@cache
def _build_index(topic: str) -> dict[str, list[tuple[tuple[str, ...], str]]]:
    categories = {phrase: category for category, phrases in _merge_topic(topic).items() for phrase in phrases}
    index = defaultdict(list)
    for phrase in _sort_phrases(set(categories)):
        words = _parse_phrase(phrase)
        index[words[0][:_INDEX_PREFIX_LENGTH]].append((words, categories[phrase]))
    return index


def _sort_phrases(phrases: set[str]) -> list[str]:
    return sorted(phrases, key=lambda phrase: (-len(_parse_phrase(phrase)), -len(phrase), phrase))


@cache
def _parse_phrase(phrase: str) -> tuple[str, ...]:
    return tuple(_PHRASE_WORD.findall(fold_text(phrase)))


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def _split_words(text: str) -> tuple[list[str], list[str]]:
    """Return the folded words of `text`, and the key of each in the index of a topic."""
    words = _WORD.findall(fold_text(text))
    return words, [word[:_INDEX_PREFIX_LENGTH] for word in words]


@lru_cache(maxsize=TEXT_CACHE_SIZE)
def _find_word_spans(text: str) -> list[tuple[int, int]]:
    return [match.span() for match in _WORD.finditer(fold_text(text))]


def _matches_phrase(phrase: tuple[str, ...], words: list[str]) -> bool:
    return len(words) == len(phrase) and all(map(_matches_word, phrase, words))


def _matches_word(expected: str, word: str, min_fuzzy_length: int = _MIN_FUZZY_LENGTH) -> bool:
    """A long word matches with one wrong letter, which OCR or the lab may have caused."""
    if expected[-1] == "*":
        expected, word = expected[:-1], word[: len(expected) - 1]
    return word == expected or (len(expected) >= min_fuzzy_length and Levenshtein.distance(word, expected) == 1)
