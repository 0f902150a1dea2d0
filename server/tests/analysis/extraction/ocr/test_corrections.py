import pytest

from plainlab.analysis.extraction.ocr.corrections import correct_reading, correct_word


def correct_line(line):
    return " ".join(text for text, _ in correct_reading([(text, 90) for text in line.split()]))


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("¡4,4", "4,4"),
        ("» 1.04", "> 1.04"),
        ("«5,2 ммоль/л", "<5,2 ммоль/л"),
        ("25a 40", "25 a 40"),
        ("V.R.:0a3", "V.R.:0 a 3"),
        ("ı a 4", "1 a 4"),
        ("Oa3", "0 a 3"),
        ("<.0.35", "<0.35"),
        ("Q,49", "0,49"),
        ("O - 149", "0 - 149"),
        ("(o-1)", "(0-1)"),
        ("1079/L", "10^9/L"),
        ("10712/л", "10^12/л"),
    ],
)
def test_typical_misreading_is_corrected(line, expected):
    assert correct_line(line) == expected


@pytest.mark.parametrize("line", ["«14» квітня", "1a hora", "B12a3", "la 2ª hora", "Tífico O - 1/80", "21079/24"])
def test_text_that_resembles_a_misreading_is_kept(line):
    assert correct_line(line) == line


@pytest.mark.parametrize(("text", "expected"), [("U/1", "U/l"), ("kUAN", "kUA/l"), ("mmol/", "mmol/l"), ("1/1", "1/1")])
def test_litre_at_the_end_of_a_unit_is_restored(text, expected):
    assert correct_word(text) == expected


def test_split_word_keeps_the_lowest_confidence():
    assert correct_reading([("25a", 60), ("40", 95)]) == [("25", 60), ("a", 60), ("40", 95)]
