"""Combines several readings of one cell into words, and says where they disagree on a number."""

import re
from collections import Counter
from dataclasses import dataclass, replace
from itertools import pairwise

from rapidfuzz.distance import Levenshtein

from plainlab.analysis.extraction.ocr.engine import CYRILLIC_MODELS
from plainlab.analysis.extraction.ocr.lexicon import is_known_text, transliterate_to_known_text
from plainlab.analysis.extraction.ocr.tokens import Token

NUMBER = re.compile(r"[<>]|\d+(?:[.,]\d+)*")
MARK = re.compile(r"[<>]|(?<=\d)(?:[.,]| ?[-–—] ?)(?=\d)")
# A stretch with fewer digits than this share is a word, such as "B12" or "HbA1c".
MIN_DIGIT_SHARE = 0.34
CYRILLIC_LETTER = re.compile("[а-яіїєґё]", re.IGNORECASE)
LATIN_LETTER = re.compile("[A-Za-z]")
LATIN_ONLY_LETTER = re.compile("[DFGLQRSVWZdfghlqsvwz]")
# A count or a share of cells, such as "Neu#" or "GRA%".
ANALYSER_CODE = re.compile(r"\b[A-Z][A-Za-z]{2,5}[#%]")
# In points of confidence.
ANALYSER_CODE_BONUS = 60
FIRST_READING_BONUS = 12
KNOWN_TEXT_BONUS = 70
# Of two known acronyms the longer is likelier, since letters are dropped more often than invented.
SHORTER_ACRONYM_PENALTY = 80
MIN_TRANSLITERATION_CONFIDENCE = 40
FOREIGN_SCRIPT_PENALTY = 45


@dataclass(frozen=True, slots=True)
class Candidate:
    """What one reading says about a stretch of a cell."""

    tokens: tuple[Token, ...]

    @property
    def text(self) -> str:
        return " ".join(token.text for token in self.tokens)

    @property
    def confidence(self) -> float:
        return min((token.confidence for token in self.tokens), default=0)

    @property
    def numbers(self) -> tuple[str, ...]:
        """The numbers and comparators, with a decimal comma written as a point."""
        return tuple(number.replace(",", ".") for number in NUMBER.findall(self.text))

    @property
    def digits(self) -> str:
        return re.sub(r"\D", "", self.text)

    @property
    def is_numeric(self) -> bool:
        return bool(self.digits) and len(self.digits) >= MIN_DIGIT_SHARE * sum(map(str.isalnum, self.text))


@dataclass(frozen=True, slots=True)
class Verdict:
    winner: Candidate
    is_disputed: bool = False
    rivals: tuple[Candidate, ...] = ()


def align_readings(readings: list[list[Token]]) -> list[list[Candidate]]:
    """Cut the readings at the spaces that all of them have, and return each stretch's candidates in reading order."""
    boundary_maps = [map_boundaries(readings[0], reading) for reading in readings]
    shared = [index for index in range(1, len(readings[0])) if all(index in mapping for mapping in boundary_maps)]
    columns = []
    for reading, mapping in zip(readings, boundary_maps, strict=True):
        cuts = [0, *(mapping[index] for index in shared), len(reading)]
        columns.append([Candidate(tuple(reading[start:end])) for start, end in pairwise(cuts)])
    return [list(candidates) for candidates in zip(*columns, strict=True)]


def map_boundaries(reference: list[Token], reading: list[Token]) -> dict[int, int]:
    """Map the index of each reference token to the index of the token in `reading` that follows the same space."""
    reference_text, text = Candidate(tuple(reference)).text, Candidate(tuple(reading)).text
    boundaries = {}
    for block in Levenshtein.opcodes(reference_text, text).as_matching_blocks():
        for offset in range(block.size):
            if reference_text[block.a + offset] == " ":
                end = offset + 1
                boundaries[reference_text.count(" ", 0, block.a + end)] = text.count(" ", 0, block.b + end)
    return boundaries


