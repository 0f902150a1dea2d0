from functools import cache, lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from plainlab.assistant.understanding.concepts import load_concept_index
from plainlab.assistant.understanding.examples import load_example_words
from plainlab.assistant.understanding.mentions import load_test_name_index
from plainlab.assistant.understanding.words import split_folded_words
from plainlab.catalog.analytes import list_analytes

# Most short words are one edit away from another real word.
MIN_CORRECTED_LENGTH = 6
MIN_TRANSPOSED_LENGTH = 4


@lru_cache(maxsize=8192)
def correct_typo(word: str) -> str:
    """Return the known word that is one edit away from the folded `word`, or else `word` itself."""
    if len(word) < MIN_TRANSPOSED_LENGTH or not word.isalpha():
        return word
    matches = process.extract(word, _list_known_words(), scorer=OSA.distance, score_cutoff=1)
    for candidate, _, _ in matches:
        if sorted(candidate) == sorted(word) or (len(word) >= MIN_CORRECTED_LENGTH and candidate[0] == word[0]):
            return candidate
    return word


@cache
def _list_known_words() -> list[str]:
    aliases = (alias for analyte in list_analytes() for alias in analyte.list_aliases())
    alias_words = {word for alias in aliases for word in split_folded_words(alias)}
    return sorted(load_example_words() | load_concept_index().stems | load_test_name_index().stems | alias_words)
