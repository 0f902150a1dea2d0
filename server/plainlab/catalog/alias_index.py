"""The index from normalised names to the catalog's aliases."""

from collections import defaultdict
from dataclasses import dataclass, replace
from functools import cache

from plainlab.catalog.analytes import Analyte, list_analytes
from plainlab.catalog.names import ANTIBODY_CLASSES, RATIO, NormalizedName, load_name_vocabulary, normalize_name


@dataclass(frozen=True, slots=True)
class Alias:
    analyte: Analyte
    name: NormalizedName
    term_set: frozenset[str]


class AliasIndex:
    def __init__(self, analytes: list[Analyte]) -> None:
        self._by_joined_terms: dict[str, list[Alias]] = defaultdict(list)
        self._by_longest_term: dict[str, list[Alias]] = defaultdict(list)
        self.terms_by_code: dict[str, set[str]] = defaultdict(set)
        self._optional_terms = load_name_vocabulary().optional_terms
        for analyte in analytes:
            for name in dict.fromkeys(map(normalize_name, analyte.list_aliases())):
                self._add_alias(Alias(analyte, name, frozenset(name.terms)))

    def _add_alias(self, alias: Alias) -> None:
        self._by_joined_terms["".join(alias.name.terms)].append(alias)
        self._by_longest_term[max(alias.name.terms, key=len)].append(alias)
        self.terms_by_code[alias.analyte.code].update(alias.term_set)

    def find_aliases(self, name: NormalizedName) -> list[Alias]:
        """Return the aliases that account for every term of `name`, or else for all but its optional terms."""
        aliases = self._find_complete_aliases(name)
        if aliases or self._optional_terms.isdisjoint(name.terms):
            return aliases
        required_terms = tuple(term for term in name.terms if term not in self._optional_terms)
        # "IgG titer" is an antibody to something that a heading names, not total IgG.
        if ANTIBODY_CLASSES.issuperset(required_terms):
            return []
        return self._find_complete_aliases(replace(name, terms=required_terms))

    def _find_complete_aliases(self, name: NormalizedName) -> list[Alias]:
        """An alias accounts for the terms of `name` alone or with others of the same analyte."""
        term_set = frozenset(name.terms)
        contained = [
            alias
            for term in sorted(term_set)
            for alias in self._by_longest_term.get(term, ())
            if alias.term_set <= term_set
        ]
        joined = self._by_joined_terms.get("".join(name.terms), [])
        if not contained and not joined:
            return []
        quotients = [alias for alias in contained if _is_same_quotient(alias.name, name)]
        if quotients:
            return quotients
        contained = [alias for alias in contained if not alias.name.has_division_sign]
        equal = [alias for alias in contained if alias.term_set == term_set]
        joined = [alias for alias in joined if not alias.name.has_division_sign]
        return equal or joined or _select_covering_aliases(contained, term_set)


@cache
def load_alias_index() -> AliasIndex:
    return AliasIndex(list_analytes())


def _is_same_quotient(alias: NormalizedName, name: NormalizedName) -> bool:
    """Word order matters in a quotient, and "Cholesterol/HDL" is not "Cholesterol HDL"."""
    is_quotient = name.has_division_sign or RATIO in name.terms
    return alias.has_division_sign and is_quotient and alias.terms == tuple(t for t in name.terms if t != RATIO)


def _select_covering_aliases(aliases: list[Alias], term_set: frozenset[str]) -> list[Alias]:
    """Match a name that is several aliases of one analyte, such as "Mean corpuscular volume, MCV"."""
    covered_terms: dict[str, set[str]] = defaultdict(set)
    for alias in aliases:
        covered_terms[alias.analyte.code].update(alias.term_set)
    return [alias for alias in aliases if covered_terms[alias.analyte.code] == term_set]
