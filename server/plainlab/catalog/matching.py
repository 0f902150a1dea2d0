"""Matching of a printed test name to an analyte. An unknown or ambiguous name gets no match."""

import hashlib
import re
from collections.abc import Callable
from dataclasses import dataclass
from functools import lru_cache, partial

from plainlab.catalog.alias_index import Alias, load_alias_index
from plainlab.catalog.analytes import Analyte, list_analytes
from plainlab.catalog.conversion import is_unit_expected
from plainlab.catalog.misspellings import correct_name
from plainlab.catalog.names import NormalizedName, load_name_vocabulary, normalize_name
from plainlab.catalog.units import COUNT_PER_FIELD, DIMENSIONLESS, parse_unit
from plainlab.enums import Specimen

MAX_NAME_LENGTH = 200
DERIVED_CODE_PREFIX = "other_"
DERIVED_CODE_DIGEST_BYTES = 8
BRACKETED_TEXT = re.compile(r"[(\[]([^()\[\]]*)(?:[)\]]+|$)")
ROW_NUMBER = re.compile(r"^\s*\d{1,2}[.)]\s+")
MIN_BRACKETED_ALIAS_LENGTH = 3
# Labs print "units" or "index" beside any kind of result.
UNSPECIFIC_DIMENSIONS = (DIMENSIONLESS, "activity", "arbitrary")


@dataclass(frozen=True, slots=True)
class AnalyteMatch:
    analyte: Analyte
    # False when a word had to be corrected.
    is_exact: bool

    @property
    def code(self) -> str:
        return self.analyte.code


@lru_cache(maxsize=8192)
def match_analyte(
    printed_name: str, unit: str = "", specimen: Specimen | None = None, is_ocr: bool = False
) -> AnalyteMatch | None:
    """`specimen` is that of the report's section; a specimen in `printed_name` overrides it."""
    if len(printed_name) > MAX_NAME_LENGTH:
        return None
    text = ROW_NUMBER.sub("", printed_name)
    if analyte := _match_text(text, unit, specimen, normalize_name):
        return AnalyteMatch(analyte, is_exact=True)
    if analyte := _match_text(text, unit, specimen, partial(correct_name, is_ocr=is_ocr)):
        return AnalyteMatch(analyte, is_exact=False)
    return None


def derive_analyte_code(printed_name: str, unit: str = "", specimen: Specimen | None = None) -> str:
    """Return a stable code for a test outside the catalog, from its name, specimen and kind of quantity."""
    name = normalize_name(ROW_NUMBER.sub("", printed_name))
    parsed_unit = parse_unit(unit or name.implied_unit)
    identity = [
        " ".join(name.terms) or printed_name,
        name.specimen or specimen or Specimen.BLOOD,
        parsed_unit.dimension if parsed_unit else DIMENSIONLESS,
    ]
    digest = hashlib.blake2b("|".join(identity).encode(), digest_size=DERIVED_CODE_DIGEST_BYTES)
    return DERIVED_CODE_PREFIX + digest.hexdigest()


def _match_text(
    text: str, unit: str, specimen: Specimen | None, normalize: Callable[[str], NormalizedName]
) -> Analyte | None:
    name = normalize(text)
    aliases = load_alias_index().find_aliases(name)
    if not aliases and BRACKETED_TEXT.search(text):
        outer_name = normalize(BRACKETED_TEXT.sub(" ", text))
        aliases = _find_aliases_by_part(outer_name, [normalize(part) for part in BRACKETED_TEXT.findall(text)])
    parsed_unit = parse_unit(unit)
    specimen = name.specimen or specimen
    if parsed_unit and parsed_unit.dimension == COUNT_PER_FIELD and specimen in (None, Specimen.BLOOD):
        specimen = Specimen.URINE
    candidates = {alias.analyte.code: alias.analyte for alias in aliases if _is_specimen_compatible(alias, specimen)}
    return _select_analyte(_filter_by_unit(list(candidates.values()), unit if parsed_unit else name.implied_unit))


def _find_aliases_by_part(outer_name: NormalizedName, bracketed_names: list[NormalizedName]) -> list[Alias]:
    """Match the text outside or inside brackets, provided that no other part names or implies another test."""
    index = load_alias_index()
    long_names = [name for name in bracketed_names if len("".join(name.terms)) >= MIN_BRACKETED_ALIAS_LENGTH]
    matches = [aliases for name in (outer_name, *long_names) if (aliases := index.find_aliases(name))]
    if not matches:
        return []
    shared_codes = set.intersection(*({alias.analyte.code for alias in aliases} for aliases in matches))
    all_terms = {term for name in (outer_name, *bracketed_names) for term in name.terms}
    distinguishing_terms = all_terms & load_name_vocabulary().distinguishing_terms
    return [
        alias
        for alias in matches[0]
        if alias.analyte.code in shared_codes and distinguishing_terms <= index.terms_by_code[alias.analyte.code]
    ]


def _is_specimen_compatible(alias: Alias, specimen: Specimen | None) -> bool:
    """An alias that states its specimen, such as "Urine protein", needs the report to state it too."""
    if specimen == alias.analyte.specimen:
        return True
    return alias.name.specimen is None and specimen in (None, Specimen.BLOOD)


def _filter_by_unit(analytes: list[Analyte], unit: str) -> list[Analyte]:
    parsed_unit = parse_unit(unit)
    if parsed_unit is None:
        return analytes
    expected = [analyte for analyte in analytes if is_unit_expected(unit, analyte)]
    return analytes if not expected and parsed_unit.dimension in UNSPECIFIC_DIMENSIONS else expected


def _select_analyte(analytes: list[Analyte]) -> Analyte | None:
    """Of the forms of one test, such as percentage and count, the catalog lists the usual one first."""
    if len(analytes) == 1:
        return analytes[0]
    if len({(analyte.panel, analyte.group) for analyte in analytes}) != 1:
        return None
    codes = {analyte.code for analyte in analytes}
    return next(analyte for analyte in list_analytes() if analyte.code in codes)
