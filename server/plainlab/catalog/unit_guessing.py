"""The likeliest unit behind OCR text that is too damaged for `repair_unit`."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cache, lru_cache

from plainlab.catalog.analytes import Analyte
from plainlab.catalog.conversion import is_unit_expected, resolve_unit
from plainlab.catalog.data_files import read_data_file
from plainlab.catalog.unit_repair import CYRILLIC_LETTER, fold_shape

# An unrelated character costs 1.
CONFUSION_COST = 0.3
GAP_COST = 0.8
SEEN_UNIT_BONUS = 0.5
OTHER_SCRIPT_COST = 0.6
MIN_CERTAIN_MARGIN = 0.5
# Per character of the spelling.
MAX_COST = 0.75
MAX_CERTAIN_COST = 0.45
MAX_TEXT_LENGTH = 24


@dataclass(frozen=True, slots=True)
class UnitGuess:
    text: str
    # False when the text resembles the spelling only loosely, or another unit nearly as much.
    is_certain: bool


def guess_unit(
    ocr_texts: Sequence[str], analyte: Analyte | None, fits: Callable[[str], bool], seen_units: Sequence[str]
) -> UnitGuess | None:
    """Return the spelling nearest to any of `ocr_texts` among the units of `analyte` that `fits` accepts.

    `seen_units` are the legible units of the same report, whose spellings and script are preferred.
    """
    shapes = [fold_shape(text) for text in ocr_texts if len(text) <= MAX_TEXT_LENGTH]
    seen_shapes = {fold_shape(unit) for unit in seen_units}
    costs = {}
    for spelling in dict.fromkeys([*seen_units, *_list_spellings()]) if shapes else ():
        if (analyte is None or is_unit_expected(spelling, analyte)) and fits(spelling):
            shape = fold_shape(spelling)
            prior = OTHER_SCRIPT_COST * is_other_script(spelling, seen_units) - SEEN_UNIT_BONUS * (shape in seen_shapes)
            costs[spelling] = min(_measure_damage(shape, ocr_shape) for ocr_shape in shapes) + prior
    best = min(costs, key=costs.__getitem__, default=None)
    if best is None or costs[best] > MAX_COST * max(2, len(fold_shape(best))):
        return None
    rival_costs = [cost for text, cost in costs.items() if resolve_unit(text, analyte) != resolve_unit(best, analyte)]
    is_distinct = all(cost - costs[best] >= MIN_CERTAIN_MARGIN for cost in rival_costs)
    # That a unit is common in the report makes it the best guess, but no more like the text.
    damage = costs[best] + SEEN_UNIT_BONUS * (fold_shape(best) in seen_shapes)
    return UnitGuess(best, is_distinct and damage <= MAX_CERTAIN_COST * max(2, len(fold_shape(best))))


def is_other_script(unit: str, seen_units: Sequence[str]) -> bool:
    """Tell whether `unit` is in Latin letters although most of `seen_units` are in Cyrillic ones, or the reverse."""
    is_cyrillic = 2 * sum(bool(CYRILLIC_LETTER.search(seen)) for seen in seen_units) > len(seen_units)
    return unit != "%" and bool(CYRILLIC_LETTER.search(unit)) != is_cyrillic


@lru_cache(maxsize=8192)
def _measure_damage(printed: str, read: str) -> float:
    """Return the edit distance, in which the misreadings of data/unit_repair.yaml are cheap."""
    if not printed or not read:
        return GAP_COST * (len(printed) + len(read))
    costs = [
        (printed[0] != read[0]) + _measure_damage(printed[1:], read[1:]),
        GAP_COST + _measure_damage(printed[1:], read),
        GAP_COST + _measure_damage(printed, read[1:]),
    ]
    costs += [
        CONFUSION_COST + _measure_damage(printed[len(source) :], read[len(target) :])
        for source, target in _load_misreadings().get(printed[0], ())
        if printed.startswith(source) and read.startswith(target)
    ]
    return min(costs)


@cache
def _list_spellings() -> list[str]:
    return list(read_data_file("unit_repair.yaml")["spellings"])


@cache
def _load_misreadings() -> dict[str, list[tuple[str, str]]]:
    """Return the (printed, read) shapes by the first printed character."""
    misreadings: dict[str, list[tuple[str, str]]] = {}
    for printed, readings in read_data_file("unit_repair.yaml")["misreadings"].items():
        source = fold_shape(printed)
        misreadings.setdefault(source[0], []).extend((source, fold_shape(reading)) for reading in readings)
    return misreadings
