"""Search of the catalog by what a user types."""

import unicodedata
from functools import cache

from plainlab.catalog.analytes import Analyte, list_analytes
from plainlab.catalog.matching import match_analyte
from plainlab.catalog.spelling import ACCENT_OR_APOSTROPHE, WORD
from plainlab.catalog.texts import load_panel_texts
from plainlab.enums import Language

DEFAULT_RESULT_LIMIT = 20

type Words = tuple[str, ...]


def search_analytes(query: str, language: Language, limit: int = DEFAULT_RESULT_LIMIT) -> list[Analyte]:
    """Return the analytes with a display name or alias in which each word of `query` starts a word, best first."""
    query_words = _split_search_words(query)
    if not query_words:
        return []
    ranked = []
    for analyte, names in _build_search_index(language):
        ranks = [
            (name != query_words, name_index > 0, len(name))
            for name_index, name in enumerate(names)
            if all(any(word.startswith(query_word) for word in name) for query_word in query_words)
        ]
        if ranks:
            ranked.append((min(ranks), analyte))
    if not ranked and (match := match_analyte(query, is_ocr=True)):
        return [match.analyte]
    return [analyte for _, analyte in sorted(ranked, key=lambda entry: entry[0])[:limit]]


def _split_search_words(text: str) -> Words:
    """Unlike the words for matching, these keep their endings, since a query may stop in the middle of a word."""
    return tuple(WORD.findall(ACCENT_OR_APOSTROPHE.sub("", unicodedata.normalize("NFKD", text).casefold())))


@cache
def _build_search_index(language: Language) -> list[tuple[Analyte, list[Words]]]:
    """Return each analyte with the words of its names, the display name first."""
    index = []
    for analyte in list_analytes():
        text = load_panel_texts(analyte.panel, language)[analyte.code]
        names = [text.name, *analyte.list_aliases()]
        index.append((analyte, [_split_search_words(name) for name in names]))
    return index
