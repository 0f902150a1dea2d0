"""Combines several readings of one cell into words, and says where they disagree on a number."""

import re
from collections import Counter
from dataclasses import dataclass
from itertools import pairwise

from rapidfuzz.distance import Levenshtein

from plainlab.analysis.extraction.ocr.engine import Token

NUMBER = re.compile(r"[<>]|\d+(?:[.,]\d+)*")
# A stretch with fewer digits than this share is a word, such as "B12" or "HbA1c".
MIN_DIGIT_SHARE = 0.34
CYRILLIC_LETTER = re.compile("[а-яіїєґё]", re.IGNORECASE)
# A reading by another model replaces a word only when it is this much more confident.
MIN_CONFIDENCE_GAIN = 12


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
    alternatives: tuple[str, ...] = ()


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


def choose_candidate(candidates: list[Candidate]) -> Verdict:
    """The first candidate is from the page's own model."""
    numeric_count = sum(candidate.is_numeric for candidate in candidates)
    if 2 * numeric_count >= len(candidates) or max(candidates, key=lambda candidate: candidate.confidence).is_numeric:
        return vote_on_numbers(candidates)
    winner = choose_spelling(candidates)
    others = dict.fromkeys(candidate.text for candidate in candidates if candidate.text not in ("", winner.text))
    return Verdict(winner, alternatives=tuple(others))


def choose_spelling(candidates: list[Candidate]) -> Candidate:
    best = max(candidates, key=lambda candidate: candidate.confidence)
    return best if best.confidence >= max(60, candidates[0].confidence + MIN_CONFIDENCE_GAIN) else candidates[0]


def vote_on_numbers(candidates: list[Candidate]) -> Verdict:
    """The most common digits win. Then a separator or comparator wins: it is lost more often than invented."""
    numeric = [candidate for candidate in candidates if candidate.digits]
    digit_votes: Counter[str] = Counter()
    for candidate in numeric:
        digit_votes[candidate.digits] += 100 + round(candidate.confidence)
    digits = digit_votes.most_common(1)[0][0]
    finalists = [candidate for candidate in numeric if candidate.digits == digits]
    votes = Counter(candidate.numbers for candidate in finalists)
    numbers = max(
        votes,
        key=lambda numbers: (
            sum(number.count(".") + (number in "<>") for number in numbers),
            votes[numbers],
            len(numbers),
        ),
    )
    winner = choose_spelling([candidate for candidate in finalists if candidate.numbers == numbers])
    rivals = [candidate for candidate in numeric if candidate.numbers != numbers]
    has_confident_rival = any(
        rival.digits != digits and rival.confidence >= max(80, winner.confidence) for rival in rivals
    )
    is_disputed = len(finalists) < 2 or 2 * len(finalists) <= len(numeric) or has_confident_rival
    return Verdict(winner, is_disputed, tuple(dict.fromkeys(rival.text for rival in rivals)))