def choose_candidate(candidates: list[Candidate], model: str) -> Verdict:
    """The first candidate is from `model`, the page's own."""
    if model == "ukr" and len(candidates) > 2 and any("%" in candidate.text for candidate in candidates[1:]):
        # It has no "%", and writes "96" or "9" instead.
        candidates = candidates[1:] if candidates[0].is_numeric else candidates
    numeric_count = sum(candidate.is_numeric for candidate in candidates)
    is_name = any(not candidate.is_numeric and is_known_text(candidate.text) for candidate in candidates)
    is_best_numeric = max(candidates, key=lambda candidate: candidate.confidence).is_numeric
    if 2 * numeric_count > len(candidates) or (is_best_numeric and not is_name):
        return vote_on_numbers(candidates, model)
    winner = choose_spelling(
        candidates + transliterate_candidates(candidates) if model in CYRILLIC_MODELS else candidates, model
    )
    return Verdict(winner, winner.is_numeric, tuple(candidate for candidate in candidates if candidate is not winner))


def transliterate_candidates(candidates: list[Candidate]) -> list[Candidate]:
    """Return known spellings for readings in the wrong script, such as "MCV" for "МСУ" and "ТТГ" for "TTr"."""
    tokens = [candidate.tokens[0] for candidate in candidates if len(candidate.tokens) == 1]
    return [
        Candidate(
            (
                replace(
                    token,
                    text=text,
                    confidence=max(MIN_TRANSLITERATION_CONFIDENCE, token.confidence - FIRST_READING_BONUS),
                ),
            )
        )
        for token in tokens
        if (text := transliterate_to_known_text(token.text))
    ]


def choose_spelling(candidates: list[Candidate], model: str) -> Candidate:
    acronym_lengths = {
        candidate: sum(map(str.isalpha, candidate.text))
        for candidate in candidates
        if candidate.text.isupper() and is_known_text(candidate.text)
    }

    def score_candidate(candidate: Candidate) -> float:
        known_share = sum(is_known_text(token.text) for token in candidate.tokens) / len(candidate.tokens)
        score = (
            candidate.confidence + KNOWN_TEXT_BONUS * known_share + FIRST_READING_BONUS * (candidate is candidates[0])
        )
        if candidate in acronym_lengths and acronym_lengths[candidate] < max(acronym_lengths.values()):
            score -= SHORTER_ACRONYM_PENALTY
        if model not in CYRILLIC_MODELS:
            return score - FOREIGN_SCRIPT_PENALTY * bool(CYRILLIC_LETTER.search(candidate.text))
        # A Latin model reads Cyrillic with confidence, as letters of a similar shape: "нг/мл" as "Hr/mn".
        is_transliterated = LATIN_LETTER.search(candidate.text) and not LATIN_ONLY_LETTER.search(candidate.text)
        if ANALYSER_CODE.search(candidate.text):
            return score + ANALYSER_CODE_BONUS
        return score - FOREIGN_SCRIPT_PENALTY * bool(is_transliterated)

    return max(candidates, key=score_candidate)


def vote_on_numbers(candidates: list[Candidate], model: str) -> Verdict:
    """The most common digits win. Then a separator or comparator wins: it is lost more often than invented."""
    numeric = [candidate for candidate in candidates if candidate.digits]
    digit_votes: Counter[str] = Counter()
    for candidate in numeric:
        digit_votes[candidate.digits] += 100 + round(candidate.confidence)
    digits = digit_votes.most_common(1)[0][0]
    finalists = [candidate for candidate in numeric if candidate.digits == digits]
    votes = Counter(candidate.numbers for candidate in finalists)
    numbers = max(
        finalists, key=lambda candidate: (len(MARK.findall(candidate.text)), votes[candidate.numbers])
    ).numbers
    winner = choose_spelling([candidate for candidate in finalists if candidate.numbers == numbers], model)
    rivals = [candidate for candidate in numeric if candidate.numbers != numbers]
    has_confident_rival = any(
        rival.digits != digits and rival.confidence >= max(80, winner.confidence) for rival in rivals
    )
    is_disputed = len(finalists) < 2 or 2 * len(finalists) <= len(numeric) or has_confident_rival
    return Verdict(winner, is_disputed, tuple(candidate for candidate in candidates if candidate is not winner))
