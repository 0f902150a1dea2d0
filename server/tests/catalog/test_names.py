from collections import defaultdict

from plainlab.catalog.data_files import read_data_file
from plainlab.catalog.spelling import split_words


def test_no_folded_phrase_stands_for_two_terms():
    data = read_data_file("name_words.yaml")
    groups = {**data["specimens"], **data["synonyms"], **data["distinguishing"], "ignored": data["ignored"]}
    terms_by_phrase = defaultdict(set)
    for term, phrases in groups.items():
        for phrase in phrases:
            terms_by_phrase[split_words(phrase)].add(term)
    assert {phrase: terms for phrase, terms in terms_by_phrase.items() if len(terms) > 1} == {}
