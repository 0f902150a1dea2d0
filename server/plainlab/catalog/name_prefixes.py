"""Row numbers, specimen initials and lab codes that are printed before a test's name."""

import re

# A row number, or the "S." and "Sr." that stand for serum.
NAME_PREFIX = re.compile(r"^\s*(?:\d{1,2}[.)]\s+)?(?P<serum>S[rR]?[.-]\s*(?=\w{3}))?")
# The "f" and "d" stand for fasting and for a day's collection: fP-Glucose, dU-Protein.
# The "P" of P-ANCA is its staining pattern.
SPECIMEN_INITIAL = re.compile(r"(?:[fd]?(?P<initial>[SPBUF]) ?- ?|S )(?!ANCA)(?=[^\W\d][\w-])")
SPECIMEN_BY_INITIAL = {"U": "urine", "F": "stool"}
# A code that shortens the name after it: "THRO Thrombozyten".
LAB_CODE = re.compile(r"([A-Z]{3})[A-Z\d]{0,3} (?=(?i:\1))")


def expand_name_prefix(name: str) -> str:
    """Drop the row number of `name`, and spell out the abbreviation of serum."""
    match = NAME_PREFIX.match(name)
    if match is None or not match.end():
        return name
    return ("serum " if match["serum"] else "") + name[match.end() :]


def expand_ambiguous_prefix(name: str) -> str | None:
    """Return `name` without a prefix that other names have as a word of their own, such as the "P" of "P-amylase"."""
    if match := SPECIMEN_INITIAL.match(name):
        return f"{SPECIMEN_BY_INITIAL.get(match['initial'], 'blood')} {name[match.end() :]}"
    match = LAB_CODE.match(name)
    return name[match.end() :] if match else None
