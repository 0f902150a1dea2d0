"""Matching of a printed test name to an analyte. An unknown or ambiguous name gets no match."""

import hashlib
import re
from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache, partial

from plainlab.catalog.abbreviations import list_expansions
from plainlab.catalog.alias_index import Alias, load_alias_index
from plainlab.catalog.analytes import Analyte, list_analytes
from plainlab.catalog.conversion import convert_to_canonical, is_unit_expected
from plainlab.catalog.misspellings import correct_name
from plainlab.catalog.name_prefixes import NAME_PREFIX, expand_ambiguous_prefix, expand_name_prefix
from plainlab.catalog.names import NormalizedName, load_name_vocabulary, normalize_name
from plainlab.catalog.units import COUNT_PER_FIELD, DIMENSIONLESS, parse_unit
from plainlab.enums import Specimen

# Increase it when names, units or matching rules change, so that stored results with a derived code are matched again.
CATALOG_VERSION = 1
MAX_NAME_LENGTH = 200
DERIVED_CODE_PREFIX = "other_"
DERIVED_CODE_DIGEST_BYTES = 8
BRACKETED_TEXT = re.compile(r"[(\[]([^()\[\]]*)(?:[)\]]+|$)")
# Punctuation and endings are ignored, which would read "Ca++" as "Ca", "DHEAS" as "DHEA" and "120'" as a bare number.
# So is case, which tells the isoenzyme in "CK (MM)" from the unit in "ESR (mm)".
LOSSY_SPELLING = re.compile(
    r"(?P<calcium_ion>\b[CС][aа] ?\+\+)|(?P<sulfate>\bDHEAS\b)|(?P<minutes>(?<=\d0)['’′´])"
    r"|(?P<isoenzyme>\([MМ]{2}\))"
)
LOSSLESS_SPELLINGS = {"calcium_ion": "Ca2+", "sulfate": "DHEA-S", "minutes": " min", "isoenzyme": "(isoenzyme MM)"}
# Without its accent, the Spanish name of rubella is the English name of measles, unless another word settles it.
AMBIGUOUS_RUBEOLA = re.compile(r"(?!.*\b(?:anticuerpos?|acs?|measles)\b).*\brubeola\b", re.IGNORECASE)
# A test is not printed in a unit this many times larger or smaller than the catalog's, if another of its name fits.
MAX_UNIT_SCALE_RATIO = 1000
MIN_BRACKETED_ALIAS_LENGTH = 3
# "(S)" and "(P)" stand for serum and plasma.
SPECIMEN_INITIALS = frozenset({"s", "p"})
# Labs print "units" or "index" beside any kind of result.
UNSPECIFIC_DIMENSIONS = (DIMENSIONLESS, "activity", "arbitrary")
PER_VOLUME = re.compile(r"/\s*(?:\w{0,2}[lл]|c?u?[mм]{2}3?)\b", re.IGNORECASE)
# Created once, because they are cache keys of _find_text_aliases.
CORRECT_OCR_NAME = partial(correct_name, is_ocr=True)
CORRECT_TEXT_NAME = partial(correct_name, is_ocr=False)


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
    if len(printed_name) > MAX_NAME_LENGTH or AMBIGUOUS_RUBEOLA.match(printed_name):
        return None
    text = LOSSY_SPELLING.sub(lambda match: LOSSLESS_SPELLINGS[str(match.lastgroup)], expand_name_prefix(printed_name))
    if (unprefixed_text := expand_ambiguous_prefix(text)) and not _find_text_aliases(text, normalize_name):
        text = unprefixed_text
    if analyte := _match_text(text, unit, specimen, normalize_name):
        return AnalyteMatch(analyte, is_exact=True)
    if analyte := _match_text(text, unit, specimen, CORRECT_OCR_NAME if is_ocr else CORRECT_TEXT_NAME):
        return AnalyteMatch(analyte, is_exact=False)
    if "." not in text:
        return None
    expanded = (_match_text(expansion, unit, specimen, normalize_name) for expansion in list_expansions(text))
    analytes = {analyte.code: analyte for analyte in expanded if analyte}
    return AnalyteMatch(analytes.popitem()[1], is_exact=False) if len(analytes) == 1 else None


def derive_analyte_code(printed_name: str, unit: str = "", specimen: Specimen | None = None) -> str:
    """Return a stable code for a test outside the catalog, from its name, specimen and kind of quantity."""
    name = normalize_name(NAME_PREFIX.sub("", printed_name))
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
    aliases = _find_text_aliases(text, normalize)
    if not aliases:
        return None
    name = normalize(text)
    analytes = _filter_by_specimen(aliases, name, _infer_specimen(name, unit, specimen))
    operand_codes = set() if aliases[0].name.has_division_sign else _find_operand_codes(text, normalize)
    analytes = [
        analyte
        for analyte in _filter_by_unit(analytes, name, unit)
        if (analyte.code not in operand_codes or (analyte.unit and is_unit_expected(unit, analyte)))
        and not (name.is_whole_blood and analyte.differs_in_whole_blood)
    ]
    return _select_analyte(_filter_by_unit_scale(analytes, unit))


