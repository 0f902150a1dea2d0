"""Finds the tests and panels that a message names."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from plainlab.assistant.data_files import read_data_file
from plainlab.assistant.understanding.concepts import PhraseIndex
from plainlab.assistant.understanding.examples import load_example_words
from plainlab.assistant.understanding.words import fold_word, split_message
from plainlab.catalog.alias_index import load_alias_index
from plainlab.catalog.analytes import list_analytes, list_panels
from plainlab.catalog.matching import match_analyte
from plainlab.catalog.names import normalize_name
from plainlab.catalog.texts import load_panel_texts
from plainlab.enums import Language

MAX_NAME_WORD_COUNT = 5
MAX_SHORT_WORD_LENGTH = 3
CONJUNCTIONS = frozenset({"and", "or", "y", "o", "und", "oder", "и", "или", "та", "чи", "або", "vs"})


@dataclass(frozen=True, slots=True)
class Mention:
    """The words from `start` up to `end` name these analytes; several for a panel."""

    codes: tuple[str, ...]
    start: int
    end: int


def find_mentions(
    typed_words: Sequence[str], words: Sequence[str], language: Language, other_names: Mapping[str, str]
) -> list[Mention]:
    """`words` are `typed_words` after folding and correction. Of overlapping names, the longest wins."""
    folded_words = [fold_word(word) for word in typed_words]
    corrected_words = [
        typed if fold_word(typed) == word else word for typed, word in zip(typed_words, words, strict=True)
    ]
    candidates = [
        *_find_phrases(folded_words, _build_name_index(other_names)),
        *_find_phrases(folded_words, _load_display_name_index(language)),
        *_find_phrases(words, load_test_name_index()),
        *_find_catalog_names(typed_words, language),
    ]
    if corrected_words != typed_words:
        candidates += _find_catalog_names(corrected_words, language)
    mentions: list[Mention] = []
    for candidate in sorted(candidates, key=lambda mention: mention.start - mention.end):
        if all(candidate.end <= other.start or other.end <= candidate.start for other in mentions):
            mentions.append(candidate)
    return sorted(mentions, key=lambda mention: mention.start)


@cache
def load_test_name_index() -> PhraseIndex:
    return PhraseIndex(read_data_file("test_names.yaml"))


def _find_phrases(words: Sequence[str], index: PhraseIndex) -> Iterator[Mention]:
    return (Mention(tuple(match.name.split()), match.start, match.end) for match in index.find_matches(words))


def _build_name_index(names_by_code: Mapping[str, str]) -> PhraseIndex:
    phrases = {code: " ".join(split_message(name)) for code, name in names_by_code.items()}
    return PhraseIndex({code: phrase for code, phrase in phrases.items() if phrase})


@cache
def _load_display_name_index(language: Language) -> PhraseIndex:
    """The names that the app shows. Those of one word are aliases too, where ambiguous ones are filtered."""
    texts = (load_panel_texts(panel, language) for panel in list_panels())
    names = {code: text.name for panel_texts in texts for code, text in panel_texts.items()}
    return _build_name_index({code: name for code, name in names.items() if len(split_message(name)) > 1})


def _find_catalog_names(typed_words: Sequence[str], language: Language) -> Iterator[Mention]:
    for start in range(len(typed_words)):
        for end in range(start + 1, min(start + MAX_NAME_WORD_COUNT, len(typed_words)) + 1):
            name_words = typed_words[start:end]
            if fold_word(name_words[-1]) in CONJUNCTIONS:
                break
            code = _match_name(name_words, language)
            # The catalog ignores filler words. Leaving them out of the mention keeps them for the classifier.
            if code and code not in (_match_name(name_words[1:], language), _match_name(name_words[:-1], language)):
                yield Mention((code,), start, end)


def _match_name(name_words: Sequence[str], language: Language) -> str | None:
    if not name_words or (len(name_words) == 1 and _is_ordinary_word(name_words[0], language)):
        return None
    name = " ".join(name_words)
    terms = normalize_name(name).terms
    known_term_count = sum(term in _load_catalog_terms() for term in terms)
    # A name may hold one misspelt word. Skipping the rest keeps a long message fast.
    if not terms or known_term_count < len(terms) - 1:
        return None
    match = match_analyte(name)
    if match is None or _is_coincidence(name_words, len(terms), match.is_exact, language):
        return None
    return match.code


def _is_coincidence(name_words: Sequence[str], term_count: int, is_exact: bool, language: Language) -> bool:
    """Whether ordinary words only happen to spell an alias, as "is t" or "got the" do."""
    if all(_is_ordinary_word(word, language) for word in name_words):
        return not is_exact or term_count == 1 or all(len(word) <= MAX_SHORT_WORD_LENGTH for word in name_words)
    return False


def _is_ordinary_word(word: str, language: Language) -> bool:
    names = _load_ambiguous_names()
    lowercase_word = word.casefold()
    if lowercase_word in names["never"]:
        return True
    if lowercase_word in names["capitals_only"] or lowercase_word in names.get(language, ()):
        return not word.isupper()
    if lowercase_word in _load_aliases() and len(word) > (1 if word.isupper() else 2):
        return False
    # The catalog's looser matching must not turn a word of the examples into a test.
    return word.isdigit() or fold_word(word) in load_example_words()


@cache
def _load_ambiguous_names() -> dict[str, list[str]]:
    data = read_data_file("ambiguous_names.yaml")
    return {"never": data["never"], "capitals_only": data["capitals_only"], **data["by_language"]}


@cache
def _load_aliases() -> frozenset[str]:
    return frozenset(alias.casefold() for analyte in list_analytes() for alias in analyte.list_aliases())


@cache
def _load_catalog_terms() -> frozenset[str]:
    return frozenset(term for terms in load_alias_index().terms_by_code.values() for term in terms)
