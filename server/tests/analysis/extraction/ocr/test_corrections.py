import pytest

from plainlab.analysis.extraction.ocr.corrections import correct_reading


def correct_line(line):
    return " ".join(text for text, _ in correct_reading([(text, 90) for text in line.split()]))


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("¡4,4", "4,4"),
        ("» 1.04", "> 1.04"),
        ("«5,2 ммоль/л", "<5,2 ммоль/л"),
        ("25a 40", "25 a 40"),
        ("O - 149", "0 - 149"),
        ("(o-1)", "(0-1)"),
        ("1079/L", "10^9/L"),
        ("10712/л", "10^12/л"),
    ],
)
def test_typical_misreading_is_corrected(line, expected):
    assert correct_line(line) == expected


@pytest.mark.parametrize("line", ["«14» квітня", "1a hora", "Tífico O - 1/80", "21079/24"])
def test_text_that_resembles_a_misreading_is_kept(line):
    assert correct_line(line) == line


def test_split_word_keeps_the_lowest_confidence():
    assert correct_reading([("25a", 60), ("40", 95)]) == [("25", 60), ("a", 60), ("40", 95)]
