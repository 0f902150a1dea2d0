"""The meaning of results that are printed as words, plus signs, intervals or titres."""

import re
import unicodedata
from decimal import Decimal
from enum import StrEnum, auto

from plainlab.analysis.printed import PrintedRange
from plainlab.enums import Comparator


class Polarity(StrEnum):
    NEGATIVE = auto()
    POSITIVE = auto()


_NEGATIVE_PATTERN = re.compile(
    r"(?:[-–—]+|0|nil|nad|none|no|nr|nein|нет|ні|немає|нема)$"
    r"|(?:neg\b|negativ|absent|ausen|non ?-?(?:react|immun)|not (?:react|immun|detect|seen|found|present|observed)"
    r"|[ui]ndetect|none \w+|no growth"
    r"|no (?:se |inmun|react|detect|contiene|hay)|nicht (?:immun|nachweis|reaktiv|nachgewiesen|vorhanden)|kein"
    r"|не ?реактив|отр\b|отриц|отсут|не ?обнар|не ?выявл|не ?наиден|нег\b|негатив|не ?виявл|не ?знаиден|відсут)"
)
_POSITIVE_PATTERN = re.compile(
    r"(?:(?:weak|strong|repeated)(?:ly)?|debil(?:mente)?|schwach|stark|слабк?о|резко|різко)?[ -]?"
    r"(?:[1-4]? ?\+|pos\b|positiv|present|reactiv|reaktiv|detect|nachweisbar|nachgewiesen|vorhanden"
    r"|полож|обнаруж|выявл|присут|позитив|виявл|реактив|i[mn]mune?$)"
)
# Labs word the usual colour and clarity of urine differently in the result and in the expectation.
_USUAL_APPEARANCE_PATTERNS = (
    re.compile(
        r"(?:(?:pale|light|straw|hell|blass|stroh|светло|соломенно|світло|солом.?яно)[ -]?)?"
        r"(?:yellow|straw|gelb|amarill[oa](?: (?:claro|palido|paja|pajizo))?|желт(?:ыи|ая)|жовт(?:ии|а))"
    ),
    re.compile(r"clear|transparente?|limpid[oa]?|klar|прозрачн\w+|полная|прозор\w+|повна"),
)
_NORMAL_PATTERN = re.compile(r"norm|норм|в норм|unauffallig|o\.? ?b\.?$")
_INTERVAL_PATTERN = re.compile(r"(?:\d+(?:[.,]\d+)? ?[-–—] ?)+(\d+(?:[.,]\d+)?)(?![\d:])")
_TITRE_PATTERN = re.compile(r"(?P<comparator>[<>]=?)? ?\b1 ?[:/] ?(?P<dilution>\d+)")
_ALTERNATIVE_SEPARATOR = re.compile(r" ?[,;/] ?| [-–] | (?:or|to|o|a|oder|bis|или|або) ")


def get_polarity(text: str) -> Polarity | None:
    normalized = _normalize_text(text)
    if _NEGATIVE_PATTERN.match(normalized):
        return Polarity.NEGATIVE
    if _POSITIVE_PATTERN.match(normalized):
        return Polarity.POSITIVE
    return None


def parse_quantity(text: str) -> tuple[Decimal, Comparator | None] | None:
    """Return the upper end of an interval ("2-3") or the dilution of a titre ("<1:80"), with its comparator."""
    if match := _INTERVAL_PATTERN.match(text.strip()):
        return Decimal(match[1].replace(",", ".")), None
    if match := _TITRE_PATTERN.search(text.replace("≤", "<=").replace("≥", ">=")):
        return Decimal(match["dilution"]), Comparator(match["comparator"]) if match["comparator"] else None
    return None


def parse_titre_range(expected_text: str) -> PrintedRange | None:
    """Return the bounds of an expectation such as "<1:80"."""
    match parse_quantity(expected_text):
        case (dilution, Comparator.LESS | Comparator.LESS_OR_EQUAL as comparator):
            return PrintedRange(expected_text, high=dilution, is_high_strict=comparator is Comparator.LESS)
    return None


def matches_expected_text(text: str, expected_text: str) -> bool:
    """Whether a result equals the printed expectation or one of its alternatives ("yellow, straw")."""
    result, expected = _normalize_text(text), _normalize_text(expected_text)
    alternatives = [expected, *_ALTERNATIVE_SEPARATOR.split(expected)]
    return any(_is_equivalent(result, alternative) for alternative in alternatives)


def _is_equivalent(result: str, expected: str) -> bool:
    if result == expected:
        return True
    if any(pattern.fullmatch(result) and pattern.fullmatch(expected) for pattern in _USUAL_APPEARANCE_PATTERNS):
        return True
    polarity = get_polarity(result)
    if _NORMAL_PATTERN.match(expected):
        return polarity is Polarity.NEGATIVE or _NORMAL_PATTERN.match(result) is not None
    return polarity is not None and polarity is get_polarity(expected)


def _normalize_text(text: str) -> str:
    decomposed = unicodedata.normalize("NFD", text.casefold())
    letters = "".join(character for character in decomposed if not unicodedata.combining(character))
    return " ".join(letters.split()).strip(" .()")
