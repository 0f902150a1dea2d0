"""Finds concepts, such as "pain" or "doctor", by the phrases that data files list for them.

A phrase is a sequence of words. `stem*` matches any ending, `*stem` any beginning, and `~` up to three other words.
"""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cache, lru_cache

from plainlab.assistant.data_files import read_data_file
from plainlab.assistant.understanding.words import fold_word

WILDCARD = "*"
GAP = "~"
MAX_GAP_LENGTH = 3
MAX_CACHED_WORD_COUNT = 4096
CONCEPT_FILES = ("concepts/danger.yaml", "concepts/topics.yaml", "concepts/grammar.yaml", "concepts/time.yaml")

type Phrase = tuple[str, ...]


@dataclass(frozen=True, slots=True)
class PhraseMatch:
    """The words from `start` up to `end` express `name`."""

    name: str
    start: int
    end: int


class PhraseIndex:
    def __init__(self, phrases_by_name: Mapping[str, str]) -> None:
        """Each value of `phrases_by_name` is a comma-separated list of phrases."""
        self._by_first_term: dict[str, list[tuple[str, Phrase]]] = defaultdict(list)
        self.stems: set[str] = set()
        for name, phrases in phrases_by_name.items():
            for text in phrases.split(", "):
                phrase = tuple(map(fold_word, text.split()))
                self._by_first_term[phrase[0]].append((name, phrase))
                self.stems.update(term.strip(WILDCARD) for term in phrase if term != GAP)
        self._suffix_terms = [term for term in self._by_first_term if term.startswith(WILDCARD)]
        # Understanding one message searches its words about twenty times.
        self._get_candidates = lru_cache(MAX_CACHED_WORD_COUNT)(self._list_candidates)

    def find_matches(self, words: Sequence[str]) -> Iterator[PhraseMatch]:
        for start, word in enumerate(words):
            for name, phrase in self._get_candidates(word):
                if (end := _find_phrase_end(words, start + 1, phrase[1:])) is not None:
                    yield PhraseMatch(name, start, end)

    def _list_candidates(self, word: str) -> list[tuple[str, Phrase]]:
        """Return each phrase whose first term matches `word`, with its name."""
        prefix_terms = [word[:length] + WILDCARD for length in range(1, len(word) + 1)]
        suffix_terms = [term for term in self._suffix_terms if _matches_term(word, term)]
        return [entry for term in (word, *prefix_terms, *suffix_terms) for entry in self._by_first_term.get(term, ())]


def find_concepts(words: Sequence[str]) -> frozenset[str]:
    return frozenset(match.name for match in load_concept_index().find_matches(words))


@cache
def load_concept_index() -> PhraseIndex:
    return PhraseIndex({name: phrases for path in CONCEPT_FILES for name, phrases in read_data_file(path).items()})


def _find_phrase_end(words: Sequence[str], index: int, phrase: Phrase) -> int | None:
    if not phrase:
        return index
    if phrase[0] == GAP:
        ends = (_find_phrase_end(words, index + length, phrase[1:]) for length in range(MAX_GAP_LENGTH + 1))
        return next((end for end in ends if end is not None), None)
    if index < len(words) and _matches_term(words[index], phrase[0]):
        return _find_phrase_end(words, index + 1, phrase[1:])
    return None


def _matches_term(word: str, term: str) -> bool:
    stem = term.strip(WILDCARD)
    if term.startswith(WILDCARD):
        return stem in word if term.endswith(WILDCARD) else word.endswith(stem)
    return word.startswith(stem) if term.endswith(WILDCARD) else word == stem
