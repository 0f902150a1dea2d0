"""Maps the code points of a PDF text layer to the characters that the page shows."""

import re
import unicodedata

UNMAPPED = "\ufffd"
SUPERSCRIPTS = str.maketrans("0123456789+-−", "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻")

# Symbol fonts without a Unicode map expose their own codes, usually offset into this private-use block.
SYMBOL_BLOCK = range(0xF020, 0xF100)
SYMBOL_CHARACTERS = {
    **{ord(character): character for character in " 0123456789<>=+-*/%().,:[]"},
    **{ord(latin): greek for latin, greek in zip("abgdklm", "αβγδκλµ", strict=True)},
    **{0xA3: "≤", 0xAD: "↑", 0xAF: "↓", 0xB1: "±", 0xB3: "≥", 0xB4: "×"},
}
WINGDINGS_CHARACTERS = {
    **dict.fromkeys((0xD9, 0xDD, 0xE1, 0xE9, 0xF1), "↑"),
    **dict.fromkeys((0xDA, 0xDE, 0xE2, 0xEA, 0xF2), "↓"),
}
REPLACEMENTS = {
    # PDFium reports a hyphen at the end of a line as U+0002 or U+FFFE.
    **dict.fromkeys("\x02\ufffe\xad‐‑", "-"),
    **dict.fromkeys("\u200b\u200c\u200d\u200e\u200f\u2060\ufeff", ""),
    **{ligature: unicodedata.normalize("NFKC", ligature) for ligature in "ﬀﬁﬂﬃﬄﬅﬆ"},
    # Word exports the "ti" and "tt" ligatures of Calibri under these code points.
    "Ɵ": "ti",
    "Ʃ": "tt",
}
# The ligature without a code point of its own that is most often left out of a font's Unicode map.
UNMAPPED_LIGATURE = re.compile(rf"(?<=[A-Za-z]){UNMAPPED}(?=[a-zà-ú])")


def decode_character(code_point: int, font_name: str) -> str:
    """Return the printed text: a space for an icon, UNMAPPED when the font does not say what the glyph is."""
    if "wingdings" in font_name and (code_point in SYMBOL_BLOCK or code_point <= 0xFF):
        return WINGDINGS_CHARACTERS.get(code_point & 0xFF, " ")
    if code_point in SYMBOL_BLOCK and "symbol" in font_name:
        return SYMBOL_CHARACTERS.get(code_point & 0xFF, " ")
    character = chr(code_point) if code_point <= 0x10FFFF else UNMAPPED
    if character in REPLACEMENTS:
        return REPLACEMENTS[character]
    if character.isspace():
        return " "
    return UNMAPPED if unicodedata.category(character).startswith("C") else character


def normalize_word(text: str) -> str:
    return text if text.isascii() else unicodedata.normalize("NFC", UNMAPPED_LIGATURE.sub("ti", text))
