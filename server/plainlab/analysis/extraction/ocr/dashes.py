"""Restores the dash of a range, which the models read as a point or a colon, twice, or not at all."""

import re
from dataclasses import replace

from plainlab.analysis.extraction.ocr.glyphs import Glyph
from plainlab.analysis.extraction.ocr.tokens import Token
from plainlab.analysis.extraction.ocr.verification import spell_glyphs
from plainlab.analysis.extraction.ocr.voting import Candidate, Verdict

NUMBER = r"\d+(?:[.,]\d+)?"
GLYPH_RANGE = re.compile(rf"(?<![\d.,-])(?P<low>{NUMBER})-(?P<high>{NUMBER})(?![\d.,-])")
# Two numbers with nothing but spaces and specks between them. A zero may have been read as a letter.
BROKEN_RANGE = re.compile(rf"(?P<low>{NUMBER}|[OoОо©])(?P<gap>[ .,:;=~*«·•–—-]+)(?P<high>{NUMBER})")
PLAIN_GAP = re.compile(r" ?[-–—] ?")


def restore_dashes(verdicts: list[Verdict], glyphs: list[Glyph]) -> list[Verdict]:
    """Where the classifier reads a range, and the verdicts its two bounds but no plain dash, take the dash from it."""
    for match in GLYPH_RANGE.finditer(spell_glyphs(glyphs)):
        left, right = glyphs[match.start()].left, glyphs[match.end() - 1].right
        indexes = [
            index
            for index, verdict in enumerate(verdicts)
            if verdict.winner.tokens[0].left < right and verdict.winner.tokens[-1].right > left
        ]
        parts = [verdicts[index] for index in indexes]
        if text := repair_range(" ".join(part.winner.text for part in parts), match):
            confidence = min(part.winner.confidence for part in parts)
            is_disputed = any(part.is_disputed and part.winner.digits for part in parts)
            verdict = Verdict(Candidate((Token(text, left, right, confidence),)))
            verdicts = [
                *verdicts[: indexes[0]],
                replace(verdict, is_disputed=is_disputed),
                *verdicts[indexes[-1] + 1 :],
            ]
    return verdicts


def repair_range(text: str, glyph_range: re.Match[str]) -> str | None:
    """Return None if `text` needs no repair, or if its bounds are not those of `glyph_range`."""
    match = BROKEN_RANGE.fullmatch(text)
    if match is None or PLAIN_GAP.fullmatch(match["gap"]):
        return None
    repaired = f"{match['low'] if match['low'][0].isdigit() else '0'}-{match['high']}"
    return repaired if repaired.replace(",", ".") == glyph_range[0].replace(",", ".") else None