@lru_cache(maxsize=8192)
def _find_text_aliases(text: str, normalize: Callable[[str], NormalizedName]) -> list[Alias]:
    """The parser tries one text with several units and specimens, and most texts are no name at all."""
    aliases = load_alias_index().find_aliases(normalize(text))
    if aliases or not BRACKETED_TEXT.search(text):
        return aliases
    outer_name = normalize(BRACKETED_TEXT.sub(" ", text))
    return _find_aliases_by_part(outer_name, [normalize(part) for part in BRACKETED_TEXT.findall(text)])


def _find_operand_codes(text: str, normalize: Callable[[str], NormalizedName]) -> set[str]:
    """Return the tests on the two sides of a "/" if they differ, since their quotient is neither of them."""
    numerator, separator, denominator = text.partition("/")
    if not separator:
        return set()
    numerator_codes, denominator_codes = (
        {alias.analyte.code for alias in load_alias_index().find_aliases(normalize(part))}
        for part in (numerator, denominator)
    )
    is_quotient = numerator_codes and denominator_codes and numerator_codes.isdisjoint(denominator_codes)
    return numerator_codes | denominator_codes if is_quotient else set()


def _find_aliases_by_part(outer_name: NormalizedName, bracketed_names: list[NormalizedName]) -> list[Alias]:
    """Match the text outside or inside brackets, provided that no other part names or implies another test."""
    index = load_alias_index()
    distinguishing_terms = load_name_vocabulary().distinguishing_terms
    long_names = [name for name in bracketed_names if len("".join(name.terms)) >= MIN_BRACKETED_ALIAS_LENGTH]
    # "IgG" beside unknown words is an antibody to something, not total IgG.
    parts = [name for name in (outer_name, *long_names) if not distinguishing_terms.issuperset(name.terms)]
    matches = [aliases for name in parts if (aliases := index.find_aliases(name))]
    if not matches:
        return []
    all_terms = {term for name in (outer_name, *bracketed_names) for term in name.terms}
    codes = set.intersection(*({alias.analyte.code for alias in aliases} for aliases in matches))
    codes = {code for code in codes if all_terms & distinguishing_terms <= index.terms_by_code[code]}
    if not index.find_aliases(outer_name):
        # "Chlamydia (PCR)" shares no word with the Spanish name of C-reactive protein.
        outer_terms = set(outer_name.terms) - distinguishing_terms
        codes = {code for code in codes if outer_terms & index.terms_by_code[code]}
    may_name_subtype = any(not SPECIMEN_INITIALS.issuperset(name.terms) for name in bracketed_names)
    return [
        alias
        for alias in matches[0]
        if alias.analyte.code in codes and not (may_name_subtype and alias.analyte.has_subtypes)
    ]


def _infer_specimen(name: NormalizedName, unit: str, section_specimen: Specimen | None) -> Specimen | None:
    specimen = name.specimen or section_specimen
    parsed_unit = parse_unit(unit or name.implied_unit)
    is_sediment_count = parsed_unit is not None and parsed_unit.dimension == COUNT_PER_FIELD
    return Specimen.URINE if is_sediment_count and specimen in (None, Specimen.BLOOD) else specimen


def _filter_by_specimen(aliases: list[Alias], name: NormalizedName, specimen: Specimen | None) -> list[Analyte]:
    """An alias that states its specimen, such as "Urine protein", needs the report to state it too."""
    compatible = [alias for alias in aliases if alias.analyte.specimen == specimen]
    if not compatible and name.specimen is None and specimen in (None, Specimen.BLOOD):
        compatible = [alias for alias in aliases if alias.name.specimen is None]
    return list({alias.analyte.code: alias.analyte for alias in compatible}.values())


def _filter_by_unit(analytes: list[Analyte], name: NormalizedName, unit: str) -> list[Analyte]:
    parsed_unit = parse_unit(unit)
    if parsed_unit is not None:
        expected = [analyte for analyte in analytes if is_unit_expected(unit, analyte)]
        if expected or parsed_unit.dimension not in UNSPECIFIC_DIMENSIONS:
            return expected
    if name.implied_unit:
        return [analyte for analyte in analytes if not analyte.unit or is_unit_expected(name.implied_unit, analyte)]
    if parsed_unit is None and PER_VOLUME.search(unit):
        # A cell count in an unknown unit is still not the percentage of the same name.
        return [analyte for analyte in analytes if analyte.unit != "%"] or analytes
    return analytes


def _filter_by_unit_scale(analytes: list[Analyte], unit: str) -> list[Analyte]:
    """In mg/dL, "TG" is triglycerides; in ng/mL, which has the same dimension, it is thyroglobulin."""
    if len({analyte.panel for analyte in analytes}) <= 1:
        return analytes
    factors = [(analyte, convert_to_canonical(Decimal(1), unit, analyte.code)) for analyte in analytes]
    return [analyte for analyte, factor in factors if not factor or max(factor, 1 / factor) < MAX_UNIT_SCALE_RATIO]


def _select_analyte(analytes: list[Analyte]) -> Analyte | None:
    """Of the forms of one test, such as percentage and count, the catalog lists the usual one first."""
    if len(analytes) == 1:
        return analytes[0]
    if len({(analyte.panel, analyte.group) for analyte in analytes}) != 1:
        return None
    codes = {analyte.code for analyte in analytes}
    return next(analyte for analyte in list_analytes() if analyte.code in codes)
