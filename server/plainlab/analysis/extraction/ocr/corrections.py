"""Corrects the characters that the models get wrong in the same way every time."""

import re

# Applied to each reading before the vote, so that the glyph classifier checks the result.
READING_CORRECTIONS = (
    # A speck or what is left of a rule.
    (re.compile(r"(?<!\S)[¡‚“‘]+(?=\d)"), ""),
    # `ukr` has no comparators. A day in quotation marks, as in «14» квітня, is none.
    (re.compile(r"(?<!\S)«(?= ?\d[\d.,]*(?!\S))"), "<"),
    (re.compile(r"(?<!\S)»(?= ?\d)"), ">"),
    # The Spanish "25 a 40" with a space lost, or with its "0" or "1" read as a letter.
    (re.compile(r"(?<=\d)[aа] (?=\d)|(?<=\d) [aа](?=\d)"), " a "),
    (re.compile(r"(?<![^\s:(])([0-9]+|[Oo]|[lı])(?: ?[aа]+ ?)(?=\d+(?![^\s)%]))"), r"\1 a "),
    (re.compile(r"(?<![^\s:(])[lı](?= a \d)"), "1"),
    # A leading zero is read as a letter.
    (re.compile(r"(?<![^\s(\[<>])[QOО](?=[.,]\d)"), "0"),
    # A speck after a comparator.
    (re.compile(r"(?<=[<>])[.,](?=\d+[.,]\d)"), ""),
    # No Latin model has the "^" of "10^9/L".
    (re.compile(r"(?<![\d.,])10[7”“\"’'°?м]+(?=(?:9|12)/)"), "10^"),
    # A zero on its own is read as a letter.
    (re.compile(r"(?<![^\s:(\[])[OoОо©](?= ?[-–—a] ?\d[\d.,]*(?![^\s)\]%]))"), "0"),
)
# Applied to each word that won the vote.
WORD_CORRECTIONS = (
    # What is left of a rule.
    (re.compile(r"^[|_‘`:]+(?=[^\W\d]{3})|^[|_‘`]+$|_+$"), ""),
    # A Cyrillic "Н" before a number is an analyser's flag for "high".
    (re.compile(r"^Н(?=\d)"), "H"),
    # A letter that looks the same in both cases is sometimes read in both.
    (re.compile(r"^Uu(?=/)"), "U"),
    # A sans-serif font draws "l" and "I" alike.
    (re.compile(r"l(?=U/)|(?<=U)l(?=/)"), "I"),
    # The "/l" that ends a unit is read as "/1", or joined into one letter.
    (re.compile(r"(?:(?<=U)|(?<=UA)|(?<=mol)|(?<=Eq)|(?<=kat))/[1I|]?$"), "/l"),
    (re.compile(r"^(kUA?|mI?U|[mnpuµ]mol)[NM]$"), r"\1/l"),
    (re.compile(r"^k[uU]n$"), "kU/l"),
)


def correct_reading(words: list[tuple[str, float]]) -> list[tuple[str, float]]:
    """`words` are texts with their confidence. A word that a correction splits passes its confidence on."""
    line = apply_corrections(" ".join(text for text, _ in words), READING_CORRECTIONS)
    texts = line.split()
    if len(texts) == len(words):
        return [(text, confidence) for text, (_, confidence) in zip(texts, words, strict=True)]
    confidences = dict(words)
    return [(text, confidences.get(text, min(confidences.values()))) for text in texts]


def correct_word(text: str) -> str:
    return apply_corrections(text, WORD_CORRECTIONS)


def apply_corrections(text: str, corrections: tuple[tuple[re.Pattern[str], str], ...]) -> str:
    for pattern, replacement in corrections:
        text = pattern.sub(replacement, text)
    return text
